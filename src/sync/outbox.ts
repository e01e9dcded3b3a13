import { and, eq, gt, min, ne, sql } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';
import type { LocalStore } from '../storage/LocalStore';
import { inList, type Database } from '../storage/database';
import { ENTITY_NAMES, type EntityName, type EntityRecord } from '../storage/entities';
import { outboxOps } from '../storage/schema';
import type { SyncContext } from './SyncContext';
import { countFailure, MAX_TRIES } from './retryPolicy';

export type OutboxOp = typeof outboxOps.$inferSelect;

/** Ops from this rank on take access away, so they follow the edits that may need that access. */
export const FIRST_REVOCATION_RANK = ENTITY_NAMES.length;

// A character takes at most 3 bytes of UTF-8, which keeps a push under the server's 4 MB.
export const MAX_PUSH_CHARACTERS = 1_000_000;

// Older ones belong to requests that ended long ago.
const MAX_RESENT_OP_IDS = 3;

export function getOpRecord(op: Pick<OutboxOp, 'entity' | 'body'>): EntityRecord {
    return { entity: op.entity, record: op.body } as EntityRecord;
}

/**
 * The ids under which an op's body is sent, its own last. A replaced op may still be on its way to the server, which
 * would give it the time of its arrival if it was stamped in the future, and so let it win. Once its id has been
 * used with the newer body, it is only a replay.
 */
export function listWireOpIds(op: OutboxOp): string[] {
    if (op.replacedOpIds.length === 0) {
        return [op.id];
    }
    const fittingCopyCount = Math.max(1, Math.floor(MAX_PUSH_CHARACTERS / JSON.stringify(op.body).length));
    return [...op.replacedOpIds.slice(-MAX_RESENT_OP_IDS), op.id].slice(-fittingCopyCount);
}

function isRevocation({ entity, record }: EntityRecord, userId: string): boolean {
    // Removing someone else keeps its order among invites, because a later invite to that address reverses it.
    return entity === 'membership' ? record.state === 'left' && record.userId === userId : record.deleted;
}

/** The `sendRank` of the entity's ops, other than revocations. */
export function getDependencyRank(entity: EntityName): number {
    return ENTITY_NAMES.indexOf(entity);
}

function computeSendRank(edit: EntityRecord, isCreate: boolean, userId: string): number {
    const dependencyRank = getDependencyRank(edit.entity);
    const isDeferred = !isCreate && isRevocation(edit, userId);
    return isDeferred ? 2 * FIRST_REVOCATION_RANK - 1 - dependencyRank : dependencyRank;
}

function getBadgeScoreId({ entity, record }: EntityRecord): string | null {
    if (entity === 'score') {
        return record.id;
    }
    return entity === 'annotation' || entity === 'shareLink' ? record.scoreId : null;
}

function findOps(db: Database, entity: EntityName, entityIds: readonly string[]): OutboxOp[] {
    return db
        .select()
        .from(outboxOps)
        .where(and(inList(outboxOps.entityId, entityIds), eq(outboxOps.entity, entity)))
        .all();
}

/** Queues each record under a new op id, replacing the record's earlier op. `newIds` had no local record before. */
export function enqueueRecords(
    context: SyncContext,
    entity: EntityName,
    records: readonly EntityRecord['record'][],
    newIds: ReadonlySet<string>,
): void {
    const entityIds = records.map((record) => record.id);
    const unsentCreates = findOps(context.db, entity, entityIds).filter((op) => op.isCreate);
    const createIds = new Set([...newIds, ...unsentCreates.map((op) => op.entityId)]);
    const rows = records.map((body) => {
        const isCreate = createIds.has(body.id);
        const edit = getOpRecord({ entity, body });
        const op = body.deleted ? 'delete' : 'upsert';
        const sendRank = computeSendRank(edit, isCreate, context.userId);
        return [createUuid(), body.id, getBadgeScoreId(edit), op, isCreate, sendRank, body];
    });
    context.db.run(sql`
        insert into outbox_ops (entity, id, entity_id, score_id, op, is_create, send_rank, body)
        select ${entity}, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6
        from json_each(${JSON.stringify(rows)}) where true
        on conflict (entity_id, entity) do update set
            id = excluded.id, op = excluded.op, send_rank = excluded.send_rank, body = excluded.body,
            replaced_op_ids = iif(
                state = 'sent' or error_code is not null, json_insert(replaced_op_ids, '$[#]', id), replaced_op_ids
            ),
            state = 'pending', is_rejected = 0, tries = 0, next_attempt_at_ms = 0, error_code = null
    `);
    context.notifyChange('outbox', entityIds);
}

