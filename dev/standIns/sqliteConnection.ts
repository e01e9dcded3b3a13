import type { Database, PreparedStatement, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { SqlConnection, SqlResult, SqlValue } from '../../src/device/database';

const textDecoder = new TextDecoder('utf-8', { ignoreBOM: true });

/** Adapts a sqlite-wasm database, in the browser or under Node, to the app's connection interface. */
export function createSqliteConnection({ capi }: Sqlite3Static, database: Database): SqlConnection {
    // A phone converts text natively. sqlite-wasm's own conversion first looks for its end in a JavaScript loop.
    function readValue(statement: PreparedStatement, columnIndex: number): SqlValue {
        return capi.sqlite3_column_type(statement, columnIndex) === capi.SQLITE_TEXT
            ? textDecoder.decode(statement.getBlob(columnIndex) ?? undefined)
            : (statement.get(columnIndex) as SqlValue);
    }

    function readArray(statement: PreparedStatement): SqlValue[] {
        return Array.from({ length: statement.columnCount }, (_, columnIndex) => readValue(statement, columnIndex));
    }

    function readObject(statement: PreparedStatement): Record<string, SqlValue> {
        return Object.fromEntries(
            statement.getColumnNames([]).map((name, columnIndex) => [name, readValue(statement, columnIndex)]),
        );
    }

    function runStatement<Row>(
        sql: string,
        parameters: readonly SqlValue[],
        readRow: (statement: PreparedStatement) => Row,
    ): SqlResult<Row> {
        const statement = database.prepare(sql);
        try {
            if (parameters.length > 0) {
                statement.bind([...parameters]);
            }
            const rows: Row[] = [];
            while (statement.step()) {
                rows.push(readRow(statement));
            }
            const lastInsertRowId = Number(capi.sqlite3_last_insert_rowid(database));
            return { rows, changeCount: database.changes(), lastInsertRowId };
        } finally {
            statement.finalize();
        }
    }

    return {
        queryObjects: (sql, parameters) => runStatement(sql, parameters, readObject),
        queryArrays: (sql, parameters) => runStatement(sql, parameters, readArray),
        close: () => database.close(),
    };
}
