export type SqlValue = string | number | null | Uint8Array;

export interface SqlResult<Row> {
    readonly rows: Row[];
    readonly changeCount: number;
    readonly lastInsertRowId: number;
}

/** A synchronous SQLite connection with FTS5. Each call prepares, runs and finalizes one statement. */
export interface SqlConnection {
    queryObjects(sql: string, parameters: readonly SqlValue[]): SqlResult<Record<string, SqlValue>>;
    queryArrays(sql: string, parameters: readonly SqlValue[]): SqlResult<SqlValue[]>;
    close(): void;
}

export interface DatabaseProvider {
    /** Opens the database, creating it when it does not exist. */
    open(databaseName: string): Promise<SqlConnection>;
    /** Deletes a closed database. */
    delete(databaseName: string): Promise<void>;
}
