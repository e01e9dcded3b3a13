import { randomUUID } from 'node:crypto';
import type { EntityName, RecordDraft } from '../src/storage/entities';
import { getPracticeStateId } from '../src/sync/practiceStateId';

// Each builder returns a valid draft. `fields` holds the references, and whatever else the test is about.
type Fields<Entity extends EntityName, Reference extends keyof RecordDraft<Entity> = never> = Partial<
    RecordDraft<Entity>
> &
    Pick<RecordDraft<Entity>, Reference>;

export function draftFolder(ownerId: string, fields: Fields<'folder'> = {}): RecordDraft<'folder'> {
    return { id: randomUUID(), ownerId, name: 'Etudes', ...fields };
}

/** The score has no file, so a server answers `blob_missing`. `importTestScore` makes one that syncs. */
export function draftScore(ownerId: string, fields: Fields<'score'> = {}): RecordDraft<'score'> {
    return {
        id: randomUUID(),
        ownerId,
        title: 'Minuet',
        xmlBlobKey: randomUUID(),
        xmlHash: '0'.repeat(64),
        parts: ['Piano'],
        measureCount: 16,
        writtenTempoBpm: 120,
        ...fields,
    };
}

/** Shared when `fields` has a `workspaceId`. */
export function draftAnnotation(authorId: string, fields: Fields<'annotation', 'scoreId'>): RecordDraft<'annotation'> {
    return {
        id: randomUUID(),
        authorId,
        visibility: fields.workspaceId ? 'shared' : 'private',
        type: 'text',
        color: '#C62828',
        anchor: { part: 'P1', measure: 1, noteIndex: null, staffOffsetY: -2 },
        payload: { text: 'Breathe' },
        ...fields,
    };
}

export function draftWorkspace(ownerId: string, fields: Fields<'workspace'> = {}): RecordDraft<'workspace'> {
    return { id: randomUUID(), ownerId, name: 'Chamber choir', createdAt: new Date().toISOString(), ...fields };
}

export function draftInvite(
    inviteEmail: string,
    fields: Fields<'membership', 'workspaceId'>,
): RecordDraft<'membership'> {
    return { id: randomUUID(), inviteEmail, role: 'viewer', state: 'invited', ...fields };
}

export function draftShareLink(
    sharedBy: string,
    fields: Fields<'shareLink', 'workspaceId' | 'scoreId'>,
): RecordDraft<'shareLink'> {
    return { id: randomUUID(), sharedBy, sharedAt: new Date().toISOString(), ...fields };
}

export function draftSetlist(ownerId: string, fields: Fields<'setlist'> = {}): RecordDraft<'setlist'> {
    return { id: randomUUID(), ownerId, name: 'Spring concert', ...fields };
}

export function draftRehearsal(ownerId: string, fields: Fields<'rehearsal'> = {}): RecordDraft<'rehearsal'> {
    return { id: randomUUID(), ownerId, startsAt: '2030-05-04T17:30:00.000Z', durationMin: 90, ...fields };
}

export function draftPracticeState(
    userId: string,
    fields: Fields<'practiceState', 'scoreId'>,
): RecordDraft<'practiceState'> {
    return { id: getPracticeStateId(userId, fields.scoreId), userId, ...fields };
}
