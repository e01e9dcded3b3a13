import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import type { Account } from '../../services/account/Account';
import { getPracticeSettings, type PracticeSettings } from '../../services/practice/practiceSettings';
import { useAccount } from '../useAccount';

interface SettingsSource {
    readonly subscribe: (onChange: () => void) => () => void;
    readonly getSettings: () => PracticeSettings;
}

/** Values that have not changed keep their identity, so that a saved tempo does not count as a new loop. */
function createSettingsSource(account: Account, scoreId: string): SettingsSource {
    let settings = getPracticeSettings(account, scoreId);
    function readSettings(): void {
        settings = replaceEqualDeep(settings, getPracticeSettings(account, scoreId));
    }
    return {
        getSettings: () => settings,
        subscribe: (onChange) => {
            readSettings();
            return account.subscribeToChanges((changes) => {
                if (changes.has('practiceState') || changes.get('score')?.has(scoreId)) {
                    readSettings();
                    onChange();
                }
            });
        },
    };
}

/** Available on the first render, so that a transposed score is never drawn in its written key first. */
export function usePracticeSettings(scoreId: string): PracticeSettings {
    const account = useAccount();
    const source = useMemo(() => createSettingsSource(account, scoreId), [account, scoreId]);
    return useSyncExternalStore(source.subscribe, source.getSettings);
}
