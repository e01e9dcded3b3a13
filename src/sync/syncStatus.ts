import { sql } from 'drizzle-orm';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database } from '../storage/database';
import { definePreference, getPreference } from '../storage/preferences';
import type { LocalFile } from './files/localFiles';
import type { SyncErrorCode } from './syncErrors';

export const LAST_SYNCED_AT = definePreference<string | null>('sync.lastSyncedAt', null);

export interface TransferProgress {
    readonly scoreId: string;
    readonly kind: LocalFile['kind'];
    readonly direction: 'upload' | 'download';
    /** From 0 to 1. */
    readonly fraction: number;
}

interface QueueCounts {
    /** Edits and uploads that are queued or being retried. */
    readonly waitingCount: number;
    /** Edits and transfers that wait for Retry. */
    readonly failedCount: number;
    /** Files that are queued for download or downloading. */
    readonly downloadCount: number;
}

export interface SyncStatus extends QueueCounts {
    /** The device has a network connection. */
    readonly isOnline: boolean;
    /** False after a request that got no response, until one does. */
    readonly isServerReachable: boolean;
    readonly isSyncing: boolean;
    /** False until the first pull on this device is complete. An empty library may not be empty before then. */
    readonly hasSyncedOnce: boolean;
    readonly lastSyncedAt: string | null;
    /** Why the last push or pull failed. */
    readonly errorCode: SyncErrorCode | null;
    readonly transfers: readonly TransferProgress[];
}

export type SyncStatusStore = StoreApi<SyncStatus>;

export function countQueuedItems(db: Database): QueueCounts {
    return db.get<QueueCounts>(sql`
        select
            (select count(*) from outbox_ops where state in ('pending', 'sent'))
                + (select count(*) from local_files where upload_state = 'pending')
                + (select count(*) from local_files where upload_state = 'uploaded' and kind = 'audio') as waitingCount,
            (select count(*) from outbox_ops where state = 'failed')
                + (select count(*) from local_files where upload_state = 'failed')
                + (select count(*) from local_files where state = 'error') as failedCount,
            (select count(*) from local_files where state in ('none', 'downloading')) as downloadCount
    `);
}

export function createSyncStatusStore(db: Database): SyncStatusStore {
    const lastSyncedAt = getPreference(db, LAST_SYNCED_AT);
    return createStore<SyncStatus>(() => ({
        ...countQueuedItems(db),
        isOnline: true,
        isServerReachable: true,
        isSyncing: false,
        hasSyncedOnce: lastSyncedAt !== null,
        lastSyncedAt,
        errorCode: null,
        transfers: [],
    }));
}
