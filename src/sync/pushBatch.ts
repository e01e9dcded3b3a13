import { and, asc, eq, lt, ne, sql } from 'drizzle-orm';
import { definePreparedQuery, inList, type Database } from '../storage/database';
import type { EntityRecord, FolderRecord } from '../storage/entities';
import { findRecord } from '../storage/records';
import { localFiles, outboxOps } from '../storage/schema';
import {
    FIRST_REVOCATION_RANK,
    getDependencyRank,
    getOpRecord,
    listWireOpIds,
    MAX_PUSH_CHARACTERS,
    type OutboxOp,
} from './outbox';
import { isAttemptDue } from './retryPolicy';

// Well under the server's limit of 500, so that handling one batch does not hold the thread for long.
const MAX_BATCH_OPS = 100;

/** Names a share link by its natural key, which is how a shared annotation refers to it. */
export function getShareKey(workspaceId: string | null, scoreId: string): string {
    return `${workspaceId}/${scoreId}`;
}

/** Sending ancestors first keeps two moves from passing through a cycle on the server. */
function listAncestorIds(db: Database, folder: FolderRecord): string[] {
    const ancestorIds: string[] = [];
    for (let id = folder.parentId; id !== null; id = findRecord(db, 'folder', id)?.parentId ?? null) {
        if (id === folder.id || ancestorIds.includes(id)) {
            // A pulled move closed a cycle. Waiting would deadlock, and the server's rejection resolves it.
            return [];
        }
        ancestorIds.push(id);
    }
    return ancestorIds;
}

/** The record ids, blob keys and share keys that must reach the server before this record. */
function listDependencies(db: Database, { entity, record }: EntityRecord): (string | null)[] {
    switch (entity) {
        case 'workspace':
            return [];
        case 'folder':
            return listAncestorIds(db, record);
        case 'score':
            return [record.folderId, record.audioBlobKey];
        case 'shareLink':
            return [record.workspaceId, record.scoreId];
        case 'annotation':
            return [record.scoreId, record.workspaceId, getShareKey(record.workspaceId, record.scoreId)];
        case 'membership':
        case 'setlist':
            return [record.workspaceId];
        case 'rehearsal':
            return [record.workspaceId, record.setlistId];
        case 'practiceState':
            return [record.scoreId];
    }
}

function getDependencyKey(op: Pick<OutboxOp, 'entity' | 'body'>): string {
    const { entity, record } = getOpRecord(op);
    return entity === 'shareLink' ? getShareKey(record.workspaceId, record.scoreId) : record.id;
}

/** A rejected parent blocks nothing: its children are sent, and get results of their own. */
function findUnsentDependencies(db: Database, dependencies: readonly string[]): Set<string> {
    const isBlocking = and(eq(outboxOps.isRejected, false), lt(outboxOps.sendRank, FIRST_REVOCATION_RANK));
    const parents = db
        .select({ key: outboxOps.entityId })
        .from(outboxOps)
        .where(and(inList(outboxOps.entityId, dependencies), ne(outboxOps.entity, 'membership'), isBlocking))
        .all();
    const shareLinks = db
        .select({ key: sql<string>`(${outboxOps.body} ->> 'workspaceId') || '/' || (${outboxOps.body} ->> 'scoreId')` })
        .from(outboxOps)
        .where(and(eq(outboxOps.sendRank, getDependencyRank('shareLink')), eq(outboxOps.isRejected, false)))
        .all();
    const blobs = db
        .select({ key: localFiles.blobKey })
        .from(localFiles)
        .where(and(inList(localFiles.blobKey, dependencies), inList(localFiles.uploadState, ['pending', 'failed'])))
        .all();
    return new Set([...parents, ...shareLinks, ...blobs].map((row) => row.key));
}

function selectSendableOps(db: Database, candidates: readonly OutboxOp[]): OutboxOp[] {
    const dependencyLists = candidates.map((op) => listDependencies(db, getOpRecord(op)).filter((key) => key !== null));
    const unsentKeys = findUnsentDependencies(db, dependencyLists.flat());
    const batch: OutboxOp[] = [];
    let characterCount = 0;
    for (const [index, op] of candidates.entries()) {
        if (dependencyLists[index].some((key) => unsentKeys.has(key))) {
            continue;
        }
        characterCount += JSON.stringify(op.body).length * listWireOpIds(op).length;
        if (batch.length > 0 && characterCount > MAX_PUSH_CHARACTERS) {
            break;
        }
        batch.push(op);
        // The server applies a batch in order, so a child may follow its parent in the same one.
        unsentKeys.delete(getDependencyKey(op));
    }
    return batch;
}

const getCandidatesQuery = definePreparedQuery((db) => {
    // Filtering these in SQL spares reading the many ops that a large import leaves waiting.
    const isScoreFileUploaded = sql`coalesce(${outboxOps.scoreId}, '') not in (
        select score_id from local_files where upload_state in ('pending', 'failed') and kind = 'xml'
    )`;
    const isDue = isAttemptDue(outboxOps.nextAttemptAtMs, sql.placeholder('nowMs'));
    return db
        .select()
        .from(outboxOps)
        .where(and(ne(outboxOps.state, 'failed'), isDue, isScoreFileUploaded))
        .orderBy(asc(outboxOps.sendRank), asc(outboxOps.sequence))
        .limit(MAX_BATCH_OPS)
        .offset(sql.placeholder('offset'))
        .prepare();
});

/** The next ops to push: those that are due and whose parents and files are on the server or earlier in the batch. */
export function selectPushBatch(db: Database): OutboxOp[] {
    for (let offset = 0; ; offset += MAX_BATCH_OPS) {
        const candidates = getCandidatesQuery(db).all({ nowMs: Date.now(), offset });
        const batch = candidates.length === 0 ? [] : selectSendableOps(db, candidates);
        if (batch.length > 0 || candidates.length < MAX_BATCH_OPS) {
            return batch;
        }
    }
}
