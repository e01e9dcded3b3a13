import type { ApiSchemas } from '../../api/schemas';
import { findRecords } from '../../storage/records';
import type { SyncContext } from '../SyncContext';
import type { RemoteChange } from '../remoteChanges';
import { getErrorCode } from '../syncErrors';
import { downloadToPath } from './blobTransfers';
import { getLocalFilePath } from './filePaths';
import { findLocalFile, type FileIdentity } from './localFiles';

/** The pulled scores that are readable on this device now, and whose new file is not here. */
function listReplacedScores({ db }: SyncContext, changes: readonly RemoteChange[]): ApiSchemas['Score'][] {
    const pulledScores = new Map(
        changes.flatMap(({ entity, entityId, record }) =>
            entity === 'score' && record ? [[entityId, record as ApiSchemas['Score']] as const] : [],
        ),
    );
    if (pulledScores.size === 0) {
        return [];
    }
    return findRecords(db, 'score', [...pulledScores.keys()]).flatMap(({ id, xmlBlobKey }) => {
        const pulledScore = pulledScores.get(id);
        const isReplaced =
            pulledScore !== undefined &&
            pulledScore.xmlBlobKey !== xmlBlobKey &&
            findLocalFile(db, xmlBlobKey)?.state === 'ready' &&
            !findLocalFile(db, pulledScore.xmlBlobKey);
        return isReplaced ? [pulledScore] : [];
    });
}

/**
 * Downloads replaced score files before their page is stored, and returns those that arrived. A connection that drops
 * in between would otherwise leave a record whose file is missing, in place of a score that was readable offline.
 */
export async function downloadReplacedFiles(
    context: SyncContext,
    changes: readonly RemoteChange[],
    signal: AbortSignal,
): Promise<FileIdentity[]> {
    // By blob key, because two scores may name one file.
    const downloadedFiles = new Map<string, FileIdentity>();
    for (const { id, xmlBlobKey, xmlHash, xmlFileName = '' } of listReplacedScores(context, changes)) {
        const file: FileIdentity = { blobKey: xmlBlobKey, scoreId: id, kind: 'xml', fileName: xmlFileName };
        const path = getLocalFilePath(context, file);
        try {
            if (!context.files.exists(path)) {
                const url = context.api.getBlobUrl(xmlBlobKey);
                await downloadToPath(context, { url, path, expectedHash: xmlHash }, { signal });
            }
            downloadedFiles.set(xmlBlobKey, file);
        } catch (error) {
            // Any other failure could last, and one file must not stop every pull. The transfer queue retries it.
            if (getErrorCode(error) === 'network_error') {
                throw error;
            }
        }
    }
    return [...downloadedFiles.values()];
}
