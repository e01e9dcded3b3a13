import type { Score } from '../../notation/model';
import type { ScoreRecord } from '../../storage/entities';
import { findRecord } from '../../storage/records';
import { getXmlIdentity } from '../../sync/files/localFiles';
import { SyncError } from '../../sync/syncErrors';
import type { Account } from './Account';

/** Throws `score_missing` when the score is deleted or no longer shared with the user. */
export function getAvailableScore(account: Account, scoreId: string): ScoreRecord {
    const score = findRecord(account.db, 'score', scoreId);
    if (!score || score.deleted) {
        throw new SyncError('score_missing', `get score id=${scoreId}: deleted or not readable`);
    }
    return score;
}

/** The path of the original file in `account.files`. Downloads it first when it is not on the device. */
export async function getScoreXmlPath(account: Account, scoreId: string): Promise<string> {
    return account.sync.transfers.ensureFile(getXmlIdentity(getAvailableScore(account, scoreId)));
}

/** Opens the cached model. Downloads and parses the file first when there is no current cache. */
export async function openScoreModel(account: Account, scoreId: string): Promise<Score> {
    const file = getXmlIdentity(getAvailableScore(account, scoreId));
    const { models, transfers } = account.sync;
    const cachedModel = models.findModel(file);
    if (cachedModel) {
        return cachedModel;
    }
    await transfers.ensureFile(file);
    return models.buildModel(file);
}
