import { createStore, type StoreApi } from 'zustand/vanilla';
import { createApiClient, type ApiClient } from '../../api/ApiClient';
import type { ApiSchemas, User } from '../../api/schemas';
import type { Account } from '../account/Account';
import { deleteAccountData, openAccount, type AccountConfig, type OpenAccount } from '../account/accountStorage';
import { deleteSession, loadSession, saveSession, updatePendingRevocations, type StoredSession } from './storedSession';
import { revokePendingTokens } from './tokenRevocation';

export type SessionConfig = AccountConfig;

export type SessionState =
    | { readonly status: 'restoring' }
    /** The stored account could not be opened. `restore` tries again. */
    | { readonly status: 'failed'; readonly error: unknown }
    /** With an `expiredUser`, `continueOffline` returns to that user's library. */
    | { readonly status: 'signedOut'; readonly expiredUser: User | null }
    /** While `isExpired`, edits are queued and nothing syncs. */
    | { readonly status: 'signedIn'; readonly account: Account; readonly user: User; readonly isExpired: boolean };

interface ActiveSession extends OpenAccount {
    readonly credentials: { current: StoredSession };
}

/** Who is signed in on this device. Its methods reject with errors that `describeError` can word. */
export class SessionService {
    readonly state: StoreApi<SessionState> = createStore<SessionState>(() => ({ status: 'restoring' }));
    private readonly anonymousApi: ApiClient;
    private active: ActiveSession | null = null;
    private holdCount = 0;
    private isExpiryDeferred = false;
    private lastTransition: Promise<unknown> = Promise.resolve();

    constructor(private readonly config: SessionConfig) {
        this.anonymousApi = createApiClient({ apiUrl: config.apiUrl });
    }

    /** Opens the stored session without waiting for the network. */
    restore(): Promise<void> {
        return this.runTransition(async () => {
            try {
                const session = await loadSession(this.config.services.secureStorage);
                if (session) {
                    await this.activateSession(session);
                }
                if (session?.token) {
                    this.publishSignedIn();
                    void this.refreshUser();
                } else {
                    this.publishSignedOut();
                }
            } catch (error) {
                this.state.setState({ status: 'failed', error }, true);
            }
            this.revokeTokensInBackground();
        });
    }

    async signUp(request: ApiSchemas['SignUpRequest']): Promise<Account> {
        return this.startSession(await this.anonymousApi.signUp(request));
    }

    async signIn(request: ApiSchemas['LogInRequest']): Promise<Account> {
        return this.startSession(await this.anonymousApi.logIn(request));
    }

    requestPasswordReset(email: string): Promise<void> {
        return this.anonymousApi.requestPasswordReset({ email });
    }

    /** Sets the password and signs in. */
    async resetPassword(request: ApiSchemas['ResetPasswordRequest']): Promise<Account> {
        return this.startSession(await this.anonymousApi.resetPassword(request));
    }

    /** Works offline. The account's data and unsent edits stay on the device for its next sign-in. */
    signOut(): Promise<void> {
        return this.runTransition(async () => {
            const { secureStorage } = this.config.services;
            const token = this.active?.credentials.current.token;
            await deleteSession(secureStorage);
            await this.closeAccount();
            if (token) {
                await updatePendingRevocations(secureStorage, (tokens) => [...tokens, token]);
                this.revokeTokensInBackground();
            }
        });
    }

    /** After an expiry, returns to the library without signing in. */
    continueOffline(): void {
        this.publishSignedIn();
    }

    /** From an expired session that is being read offline, returns to Sign-in. */
    requestSignIn(): void {
        this.publishSignedOut();
    }

    /** Defers the return to Sign-in after an expiry until the returned function is called. */
    holdSession(): () => void {
        this.holdCount += 1;
        return () => {
            this.holdCount -= 1;
            // One screen may release its hold just before the next one takes its own.
            queueMicrotask(() => {
                if (this.holdCount === 0 && this.isExpiryDeferred) {
                    this.publishSignedOut();
                }
            });
        };
    }

    async verifyEmail(verificationCode: string): Promise<void> {
        const { account } = this.getActiveSession();
        await this.updateUser(await account.api.verifyEmail({ verificationCode }));
        account.sync.retryNow();
    }

    async resendVerification(): Promise<void> {
        await this.getActiveSession().account.api.resendVerification();
    }

    async changePassword(request: ApiSchemas['ChangePasswordRequest']): Promise<void> {
        await this.getActiveSession().account.api.changePassword(request);
    }

