import { and, eq, lt, not, or, sql } from 'drizzle-orm';
import { definePreparedQuery, inList, type Database } from '../../storage/database';
import { localFiles } from '../../storage/schema';
import type { SyncContext } from '../SyncContext';
import { countFailure, INITIAL_RETRY_STATE, isAttemptDue, MAX_TRIES } from '../retryPolicy';
import { getErrorCode, type SyncErrorCode } from '../syncErrors';
import { downloadFile, uploadFile, type TransferControl } from './blobTransfers';
import { updateLocalFile, updateLocalFiles, type LocalFile } from './localFiles';

export type TransferDirection = 'upload' | 'download';

/** Each direction and kind is a lane with its own limit, so that a long recording never delays a score file. */
export const LANE_CONCURRENCY = {
    upload: { xml: 3, audio: 1 },
    download: { xml: 3, audio: 1 },
};

// Sending the same bytes again cannot fix these.
const FINAL_UPLOAD_ERROR_CODES: readonly SyncErrorCode[] = [
    'blob_conflict',
    'payload_too_large',
    'quota_exceeded',
    'unsupported_media_type',
    'invalid_request',
];

const QUEUE_CONDITIONS = {
    upload: eq(localFiles.uploadState, 'pending'),
    download: eq(localFiles.state, 'none'),
    downloadRetry: and(eq(localFiles.state, 'error'), lt(localFiles.tries, MAX_TRIES)),
};

const getNextTransferQuery = definePreparedQuery((db, queue: keyof typeof QUEUE_CONDITIONS) =>
    db
        .select()
        .from(localFiles)
        .where(
            and(
                QUEUE_CONDITIONS[queue],
                eq(localFiles.kind, sql.placeholder('kind')),
                isAttemptDue(localFiles.nextAttemptAtMs, sql.placeholder('nowMs')),
                not(inList(localFiles.blobKey, sql.placeholder('activeKeys'))),
            ),
        )
        // This is the order of the indexes, and within it the order of queueing.
        .orderBy(...(queue === 'upload' ? [] : [localFiles.isPrepared]), sql`rowid`)
        .limit(1)
        .prepare(),
);

export function findNextTransfer(
    db: Database,
    direction: TransferDirection,
    kind: LocalFile['kind'],
    activeKeys: readonly string[],
): LocalFile | undefined {
    const parameters = { kind, nowMs: Date.now(), activeKeys: JSON.stringify(activeKeys) };
    const file = getNextTransferQuery(db, direction).get(parameters);
    return file ?? (direction === 'download' ? getNextTransferQuery(db, 'downloadRetry').get(parameters) : undefined);
}

/** The earliest retry time after `afterMs`, or null when no transfer is backing off. */
export function findNextTransferAttemptMs(db: Database, afterMs: number): number | null {
    const row = db
        .select({ timeMs: sql<number | null>`min(${localFiles.nextAttemptAtMs})` })
        .from(localFiles)
        .where(
            and(
                or(eq(localFiles.uploadState, 'pending'), eq(localFiles.state, 'error')),
                sql`${localFiles.nextAttemptAtMs} > ${afterMs}`,
            ),
        )
        .get();
    return row?.timeMs ?? null;
}

async function runUpload(context: SyncContext, file: LocalFile, control: TransferControl): Promise<void> {
    // The user may replace or remove the file during the upload.
    const isStillPending = and(eq(localFiles.blobKey, file.blobKey), eq(localFiles.uploadState, 'pending'));
    try {
        await uploadFile(context, file, control);
        updateLocalFiles(context, isStillPending, { ...INITIAL_RETRY_STATE, uploadState: 'uploaded' });
    } catch (error) {
        if (!control.signal?.aborted) {
            const errorCode = getErrorCode(error);
            const retryState = countFailure(file.tries, errorCode);
            const hasFailed = retryState.tries >= MAX_TRIES || FINAL_UPLOAD_ERROR_CODES.includes(errorCode);
            updateLocalFiles(context, isStillPending, { ...retryState, uploadState: hasFailed ? 'failed' : 'pending' });
        }
        throw error;
    }
}

async function runDownload(context: SyncContext, file: LocalFile, control: TransferControl): Promise<void> {
    updateLocalFile(context, file.blobKey, { state: 'downloading' });
    try {
        await downloadFile(context, file, control);
        updateLocalFile(context, file.blobKey, { ...INITIAL_RETRY_STATE, state: 'ready' });
    } catch (error) {
        const patch: Partial<LocalFile> = control.signal?.aborted
            ? { state: 'none' }
            : { ...countFailure(file.tries, getErrorCode(error)), state: 'error' };
        updateLocalFile(context, file.blobKey, patch);
        throw error;
    }
}

/** Each transfers one file and records the outcome in its row. An aborted transfer does not count as a try. */
export const TRANSFER_RUNNERS = { upload: runUpload, download: runDownload };
