import type { SetlistRecord } from '../../storage/entities';
import { findRecord } from '../../storage/records';
import type { SetlistItem } from '../../storage/schema';
import { selectSetlists } from '../../storage/setlists/setlistRepository';
import {
    selectScoreOutlines,
    type JoinedWorkspace,
    type ScoreOutline,
} from '../../storage/workspaces/workspaceRepository';
import type { Account } from '../account/Account';
import { canEditPlan } from '../permissions';
import { attachWorkspaces } from '../workspaces/workspaceQueries';
import { resolveMeasure } from './itemMeasures';

export type IdentifiedItem = SetlistItem & { readonly id: string };

export interface SetlistEntry {
    readonly id: string;
    readonly scoreId: string;
    /** Null when the score is deleted or not shared with the user. */
    readonly score: ScoreOutline | null;
    /** A position in the score's current file. */
    readonly startMeasure: number;
    readonly note: string;
    /** Null leaves the key to each reader's own transposition. */
    readonly transposeSemitones: number | null;
}

export interface Setlist {
    readonly id: string;
    readonly name: string;
    readonly workspace: JoinedWorkspace | null;
    readonly entries: SetlistEntry[];
    readonly durationMs: number;
    readonly canEdit: boolean;
}

/** Sorts by `order`. The API allows an item without an id; such an item gets one from its index. */
export function sortItems(items: readonly SetlistItem[]): IdentifiedItem[] {
    return items
        .map((item, index) => ({ ...item, id: item.id ?? `item-${index}` }))
        .sort((left, right) => left.order - right.order);
}

function createEntry(item: IdentifiedItem, score: ScoreOutline | null): SetlistEntry {
    // Position 1 means the beginning, also of an edition that inserts measures before it.
    const isMapped = score !== null && item.startMeasure > 1;
    return {
        id: item.id,
        scoreId: item.scoreId,
        score,
        startMeasure: isMapped ? resolveMeasure(score, item.scoreVersion, item.startMeasure) : item.startMeasure,
        note: item.note,
        transposeSemitones: item.transposeSemitones ?? null,
    };
}

/** An estimate at the written tempo: skipped opening measures count as measures of average length. */
function estimateDurationMs({ score, startMeasure }: SetlistEntry): number {
    return score ? (score.durationMs * (score.measureCount - startMeasure + 1)) / score.measureCount : 0;
}

export function indexScores(account: Account, items: readonly { scoreId: string }[]): Map<string, ScoreOutline> {
    const scoreIds = [...new Set(items.map((item) => item.scoreId))];
    return new Map(selectScoreOutlines(account.db, scoreIds).map((score) => [score.id, score]));
}

function resolveSetlists(account: Account, records: readonly SetlistRecord[]): Setlist[] {
    const allItems = records.flatMap((record) => record.items);
    const scoresById = indexScores(account, allItems);
    return attachWorkspaces(account, records).map((record) => {
        const entries = sortItems(record.items).map((item) => createEntry(item, scoresById.get(item.scoreId) ?? null));
        return {
            id: record.id,
            name: record.name,
            workspace: record.workspace,
            entries,
            durationMs: entries.reduce((sum, entry) => sum + estimateDurationMs(entry), 0),
            canEdit: canEditPlan(record, record.workspace?.role ?? null, 'editSetlists'),
        };
    });
}

export function listSetlists(account: Account): Setlist[] {
    return resolveSetlists(account, selectSetlists(account.db));
}

export function findSetlist(account: Account, setlistId: string): Setlist | null {
    const record = findRecord(account.db, 'setlist', setlistId);
    return record && !record.deleted ? (resolveSetlists(account, [record])[0] ?? null) : null;
}
