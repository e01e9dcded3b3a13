import { usePracticeSettings } from './usePracticeSettings';

/** The semitones by which the user has transposed the score. */
export function useScoreTransposition(scoreId: string): number {
    return usePracticeSettings(scoreId).transposeSemitones;
}
