import type { ApiSchemas } from './schemas';

/** `network_error` means that no response arrived. */
export type ApiErrorCode = ApiSchemas['ErrorCode'] | 'network_error';

// A HEAD response, a file download and an error page from a proxy carry no problem document.
const ERROR_CODES_BY_STATUS: Readonly<Record<number, ApiErrorCode>> = {
    401: 'unauthorized',
    404: 'not_found',
    413: 'payload_too_large',
    422: 'render_failed',
    429: 'rate_limited',
};

export class ApiError extends Error {
    override readonly name = 'ApiError';

    constructor(
        readonly errorCode: ApiErrorCode,
        message: string,
        options?: ErrorOptions,
    ) {
        super(message, options);
    }
}

function readProblem(body: unknown): Partial<ApiSchemas['Problem']> {
    try {
        return (typeof body === 'string' ? JSON.parse(body) : body) ?? {};
    } catch {
        return {};
    }
}

export function createResponseError(requestName: string, status: number, body?: unknown): ApiError {
    const problem = readProblem(body);
    const errorCode = problem.errorCode ?? ERROR_CODES_BY_STATUS[status] ?? 'unavailable';
    return new ApiError(errorCode, `${requestName}: status=${status} errorCode=${errorCode} ${problem.detail ?? ''}`);
}

export function createNetworkError(requestName: string, cause: unknown): ApiError {
    return new ApiError('network_error', `${requestName}: no response: ${String(cause)}`, { cause });
}
