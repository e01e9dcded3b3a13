import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import NodeWebSocket from 'ws';
import type { DatabaseProvider } from '../../../src/device/database';
import type { CoreDeviceServices, NetworkState, SecureStorage } from '../../../src/device/DeviceServices';
import type { ExternalFile } from '../../../src/device/files';
import { createMemoryFiles } from '../memoryFiles';
import { createSqliteConnection } from '../sqliteConnection';
import { computeSha256 } from '../webCrypto';

/** An in-memory device. Its data outlives a session, so a new session on the same object is a restart. */
export interface NodeServices extends CoreDeviceServices {
    setNetwork(state: Partial<NetworkState>): void;
    enterForeground(): void;
    /** A file as the picker would return it. */
    createExternalFile(name: string, bytes: Uint8Array): ExternalFile;
    /** Frees the databases, which the garbage collector cannot reach. */
    dispose(): void;
}

let sqlitePromise: Promise<Sqlite3Static> | undefined;

function loadSqlite(): Promise<Sqlite3Static> {
    // The package is an ES module, which Jest's module registry cannot load.
    const requireNatively = process.getBuiltinModule('module').createRequire(__filename);
    return (sqlitePromise ??= requireNatively('@sqlite.org/sqlite-wasm').default() as Promise<Sqlite3Static>);
}

function createMemoryDatabases(databases: Map<string, Database>): DatabaseProvider {
    return {
        async open(databaseName) {
            const sqlite = await loadSqlite();
            const database = databases.get(databaseName) ?? new sqlite.oo1.DB(':memory:');
            databases.set(databaseName, database);
            const connection = createSqliteConnection(database);
            let isClosed = false;
            const getConnection = (): typeof connection => {
                if (isClosed) {
                    throw new Error(`query databaseName=${databaseName}: the connection is closed`);
                }
                return connection;
            };
            return {
                queryObjects: (sql, parameters) => getConnection().queryObjects(sql, parameters),
                queryArrays: (sql, parameters) => getConnection().queryArrays(sql, parameters),
                close: () => void (isClosed = true),
            };
        },
        async delete(databaseName) {
            databases.get(databaseName)?.close();
            databases.delete(databaseName);
        },
    };
}

function createMemorySecureStorage(): SecureStorage {
    const items = new Map<string, string>();
    return {
        getItem: async (key) => items.get(key) ?? null,
        setItem: async (key, value) => void items.set(key, value),
        deleteItem: async (key) => void items.delete(key),
    };
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
}

export function createNodeServices(): NodeServices {
    const databases = new Map<string, Database>();
    const files = createMemoryFiles();
    const networkListeners = new Set<(state: NetworkState) => void>();
    const foregroundListeners = new Set<() => void>();
    let networkState: NetworkState = { isOnline: true, isMetered: false };

    return {
        databases: createMemoryDatabases(databases),
        files,
        secureStorage: createMemorySecureStorage(),
        network: {
            getState: async () => networkState,
            subscribe: (listener) => addListener(networkListeners, listener),
        },
        lifecycle: { subscribeToForeground: (listener) => addListener(foregroundListeners, listener) },
        computeSha256,
        createWebSocket: (url) => new NodeWebSocket(url) as unknown as WebSocket,
        setNetwork(state) {
            networkState = { ...networkState, ...state };
            networkListeners.forEach((listener) => listener(networkState));
        },
        enterForeground: () => foregroundListeners.forEach((listener) => listener()),
        createExternalFile: (name, bytes) => ({
            name,
            sizeBytes: bytes.length,
            readBytes: async () => bytes,
            copyTo: async (path) => files.write(path, bytes),
        }),
        dispose() {
            databases.forEach((database) => database.close());
            databases.clear();
        },
    };
}
