import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { LocalFile } from '../sync/files/localFiles';
import { listNotices, type SyncNotice } from '../sync/notices';
import { getScoreBadge, listSyncItems, type ScoreBadge, type SyncItem } from '../sync/syncItems';
import type { SyncStatus } from '../sync/syncStatus';
import { useAccount } from './useAccount';
import { useLocalQuery } from './useLocalQuery';

/** The status changes with every transfer. Pass `select` to render only when the selected value changes. */
export function useSyncStatus(): SyncStatus;
export function useSyncStatus<Value>(select: (status: SyncStatus) => Value): Value;
export function useSyncStatus(select: (status: SyncStatus) => unknown = (status) => status): unknown {
    return useStore(useAccount().sync.status, select);
}

/** From 0 to 1 while that file of the score is uploading or downloading, otherwise null. */
export function useTransferProgress(scoreId: string, kind: LocalFile['kind']): number | null {
    return useSyncStatus(
        ({ transfers }) =>
            transfers.find((transfer) => transfer.scoreId === scoreId && transfer.kind === kind)?.fraction ?? null,
    );
}

export function useSyncItems(): UseQueryResult<SyncItem[]> {
    return useLocalQuery({ key: ['syncItems'], topics: ['outbox', 'localFile'], read: ({ db }) => listSyncItems(db) });
}

export function useSyncNotices(): UseQueryResult<SyncNotice[]> {
    return useLocalQuery({ key: ['syncNotices'], topics: ['syncNotice'], read: ({ db }) => listNotices(db) });
}

export function useScoreBadge(scoreId: string): UseQueryResult<ScoreBadge | null> {
    return useLocalQuery({
        key: ['scoreBadge', scoreId],
        topics: [['score', scoreId], ['localFile', scoreId], 'outbox'],
        read: ({ db }) => getScoreBadge(db, scoreId),
    });
}
