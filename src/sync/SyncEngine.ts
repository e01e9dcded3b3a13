import type { CoreDeviceServices, NetworkState } from '../device/DeviceServices';
import type { ChangeSet, ChangeTopic } from '../storage/LocalStore';
import { getPreference } from '../storage/preferences';
import { DeferredTask } from './DeferredTask';
import { RealtimeConnection } from './RealtimeConnection';
import { POLL_INTERVAL_MS, RecordSync } from './RecordSync';
import type { SyncContext } from './SyncContext';
import { ModelCache } from './files/ModelCache';
import { TransferQueue } from './files/TransferQueue';
import { AUDIO_ON_WIFI_ONLY, KEEP_ALL_OFFLINE } from './files/filePreferences';
import { deleteRevokedFiles, evictFiles, queueRetainedDownloads, recoverFiles } from './files/retention';
import { resetOpRetries } from './outbox';
import { purgeDeletedRecords } from './purge';
import { getErrorCode } from './syncErrors';
import { countQueuedItems, createSyncStatusStore, type SyncStatusStore } from './syncStatus';

export type SyncServices = Pick<CoreDeviceServices, 'network' | 'lifecycle' | 'createWebSocket'>;

// These decide which files belong on a device that does not keep them all.
const RETENTION_TOPICS: readonly ChangeTopic[] = ['scoreState', 'setlist', 'rehearsal'];
// Reconciling scans the library, so the changes of a bulk import or a first sync share one pass.
const RECONCILE_DELAY_MS = 250;
// Counting scans the queues, which change several times for each file of a first sync.
const COUNT_DELAY_MS = 100;

/** Runs one account's replication: decides when to push, pull and transfer, and publishes the status. */
export class SyncEngine {
    readonly status: SyncStatusStore;
    readonly transfers: TransferQueue;
    readonly models: ModelCache;
    private readonly records: RecordSync;
    private readonly realtime: RealtimeConnection;
    private network: NetworkState = { isOnline: false, isMetered: false };
    private isRunning = false;
    private cleanups: (() => void)[] = [];
    private readonly counting = new DeferredTask(COUNT_DELAY_MS, () =>
        this.status.setState(countQueuedItems(this.context.db)),
    );
    private readonly reconciliation: DeferredTask = new DeferredTask(RECONCILE_DELAY_MS, () =>
        // Downloading and parsing would slow a long pull down, and the library is usable once its records are here.
        this.records.isCatchingUp ? this.reconciliation.schedule() : this.reconcileFiles(),
    );

    constructor(
        private readonly context: SyncContext,
        private readonly services: SyncServices,
    ) {
        this.status = createSyncStatusStore(context.db);
        this.models = new ModelCache(context);
        this.records = new RecordSync(context, this.status, () => this.handleCompletedPull());
        this.transfers = new TransferQueue(context, this.status, (direction) =>
            direction === 'upload' ? this.requestExchange() : this.models.prepareDownloadedFiles(),
        );
        this.realtime = new RealtimeConnection(context, services.createWebSocket, {
            onReady: () => this.resumeQueues(),
            onRemoteChange: () => this.records.requestPull(),
        });
    }

    /** Resolves without waiting for the server. */
    async start(): Promise<void> {
        const { context, services } = this;
        this.network = await services.network.getState();
        this.isRunning = true;
        this.runMaintenance(() => {
            recoverFiles(context);
            purgeDeletedRecords(context);
            evictFiles(context);
        });
        const pollTimer = setInterval(() => this.pollWithoutSocket(), POLL_INTERVAL_MS);
        this.cleanups = [
            () => clearInterval(pollTimer),
            context.subscribeToChanges((changes) => this.handleChanges(changes)),
            services.network.subscribe((network) => this.handleNetworkChange(network)),
            services.lifecycle.subscribeToForeground(() => this.retryNow()),
        ];
        this.reconcileFiles();
        this.refreshConnection();
    }

