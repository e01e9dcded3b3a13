import { formatDistanceToNow } from 'date-fns/formatDistanceToNow';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Icon, Text } from '../../components/ui';
import { TONE_COLORS } from '../../components/ui/tones';
import { useIsSessionExpired } from '../../hooks/account/useIsSessionExpired';
import { useAccount } from '../../hooks/useAccount';
import { useSession } from '../../hooks/useSession';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { radii, spacing, useTheme } from '../../theme';
import { useSyncSummary } from './useSyncSummary';

const BADGE_SIZE = 64;

function SyncButton(): ReactElement {
    const account = useAccount();
    const session = useSession();
    const { isOnline, isSyncing, failedCount } = useSyncStatus();
    if (useIsSessionExpired()) {
        return <Button label="Sign in" isPill onPress={() => session.requestSignIn()} />;
    }
    return (
        <Button
            label={failedCount > 0 ? 'Retry' : 'Sync now'}
            variant={failedCount > 0 ? 'primary' : 'secondary'}
            icon="refresh"
            isPill
            isBusy={isSyncing}
            isDisabled={!isOnline}
            onPress={() => account.sync.retryNow()}
        />
    );
}

export function SyncSummaryCard(): ReactElement {
    const { colors } = useTheme();
    const { title, message, icon, tone } = useSyncSummary();
    const lastSyncedAt = useSyncStatus((status) => status.lastSyncedAt);
    const { background, content } = TONE_COLORS[tone];
    return (
        <Card style={styles.card}>
            <View style={[styles.badge, { backgroundColor: colors[background] }]}>
                <Icon name={icon} size={BADGE_SIZE / 2} color={content} />
            </View>
            <Text variant="heading" role="heading" align="center">
                {title}
            </Text>
            <Text variant="secondary" align="center">
                {message}
            </Text>
            <SyncButton />
            {lastSyncedAt !== null && (
                <Text variant="caption" align="center">
                    Last synced {formatDistanceToNow(lastSyncedAt)} ago
                </Text>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
    badge: {
        width: BADGE_SIZE,
        height: BADGE_SIZE,
        borderRadius: radii.pill,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
