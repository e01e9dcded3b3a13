import { yieldToEventLoop } from '../notation/eventLoop';
import { setPreference } from '../storage/preferences';
import type { SyncContext } from './SyncContext';
import { settleUploadedFiles } from './files/uploadSettlement';
import { findNextOpAttemptMs } from './outbox';
import { createPagePuller } from './pull';
import { pushOps } from './push';
import { selectPushBatch } from './pushBatch';
import { computeRetryDelayMs } from './retryPolicy';
import { getErrorCode } from './syncErrors';
import { LAST_SYNCED_AT, type SyncStatusStore } from './syncStatus';

export const POLL_INTERVAL_MS = 30_000;

/**
 * The push and pull loop. It has one request in flight at a time, so a pulled record and a push result are always
 * stored in the order in which the server produced them.
 */
export class RecordSync {
    private readonly pullPage: (signal: AbortSignal) => Promise<boolean>;
    private controller: AbortController | null = null;
    private loop: Promise<void> | null = null;
    private isPushRequested = false;
    private isPullRequested = false;
    private hasMorePages = false;
    private pullFailureCount = 0;
    private pushTimer: ReturnType<typeof setTimeout> | undefined;
    private pullTimer: ReturnType<typeof setTimeout> | undefined;

    constructor(
        private readonly context: SyncContext,
        private readonly status: SyncStatusStore,
        private readonly onPulled: () => void,
    ) {
        this.pullPage = createPagePuller(context);
    }

    get isIdle(): boolean {
        return this.loop === null;
    }

    /** True between the first and the last page of a long pull. */
    get isCatchingUp(): boolean {
        return this.hasMorePages && !this.isIdle;
    }

    setConnected(isConnected: boolean): void {
        if (isConnected) {
            this.controller ??= new AbortController();
            return;
        }
        this.controller?.abort();
        this.controller = null;
        clearTimeout(this.pushTimer);
        clearTimeout(this.pullTimer);
    }

    requestPush(): void {
        this.isPushRequested = true;
        this.startLoop();
    }

    requestPull(): void {
        this.isPullRequested = true;
        this.startLoop();
    }

    async waitUntilIdle(): Promise<void> {
        await this.loop;
    }

    private startLoop(): void {
        if (this.controller) {
            this.loop ??= this.runLoop();
        }
    }

    private async runLoop(): Promise<void> {
        // Lets the edit that asked for the push render first, and collects the edits of one gesture.
        await yieldToEventLoop();
        while (this.controller && (this.isPushRequested || this.isPullRequested)) {
            if (this.isPushRequested) {
                await this.pushNextBatch(this.controller.signal);
            }
            if (this.controller && this.isPullRequested) {
                await this.pullNextPage(this.controller.signal);
            }
        }
        this.loop = null;
        this.status.setState({ isSyncing: false });
    }

    private async pushNextBatch(signal: AbortSignal): Promise<void> {
        try {
            const startMs = Date.now();
            const ops = selectPushBatch(this.context.db);
            if (ops.length === 0) {
                this.isPushRequested = false;
                const nextAttemptMs = findNextOpAttemptMs(this.context.db, startMs);
                this.schedulePush(nextAttemptMs === null ? null : nextAttemptMs - startMs);
                return;
            }
            this.status.setState({ isSyncing: true });
            await pushOps(this.context, ops, signal);
            this.isPullRequested = true;
        } catch (error) {
            if (!signal.aborted) {
                this.reportError(error);
                // The rest of the queue would fail too, and a full disk cannot even record the failure.
                this.isPushRequested = false;
                this.schedulePush(computeRetryDelayMs(1));
            }
        }
    }

    private async pullNextPage(signal: AbortSignal): Promise<void> {
        this.isPullRequested = false;
        clearTimeout(this.pullTimer);
        this.status.setState({ isSyncing: true });
        try {
            this.hasMorePages = await this.pullPage(signal);
            if (this.hasMorePages) {
                this.isPullRequested = true;
            } else {
                this.completePull();
            }
            this.pullFailureCount = 0;
        } catch (error) {
            if (!signal.aborted) {
                this.reportError(error);
                this.pullFailureCount += 1;
                const delayMs = Math.min(computeRetryDelayMs(this.pullFailureCount), POLL_INTERVAL_MS);
                this.pullTimer = setTimeout(() => this.requestPull(), delayMs);
            }
        }
    }

    private completePull(): void {
        settleUploadedFiles(this.context);
        const lastSyncedAt = new Date().toISOString();
        setPreference(this.context, LAST_SYNCED_AT, lastSyncedAt);
        this.onPulled();
        this.status.setState({ lastSyncedAt, hasSyncedOnce: true, isServerReachable: true, errorCode: null });
    }

    private schedulePush(delayMs: number | null): void {
        clearTimeout(this.pushTimer);
        if (delayMs !== null) {
            this.pushTimer = setTimeout(() => this.requestPush(), delayMs);
        }
    }

    private reportError(error: unknown): void {
        const errorCode = getErrorCode(error);
        this.status.setState({ errorCode, isServerReachable: errorCode !== 'network_error' });
    }
}
