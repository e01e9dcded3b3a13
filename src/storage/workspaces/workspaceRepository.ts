import { and, count, eq, getTableColumns, isNotNull, ne, or, sql } from 'drizzle-orm';
import { inList, type Database } from '../database';
import type { MembershipRecord, ScoreRecord, ShareLinkRecord, WorkspaceRecord } from '../entities';
import { filterNewForUser } from '../library/scoreLists';
import { annotations, memberships, scores, scoreStates, shareLinks, workspaces } from '../schema';

export interface JoinedWorkspace extends WorkspaceRecord {
    readonly role: MembershipRecord['role'];
}

export interface WorkspaceCounts {
    /** Active members, the owner included. */
    readonly memberCount: number;
    readonly invitedCount: number;
    readonly scoreCount: number;
}

// Converting rows costs more than finding them, so each list selects only the columns that it needs.
const scoreOutlineColumns = {
    id: scores.id,
    ownerId: scores.ownerId,
    title: scores.title,
    composer: scores.composer,
    tags: scores.tags,
    version: scores.version,
    xmlBlobKey: scores.xmlBlobKey,
    measureCount: scores.measureCount,
    durationMs: scores.durationMs,
    measureMappings: scores.measureMappings,
};

/** What setlists, rehearsals and sharing need to know about a score. */
export type ScoreOutline = Pick<ScoreRecord, keyof typeof scoreOutlineColumns>;

export interface SharedScore extends Pick<ScoreRecord, 'id' | 'title' | 'composer'> {
    readonly sharedBy: string;
    readonly annotationCount: number;
}

/** The owner is found through `ownerId`, because the server creates the owner's membership only on the first sync. */
export function selectJoinedWorkspaces(db: Database, userId: string): JoinedWorkspace[] {
    const isOwnMembership = and(
        eq(memberships.workspaceId, workspaces.id),
        eq(memberships.userId, userId),
        eq(memberships.state, 'active'),
    );
    return db
        .select({ ...getTableColumns(workspaces), role: memberships.role })
        .from(workspaces)
        .leftJoin(memberships, isOwnMembership)
        .where(and(eq(workspaces.deleted, false), or(eq(workspaces.ownerId, userId), isNotNull(memberships.id))))
        .all()
        .map((workspace) => ({ ...workspace, role: workspace.role ?? 'owner' }));
}

export function countWorkspaceContents(db: Database, workspaceId: string): WorkspaceCounts {
    const stateCounts = db
        .select({ state: memberships.state, rowCount: count() })
        .from(memberships)
        .where(and(eq(memberships.workspaceId, workspaceId), ne(memberships.role, 'owner')))
        .groupBy(memberships.state)
        .all();
    const links = db
        .select({ rowCount: count() })
        .from(shareLinks)
        .innerJoin(scores, and(eq(scores.id, shareLinks.scoreId), eq(scores.deleted, false)))
        .where(and(eq(shareLinks.workspaceId, workspaceId), eq(shareLinks.deleted, false)))
        .get();
    return {
        memberCount: 1 + (stateCounts.find(({ state }) => state === 'active')?.rowCount ?? 0),
        invitedCount: stateCounts.find(({ state }) => state === 'invited')?.rowCount ?? 0,
        scoreCount: links?.rowCount ?? 0,
    };
}

/** Includes the memberships that have ended. */
export function selectMemberships(db: Database, workspaceId: string): MembershipRecord[] {
    return db.select().from(memberships).where(eq(memberships.workspaceId, workspaceId)).all();
}

/** Includes deleted links, which sharing again reuses. */
export function selectShareLinks(db: Database, scoreIds: readonly string[]): ShareLinkRecord[] {
    return db.select().from(shareLinks).where(inList(shareLinks.scoreId, scoreIds)).all();
}

export function selectSharedScores(db: Database, workspaceId: string): SharedScore[] {
    const annotationCount = sql<number>`(
        select count(*) from ${annotations}
        where ${annotations.scoreId} = ${scores.id} and ${annotations.workspaceId} = ${workspaceId}
            and ${annotations.visibility} = 'shared' and not ${annotations.deleted}
    )`;
    return db
        .select({
            id: scores.id,
            title: scores.title,
            composer: scores.composer,
            sharedBy: shareLinks.sharedBy,
            annotationCount,
        })
        .from(shareLinks)
        .innerJoin(scores, and(eq(scores.id, shareLinks.scoreId), eq(scores.deleted, false)))
        .where(and(eq(shareLinks.workspaceId, workspaceId), eq(shareLinks.deleted, false)))
        .orderBy(sql`${scores.title} collate nocase`)
        .all();
}

/** Selects the scores with these ids, or all scores, by title. Deleted ones are left out. */
export function selectScoreOutlines(db: Database, scoreIds?: readonly string[]): ScoreOutline[] {
    return db
        .select(scoreOutlineColumns)
        .from(scores)
        .where(and(eq(scores.deleted, false), scoreIds && inList(scores.id, scoreIds)))
        .orderBy(sql`${scores.title} collate nocase`)
        .all();
}

export function hasNewScores(db: Database, workspaceId: string, userId: string): boolean {
    const newScore = db
        .select({ id: scores.id })
        .from(shareLinks)
        .innerJoin(scores, and(eq(scores.id, shareLinks.scoreId), eq(scores.deleted, false)))
        .leftJoin(scoreStates, eq(scoreStates.scoreId, scores.id))
        .where(and(eq(shareLinks.workspaceId, workspaceId), eq(shareLinks.deleted, false), filterNewForUser(userId)))
        .limit(1)
        .get();
    return newScore !== undefined;
}
