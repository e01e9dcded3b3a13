import type { Database } from '../storage/database';
import { definePreference, getPreference, setPreference } from '../storage/preferences';
import type { SyncContext } from './SyncContext';
import { insertLocalFile } from './files/localFiles';
import { downloadReplacedFiles } from './files/replacedFiles';
import { applyRemoteChanges } from './remoteChanges';
import { comparePage } from './restore/comparison';
import { beginRestoreRecovery, replayLostRecords, updateRestoreRecovery } from './restore/replay';
import { createSnapshot, hasSnapshot } from './restore/snapshot';

const PULL_CURSOR = definePreference('sync.pullCursor', '');
const DATA_GENERATION = definePreference<string | null>('sync.dataGeneration', null);

const MIN_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 1000;
const INITIAL_PAGE_SIZE = 100;
// A page commits in one synchronous transaction, so its size decides how long the interface waits.
const TARGET_PAGE_DURATION_MS = 30;
const MAX_PAGE_GROWTH_FACTOR = 2;

export function getPullCursor(db: Database): string {
    return getPreference(db, PULL_CURSOR);
}

export function computeNextPageSize(pageSize: number, durationMs: number): number {
    const factor = Math.min(TARGET_PAGE_DURATION_MS / durationMs, MAX_PAGE_GROWTH_FACTOR);
    return Math.min(Math.max(Math.round(pageSize * factor), MIN_PAGE_SIZE), MAX_PAGE_SIZE);
}

/** The server may have lost records that it had accepted, so the device starts over and compares what it holds. */
async function adoptDataGeneration(context: SyncContext, dataGeneration: string): Promise<void> {
    await createSnapshot(context.db);
    context.runTransaction(() => {
        beginRestoreRecovery(context, getPreference(context.db, DATA_GENERATION) !== null);
        setPreference(context, PULL_CURSOR, '');
        setPreference(context, DATA_GENERATION, dataGeneration);
    });
}

/** Returns a function that pulls and stores one page, and resolves with whether to pull again. */
export function createPagePuller(context: SyncContext): (signal: AbortSignal) => Promise<boolean> {
    let pageSize = INITIAL_PAGE_SIZE;

    return async (signal) => {
        const cursor = getPullCursor(context.db);
        const page = await context.api.pullChanges(cursor, pageSize, signal);
        context.clock.observeServerTime(page.serverTime);
        if (page.dataGeneration !== getPreference(context.db, DATA_GENERATION)) {
            await adoptDataGeneration(context, page.dataGeneration);
            // Copying yields to timers, which Android pauses in the background, so the page may be stale by now.
            if (cursor !== '' || hasSnapshot(context.db)) {
                return true;
            }
        }
        const comparisonStartMs = performance.now();
        const comparison = comparePage(context.db, page.changes);
        const comparisonDurationMs = performance.now() - comparisonStartMs;
        const replacedFiles = await downloadReplacedFiles(context, comparison.currentChanges, signal);
        const startMs = performance.now();
        if (page.nextCursor !== cursor) {
            context.runTransaction(() => {
                applyRemoteChanges(context, comparison.currentChanges);
                updateRestoreRecovery(context, comparison);
                replacedFiles.forEach((file) => insertLocalFile(context, { ...file, state: 'ready' }));
                setPreference(context, PULL_CURSOR, page.nextCursor);
            });
        }
        const durationMs = comparisonDurationMs + performance.now() - startMs;
        pageSize = page.hasMore ? computeNextPageSize(pageSize, durationMs) : INITIAL_PAGE_SIZE;
        // Completing a pull scans the library. One more request keeps that out of the slice of a large page.
        const isComplete = !page.hasMore && page.changes.length <= INITIAL_PAGE_SIZE;
        if (isComplete) {
            replayLostRecords(context);
        }
        return !isComplete;
    };
}
