import { execFileSync } from 'node:child_process';
import { startBackend } from '../../dev/launcher/backend';
import { waitUntil } from '../../dev/launcher/waitUntil';
import { attachAudio, getPitchedAudioPath } from '../../src/services/account/scoreAudio';
import { findRecord } from '../../src/storage/records';
import { saveRecord } from '../../src/sync/edits';
import { listSyncItems } from '../../src/sync/syncItems';
import { draftAnnotation, draftInvite, draftRehearsal, draftShareLink, draftWorkspace } from '../recordDrafts';
import { createTestUser, TestDevice } from './TestDevice';
import { importTestScore } from './testScores';

// Longer than any wait in these tests, so that a heartbeat cannot hide a missing announcement.
const HEARTBEAT_INTERVAL = '10m';
const RECORD_QUOTA_BYTES = '9000';

const devices = [];
let backend;

beforeAll(async () => {
    backend = await startBackend({ HEARTBEAT_INTERVAL, RECORD_QUOTA_BYTES });
}, 600_000);

afterAll(async () => {
    await Promise.all(devices.map((device) => device.stop()));
    await backend.stop();
});

async function openDevice(user) {
    const device = await TestDevice.start(backend);
    devices.push(device);
    await device.signIn(user);
    await device.sync();
    return device;
}

function waitForRecord({ account }, entity, id) {
    return waitUntil(`${entity} id=${id}`, () => findRecord(account.db, entity, id));
}

test('delivers a share and a shared annotation to a connected member without any action', async () => {
    const memberUser = await createTestUser(backend, { isVerified: true });
    const member = await openDevice(memberUser);
    const { account } = await openDevice(await createTestUser(backend));
    const scoreId = (await importTestScore(account)).id;
    const workspaceId = saveRecord(account, 'workspace', draftWorkspace(account.userId)).id;
    saveRecord(account, 'membership', draftInvite(memberUser.email, { workspaceId }));
    saveRecord(account, 'shareLink', draftShareLink(account.userId, { workspaceId, scoreId }));
    await waitForRecord(member, 'score', scoreId);
    await member.sync();
    const annotation = saveRecord(account, 'annotation', draftAnnotation(account.userId, { workspaceId, scoreId }));
    expect(await waitForRecord(member, 'annotation', annotation.id)).toEqual(annotation);
});

test('signs in with a reset code, which ends the session of the other device', async () => {
    const user = await createTestUser(backend);
    const [phone, tablet] = [await openDevice(user), await openDevice(user)];
    await phone.session.signOut();
    await phone.session.requestPasswordReset(user.email);
    const resetCode = await backend.inbox.waitForCode(user.email, /reset/i);
    await phone.session.resetPassword({ email: user.email, resetCode, newPassword: 'another password' });
    expect(phone.account.userId).toBe(user.id);
    tablet.services.enterForeground();
    await waitUntil('the expiry', () => tablet.session.state.getState().status === 'signedOut');
    expect(tablet.session.state.getState()).toMatchObject({ expiredUser: { id: user.id } });
});

test('keeps a record that exceeds the quota on the device, as a failed item that names the reason', async () => {
    const device = await openDevice(await createTestUser(backend));
    const { account } = device;
    const notes = 'x'.repeat(Number(RECORD_QUOTA_BYTES));
    const rehearsal = saveRecord(account, 'rehearsal', draftRehearsal(account.userId, { notes }));
    await device.sync();
    expect(listSyncItems(account.db)).toMatchObject([
        { state: 'failed', errorCode: 'record_quota_exceeded', canDiscard: true },
    ]);
    expect(findRecord(account.db, 'rehearsal', rehearsal.id)).toEqual(rehearsal);
});

test('waits for the upload and the render before it downloads a pitched copy', async () => {
    const { account, services } = await openDevice(await createTestUser(backend));
    const scoreId = (await importTestScore(account)).id;
    const mp3Bytes = execFileSync('ffmpeg', ['-v', 'error', '-f', 'lavfi', '-i', 'sine=d=1', '-f', 'mp3', 'pipe:']);
    await attachAudio(account, scoreId, services.createExternalFile('take.mp3', mp3Bytes));
    const pitchedBytes = await account.files.readBytes(await getPitchedAudioPath(account, scoreId, -2));
    expect(Buffer.from(pitchedBytes).toString('latin1', 4, 12)).toBe('ftypM4A ');
});
