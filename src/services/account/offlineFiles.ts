import { sql } from 'drizzle-orm';
import { findRecords } from '../../storage/records';
import { updateKeepOffline } from '../../storage/scoreStates';
import { getAreaPath } from '../../sync/files/filePaths';
import { findAudioIdentity, findLocalFile, getXmlIdentity, type FileIdentity } from '../../sync/files/localFiles';
import { evictFiles } from '../../sync/files/retention';
import type { Account } from './Account';

export interface StorageUsage {
    /** Score files with their parsed models. */
    readonly scoreBytes: number;
    readonly audioBytes: number;
    /** Transposed copies of recordings, which `clearCache` removes. */
    readonly pitchedAudioBytes: number;
    /** Annotations, setlists and all other records. */
    readonly databaseBytes: number;
    readonly totalBytes: number;
}

function listMissingFiles(account: Account, scoreIds: readonly string[]): FileIdentity[] {
    const scores = findRecords(account.db, 'score', scoreIds).filter((score) => !score.deleted);
    const audioFiles = scores.flatMap((score) => findAudioIdentity(account.db, score) ?? []);
    return [...scores.map(getXmlIdentity), ...audioFiles].filter(
        (file) => findLocalFile(account.db, file.blobKey)?.state !== 'ready',
    );
}

/** The scores whose file or recording is not on the device. A deleted or unknown score has no files to miss. */
export function listScoresMissingFiles(account: Account, scoreIds: readonly string[]): string[] {
    return [...new Set(listMissingFiles(account, scoreIds).map((file) => file.scoreId))];
}

/** Downloads what the scores lack, score files first. Tries every file, then rejects with the first failure. */
export async function ensureScoreFiles(account: Account, scoreIds: readonly string[]): Promise<void> {
    const errors: unknown[] = [];
    for (const file of listMissingFiles(account, scoreIds)) {
        await account.sync.transfers.ensureFile(file).catch((error: unknown) => errors.push(error));
    }
    if (errors.length > 0) {
        throw errors[0];
    }
}

export function setKeepOffline(account: Account, scoreIds: readonly string[], keepOffline: boolean): void {
    updateKeepOffline(account, scoreIds, keepOffline);
    account.sync.reconcileFiles();
}

export function getStorageUsage(account: Account): StorageUsage {
    const scoreBytes = account.files.getSizeBytes(getAreaPath(account, 'xml'));
    const audioBytes = account.files.getSizeBytes(getAreaPath(account, 'audio'));
    const pitchedAudioBytes = account.files.getSizeBytes(getAreaPath(account, 'pitched'));
    const { databaseBytes } = account.db.get<{ databaseBytes: number }>(
        sql`select page_count * page_size as databaseBytes from pragma_page_count(), pragma_page_size()`,
    );
    const totalBytes = scoreBytes + audioBytes + pitchedAudioBytes + databaseBytes;
    return { scoreBytes, audioBytes, pitchedAudioBytes, databaseBytes, totalBytes };
}

/** Removes transposed copies and the files that the offline rules do not keep. Nothing unsent is touched. */
export function clearCache(account: Account): void {
    account.files.delete(getAreaPath(account, 'pitched'));
    evictFiles(account);
    // The storage figures depend on this topic, and pitched copies have no rows that would announce it.
    account.notifyChange('localFile', ['pitched']);
}
