import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { SQLiteDatabase, SQLiteExecuteSyncResult, SQLiteStatement } from 'expo-sqlite';
import type { DatabaseProvider, SqlConnection, SqlResult, SqlValue } from '../database';

// expo-sqlite frees a statement only when it is finalized or the database closes.
function runStatement<Row>(
    database: SQLiteDatabase,
    sql: string,
    execute: (statement: SQLiteStatement) => SQLiteExecuteSyncResult<Row>,
): SqlResult<Row> {
    const statement = database.prepareSync(sql);
    try {
        const result = execute(statement);
        return { rows: result.getAllSync(), changeCount: result.changes, lastInsertRowId: result.lastInsertRowId };
    } finally {
        statement.finalizeSync();
    }
}

function createConnection(database: SQLiteDatabase): SqlConnection {
    return {
        queryObjects: (sql, parameters) =>
            runStatement(database, sql, (statement) =>
                statement.executeSync<Record<string, SqlValue>>([...parameters]),
            ),
        queryArrays: (sql, parameters) =>
            runStatement<SqlValue[]>(database, sql, (statement) =>
                statement.executeForRawResultSync<Record<string, SqlValue>>([...parameters]),
            ),
        close: () => database.closeSync(),
    };
}

export const nativeDatabases: DatabaseProvider = {
    async open(databaseName) {
        // expo-sqlite's finalizer for leftover statements would also finalize the ones that FTS5 owns.
        const database = await openDatabaseAsync(databaseName, { finalizeUnusedStatementsBeforeClosing: false });
        await database.execAsync('PRAGMA journal_mode = WAL');
        return createConnection(database);
    },
    delete: (databaseName) => deleteDatabaseAsync(databaseName),
};
