import type { ReactElement } from 'react';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { Banner } from '../ui';
import { formatCount } from './libraryText';

/** Renders nothing while the server is reachable. */
export function OfflineBanner(): ReactElement | null {
    const isOnline = useSyncStatus((status) => status.isOnline);
    const isServerReachable = useSyncStatus((status) => status.isServerReachable);
    const waitingCount = useSyncStatus((status) => status.waitingCount);
    if (isOnline && isServerReachable) {
        return null;
    }
    const cause = isOnline ? 'Can’t reach the server.' : 'Offline.';
    const consequence =
        waitingCount > 0 ? `${formatCount(waitingCount, 'change')} will sync later.` : 'You can keep working.';
    return <Banner icon="cloud-offline-outline" message={`${cause} ${consequence}`} />;
}
