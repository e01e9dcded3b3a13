import { and, eq, getTableColumns, isNotNull, or, sql, type Column, type SQL } from 'drizzle-orm';
import { yieldToEventLoop } from '../../notation/eventLoop';
import { inList, type Database } from '../../storage/database';
import { ENTITY_NAMES, ENTITY_TABLES, type EntityName } from '../../storage/entities';
import { snapshotRecords } from '../../storage/schema';

export type SnapshotRecord = typeof snapshotRecords.$inferSelect;

// About 20 ms of SQLite's time.
const ROWS_PER_SLICE = 1000;

function buildJsonValue(column: Column): SQL {
    if (column.dataType === 'boolean') {
        return sql`json(iif(${column}, 'true', 'false'))`;
    }
    return column.dataType === 'json' ? sql`json(${column})` : sql`${column}`;
}

function matchRecords(entity: EntityName, entityIds: readonly string[]): SQL | undefined {
    return and(inList(snapshotRecords.entityId, entityIds), eq(snapshotRecords.entity, entity));
}

async function copyRecords(db: Database, entity: EntityName): Promise<void> {
    const table = ENTITY_TABLES[entity];
    const fields = Object.entries<Column>(getTableColumns(table)).map(
        ([field, column]) => sql`${field}, ${buildJsonValue(column)}`,
    );
    const { lastRowId } = db.get<{ lastRowId: number }>(sql`select coalesce(max(rowid), 0) as lastRowId from ${table}`);
    for (let offset = 0; offset < lastRowId; offset += ROWS_PER_SLICE) {
        db.run(sql`
            insert into snapshot_records (entity, entity_id, body)
            select ${entity}, id, json_object(${sql.join(fields, sql`, `)}) from ${table}
            where rowid > ${offset} and rowid <= ${offset + ROWS_PER_SLICE}
                and id not in (select entity_id from outbox_ops)
            on conflict (entity_id, entity) do update set body = excluded.body
            where excluded.body ->> 'updatedAt' > body ->> 'updatedAt'
        `);
        await yieldToEventLoop();
    }
}

/**
 * Copies every record that is not queued. A copy that waits from an earlier restore stays if it is the later one, so an
 * interrupted call can be repeated. An edit between two slices is queued, and so needs no copy.
 */
export async function createSnapshot(db: Database): Promise<void> {
    for (const entity of ENTITY_NAMES) {
        await copyRecords(db, entity);
    }
}

/** Clears `serverBody` and `isWithdrawn` on every copy. */
export function resetComparison(db: Database): void {
    const isCompared = or(isNotNull(snapshotRecords.serverBody), eq(snapshotRecords.isWithdrawn, true));
    db.update(snapshotRecords).set({ serverBody: null, isWithdrawn: false }).where(isCompared).run();
}

/**
 * A queued op carries the whole record, so it needs no copy. The match is by id alone: the owner's membership has its
 * workspace's id, and reaches the server with the workspace's op.
 */
export function deleteQueuedSnapshotRecords(db: Database): void {
    // Unlike `in`, `exists` makes the cost follow the snapshot, which is usually empty, and not the outbox.
    db.run(sql`
        delete from snapshot_records
        where exists (select 1 from outbox_ops where outbox_ops.entity_id = snapshot_records.entity_id)
    `);
}

/** Only a restore can have undone the user's access by mistake. Otherwise the device must not keep these records. */
export function deleteWithdrawnSnapshotRecords(db: Database): void {
    db.delete(snapshotRecords).where(eq(snapshotRecords.isWithdrawn, true)).run();
}

export function hasSnapshot(db: Database): boolean {
    return db.select({ entityId: snapshotRecords.entityId }).from(snapshotRecords).limit(1).get() !== undefined;
}

export function findSnapshotRecords(db: Database, entityIds: readonly string[]): SnapshotRecord[] {
    return db.select().from(snapshotRecords).where(inList(snapshotRecords.entityId, entityIds)).all();
}

/** The copies that the server lacks, or holds in an older version. */
export function listLostRecords(db: Database, entity: EntityName): SnapshotRecord[] {
    const condition = and(eq(snapshotRecords.entity, entity), eq(snapshotRecords.isWithdrawn, false));
    return db.select().from(snapshotRecords).where(condition).all();
}

export function updateSnapshotRecords(
    db: Database,
    entity: EntityName,
    entityIds: readonly string[],
    patch: Partial<SnapshotRecord>,
): void {
    db.update(snapshotRecords).set(patch).where(matchRecords(entity, entityIds)).run();
}

export function deleteSnapshotRecords(db: Database, entity: EntityName, entityIds: readonly string[]): void {
    db.delete(snapshotRecords).where(matchRecords(entity, entityIds)).run();
}
