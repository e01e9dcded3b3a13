import { ApiError, type ApiErrorCode } from '../api/ApiError';
import type { ApiSchemas } from '../api/schemas';
import { isDiskFullError } from '../storage/storageErrors';

type DeviceErrorCode =
    | 'offline'
    | 'wifi_required'
    | 'disk_full'
    | 'hash_mismatch'
    | 'score_missing'
    | 'unsupported_audio'
    | 'audio_too_large'
    | 'server_restored'
    | 'unexpected_error';

export type SyncErrorCode = ApiErrorCode | ApiSchemas['OpErrorCode'] | DeviceErrorCode;

/** A failure that the device detected itself. */
export class SyncError extends Error {
    override readonly name = 'SyncError';

    constructor(
        readonly errorCode: DeviceErrorCode,
        message: string,
    ) {
        super(message);
    }
}

export function getErrorCode(error: unknown): SyncErrorCode {
    if (isDiskFullError(error)) {
        return 'disk_full';
    }
    return error instanceof ApiError || error instanceof SyncError ? error.errorCode : 'unexpected_error';
}
