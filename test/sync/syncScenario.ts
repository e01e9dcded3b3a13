import { saveRecord } from '../../src/sync/edits';
import { startMemoryServer, type MemoryServer } from '../memoryServer/startMemoryServer';
import { draftInvite, draftShareLink, draftWorkspace } from '../recordDrafts';
import { createTestUser, TestDevice, type TestUser } from './TestDevice';
import { importTestScore } from './testScores';

/** Gives each test of the calling file a new in-memory server with one user, and stops every device afterwards. */
export function setUpSyncScenario() {
    const devices: TestDevice[] = [];
    const scenario = {
        server: undefined as unknown as MemoryServer,
        user: undefined as unknown as TestUser,

        /** A device that is signed in and has synced. Without a socket it syncs only after edits and on request. */
        async openDevice(user = scenario.user, { hasSocket = false } = {}) {
            const device = await TestDevice.start(scenario.server);
            devices.push(device);
            device.proxy.setSocketsBlocked(!hasSocket);
            await device.signIn(user);
            await device.sync();
            return device;
        },

        /** The user's score, shared with a second user who has `role`. */
        async shareScore(role: 'editor' | 'viewer') {
            const memberUser = await createTestUser(scenario.server, { isVerified: true });
            const owner = await scenario.openDevice();
            const { account } = owner;
            const scoreId = (await importTestScore(account)).id;
            const workspaceId = saveRecord(account, 'workspace', draftWorkspace(account.userId)).id;
            const membership = saveRecord(account, 'membership', draftInvite(memberUser.email, { workspaceId, role }));
            saveRecord(account, 'shareLink', draftShareLink(account.userId, { workspaceId, scoreId }));
            await owner.sync();
            const member = await scenario.openDevice(memberUser);
            return { owner, member, scoreId, workspaceId, membershipId: membership.id };
        },
    };

    beforeEach(async () => {
        scenario.server = await startMemoryServer();
        scenario.user = await createTestUser(scenario.server);
    });

    afterEach(async () => {
        jest.restoreAllMocks();
        await Promise.all(devices.splice(0).map((device) => device.stop()));
        await scenario.server.stop();
    });

    return scenario;
}

export function listPushedOps(device: TestDevice) {
    return device.proxy.exchanges
        .filter((exchange) => exchange.path === '/sync/push')
        .flatMap((exchange) => JSON.parse(String(exchange.requestBody)).ops);
}

/** Holds the device's requests to `pathPrefix`. `arrival` resolves with the first one, and `release` lets them go. */
export function holdRequests(device: TestDevice, pathPrefix: string) {
    let release;
    const released = new Promise<undefined>((resolve) => (release = () => resolve(undefined)));
    const arrival = new Promise((resolve) => {
        device.proxy.setFaultRule((exchange) => {
            if (!exchange.path.startsWith(pathPrefix)) {
                return undefined;
            }
            resolve(exchange);
            return released;
        });
    });
    return { arrival, release };
}

export function failRequests(device: TestDevice, pathPrefix: string, fault) {
    device.proxy.setFaultRule((exchange) => (exchange.path.startsWith(pathPrefix) ? fault : undefined));
}