    /** Cancels all requests and resolves once nothing uses the database. The engine cannot be started again. */
    async stop(): Promise<void> {
        this.isRunning = false;
        this.cleanups.splice(0).forEach((cleanup) => cleanup());
        this.reconciliation.cancel();
        this.counting.cancel();
        this.refreshConnection();
        await Promise.all([this.records.waitUntilIdle(), this.transfers.waitUntilIdle(), this.models.stop()]);
    }

    /** Connects or disconnects to match the network and the token. Call it after the token changes. */
    refreshConnection(): void {
        const isConnected = this.canConnect();
        this.status.setState({ isOnline: this.network.isOnline });
        this.records.setConnected(isConnected);
        this.transfers.setConnection(isConnected, this.network.isMetered);
        this.realtime.disconnect();
        this.retryNow();
    }

    /** Retries every waiting and failed op and transfer, and pulls. Does nothing while offline. */
    retryNow(): void {
        if (this.canConnect()) {
            this.realtime.connect();
            this.resumeQueues();
        }
    }

    /** Resolves when everything that can be exchanged now has been. Failures appear in `status`. */
    async syncNow(): Promise<void> {
        this.retryNow();
        await this.records.waitUntilIdle();
        this.counting.flush();
    }

    /** Like `syncNow`, but also waits for file transfers and for the records that wait on them. */
    async syncWithFiles(): Promise<void> {
        this.retryNow();
        do {
            await this.records.waitUntilIdle();
            this.reconciliation.flush();
            await this.transfers.waitUntilIdle();
            await this.models.waitUntilIdle();
        } while (!this.records.isIdle || !this.transfers.isIdle);
        this.counting.flush();
    }

    /** Deletes files that no longer belong on the device and fetches those that do. */
    reconcileFiles(): void {
        this.reconciliation.cancel();
        this.runMaintenance(() => {
            deleteRevokedFiles(this.context);
            queueRetainedDownloads(this.context);
        });
        this.transfers.startDueTransfers();
        this.models.prepareDownloadedFiles();
    }

    private canConnect(): boolean {
        return this.isRunning && this.network.isOnline && this.context.api.getToken() !== null;
    }

    private requestExchange(): void {
        this.records.requestPush();
        this.records.requestPull();
    }

    private resumeQueues(): void {
        this.runMaintenance(() => {
            resetOpRetries(this.context);
            this.transfers.retryNow();
        });
        this.requestExchange();
    }

    private pollWithoutSocket(): void {
        if (!this.realtime.isReady) {
            this.records.requestPull();
        }
    }

    private handleNetworkChange(network: NetworkState): void {
        if (network.isOnline !== this.network.isOnline || network.isMetered !== this.network.isMetered) {
            this.network = network;
            this.refreshConnection();
        }
    }

    private handleCompletedPull(): void {
        this.reconciliation.flush();
        // A pull follows every push, whose results may have queued an upload again.
        this.transfers.startDueTransfers();
    }

    private handleChanges(changes: ChangeSet): void {
        if (changes.has('outbox') || changes.has('localFile')) {
            this.counting.schedule();
        }
        if (changes.has('outbox')) {
            this.records.requestPush();
        }
        if (changes.has('membership')) {
            this.realtime.joinRooms();
        }
        const preferenceKeys = changes.get('preference');
        if (preferenceKeys?.has(KEEP_ALL_OFFLINE.key) || preferenceKeys?.has(AUDIO_ON_WIFI_ONLY.key)) {
            this.transfers.setConnection(this.canConnect(), this.network.isMetered);
            this.runMaintenance(() => evictFiles(this.context));
            this.reconcileFiles();
        } else if (this.affectsRetention(changes)) {
            this.reconciliation.schedule();
        }
    }

    private affectsRetention(changes: ChangeSet): boolean {
        if (changes.has('score')) {
            return true;
        }
        return (
            RETENTION_TOPICS.some((topic) => changes.has(topic)) && !getPreference(this.context.db, KEEP_ALL_OFFLINE)
        );
    }

    /** Background writes fail on a full disk. The library must stay readable, so the failure goes to the status. */
    private runMaintenance(task: () => void): void {
        try {
            task();
        } catch (error) {
            this.status.setState({ errorCode: getErrorCode(error) });
            console.warn('sync maintenance', error);
        }
    }
}
