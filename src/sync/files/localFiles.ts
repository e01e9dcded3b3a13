import { and, eq, gt, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { LocalStore } from '../../storage/LocalStore';
import { definePreparedQuery, type Database } from '../../storage/database';
import type { ScoreRecord } from '../../storage/entities';
import { localFiles } from '../../storage/schema';
import type { SyncContext } from '../SyncContext';
import { INITIAL_RETRY_STATE } from '../retryPolicy';
import { getBlobDirectoryPath } from './filePaths';

export type LocalFile = typeof localFiles.$inferSelect;

export type FileIdentity = Pick<LocalFile, 'blobKey' | 'scoreId' | 'kind' | 'fileName'>;

/** A condition on `local_files`: the score's record names this file. */
export const IS_CURRENT_FILE = sql`exists (
    select 1 from scores where scores.id = local_files.score_id and local_files.blob_key in (xml_blob_key, audio_blob_key)
)`;

const getLocalFileQuery = definePreparedQuery((db) =>
    db
        .select()
        .from(localFiles)
        .where(eq(localFiles.blobKey, sql.placeholder('blobKey')))
        .prepare(),
);

export function getXmlIdentity(score: ScoreRecord): FileIdentity {
    return { blobKey: score.xmlBlobKey, scoreId: score.id, kind: 'xml', fileName: score.xmlFileName };
}

/** The score's recording. One that was attached on this device takes precedence until the record names it. */
export function findAudioIdentity(db: Database, score: ScoreRecord): FileIdentity | undefined {
    const attachedFile = db
        .select()
        .from(localFiles)
        .where(and(eq(localFiles.scoreId, score.id), eq(localFiles.kind, 'audio'), isNotNull(localFiles.uploadState)))
        .get();
    if (attachedFile || score.audioBlobKey === null) {
        return attachedFile;
    }
    return { blobKey: score.audioBlobKey, scoreId: score.id, kind: 'audio', fileName: score.audioFileName ?? '' };
}

export function findLocalFile(db: Database, blobKey: string): LocalFile | undefined {
    return getLocalFileQuery(db).get({ blobKey });
}

export function insertLocalFile(store: LocalStore, file: typeof localFiles.$inferInsert): LocalFile {
    const insertedFile = store.db.insert(localFiles).values(file).returning().get();
    store.notifyChange('localFile', [file.scoreId]);
    return insertedFile;
}

export function updateLocalFiles(store: LocalStore, condition: SQL | undefined, patch: Partial<LocalFile>): void {
    const rows = store.db.update(localFiles).set(patch).where(condition).returning({ id: localFiles.scoreId }).all();
    store.notifyChange(
        'localFile',
        rows.map((row) => row.id),
    );
}

export function updateLocalFile(store: LocalStore, blobKey: string, patch: Partial<LocalFile>): void {
    updateLocalFiles(store, eq(localFiles.blobKey, blobKey), patch);
}

/** Registers a file that the user added. It supersedes the score's earlier additions of that kind. */
export function registerAddedFile(store: LocalStore, identity: FileIdentity): void {
    cancelUploads(store, identity.scoreId, identity.kind);
    const addedAt = new Date().toISOString();
    insertLocalFile(store, { ...identity, state: 'ready', uploadState: 'pending', addedAt, isPrepared: true });
}

export function cancelUploads(store: LocalStore, scoreId: string, kind: LocalFile['kind']): void {
    const condition = and(
        eq(localFiles.scoreId, scoreId),
        eq(localFiles.kind, kind),
        isNotNull(localFiles.uploadState),
    );
    updateLocalFiles(store, condition, { ...INITIAL_RETRY_STATE, uploadState: null });
}

/** Uploads the score's files again after the server reported one of them missing. */
export function requeueUploads(store: LocalStore, score: ScoreRecord): void {
    for (const blobKey of [score.xmlBlobKey, score.audioBlobKey]) {
        const file = blobKey === null ? undefined : findLocalFile(store.db, blobKey);
        if (file?.state === 'ready') {
            const isResent = file.isResent || file.uploadState === null;
            updateLocalFile(store, file.blobKey, { ...INITIAL_RETRY_STATE, uploadState: 'pending', isResent });
        }
    }
}

/** Makes every transfer due now, and gives failed ones a new set of tries. */
export function resetTransferRetries(store: LocalStore): void {
    updateLocalFiles(store, eq(localFiles.uploadState, 'failed'), { ...INITIAL_RETRY_STATE, uploadState: 'pending' });
    updateLocalFiles(store, eq(localFiles.state, 'error'), { ...INITIAL_RETRY_STATE, state: 'none' });
    updateLocalFiles(store, gt(localFiles.nextAttemptAtMs, 0), { nextAttemptAtMs: 0 });
}

/** Deletes the files with their model caches and pitched copies. */
export function deleteLocalFiles(context: SyncContext, condition: SQL | undefined): void {
    // Rows go first: a directory without a row is swept at the next start, but a row without a file would look ready.
    const deletedFiles = context.db.delete(localFiles).where(condition).returning().all();
    for (const { kind, blobKey } of deletedFiles) {
        context.files.delete(getBlobDirectoryPath(context, kind, blobKey));
        if (kind === 'audio') {
            context.files.delete(getBlobDirectoryPath(context, 'pitched', blobKey));
        }
    }
    context.notifyChange(
        'localFile',
        deletedFiles.map((file) => file.scoreId),
    );
}
