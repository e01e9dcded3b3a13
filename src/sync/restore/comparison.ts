import type { Database } from '../../storage/database';
import {
    ENTITY_NAMES,
    type EntityName,
    type EntityRecord,
    type MembershipRecord,
    type ScoreRecord,
    type SyncedRecord,
} from '../../storage/entities';
import { normalizeRecord } from '../../storage/records';
import { getOpRecord } from '../outbox';
import type { RemoteChange } from '../remoteChanges';
import { deleteSnapshotRecords, findSnapshotRecords, updateSnapshotRecords } from './snapshot';

/** A pulled page, compared with the snapshot. */
export interface PageComparison {
    /** Changes to adopt. */
    readonly currentChanges: readonly RemoteChange[];
    /** Changes that are older than the snapshot's copy. */
    readonly staleChanges: readonly RemoteChange[];
    /** The current changes that have a copy in the snapshot. */
    readonly matchedChanges: readonly RemoteChange[];
}

function isNewerMembership(copy: MembershipRecord, serverRecord: MembershipRecord): boolean {
    if (copy.state === 'left') {
        // A removal wins whatever its time, and only a later invite reverses it.
        return serverRecord.state !== 'left' && (copy.invitedAt ?? '') >= (serverRecord.invitedAt ?? '');
    }
    return copy.role !== 'owner' && copy.updatedAt > serverRecord.updatedAt;
}

function hasNewerFiles(copy: ScoreRecord, serverRecord: ScoreRecord): boolean {
    return copy.version > serverRecord.version || copy.audioVersion > serverRecord.audioVersion;
}

function isNewerCopy({ entity, record }: EntityRecord, serverRecord: SyncedRecord): boolean {
    if (entity === 'membership') {
        return isNewerMembership(record, serverRecord as MembershipRecord);
    }
    const isLater = record.updatedAt > serverRecord.updatedAt;
    return isLater || (entity === 'score' && hasNewerFiles(record, serverRecord as ScoreRecord));
}

function getRecordKey({ entity, entityId }: { entity: EntityName; entityId: string }): string {
    return `${entity}/${entityId}`;
}

export function comparePage(db: Database, changes: readonly RemoteChange[]): PageComparison {
    const entityIds = changes.map((change) => change.entityId);
    const copies = new Map(findSnapshotRecords(db, entityIds).map((copy) => [getRecordKey(copy), getOpRecord(copy)]));
    if (copies.size === 0) {
        return { currentChanges: changes, staleChanges: [], matchedChanges: [] };
    }
    const staleChanges = new Set(
        changes.filter((change) => {
            const copy = copies.get(getRecordKey(change));
            return copy && change.record && isNewerCopy(copy, normalizeRecord(change.entity, change.record));
        }),
    );
    const currentChanges = changes.filter((change) => !staleChanges.has(change));
    const matchedChanges = currentChanges.filter((change) => copies.has(getRecordKey(change)));
    return { currentChanges, staleChanges: [...staleChanges], matchedChanges };
}

/** Drops the copies that the server has caught up with, and notes what it holds in place of the others. */
export function saveComparison(db: Database, { staleChanges, matchedChanges }: PageComparison): void {
    for (const { entity, entityId, record } of staleChanges) {
        const serverBody = record && normalizeRecord(entity, record);
        updateSnapshotRecords(db, entity, [entityId], { serverBody, isWithdrawn: false });
    }
    for (const entity of ENTITY_NAMES) {
        const changes = matchedChanges.filter((change) => change.entity === entity);
        if (changes.length > 0) {
            const confirmedIds = changes.filter((change) => change.record).map((change) => change.entityId);
            const withdrawnIds = changes.filter((change) => !change.record).map((change) => change.entityId);
            deleteSnapshotRecords(db, entity, confirmedIds);
            updateSnapshotRecords(db, entity, withdrawnIds, { serverBody: null, isWithdrawn: true });
        }
    }
}
