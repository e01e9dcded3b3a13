import type { User } from '../../api/schemas';
import type { SecureStorage } from '../../device/DeviceServices';

const SESSION_KEY = 'rastrum.session';
const REVOCATIONS_KEY = 'rastrum.pendingRevocations';
// Secure storage suits only small values, and a token that is dropped here still expires on the server.
const MAX_PENDING_REVOCATIONS = 4;

export interface StoredSession {
    readonly user: User;
    /** Null once the server has refused the token. */
    readonly token: string | null;
}

export async function loadSession(storage: SecureStorage): Promise<StoredSession | null> {
    return JSON.parse((await storage.getItem(SESSION_KEY)) ?? 'null');
}

export function saveSession(storage: Pick<SecureStorage, 'setItem'>, session: StoredSession): Promise<void> {
    return storage.setItem(SESSION_KEY, JSON.stringify(session));
}

export function deleteSession(storage: SecureStorage): Promise<void> {
    return storage.deleteItem(SESSION_KEY);
}

/** The tokens of sessions that were signed out, and that the server has not yet revoked. */
export async function loadPendingRevocations(storage: SecureStorage): Promise<string[]> {
    return JSON.parse((await storage.getItem(REVOCATIONS_KEY)) ?? '[]');
}

export async function updatePendingRevocations(
    storage: SecureStorage,
    update: (tokens: string[]) => string[],
): Promise<void> {
    const tokens = update(await loadPendingRevocations(storage)).slice(-MAX_PENDING_REVOCATIONS);
    await storage.setItem(REVOCATIONS_KEY, JSON.stringify(tokens));
}
