import { v4 as createUuid } from 'uuid';
import { writeScoreCache } from '../../notation/cache/scoreCache';
import type { Score } from '../../notation/model';
import { isArchive } from '../../notation/musicxml/scoreDocument';
import type { RecordDraft, RecordPatch, ScoreRecord } from '../../storage/entities';
import { getRecord } from '../../storage/records';
import { updateScoreState } from '../../storage/scoreStates';
import { saveRecord, updateRecord } from '../../sync/edits';
import { tryComputeOpening } from '../../sync/files/ModelCache';
import { getBlobDirectoryPath, getLocalFilePath, getModelDirectoryPath } from '../../sync/files/filePaths';
import { registerAddedFile, type FileIdentity } from '../../sync/files/localFiles';
import type { Account } from './Account';

type FileFields = Pick<ScoreRecord, 'xmlBlobKey' | 'xmlHash' | 'xmlFileName'>;

export type NewScoreFields = Omit<RecordDraft<'score'>, keyof FileFields | 'id' | 'ownerId' | 'version'>;

export interface ScoreFile<Fields> {
    /** The file as the user picked it. */
    readonly bytes: Uint8Array;
    readonly fileName: string;
    readonly model: Score;
    readonly fields: Fields;
    readonly signal?: AbortSignal;
    readonly onProgress?: (fraction: number) => void;
}

/** Android names a file from another app by its content URI, often a bare id. Exports and uploads need the extension. */
function ensureScoreExtension(fileName: string, bytes: Uint8Array): string {
    return /\.(mxl|musicxml|xml)$/i.test(fileName) ? fileName : `${fileName}.${isArchive(bytes) ? 'mxl' : 'musicxml'}`;
}

/** Writes the file and its model, then commits the record. Any failure, such as a full disk, leaves nothing behind. */
async function storeScoreFile(
    account: Account,
    scoreId: string,
    { bytes, fileName: pickedName, model, signal, onProgress }: ScoreFile<unknown>,
    saveScore: (fileFields: FileFields) => ScoreRecord,
): Promise<ScoreRecord> {
    const blobKey = createUuid();
    const fileName = ensureScoreExtension(pickedName, bytes);
    const identity: FileIdentity = { blobKey, scoreId, kind: 'xml', fileName };
    let score: ScoreRecord;
    try {
        const xmlHash = await account.computeSha256(bytes);
        account.files.write(getLocalFilePath(account, identity), bytes);
        await writeScoreCache(account.files, getModelDirectoryPath(account, blobKey), model, { signal, onProgress });
        const opening = tryComputeOpening(account, model);
        score = account.runTransaction(() => {
            const savedScore = saveScore({ xmlBlobKey: blobKey, xmlHash, xmlFileName: fileName });
            registerAddedFile(account, identity);
            updateScoreState(account, scoreId, { opening });
            return savedScore;
        });
    } catch (error) {
        account.files.delete(getBlobDirectoryPath(account, 'xml', blobKey));
        throw error;
    }
    account.sync.transfers.startDueTransfers();
    return score;
}

/** Adds a score to the user's library and queues its upload. */
export function addScore(account: Account, file: ScoreFile<NewScoreFields>): Promise<ScoreRecord> {
    const id = createUuid();
    return storeScoreFile(account, id, file, (fileFields) =>
        saveRecord(account, 'score', { ...file.fields, ...fileFields, id, ownerId: account.userId }),
    );
}

/** Replaces a score's file and increments its `version`. */
export function replaceScoreFile(
    account: Account,
    scoreId: string,
    file: ScoreFile<RecordPatch<'score'>>,
): Promise<ScoreRecord> {
    return storeScoreFile(account, scoreId, file, (fileFields) => {
        const version = getRecord(account.db, 'score', scoreId).version + 1;
        return updateRecord(account, 'score', scoreId, { ...file.fields, ...fileFields, version });
    });
}
