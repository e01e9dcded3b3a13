import type { ChannelVolumes } from '../../playback/synthesizer/mixer';
import type { SpeedTrainer } from '../../playback/tempo';
import { definePreference, type Preference } from '../preferences';

export type AccompanimentSource = 'recording' | 'piano';

export interface ScoreSound {
    /** The piano plays instead while the score has no recording. */
    readonly source: AccompanimentSource;
    readonly volumes: ChannelVolumes;
    /** The mixer channels that the user plays or sings. Null until the user chooses. */
    readonly ownChannelIds: readonly string[] | null;
}

export const IS_METRONOME_ON = definePreference('practice.isMetronomeOn', false);
export const HAS_COUNT_IN = definePreference('practice.hasCountIn', false);
export const SPEED_TRAINER = definePreference<SpeedTrainer>('practice.speedTrainer', { stepPct: 5, targetPct: 100 });

export function defineScoreSoundPreference(scoreId: string): Preference<ScoreSound> {
    return definePreference(`practice.sound.${scoreId}`, { source: 'recording', volumes: {}, ownChannelIds: null });
}
