import { v4 as createUuid } from 'uuid';
import { createAuthorizationHeaders } from '../../api/ApiClient';
import { createNetworkError, createResponseError } from '../../api/ApiError';
import type { TransferOptions, UploadResponse } from '../../device/files';
import { findRecord } from '../../storage/records';
import type { SyncContext } from '../SyncContext';
import { SyncError } from '../syncErrors';
import { getAreaPath, getAudioExtension, getLocalFilePath } from './filePaths';
import type { FileIdentity } from './localFiles';

// A 200 MB recording may take any time, so a transfer times out only when it stops making progress.
const STALL_TIMEOUT_MS = 60_000;

export interface TransferControl {
    readonly signal?: AbortSignal;
    readonly onProgress?: TransferOptions['onProgress'];
}

function getContentType({ kind, fileName }: Pick<FileIdentity, 'kind' | 'fileName'>): string {
    if (kind === 'audio') {
        return getAudioExtension(fileName) === 'm4a' ? 'audio/mp4' : 'audio/mpeg';
    }
    return /\.mxl$/i.test(fileName) ? 'application/vnd.recordare.musicxml' : 'application/vnd.recordare.musicxml+xml';
}

async function runTransfer(
    context: SyncContext,
    url: string,
    { signal, onProgress }: TransferControl,
    transfer: (options: TransferOptions) => Promise<UploadResponse>,
): Promise<void> {
    const token = context.api.getToken();
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    let stallTimer = setTimeout(abort, STALL_TIMEOUT_MS);
    signal?.addEventListener('abort', abort);
    const reportProgress = (transferredBytes: number, totalBytes: number): void => {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abort, STALL_TIMEOUT_MS);
        onProgress?.(transferredBytes, totalBytes);
    };
    try {
        const headers = createAuthorizationHeaders(token);
        const response = await transfer({ url, headers, signal: controller.signal, onProgress: reportProgress }).catch(
            (error: unknown) => Promise.reject(createNetworkError(`transfer url=${url}`, error)),
        );
        if (response.status === 401) {
            context.api.reportUnauthorized(token);
        }
        if (response.status >= 300) {
            throw createResponseError(`transfer url=${url}`, response.status, response.body);
        }
    } finally {
        clearTimeout(stallTimer);
        signal?.removeEventListener('abort', abort);
    }
}

export function uploadFile(context: SyncContext, file: FileIdentity, control: TransferControl): Promise<void> {
    return runTransfer(context, context.api.getBlobUrl(file.blobKey), control, (options) =>
        context.files.upload(getLocalFilePath(context, file), {
            ...options,
            headers: { ...options.headers, 'Content-Type': getContentType(file) },
        }),
    );
}

/** Downloads under a temporary name, so that `path` is either absent or complete. */
export async function downloadToPath(
    context: SyncContext,
    { url, path, expectedHash }: { readonly url: string; readonly path: string; readonly expectedHash?: string },
    control: TransferControl,
): Promise<void> {
    const temporaryPath = `${getAreaPath(context, 'temporary')}/${createUuid()}`;
    try {
        await runTransfer(context, url, control, async (options) => ({
            status: await context.files.download(temporaryPath, options),
            body: '',
        }));
        if (expectedHash !== undefined) {
            const hash = await context.computeSha256(await context.files.readBytes(temporaryPath));
            if (hash !== expectedHash) {
                throw new SyncError('hash_mismatch', `download url=${url}: sha256=${hash} expected=${expectedHash}`);
            }
        }
        await context.files.move(temporaryPath, path);
    } catch (error) {
        context.files.delete(temporaryPath);
        throw error;
    }
}

export function downloadFile(context: SyncContext, file: FileIdentity, control: TransferControl): Promise<void> {
    const url = context.api.getBlobUrl(file.blobKey);
    const expectedHash = file.kind === 'xml' ? findRecord(context.db, 'score', file.scoreId)?.xmlHash : undefined;
    return downloadToPath(context, { url, path: getLocalFilePath(context, file), expectedHash }, control);
}
