import { getDiatonicNumber, getMidiNoteNumber, STEPS_PER_OCTAVE } from '../../model';
import type { ClefSign, PartMeasure, Pitch, Spanner } from '../../model';
import { omitIfEmpty } from '../../model/draft';
import { findFretPosition } from '../../model/tablature';
import { getClefAt } from '../../model/traversal';
import type { ChordDraft, MeasureDraft, NoteDraft, PartDraft } from '../reading/drafts';
import { DEFAULT_LINE_COUNT } from './staffStates';

/** One measure of a part whose spanners and staff states are resolved. */
interface MeasureLocation {
    readonly measure: PartMeasure;
    readonly position: number;
    /** The diatonic number that sits on the line of a one-line percussion staff. */
    readonly singleLineNumber: number;
}

interface PositionContext extends MeasureLocation {
    readonly octaveShifts: readonly Extract<Spanner, { kind: 'octaveShift' }>[];
}

const TREBLE_NUMBER = getDiatonicNumber({ step: 'G', octave: 4 });
const TREBLE_LINE = 2;
const CLEF_NUMBERS: Readonly<Partial<Record<ClefSign, number>>> = {
    G: TREBLE_NUMBER,
    F: getDiatonicNumber({ step: 'F', octave: 3 }),
    C: getDiatonicNumber({ step: 'C', octave: 4 }),
};

/** Exporters disagree about which pitch names the line of a one-line staff, so the part's range is centred on it. */
export function findSingleLineNumber(part: PartDraft): number {
    const numbers = new Set<number>();
    for (const { voices } of part.hasUnpitchedNotes ? part.measures : []) {
        for (const { note, displayPitch } of voices.flatMap((voice) =>
            voice.chordDrafts.flatMap((chord) => chord.noteDrafts),
        )) {
            if (displayPitch && !note.pitch) {
                numbers.add(getDiatonicNumber(displayPitch));
            }
        }
    }
    return numbers.size > 0 ? Math.floor((Math.min(...numbers) + Math.max(...numbers)) / 2) : TREBLE_NUMBER;
}

function getOctaveShift({ octaveShifts, position }: PositionContext, staffIndex: number, onset: number): number {
    const shift = octaveShifts.findLast(
        ({ start, end }) =>
            start.staffIndex === staffIndex &&
            (start.position < position || start.onset <= onset) &&
            (end.position > position || end.onset > onset),
    );
    return shift?.octaves ?? 0;
}

/** Percussion and absent clefs place notes as the treble clef does. */
function locatePitch(pitch: Pitch, staffIndex: number, onset: number, context: PositionContext): number {
    const clef = getClefAt(context.measure, staffIndex, onset);
    const lineCount = context.measure.staves[staffIndex].lineCount || DEFAULT_LINE_COUNT;
    const clefNumber = CLEF_NUMBERS[clef.sign];
    const line = clefNumber === undefined ? TREBLE_LINE : clef.line;
    const lineNumber = (clefNumber ?? TREBLE_NUMBER) + (clef.octaveChange ?? 0) * STEPS_PER_OCTAVE;
    return (lineCount - line) * 2 + lineNumber - getDiatonicNumber(pitch);
}

function placeOnString(noteDraft: NoteDraft, chordDraft: ChordDraft, tuning: readonly number[]): void {
    const { note, stringNumber } = noteDraft;
    const midiNoteNumber = note.pitch ? getMidiNoteNumber(note.pitch) : tuning[0];
    if (stringNumber !== undefined && stringNumber <= tuning.length) {
        note.fret = noteDraft.fret ?? findFretPosition(midiNoteNumber, [tuning[stringNumber - 1]], new Set()).fret;
        note.staffPosition = (stringNumber - 1) * 2;
    } else {
        const usedStrings = new Set(chordDraft.noteDrafts.map((other) => (other.stringNumber ?? 0) - 1));
        const { stringIndex, fret } = findFretPosition(midiNoteNumber, tuning, usedStrings);
        noteDraft.stringNumber = stringIndex + 1;
        note.fret = fret;
        note.staffPosition = stringIndex * 2;
    }
    note.accidental = undefined;
}

function placeNote(noteDraft: NoteDraft, chordDraft: ChordDraft, context: PositionContext): void {
    const { note, displayPitch } = noteDraft;
    const { onset } = chordDraft.chord;
    const staffIndex = note.staffIndex ?? chordDraft.chord.staffIndex;
    const { tuning, lineCount = DEFAULT_LINE_COUNT } = context.measure.staves[staffIndex];
    // With a fret, the string is data for tablature rather than a printed string number.
    if (note.fingerings && (tuning || noteDraft.fret !== undefined)) {
        note.fingerings = omitIfEmpty(note.fingerings.filter((fingering) => fingering.kind !== 'string'));
    }
    if (tuning) {
        placeOnString(noteDraft, chordDraft, tuning);
    } else if (!displayPitch) {
        note.staffPosition = Math.max(lineCount - 1, 0);
    } else if (lineCount === 1 && !note.pitch) {
        note.staffPosition = context.singleLineNumber - getDiatonicNumber(displayPitch);
    } else {
        const shiftSteps = getOctaveShift(context, staffIndex, onset) * STEPS_PER_OCTAVE;
        note.staffPosition = locatePitch(displayPitch, staffIndex, onset, context) + shiftSteps;
    }
}

export function resolveStaffPositions(
    draft: MeasureDraft,
    { measure, position, singleLineNumber }: MeasureLocation,
): void {
    const octaveShifts = measure.spanners?.filter((spanner) => spanner.kind === 'octaveShift') ?? [];
    const context = { measure, position, singleLineNumber, octaveShifts };
    for (const voice of draft.voices) {
        for (const chordDraft of voice.chordDrafts) {
            const { chord, restDisplayPitch } = chordDraft;
            const { lineCount = DEFAULT_LINE_COUNT, tuning } = context.measure.staves[chord.staffIndex];
            if (chord.rest && restDisplayPitch && lineCount > 1 && !tuning) {
                chord.rest.staffPosition = locatePitch(restDisplayPitch, chord.staffIndex, chord.onset, context);
            }
            for (const noteDraft of chordDraft.noteDrafts) {
                placeNote(noteDraft, chordDraft, context);
            }
        }
    }
}
