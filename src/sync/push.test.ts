import { draftAnnotation, draftFolder, draftSetlist, draftShareLink } from '../../test/recordDrafts';
import { pullServerView, readDeviceView } from '../../test/sync/serverView';
import { failRequests, holdRequests, listPushedOps, setUpSyncScenario } from '../../test/sync/syncScenario';
import { importTestScore } from '../../test/sync/testScores';
import { findRecord } from '../storage/records';
import { annotations, outboxOps, shareLinks } from '../storage/schema';
import { deleteRecords, saveRecord, saveRecords, updateRecord } from './edits';
import { listNotices } from './notices';
import { discardSyncItem, listSyncItems } from './syncItems';

const DAY_MS = 86_400_000;

const scenario = setUpSyncScenario();

function addFolder({ account }, fields = {}) {
    return saveRecord(account, 'folder', draftFolder(account.userId, fields));
}

function listOps({ account }) {
    return account.db.select().from(outboxOps).all();
}

async function findFolderOnServer(id) {
    return (await pullServerView(scenario.user.api))[`folder/${id}`];
}

describe('sending', () => {
    test('pushes an edit without being asked', async () => {
        const phone = await scenario.openDevice();
        const { arrival, release } = holdRequests(phone, '/sync/push');
        const folder = addFolder(phone);
        await arrival;
        release();
        expect(listPushedOps(phone)).toMatchObject([{ entity: 'folder', op: 'upsert', body: folder }]);
    });

    test('sends an edit made during a push next', async () => {
        const phone = await scenario.openDevice();
        const { arrival, release } = holdRequests(phone, '/sync/push');
        const { id } = addFolder(phone);
        await arrival;
        updateRecord(phone.account, 'folder', id, { name: 'Sonatas' });
        release();
        await phone.sync();
        expect(await findFolderOnServer(id)).toMatchObject({ name: 'Sonatas' });
        expect(listOps(phone)).toEqual([]);
    });

    test('sends a parent before a child that was queued earlier', async () => {
        const phone = await scenario.openDevice();
        phone.setOnline(false);
        const child = addFolder(phone);
        const parent = addFolder(phone);
        updateRecord(phone.account, 'folder', child.id, { parentId: parent.id });
        phone.setOnline(true);
        await phone.sync();
        expect(listPushedOps(phone).map((op) => op.entityId)).toEqual([parent.id, child.id]);
    });

    test('splits a long queue into batches within the limits', async () => {
        const phone = await scenario.openDevice();
        const drafts = Array.from({ length: 501 }, () => draftFolder(phone.account.userId));
        saveRecords(phone.account, 'folder', drafts);
        await phone.sync();
        const pushes = phone.proxy.exchanges.filter((exchange) => exchange.path === '/sync/push');
        expect(pushes.every((push) => JSON.parse(String(push.requestBody)).ops.length <= 500)).toBe(true);
        expect(Object.keys(await pullServerView(scenario.user.api))).toHaveLength(501);
    });

    test('sends a shared annotation before the unsharing that follows it', async () => {
        const { owner, scoreId, workspaceId } = await scenario.shareScore('viewer');
        owner.setOnline(false);
        saveRecord(owner.account, 'annotation', draftAnnotation(owner.account.userId, { scoreId, workspaceId }));
        deleteRecords(owner.account, 'shareLink', [owner.account.db.select().from(shareLinks).get().id]);
        owner.setOnline(true);
        await owner.sync();
        expect(listPushedOps(owner).slice(-2)).toMatchObject([{ entity: 'annotation' }, { entity: 'shareLink' }]);
        expect(listNotices(owner.account.db)).toEqual([]);
    });
});

