import { getErrorCode, type SyncErrorCode } from '../../sync/syncErrors';
import { RuleViolationError } from './RuleViolationError';

const SERVER_PROBLEM = 'The server is having trouble. Try again in a moment.';

const ERROR_MESSAGES: Readonly<Record<SyncErrorCode, string>> = {
    offline: 'You’re offline. Connect to the internet and try again.',
    network_error: 'Can’t reach the server. Check your connection and try again.',
    wifi_required: 'Recordings transfer on Wi-Fi only. Join a Wi-Fi network, or change this in Settings.',
    disk_full: 'This device is out of storage, so nothing was saved. Free up some space and try again.',
    hash_mismatch: 'The file was damaged on its way here. Try again.',
    score_missing: 'This score was deleted or is no longer shared with you.',
    unsupported_audio: 'Choose an MP3 or M4A recording.',
    audio_too_large: 'This recording is larger than 200 MB.',
    server_restored: 'The server was restored from an earlier backup. If the change doesn’t come back, make it again.',
    unexpected_error: 'Something went wrong. Try again.',
    invalid_request: 'The server couldn’t accept this. Check what you entered and try again.',
    unauthorized: 'Your session has ended. Sign in again.',
    invalid_credentials: 'The email or password is not correct.',
    invalid_code: 'That code is wrong or has expired. Ask for a new one.',
    email_taken: 'An account with this email already exists. Sign in instead.',
    not_found: 'This is no longer on the server.',
    invite_not_pending: 'This invite was already accepted or withdrawn.',
    blob_conflict: 'The server holds a different copy of this file. Add the file again.',
    payload_too_large: 'This is too large for the server.',
    quota_exceeded: 'Your cloud storage is full. Delete some scores or recordings, then try again.',
    unsupported_media_type: 'The server doesn’t accept this kind of file.',
    render_failed: 'This recording couldn’t be transposed.',
    rate_limited: 'Too many attempts. Wait a few minutes and try again.',
    unavailable: SERVER_PROBLEM,
    internal_error: SERVER_PROBLEM,
    invalid_record: 'The server couldn’t accept this change.',
    forbidden: 'You no longer have permission to make this change.',
    missing_dependency: 'Waiting for the score, folder or workspace it belongs to.',
    dependency_purged: 'The score or workspace it belongs to was deleted for good.',
    blob_missing: 'Waiting for the file to upload.',
    folder_cycle: 'Another device moved these folders at the same time, and a folder can’t be inside itself.',
    member_limit: 'A workspace can have at most 200 members.',
    record_quota_exceeded:
        'Your account is full of marks, setlists and other library items. Deleted ones free their space after 30 days.',
    owner_cannot_leave: 'The owner can’t leave a workspace.',
};

/** A sentence for the user. An unknown code, as from a newer server, gets a general one. */
export function describeErrorCode(errorCode: string): string {
    return ERROR_MESSAGES[errorCode as SyncErrorCode] ?? ERROR_MESSAGES.unexpected_error;
}

/** A sentence for the user about a refused edit, or a failed save, request or transfer. */
export function describeError(error: unknown): string {
    return error instanceof RuleViolationError ? error.explanation : describeErrorCode(getErrorCode(error));
}
