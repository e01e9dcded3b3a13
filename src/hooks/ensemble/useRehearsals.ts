import type { UseQueryResult } from '@tanstack/react-query';
import {
    findRehearsal,
    listRehearsals,
    resolvePassages,
    type Passage,
    type Rehearsal,
} from '../../services/rehearsals/rehearsalQueries';
import type { RehearsalItem } from '../../storage/schema';
import { useLocalQuery } from '../useLocalQuery';

const REHEARSAL_TOPICS = ['rehearsal', 'setlist', 'workspace', 'membership'] as const;

export function useRehearsals(): UseQueryResult<Rehearsal[]> {
    return useLocalQuery({ key: ['rehearsals'], topics: REHEARSAL_TOPICS, read: listRehearsals });
}

/** The data is null when `rehearsalId` is null, or the rehearsal is deleted or no longer readable. */
export function useRehearsal(rehearsalId: string | null): UseQueryResult<Rehearsal | null> {
    return useLocalQuery({
        key: ['rehearsal', rehearsalId],
        topics: REHEARSAL_TOPICS,
        read: (account) => (rehearsalId === null ? null : findRehearsal(account, rehearsalId)),
    });
}

export function usePassages(items: readonly RehearsalItem[]): UseQueryResult<Passage[]> {
    return useLocalQuery({
        key: ['passages', items],
        topics: ['score'],
        read: (account) => resolvePassages(account, items),
        keepsPreviousData: true,
    });
}
