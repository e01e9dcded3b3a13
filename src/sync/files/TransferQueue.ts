import { getPreference } from '../../storage/preferences';
import type { SyncContext } from '../SyncContext';
import { computeRetryDelayMs } from '../retryPolicy';
import { getErrorCode, SyncError, type SyncErrorCode } from '../syncErrors';
import type { SyncStatusStore, TransferProgress } from '../syncStatus';
import { getBlobDirectoryPath, getLocalFilePath } from './filePaths';
import { AUDIO_ON_WIFI_ONLY } from './filePreferences';
import { findLocalFile, insertLocalFile, resetTransferRetries, type FileIdentity, type LocalFile } from './localFiles';
import {
    findNextTransfer,
    findNextTransferAttemptMs,
    LANE_CONCURRENCY,
    TRANSFER_RUNNERS,
    type TransferDirection,
} from './transferLanes';

// These would fail the next file too, so they pause the whole queue instead of using up every file's tries.
const QUEUE_ERROR_CODES: readonly SyncErrorCode[] = [
    'network_error',
    'unavailable',
    'rate_limited',
    'disk_full',
    'unexpected_error',
];

interface ActiveTransfer {
    readonly controller: AbortController;
    readonly completion: Promise<void>;
    progress: TransferProgress;
}

/** Uploads and downloads the files listed in `local_files`, which is the queue and so survives a restart. */
export class TransferQueue {
    private readonly activeTransfers = new Map<string, ActiveTransfer>();
    private isConnected = false;
    private isMetered = false;
    private queueFailureCount = 0;
    private isBackingOff = false;
    private retryTimer: ReturnType<typeof setTimeout> | undefined;

    constructor(
        private readonly context: SyncContext,
        private readonly status: SyncStatusStore,
        private readonly onTransferred: (direction: TransferDirection) => void,
    ) {}

    setConnection(isConnected: boolean, isMetered: boolean): void {
        this.isConnected = isConnected;
        this.isMetered = isMetered;
        for (const { controller, progress } of this.activeTransfers.values()) {
            if (this.findBlockingReason(progress.kind)) {
                controller.abort();
            }
        }
        if (!isConnected) {
            clearTimeout(this.retryTimer);
            this.isBackingOff = false;
        }
    }

    retryNow(): void {
        this.isBackingOff = false;
        resetTransferRetries(this.context);
        this.startDueTransfers();
    }

    startDueTransfers(): void {
        if (!this.isConnected || this.isBackingOff) {
            return;
        }
        const startMs = Date.now();
        for (const kind of ['xml', 'audio'] as const) {
            this.fillLane('upload', kind);
            this.fillLane('download', kind);
        }
        clearTimeout(this.retryTimer);
        const nextAttemptMs = findNextTransferAttemptMs(this.context.db, startMs);
        if (nextAttemptMs !== null) {
            this.retryTimer = setTimeout(() => this.startDueTransfers(), nextAttemptMs - startMs);
        }
    }

    /** Resolves with the file's path. A download that is needed starts at once, ahead of the queue and its limits. */
    async ensureFile(identity: FileIdentity): Promise<string> {
        const path = getLocalFilePath(this.context, identity);
        const file = findLocalFile(this.context.db, identity.blobKey);
        if (file?.state === 'ready' && this.context.files.exists(path)) {
            return path;
        }
        this.assertCanTransfer(identity.kind);
        const queuedFile = file ?? insertLocalFile(this.context, { ...identity, state: 'none' });
        await (this.activeTransfers.get(identity.blobKey)?.completion ?? this.startTransfer('download', queuedFile));
        return path;
    }

    assertCanTransfer(kind: LocalFile['kind']): void {
        const reason = this.findBlockingReason(kind);
        if (reason) {
            throw new SyncError(reason, `transfer kind=${kind}: ${reason}`);
        }
    }

    get isIdle(): boolean {
        return this.activeTransfers.size === 0;
    }

