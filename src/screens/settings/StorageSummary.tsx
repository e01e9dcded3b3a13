import { useIsFocused } from '@react-navigation/native';
import prettyBytes from 'pretty-bytes';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner, Text } from '../../components/ui';
import { useDeviceStorageUsage } from '../../hooks/account/useStorageUsage';
import type { StorageUsage } from '../../services/account/offlineFiles';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import type { ColorRole } from '../../theme';

const BAR_HEIGHT = 8;

interface UsageKind {
    readonly label: string;
    readonly sizeBytes: number;
    readonly color: ColorRole;
}

function listUsageKinds(usage: StorageUsage | undefined): UsageKind[] {
    if (!usage) {
        return [];
    }
    return [
        { label: 'Scores', sizeBytes: usage.scoreBytes + usage.databaseBytes, color: 'primary' },
        { label: 'Audio', sizeBytes: usage.audioBytes, color: 'playbackHighlight' },
        { label: 'Cache', sizeBytes: usage.pitchedAudioBytes, color: 'outline' },
    ];
}

/** The space that the account takes on this device, by kind. */
export function StorageSummary(): ReactElement {
    const styles = useStyles();
    const { colors } = useTheme();
    const { data: usage, isError, refetch } = useDeviceStorageUsage(useIsFocused());
    const kinds = listUsageKinds(usage);

    if (isError) {
        return (
            <View style={styles.container}>
                <Banner
                    tone="danger"
                    message="Storage couldn’t be measured."
                    action={{ label: 'Retry', onPress: refetch }}
                />
            </View>
        );
    }
    return (
        <View style={styles.container}>
            <View style={styles.totalRow}>
                <Text variant="heading">{usage ? prettyBytes(usage.totalBytes) : 'Measuring…'}</Text>
                <Text variant="caption">on this device</Text>
            </View>
            <View aria-hidden style={styles.bar}>
                {kinds
                    .filter((kind) => kind.sizeBytes > 0)
                    .map(({ label, sizeBytes, color }) => (
                        <View
                            key={label}
                            style={[styles.segment, { flexGrow: sizeBytes, backgroundColor: colors[color] }]}
                        />
                    ))}
            </View>
            <View style={styles.legend}>
                {kinds.map(({ label, sizeBytes, color }) => (
                    <View key={label} style={styles.legendItem}>
                        <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
                        <Text variant="caption">
                            {label} {prettyBytes(sizeBytes)}
                        </Text>
                    </View>
                ))}
            </View>
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    container: { padding: spacing.card, gap: spacing.sm },
    totalRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: spacing.sm,
        alignItems: 'baseline',
        justifyContent: 'space-between',
    },
    bar: {
        height: BAR_HEIGHT,
        flexDirection: 'row',
        gap: 2,
        overflow: 'hidden',
        borderRadius: radii.pill,
        backgroundColor: colors.inputBackground,
    },
    segment: { minWidth: spacing.xs },
    legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
    legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    swatch: { width: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: radii.pill },
}));
