import type { ApiSchemas, User } from '../../src/api/schemas';
import { canWrite, canWriteShareLink, findRole, getOwnerId } from './access';
import type { Entity, RecordTable, StoredEntry, WireEntry } from './recordTable';

export type Outcome = 'applied' | 'superseded' | ApiSchemas['OpErrorCode'];

export interface OpContext {
    readonly table: RecordTable;
    readonly user: User;
    ownsBlob(blobKey: string): boolean;
}

type Score = ApiSchemas['Score'];
type Membership = ApiSchemas['Membership'];

const MAX_CLOCK_LEAD_MS = 60_000;
const FILE_FIELDS = [
    'version',
    'xmlBlobKey',
    'xmlHash',
    'xmlFileName',
    'parts',
    'measureCount',
    'writtenTempoBpm',
    'lyricsText',
    'durationMs',
    'measureMappings',
] as const;
const RECORDING_FIELDS = [
    'audioVersion',
    'audioBlobKey',
    'audioFileName',
    'audioOffsetMs',
    'measureTimesMs',
    'recordingMeasureOrder',
] as const;
const REFERENCE_FIELDS: Readonly<Record<string, Entity>> = {
    parentId: 'folder',
    folderId: 'folder',
    scoreId: 'score',
    workspaceId: 'workspace',
    setlistId: 'setlist',
};

function toEntry(op: ApiSchemas['Op'], changes: object = {}): WireEntry {
    return { entity: op.entity, record: { ...op.body, ...changes } } as WireEntry;
}

/** The stored record that the op addresses, by its id or by its natural key. */
export function findTarget(table: RecordTable, op: ApiSchemas['Op']): StoredEntry | undefined {
    const { entity, record } = toEntry(op);
    const hasSameKey = (other: WireEntry): boolean =>
        (entity === 'membership' &&
            other.entity === entity &&
            other.record.workspaceId === record.workspaceId &&
            other.record.inviteEmail === record.inviteEmail.trim().toLowerCase()) ||
        (entity === 'shareLink' &&
            other.entity === entity &&
            other.record.workspaceId === record.workspaceId &&
            other.record.scoreId === record.scoreId);
    const foldedId = table.listEntries().find(hasSameKey)?.record.id ?? '';
    return table.findEntry(entity, op.entityId) ?? table.findEntry(entity, foldedId);
}

function clampTime(updatedAt: string, stored: StoredEntry | undefined): string {
    const isAhead = Date.parse(updatedAt) > Date.now() + MAX_CLOCK_LEAD_MS;
    const earliestMs = stored ? Date.parse(stored.entry.record.updatedAt) + 1 : 0;
    return isAhead ? new Date(Math.max(Date.now(), earliestMs)).toISOString() : updatedAt;
}

function hasMissingReference(table: RecordTable, { record }: WireEntry): boolean {
    return Object.entries(record).some(
        ([field, id]) => field in REFERENCE_FIELDS && id !== null && !table.findEntry(REFERENCE_FIELDS[field], id),
    );
}

function createsFolderCycle(table: RecordTable, folder: ApiSchemas['Folder']): boolean {
    let ancestor = table.findRecord('folder', folder.parentId);
    while (ancestor && ancestor.id !== folder.id) {
        ancestor = table.findRecord('folder', ancestor.parentId);
    }
    return ancestor !== undefined;
}

function pickFields(score: Score, fields: readonly (keyof Score)[]): Partial<Score> {
    return Object.fromEntries(fields.map((field) => [field, score[field]]));
}

function mergeScore(stored: Score, incoming: Score, isNewer: boolean): Score {
    const winner = isNewer ? incoming : stored;
    const audioLead = (incoming.audioVersion ?? 0) - (stored.audioVersion ?? 0);
    const recordingSource = audioLead > 0 ? incoming : stored;
    return {
        ...winner,
        ...pickFields(incoming.version > stored.version ? incoming : stored, FILE_FIELDS),
        ...pickFields(audioLead === 0 ? winner : recordingSource, RECORDING_FIELDS),
    };
}

function endMembership(table: RecordTable, member: Membership, updatedAt: string): void {
    const latest = updatedAt > member.updatedAt ? updatedAt : member.updatedAt;
    table.putEntry({ entity: 'membership', record: { ...member, state: 'left', updatedAt: latest } });
    for (const link of table.listRecords('shareLink')) {
        if (link.workspaceId === member.workspaceId && link.sharedBy === member.userId) {
            table.putEntry({ entity: 'shareLink', record: { ...link, deleted: true } });
        }
    }
}

