import { once } from 'node:events';
import { waitUntil } from '../../dev/launcher/waitUntil';
import { draftFolder } from '../../test/recordDrafts';
import { setUpSyncScenario } from '../../test/sync/syncScenario';
import { findRecord } from '../storage/records';
import { RecordSync } from './RecordSync';
import { saveRecord } from './edits';

const scenario = setUpSyncScenario();

/** A device that has synced and whose socket is authenticated. */
async function openConnectedDevice() {
    const device = await scenario.openDevice();
    await device.session.close();
    device.proxy.setSocketsBlocked(false);
    const createWebSocket = jest.spyOn(device.services, 'createWebSocket');
    await device.session.restore();
    const socket = createWebSocket.mock.results[0].value;
    await once(socket, 'message');
    await device.sync();
    return { device, socket };
}

async function deliverHeartbeat(socket) {
    const delivery = once(socket, 'message');
    scenario.server.sendHeartbeats();
    await delivery;
}

test('pulls a change whose announcement was lost at the next heartbeat', async () => {
    const phone = await scenario.openDevice();
    const { device: tablet, socket } = await openConnectedDevice();
    scenario.server.setAnnouncementsMuted(true);
    const folder = saveRecord(phone.account, 'folder', draftFolder(phone.account.userId));
    await phone.sync();
    expect(findRecord(tablet.account.db, 'folder', folder.id)).toBeUndefined();
    await deliverHeartbeat(socket);
    expect(await waitUntil('the folder', () => findRecord(tablet.account.db, 'folder', folder.id))).toEqual(folder);
});

test('does not pull at a heartbeat that is not ahead of the cursor', async () => {
    const phone = await scenario.openDevice();
    saveRecord(phone.account, 'folder', draftFolder(phone.account.userId));
    await phone.sync();
    const { socket } = await openConnectedDevice();
    const requestPull = jest.spyOn(RecordSync.prototype, 'requestPull');
    await deliverHeartbeat(socket);
    expect(requestPull).not.toHaveBeenCalled();
});

test('reconnects by itself after the socket is cut, and pulls what it missed', async () => {
    const phone = await scenario.openDevice();
    const { device: tablet } = await openConnectedDevice();
    tablet.proxy.setSocketsBlocked(true);
    const folder = saveRecord(phone.account, 'folder', draftFolder(phone.account.userId));
    await phone.sync();
    tablet.proxy.setSocketsBlocked(false);
    const findFolder = () => findRecord(tablet.account.db, 'folder', folder.id);
    // Shorter than the polling interval, so that only the socket can cause the pull.
    expect(await waitUntil('the folder', findFolder, 20_000)).toEqual(folder);
});
