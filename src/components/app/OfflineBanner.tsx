import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useIsSessionExpired } from '../../hooks/account/useIsSessionExpired';
import { useSession } from '../../hooks/useSession';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { Banner } from '../ui';
import { formatCount } from './formatCount';

/** Says why changes are not reaching the server. Renders nothing while they are. */
export function OfflineBanner(): ReactElement | null {
    const navigation = useNavigation();
    const session = useSession();
    const isSessionExpired = useIsSessionExpired();
    const isOnline = useSyncStatus((status) => status.isOnline);
    const isServerReachable = useSyncStatus((status) => status.isServerReachable);
    const waitingCount = useSyncStatus((status) => status.waitingCount);
    const failedCount = useSyncStatus((status) => status.failedCount);
    const isDiskFull = useSyncStatus((status) => status.errorCode === 'disk_full');

    if (isSessionExpired) {
        return (
            <Banner
                icon="lock-closed-outline"
                message="Signed out. Changes stay on this device."
                action={{ label: 'Sign in', onPress: () => session.requestSignIn() }}
            />
        );
    }
    if (!isOnline || !isServerReachable) {
        const unsentCount = waitingCount + failedCount;
        const cause = isOnline ? 'Can’t reach the server.' : 'Offline.';
        const consequence =
            unsentCount > 0 ? `${formatCount(unsentCount, 'change')} will sync later.` : 'You can keep working.';
        return <Banner icon="cloud-offline-outline" message={`${cause} ${consequence}`} />;
    }
    if (isDiskFull || failedCount > 0) {
        return (
            <Banner
                tone="danger"
                message={
                    isDiskFull
                        ? 'This device is out of storage, so sync has stopped.'
                        : `${formatCount(failedCount, 'item')} didn’t sync.`
                }
                action={{ label: 'Details', onPress: () => navigation.navigate('SyncStatus') }}
            />
        );
    }
    return null;
}
