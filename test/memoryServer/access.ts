import type { ApiSchemas } from '../../src/api/schemas';
import type { RecordTable, WireEntry } from './recordTable';

type Role = ApiSchemas['MembershipRole'];

export function getOwnerId({ entity, record }: WireEntry): string | null {
    switch (entity) {
        case 'annotation':
            return record.authorId;
        case 'shareLink':
            return record.sharedBy;
        case 'membership':
        case 'practiceState':
            return record.userId;
        default:
            return record.ownerId;
    }
}

export function findRole(table: RecordTable, workspaceId: string | null, userId: string): Role | undefined {
    if (table.findRecord('workspace', workspaceId)?.deleted !== false) {
        return undefined;
    }
    return table
        .listRecords('membership')
        .find((member) => member.workspaceId === workspaceId && member.userId === userId && member.state === 'active')
        ?.role;
}

function canEditWorkspace(table: RecordTable, workspaceId: string | null, userId: string): boolean {
    const role = findRole(table, workspaceId, userId);
    return role === 'owner' || role === 'editor';
}

function listShareWorkspaceIds(table: RecordTable, scoreId: string): (string | null)[] {
    const links = table.findRecord('score', scoreId)?.deleted === false ? table.listRecords('shareLink') : [];
    return links.filter((link) => link.scoreId === scoreId && !link.deleted).map((link) => link.workspaceId);
}

function canRead(table: RecordTable, entry: WireEntry, userId: string): boolean {
    const { entity, record } = entry;
    const isOwner = getOwnerId(entry) === userId;
    const isMember = (workspaceId: string | null): boolean => findRole(table, workspaceId, userId) !== undefined;
    switch (entity) {
        case 'folder':
        case 'practiceState':
            return isOwner;
        case 'score':
            return isOwner || listShareWorkspaceIds(table, record.id).some(isMember);
        case 'annotation':
            return record.workspaceId === null
                ? isOwner
                : isMember(record.workspaceId) &&
                      listShareWorkspaceIds(table, record.scoreId).includes(record.workspaceId);
        case 'workspace':
            return isOwner || isMember(record.id);
        case 'membership':
            return isMember(record.workspaceId);
        case 'shareLink':
            return isMember(record.workspaceId) && table.findRecord('score', record.scoreId)?.deleted === false;
        case 'setlist':
        case 'rehearsal':
            return record.workspaceId === null ? isOwner : isMember(record.workspaceId);
    }
}

/** The record as the user may see it, or null. */
export function viewRecord(table: RecordTable, entry: WireEntry, userId: string): WireEntry['record'] | null {
    if (!canRead(table, entry, userId)) {
        return null;
    }
    const { entity, record } = entry;
    if (entity === 'score' && record.ownerId !== userId) {
        return { ...record, folderId: null };
    }
    const hidesAddress =
        entity === 'membership' && record.userId !== userId && findRole(table, record.workspaceId, userId) !== 'owner';
    return hidesAddress ? { ...record, inviteEmail: '' } : record;
}

/** Asked of both the stored record and the new one. Memberships have their own rules. */
export function canWrite(table: RecordTable, entry: WireEntry, userId: string): boolean {
    const { entity, record } = entry;
    const isOwner = getOwnerId(entry) === userId;
    switch (entity) {
        case 'annotation':
            return record.workspaceId === null
                ? isOwner
                : canEditWorkspace(table, record.workspaceId, userId) && canRead(table, entry, userId);
        case 'setlist':
        case 'rehearsal':
            return record.workspaceId === null ? isOwner : canEditWorkspace(table, record.workspaceId, userId);
        default:
            return isOwner;
    }
}

export function canWriteShareLink(table: RecordTable, link: ApiSchemas['ShareLink'], userId: string): boolean {
    const ownsScore = table.findRecord('score', link.scoreId)?.ownerId === userId;
    const role = findRole(table, link.workspaceId, userId);
    if (link.deleted) {
        return role === 'owner' || (ownsScore && role !== undefined);
    }
    return ownsScore && canEditWorkspace(table, link.workspaceId, userId);
}
