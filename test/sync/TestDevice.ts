import { randomUUID } from 'node:crypto';
import { createNodeServices, type NodeServices } from '../../dev/standIns/node/nodeServices';
import { createApiClient, type ApiClient } from '../../src/api/ApiClient';
import type { User } from '../../src/api/schemas';
import type { Account } from '../../src/services/account/Account';
import { SessionService } from '../../src/services/session/SessionService';
import { startFaultProxy, type FaultProxy } from './faultProxy';

export const TEST_PASSWORD = 'correct horse battery';

/** The Go server or the in-memory one. */
export interface TestServer {
    readonly apiUrl: string;
    readonly inbox: { waitForCode(address: string, subjectPattern?: RegExp): Promise<string> };
    stop(): Promise<void>;
}

export interface TestUser extends User {
    /** A client with a session of its own, which talks to the server directly. */
    readonly api: ApiClient;
}

export async function createTestUser(server: TestServer, { isVerified = false } = {}): Promise<TestUser> {
    const { apiUrl } = server;
    const request = { email: `${randomUUID()}@example.test`, password: TEST_PASSWORD, displayName: 'Accompanist' };
    const { token, user } = await createApiClient({ apiUrl }).signUp(request);
    const api = createApiClient({ apiUrl, getToken: () => token });
    if (!isVerified) {
        return { ...user, api };
    }
    return { ...(await api.verifyEmail({ verificationCode: await server.inbox.waitForCode(user.email) })), api };
}

/** The app's session and sync code on an in-memory device, behind its own fault proxy. */
export class TestDevice {
    session: SessionService;
    clockErrorMs = 0;

    private constructor(
        public services: NodeServices,
        readonly proxy: FaultProxy,
    ) {
        this.session = this.createSession();
    }

    static async start(server: TestServer): Promise<TestDevice> {
        return new TestDevice(await createNodeServices(), await startFaultProxy(server.apiUrl));
    }

    get account(): Account {
        const state = this.session.state.getState();
        if (state.status !== 'signedIn') {
            throw new Error(`get account: session status=${state.status}`);
        }
        return state.account;
    }

    async signIn({ email }: User): Promise<void> {
        await this.session.signIn({ email, password: TEST_PASSWORD });
    }

    sync(): Promise<void> {
        return this.account.sync.syncWithFiles();
    }

    setOnline(isOnline: boolean): void {
        this.services.setNetwork({ isOnline });
    }

    /** Starts again from the data as it is at this instant. Nothing that the old process does afterwards is kept. */
    async killAndRestart(): Promise<void> {
        const { services, session } = this;
        this.services = services.clone();
        services.setNetwork({ isOnline: false });
        await session.close();
        services.dispose();
        this.session = this.createSession();
        await this.session.restore();
    }

    async stop(): Promise<void> {
        await this.session.close();
        await this.proxy.stop();
        this.services.dispose();
    }

    private createSession(): SessionService {
        return new SessionService({
            services: this.services,
            apiUrl: this.proxy.url,
            computeOpening: (model) => ({ measureCount: model.header.measures.length }),
            getDeviceTimeMs: () => Date.now() + this.clockErrorMs,
        });
    }
}
