import { createContext, use, useEffect } from 'react';
import { useStore } from 'zustand';
import type { SessionService, SessionState } from '../services/session/SessionService';

export const SessionContext = createContext<SessionService | null>(null);

export function useSession(): SessionService {
    const session = use(SessionContext);
    if (!session) {
        throw new Error('useSession: no SessionProvider above this component');
    }
    return session;
}

export function useSessionState(): SessionState {
    return useStore(useSession().state);
}

/** While the calling screen is mounted, an expired session does not return to Sign-in. */
export function useHoldSession(): void {
    const session = useSession();
    useEffect(() => session.holdSession(), [session]);
}
