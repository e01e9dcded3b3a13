import type { ReactElement } from 'react';
import { formatCount } from '../../components/app/formatCount';
import { runReportingErrors } from '../../components/app/runReportingErrors';
import { Row, showConfirmDialog } from '../../components/ui';
import { useSession } from '../../hooks/useSession';
import { useSyncStatus } from '../../hooks/useSyncStatus';

function describeSignOut(unsentCount: number): string {
    if (unsentCount === 0) {
        return 'You’ll need a connection to sign in and read your scores again.';
    }
    return `This device has ${formatCount(unsentCount, 'change')} not yet synced. Nothing is lost: syncing continues when you sign in here again.`;
}

export function SignOutRow(): ReactElement {
    const session = useSession();
    const unsentCount = useSyncStatus(({ waitingCount, failedCount }) => waitingCount + failedCount);

    async function confirmSignOut(): Promise<void> {
        if (
            await showConfirmDialog({
                title: 'Sign out?',
                message: describeSignOut(unsentCount),
                confirmLabel: 'Sign out',
            })
        ) {
            await runReportingErrors(() => session.signOut());
        }
    }

    return <Row title="Sign out" icon="log-out-outline" onPress={confirmSignOut} />;
}
