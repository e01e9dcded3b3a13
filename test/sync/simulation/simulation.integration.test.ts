import { setTimeout as waitForTimer } from 'node:timers/promises';
import { startBackend } from '../../../dev/launcher/backend';
import { saveRecord } from '../../../src/sync/edits';
import { draftInvite, draftShareLink, draftWorkspace } from '../../recordDrafts';
import { createTestUser, TestDevice } from '../TestDevice';
import type { Fault } from '../faultProxy';
import { importTestScore } from '../testScores';
import { RANDOM_EDITS } from './edits';
import { expectConvergence, expectFilesOffline, expectNoLeak, expectNoLostEdit } from './invariants';
import { createRandom, type Random } from './random';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 5);
const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const STEP_COUNT = 80;
const FAULT_PROBABILITY = 0.2;
const FAULTS: readonly Fault[] = ['dropRequest', 'dropResponse', 'duplicate', 'serverError'];
const DAY_MS = 86_400_000;
// One device's push can cause another's: an activation, a rescued annotation, a recording's key.
const SETTLING_ROUND_COUNT = 4;
const SEED_TIMEOUT_MS = 300_000;

let backend;

beforeAll(async () => {
    backend = await startBackend({ RATE_LIMIT_MAILS_PER_ADDRESS: '1000' });
}, 600_000);

afterAll(() => backend.stop());

async function createWorkspace(device: TestDevice, memberEmail: string) {
    const { account } = device;
    const scoreId = (await importTestScore(account)).id;
    const workspaceId = saveRecord(account, 'workspace', draftWorkspace(account.userId)).id;
    const invitedAt = account.clock.createTimestamp();
    saveRecord(account, 'membership', draftInvite(memberEmail, { workspaceId, role: 'editor', invitedAt }));
    saveRecord(account, 'shareLink', draftShareLink(account.userId, { workspaceId, scoreId }));
    return workspaceId;
}

/** Lets the background sync run for a moment or to its end, or disturbs the device while it runs. */
async function disturbDevice(device: TestDevice, random: Random) {
    const { isOnline } = device.account.sync.status.getState();
    const disturbances = [
        () => waitForTimer(random.pickInteger(10)),
        () => waitForTimer(random.pickInteger(10)),
        () => device.sync(),
        () => device.sync(),
        () => device.setOnline(!isOnline),
        () => device.proxy.setSocketsBlocked(random.isChosen(0.5)),
        () => (device.clockErrorMs = random.pickItem([0, DAY_MS, -DAY_MS])),
        () => waitForTimer(random.pickInteger(10)).then(() => device.killAndRestart()),
    ];
    await random.pickItem(disturbances)();
}

async function settleDevices(devices: readonly TestDevice[]) {
    for (const device of devices) {
        device.proxy.setFaultRule(null);
        // Without sockets, nothing runs between the rounds or during the checks.
        device.proxy.setSocketsBlocked(true);
        device.setOnline(true);
    }
    for (let round = 0; round < SETTLING_ROUND_COUNT; round += 1) {
        for (const device of devices) {
            await device.proxy.waitUntilIdle();
            await device.sync();
        }
    }
}

async function runSimulation(seed: number, devices: TestDevice[]) {
    const random = createRandom(`steps/${seed}`);
    const faultRandom = createRandom(`faults/${seed}`);
    const [director, member] = [await createTestUser(backend), await createTestUser(backend, { isVerified: true })];
    const users = [director, director, member];
    await Promise.all(devices.map((device, index) => device.signIn(users[index])));
    const workspaceId = await createWorkspace(devices[0], member.email);
    for (const device of devices) {
        await device.sync();
        device.proxy.setFaultRule(() =>
            faultRandom.isChosen(FAULT_PROBABILITY) ? faultRandom.pickItem(FAULTS) : undefined,
        );
    }

    const log = { witnesses: [], personalSetlistVersions: [] };
    for (let step = 0; step < STEP_COUNT; step += 1) {
        const device = random.pickItem(devices);
        await random.pickItem(RANDOM_EDITS)({ device, random, log, workspaceId, memberEmail: member.email });
        await disturbDevice(random.isChosen(0.7) ? device : random.pickItem(devices), random);
    }
    await settleDevices(devices);

    for (const [index, device] of devices.entries()) {
        await expectConvergence(device, users[index]);
        await expectFilesOffline(device);
        expectNoLeak(device, users[index] === director ? member : director);
    }
    expectNoLostEdit(log, devices);
}

test.concurrent.each(Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index))(
    'three devices of two users converge, and lose and leak nothing: seed %d',
    async (seed) => {
        const devices = await Promise.all([1, 2, 3].map(() => TestDevice.start(backend)));
        try {
            await runSimulation(seed, devices);
        } finally {
            await Promise.all(devices.map((device) => device.stop()));
        }
    },
    SEED_TIMEOUT_MS,
);
