import { useIsSessionExpired } from '../../hooks/account/useIsSessionExpired';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { summarizeSync } from './syncStatusText';
import type { SyncSummary } from './syncStatusText';

export function useSyncSummary(): SyncSummary {
    return summarizeSync(useSyncStatus(), useIsSessionExpired());
}
