import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../storage/database';
import type { EntityRecord, MembershipRecord, ScoreRecord, SyncedRecord } from '../../storage/entities';
import type { SyncContext } from '../SyncContext';
import { getShareKey } from '../pushBatch';

/** What the user's replays can build on: the records that are on the server, or queued for it. */
export interface ReplayScope {
    readonly userId: string;
    readonly ownedWorkspaceIds: ReadonlySet<string>;
    readonly editableWorkspaceIds: ReadonlySet<string>;
    readonly scoreIds: ReadonlySet<string>;
    readonly shareKeys: ReadonlySet<string>;
    readonly missingSetlistIds: ReadonlySet<string>;
    /** The files that this device can upload. */
    readonly blobKeys: ReadonlySet<string>;
}

const NO_RECORDING = {
    audioVersion: 0,
    audioBlobKey: null,
    audioFileName: null,
    audioOffsetMs: 0,
    measureTimesMs: null,
    recordingMeasureOrder: null,
};

function selectKeys(db: Database, query: SQL): Set<string> {
    return new Set(db.values<[string]>(query).flat());
}

export function readReplayScope({ db, userId }: SyncContext): ReplayScope {
    const ownedWorkspaces = sql`select id from workspaces where owner_id = ${userId} and not deleted`;
    const editedWorkspaces = sql`
        select workspace_id from memberships where user_id = ${userId} and state = 'active' and role = 'editor'
    `;
    const shares = db.values<[string, string]>(sql`select workspace_id, score_id from share_links where not deleted`);
    return {
        userId,
        ownedWorkspaceIds: selectKeys(db, ownedWorkspaces),
        editableWorkspaceIds: selectKeys(db, sql`${ownedWorkspaces} union ${editedWorkspaces}`),
        scoreIds: selectKeys(db, sql`select id from scores`),
        shareKeys: new Set(shares.map(([workspaceId, scoreId]) => getShareKey(workspaceId, scoreId))),
        missingSetlistIds: selectKeys(
            db,
            sql`select entity_id from snapshot_records where entity = 'setlist' and server_body is null`,
        ),
        blobKeys: selectKeys(db, sql`select blob_key from local_files where state = 'ready'`),
    };
}

/** True for the user's own records, and for the memberships that the user manages. */
export function isOwnRecord(scope: ReplayScope, { entity, record }: EntityRecord): boolean {
    switch (entity) {
        case 'membership':
            return scope.ownedWorkspaceIds.has(record.workspaceId);
        case 'shareLink':
            return record.sharedBy === scope.userId;
        case 'annotation':
            return record.authorId === scope.userId;
        case 'practiceState':
            return record.userId === scope.userId;
        default:
            return record.ownerId === scope.userId;
    }
}

function getWorkspaceId(record: SyncedRecord | null): string | null {
    return record && 'workspaceId' in record ? record.workspaceId : null;
}

/** Owners and editors change a record inside its workspace. Only the record's owner creates or moves it. */
function canWriteMovableRecord(scope: ReplayScope, copy: EntityRecord, serverRecord: SyncedRecord | null): boolean {
    const workspaceIds = [getWorkspaceId(copy.record), getWorkspaceId(serverRecord)];
    const staysInWorkspace = workspaceIds[0] !== null && workspaceIds[0] === workspaceIds[1];
    const canEditBoth = workspaceIds.every((id) => id === null || scope.editableWorkspaceIds.has(id));
    return canEditBoth && (staysInWorkspace || isOwnRecord(scope, copy));
}

function canReplay(scope: ReplayScope, copy: EntityRecord, serverRecord: SyncedRecord | null): boolean {
    const { entity, record } = copy;
    const isOwn = isOwnRecord(scope, copy);
    switch (entity) {
        case 'workspace':
        case 'folder':
        case 'score':
            return isOwn;
        case 'membership':
            // An invite is never replayed: this device may have missed the removal that followed it.
            return isOwn && serverRecord !== null && (serverRecord as MembershipRecord).state !== 'left';
        case 'shareLink':
            return record.deleted && serverRecord
                ? isOwn || scope.ownedWorkspaceIds.has(record.workspaceId)
                : isOwn && scope.editableWorkspaceIds.has(record.workspaceId) && scope.scoreIds.has(record.scoreId);
        case 'annotation': {
            const hasScore = record.workspaceId
                ? scope.shareKeys.has(getShareKey(record.workspaceId, record.scoreId))
                : scope.scoreIds.has(record.scoreId);
            return hasScore && canWriteMovableRecord(scope, copy, serverRecord);
        }
        case 'setlist':
            return canWriteMovableRecord(scope, copy, serverRecord);
        case 'rehearsal':
            return (
                !scope.missingSetlistIds.has(record.setlistId ?? '') && canWriteMovableRecord(scope, copy, serverRecord)
            );
        case 'practiceState':
            return isOwn && scope.scoreIds.has(record.scoreId);
    }
}

/** Takes the server's file or recording in place of one that neither side holds, so that the other fields still sync. */
function omitMissingFiles(scope: ReplayScope, copy: ScoreRecord, serverScore: ScoreRecord | null): ScoreRecord | null {
    const isAvailable = (blobKey: string | null): boolean =>
        blobKey === null ||
        scope.blobKeys.has(blobKey) ||
        [serverScore?.xmlBlobKey, serverScore?.audioBlobKey].includes(blobKey);
    if (!isAvailable(copy.xmlBlobKey)) {
        const { folderId, title, composer, tags, updatedAt, deleted } = copy;
        return serverScore && { ...serverScore, folderId, title, composer, tags, updatedAt, deleted };
    }
    if (!isAvailable(copy.audioBlobKey)) {
        const source = serverScore ?? NO_RECORDING;
        const fields = Object.keys(NO_RECORDING) as (keyof typeof NO_RECORDING)[];
        return { ...copy, ...Object.fromEntries(fields.map((field) => [field, source[field]])) };
    }
    return copy;
}

/** The body that sends `copy` again, or null while the server would refuse it from this device. */
export function buildReplayBody(
    scope: ReplayScope,
    copy: EntityRecord,
    serverRecord: SyncedRecord | null,
): SyncedRecord | null {
    if (!canReplay(scope, copy, serverRecord)) {
        return null;
    }
    return copy.entity === 'score'
        ? omitMissingFiles(scope, copy.record, serverRecord as ScoreRecord | null)
        : copy.record;
}
