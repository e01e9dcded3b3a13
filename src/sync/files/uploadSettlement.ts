import { and, eq, sql } from 'drizzle-orm';
import { localFiles, scores } from '../../storage/schema';
import type { SyncContext } from '../SyncContext';
import { updateRecord } from '../edits';
import { addNotice } from '../notices';
import { updateLocalFile } from './localFiles';

/**
 * Compares each uploaded file with its score, once that record has no op queued. Call it right after a complete pull:
 * naming a recording edits the whole record, which must not undo a change from another device.
 */
export function settleUploadedFiles(context: SyncContext): void {
    const uploads = context.db
        .select({ file: localFiles, score: scores })
        .from(localFiles)
        .innerJoin(scores, eq(scores.id, localFiles.scoreId))
        .where(and(eq(localFiles.uploadState, 'uploaded'), sql`${scores.id} not in (select entity_id from outbox_ops)`))
        .all();
    if (uploads.length === 0) {
        return;
    }
    context.runTransaction(() => {
        for (const { file, score } of uploads) {
            if (file.kind === 'audio' && score.audioBlobKey !== file.blobKey) {
                updateRecord(context, 'score', score.id, { audioBlobKey: file.blobKey, audioFileName: file.fileName });
                continue;
            }
            if (file.kind === 'xml' && score.xmlBlobKey !== file.blobKey) {
                addNotice(context, 'fileSuperseded', { entity: 'score', record: score }, null);
            }
            updateLocalFile(context, file.blobKey, { uploadState: null });
        }
    });
}
