import { createContext, use } from 'react';
import type { Account } from '../services/account/Account';

export const AccountContext = createContext<Account | null>(null);

/** For components that render only while a user is signed in. */
export function useAccount(): Account {
    const account = use(AccountContext);
    if (!account) {
        throw new Error('useAccount: no user is signed in');
    }
    return account;
}
