import { eq } from 'drizzle-orm';
import { waitUntil } from '../../dev/launcher/waitUntil';
import { yieldToEventLoop } from '../../src/notation/eventLoop';
import { attachAudio, getAudioPath } from '../../src/services/account/scoreAudio';
import { openScoreModel } from '../../src/services/account/scoreModel';
import { setPreference } from '../../src/storage/preferences';
import { findRecord } from '../../src/storage/records';
import { preferences } from '../../src/storage/schema';
import { deleteRecords, saveRecord, saveRecords, updateRecord } from '../../src/sync/edits';
import { KEEP_ALL_OFFLINE } from '../../src/sync/files/filePreferences';
import { listNotices } from '../../src/sync/notices';
import { hasSnapshot, listLostRecords } from '../../src/sync/restore/snapshot';
import { listSyncItems } from '../../src/sync/syncItems';
import {
    draftAnnotation,
    draftFolder,
    draftInvite,
    draftPracticeState,
    draftRehearsal,
    draftSetlist,
    draftShareLink,
    draftWorkspace,
} from '../recordDrafts';
import { createTestUser, TestDevice } from './TestDevice';
import { startRestorableBackend } from './restorableBackend';
import { pullServerView, readDeviceView } from './serverView';
import { holdRequests, listPushedOps } from './syncScenario';
import { importTestScore, replaceTestScore } from './testScores';

const usersByDevice = new Map();
let backend;
let owner;

beforeAll(async () => {
    backend = await startRestorableBackend();
}, 600_000);

beforeEach(async () => {
    owner = await createTestUser(backend);
});

afterEach(async () => {
    await Promise.all([...usersByDevice.keys()].map((device) => device.stop()));
    usersByDevice.clear();
});

afterAll(() => backend.stop());

/** Without a socket, so that each test decides the order in which devices sync. */
async function openDevice(user = owner) {
    const device = await TestDevice.start(backend);
    usersByDevice.set(device, user);
    device.proxy.setSocketsBlocked(true);
    await device.signIn(user);
    await device.sync();
    return device;
}

async function syncInOrder(...devices) {
    for (const device of devices) {
        device.setOnline(true);
        await waitUntil('empty queues', async () => {
            await device.sync();
            return listSyncItems(device.account.db).length === 0;
        });
    }
}

async function restoreBackup() {
    usersByDevice.forEach((_user, device) => device.setOnline(false));
    await backend.restoreBackup();
}

async function expectConvergence() {
    await syncInOrder(...usersByDevice.keys());
    for (const [device, user] of usersByDevice) {
        expect(readDeviceView(device.account.db)).toEqual(await pullServerView(user.api));
    }
}

function saveInvite({ account }, user, workspaceId) {
    const fields = { workspaceId, role: 'editor' as const, invitedAt: account.clock.createTimestamp() };
    return saveRecord(account, 'membership', draftInvite(user.email, fields)).id;
}

async function shareNewScore({ account }, workspaceId) {
    const scoreId = (await importTestScore(account)).id;
    saveRecord(account, 'shareLink', draftShareLink(account.userId, { workspaceId, scoreId }));
    return scoreId;
}

async function createEnsemble() {
    const editorUser = await createTestUser(backend, { isVerified: true });
    const phone = await openDevice();
    const workspaceId = saveRecord(phone.account, 'workspace', draftWorkspace(owner.id)).id;
    const membershipId = saveInvite(phone, editorUser, workspaceId);
    await syncInOrder(phone);
    const editor = await openDevice(editorUser);
    await syncInOrder(phone);
    return { phone, editor, editorUser, workspaceId, membershipId };
}

function attachRecording({ account, services }, scoreId, bytes) {
    return attachAudio(account, scoreId, services.createExternalFile('take.mp3', new Uint8Array(bytes)));
}

test('returns every entity and file to the server without any action, and sends nothing that the backup has', async () => {
    const phone = await openDevice();
    const { account } = phone;
    // More than one page.
    const drafts = Array.from({ length: 150 }, () => draftFolder(owner.id));
    const [renamedFolder, untouchedFolder] = saveRecords(account, 'folder', drafts);
    await syncInOrder(phone);
    await backend.createBackup();
    updateRecord(account, 'folder', renamedFolder.id, { name: 'Renamed' });
    const workspaceId = saveRecord(account, 'workspace', draftWorkspace(owner.id)).id;
    const scoreId = await shareNewScore(phone, workspaceId);
    await attachRecording(phone, scoreId, [1, 2, 3]);
    saveRecord(account, 'annotation', draftAnnotation(owner.id, { workspaceId, scoreId }));
    const setlistId = saveRecord(account, 'setlist', draftSetlist(owner.id)).id;
    saveRecord(account, 'rehearsal', draftRehearsal(owner.id, { setlistId }));
    saveRecord(account, 'practiceState', draftPracticeState(owner.id, { scoreId }));
    await syncInOrder(phone);
    const expectedView = await pullServerView(owner.api);
    await restoreBackup();
    phone.proxy.exchanges.length = 0;

    phone.setOnline(true);

    const countRecords = async () => Object.keys(await pullServerView(owner.api)).length;
    await waitUntil('the replay', async () => (await countRecords()) === Object.keys(expectedView).length);
    expect(await pullServerView(owner.api)).toEqual(expectedView);
    expect(listPushedOps(phone).map((op) => op.entityId)).not.toContain(untouchedFolder.id);
    const tablet = await openDevice();
    expect((await openScoreModel(tablet.account, scoreId)).header.measures).toHaveLength(2);
    expect([...(await tablet.account.files.readBytes(await getAudioPath(tablet.account, scoreId)))]).toEqual([1, 2, 3]);
    expect(listNotices(account.db)).toEqual([]);
});

