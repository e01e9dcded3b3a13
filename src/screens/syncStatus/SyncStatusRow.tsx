import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Row } from '../../components/ui';
import { useSyncSummary } from './useSyncSummary';

export function SyncStatusRow(): ReactElement {
    const navigation = useNavigation();
    return (
        <Row
            title="Sync"
            icon="sync-outline"
            value={useSyncSummary().title}
            hasChevron
            onPress={() => navigation.navigate('SyncStatus')}
        />
    );
}
