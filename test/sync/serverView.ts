import type { ApiClient } from '../../src/api/ApiClient';
import type { Database } from '../../src/storage/database';
import { ENTITY_NAMES, ENTITY_TABLES, type SyncedRecord } from '../../src/storage/entities';
import { normalizeRecord } from '../../src/storage/records';

const PAGE_SIZE = 1000;

/** Records by `entity/id`. */
export type RecordView = Record<string, SyncedRecord>;

/** Everything that the server lets the user read, in the form in which a device stores it. */
export async function pullServerView(api: ApiClient): Promise<RecordView> {
    const view: RecordView = {};
    for (let cursor = '', hasMore = true; hasMore;) {
        const page = await api.pullChanges(cursor, PAGE_SIZE);
        for (const { entity, entityId, record } of page.changes) {
            if (record) {
                view[`${entity}/${entityId}`] = normalizeRecord(entity, record);
            } else {
                delete view[`${entity}/${entityId}`];
            }
        }
        ({ nextCursor: cursor, hasMore } = page);
    }
    return view;
}

export function readDeviceView(db: Database): RecordView {
    return Object.fromEntries(
        ENTITY_NAMES.flatMap((entity) =>
            db
                .select()
                .from(ENTITY_TABLES[entity])
                .all()
                .map((record) => [`${entity}/${record.id}`, record]),
        ),
    );
}
