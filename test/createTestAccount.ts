import { randomUUID } from 'node:crypto';
import { createNodeServices, type NodeServices } from '../dev/standIns/node/nodeServices';
import type { User } from '../src/api/schemas';
import type { Account } from '../src/services/account/Account';
import { openAccount, type AccountConfig } from '../src/services/account/accountStorage';

export interface TestAccount extends Account {
    readonly services: NodeServices;
}

interface TestAccountOptions extends Pick<AccountConfig, 'computeOpening' | 'getDeviceTimeMs'> {
    readonly user?: Partial<User>;
}

/** An account on an in-memory device. Its sync engine is not started, so edits stay queued and nothing needs closing. */
export async function createTestAccount({
    user: userFields,
    ...config
}: TestAccountOptions = {}): Promise<TestAccount> {
    const services = await createNodeServices();
    const user: User = {
        id: randomUUID(),
        email: 'director@example.test',
        displayName: 'Director',
        emailVerified: true,
        createdAt: new Date().toISOString(),
        ...userFields,
    };
    const { account } = await openAccount(
        { ...config, services, apiUrl: '' },
        { getUser: () => user, getToken: () => null, onUnauthorized: () => undefined },
    );
    return { ...account, services };
}
