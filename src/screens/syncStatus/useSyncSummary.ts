import { useSessionState } from '../../hooks/useSession';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { summarizeSync } from './syncStatusText';
import type { SyncSummary } from './syncStatusText';

export function useIsSessionExpired(): boolean {
    const state = useSessionState();
    return state.status === 'signedIn' && state.isExpired;
}

export function useSyncSummary(): SyncSummary {
    return summarizeSync(useSyncStatus(), useIsSessionExpired());
}