test.each(['first', 'last'])('keeps later edits and deletions when a stale device syncs %s', async (position) => {
    const [phone, staleTablet] = [await openDevice(), await openDevice()];
    const saveFolder = () => saveRecord(phone.account, 'folder', draftFolder(owner.id)).id;
    const deletedBeforeId = saveFolder();
    await syncInOrder(phone);
    await backend.createBackup();
    const [renamedId, deletedAfterId] = [saveFolder(), saveFolder()];
    await syncInOrder(phone, staleTablet);
    updateRecord(phone.account, 'folder', renamedId, { name: 'Renamed' });
    deleteRecords(phone.account, 'folder', [deletedBeforeId, deletedAfterId]);
    await syncInOrder(phone);
    const expectedView = await pullServerView(owner.api);
    await restoreBackup();

    await syncInOrder(...(position === 'first' ? [staleTablet, phone] : [phone, staleTablet]));

    expect(await pullServerView(owner.api)).toEqual(expectedView);
    await expectConvergence();
});

test('resumes after the app is killed between two pages', async () => {
    const phone = await openDevice();
    const drafts = Array.from({ length: 150 }, () => draftFolder(owner.id));
    const folderIds = saveRecords(phone.account, 'folder', drafts).map((folder) => folder.id);
    await syncInOrder(phone);
    await backend.createBackup();
    deleteRecords(phone.account, 'folder', folderIds);
    await syncInOrder(phone);
    const expectedView = await pullServerView(owner.api);
    await restoreBackup();
    // The first pull reveals the restore, and the second is the first page.
    let pullCount = 0;
    phone.proxy.setFaultRule(() => ((pullCount += 1) > 2 ? 'dropRequest' : undefined));
    phone.setOnline(true);
    await phone.sync();
    expect(readDeviceView(phone.account.db)).toEqual(expectedView);

    await phone.killAndRestart();
    phone.proxy.setFaultRule(null);
    await syncInOrder(phone);

    expect(await pullServerView(owner.api)).toEqual(expectedView);
});

test('resumes after the app is killed while it copies a large library', async () => {
    const phone = await openDevice();
    await backend.createBackup();
    const drafts = Array.from({ length: 1500 }, () => draftFolder(owner.id));
    saveRecords(phone.account, 'folder', drafts);
    await syncInOrder(phone);
    const expectedView = await pullServerView(owner.api);
    await restoreBackup();
    phone.setOnline(true);
    while (!hasSnapshot(phone.account.db)) {
        await yieldToEventLoop();
    }
    expect(listLostRecords(phone.account.db, 'folder').length).toBeLessThan(drafts.length);

    await phone.killAndRestart();
    await syncInOrder(phone);

    expect(await pullServerView(owner.api)).toEqual(expectedView);
});

test("returns an editor's work although the editor syncs before the owner of the score", async () => {
    const { phone, editor, editorUser, workspaceId } = await createEnsemble();
    await backend.createBackup();
    const scoreId = await shareNewScore(phone, workspaceId);
    const setlistId = saveRecord(phone.account, 'setlist', draftSetlist(owner.id, { workspaceId })).id;
    await syncInOrder(phone, editor);
    saveRecord(editor.account, 'annotation', draftAnnotation(editorUser.id, { workspaceId, scoreId }));
    saveRecord(editor.account, 'annotation', draftAnnotation(editorUser.id, { scoreId }));
    updateRecord(editor.account, 'setlist', setlistId, { name: 'Renamed by the editor' });
    await syncInOrder(editor);
    const expectedView = await pullServerView(editorUser.api);
    await restoreBackup();

    await syncInOrder(editor);
    expect(readDeviceView(editor.account.db)).toEqual(await pullServerView(editorUser.api));
    await syncInOrder(phone, editor);

    expect(await pullServerView(editorUser.api)).toEqual(expectedView);
    await expectConvergence();
});

