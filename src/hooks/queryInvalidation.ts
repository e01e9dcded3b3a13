import type { Query, QueryClient } from '@tanstack/react-query';
import type { ChangeSet, ChangeTopic, LocalStore } from '../storage/LocalStore';

/** Any change of a topic, or only a change of one id. */
export type QueryTopic = ChangeTopic | readonly [topic: ChangeTopic, id: string];

// A first sync changes a topic many times a second. The first change shows at once, and later ones in batches.
const DEFAULT_THROTTLE_MS = 100;
const THROTTLE_MS: Partial<Record<ChangeTopic, number>> = { localFile: 500, scoreState: 500, outbox: 250 };

function isAffected(query: Query, changes: ChangeSet): boolean {
    const topics = (query.meta?.topics ?? []) as readonly QueryTopic[];
    return topics.some((topic) =>
        typeof topic === 'string' ? changes.has(topic) : changes.get(topic[0])?.has(topic[1]),
    );
}

function refreshQueries(queryClient: QueryClient, changes: ChangeSet): void {
    const predicate = (query: Query): boolean => isAffected(query, changes);
    // A first read that is still running would otherwise be kept, although it started before the change.
    void queryClient.cancelQueries({ predicate });
    void queryClient.invalidateQueries({ predicate });
}

/** Keeps the queries of `useLocalQuery` current. Returns the function that stops it. */
export function connectQueryInvalidation(store: LocalStore, queryClient: QueryClient): () => void {
    const throttles = new Map<ChangeTopic, { timer: ReturnType<typeof setTimeout>; deferredIds: Set<string> }>();

    function endThrottle(topic: ChangeTopic): void {
        const deferredIds = throttles.get(topic)?.deferredIds;
        throttles.delete(topic);
        if (deferredIds?.size) {
            refreshThrottled(new Map([[topic, deferredIds]]));
        }
    }

    function refreshThrottled(changes: ChangeSet): void {
        const dueChanges = new Map<ChangeTopic, ReadonlySet<string>>();
        for (const [topic, ids] of changes) {
            const throttle = throttles.get(topic);
            if (throttle) {
                ids.forEach((id) => throttle.deferredIds.add(id));
            } else {
                const timer = setTimeout(() => endThrottle(topic), THROTTLE_MS[topic] ?? DEFAULT_THROTTLE_MS);
                throttles.set(topic, { timer, deferredIds: new Set() });
                dueChanges.set(topic, ids);
            }
        }
        refreshQueries(queryClient, dueChanges);
    }

    const unsubscribe = store.subscribeToChanges((changes) => {
        // Removed, not invalidated: a screen that mounts later must not start from data that is out of date.
        queryClient.removeQueries({
            predicate: (query) => query.getObserversCount() === 0 && isAffected(query, changes),
        });
        refreshThrottled(changes);
    });

    return () => {
        unsubscribe();
        throttles.forEach(({ timer }) => clearTimeout(timer));
    };
}
