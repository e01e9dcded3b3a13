import type { ApiSchemas } from '../api/schemas';
import type { LocalStore } from '../storage/LocalStore';
import { ENTITY_NAMES } from '../storage/entities';
import { removeRecords, writeRecords } from '../storage/records';
import { markKnownToServer } from './outbox';

export type RemoteChange = ApiSchemas['Change'];

/**
 * Adopts the server's records and removes the ones that it withdrew. A record with a queued op is left alone: the
 * server resolves that conflict, and the op's result carries the outcome.
 */
export function applyRemoteChanges(store: LocalStore, changes: readonly RemoteChange[]): void {
    for (const entity of ENTITY_NAMES) {
        const entityChanges = changes.filter((change) => change.entity === entity);
        if (entityChanges.length === 0) {
            continue;
        }
        const entityIds = entityChanges.map((change) => change.entityId);
        const queuedIds = markKnownToServer(store.db, entity, entityIds);
        const adoptedChanges = entityChanges.filter((change) => !queuedIds.has(change.entityId));
        const records = adoptedChanges.flatMap((change) => change.record ?? []);
        const withdrawnIds = adoptedChanges.filter((change) => !change.record).map((change) => change.entityId);
        writeRecords(store, entity, records);
        removeRecords(store, entity, withdrawnIds);
    }
}
