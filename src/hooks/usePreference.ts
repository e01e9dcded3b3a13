import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { getPreference, setPreference, type Preference } from '../storage/preferences';
import { useAccount } from './useAccount';

/** A per-device preference of the account. `preference` must be a constant. */
export function usePreference<Value>(preference: Preference<Value>): [Value, (value: Value) => void] {
    const account = useAccount();
    const source = useMemo(() => {
        let value = getPreference(account.db, preference);
        const subscribe = (onChange: () => void): (() => void) => {
            value = getPreference(account.db, preference);
            return account.subscribeToChanges((changes) => {
                if (changes.get('preference')?.has(preference.key)) {
                    value = getPreference(account.db, preference);
                    onChange();
                }
            });
        };
        return { subscribe, getValue: () => value };
    }, [account, preference]);
    const setValue = useCallback((value: Value) => setPreference(account, preference, value), [account, preference]);
    return [useSyncExternalStore(source.subscribe, source.getValue), setValue];
}
