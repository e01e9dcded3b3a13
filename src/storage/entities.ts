import {
    annotations,
    folders,
    memberships,
    practiceStates,
    rehearsals,
    scores,
    setlists,
    shareLinks,
    workspaces,
} from './schema/recordTables';

/** In dependency order: a record refers only to its own entity and to earlier ones. */
export const ENTITY_TABLES = {
    workspace: workspaces,
    membership: memberships,
    folder: folders,
    score: scores,
    shareLink: shareLinks,
    annotation: annotations,
    setlist: setlists,
    rehearsal: rehearsals,
    practiceState: practiceStates,
};

export type EntityName = keyof typeof ENTITY_TABLES;

export const ENTITY_NAMES = Object.keys(ENTITY_TABLES) as EntityName[];

export type RecordOf<Entity extends EntityName> = (typeof ENTITY_TABLES)[Entity]['$inferSelect'];

/** A record to save. Nullable fields and fields with a default may be omitted. */
export type RecordDraft<Entity extends EntityName> = Omit<(typeof ENTITY_TABLES)[Entity]['$inferInsert'], 'updatedAt'>;

export type RecordPatch<Entity extends EntityName> = Partial<Omit<RecordOf<Entity>, 'id' | 'updatedAt'>>;

export type SyncedRecord = RecordOf<EntityName>;

/** A record together with its entity, so that checking `entity` narrows `record`. */
export type EntityRecord = { [Entity in EntityName]: { entity: Entity; record: RecordOf<Entity> } }[EntityName];

export type FolderRecord = RecordOf<'folder'>;
export type ScoreRecord = RecordOf<'score'>;
export type AnnotationRecord = RecordOf<'annotation'>;
export type WorkspaceRecord = RecordOf<'workspace'>;
export type MembershipRecord = RecordOf<'membership'>;
export type ShareLinkRecord = RecordOf<'shareLink'>;
export type SetlistRecord = RecordOf<'setlist'>;
export type RehearsalRecord = RecordOf<'rehearsal'>;
export type PracticeStateRecord = RecordOf<'practiceState'>;
