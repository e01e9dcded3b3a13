import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import type { RehearsalRecord } from '../../storage/entities';
import { findRecord, findRecords } from '../../storage/records';
import { selectRehearsals } from '../../storage/rehearsals/rehearsalRepository';
import type { RehearsalItem } from '../../storage/schema';
import type { JoinedWorkspace, ScoreOutline } from '../../storage/workspaces/workspaceRepository';
import type { Account } from '../account/Account';
import { canEditPlan } from '../permissions';
import { resolveMeasure } from '../setlists/itemMeasures';
import { indexScores } from '../setlists/setlistQueries';
import { attachWorkspaces } from '../workspaces/workspaceQueries';
import type { RehearsalValues } from './rehearsalSchema';

export interface Rehearsal extends RehearsalRecord {
    readonly workspace: JoinedWorkspace | null;
    readonly title: string;
    /** Null when no setlist is linked, or the linked one is gone. */
    readonly setlistName: string | null;
    readonly canEdit: boolean;
}

export interface MeasureSpan {
    /** Inclusive positions in the score's current file. */
    readonly startMeasure: number;
    readonly endMeasure: number;
}

export interface Passage {
    readonly item: RehearsalItem;
    /** Null when the score is deleted or not shared with the user. */
    readonly score: ScoreOutline | null;
    /** Null for the whole score. */
    readonly span: MeasureSpan | null;
}

const PERSONAL_TITLE = 'Personal practice';
const SUGGESTED_START_HOUR = 19;
const SUGGESTED_DURATION_MIN = 90;

function resolveRehearsals(account: Account, records: readonly RehearsalRecord[]): Rehearsal[] {
    const setlistIds = [...new Set(records.flatMap((record) => record.setlistId ?? []))];
    const setlists = findRecords(account.db, 'setlist', setlistIds).filter((setlist) => !setlist.deleted);
    const setlistNames = new Map(attachWorkspaces(account, setlists).map(({ id, name }) => [id, name]));
    return attachWorkspaces(account, records).map((record) => ({
        ...record,
        title: record.workspace?.name ?? PERSONAL_TITLE,
        setlistName: setlistNames.get(record.setlistId ?? '') ?? null,
        canEdit: canEditPlan(record, record.workspace?.role ?? null, 'editRehearsals'),
    }));
}

/** Earliest first. */
export function listRehearsals(account: Account): Rehearsal[] {
    return resolveRehearsals(account, selectRehearsals(account.db));
}

export function findRehearsal(account: Account, rehearsalId: string): Rehearsal | null {
    const record = findRecord(account.db, 'rehearsal', rehearsalId);
    return record && !record.deleted ? (resolveRehearsals(account, [record])[0] ?? null) : null;
}

/** The rehearsals of the same weekly series that start after `rehearsal`. */
export function listFollowingRehearsals(account: Account, rehearsal: RehearsalRecord): Rehearsal[] {
    const series = rehearsal.seriesId === null ? [] : selectRehearsals(account.db, rehearsal.seriesId);
    const following = series.filter(
        ({ startsAt, workspaceId }) =>
            workspaceId === rehearsal.workspaceId && Date.parse(startsAt) > Date.parse(rehearsal.startsAt),
    );
    return resolveRehearsals(account, following);
}

function resolveSpan(
    { startMeasure, endMeasure, scoreVersion }: RehearsalItem,
    score: ScoreOutline,
): MeasureSpan | null {
    if (startMeasure === null && endMeasure === null) {
        return null;
    }
    const first = startMeasure === null ? 1 : resolveMeasure(score, scoreVersion, startMeasure);
    const last = endMeasure === null ? score.measureCount : resolveMeasure(score, scoreVersion, endMeasure);
    return { startMeasure: first, endMeasure: Math.max(first, last) };
}

export function resolvePassages(account: Account, items: readonly RehearsalItem[]): Passage[] {
    const scoresById = indexScores(account, items);
    return items.map((item) => {
        const score = scoresById.get(item.scoreId) ?? null;
        return { item, score, span: score && resolveSpan(item, score) };
    });
}

/** Tomorrow evening, with the duration, location and workspace of the rehearsal that the user edited last. */
export function suggestRehearsalValues(account: Account, now: Date): RehearsalValues {
    const template = listRehearsals(account)
        .filter((rehearsal) => rehearsal.canEdit && rehearsal.ownerId === account.userId)
        .sort((left, right) => Date.parse(left.updatedAt) - Date.parse(right.updatedAt))
        .at(-1);
    return {
        start: setHours(startOfDay(addDays(now, 1)), SUGGESTED_START_HOUR),
        durationMin: template?.durationMin ?? SUGGESTED_DURATION_MIN,
        location: template?.location ?? '',
        workspaceId: template?.workspaceId ?? null,
        setlistId: null,
        items: [],
        notes: '',
        repeatUntil: null,
    };
}
