import { createApiClient } from '../../api/ApiClient';
import type { User } from '../../api/schemas';
import type { CoreDeviceServices } from '../../device/DeviceServices';
import { createLocalStore } from '../../storage/LocalStore';
import { openDatabase } from '../../storage/database';
import type { ComputeOpening, SyncContext } from '../../sync/SyncContext';
import { SyncEngine } from '../../sync/SyncEngine';
import { createServerClock } from '../../sync/serverClock';
import type { Account } from './Account';

export interface AccountConfig {
    readonly services: CoreDeviceServices;
    readonly apiUrl: string;
    readonly computeOpening?: ComputeOpening;
    /** The clock that edits are stamped from. Defaults to `Date.now`. */
    readonly getDeviceTimeMs?: () => number;
}

export interface AccountCredentials {
    getUser(): User;
    getToken(): string | null;
    onUnauthorized(): void;
}

export interface OpenAccount {
    readonly account: Account;
    /** Stops syncing and closes the database. The data stays on the device. */
    close(): Promise<void>;
}

function getDatabaseName(userId: string): string {
    return `account-${userId}.db`;
}

function getDirectoryPath(userId: string): string {
    return `accounts/${userId}`;
}

/** Opens the user's own database and directory. The caller starts `account.sync`. */
export async function openAccount(config: AccountConfig, credentials: AccountCredentials): Promise<OpenAccount> {
    const { services, apiUrl, computeOpening, getDeviceTimeMs = Date.now } = config;
    const { getUser, getToken, onUnauthorized } = credentials;
    const userId = getUser().id;
    const connection = await services.databases.open(getDatabaseName(userId));
    try {
        const store = createLocalStore(await openDatabase(connection));
        const context: SyncContext = {
            ...store,
            userId,
            clock: createServerClock(store, getDeviceTimeMs),
            api: createApiClient({ apiUrl, getToken, onUnauthorized }),
            files: services.files,
            directoryPath: getDirectoryPath(userId),
            computeOpening,
            computeSha256: services.computeSha256,
        };
        const sync = new SyncEngine(context, services);
        return { account: { ...context, sync, getUser }, close: () => sync.stop().finally(() => connection.close()) };
    } catch (error) {
        connection.close();
        throw error;
    }
}

/** Erases a closed account from this device. */
export async function deleteAccountData(services: CoreDeviceServices, userId: string): Promise<void> {
    services.files.delete(getDirectoryPath(userId));
    await services.databases.delete(getDatabaseName(userId));
}
