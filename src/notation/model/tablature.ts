import { SEMITONES_PER_OCTAVE } from './pitch';

export interface FretPosition {
    /** From 0 at the top line. */
    readonly stringIndex: number;
    readonly fret: number;
}

/**
 * The lowest fret that sounds `midiNoteNumber` on a string outside `usedStrings`. A note below every free string
 * moves up by octaves, as a player would take it.
 */
export function findFretPosition(
    midiNoteNumber: number,
    tuning: readonly number[],
    usedStrings: ReadonlySet<number>,
): FretPosition {
    const positions = tuning.map((openNote, stringIndex) => ({
        stringIndex,
        fret: Math.round(midiNoteNumber - openNote),
    }));
    const freePositions = positions.filter((position) => !usedStrings.has(position.stringIndex));
    const candidates = (freePositions.length > 0 ? freePositions : positions).sort(
        (first, second) => first.fret - second.fret,
    );
    const playablePosition = candidates.find((position) => position.fret >= 0);
    if (playablePosition) {
        return playablePosition;
    }
    const { stringIndex, fret } = candidates[candidates.length - 1];
    return { stringIndex, fret: fret + Math.ceil(-fret / SEMITONES_PER_OCTAVE) * SEMITONES_PER_OCTAVE };
}
