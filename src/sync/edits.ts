import type { EntityName, RecordDraft, RecordOf, RecordPatch, ScoreRecord } from '../storage/entities';
import { findRecords, normalizeRecord, writeRecords } from '../storage/records';
import type { SyncContext } from './SyncContext';
import { enqueueRecords } from './outbox';

const RECORDING_FIELDS = [
    'audioBlobKey',
    'audioFileName',
    'audioOffsetMs',
    'measureTimesMs',
    'recordingMeasureOrder',
] as const;

// Larger than any number of alignment edits, so that realigning an old recording offline cannot undo a new one.
const NEW_RECORDING_VERSION_STEP = 10_000;

/** The server takes the recording fields with the higher `audioVersion`, so a stale rename cannot undo them. */
function computeAudioVersion(storedScore: ScoreRecord, editedScore: ScoreRecord): number {
    if (storedScore.audioBlobKey !== editedScore.audioBlobKey) {
        return storedScore.audioVersion + NEW_RECORDING_VERSION_STEP;
    }
    const hasChanged = RECORDING_FIELDS.some(
        (field) => JSON.stringify(storedScore[field]) !== JSON.stringify(editedScore[field]),
    );
    return storedScore.audioVersion + (hasChanged ? 1 : 0);
}

/** Pasted text can hold U+0000, which the server cannot store. */
function removeNullCharacters(edit: object): object {
    const json = JSON.stringify(edit);
    return json.includes('\\u0000')
        ? JSON.parse(json, (_key, value: unknown) => (typeof value === 'string' ? value.replaceAll('\0', '') : value))
        : edit;
}

function indexStoredRecords<Entity extends EntityName>(
    context: SyncContext,
    entity: Entity,
    ids: readonly string[],
): Map<string, RecordOf<Entity>> {
    return new Map(findRecords(context.db, entity, ids).map((record) => [record.id, record]));
}

function commitEdits<Entity extends EntityName>(
    context: SyncContext,
    entity: Entity,
    edits: readonly { id: string }[],
    storedRecords: ReadonlyMap<string, RecordOf<Entity>>,
): RecordOf<Entity>[] {
    const records = edits.map((edit) => {
        const storedRecord = storedRecords.get(edit.id);
        const updatedAt = context.clock.createTimestamp(storedRecord?.updatedAt);
        const record = normalizeRecord(entity, { ...removeNullCharacters(edit), updatedAt });
        return entity === 'score' && storedRecord
            ? { ...record, audioVersion: computeAudioVersion(storedRecord as ScoreRecord, record as ScoreRecord) }
            : record;
    });
    const newIds = new Set(edits.map((edit) => edit.id).filter((id) => !storedRecords.has(id)));
    context.runTransaction(() => {
        writeRecords(context, entity, records);
        enqueueRecords(context, entity, records, newIds);
    });
    return records;
}

/** Creates or replaces whole records and queues them for the server, in one transaction. */
export function saveRecords<Entity extends EntityName>(
    context: SyncContext,
    entity: Entity,
    drafts: readonly (RecordDraft<Entity> & { id: string })[],
): RecordOf<Entity>[] {
    const ids = drafts.map((draft) => draft.id);
    return commitEdits(context, entity, drafts, indexStoredRecords(context, entity, ids));
}

export function saveRecord<Entity extends EntityName>(
    context: SyncContext,
    entity: Entity,
    draft: RecordDraft<Entity> & { id: string },
): RecordOf<Entity> {
    return saveRecords(context, entity, [draft])[0];
}

/** Applies `patch` to each record. A field that is `undefined` keeps its value. Throws when an id has no record. */
export function updateRecords<Entity extends EntityName>(
    context: SyncContext,
    entity: Entity,
    ids: readonly string[],
    patch: RecordPatch<Entity>,
): RecordOf<Entity>[] {
    const storedRecords = indexStoredRecords(context, entity, ids);
    const changedFields = Object.fromEntries(Object.entries(patch).filter(([, value]) => value !== undefined));
    const edits = ids.map((id) => {
        const storedRecord = storedRecords.get(id);
        if (!storedRecord) {
            throw new Error(`update record entity=${entity} id=${id}: not found`);
        }
        return { ...storedRecord, ...changedFields, id };
    });
    return commitEdits(context, entity, edits, storedRecords);
}

export function updateRecord<Entity extends EntityName>(
    context: SyncContext,
    entity: Entity,
    id: string,
    patch: RecordPatch<Entity>,
): RecordOf<Entity> {
    return updateRecords(context, entity, [id], patch)[0];
}

function setDeleted(context: SyncContext, entity: EntityName, ids: readonly string[], deleted: boolean): void {
    const storedRecords = indexStoredRecords(context, entity, ids);
    const edits = [...storedRecords.values()]
        .filter((record) => record.deleted !== deleted)
        .map((record) => ({ ...record, deleted }));
    commitEdits(context, entity, edits, storedRecords);
}

/** Soft-deletes records. An id that is already deleted or has no record is skipped. */
export function deleteRecords(context: SyncContext, entity: EntityName, ids: readonly string[]): void {
    setDeleted(context, entity, ids, true);
}

/** Reverses a soft deletion. An id that is not deleted or has no record is skipped. */
export function restoreRecords(context: SyncContext, entity: EntityName, ids: readonly string[]): void {
    setDeleted(context, entity, ids, false);
}
