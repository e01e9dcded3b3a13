import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Account } from '../services/account/Account';
import { SessionService, type SessionConfig } from '../services/session/SessionService';
import { connectQueryInvalidation } from './queryInvalidation';
import { AccountContext } from './useAccount';
import { SessionContext } from './useSession';

interface SessionProviderProps {
    /** Read once, at mount. */
    readonly config: SessionConfig;
    readonly children: ReactNode;
}

function createQueryClient(): QueryClient {
    // Queries read the device, so they run offline, and change events decide when they are stale.
    return new QueryClient({
        defaultOptions: {
            queries: { networkMode: 'always', staleTime: Infinity, retry: false },
            mutations: { networkMode: 'always' },
        },
    });
}

/** Restores the session, and provides it with the account and the query cache. */
export function SessionProvider({ config, children }: SessionProviderProps): ReactElement {
    const [session] = useState(() => new SessionService(config));
    const [queryClient] = useState(createQueryClient);
    const signedInAccount = useStore(session.state, (state) => (state.status === 'signedIn' ? state.account : null));
    // A sheet that is still closing after sign-out renders once more, so the last account stays in the context.
    const [account, setAccount] = useState<Account | null>(null);
    if (signedInAccount && signedInAccount !== account) {
        setAccount(signedInAccount);
    }

    useEffect(() => {
        void session.restore();
        return () => void session.close();
    }, [session]);

    useLayoutEffect(() => {
        if (!signedInAccount) {
            return undefined;
        }
        const disconnect = connectQueryInvalidation(signedInAccount, queryClient);
        return () => {
            disconnect();
            queryClient.clear();
        };
    }, [signedInAccount, queryClient]);

    return (
        <SessionContext value={session}>
            <AccountContext value={account}>
                <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
            </AccountContext>
        </SessionContext>
    );
}
