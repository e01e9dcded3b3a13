import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import NodeWebSocket from 'ws';
import type { CoreDeviceServices, NetworkState } from '../../../src/device/DeviceServices';
import type { DatabaseProvider, SqlConnection } from '../../../src/device/database';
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
    /** A second device with the data as it is at this instant, which is what a killed app leaves behind. */
    clone(): NodeServices;
    /** Frees the databases, which the garbage collector cannot reach. */
    dispose(): void;
}

interface DeviceData {
    readonly databases: Map<string, Database>;
    readonly files: Map<string, string | Uint8Array>;
    readonly secrets: Map<string, string>;
    networkState: NetworkState;
}

let sqlitePromise: Promise<Sqlite3Static> | undefined;

function loadSqlite(): Promise<Sqlite3Static> {
    // The package is an ES module, which Jest's module registry cannot load.
    const requireNatively = process.getBuiltinModule('module').createRequire(__filename);
    return (sqlitePromise ??= requireNatively('@sqlite.org/sqlite-wasm').default() as Promise<Sqlite3Static>);
}

function cloneDatabase({ capi, oo1, wasm }: Sqlite3Static, source: Database): Database {
    const image = capi.sqlite3_js_db_export(source);
    const copy = new oo1.DB(':memory:');
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
    copy.checkRc(
        capi.sqlite3_deserialize(copy, 'main', wasm.allocFromTypedArray(image), image.length, image.length, flags),
    );
    return copy;
}

function createMemoryDatabases(sqlite: Sqlite3Static, databases: Map<string, Database>): DatabaseProvider {
    return {
        async open(databaseName) {
            const database = databases.get(databaseName) ?? new sqlite.oo1.DB(':memory:');
            databases.set(databaseName, database);
            // Closing would discard an in-memory database, so the connection only refuses further queries.
            const connection = createSqliteConnection(sqlite, database);
            let isClosed = false;
            const getConnection = (): SqlConnection => {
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

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
}

function createServices(sqlite: Sqlite3Static, data: DeviceData): NodeServices {
    const files = createMemoryFiles(data.files);
    const networkListeners = new Set<(state: NetworkState) => void>();
    const foregroundListeners = new Set<() => void>();

    return {
        databases: createMemoryDatabases(sqlite, data.databases),
        files,
        secureStorage: {
            getItem: async (key) => data.secrets.get(key) ?? null,
            setItem: async (key, value) => void data.secrets.set(key, value),
            deleteItem: async (key) => void data.secrets.delete(key),
        },
        network: {
            getState: async () => data.networkState,
            subscribe: (listener) => addListener(networkListeners, listener),
        },
        lifecycle: { subscribeToForeground: (listener) => addListener(foregroundListeners, listener) },
        computeSha256,
        createWebSocket: (url) => new NodeWebSocket(url) as unknown as WebSocket,
        setNetwork(state) {
            data.networkState = { ...data.networkState, ...state };
            networkListeners.forEach((listener) => listener(data.networkState));
        },
        enterForeground: () => foregroundListeners.forEach((listener) => listener()),
        createExternalFile: (name, bytes) => ({
            name,
            sizeBytes: bytes.length,
            readBytes: async () => bytes,
            copyTo: async (path) => files.write(path, bytes),
        }),
        clone: () =>
            createServices(sqlite, {
                databases: new Map([...data.databases].map(([name, source]) => [name, cloneDatabase(sqlite, source)])),
                files: new Map(data.files),
                secrets: new Map(data.secrets),
                networkState: data.networkState,
            }),
        dispose() {
            data.databases.forEach((database) => database.close());
            data.databases.clear();
        },
    };
}

export async function createNodeServices(): Promise<NodeServices> {
    return createServices(await loadSqlite(), {
        databases: new Map(),
        files: new Map(),
        secrets: new Map(),
        networkState: { isOnline: true, isMetered: false },
    });
}
