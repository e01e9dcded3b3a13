import { DEFAULT_STAFF_SPACE_PX } from '../../notation/layout/scoreLayout';
import type { InstrumentKey } from '../../notation/transposition/transposeScore';
import { definePreference, type Preference } from '../../storage/preferences';

/** Staff sizes are percentages of the standard staff space. */
export const STAFF_SIZE_PERCENT = { min: 60, max: 220, step: 10 } as const;

export const DEFAULT_STAFF_SIZE_PERCENT = definePreference('viewer.defaultStaffSizePercent', 100);

export interface ScoreDisplaySettings {
    /** Null is the full score. */
    readonly partIds: readonly string[] | null;
    /** Null follows the default size. */
    readonly staffSizePercent: number | null;
    readonly instrumentKey: InstrumentKey;
}

export function defineDisplayPreference(scoreId: string): Preference<ScoreDisplaySettings> {
    return definePreference<ScoreDisplaySettings>(`viewer.display.${scoreId}`, {
        partIds: null,
        staffSizePercent: null,
        instrumentKey: 'C',
    });
}

export function defineHiddenLayersPreference(scoreId: string): Preference<readonly string[]> {
    return definePreference<readonly string[]>(`viewer.hiddenLayers.${scoreId}`, []);
}

export function convertStaffSizeToPixels(staffSizePercent: number): number {
    return (DEFAULT_STAFF_SPACE_PX * staffSizePercent) / 100;
}
