import { sql } from 'drizzle-orm';
import { createTestAccount } from '../../test/createTestAccount';
import { draftFolder, draftScore } from '../../test/recordDrafts';
import { describeError } from '../services/account/describeError';
import { findRecord } from '../storage/records';
import { folders, outboxOps, scores } from '../storage/schema';
import { deleteRecords, restoreRecords, saveRecord, saveRecords, updateRecord } from './edits';
import { purgeDeletedRecords } from './purge';

const DAY_MS = 86_400_000;

let account;
let timeMs;

beforeEach(async () => {
    timeMs = Date.UTC(2030, 0, 1);
    account = await createTestAccount({ getDeviceTimeMs: () => timeMs });
});

function listOps() {
    return account.db.select().from(outboxOps).all();
}

test('stores a record exactly as it queues it', () => {
    const draft = draftScore(account.userId, { title: '["007"]', tags: ["l'été", '🎼'], measureTimesMs: [0, 1500] });
    const score = saveRecord(account, 'score', draft);
    expect(score).toMatchObject({ ...draft, version: 1, folderId: null, deleted: false });
    expect(findRecord(account.db, 'score', draft.id)).toEqual(score);
    expect(listOps()).toMatchObject([{ entity: 'score', op: 'upsert', isCreate: true, body: score }]);
});

test('coalesces the edits of one record under a new op id', () => {
    const { id } = saveRecord(account, 'folder', draftFolder(account.userId));
    const [firstOp] = listOps();
    updateRecord(account, 'folder', id, { name: 'Sonatas' });
    expect(listOps()).toMatchObject([{ isCreate: true, body: { name: 'Sonatas' } }]);
    expect(listOps()[0].id).not.toBe(firstOp.id);
});

test('stamps an edit after the previous one when the clock has gone back', () => {
    const folder = saveRecord(account, 'folder', draftFolder(account.userId));
    timeMs -= DAY_MS;
    const { updatedAt } = updateRecord(account, 'folder', folder.id, { name: 'Sonatas' });
    expect(Date.parse(updatedAt)).toBe(Date.parse(folder.updatedAt) + 1);
});

test('queues a deletion with the whole record, and a restore as an upsert', () => {
    const { id } = saveRecord(account, 'folder', draftFolder(account.userId));
    deleteRecords(account, 'folder', [id]);
    expect(listOps()).toMatchObject([{ op: 'delete', body: { name: 'Etudes', deleted: true } }]);
    restoreRecords(account, 'folder', [id]);
    expect(listOps()).toMatchObject([{ op: 'upsert', body: { deleted: false } }]);
});

test('increments audioVersion only when a recording field changes', () => {
    const { id } = saveRecord(account, 'score', draftScore(account.userId));
    expect(updateRecord(account, 'score', id, { title: 'Gavotte' }).audioVersion).toBe(0);
    expect(updateRecord(account, 'score', id, { measureTimesMs: [0, 2000] }).audioVersion).toBe(1);
});

test('ranks a new recording above many alignment edits of the old one', () => {
    const [realigned, replaced] = saveRecords(account, 'score', [
        draftScore(account.userId),
        draftScore(account.userId),
    ]);
    const versions = [1, 2, 3].map(
        (audioOffsetMs) => updateRecord(account, 'score', realigned.id, { audioOffsetMs }).audioVersion,
    );
    const { audioVersion } = updateRecord(account, 'score', replaced.id, { audioBlobKey: replaced.xmlBlobKey });
    expect(audioVersion).toBeGreaterThan(Math.max(...versions));
});

test('removes null characters from text', () => {
    const draft = draftScore(account.userId, { title: 'Min\0uet', tags: ['\0baroque'] });
    expect(saveRecord(account, 'score', draft)).toMatchObject({ title: 'Minuet', tags: ['baroque'] });
});

test('reports the changes of a transaction once, after it commits', () => {
    const listener = jest.fn();
    account.subscribeToChanges(listener);
    const drafts = [draftFolder(account.userId), draftFolder(account.userId)];
    account.runTransaction(() => {
        drafts.forEach((draft) => saveRecord(account, 'folder', draft));
        expect(listener).not.toHaveBeenCalled();
    });
    expect(listener).toHaveBeenCalledTimes(1);
    expect([...listener.mock.calls[0][0].get('folder')]).toEqual(drafts.map((draft) => draft.id));
});

test('keeps no record, op or event of a transaction that throws', () => {
    const listener = jest.fn();
    account.subscribeToChanges(listener);
    const runFailingTransaction = () =>
        account.runTransaction(() => {
            saveRecord(account, 'folder', draftFolder(account.userId));
            updateRecord(account, 'score', 'unknown', { title: 'Gavotte' });
        });
    expect(runFailingTransaction).toThrow('id=unknown');
    expect([account.db.select().from(folders).all(), listOps(), listener.mock.calls]).toEqual([[], [], []]);
});

test('names a full disk, saves nothing, and works again once there is space', () => {
    const drafts = Array.from({ length: 20 }, () => draftScore(account.userId, { lyricsText: 'la '.repeat(5000) }));
    account.db.run(sql`pragma max_page_count = 1`);
    let message;
    try {
        saveRecords(account, 'score', drafts);
    } catch (error) {
        message = describeError(error);
    }
    expect(message).toMatch(/out of storage/);
    expect([account.db.select().from(scores).all(), listOps()]).toEqual([[], []]);
    account.db.run(sql`pragma max_page_count = 100000`);
    expect(saveRecords(account, 'score', drafts)).toHaveLength(20);
});

test('purges a deletion after 30 days, unless it is still queued', () => {
    const [acknowledged, queued] = saveRecords(account, 'folder', [
        draftFolder(account.userId),
        draftFolder(account.userId),
    ]);
    deleteRecords(account, 'folder', [acknowledged.id]);
    account.db.delete(outboxOps).run();
    deleteRecords(account, 'folder', [queued.id]);
    timeMs += 29 * DAY_MS;
    purgeDeletedRecords(account);
    expect(account.db.select().from(folders).all()).toHaveLength(2);
    timeMs += 2 * DAY_MS;
    purgeDeletedRecords(account);
    expect(account.db.select().from(folders).all()).toMatchObject([{ id: queued.id }]);
});
