import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { createStore, del, get, set } from 'idb-keyval';
import type { DatabaseProvider, SqlConnection } from '../../src/device/database';
import { createSqliteConnection } from './sqliteConnection';

declare const sqlite3InitModule: () => Promise<Sqlite3Static>;

const snapshotStore = createStore('rastrum-databases', 'snapshots');

// Metro cannot bundle sqlite-wasm, so metro.config.js copies it into the public directory.
async function loadSqlite(): Promise<Sqlite3Static> {
    await new Promise((resolve, reject) => {
        const script = Object.assign(document.createElement('script'), {
            src: '/sqlite/sqlite3.js',
            onload: resolve,
            onerror: reject,
        });
        document.head.append(script);
    });
    // The preview does not use OPFS, whose absence sqlite-wasm would report as a warning.
    Object.assign(globalThis, { sqlite3ApiConfig: { warn: console.debug } });
    return sqlite3InitModule();
}

function restoreSnapshot({ capi, wasm }: Sqlite3Static, database: Database, snapshot: Uint8Array): void {
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
    const pointer = wasm.allocFromTypedArray(snapshot);
    database.checkRc(capi.sqlite3_deserialize(database, 'main', pointer, snapshot.length, snapshot.length, flags));
}

/** Wraps the connection so that each task that changes rows is followed by one snapshot. */
function persistChanges(sqlite: Sqlite3Static, database: Database, saveSnapshot: () => void): SqlConnection {
    const connection = createSqliteConnection(sqlite, database);
    let savedChangeCount = database.changes(true);

    function saveIfChanged(): void {
        if (database.isOpen() && database.changes(true) !== savedChangeCount) {
            savedChangeCount = database.changes(true);
            saveSnapshot();
        }
    }

    return {
        queryObjects(sql, parameters) {
            queueMicrotask(saveIfChanged);
            return connection.queryObjects(sql, parameters);
        },
        queryArrays(sql, parameters) {
            queueMicrotask(saveIfChanged);
            return connection.queryArrays(sql, parameters);
        },
        close() {
            saveIfChanged();
            connection.close();
        },
    };
}

export async function createBrowserDatabases(): Promise<DatabaseProvider> {
    const sqlite = await loadSqlite();
    return {
        async open(databaseName) {
            const database = new sqlite.oo1.DB(':memory:');
            const snapshot = await get<Uint8Array>(databaseName, snapshotStore);
            if (snapshot) {
                restoreSnapshot(sqlite, database, snapshot);
            }
            return persistChanges(sqlite, database, () => {
                void set(databaseName, sqlite.capi.sqlite3_js_db_export(database), snapshotStore);
            });
        },
        delete: (databaseName) => del(databaseName, snapshotStore),
    };
}
