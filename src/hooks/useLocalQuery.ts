import { keepPreviousData, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import type { Account } from '../services/account/Account';
import type { QueryTopic } from './queryInvalidation';
import { createAccountQueryKey } from './queryKeys';
import { useAccount } from './useAccount';

export interface LocalQueryOptions<Data> {
    /** Names the query and holds every value that `read` depends on. */
    readonly key: QueryKey;
    /** `read` runs again when one of these changes, on this device or through sync. */
    readonly topics: readonly QueryTopic[];
    /** Returns null, never undefined, for a missing value. */
    readonly read: (account: Account) => Data | Promise<Data>;
    readonly enabled?: boolean;
    /** Shows the previous key's data while a new key loads. */
    readonly keepsPreviousData?: boolean;
}

/** Reads from the device's database or files, and stays current. */
export function useLocalQuery<Data>(options: LocalQueryOptions<Data>): UseQueryResult<Data> {
    const account = useAccount();
    return useQuery<Data>({
        queryKey: createAccountQueryKey(account.userId, options.key),
        queryFn: () => options.read(account),
        meta: { topics: options.topics },
        enabled: options.enabled,
        placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
    });
}
