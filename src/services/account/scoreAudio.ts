import { v4 as createUuid } from 'uuid';
import type { ExternalFile } from '../../device/files';
import { findRecord, getRecord } from '../../storage/records';
import { updateRecord } from '../../sync/edits';
import { downloadToPath } from '../../sync/files/blobTransfers';
import { getBlobDirectoryPath, getLocalFilePath, getPitchedCopyPath } from '../../sync/files/filePaths';
import {
    cancelUploads,
    findAudioIdentity,
    findLocalFile,
    registerAddedFile,
    type FileIdentity,
} from '../../sync/files/localFiles';
import { SyncError } from '../../sync/syncErrors';
import type { Account } from './Account';
import { getAvailableScore } from './scoreModel';

const MAX_AUDIO_FILE_BYTES = 200 * 1024 * 1024;

const RENDER_TIMEOUT_MS = 10 * 60_000;
const UPLOAD_POLL_INTERVAL_MS = 500;

// An alignment describes one recording, so it goes when the recording does.
const NO_ALIGNMENT = { audioOffsetMs: 0, measureTimesMs: null, recordingMeasureOrder: null };

export interface ScoreAudio {
    readonly blobKey: string;
    readonly fileName: string;
    readonly isLocal: boolean;
    readonly isUploaded: boolean;
}

/** Throws unless the file is an mp3 or m4a within the size limit. */
export function assertAudioFile({ name, sizeBytes }: Pick<ExternalFile, 'name' | 'sizeBytes'>): void {
    if (!/\.(mp3|m4a)$/i.test(name) || sizeBytes === 0) {
        throw new SyncError('unsupported_audio', `audio file name=${name} sizeBytes=${sizeBytes}: expected mp3 or m4a`);
    }
    if (sizeBytes > MAX_AUDIO_FILE_BYTES) {
        throw new SyncError('audio_too_large', `audio file sizeBytes=${sizeBytes} limit=${MAX_AUDIO_FILE_BYTES}`);
    }
}

/** Attaches or replaces the recording. It plays on this device at once, and the record names it after the upload. */
export async function attachAudio(account: Account, scoreId: string, file: ExternalFile): Promise<void> {
    assertAudioFile(file);
    const identity: FileIdentity = { blobKey: createUuid(), scoreId, kind: 'audio', fileName: file.name };
    try {
        await file.copyTo(getLocalFilePath(account, identity));
        account.runTransaction(() => {
            const score = getAvailableScore(account, scoreId);
            if (score.audioOffsetMs !== 0 || score.measureTimesMs || score.recordingMeasureOrder) {
                updateRecord(account, 'score', scoreId, NO_ALIGNMENT);
            }
            registerAddedFile(account, identity);
        });
    } catch (error) {
        account.files.delete(getBlobDirectoryPath(account, 'audio', identity.blobKey));
        throw error;
    }
    account.sync.reconcileFiles();
}

export function removeAudio(account: Account, scoreId: string): void {
    account.runTransaction(() => {
        cancelUploads(account, scoreId, 'audio');
        updateRecord(account, 'score', scoreId, { ...NO_ALIGNMENT, audioBlobKey: null, audioFileName: null });
    });
}

/** The recording to play, including one whose upload has not finished. */
export function findScoreAudio(account: Account, scoreId: string): ScoreAudio | null {
    const score = findRecord(account.db, 'score', scoreId);
    const identity = score && findAudioIdentity(account.db, score);
    if (!identity) {
        return null;
    }
    const file = findLocalFile(account.db, identity.blobKey);
    return {
        blobKey: identity.blobKey,
        fileName: identity.fileName,
        isLocal: file?.state === 'ready',
        isUploaded: file?.uploadState !== 'pending' && file?.uploadState !== 'failed',
    };
}

function getAudioIdentity(account: Account, scoreId: string): FileIdentity {
    const identity = findAudioIdentity(account.db, getRecord(account.db, 'score', scoreId));
    if (!identity) {
        throw new Error(`get audio scoreId=${scoreId}: the score has no recording`);
    }
    return identity;
}

/** The path of the recording in `account.files`. Downloads it first when it is not on the device. */
export async function getAudioPath(account: Account, scoreId: string): Promise<string> {
    return account.sync.transfers.ensureFile(getAudioIdentity(account, scoreId));
}

async function waitForPitchedCopy(
    account: Account,
    blobKey: string,
    semitones: number,
    signal?: AbortSignal,
): Promise<void> {
    const deadlineMs = Date.now() + RENDER_TIMEOUT_MS;
    while (!signal?.aborted && Date.now() < deadlineMs) {
        account.sync.transfers.assertCanTransfer('audio');
        const isUploading = findLocalFile(account.db, blobKey)?.uploadState === 'pending';
        const status = isUploading
            ? ({ isReady: false, retryAfterMs: UPLOAD_POLL_INTERVAL_MS } as const)
            : await account.api.getRenderStatus(blobKey, semitones, signal);
        if (status.isReady) {
            return;
        }
        await new Promise((resolve) => setTimeout(resolve, status.retryAfterMs));
    }
    throw new Error(`render blobKey=${blobKey} semitones=${semitones}: ${signal?.aborted ? 'aborted' : 'timed out'}`);
}

/** The path of the recording shifted by `semitones`. The server renders the copy, which then stays on the device. */
export async function getPitchedAudioPath(
    account: Account,
    scoreId: string,
    semitones: number,
    signal?: AbortSignal,
): Promise<string> {
    if (semitones === 0) {
        return getAudioPath(account, scoreId);
    }
    const { blobKey } = getAudioIdentity(account, scoreId);
    const path = getPitchedCopyPath(account, blobKey, semitones);
    if (!account.files.exists(path)) {
        await waitForPitchedCopy(account, blobKey, semitones, signal);
        await downloadToPath(account, { url: account.api.getBlobUrl(blobKey, semitones), path }, { signal });
    }
    return path;
}
