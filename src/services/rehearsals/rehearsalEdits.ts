import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { set } from 'date-fns/set';
import { v4 as createUuid } from 'uuid';
import type { RecordPatch, RehearsalRecord } from '../../storage/entities';
import { findRecord, getRecord } from '../../storage/records';
import { deleteRecords, restoreRecords, saveRecords, updateRecord } from '../../sync/edits';
import type { Account } from '../account/Account';
import { RuleViolationError } from '../account/RuleViolationError';
import { canMoveRehearsal } from '../permissions';
import { moveSetlistToWorkspace } from '../setlists/setlistEdits';
import { findSetlist } from '../setlists/setlistQueries';
import { assertPermission, findWorkspace } from '../workspaces/workspaceQueries';
import { listFollowingRehearsals } from './rehearsalQueries';
import { itemSchema, rehearsalSchema, type RehearsalValues } from './rehearsalSchema';
import { listWeeklyStarts } from './weeklyRepeat';

/** Whether an action on one rehearsal of a weekly series also applies to the later ones. */
export type SeriesScope = 'single' | 'following';

const CONTENT_FIELDS = ['durationMin', 'location', 'workspaceId', 'setlistId', 'items', 'notes'] as const;

export function convertToValues(rehearsal: RehearsalRecord): RehearsalValues {
    const { startsAt, durationMin, location, workspaceId, setlistId, notes } = rehearsal;
    // Parsing gives the items the key order of the form's output, which `findChangedContent` compares as JSON.
    const items = rehearsal.items.map((item) => itemSchema.parse(item));
    return {
        start: new Date(startsAt),
        durationMin,
        location,
        workspaceId,
        setlistId,
        items,
        notes,
        repeatUntil: null,
    };
}

/** Unlinks a workspace or setlist that was deleted, or that the user can no longer read. */
export function clearUnreadableLinks(account: Account, values: RehearsalValues): RehearsalValues {
    const workspace = findWorkspace(account, values.workspaceId);
    const setlist = values.setlistId === null ? null : findSetlist(account, values.setlistId);
    return { ...values, workspaceId: workspace?.id ?? null, setlistId: setlist?.id ?? null };
}

/** Members can open a linked setlist only when it is in their workspace. */
function ensureSetlistInWorkspace(account: Account, { workspaceId, setlistId }: RehearsalValues): void {
    const setlist = setlistId === null ? undefined : findRecord(account.db, 'setlist', setlistId);
    if (workspaceId !== null && setlist && !setlist.deleted && setlist.workspaceId !== workspaceId) {
        moveSetlistToWorkspace(account, setlist.id, workspaceId);
    }
}

/** Creates one rehearsal, or one per week. A linked personal setlist moves into the workspace. */
export function createRehearsals(account: Account, values: RehearsalValues): RehearsalRecord[] {
    const { start, repeatUntil, ...content } = rehearsalSchema.parse(values);
    assertPermission(account, content.workspaceId, 'editRehearsals');
    const seriesId = repeatUntil && createUuid();
    const drafts = listWeeklyStarts(start, repeatUntil ?? start).map((occurrence) => ({
        ...content,
        id: createUuid(),
        ownerId: account.userId,
        seriesId,
        startsAt: occurrence.toISOString(),
    }));
    return account.runTransaction(() => {
        ensureSetlistInWorkspace(account, values);
        return saveRecords(account, 'rehearsal', drafts);
    });
}

function findChangedContent(initialValues: RehearsalValues, values: RehearsalValues): RecordPatch<'rehearsal'> {
    const changedFields = CONTENT_FIELDS.filter(
        (field) => JSON.stringify(initialValues[field]) !== JSON.stringify(values[field]),
    );
    return Object.fromEntries(changedFields.map((field) => [field, values[field]]));
}

/** Applies the move from `oldStart` to `newStart` in local days and clock time, so daylight saving does not alter it. */
function shiftStart(startsAt: string, oldStart: Date, newStart: Date): string {
    const day = addDays(startsAt, differenceInCalendarDays(newStart, oldStart));
    return set(day, { hours: newStart.getHours(), minutes: newStart.getMinutes() }).toISOString();
}

function listTargets(account: Account, rehearsalId: string, scope: SeriesScope): RehearsalRecord[] {
    const rehearsal = getRecord(account.db, 'rehearsal', rehearsalId);
    assertPermission(account, rehearsal.workspaceId, 'editRehearsals');
    return scope === 'single' ? [rehearsal] : [rehearsal, ...listFollowingRehearsals(account, rehearsal)];
}

export interface RehearsalEdit {
    /** The values when the editor opened. */
    readonly initialValues: RehearsalValues;
    readonly values: RehearsalValues;
    readonly scope: SeriesScope;
}

/** Writes only the edited fields, so each week keeps its own plan and changes synced in the meantime remain. */
export function updateRehearsal(account: Account, rehearsalId: string, edit: RehearsalEdit): void {
    const values = rehearsalSchema.parse(edit.values);
    const oldStart = edit.initialValues.start;
    const patch = findChangedContent(edit.initialValues, values);
    const targets = listTargets(account, rehearsalId, edit.scope);
    assertPermission(account, values.workspaceId, 'editRehearsals');
    if ('workspaceId' in patch && !canMoveRehearsal(targets[0], account.userId)) {
        throw new RuleViolationError(
            `move rehearsal id=${rehearsalId}: owned by ownerId=${targets[0].ownerId}`,
            'Only the person who planned this rehearsal can move it to another workspace.',
        );
    }
    const isRescheduled = values.start.getTime() !== oldStart.getTime();
    account.runTransaction(() => {
        ensureSetlistInWorkspace(account, values);
        for (const { id, startsAt } of targets) {
            const newStartsAt =
                id === rehearsalId ? values.start.toISOString() : shiftStart(startsAt, oldStart, values.start);
            updateRecord(account, 'rehearsal', id, { ...patch, startsAt: isRescheduled ? newStartsAt : startsAt });
        }
    });
}

/** Returns the ids that `restoreRehearsals` takes. */
export function deleteRehearsal(account: Account, rehearsalId: string, scope: SeriesScope): string[] {
    const rehearsalIds = listTargets(account, rehearsalId, scope).map((rehearsal) => rehearsal.id);
    deleteRecords(account, 'rehearsal', rehearsalIds);
    return rehearsalIds;
}

export function restoreRehearsals(account: Account, rehearsalIds: readonly string[]): void {
    restoreRecords(account, 'rehearsal', rehearsalIds);
}
