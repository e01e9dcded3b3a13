import type { Database, PreparedStatement } from '@sqlite.org/sqlite-wasm';
import type { SqlConnection, SqlResult, SqlValue } from '../../src/device/database';

/** Adapts a sqlite-wasm database, in the browser or under Node, to the app's connection interface. */
export function createSqliteConnection(database: Database): SqlConnection {
    // Not kept prepared: sqlite-wasm never frees a database that is closed with a statement still open.
    function getLastInsertRowId(): number {
        return Number(database.selectValue('SELECT last_insert_rowid()'));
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
            return { rows, changeCount: database.changes(), lastInsertRowId: getLastInsertRowId() };
        } finally {
            statement.finalize();
        }
    }

    return {
        queryObjects: (sql, parameters) =>
            runStatement(sql, parameters, (statement) => statement.get({}) as Record<string, SqlValue>),
        queryArrays: (sql, parameters) => runStatement(sql, parameters, (statement) => statement.get([]) as SqlValue[]),
        close: () => database.close(),
    };
}
