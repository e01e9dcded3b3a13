import { sql } from 'drizzle-orm';
import type { Database } from './database';
import type { EntityName } from './entities';

/**
 * What changed. The ids of an entity are record ids, those of `scoreState` and `localFile` are score ids, those of
 * `outbox` are the ids of the edited records, and those of `preference` are keys.
 */
export type ChangeTopic = EntityName | 'scoreState' | 'localFile' | 'outbox' | 'preference' | 'syncNotice';

export type ChangeSet = ReadonlyMap<ChangeTopic, ReadonlySet<string>>;

/** An account's database, with transactions that report what they changed once they commit. */
export interface LocalStore {
    readonly db: Database;
    /** Runs a synchronous callback atomically. Calls may nest. */
    runTransaction<Result>(callback: () => Result): Result;
    notifyChange(topic: ChangeTopic, ids: readonly string[]): void;
    subscribeToChanges(listener: (changes: ChangeSet) => void): () => void;
}

export function createLocalStore(db: Database): LocalStore {
    const listeners = new Set<(changes: ChangeSet) => void>();
    let unpublishedChanges = new Map<ChangeTopic, Set<string>>();
    let transactionDepth = 0;

    function publishChanges(): void {
        if (transactionDepth > 0 || unpublishedChanges.size === 0) {
            return;
        }
        const changes = unpublishedChanges;
        unpublishedChanges = new Map();
        listeners.forEach((listener) => listener(changes));
    }

    function rollBack(): void {
        try {
            if (transactionDepth === 1) {
                unpublishedChanges = new Map();
                db.run(sql`rollback`);
            } else {
                db.run(sql`rollback to local_store`);
                db.run(sql`release local_store`);
            }
        } catch {
            // SQLite has already rolled back after a full disk. The caller rethrows that error, which is the cause.
        }
    }

    function runTransaction<Result>(callback: () => Result): Result {
        let result: Result;
        db.run(sql`savepoint local_store`);
        transactionDepth += 1;
        try {
            result = callback();
            db.run(sql`release local_store`);
        } catch (error) {
            rollBack();
            throw error;
        } finally {
            transactionDepth -= 1;
        }
        publishChanges();
        return result;
    }

    return {
        db,
        runTransaction,
        notifyChange(topic, ids) {
            if (ids.length === 0) {
                return;
            }
            const changedIds = unpublishedChanges.get(topic) ?? new Set();
            ids.forEach((id) => changedIds.add(id));
            unpublishedChanges.set(topic, changedIds);
            publishChanges();
        },
        subscribeToChanges(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}
