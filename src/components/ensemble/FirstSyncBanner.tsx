import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import type { SyncStatus } from '../../sync/syncStatus';
import { Banner } from '../ui';

/** OfflineBanner already explains a missing connection and a full disk. */
function isFirstSyncRefused({ hasSyncedOnce, isOnline, isServerReachable, errorCode }: SyncStatus): boolean {
    return !hasSyncedOnce && isOnline && isServerReachable && errorCode !== null && errorCode !== 'disk_full';
}

/** Warns that a list may be incomplete, because this device has never finished a pull. */
export function FirstSyncBanner(): ReactElement | null {
    const account = useAccount();
    if (!useSyncStatus(isFirstSyncRefused)) {
        return null;
    }
    return (
        <Banner
            tone="danger"
            message="Your account didn’t finish loading, so some things may be missing here."
            action={{ label: 'Retry', onPress: () => account.sync.retryNow() }}
        />
    );
}
