import type { Account } from '../src/services/account/Account';
import type { RecordDraft } from '../src/storage/entities';
import { writeRecords } from '../src/storage/records';
import { saveRecord } from '../src/sync/edits';
import { draftScore } from './recordDrafts';

type ScoreFields = Partial<RecordDraft<'score'>>;

export function saveScore(account: Account, fields: ScoreFields) {
    return saveRecord(account, 'score', draftScore(account.userId, fields));
}

/** Stores a score as a pull does, without queueing it. */
export function receiveScore(account: Account, fields: ScoreFields & { updatedAt?: string }) {
    const score = { updatedAt: new Date().toISOString(), ...draftScore(account.userId, fields) };
    writeRecords(account, 'score', [score]);
    return score;
}
