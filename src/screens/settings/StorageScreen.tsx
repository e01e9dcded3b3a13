import { useNavigation } from '@react-navigation/native';
import prettyBytes from 'pretty-bytes';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
    Banner,
    Card,
    ProgressBar,
    Row,
    RowGroup,
    Screen,
    SectionHeader,
    showErrorToast,
    showToast,
    Text,
} from '../../components/ui';
import { useCloudStorageUsage } from '../../hooks/account/useStorageUsage';
import { useLocalMutation } from '../../hooks/useLocalMutation';
import { describeError } from '../../services/account/describeError';
import { clearCache } from '../../services/account/offlineFiles';
import { spacing } from '../../theme';
import { StorageSummary } from './StorageSummary';
import { AudioOnWifiOnlyRow, KeepAllOfflineRow } from './filePreferenceRows';

function CloudStorageCard(): ReactElement {
    const { data: usage, error, refetch } = useCloudStorageUsage();
    if (error && !usage) {
        return (
            <Banner
                icon="cloud-offline-outline"
                message={describeError(error)}
                action={{ label: 'Retry', onPress: refetch }}
            />
        );
    }
    return (
        <Card style={styles.cloudCard}>
            <Text variant="bodyStrong">
                {usage ? `${prettyBytes(usage.usedBytes)} of ${prettyBytes(usage.quotaBytes)} used` : 'Measuring…'}
            </Text>
            <ProgressBar label="Cloud storage used" fraction={usage ? usage.usedBytes / usage.quotaBytes : 0} />
            <Text variant="caption">Your own scores and recordings. Deleted ones count for 30 more days.</Text>
        </Card>
    );
}

function ClearCacheRow(): ReactElement {
    const { mutate } = useLocalMutation(clearCache);
    return (
        <Row
            title="Clear cache"
            subtitle="Removes transposed recordings and scores that aren’t kept offline. They download again when needed."
            icon="sparkles-outline"
            onPress={() =>
                mutate(undefined, {
                    onSuccess: () => showToast('Cache cleared.'),
                    onError: (error) => showErrorToast(describeError(error)),
                })
            }
        />
    );
}

export function StorageScreen(): ReactElement {
    const navigation = useNavigation();
    return (
        <Screen title="Storage" onBack={navigation.goBack}>
            <RowGroup>
                <StorageSummary />
                <ClearCacheRow />
            </RowGroup>
            <SectionHeader title="Downloads" />
            <RowGroup>
                <KeepAllOfflineRow />
                <AudioOnWifiOnlyRow />
            </RowGroup>
            <SectionHeader title="In the cloud" />
            <CloudStorageCard />
        </Screen>
    );
}

const styles = StyleSheet.create({
    cloudCard: { gap: spacing.sm },
});
