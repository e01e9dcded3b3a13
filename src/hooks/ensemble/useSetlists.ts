import type { UseQueryResult } from '@tanstack/react-query';
import { findSetlist, listSetlists, type Setlist } from '../../services/setlists/setlistQueries';
import { useLocalQuery } from '../useLocalQuery';

export function useSetlists(): UseQueryResult<Setlist[]> {
    return useLocalQuery({
        key: ['setlists'],
        topics: ['setlist', 'score', 'workspace', 'membership'],
        read: listSetlists,
    });
}

/** The data is null when `setlistId` is null, or the setlist is deleted or no longer readable. */
export function useSetlist(setlistId: string | null): UseQueryResult<Setlist | null> {
    return useLocalQuery({
        key: ['setlist', setlistId],
        topics: ['setlist', 'score', 'workspace', 'membership'],
        read: (account) => (setlistId === null ? null : findSetlist(account, setlistId)),
    });
}