describe('failures', () => {
    test('makes and counts no attempt while offline', async () => {
        const phone = await scenario.openDevice();
        phone.setOnline(false);
        addFolder(phone);
        await phone.sync();
        expect(listPushedOps(phone)).toEqual([]);
        expect(listOps(phone)).toMatchObject([{ state: 'pending', tries: 0 }]);
        expect(phone.account.sync.status.getState()).toMatchObject({ isOnline: false, waitingCount: 1 });
    });

    test('does not count a push that going offline interrupted', async () => {
        const phone = await scenario.openDevice();
        const { arrival } = holdRequests(phone, '/sync/push');
        addFolder(phone);
        await arrival;
        phone.setOnline(false);
        await phone.sync();
        expect(listOps(phone)).toMatchObject([{ tries: 0, errorCode: null }]);
    });

    test('retries by itself after the backoff', async () => {
        const phone = await scenario.openDevice();
        failRequests(phone, '/sync/push', 'serverError');
        addFolder(phone);
        await phone.sync();
        const { arrival } = holdRequests(phone, '/sync/push');
        await arrival;
        expect(listOps(phone)).toMatchObject([{ state: 'sent', errorCode: 'unavailable' }]);
    });

    test('marks an op failed after ten failures, keeps it, and sends it on foreground', async () => {
        const phone = await scenario.openDevice();
        failRequests(phone, '/sync/push', 'serverError');
        const { id } = addFolder(phone);
        while (listOps(phone)[0].state !== 'failed') {
            await phone.sync();
        }
        expect(listPushedOps(phone)).toHaveLength(10);
        expect(listSyncItems(phone.account.db)).toMatchObject([
            { label: 'Etudes', state: 'failed', canDiscard: false },
        ]);
        const { arrival, release } = holdRequests(phone, '/sync/push');
        phone.services.enterForeground();
        await arrival;
        release();
        await phone.sync();
        expect(await findFolderOnServer(id)).toBeDefined();
    });

    test("adopts another device's later edit when it replays an op whose response was lost", async () => {
        const [phone, tablet] = [await scenario.openDevice(), await scenario.openDevice()];
        failRequests(phone, '/sync/push', 'dropResponse');
        const { id } = addFolder(phone);
        await phone.sync();
        await tablet.sync();
        updateRecord(tablet.account, 'folder', id, { name: 'Sonatas' });
        await tablet.sync();
        await phone.sync();
        phone.proxy.setFaultRule(null);
        await phone.sync();
        expect(findRecord(phone.account.db, 'folder', id).name).toBe('Sonatas');
    });

    test('sends an op again that was in flight when the app was killed', async () => {
        const phone = await scenario.openDevice();
        const { arrival } = holdRequests(phone, '/sync/push');
        const { id } = addFolder(phone);
        await arrival;
        phone.proxy.setFaultRule(null);
        await phone.killAndRestart();
        await phone.sync();
        expect(await findFolderOnServer(id)).toBeDefined();
    });

    test('keeps a rejected create on the device, without blocking the queue, until the user discards it', async () => {
        const phone = await scenario.openDevice();
        const invalidFolder = addFolder(phone, { name: '' });
        const validFolder = addFolder(phone);
        await phone.sync();
        const items = listSyncItems(phone.account.db);
        expect(items).toMatchObject([{ state: 'failed', errorCode: 'invalid_record', canDiscard: true }]);
        expect(await findFolderOnServer(validFolder.id)).toBeDefined();
        expect(findRecord(phone.account.db, 'folder', invalidFolder.id)).toBeDefined();
        discardSyncItem(phone.account, items[0].id);
        expect(readDeviceView(phone.account.db)).toEqual(await pullServerView(scenario.user.api));
    });
});

describe('conflicts', () => {
    test('keeps a pending edit when a pull brings an older version', async () => {
        const [phone, tablet] = [await scenario.openDevice(), await scenario.openDevice()];
        const { id } = addFolder(phone);
        await phone.sync();
        await tablet.sync();
        updateRecord(phone.account, 'folder', id, { name: 'From the phone' });
        await phone.sync();
        failRequests(tablet, '/sync/push', 'serverError');
        updateRecord(tablet.account, 'folder', id, { name: 'From the tablet' });
        await tablet.sync();
        expect(findRecord(tablet.account.db, 'folder', id).name).toBe('From the tablet');
    });

    test.each([DAY_MS, -DAY_MS])('stamps edits in server time when the clock is wrong by %d ms', async (errorMs) => {
        const phone = await scenario.openDevice();
        phone.clockErrorMs = errorMs;
        await phone.sync();
        phone.setOnline(false);
        await phone.killAndRestart();
        expect(Math.abs(Date.parse(addFolder(phone).updatedAt) - Date.now())).toBeLessThan(DAY_MS / 24);
    });

    test('keeps the later of two edits stamped in the future when the earlier one arrives last', async () => {
        const phone = await scenario.openDevice();
        phone.clockErrorMs = DAY_MS;
        const { arrival, release } = holdRequests(phone, '/sync/push');
        const { id } = addFolder(phone);
        await arrival;
        phone.setOnline(false);
        updateRecord(phone.account, 'folder', id, { name: 'Sonatas' });
        phone.proxy.setFaultRule(null);
        phone.setOnline(true);
        await phone.sync();
        release();
        await phone.proxy.waitUntilIdle();
        expect(await findFolderOnServer(id)).toMatchObject({ name: 'Sonatas' });
    });

    test('undoes the second of two moves that would make a folder cycle, and says so', async () => {
        const phone = await scenario.openDevice();
        const [first, second] = [addFolder(phone, { name: 'Bach' }), addFolder(phone, { name: 'Chopin' })];
        await phone.sync();
        const tablet = await scenario.openDevice();
        tablet.setOnline(false);
        updateRecord(phone.account, 'folder', first.id, { parentId: second.id });
        updateRecord(tablet.account, 'folder', second.id, { parentId: first.id });
        await phone.sync();
        tablet.setOnline(true);
        await tablet.sync();
        expect(readDeviceView(tablet.account.db)).toEqual(readDeviceView(phone.account.db));
        expect(listNotices(tablet.account.db)).toMatchObject([{ label: 'Chopin', errorCode: 'folder_cycle' }]);
    });

    test('replaces its own share link with the one that it folded into', async () => {
        const { owner, scoreId, workspaceId } = await scenario.shareScore('viewer');
        const { id } = owner.account.db.select().from(shareLinks).get();
        saveRecord(owner.account, 'shareLink', draftShareLink(owner.account.userId, { scoreId, workspaceId }));
        await owner.sync();
        expect(owner.account.db.select().from(shareLinks).all()).toMatchObject([{ id }]);
    });
});