function matchOps(ops: readonly OutboxOp[]): ReturnType<typeof and> {
    const sequences = ops.map((op) => op.sequence);
    const opIds = ops.map((op) => op.id);
    return and(inList(outboxOps.sequence, sequences), inList(outboxOps.id, opIds));
}

function notifyOpsChanged(store: LocalStore, ops: readonly Pick<OutboxOp, 'entityId'>[]): void {
    store.notifyChange(
        'outbox',
        ops.map((op) => op.entityId),
    );
}

/** The ids among `ops` that no later edit has replaced. */
export function findCurrentOpIds(db: Database, ops: readonly OutboxOp[]): Set<string> {
    const rows = db.select({ id: outboxOps.id }).from(outboxOps).where(matchOps(ops)).all();
    return new Set(rows.map((row) => row.id));
}

/** Skips an op that a later edit has replaced. */
export function updateOps(store: LocalStore, ops: readonly OutboxOp[], patch: Partial<OutboxOp>): void {
    store.db.update(outboxOps).set(patch).where(matchOps(ops)).run();
    notifyOpsChanged(store, ops);
}

/** Skips an op that a later edit has replaced. */
export function removeOps(store: LocalStore, ops: readonly OutboxOp[]): void {
    store.db.delete(outboxOps).where(matchOps(ops)).run();
    notifyOpsChanged(store, ops);
}

export function recordOpFailures(store: LocalStore, ops: readonly OutboxOp[], errorCode: string): void {
    store.runTransaction(() => {
        for (const previousTries of new Set(ops.map((op) => op.tries))) {
            const retryState = countFailure(previousTries, errorCode);
            const state = retryState.tries >= MAX_TRIES ? 'failed' : 'pending';
            const matchingOps = ops.filter((op) => op.tries === previousTries);
            updateOps(store, matchingOps, { ...retryState, state });
        }
    });
}

/** Notes that the server holds these records, and returns the ids of those that have an op. */
export function markKnownToServer(db: Database, entity: EntityName, entityIds: readonly string[]): Set<string> {
    const rows = db
        .update(outboxOps)
        .set({ isCreate: false })
        .where(and(inList(outboxOps.entityId, entityIds), eq(outboxOps.entity, entity)))
        .returning({ entityId: outboxOps.entityId })
        .all();
    return new Set(rows.map((row) => row.entityId));
}

/** Makes every op due now, and gives failed ones a new set of tries. */
export function resetOpRetries(store: LocalStore): void {
    store.db.update(outboxOps).set({ nextAttemptAtMs: 0 }).where(gt(outboxOps.nextAttemptAtMs, 0)).run();
    const failedOps = store.db
        .update(outboxOps)
        .set({ state: 'pending', isRejected: false, tries: 0 })
        .where(eq(outboxOps.state, 'failed'))
        .returning({ entityId: outboxOps.entityId })
        .all();
    notifyOpsChanged(store, failedOps);
}

/** The earliest retry time after `afterMs`, or null when no op is backing off. */
export function findNextOpAttemptMs(db: Database, afterMs: number): number | null {
    const row = db
        .select({ timeMs: min(outboxOps.nextAttemptAtMs) })
        .from(outboxOps)
        .where(and(ne(outboxOps.state, 'failed'), gt(outboxOps.nextAttemptAtMs, afterMs)))
        .get();
    return row?.timeMs ?? null;
}
