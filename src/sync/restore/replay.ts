import type { LocalStore } from '../../storage/LocalStore';
import { ENTITY_NAMES, type EntityName, type SyncedRecord } from '../../storage/entities';
import { definePreference, getPreference, setPreference } from '../../storage/preferences';
import { removeRecords, writeRecords } from '../../storage/records';
import type { SyncContext } from '../SyncContext';
import { addNotice } from '../notices';
import { enqueueRecords, getOpRecord } from '../outbox';
import { saveComparison, type PageComparison } from './comparison';
import { buildReplayBody, isOwnRecord, readReplayScope, type ReplayScope } from './replayRules';
import {
    deleteQueuedSnapshotRecords,
    deleteSnapshotRecords,
    deleteWithdrawnSnapshotRecords,
    hasSnapshot,
    listLostRecords,
    resetComparison,
    updateSnapshotRecords,
    type SnapshotRecord,
} from './snapshot';

const IS_REPLAY_DUE = definePreference('sync.isReplayDue', false);
/** False on a device that has only stored its first data generation, which says nothing about a restore. */
const HAS_SEEN_RESTORE = definePreference('sync.hasSeenRestore', false);

// No replay depends on these, so their frequent changes do not cause a scan of the deferred copies.
const LEAF_ENTITIES: readonly EntityName[] = ['annotation', 'practiceState', 'rehearsal'];

/** Call it after `createSnapshot`, in the transaction that resets the pull cursor. */
export function beginRestoreRecovery(store: LocalStore, hasSeenRestore: boolean): void {
    resetComparison(store.db);
    deleteQueuedSnapshotRecords(store.db);
    setPreference(store, HAS_SEEN_RESTORE, hasSeenRestore);
    setPreference(store, IS_REPLAY_DUE, true);
}

/** Call it in the transaction that stores the compared page. */
export function updateRestoreRecovery(store: LocalStore, comparison: PageComparison): void {
    if (!hasSnapshot(store.db)) {
        return;
    }
    saveComparison(store.db, comparison);
    const hasChangedParent = comparison.currentChanges.some((change) => !LEAF_ENTITIES.includes(change.entity));
    if (hasChangedParent || comparison.staleChanges.length > 0) {
        setPreference(store, IS_REPLAY_DUE, true);
    }
}

/** Tells the user, once, that a record of theirs cannot be sent again in full. */
function reportLoss(context: SyncContext, scope: ReplayScope, copy: SnapshotRecord): void {
    const subject = getOpRecord(copy);
    const isRemoved = subject.entity === 'membership' ? subject.record.state === 'left' : subject.record.deleted;
    const isAbsentOnBothSides = isRemoved && copy.serverBody === null;
    if (!copy.isDeferred && !isAbsentOnBothSides && isOwnRecord(scope, subject)) {
        addNotice(context, 'editReverted', subject, 'server_restored');
    }
}

/** Shows the server's state in place of copies that cannot be sent now. They stay in the snapshot for a later pass. */
function deferCopies(context: SyncContext, entity: EntityName, copies: readonly SnapshotRecord[]): void {
    const entityIds = copies.map((copy) => copy.entityId);
    const absentIds = copies.filter((copy) => !copy.serverBody).map((copy) => copy.entityId);
    const serverRecords = copies.flatMap((copy) => copy.serverBody ?? []);
    writeRecords(context, entity, serverRecords);
    removeRecords(context, entity, absentIds);
    updateSnapshotRecords(context.db, entity, entityIds, { isDeferred: true });
}

function replayEntity(context: SyncContext, entity: EntityName): void {
    deleteQueuedSnapshotRecords(context.db);
    const copies = listLostRecords(context.db, entity);
    if (copies.length === 0) {
        return;
    }
    const scope = readReplayScope(context);
    const bodies: SyncedRecord[] = [];
    for (const copy of copies) {
        const body = buildReplayBody(scope, getOpRecord(copy), copy.serverBody);
        if (body) {
            bodies.push(body);
        }
        if (body !== copy.body) {
            reportLoss(context, scope, copy);
        }
    }
    const replayedIds = new Set(bodies.map((body) => body.id));
    const absentIds = new Set(copies.filter((copy) => !copy.serverBody).map((copy) => copy.entityId));
    // The bodies keep their `updatedAt`, so a replay loses to every later edit and deletion.
    writeRecords(context, entity, bodies);
    enqueueRecords(context, entity, bodies, absentIds);
    deleteSnapshotRecords(context.db, entity, [...replayedIds]);
    const deferredCopies = copies.filter((copy) => !replayedIds.has(copy.entityId));
    deferCopies(context, entity, deferredCopies);
}

/** Queues the records that a restored server lost, parents first. Call it right after a complete pull. */
export function replayLostRecords(context: SyncContext): void {
    if (getPreference(context.db, IS_REPLAY_DUE)) {
        context.runTransaction(() => {
            ENTITY_NAMES.forEach((entity) => replayEntity(context, entity));
            if (!getPreference(context.db, HAS_SEEN_RESTORE)) {
                deleteWithdrawnSnapshotRecords(context.db);
            }
            setPreference(context, IS_REPLAY_DUE, false);
        });
    }
}
