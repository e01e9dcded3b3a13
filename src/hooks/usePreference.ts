import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { runReportingErrors } from '../components/app/runReportingErrors';
import type { LocalStore } from '../storage/LocalStore';
import { getPreference, setPreference, type Preference } from '../storage/preferences';
import { useAccount } from './useAccount';

interface PreferenceSource<Value> {
    subscribe(onChange: () => void): () => void;
    getValue(): Value;
}

/** Caches the value, because `useSyncExternalStore` needs the same object until it changes. */
function createPreferenceSource<Value>(store: LocalStore, preference: Preference<Value>): PreferenceSource<Value> {
    let value = getPreference(store.db, preference);

    function refreshValue(): void {
        const storedValue = getPreference(store.db, preference);
        if (JSON.stringify(storedValue) !== JSON.stringify(value)) {
            value = storedValue;
        }
    }

    return {
        getValue: () => value,
        subscribe(onChange) {
            refreshValue();
            return store.subscribeToChanges((changes) => {
                if (changes.get('preference')?.has(preference.key)) {
                    refreshValue();
                    onChange();
                }
            });
        },
    };
}

/**
 * A per-device preference of the account. `preference` must keep its identity between renders. A failed write, as on a
 * full disk, shows a toast and keeps the old value.
 */
export function usePreference<Value>(preference: Preference<Value>): [Value, (value: Value) => void] {
    const account = useAccount();
    const source = useMemo(() => createPreferenceSource(account, preference), [account, preference]);
    const setValue = useCallback(
        (value: Value) => void runReportingErrors(() => setPreference(account, preference, value)),
        [account, preference],
    );
    return [useSyncExternalStore(source.subscribe, source.getValue), setValue];
}
