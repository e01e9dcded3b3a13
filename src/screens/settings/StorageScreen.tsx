import { useNavigation } from '@react-navigation/native';
import prettyBytes from 'pretty-bytes';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { runReportingErrors } from '../../components/app/runReportingErrors';
import { Banner, Card, ProgressBar, Row, RowGroup, Screen, SectionHeader, showToast, Text } from '../../components/ui';
import { useCloudStorageUsage } from '../../hooks/account/useStorageUsage';
import { useAccount } from '../../hooks/useAccount';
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
            <Text variant="caption">Your own scores and recordings. Those shared with you don’t count.</Text>
        </Card>
    );
}

function ClearCacheRow(): ReactElement {
    const account = useAccount();

    function clearCachedFiles(): void {
        clearCache(account);
        showToast('Cache cleared.');
    }

    return (
        <Row
            title="Clear cache"
            subtitle="Removes transposed recordings and scores that aren’t kept offline. They download again when needed."
            icon="sparkles-outline"
            onPress={() => runReportingErrors(clearCachedFiles)}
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
