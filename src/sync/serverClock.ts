import type { LocalStore } from '../storage/LocalStore';
import { definePreference, getPreference, setPreference } from '../storage/preferences';

const SERVER_OFFSET_MS = definePreference('sync.serverOffsetMs', 0);

// Latency moves the measured offset a little with every response. Only a real change is worth a database write.
const MIN_STORED_OFFSET_CHANGE_MS = 1000;

/** The device's clock, corrected by its last known offset from the server's. */
export interface ServerClock {
    getTimeMs(): number;
    /** The `updatedAt` for an edit: the current time, but always after the record's previous value. */
    createTimestamp(previousUpdatedAt?: string): string;
    observeServerTime(serverTime: string): void;
}

export function createServerClock(store: LocalStore, getDeviceTimeMs: () => number): ServerClock {
    let storedOffsetMs = getPreference(store.db, SERVER_OFFSET_MS);
    let offsetMs = storedOffsetMs;
    const getTimeMs = (): number => getDeviceTimeMs() + offsetMs;

    return {
        getTimeMs,
        createTimestamp(previousUpdatedAt) {
            const earliestMs = previousUpdatedAt === undefined ? 0 : Date.parse(previousUpdatedAt) + 1;
            return new Date(Math.max(getTimeMs(), earliestMs)).toISOString();
        },
        observeServerTime(serverTime) {
            offsetMs = Date.parse(serverTime) - getDeviceTimeMs();
            if (Math.abs(offsetMs - storedOffsetMs) >= MIN_STORED_OFFSET_CHANGE_MS) {
                setPreference(store, SERVER_OFFSET_MS, offsetMs);
                storedOffsetMs = offsetMs;
            }
        },
    };
}