describe('lost access', () => {
    test.each([{ role: 'viewer' }, { state: 'left' }])(
        'keeps a shared annotation as a private copy after the membership change %j',
        async (membershipChange) => {
            const { owner, member, scoreId, workspaceId, membershipId } = await scenario.shareScore('editor');
            const { account } = member;
            member.setOnline(false);
            const annotation = saveRecord(
                account,
                'annotation',
                draftAnnotation(account.userId, { scoreId, workspaceId }),
            );
            updateRecord(owner.account, 'membership', membershipId, membershipChange);
            await owner.sync();
            member.setOnline(true);
            await member.sync();
            const copies = account.db.select().from(annotations).all();
            expect(copies).toMatchObject([{ visibility: 'private', workspaceId: null, payload: annotation.payload }]);
            expect(copies[0].id).not.toBe(annotation.id);
            expect(listNotices(account.db)).toMatchObject([{ kind: 'annotationKeptPrivate', label: 'Study' }]);
            expect(listOps(member)).toEqual([]);
        },
    );

    test('keeps a shared annotation as a private copy when its workspace was purged', async () => {
        const { owner, scoreId, workspaceId } = await scenario.shareScore('viewer');
        const { account } = owner;
        jest.spyOn(account.api, 'pushOps').mockImplementationOnce(async ([{ id }]) => ({
            results: [{ id, status: 'rejected', errorCode: 'dependency_purged' }],
            serverTime: new Date().toISOString(),
        }));
        saveRecord(account, 'annotation', draftAnnotation(account.userId, { scoreId, workspaceId }));
        await owner.sync();
        expect(account.db.select().from(annotations).all()).toMatchObject([{ visibility: 'private' }]);
    });

    test('leaves an annotation private, without a copy, when sharing it is refused', async () => {
        const { member, scoreId, workspaceId } = await scenario.shareScore('viewer');
        const { account } = member;
        const { id } = saveRecord(account, 'annotation', draftAnnotation(account.userId, { scoreId }));
        await member.sync();
        updateRecord(account, 'annotation', id, { visibility: 'shared', workspaceId, payload: { text: 'Slower' } });
        await member.sync();
        expect(account.db.select().from(annotations).all()).toMatchObject([
            { id, visibility: 'private', payload: { text: 'Slower' } },
        ]);
    });

    test('keeps an annotation private when the sharing of its score is refused', async () => {
        const { member, workspaceId } = await scenario.shareScore('viewer');
        const { account } = member;
        const scoreId = (await importTestScore(account)).id;
        saveRecord(account, 'shareLink', draftShareLink(account.userId, { scoreId, workspaceId }));
        saveRecord(account, 'annotation', draftAnnotation(account.userId, { scoreId, workspaceId }));
        await member.sync();
        expect(account.db.select().from(annotations).all()).toMatchObject([{ visibility: 'private' }]);
    });

    test("restores the workspace's setlist after a refused edit, and says so", async () => {
        const { owner, member, workspaceId } = await scenario.shareScore('viewer');
        const setlist = saveRecord(owner.account, 'setlist', draftSetlist(owner.account.userId, { workspaceId }));
        await owner.sync();
        await member.sync();
        updateRecord(member.account, 'setlist', setlist.id, { name: 'Encores' });
        await member.sync();
        expect(findRecord(member.account.db, 'setlist', setlist.id)).toEqual(setlist);
        expect(listNotices(member.account.db)).toMatchObject([{ kind: 'editReverted', errorCode: 'forbidden' }]);
    });
});
