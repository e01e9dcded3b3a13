// SQLite, POSIX, Foundation and the DOM each word a full disk differently, and the native modules pass on only the text.
const DISK_FULL_PATTERN =
    /SQLITE_FULL|disk is full|ENOSPC|no space left|isn.t enough space|out of space|QuotaExceeded/i;

/** For a write that reading a score can do without. Any other error is rethrown. */
export function ignoreDiskFullError(error: unknown): void {
    if (!isDiskFullError(error)) {
        throw error;
    }
}

/** True when `error`, or an error that caused it, reports that the device's storage is full. */
export function isDiskFullError(error: unknown): boolean {
    if (typeof error !== 'object' || error === null) {
        return false;
    }
    return DISK_FULL_PATTERN.test(String(error)) || ('cause' in error && isDiskFullError(error.cause));
}