test('removes a member again, although a stale device has changed their role since', async () => {
    const { phone, editorUser, membershipId } = await createEnsemble();
    const staleTablet = await openDevice();
    await backend.createBackup();
    updateRecord(phone.account, 'membership', membershipId, { state: 'left' });
    await syncInOrder(phone);
    await restoreBackup();
    updateRecord(staleTablet.account, 'membership', membershipId, { role: 'viewer' });

    await syncInOrder(staleTablet, phone);

    expect(await pullServerView(editorUser.api)).toEqual({});
    await expectConvergence();
});

test('does not replay an invite, whose removal the device may have missed, and tells the owner', async () => {
    const removedUser = await createTestUser(backend, { isVerified: true });
    const [phone, staleTablet] = [await openDevice(), await openDevice()];
    const workspaceId = saveRecord(phone.account, 'workspace', draftWorkspace(owner.id)).id;
    await syncInOrder(phone);
    await backend.createBackup();
    const membershipId = saveInvite(phone, removedUser, workspaceId);
    await syncInOrder(phone, staleTablet);
    updateRecord(phone.account, 'membership', membershipId, { state: 'left' });
    await syncInOrder(phone);
    await restoreBackup();

    await syncInOrder(staleTablet);

    expect(await pullServerView(removedUser.api)).toEqual({});
    expect(listNotices(staleTablet.account.db)).toMatchObject([{ entity: 'membership', errorCode: 'server_restored' }]);
    await expectConvergence();
});

test('does not replay a removal that an invite reversed before the backup', async () => {
    const { phone, editor, editorUser, membershipId } = await createEnsemble();
    const staleTablet = await openDevice();
    updateRecord(phone.account, 'membership', membershipId, { state: 'left' });
    await syncInOrder(phone, staleTablet);
    const invitedAt = phone.account.clock.createTimestamp();
    updateRecord(phone.account, 'membership', membershipId, { state: 'invited', invitedAt });
    await syncInOrder(phone, editor);
    await backend.createBackup();
    await restoreBackup();

    await syncInOrder(staleTablet);

    expect((await pullServerView(editorUser.api))[`membership/${membershipId}`]).toMatchObject({ state: 'active' });
});

test('sends a rename from a device that lacks the replaced file, and the file from the device that has it', async () => {
    const [phone, tablet] = [await openDevice(), await openDevice()];
    setPreference(tablet.account, KEEP_ALL_OFFLINE, false);
    const scoreId = (await importTestScore(phone.account)).id;
    await syncInOrder(phone);
    await backend.createBackup();
    await replaceTestScore(phone.account, scoreId, 3);
    await syncInOrder(phone, tablet);
    updateRecord(tablet.account, 'score', scoreId, { title: 'Renamed' });
    await syncInOrder(tablet);
    await restoreBackup();

    await syncInOrder(tablet);
    expect(listNotices(tablet.account.db)).toMatchObject([{ entity: 'score', errorCode: 'server_restored' }]);
    await syncInOrder(phone, tablet);

    expect(findRecord(tablet.account.db, 'score', scoreId)).toMatchObject({ title: 'Renamed', version: 2 });
    expect((await openScoreModel(tablet.account, scoreId)).header.measures).toHaveLength(3);
});

test('does not let a recording that a stale device uploads again replace a later one', async () => {
    const [phone, staleTablet] = [await openDevice(), await openDevice()];
    const scoreId = (await importTestScore(phone.account)).id;
    await syncInOrder(phone);
    await backend.createBackup();
    await attachRecording(phone, scoreId, [1]);
    await syncInOrder(phone, staleTablet);
    await attachRecording(phone, scoreId, [2]);
    await syncInOrder(phone);
    const expectedView = await pullServerView(owner.api);
    await restoreBackup();
    const { arrival, release } = holdRequests(staleTablet, '/blobs');
    staleTablet.setOnline(true);
    await arrival;

    await syncInOrder(phone);
    release();
    await syncInOrder(staleTablet);

    expect(await pullServerView(owner.api)).toEqual(expectedView);
    await expectConvergence();
});

test('sends nothing and loses nothing after an upgrade from a version without the data generation', async () => {
    const { phone, editor, editorUser, workspaceId } = await createEnsemble();
    const [scoreId, deletedScoreId] = [
        await shareNewScore(phone, workspaceId),
        await shareNewScore(phone, workspaceId),
    ];
    await attachRecording(phone, scoreId, [1]);
    await syncInOrder(phone, editor);
    for (const fields of [{ workspaceId, scoreId }, { scoreId }, { scoreId: deletedScoreId }]) {
        saveRecord(editor.account, 'annotation', draftAnnotation(editorUser.id, fields));
    }
    await syncInOrder(editor);
    deleteRecords(phone.account, 'score', [deletedScoreId]);
    await syncInOrder(phone);

    for (const device of [phone, editor]) {
        device.account.db.delete(preferences).where(eq(preferences.key, 'sync.dataGeneration')).run();
        device.proxy.exchanges.length = 0;
        await syncInOrder(device);
        expect([listPushedOps(device), listNotices(device.account.db)]).toEqual([[], []]);
    }
    await expectConvergence();
});
