import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { useTheme } from '../../theme';
import { runReportingErrors } from './runReportingErrors';

/** A list's `refreshControl`, which syncs when the list is pulled down. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
    const account = useAccount();
    const { colors } = useTheme();
    const [isRefreshing, setIsRefreshing] = useState(false);

    async function syncAccount(): Promise<void> {
        setIsRefreshing(true);
        await runReportingErrors(() => account.sync.syncNow());
        setIsRefreshing(false);
    }

    return (
        <RefreshControl
            refreshing={isRefreshing}
            onRefresh={syncAccount}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
        />
    );
}
