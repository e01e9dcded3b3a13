import type { User } from '../../api/schemas';
import type { SyncContext } from '../../sync/SyncContext';
import type { SyncEngine } from '../../sync/SyncEngine';

/** A signed-in user's data on this device. Services take it as their first parameter. */
export interface Account extends SyncContext {
    readonly sync: SyncEngine;
    getUser(): User;
}
