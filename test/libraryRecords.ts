import { randomUUID } from 'node:crypto';
import type { Account } from '../src/services/account/Account';
import type { RecordDraft } from '../src/storage/entities';
import { writeRecords } from '../src/storage/records';
import { saveRecord } from '../src/sync/edits';

type ScoreFields = Partial<RecordDraft<'score'>>;

/** A score record without a file. */
export function createScoreDraft(account: Account, fields: ScoreFields) {
    return {
        id: randomUUID(),
        ownerId: account.userId,
        title: 'Untitled',
        xmlBlobKey: randomUUID(),
        xmlHash: '0'.repeat(64),
        parts: ['Piano'],
        measureCount: 8,
        writtenTempoBpm: 100,
        ...fields,
    };
}

export function saveScore(account: Account, fields: ScoreFields) {
    return saveRecord(account, 'score', createScoreDraft(account, fields));
}

/** Stores a score as a pull does, without queueing it. */
export function receiveScore(account: Account, fields: ScoreFields & { updatedAt?: string }) {
    const score = { updatedAt: new Date().toISOString(), ...createScoreDraft(account, fields) };
    writeRecords(account, 'score', [score]);
    return score;
}
