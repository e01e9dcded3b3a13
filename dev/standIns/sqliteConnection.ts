import type { Database, PreparedStatement, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { SqlConnection, SqlResult, SqlValue } from '../../src/device/database';

const textDecoder = new TextDecoder('utf-8', { ignoreBOM: true });

/** Adapts a sqlite-wasm database, in the browser or under Node, to the app's connection interface. */
export function createSqliteConnection({ capi, wasm }: Sqlite3Static, database: Database): SqlConnection {
    // A phone reads a value in native code. sqlite-wasm's wrappers convert every argument in JavaScript, which costs
    // more than the query when it is interpreted, so values are read through the module's exports.
    function readValue(statement: PreparedStatement, columnIndex: number): SqlValue {
        const { pointer } = statement;
        switch (wasm.exports.sqlite3_column_type(pointer, columnIndex)) {
            case capi.SQLITE_NULL:
                return null;
            case capi.SQLITE_TEXT: {
                const start = wasm.exports.sqlite3_column_text(pointer, columnIndex);
                const length = wasm.exports.sqlite3_column_bytes(pointer, columnIndex);
                return textDecoder.decode(wasm.heap8u().subarray(start, start + length));
            }
            case capi.SQLITE_BLOB:
                return statement.getBlob(columnIndex);
            default:
                return wasm.exports.sqlite3_column_double(pointer, columnIndex);
        }
    }

    function readArray(statement: PreparedStatement, columnNames: readonly string[]): SqlValue[] {
        return columnNames.map((_name, columnIndex) => readValue(statement, columnIndex));
    }

    function readObject(statement: PreparedStatement, columnNames: readonly string[]): Record<string, SqlValue> {
        return Object.fromEntries(columnNames.map((name, columnIndex) => [name, readValue(statement, columnIndex)]));
    }

    function runStatement<Row>(
        sql: string,
        parameters: readonly SqlValue[],
        readRow: (statement: PreparedStatement, columnNames: readonly string[]) => Row,
    ): SqlResult<Row> {
        const statement = database.prepare(sql);
        try {
            if (parameters.length > 0) {
                statement.bind([...parameters]);
            }
            const rows: Row[] = [];
            let columnNames: string[] | undefined;
            while (statement.step()) {
                columnNames ??= statement.getColumnNames([]);
                rows.push(readRow(statement, columnNames));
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
