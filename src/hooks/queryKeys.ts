import type { QueryKey } from '@tanstack/react-query';

/** Every key starts with the account, so that one user's cached data can never appear for another. */
export function createAccountQueryKey(userId: string, key: QueryKey = []): QueryKey {
    return ['account', userId, ...key];
}
