import { and, eq, or, sql } from 'drizzle-orm';
import { localFiles, scores } from '../../storage/schema';
import type { SyncContext } from '../SyncContext';
import { updateRecord } from '../edits';
import { addNotice } from '../notices';
import { IS_CURRENT_FILE, updateLocalFile, updateLocalFiles } from './localFiles';

const IS_AWAITING_SETTLEMENT = and(
    eq(localFiles.uploadState, 'uploaded'),
    sql`local_files.score_id not in (select entity_id from outbox_ops)`,
);

/**
 * Compares each uploaded file with its score, once that record has no op queued. Call it right after a complete pull:
 * naming a recording edits the whole record, which must not undo a change from another device.
 */
export function settleUploadedFiles(context: SyncContext): void {
    context.runTransaction(() => {
        const isSettled = or(IS_CURRENT_FILE, eq(localFiles.isResent, true));
        updateLocalFiles(context, and(IS_AWAITING_SETTLEMENT, isSettled), { uploadState: null });
        const unnamedUploads = context.db
            .select({ file: localFiles, score: scores })
            .from(localFiles)
            .innerJoin(scores, eq(scores.id, localFiles.scoreId))
            .where(IS_AWAITING_SETTLEMENT)
            .all();
        for (const { file, score } of unnamedUploads) {
            if (file.kind === 'audio') {
                updateRecord(context, 'score', score.id, { audioBlobKey: file.blobKey, audioFileName: file.fileName });
            } else {
                addNotice(context, 'fileSuperseded', { entity: 'score', record: score }, null);
                updateLocalFile(context, file.blobKey, { uploadState: null });
            }
        }
    });
}
