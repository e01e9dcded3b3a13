import { create as createAxios, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { createNetworkError, createResponseError } from './ApiError';
import type { ApiSchemas, User } from './schemas';

const REQUEST_TIMEOUT_MS = 12_000;
// A push or a pull page can be several megabytes on a slow connection.
const SYNC_TIMEOUT_MS = 60_000;
const DEFAULT_RENDER_RETRY_SECONDS = 1;

export interface ApiClientOptions {
    readonly apiUrl: string;
    readonly getToken?: () => string | null;
    /** Called when the server refuses the current token. */
    readonly onUnauthorized?: () => void;
}

export type RenderStatus = { readonly isReady: true } | { readonly isReady: false; readonly retryAfterMs: number };

/** Every request rejects with an `ApiError`. */
export interface ApiClient {
    readonly socketUrl: string;
    getToken(): string | null;
    /** Reports a refusal of `token` that arrived outside this client, on the socket or in a file transfer. */
    reportUnauthorized(token: string | null): void;
    getBlobUrl(blobKey: string, semitones?: number): string;
    signUp(request: ApiSchemas['SignUpRequest']): Promise<ApiSchemas['Session']>;
    logIn(request: ApiSchemas['LogInRequest']): Promise<ApiSchemas['Session']>;
    logOut(): Promise<void>;
    verifyEmail(request: ApiSchemas['VerifyEmailRequest']): Promise<User>;
    resendVerification(): Promise<void>;
    requestPasswordReset(request: ApiSchemas['PasswordResetCodeRequest']): Promise<void>;
    resetPassword(request: ApiSchemas['ResetPasswordRequest']): Promise<ApiSchemas['Session']>;
    changePassword(request: ApiSchemas['ChangePasswordRequest']): Promise<void>;
    getCurrentUser(): Promise<User>;
    updateCurrentUser(request: ApiSchemas['UpdateUserRequest']): Promise<User>;
    deleteCurrentUser(request: ApiSchemas['DeleteUserRequest']): Promise<void>;
    getStorageUsage(): Promise<ApiSchemas['StorageUsage']>;
    resendInvite(membershipId: string): Promise<void>;
    pushOps(ops: ApiSchemas['Op'][], signal?: AbortSignal): Promise<ApiSchemas['PushResponse']>;
    pullChanges(since: string, limit: number, signal?: AbortSignal): Promise<ApiSchemas['PullResponse']>;
    /** Starts the render of a pitched copy if there is none yet. */
    getRenderStatus(blobKey: string, semitones: number, signal?: AbortSignal): Promise<RenderStatus>;
}

export function createAuthorizationHeaders(token: string | null): Record<string, string> {
    return token === null ? {} : { Authorization: `Bearer ${token}` };
}

export function createApiClient({ apiUrl, getToken = () => null, onUnauthorized }: ApiClientOptions): ApiClient {
    const baseUrl = apiUrl.replace(/\/+$/, '');
    const http = createAxios({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS, validateStatus: null });

    function reportUnauthorized(token: string | null): void {
        // A late response to an earlier token says nothing about the session that replaced it.
        if (token !== null && token === getToken()) {
            onUnauthorized?.();
        }
    }

    async function sendRequest<Data>(config: AxiosRequestConfig): Promise<AxiosResponse<Data>> {
        const requestName = `${config.method} ${config.url}`;
        const token = getToken();
        const response = await http
            .request<Data>({ ...config, headers: createAuthorizationHeaders(token) })
            .catch((error: unknown) => Promise.reject(createNetworkError(requestName, error)));
        if (response.status === 401) {
            reportUnauthorized(token);
        }
        if (response.status >= 300) {
            throw createResponseError(requestName, response.status, response.data);
        }
        return response;
    }

    async function requestJson<Data>(config: AxiosRequestConfig): Promise<Data> {
        const { data } = await sendRequest<Data>(config);
        // A captive portal answers 200 with its own page.
        if (typeof data !== 'object' || data === null) {
            throw createNetworkError(`${config.method} ${config.url}`, 'the response body is not a JSON object');
        }
        return data;
    }

    async function requestNoContent(config: AxiosRequestConfig): Promise<void> {
        await sendRequest(config);
    }

    return {
        socketUrl: `${baseUrl.replace(/^http/, 'ws')}/ws`,
        getToken,
        reportUnauthorized,
        getBlobUrl: (blobKey, semitones) => `${baseUrl}/blobs/${blobKey}${semitones ? `?semitones=${semitones}` : ''}`,
        signUp: (data) => requestJson({ method: 'POST', url: '/auth/signup', data }),
        logIn: (data) => requestJson({ method: 'POST', url: '/auth/login', data }),
        logOut: () => requestNoContent({ method: 'POST', url: '/auth/logout' }),
        verifyEmail: (data) => requestJson({ method: 'POST', url: '/auth/verify-email', data }),
        resendVerification: () => requestNoContent({ method: 'POST', url: '/auth/resend-verification' }),
        requestPasswordReset: (data) => requestNoContent({ method: 'POST', url: '/auth/request-password-reset', data }),
        resetPassword: (data) => requestJson({ method: 'POST', url: '/auth/reset-password', data }),
        changePassword: (data) => requestNoContent({ method: 'POST', url: '/auth/change-password', data }),
        getCurrentUser: () => requestJson({ method: 'GET', url: '/me' }),
        updateCurrentUser: (data) => requestJson({ method: 'PATCH', url: '/me', data }),
        deleteCurrentUser: (data) => requestNoContent({ method: 'DELETE', url: '/me', data }),
        getStorageUsage: () => requestJson({ method: 'GET', url: '/me/storage' }),
        resendInvite: (id) => requestNoContent({ method: 'POST', url: `/memberships/${id}/resend-invite` }),
        pushOps: (ops, signal) =>
            requestJson({ method: 'POST', url: '/sync/push', data: { ops }, timeout: SYNC_TIMEOUT_MS, signal }),
        pullChanges: (since, limit, signal) =>
            requestJson({
                method: 'GET',
                url: '/sync/pull',
                params: { since, limit },
                timeout: SYNC_TIMEOUT_MS,
                signal,
            }),
        async getRenderStatus(blobKey, semitones, signal) {
            const config = { method: 'HEAD', url: `/blobs/${blobKey}`, params: { semitones }, signal };
            const { status, headers } = await sendRequest(config);
            const retrySeconds = Number(headers['retry-after']) || DEFAULT_RENDER_RETRY_SECONDS;
            return status === 202 ? { isReady: false, retryAfterMs: retrySeconds * 1000 } : { isReady: true };
        },
    };
}
