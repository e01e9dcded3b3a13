import { sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';
import { drizzle, type ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite/driver';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { SQLiteDatabase } from 'expo-sqlite';
import type { SqlConnection, SqlResult, SqlValue } from '../device/database';
import migrations from './migrations/migrations';

/** Synchronous: end each query with `.all()`, `.get()` or `.run()`. */
export type Database = ExpoSQLiteDatabase;

interface DriverResult<Row> {
    readonly changes: number;
    readonly lastInsertRowId: number;
    getAllSync(): Row[];
    getFirstSync(): Row | undefined;
}

function toDriverResult<Row>({ rows, changeCount, lastInsertRowId }: SqlResult<Row>): DriverResult<Row> {
    return { changes: changeCount, lastInsertRowId, getAllSync: () => rows, getFirstSync: () => rows[0] };
}

/** Applies pending migrations and returns the Drizzle database on `connection`. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
    // Drizzle never finalizes statements, so it gets a client whose statements last for one execution.
    const client = {
        prepareSync: (statement: string) => ({
            executeSync: (parameters: SqlValue[]) => toDriverResult(connection.queryObjects(statement, parameters)),
            executeForRawResultSync: (parameters: SqlValue[]) =>
                toDriverResult(connection.queryArrays(statement, parameters)),
        }),
    };
    const db = drizzle(client as unknown as SQLiteDatabase);
    await migrate(db, migrations);
    return db;
}

/**
 * Returns a getter that calls `prepareQuery` once per database and variant. Without a JIT, Drizzle takes longer to
 * build a query than SQLite takes to find a row, so this suits the queries that run once per record or file.
 */
export function definePreparedQuery<Query, Variant extends string | void = void>(
    prepareQuery: (db: Database, variant: Variant) => Query,
): (db: Database, variant: Variant) => Query {
    const queriesByDatabase = new WeakMap<Database, Map<Variant, Query>>();
    return (db, variant) => {
        const queries = queriesByDatabase.get(db) ?? new Map<Variant, Query>();
        const query = queries.get(variant) ?? prepareQuery(db, variant);
        queriesByDatabase.set(db, queries.set(variant, query));
        return query;
    };
}

/**
 * Like Drizzle's `inArray`, but with one bound parameter, so SQLite's parameter limit does not apply. The value of a
 * placeholder is the array as JSON.
 */
export function inList(column: SQLWrapper, values: readonly (string | number)[] | Placeholder): SQL {
    return sql`${column} in (select value from json_each(${Array.isArray(values) ? JSON.stringify(values) : values}))`;
}
