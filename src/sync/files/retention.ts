import { subDays } from 'date-fns/subDays';
import { and, eq, isNull, lt, not, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../storage/database';
import { getPreference } from '../../storage/preferences';
import { localFiles } from '../../storage/schema';
import type { SyncContext } from '../SyncContext';
import { getAreaPath, getBlobDirectoryPath } from './filePaths';
import { KEEP_ALL_OFFLINE } from './filePreferences';
import { deleteLocalFiles, IS_CURRENT_FILE, updateLocalFiles } from './localFiles';

const RETENTION_DAYS = 30;

function getRetentionStart(): string {
    return subDays(new Date(), RETENTION_DAYS).toISOString();
}

/** A subquery for the ids of the scores whose files belong on this device. */
function selectRetainedScoreIds(db: Database): SQL {
    if (getPreference(db, KEEP_ALL_OFFLINE)) {
        return sql`select id from scores`;
    }
    return sql`
        select score_id from score_states where keep_offline or last_opened_at >= ${getRetentionStart()}
        union select item.value ->> 'scoreId' from setlists, json_each(setlists.items) item where not deleted
        union select item.value ->> 'scoreId' from rehearsals, json_each(rehearsals.items) item
            where not deleted and starts_at >= ${getRetentionStart()}
    `;
}

/** Queues a download for each file that a retained score lacks, the most recently opened first. */
export function queueRetainedDownloads(context: SyncContext): void {
    const queuedFiles = context.db.all<{ scoreId: string }>(sql`
        with score_files as (
            select xml_blob_key as blob_key, id, 'xml' as kind, xml_file_name as file_name from scores where not deleted
            union all
            select audio_blob_key, id, 'audio', coalesce(audio_file_name, '') from scores
            where not deleted and audio_blob_key is not null
        )
        insert or ignore into local_files (blob_key, score_id, kind, file_name, state)
        select blob_key, id, kind, file_name, 'none' from score_files left join score_states on score_id = id
        where blob_key not in (select blob_key from local_files) and id in (${selectRetainedScoreIds(context.db)})
        order by last_opened_at desc
        returning score_id as scoreId
    `);
    context.notifyChange(
        'localFile',
        queuedFiles.map((file) => file.scoreId),
    );
}

/** Deletes the files of scores that left the device, replaced recordings, and downloads that are no longer needed. */
export function deleteRevokedFiles(context: SyncContext): void {
    const hasNoScore = sql`local_files.score_id not in (select id from scores)`;
    // An open viewer reads the model of a replaced score file lazily, so that file stays until `evictFiles`.
    const isUnused = or(eq(localFiles.kind, 'audio'), not(eq(localFiles.state, 'ready')));
    deleteLocalFiles(context, or(hasNoScore, and(isNull(localFiles.uploadState), isUnused, not(IS_CURRENT_FILE))));
    context.db.run(sql`delete from score_states where score_id not in (select id from scores)`);
}

/** Deletes replaced files and those past retention. Never a file that the server may still need from this device. */
export function evictFiles(context: SyncContext): void {
    const isExpired = and(
        sql`local_files.score_id not in (${selectRetainedScoreIds(context.db)})`,
        or(isNull(localFiles.addedAt), lt(localFiles.addedAt, getRetentionStart())),
    );
    const isOnServer = and(
        isNull(localFiles.uploadState),
        sql`local_files.score_id not in (select entity_id from outbox_ops)`,
    );
    deleteLocalFiles(context, and(isOnServer, or(isExpired, not(IS_CURRENT_FILE))));
}

/** Cleans up after transfers and imports that the previous run did not finish. Call it before any new one starts. */
export function recoverFiles(context: SyncContext): void {
    updateLocalFiles(context, eq(localFiles.state, 'downloading'), { state: 'none' });
    context.files.delete(getAreaPath(context, 'temporary'));
    const rows = context.db.values<[string]>(sql`select blob_key from local_files`);
    const knownKeys = new Set(rows.flat());
    for (const area of ['xml', 'audio', 'pitched'] as const) {
        const orphanedKeys = context.files.listNames(getAreaPath(context, area)).filter((key) => !knownKeys.has(key));
        orphanedKeys.forEach((blobKey) => context.files.delete(getBlobDirectoryPath(context, area, blobKey)));
    }
}
