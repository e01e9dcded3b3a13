import { and, desc, eq, or, sql } from 'drizzle-orm';
import { inList, type Database } from '../storage/database';
import type { EntityName } from '../storage/entities';
import { removeRecords } from '../storage/records';
import { localFiles, outboxOps, scores } from '../storage/schema';
import type { SyncContext } from './SyncContext';
import { findLocalFile } from './files/localFiles';
import { getRecordLabel } from './notices';
import { getOpRecord, removeOps, type OutboxOp } from './outbox';
import { deleteSnapshotRecords } from './restore/snapshot';

// The status has the full counts. A longer list would only slow the sync screen down.
const MAX_LISTED_ITEMS = 100;

/** An edit or a transfer that has not completed. */
export interface SyncItem {
    readonly id: string;
    readonly subject: EntityName | 'scoreFile' | 'audioFile';
    readonly action: 'create' | 'update' | 'delete' | 'upload' | 'download';
    /** The record's name, or its score's title. It may be empty. */
    readonly label: string;
    readonly state: 'waiting' | 'failed';
    readonly errorCode: string | null;
    /** True for a new record or score file that the server refused, which `discardSyncItem` can remove. */
    readonly canDiscard: boolean;
}

export type ScoreBadge = 'offlineReady' | 'syncing' | 'error' | 'cloudOnly';

function listOpItems(db: Database): SyncItem[] {
    const ops = db
        .select()
        .from(outboxOps)
        .orderBy(desc(eq(outboxOps.state, 'failed')), outboxOps.sequence)
        .limit(MAX_LISTED_ITEMS)
        .all();
    return ops.map((op) => {
        const upsertAction = op.isCreate ? 'create' : 'update';
        return {
            id: op.id,
            subject: op.entity,
            action: op.op === 'delete' ? 'delete' : upsertAction,
            label: getRecordLabel(db, getOpRecord(op)),
            state: op.state === 'failed' ? 'failed' : 'waiting',
            errorCode: op.errorCode,
            canDiscard: op.isRejected,
        };
    });
}

function listFileItems(db: Database): SyncItem[] {
    const rows = db
        .select({ file: localFiles, title: scores.title })
        .from(localFiles)
        .innerJoin(scores, eq(scores.id, localFiles.scoreId))
        .where(or(inList(localFiles.uploadState, ['pending', 'failed']), eq(localFiles.state, 'error')))
        .orderBy(desc(localFiles.tries))
        .limit(MAX_LISTED_ITEMS)
        .all();
    return rows.map(({ file, title }) => ({
        id: file.blobKey,
        subject: file.kind === 'xml' ? 'scoreFile' : 'audioFile',
        action: file.state === 'error' ? 'download' : 'upload',
        label: title,
        state: file.uploadState === 'pending' ? 'waiting' : 'failed',
        errorCode: file.errorCode,
        canDiscard: file.uploadState === 'failed' && findDiscardableOp(db, file.blobKey) !== undefined,
    }));
}

/** Failed items first. */
export function listSyncItems(db: Database): SyncItem[] {
    const items = [...listFileItems(db), ...listOpItems(db)];
    return [...items.filter((item) => item.state === 'failed'), ...items.filter((item) => item.state === 'waiting')];
}

/** The op of a refused record, or of a new score whose file could not be uploaded. */
function findDiscardableOp(db: Database, itemId: string): OutboxOp | undefined {
    const file = findLocalFile(db, itemId);
    const condition =
        file?.kind === 'xml' && file.uploadState === 'failed'
            ? and(eq(outboxOps.entityId, file.scoreId), eq(outboxOps.isCreate, true))
            : and(eq(outboxOps.id, itemId), eq(outboxOps.isRejected, true));
    return db.select().from(outboxOps).where(condition).get();
}

/** Removes a record that the server does not hold, at the user's request. A score takes its dependent records along. */
export function discardSyncItem(context: SyncContext, itemId: string): void {
    const op = findDiscardableOp(context.db, itemId);
    if (!op) {
        return;
    }
    const dependentOps = context.db
        .select()
        .from(outboxOps)
        .where(sql`${outboxOps.body} ->> 'scoreId' = ${op.entityId}`)
        .all();
    const ops = [op, ...dependentOps];
    context.runTransaction(() => {
        removeOps(context, ops);
        for (const { entity, entityId } of ops) {
            removeRecords(context, entity, [entityId]);
            deleteSnapshotRecords(context.db, entity, [entityId]);
        }
    });
}

/** A score counts its files, and the ops of its record, annotations and share links. Null for an unknown score. */
export function getScoreBadge(db: Database, scoreId: string): ScoreBadge | null {
    const row = db.get<{ badge: ScoreBadge } | undefined>(sql`
        with unfinished as (
            select state = 'failed' as has_error from outbox_ops where score_id = ${scoreId}
            union all
            select error_code is not null from local_files
            where score_id = ${scoreId} and (state != 'ready' or upload_state in ('pending', 'failed'))
        )
        select case
            when exists (select 1 from unfinished where has_error) then 'error'
            when exists (select 1 from unfinished) then 'syncing'
            when exists (select 1 from local_files where blob_key = xml_blob_key) then 'offlineReady'
            else 'cloudOnly'
        end as badge
        from scores where id = ${scoreId}
    `);
    return row?.badge ?? null;
}
