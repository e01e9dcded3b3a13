import type { StaffReference } from '../engraving/engravedSystem';
import type { Score } from '../model';

export interface NoteReference extends StaffReference {
    readonly measure: number;
    readonly noteIndex: number;
}

interface OrderedNote {
    readonly noteIndex: number;
    readonly isTiedFromPrevious: boolean;
}

/** By onset, grace notes before their main note, and each chord from the bottom up. */
function listStaffNotes(score: Score, partIndex: number, measure: number, staffIndex: number): OrderedNote[] {
    return score
        .getPartMeasure(partIndex, measure)
        .voices.flatMap((voice) => voice.chords)
        .flatMap((chord, chordIndex) =>
            chord.notes
                .filter((note) => !note.isHidden && (note.staffIndex ?? chord.staffIndex) === staffIndex)
                .map((note) => ({
                    note,
                    onset: chord.onset,
                    graceOrder: chord.grace ? chordIndex : Number.MAX_SAFE_INTEGER,
                })),
        )
        .sort(
            (first, second) =>
                first.onset - second.onset ||
                first.graceOrder - second.graceOrder ||
                second.note.staffPosition - first.note.staffPosition,
        )
        .map(({ note }) => ({ noteIndex: note.noteIndex, isTiedFromPrevious: note.isTiedFromPrevious === true }));
}

/** The next or previous note that is struck on the same staff: rests and tied notes need no fingering. */
export function findAdjacentNote(score: Score, from: NoteReference, step: 1 | -1): NoteReference | null {
    const { part, staffIndex } = from;
    const partIndex = score.header.parts.findIndex(({ id }) => id === part);
    for (let measure = from.measure; measure >= 1 && measure <= score.header.measures.length; measure += step) {
        const notes = listStaffNotes(score, partIndex, measure, staffIndex);
        const ordered = step === 1 ? notes : notes.reverse();
        const startIndex =
            measure === from.measure ? ordered.findIndex((note) => note.noteIndex === from.noteIndex) + 1 : 0;
        const adjacent = ordered.slice(startIndex).find((note) => !note.isTiedFromPrevious);
        if (adjacent) {
            return { part, staffIndex, measure, noteIndex: adjacent.noteIndex };
        }
    }
    return null;
}
