import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { runReportingErrors } from '../../components/app/runReportingErrors';
import { Banner, IconButton, Row, RowGroup, Screen, SectionHeader, showConfirmDialog } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSyncItems, useSyncStatus } from '../../hooks/useSyncStatus';
import { describeErrorCode } from '../../services/account/describeError';
import { findRecord } from '../../storage/records';
import { discardSyncItem } from '../../sync/syncItems';
import type { SyncItem } from '../../sync/syncItems';
import type { TransferProgress } from '../../sync/syncStatus';
import { SyncSummaryCard } from './SyncSummaryCard';
import { describeSyncAction } from './syncStatusText';

function SyncItemRow({ item }: { readonly item: SyncItem }): ReactElement {
    const account = useAccount();
    const isFailed = item.state === 'failed';
    const action = describeSyncAction(item);
    const title = item.label || action;
    const details = [item.label && action, item.errorCode && describeErrorCode(item.errorCode)];

    async function confirmDiscard(): Promise<void> {
        const message = `This ${action.toLowerCase()} exists only on this device, and will be removed for good.`;
        if (await showConfirmDialog({ title: 'Discard it?', message, confirmLabel: 'Discard', isDestructive: true })) {
            await runReportingErrors(() => discardSyncItem(account, item.id));
        }
    }

    return (
        <Row
            title={title}
            subtitle={details.filter(Boolean).join('\n')}
            icon={isFailed ? 'alert-circle-outline' : 'time-outline'}
            isDestructive={isFailed}
            trailing={
                item.canDiscard && (
                    <IconButton icon="trash-outline" label={`Discard ${title}`} onPress={confirmDiscard} />
                )
            }
        />
    );
}

function TransferRow({ transfer }: { readonly transfer: TransferProgress }): ReactElement {
    const { scoreId, kind, direction, fraction } = transfer;
    const { data: title = '' } = useLocalQuery({
        key: ['scoreTitle', scoreId],
        topics: [['score', scoreId]],
        read: ({ db }) => findRecord(db, 'score', scoreId)?.title ?? '',
    });
    return (
        <Row
            title={title}
            subtitle={kind === 'audio' ? 'Recording' : 'Score file'}
            icon={direction === 'upload' ? 'cloud-upload-outline' : 'cloud-download-outline'}
            value={`${Math.round(fraction * 100)}%`}
        />
    );
}

function Section({
    title,
    rows,
}: {
    readonly title: string;
    readonly rows: readonly ReactElement[];
}): ReactElement | null {
    if (rows.length === 0) {
        return null;
    }
    return (
        <>
            <SectionHeader title={title} />
            <RowGroup>{rows}</RowGroup>
        </>
    );
}

export function SyncStatusScreen(): ReactElement {
    const navigation = useNavigation();
    const { data: items = [], isError, refetch } = useSyncItems();
    const transfers = useSyncStatus((status) => status.transfers);

    function renderItems(state: SyncItem['state']): ReactElement[] {
        return items.filter((item) => item.state === state).map((item) => <SyncItemRow key={item.id} item={item} />);
    }

    return (
        <Screen title="Sync" onBack={navigation.goBack}>
            <SyncSummaryCard />
            {isError && (
                <Banner
                    tone="danger"
                    message="The list of changes didn’t load."
                    action={{ label: 'Retry', onPress: refetch }}
                />
            )}
            <Section title="Couldn’t sync" rows={renderItems('failed')} />
            <Section
                title="Transferring"
                rows={transfers.map((transfer) => (
                    <TransferRow key={`${transfer.scoreId}-${transfer.kind}`} transfer={transfer} />
                ))}
            />
            <Section title="Waiting" rows={renderItems('waiting')} />
        </Screen>
    );
}
