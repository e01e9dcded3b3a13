import type { ReactElement } from 'react';
import { useUnsentState } from '../../hooks/ensemble/useUnsentState';
import { Chip } from '../ui';

/** Renders nothing unless the record's last edit failed to reach the server. */
export function SyncFailureChip({ recordId }: { readonly recordId: string }): ReactElement | null {
    return useUnsentState(recordId) === 'failed' ? <Chip tone="danger" icon="alert-circle" label="Not synced" /> : null;
}
