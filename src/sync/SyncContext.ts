import type { ApiClient } from '../api/ApiClient';
import type { FileStore } from '../device/files';
import type { Score } from '../notation/model';
import type { LocalStore } from '../storage/LocalStore';
import type { ServerClock } from './serverClock';

/** Engraves the first measures of a score as a JSON value, which is stored in `scoreStates.opening`. */
export type ComputeOpening = (model: Score) => unknown;

/** One account's storage and server access on one device. */
export interface SyncContext extends LocalStore {
    readonly userId: string;
    readonly clock: ServerClock;
    readonly api: ApiClient;
    readonly files: FileStore;
    /** The account's directory in `files`. */
    readonly directoryPath: string;
    readonly computeOpening: ComputeOpening | undefined;
    computeSha256(bytes: Uint8Array): Promise<string>;
}
