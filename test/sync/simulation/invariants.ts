import { listScoresMissingFiles } from '../../../src/services/account/offlineFiles';
import { openScoreModel } from '../../../src/services/account/scoreModel';
import { localFiles, outboxOps, scores } from '../../../src/storage/schema';
import { getPracticeStateId } from '../../../src/sync/practiceStateId';
import type { TestDevice, TestUser } from '../TestDevice';
import { pullServerView, readDeviceView } from '../serverView';
import { getPrivateMarker, type EditLog } from './edits';

const CLOCK_TOLERANCE_MS = 60_000;

function omitKeys(view, keys: string[]) {
    return Object.fromEntries(Object.entries(view).filter(([key]) => !keys.includes(key)));
}

/** The device equals the server, apart from refused creates, which it shows as failed. */
export async function expectConvergence(device: TestDevice, user: TestUser) {
    const ops = device.account.db.select().from(outboxOps).all();
    const serverView = await pullServerView(user.api);
    const refusedKeys = ops.map((op) => `${op.entity}/${op.entityId}`);
    expect(ops.filter((op) => op.errorCode !== 'forbidden' && op.errorCode !== 'missing_dependency')).toEqual([]);
    expect(omitKeys(readDeviceView(device.account.db), refusedKeys)).toEqual(serverView);
}

/** Every score opens offline in its current edition, and no file still waits to upload. */
export async function expectFilesOffline(device: TestDevice) {
    device.setOnline(false);
    const { account } = device;
    const liveScores = account.db
        .select()
        .from(scores)
        .all()
        .filter((score) => !score.deleted);
    for (const { id, measureCount } of liveScores) {
        expect(listScoresMissingFiles(account, [id])).toEqual([]);
        expect((await openScoreModel(account, id)).header.measures).toHaveLength(measureCount);
    }
    const files = account.db.select().from(localFiles).all();
    expect(files.filter((file) => file.uploadState !== null)).toEqual([]);
}

/** Nothing private of `otherUser` was in any response to the device, at any time. */
export function expectNoLeak(device: TestDevice, otherUser: TestUser) {
    const traffic = device.proxy.exchanges.map((exchange) => String(exchange.responseBody)).join('\n');
    const scoreIds = [...traffic.matchAll(/"entity":"score","entityId":"([^"]+)"/g)].map((match) => match[1]);
    const secrets = [getPrivateMarker(otherUser.id), ...scoreIds.map((id) => getPracticeStateId(otherUser.id, id))];
    expect(secrets.filter((secret) => traffic.includes(secret))).toEqual([]);
}

function wasApplied(device: TestDevice, text: string) {
    return device.proxy.exchanges.some(({ path, requestBody, responseBody }) => {
        if (path !== '/sync/push' || !responseBody || !requestBody.includes(text)) {
            return false;
        }
        const opIndex = JSON.parse(String(requestBody)).ops.findIndex((op) => op.body.payload?.text === text);
        return JSON.parse(String(responseBody)).results?.[opIndex].status === 'applied';
    });
}

/** Each annotation reached the server, and each personal setlist holds its latest edit. */
export function expectNoLostEdit({ witnesses, personalSetlistVersions }: EditLog, devices: readonly TestDevice[]) {
    for (const { device, text, isShared } of witnesses) {
        expect({ text, wasApplied: wasApplied(device, text) }).toEqual({ text, wasApplied: true });
        // A shared one leaves the device when its score is unshared.
        if (!isShared) {
            expect(JSON.stringify(readDeviceView(device.account.db))).toContain(text);
        }
    }
    const finalView = Object.assign({}, ...devices.map((device) => readDeviceView(device.account.db)));
    for (const id of new Set(personalSetlistVersions.map((setlist) => setlist.id))) {
        const versions = personalSetlistVersions.filter((setlist) => setlist.id === id);
        const latestMs = Math.max(...versions.map((setlist) => Date.parse(setlist.updatedAt)));
        // The server gives an edit from the future its own time, so any version may then be the last.
        const wasClamped = latestMs > Date.now() + CLOCK_TOLERANCE_MS;
        const candidates = versions.filter((setlist) => wasClamped || Date.parse(setlist.updatedAt) === latestMs);
        expect(candidates.map((setlist) => setlist.name)).toContain(finalView[`setlist/${id}`].name);
    }
}
