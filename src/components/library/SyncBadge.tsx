import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import type { ScoreBadge } from '../../sync/syncItems';
import type { ColorRole } from '../../theme';
import { Chip, Icon, type IconName } from '../ui';

export const BADGE_APPEARANCE: Record<
    ScoreBadge,
    { readonly label: string; readonly icon: IconName; readonly color: ColorRole }
> = {
    offlineReady: { label: 'Available offline', icon: 'checkmark-circle', color: 'success' },
    syncing: { label: 'Syncing', icon: 'sync', color: 'primary' },
    cloudOnly: { label: 'Not on this device', icon: 'cloud-download-outline', color: 'textSecondary' },
    error: { label: 'Not synced', icon: 'alert-circle', color: 'danger' },
};

export function SyncBadge({ badge }: { readonly badge: ScoreBadge }): ReactElement {
    const account = useAccount();
    const { label, icon, color } = BADGE_APPEARANCE[badge];
    if (badge === 'error') {
        return (
            <Chip
                label="Retry"
                accessibilityLabel={`${label}. Retry`}
                tone="danger"
                icon={icon}
                onPress={() => account.sync.retryNow()}
            />
        );
    }
    return (
        <View accessible role="img" aria-label={label}>
            <Icon name={icon} size={20} color={color} />
        </View>
    );
}