    async waitUntilIdle(): Promise<void> {
        while (!this.isIdle) {
            await Promise.allSettled([...this.activeTransfers.values()].map((transfer) => transfer.completion));
        }
    }

    private findBlockingReason(kind: LocalFile['kind']): 'offline' | 'wifi_required' | null {
        if (!this.isConnected) {
            return 'offline';
        }
        const needsWifi = kind === 'audio' && this.isMetered && getPreference(this.context.db, AUDIO_ON_WIFI_ONLY);
        return needsWifi ? 'wifi_required' : null;
    }

    private fillLane(direction: TransferDirection, kind: LocalFile['kind']): void {
        if (this.isBackingOff || this.findBlockingReason(kind)) {
            return;
        }
        const laneTransfers = this.listProgress().filter(
            (other) => other.direction === direction && other.kind === kind,
        );
        for (let count = laneTransfers.length; count < LANE_CONCURRENCY[direction][kind]; count += 1) {
            const file = findNextTransfer(this.context.db, direction, kind, [...this.activeTransfers.keys()]);
            if (!file) {
                return;
            }
            // The file's row records the failure.
            this.startTransfer(direction, file).catch(() => undefined);
        }
    }

    private listProgress(): TransferProgress[] {
        return [...this.activeTransfers.values()].map((transfer) => transfer.progress);
    }

    private reportProgress(blobKey: string, transferredBytes: number, totalBytes: number): void {
        const transfer = this.activeTransfers.get(blobKey);
        // Whole percents, so that a large file causes at most 100 renders.
        const percent = totalBytes > 0 ? Math.floor((100 * transferredBytes) / totalBytes) : 0;
        // A proxy that compresses the response declares fewer bytes than the device writes.
        const fraction = Math.min(percent, 100) / 100;
        if (transfer && fraction !== transfer.progress.fraction) {
            transfer.progress = { ...transfer.progress, fraction };
            this.status.setState({ transfers: this.listProgress() });
        }
    }

    private startTransfer(direction: TransferDirection, file: LocalFile): Promise<void> {
        const controller = new AbortController();
        const finishTransfer = (): void => {
            this.activeTransfers.delete(file.blobKey);
            this.status.setState({ transfers: this.listProgress() });
        };
        const completion = this.runTransfer(direction, file, controller.signal).then(
            () => {
                finishTransfer();
                this.fillLane(direction, file.kind);
            },
            (error: unknown) => {
                finishTransfer();
                this.startDueTransfers();
                throw error;
            },
        );
        const progress = { scoreId: file.scoreId, kind: file.kind, direction, fraction: 0 };
        this.activeTransfers.set(file.blobKey, { controller, completion, progress });
        this.status.setState({ transfers: this.listProgress() });
        return completion;
    }

    private async runTransfer(direction: TransferDirection, file: LocalFile, signal: AbortSignal): Promise<void> {
        try {
            await TRANSFER_RUNNERS[direction](this.context, file, {
                signal,
                onProgress: (transferred, total) => this.reportProgress(file.blobKey, transferred, total),
            });
        } catch (error) {
            if (!signal.aborted && QUEUE_ERROR_CODES.includes(getErrorCode(error))) {
                this.backOff();
            }
            throw error;
        }
        this.queueFailureCount = 0;
        if (!findLocalFile(this.context.db, file.blobKey)) {
            // Access was revoked, or the file was replaced, during the transfer.
            this.context.files.delete(getBlobDirectoryPath(this.context, file.kind, file.blobKey));
        }
        this.onTransferred(direction);
    }

    private backOff(): void {
        if (this.isBackingOff) {
            return;
        }
        this.isBackingOff = true;
        this.queueFailureCount += 1;
        clearTimeout(this.retryTimer);
        this.retryTimer = setTimeout(() => {
            this.isBackingOff = false;
            this.startDueTransfers();
        }, computeRetryDelayMs(this.queueFailureCount));
    }
}