function applyMembership({ table, user }: OpContext, incoming: Membership, isNewer: boolean): Outcome {
    const stored = table.findRecord('membership', incoming.id);
    const isOwner = findRole(table, incoming.workspaceId, user.id) === 'owner';
    const isLeaving = incoming.state === 'left' || incoming.deleted;
    if (stored?.role === 'owner') {
        return isOwner && isLeaving ? 'owner_cannot_leave' : 'forbidden';
    }
    if (stored && isLeaving && (isOwner || stored.userId === user.id)) {
        endMembership(table, stored, incoming.updatedAt);
        return 'applied';
    }
    if (!isOwner || incoming.role === 'owner') {
        return 'forbidden';
    }
    const isInvite = !stored || stored.state === 'left';
    const isExplicitInvite = incoming.state === 'invited' && (incoming.invitedAt ?? '~') > (stored?.invitedAt ?? '');
    if (!isNewer || (stored?.state === 'left' && !isExplicitInvite)) {
        return 'superseded';
    }
    const inviteEmail = incoming.inviteEmail.trim().toLowerCase();
    const record: Membership = isInvite
        ? { ...incoming, inviteEmail, userId: null, displayName: '', state: isLeaving ? 'left' : 'invited' }
        : { ...stored, role: incoming.role, updatedAt: incoming.updatedAt };
    table.putEntry({ entity: 'membership', record: { ...record, deleted: false } });
    return 'applied';
}

function isPermitted({ table, user }: OpContext, incoming: WireEntry, stored: WireEntry | undefined): boolean {
    if (incoming.entity === 'shareLink') {
        return canWriteShareLink(table, incoming.record, user.id);
    }
    const ownerId = stored ? getOwnerId(stored) : user.id;
    const entries = stored ? [stored, incoming] : [incoming];
    return getOwnerId(incoming) === ownerId && entries.every((entry) => canWrite(table, entry, user.id));
}

function addOwnerMembership({ table, user }: OpContext, { id, updatedAt }: ApiSchemas['Workspace']): void {
    const identity = { userId: user.id, inviteEmail: user.email, displayName: user.displayName };
    table.putEntry({
        entity: 'membership',
        record: { ...identity, id, workspaceId: id, role: 'owner', state: 'active', updatedAt, deleted: false },
    });
}

function applyScore(context: OpContext, opId: string, incoming: Score, isNewer: boolean): Outcome {
    const stored = context.table.findRecord('score', incoming.id);
    const record = stored ? mergeScore(stored, incoming, isNewer) : incoming;
    if (![record.xmlBlobKey, record.audioBlobKey].every((key) => key === null || context.ownsBlob(key))) {
        return 'blob_missing';
    }
    if (!isNewer && record.version === stored?.version && record.audioVersion === stored.audioVersion) {
        return 'superseded';
    }
    context.table.putEntry({ entity: 'score', record }, opId);
    return 'applied';
}

export function applyOp(context: OpContext, op: ApiSchemas['Op']): Outcome {
    const { table } = context;
    if (op.body.id !== op.entityId || ('name' in op.body && op.body.name === '')) {
        return 'invalid_record';
    }
    const stored = findTarget(table, op);
    const previous = stored?.entry.record;
    const updatedAt = clampTime(op.body.updatedAt, stored);
    const deleted = op.body.deleted || op.op === 'delete';
    const incoming = toEntry(
        { ...op, body: { ...previous, ...op.body } },
        { id: previous?.id ?? op.entityId, updatedAt, deleted },
    );
    const isNewer = !stored || `${updatedAt}/${op.id}` > `${stored.entry.record.updatedAt}/${stored.opId}`;
    if (hasMissingReference(table, incoming)) {
        return 'missing_dependency';
    }
    if (incoming.entity === 'membership') {
        return applyMembership(context, incoming.record, isNewer);
    }
    if (!isPermitted(context, incoming, stored?.entry)) {
        return 'forbidden';
    }
    if (incoming.entity === 'score') {
        return applyScore(context, op.id, incoming.record, isNewer);
    }
    if (!isNewer) {
        return 'superseded';
    }
    if (incoming.entity === 'folder' && createsFolderCycle(table, incoming.record)) {
        return 'folder_cycle';
    }
    if (incoming.entity === 'workspace' && !stored) {
        addOwnerMembership(context, incoming.record);
    }
    table.putEntry(incoming, op.id);
    return 'applied';
}
