import {
    getDiatonicNumber,
    getMidiNoteNumber,
    STEPS,
    STEPS_PER_OCTAVE,
    type Chord,
    type NoteMark,
    type PartMeasure,
    type Pitch,
} from '../../notation/model';
import { getAccidentalAlter, getKeyAlter } from '../../notation/model/accidentals';
import { getKeyAt, listChordsByOnset } from '../../notation/model/traversal';

/** 1 is the note above, and -1 the note below. */
export type NeighborSide = 1 | -1;

/** The alteration that a note without a sign would have at `chord`, from the measure so far or else the key. */
function findImpliedAlter(measure: PartMeasure, chord: Chord, pitch: Omit<Pitch, 'alter'>): number {
    const earlierNote = listChordsByOnset(measure.voices)
        .filter(({ onset, staffIndex }) => onset <= chord.onset && staffIndex === chord.staffIndex)
        .flatMap(({ notes }) => notes)
        .findLast((note) => note.pitch?.step === pitch.step && note.pitch.octave === pitch.octave);
    return earlierNote?.pitch?.alter ?? getKeyAlter(getKeyAt(measure, chord.staffIndex, chord.onset), pitch.step);
}

/** Only a turn has two neighbours, so on any other ornament the side on which the sign is printed does not matter. */
function findMarkedAlter(mark: NoteMark | undefined, side: NeighborSide): number | undefined {
    if (mark?.name.endsWith('turn')) {
        return getAccidentalAlter(side === 1 ? mark.accidentalAbove : mark.accidentalBelow);
    }
    return getAccidentalAlter(mark?.accidentalAbove ?? mark?.accidentalBelow);
}

/** Semitones from `pitch`, a note of `chord`, to the neighbouring note that the ornament `mark` plays. */
export function computeNeighborSemitones(
    measure: PartMeasure,
    chord: Chord,
    pitch: Pitch,
    mark: NoteMark | undefined,
    side: NeighborSide,
): number {
    const diatonicNumber = getDiatonicNumber(pitch) + side;
    const octave = Math.floor(diatonicNumber / STEPS_PER_OCTAVE);
    const step = STEPS[diatonicNumber - octave * STEPS_PER_OCTAVE];
    const alter = findMarkedAlter(mark, side) ?? findImpliedAlter(measure, chord, { step, octave });
    const semitones = getMidiNoteNumber({ step, octave, alter }) - getMidiNoteNumber(pitch);
    // The key's neighbour of a chromatic note can be the same key, as F is to E sharp.
    return semitones * side > 0 ? semitones : side;
}
