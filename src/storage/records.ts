import { getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';
import type { LocalStore } from './LocalStore';
import { definePreparedQuery, inList, type Database } from './database';
import { ENTITY_TABLES, type EntityName, type RecordOf } from './entities';

const getRecordsQuery = definePreparedQuery((db, entity: EntityName) => {
    const table = ENTITY_TABLES[entity];
    return db
        .select()
        .from(table)
        .where(inList(table.id, sql.placeholder('ids')))
        .prepare();
});

/** Returns the record, also when it is soft-deleted. */
export function findRecord<Entity extends EntityName>(
    db: Database,
    entity: Entity,
    id: string,
): RecordOf<Entity> | undefined {
    return findRecords(db, entity, [id])[0];
}

/** Returns the records that exist, soft-deleted ones included, in no particular order. */
export function findRecords<Entity extends EntityName>(
    db: Database,
    entity: Entity,
    ids: readonly string[],
): RecordOf<Entity>[] {
    return getRecordsQuery(db, entity).all({ ids: JSON.stringify(ids) });
}

export function getRecord<Entity extends EntityName>(db: Database, entity: Entity, id: string): RecordOf<Entity> {
    const record = findRecord(db, entity, id);
    if (!record) {
        throw new Error(`get record entity=${entity} id=${id}: not found`);
    }
    return record;
}

/** Keeps the entity's fields and gives each omitted one its column default, or null. */
export function normalizeRecord<Entity extends EntityName>(entity: Entity, fields: object): RecordOf<Entity> {
    const values: Record<string, unknown> = { ...fields };
    const columns = Object.entries<Column>(getTableColumns(ENTITY_TABLES[entity]));
    return Object.fromEntries(
        columns.map(([field, column]) => [field, values[field] ?? column.default ?? null]),
    ) as RecordOf<Entity>;
}

function buildFieldSelection(field: string, column: Column): SQL {
    const value = sql.raw(`value ->> '${field}'`);
    return column.hasDefault ? sql`coalesce(${value}, ${sql.param(column.default, column)})` : value;
}

/**
 * Inserts or replaces records without queueing them. SQLite unpacks the batch from one JSON parameter, which keeps a
 * large pull out of the JavaScript interpreter.
 */
export function writeRecords(store: LocalStore, entity: EntityName, records: readonly { id: string }[]): void {
    if (records.length === 0) {
        return;
    }
    const table = ENTITY_TABLES[entity];
    const columns = Object.entries<Column>(getTableColumns(table));
    const columnNames = columns.map(([, column]) => `"${column.name}"`);
    const selections = columns.map(([field, column]) => buildFieldSelection(field, column));
    const assignments = columnNames.filter((name) => name !== '"id"').map((name) => `${name} = excluded.${name}`);
    store.db.run(sql`
        insert into ${table} (${sql.raw(columnNames.join())})
        select ${sql.join(selections, sql`, `)} from json_each(${JSON.stringify(records)}) where true
        on conflict (id) do update set ${sql.raw(assignments.join())}
    `);
    store.notifyChange(
        entity,
        records.map((record) => record.id),
    );
}

/** Removes this device's copies without queueing a deletion. */
export function removeRecords(store: LocalStore, entity: EntityName, ids: readonly string[]): void {
    if (ids.length === 0) {
        return;
    }
    const table = ENTITY_TABLES[entity];
    store.db.delete(table).where(inList(table.id, ids)).run();
    store.notifyChange(entity, ids);
}
