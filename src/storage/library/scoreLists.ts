import { and, asc, count, desc, eq, isNull, ne, not, or, sql, type SQL } from 'drizzle-orm';
import { inList, type Database } from '../database';
import type { ScoreRecord } from '../entities';
import { scores, scoreStates, shareLinks } from '../schema';
import { SCORE_REVISION } from '../scoreStates';
import { searchDocuments } from '../search/searchTables';
import type { FolderTree } from './folderTree';

export type ScoreSortOrder = 'lastOpened' | 'title' | 'composer';

export interface ScoreSummary {
    readonly id: string;
    readonly ownerId: string;
    readonly title: string;
    readonly composer: string;
    readonly lastOpenedAt: string | null;
}

// A score that was never opened here counts from its last change, so a new import comes first.
const ORDERINGS: Record<ScoreSortOrder, SQL[]> = {
    lastOpened: [desc(sql`coalesce(${scoreStates.lastOpenedAt}, ${scores.updatedAt})`)],
    title: [asc(searchDocuments.titleSortKey)],
    composer: [asc(searchDocuments.composerSortKey), asc(searchDocuments.titleSortKey)],
};

const IS_NOT_DELETED = eq(scores.deleted, false);

/** Matches the user's own scores in `folderId`. The root also holds those whose folder is deleted or missing. */
export function filterByFolder(userId: string, tree: FolderTree, folderId: string | null): SQL | undefined {
    const isInFolder =
        folderId === null
            ? or(isNull(scores.folderId), not(inList(scores.folderId, [...tree.keys()])))
            : eq(scores.folderId, folderId);
    return and(eq(scores.ownerId, userId), isInFolder);
}

export function filterSharedWithUser(userId: string): SQL {
    return ne(scores.ownerId, userId);
}

/** Matches a score of another owner that this device has not opened since it last changed. Needs `scoreStates` joined. */
export function filterNewForUser(userId: string): SQL | undefined {
    const isUnseen = sql`${scoreStates.seenRevision} is not ${SCORE_REVISION}`;
    return and(filterSharedWithUser(userId), isUnseen);
}

/** The title and composer orders need a current search index. */
export function listScoreSummaries(
    db: Database,
    filter: SQL | undefined,
    sortOrder: ScoreSortOrder,
    limit: number,
): ScoreSummary[] {
    return db
        .select({
            id: scores.id,
            ownerId: scores.ownerId,
            title: scores.title,
            composer: scores.composer,
            lastOpenedAt: scoreStates.lastOpenedAt,
        })
        .from(scores)
        .leftJoin(scoreStates, eq(scoreStates.scoreId, scores.id))
        .leftJoin(searchDocuments, eq(searchDocuments.scoreId, scores.id))
        .where(and(IS_NOT_DELETED, filter))
        .orderBy(...ORDERINGS[sortOrder], asc(scores.id))
        .limit(limit)
        .all();
}

export function listScoreIds(db: Database, filter: SQL | undefined): string[] {
    const rows = db.select({ id: scores.id }).from(scores).where(and(IS_NOT_DELETED, filter)).all();
    return rows.map((row) => row.id);
}

export function listScoreIdsInFolders(db: Database, folderIds: readonly string[]): string[] {
    return listScoreIds(db, inList(scores.folderId, folderIds));
}

export function countScoresByFolder(db: Database, userId: string): Map<string | null, number> {
    const rows = db
        .select({ folderId: scores.folderId, scoreCount: count() })
        .from(scores)
        .where(and(IS_NOT_DELETED, eq(scores.ownerId, userId)))
        .groupBy(scores.folderId)
        .all();
    return new Map(rows.map((row) => [row.folderId, row.scoreCount]));
}

export function countSharedScores(db: Database, userId: string): { scoreCount: number; newCount: number } {
    const [counts] = db
        .select({ scoreCount: count(), newCount: sql<number>`count(*) filter (where ${filterNewForUser(userId)})` })
        .from(scores)
        .leftJoin(scoreStates, eq(scoreStates.scoreId, scores.id))
        .where(and(IS_NOT_DELETED, filterSharedWithUser(userId)))
        .all();
    return counts;
}

export function isScoreNew(db: Database, userId: string, scoreId: string): boolean {
    const row = db
        .select({ id: scores.id })
        .from(scores)
        .leftJoin(scoreStates, eq(scoreStates.scoreId, scores.id))
        .where(and(eq(scores.id, scoreId), filterNewForUser(userId)))
        .get();
    return row !== undefined;
}

/** The title of one of the user's own scores with this file content. */
export function findTitleByHash(db: Database, userId: string, xmlHash: string): string | null {
    const row = db
        .select({ title: scores.title })
        .from(scores)
        .where(and(IS_NOT_DELETED, eq(scores.ownerId, userId), eq(scores.xmlHash, xmlHash)))
        .get();
    return row?.title ?? null;
}

export type SearchableScore = Pick<
    ScoreRecord,
    'id' | 'ownerId' | 'title' | 'composer' | 'tags' | 'folderId' | 'lyricsText'
>;

/** In the order of `scoreIds`. */
export function findSearchableScores(db: Database, scoreIds: readonly string[]): SearchableScore[] {
    const { id, ownerId, title, composer, tags, folderId, lyricsText } = scores;
    const rows = db
        .select({ id, ownerId, title, composer, tags, folderId, lyricsText })
        .from(scores)
        .where(inList(id, scoreIds))
        .all();
    const rowsById = new Map(rows.map((row) => [row.id, row]));
    return scoreIds.flatMap((scoreId) => rowsById.get(scoreId) ?? []);
}

/** Those of `scoreIds` that are shared to at least one workspace. */
export function listLinkedScoreIds(db: Database, scoreIds: readonly string[]): string[] {
    const rows = db
        .selectDistinct({ scoreId: shareLinks.scoreId })
        .from(shareLinks)
        .where(and(eq(shareLinks.deleted, false), inList(shareLinks.scoreId, scoreIds)))
        .all();
    return rows.map((row) => row.scoreId);
}

export function listScoreOwners(db: Database, scoreIds: readonly string[]): Pick<ScoreRecord, 'id' | 'ownerId'>[] {
    return db.select({ id: scores.id, ownerId: scores.ownerId }).from(scores).where(inList(scores.id, scoreIds)).all();
}
