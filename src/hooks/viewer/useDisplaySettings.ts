import { useMemo } from 'react';
import type { InstrumentKey } from '../../notation/transposition/transposeScore';
import {
    DEFAULT_STAFF_SIZE_PERCENT,
    defineDisplayPreference,
    type ScoreDisplaySettings,
} from '../../services/annotations/viewerPreferences';
import { usePreference } from '../usePreference';

export interface DisplaySettings {
    readonly partIds: readonly string[] | null;
    readonly staffSizePercent: number;
    readonly instrumentKey: InstrumentKey;
    readonly updateSettings: (patch: Partial<ScoreDisplaySettings>) => void;
}

/** How this device shows one score. */
export function useDisplaySettings(scoreId: string): DisplaySettings {
    const [settings, setSettings] = usePreference(useMemo(() => defineDisplayPreference(scoreId), [scoreId]));
    const [defaultStaffSizePercent] = usePreference(DEFAULT_STAFF_SIZE_PERCENT);
    return {
        ...settings,
        staffSizePercent: settings.staffSizePercent ?? defaultStaffSizePercent,
        updateSettings: (patch) => setSettings({ ...settings, ...patch }),
    };
}
