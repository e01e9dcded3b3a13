import { useSessionState } from '../useSession';

/** True while the user reads on after the server has refused the session. */
export function useIsSessionExpired(): boolean {
    const state = useSessionState();
    return state.status === 'signedIn' && state.isExpired;
}
