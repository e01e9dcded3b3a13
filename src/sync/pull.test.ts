import { eq, sql } from 'drizzle-orm';
import { waitUntil } from '../../dev/launcher/waitUntil';
import { draftFolder } from '../../test/recordDrafts';
import { readDeviceView } from '../../test/sync/serverView';
import { holdRequests, listPushedOps, setUpSyncScenario } from '../../test/sync/syncScenario';
import { findRecord, writeRecords } from '../storage/records';
import { folders, preferences, snapshotRecords } from '../storage/schema';
import { saveRecord, saveRecords, updateRecord } from './edits';
import { computeNextPageSize, getPullCursor } from './pull';
import { createSnapshot } from './restore/snapshot';
import { discardSyncItem, listSyncItems } from './syncItems';

const scenario = setUpSyncScenario();

async function pushFolders(device, folderCount) {
    const drafts = Array.from({ length: folderCount }, () => draftFolder(device.account.userId));
    saveRecords(device.account, 'folder', drafts);
    await device.sync();
}

test('shrinks a page that held the thread too long, and grows a quick one gradually', () => {
    expect(computeNextPageSize(400, 120)).toBe(100);
    expect(computeNextPageSize(100, 0)).toBe(200);
    expect(computeNextPageSize(1000, 1)).toBe(1000);
});

test('pulls when the socket announces a change', async () => {
    const phone = await scenario.openDevice();
    const tablet = await scenario.openDevice(scenario.user, { hasSocket: true });
    const folder = saveRecord(phone.account, 'folder', draftFolder(phone.account.userId));
    const pulledFolder = await waitUntil(
        'the folder',
        () => findRecord(tablet.account.db, 'folder', folder.id),
        20_000,
    );
    expect(pulledFolder).toEqual(folder);
});

test('pulls every 30 seconds while the socket is down', async () => {
    const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
    const phone = await scenario.openDevice();
    const [poll] = setIntervalSpy.mock.calls.find(([, intervalMs]) => intervalMs === 30_000);
    const { arrival } = holdRequests(phone, '/sync/pull');
    poll();
    await expect(arrival).resolves.toMatchObject({ method: 'GET' });
});

test('pulls on reconnecting', async () => {
    const phone = await scenario.openDevice();
    phone.setOnline(false);
    const { arrival } = holdRequests(phone, '/sync/pull');
    phone.setOnline(true);
    await expect(arrival).resolves.toMatchObject({ method: 'GET' });
});

test('pulls on returning to the foreground', async () => {
    const phone = await scenario.openDevice();
    const { arrival } = holdRequests(phone, '/sync/pull');
    phone.services.enterForeground();
    await expect(arrival).resolves.toMatchObject({ method: 'GET' });
});

test('changes and sends nothing when the data generation changes although no record was lost', async () => {
    const { owner, member } = await scenario.shareScore('editor');
    for (const device of [owner, member]) {
        await device.sync();
        const expectedView = readDeviceView(device.account.db);
        device.proxy.exchanges.length = 0;
        scenario.server.replaceDataGeneration();
        await device.sync();
        expect(device.proxy.exchanges.some(({ path }) => path.includes('since=&'))).toBe(true);
        expect([readDeviceView(device.account.db), listPushedOps(device)]).toEqual([expectedView, []]);
    }
});

describe('without a stored data generation', () => {
    function deletePreference(device, key) {
        device.account.db.delete(preferences).where(eq(preferences.key, key)).run();
    }

    test('keeps the edits that were pushed before the first pull', async () => {
        const [phone, tablet] = [await scenario.openDevice(), await scenario.openDevice()];
        await pushFolders(phone, 150);
        tablet.setOnline(false);
        deletePreference(tablet, 'sync.dataGeneration');
        const folder = saveRecord(tablet.account, 'folder', draftFolder(tablet.account.userId));
        tablet.setOnline(true);
        await tablet.sync();
        expect(tablet.account.db.select().from(folders).all()).toHaveLength(151);
        expect(listPushedOps(tablet).map((op) => op.entityId)).toEqual([folder.id]);
    });

    test('does not store a first page that arrived before the records were copied', async () => {
        const phone = await scenario.openDevice();
        await pushFolders(phone, 1);
        deletePreference(phone, 'sync.dataGeneration');
        deletePreference(phone, 'sync.pullCursor');
        phone.proxy.exchanges.length = 0;
        await phone.sync();
        expect(phone.proxy.exchanges.filter(({ path }) => path.includes('since=&'))).toHaveLength(2);
    });

    test('keeps no copy of a score that was withdrawn before the upgrade', async () => {
        const { owner, member, membershipId, scoreId } = await scenario.shareScore('editor');
        await owner.sync();
        member.setOnline(false);
        deletePreference(member, 'sync.dataGeneration');
        updateRecord(owner.account, 'membership', membershipId, { state: 'left' });
        await owner.sync();
        member.setOnline(true);
        await member.sync();
        expect(findRecord(member.account.db, 'score', scoreId)).toBeUndefined();
        expect([listPushedOps(member), member.account.db.select().from(snapshotRecords).all()]).toEqual([[], []]);
    });
});

test('follows a large last page with one more request', async () => {
    const [phone, tablet] = [await scenario.openDevice(), await scenario.openDevice()];
    await pushFolders(phone, 250);
    // With pages that take no time, the second has room for 200 records.
    jest.spyOn(performance, 'now').mockReturnValue(0);
    tablet.proxy.exchanges.length = 0;
    await tablet.sync();
    const pageSizes = tablet.proxy.exchanges.map(({ path }) => new URLSearchParams(path).get('limit'));
    expect(pageSizes).toEqual(['100', '200', '100']);
});

test('discarding a refused record also discards its copy for a restored server', async () => {
    const phone = await scenario.openDevice();
    const { account } = phone;
    const lostFolder = { ...draftFolder(account.userId), updatedAt: account.clock.createTimestamp() };
    writeRecords(account, 'folder', [lostFolder]);
    await createSnapshot(account.db);
    updateRecord(account, 'folder', lostFolder.id, { name: '' });
    await phone.sync();
    discardSyncItem(account, listSyncItems(account.db)[0].id);
    expect(account.db.select().from(snapshotRecords).all()).toEqual([]);
});

test('resumes a pull from its last page after a restart', async () => {
    const [phone, tablet] = [await scenario.openDevice(), await scenario.openDevice()];
    await pushFolders(phone, 150);
    tablet.proxy.setFaultRule(({ path }) => (path.includes('since=&') ? undefined : 'dropRequest'));
    await tablet.sync();
    expect(tablet.account.db.select().from(folders).all()).toHaveLength(100);
    tablet.proxy.setFaultRule(({ path }) => (path.includes('since=&') ? 'dropRequest' : undefined));
    await tablet.killAndRestart();
    await tablet.sync();
    expect(readDeviceView(tablet.account.db)).toEqual(readDeviceView(phone.account.db));
});

test('keeps the cursor and reports a full disk when a page cannot be stored', async () => {
    const [phone, tablet] = [await scenario.openDevice(), await scenario.openDevice()];
    await pushFolders(phone, 100);
    tablet.account.db.run(sql`pragma max_page_count = 1`);
    await tablet.sync();
    expect(getPullCursor(tablet.account.db)).toBe('');
    expect(tablet.account.sync.status.getState().errorCode).toBe('disk_full');
    tablet.account.db.run(sql`pragma max_page_count = 100000`);
    await tablet.sync();
    expect(readDeviceView(tablet.account.db)).toEqual(readDeviceView(phone.account.db));
    expect(tablet.account.sync.status.getState().errorCode).toBeNull();
});
