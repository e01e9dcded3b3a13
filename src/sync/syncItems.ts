import { and, desc, eq, or, sql } from 'drizzle-orm';
import { inList, type Database } from '../storage/database';
import type { EntityName } from '../storage/entities';
import { removeRecords } from '../storage/records';
import { localFiles, outboxOps, scores } from '../storage/schema';
import type { SyncContext } from './SyncContext';
import { getRecordLabel } from './notices';
import { getOpRecord, removeOps } from './outbox';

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
    /** True for a new record that the server refused, which `discardSyncItem` can remove. */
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
        canDiscard: false,
    }));
}

/** Failed items first. */
export function listSyncItems(db: Database): SyncItem[] {
    const items = [...listFileItems(db), ...listOpItems(db)];
    return [...items.filter((item) => item.state === 'failed'), ...items.filter((item) => item.state === 'waiting')];
}

/** Removes a refused record from this device, at the user's request. */
export function discardSyncItem(context: SyncContext, itemId: string): void {
    const op = context.db
        .select()
        .from(outboxOps)
        .where(and(eq(outboxOps.id, itemId), eq(outboxOps.isRejected, true)))
        .get();
    if (op) {
        context.runTransaction(() => {
            removeOps(context, [op]);
            removeRecords(context, op.entity, [op.entityId]);
        });
    }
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
