import type { User } from '../../api/schemas';
import { useAccount } from '../useAccount';
import { useSessionState } from '../useSession';

/** The signed-in user, kept current after a rename or a verification. */
export function useCurrentUser(): User {
    const account = useAccount();
    const state = useSessionState();
    // A screen renders once more while it is being removed after sign-out.
    return state.status === 'signedIn' ? state.user : account.getUser();
}