    async changeDisplayName(displayName: string): Promise<void> {
        await this.updateUser(await this.getActiveSession().account.api.updateCurrentUser({ displayName }));
    }

    /** Picks up a name or a verification from another device. Keeps the stored user when the request fails. */
    async refreshUser(): Promise<void> {
        await this.active?.account.api
            .getCurrentUser()
            .then((user) => this.updateUser(user))
            .catch(() => undefined);
    }

    /** Deletes the account on the server, then on this device. */
    async deleteAccount(password: string): Promise<void> {
        const { account } = this.getActiveSession();
        // The deletion revokes the token, which must not appear as an expiry.
        const releaseHold = this.holdSession();
        try {
            await account.api.deleteCurrentUser({ password });
            await this.runTransition(async () => {
                await deleteSession(this.config.services.secureStorage);
                await this.closeAccount();
                await deleteAccountData(this.config.services, account.userId);
            });
        } finally {
            releaseHold();
        }
    }

    /** Stops syncing and closes the database, keeping the stored session, as when the app exits. */
    close(): Promise<void> {
        return this.runTransition(async () => {
            this.state.setState({ status: 'restoring' }, true);
            await this.active?.close();
            this.active = null;
        });
    }

    /** Opening and closing accounts must not interleave. */
    private runTransition<Result>(transition: () => Promise<Result>): Promise<Result> {
        const result = this.lastTransition.then(transition);
        this.lastTransition = result.catch(() => undefined);
        return result;
    }

    private getActiveSession(): ActiveSession {
        if (!this.active) {
            throw new Error('get active session: no account is open');
        }
        return this.active;
    }

    private startSession(session: StoredSession): Promise<Account> {
        return this.runTransition(async () => {
            await saveSession(this.config.services.secureStorage, session);
            await this.activateSession(session);
            this.publishSignedIn();
            this.revokeTokensInBackground();
            return this.getActiveSession().account;
        });
    }

    private async activateSession(session: StoredSession): Promise<void> {
        if (this.active?.account.userId === session.user.id) {
            this.active.credentials.current = session;
            this.active.account.sync.refreshConnection();
            return;
        }
        if (this.active) {
            await this.closeAccount();
        }
        const credentials = { current: session };
        const { account, close } = await openAccount(this.config, {
            getUser: () => credentials.current.user,
            getToken: () => credentials.current.token,
            onUnauthorized: () => this.expireSession(credentials),
        });
        const unsubscribe = this.config.services.lifecycle.subscribeToForeground(() => void this.refreshUser());
        this.active = { account, credentials, close: () => close().finally(unsubscribe) };
        await account.sync.start();
    }

    private async closeAccount(): Promise<void> {
        const session = this.active;
        this.active = null;
        this.publishSignedOut();
        await session?.close();
    }

    private expireSession(credentials: ActiveSession['credentials']): void {
        if (this.active?.credentials !== credentials) {
            return;
        }
        credentials.current = { ...credentials.current, token: null };
        this.active.account.sync.refreshConnection();
        // If this write fails, the next start sends the old token and is refused again.
        this.storeCredentials(credentials).catch(() => undefined);
        if (this.holdCount > 0) {
            this.publishSignedIn();
            this.isExpiryDeferred = true;
        } else {
            this.publishSignedOut();
        }
    }

    private async updateUser(user: User): Promise<void> {
        const credentials = this.active?.credentials;
        if (credentials?.current.user.id !== user.id) {
            return;
        }
        credentials.current = { ...credentials.current, user };
        const state = this.state.getState();
        if (state.status === 'signedIn') {
            this.state.setState({ ...state, user }, true);
        }
        await this.storeCredentials(credentials);
    }

    private storeCredentials(credentials: ActiveSession['credentials']): Promise<void> {
        return this.runTransition(async () => {
            if (this.active?.credentials === credentials) {
                await saveSession(this.config.services.secureStorage, credentials.current);
            }
        });
    }

    private revokeTokensInBackground(): void {
        revokePendingTokens(this.config).catch((error: unknown) => console.warn('revoke pending tokens', error));
    }

    private publishSignedIn(): void {
        const { account, credentials } = this.getActiveSession();
        const { user, token } = credentials.current;
        this.isExpiryDeferred = false;
        this.state.setState({ status: 'signedIn', account, user, isExpired: token === null }, true);
    }

    private publishSignedOut(): void {
        this.isExpiryDeferred = false;
        this.state.setState({ status: 'signedOut', expiredUser: this.active?.credentials.current.user ?? null }, true);
    }
}
