import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useUnsentState } from '../../hooks/ensemble/useUnsentState';
import { Banner, Chip } from '../ui';

interface SyncFailureProps {
    readonly recordId: string;
}

/** For a card. Renders nothing unless the record's last edit failed to reach the server. */
export function SyncFailureChip({ recordId }: SyncFailureProps): ReactElement | null {
    return useUnsentState(recordId) === 'failed' ? <Chip tone="danger" icon="alert-circle" label="Not synced" /> : null;
}

/** For the record's own screen. It leads to the cause, and to Retry and Discard. */
export function SyncFailureBanner({ recordId }: SyncFailureProps): ReactElement | null {
    const navigation = useNavigation();
    if (useUnsentState(recordId) !== 'failed') {
        return null;
    }
    return (
        <Banner
            tone="danger"
            message="Your last change here didn’t sync, so nobody else sees it."
            action={{ label: 'Details', onPress: () => navigation.navigate('SyncStatus') }}
        />
    );
}
