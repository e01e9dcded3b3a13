import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';
import type { Score } from '../../notation/model';
import { transposeScore, type InstrumentKey } from '../../notation/transposition/transposeScore';
import { describeError } from '../../services/account/describeError';
import { openScoreModel } from '../../services/account/scoreModel';
import { convertStaffSizeToPixels } from '../../services/annotations/viewerPreferences';
import type { ScoreRecord } from '../../storage/entities';
import { findRecord } from '../../storage/records';
import { createAccountQueryKey } from '../queryKeys';
import { useAccount } from '../useAccount';
import { useLocalQuery } from '../useLocalQuery';
import { useSyncStatus, useTransferProgress } from '../useSyncStatus';
import { useDisplaySettings } from './useDisplaySettings';

export interface ReadyScore {
    readonly status: 'ready';
    readonly record: ScoreRecord;
    /** The score as written. */
    readonly source: Score;
    /** The score as shown: transposed, and rewritten for `instrumentKey`. */
    readonly displaySource: Score;
    /** The parts shown, in score order. Never empty. */
    readonly partIds: readonly string[];
    readonly staffSpacePx: number;
    readonly instrumentKey: InstrumentKey;
}

export interface UnavailableScore {
    readonly status: 'loading' | 'downloading' | 'offline' | 'missing' | 'error';
    readonly record: ScoreRecord | null;
    /** From 0 to 1 while downloading. */
    readonly downloadFraction: number | null;
    /** A sentence for users when `status` is `error`. */
    readonly errorMessage: string | null;
    readonly retry: () => void;
}

export type OpenScore = ReadyScore | UnavailableScore;

/** Remembered parts that a replaced file no longer has are ignored. */
function selectPartIds(source: Score, rememberedPartIds: readonly string[] | null): string[] {
    const allPartIds = source.header.parts.map((part) => part.id);
    const partIds = allPartIds.filter((partId) => rememberedPartIds?.includes(partId));
    return partIds.length > 0 ? partIds : allPartIds;
}

/** Opens a score with this device's display settings, downloading its file first when needed. */
export function useOpenScore(scoreId: string, transposeSemitones: number): OpenScore {
    const recordQuery = useLocalQuery({
        key: ['viewer', 'record', scoreId],
        topics: [['score', scoreId]],
        read: ({ db }) => findRecord(db, 'score', scoreId) ?? null,
    });
    const record = recordQuery.data && !recordQuery.data.deleted ? recordQuery.data : null;
    const account = useAccount();
    const modelQuery = useQuery({
        queryKey: createAccountQueryKey(account.userId, ['viewer', 'model', scoreId, record?.xmlBlobKey]),
        queryFn: () => openScoreModel(account, scoreId),
        enabled: record !== null,
        // The model reads its measures from files, which may be evicted once nothing shows the score.
        gcTime: 0,
    });
    const isOnline = useSyncStatus((status) => status.isOnline);
    const downloadFraction = useTransferProgress(scoreId, 'xml');
    const { isError, refetch } = modelQuery;
    useRetryOnReconnect(isError, isOnline, refetch);

    const { partIds: rememberedPartIds, staffSizePercent, instrumentKey } = useDisplaySettings(scoreId);
    const source = modelQuery.data;
    const displaySource = useMemo(
        () => source && transposeScore(source, { semitones: transposeSemitones, instrumentKey }),
        [source, transposeSemitones, instrumentKey],
    );
    const partIdsJson = JSON.stringify(source ? selectPartIds(source, rememberedPartIds) : []);
    const partIds = useMemo(() => JSON.parse(partIdsJson) as string[], [partIdsJson]);
    const staffSpacePx = convertStaffSizeToPixels(staffSizePercent);
    const readyScore = useMemo<ReadyScore | null>(
        () =>
            record && source && displaySource
                ? { status: 'ready', record, source, displaySource, partIds, staffSpacePx, instrumentKey }
                : null,
        [record, source, displaySource, partIds, staffSpacePx, instrumentKey],
    );
    if (readyScore) {
        return readyScore;
    }

    const failedQuery = [recordQuery, modelQuery].find((query) => query.isError && !query.isFetching);
    function getStatus(): UnavailableScore['status'] {
        if (recordQuery.isSuccess && !record) {
            return 'missing';
        }
        if (failedQuery) {
            return isOnline ? 'error' : 'offline';
        }
        return downloadFraction === null ? 'loading' : 'downloading';
    }
    return {
        status: getStatus(),
        record,
        downloadFraction,
        errorMessage: failedQuery ? describeError(failedQuery.error) : null,
        retry: () => void failedQuery?.refetch(),
    };
}

function useRetryOnReconnect(hasFailed: boolean, isOnline: boolean, retry: () => unknown): void {
    const retryIfFailed = useEffectEvent(() => hasFailed && retry());
    useEffect(() => {
        if (isOnline) {
            retryIfFailed();
        }
    }, [isOnline]);
}
