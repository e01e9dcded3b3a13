import type { Clef, KeySignature } from './attributes';
import type { Chord } from './notes';
import type { PartMeasure } from './score';

type StaffTimeline = Pick<PartMeasure, 'staves' | 'changes'>;

/** Orders by onset, with grace notes before the notes that they lead to. */
export function compareChords(first: Chord, second: Chord): number {
    return first.onset - second.onset || Number(first.grace === undefined) - Number(second.grace === undefined);
}

/** The chords of all voices in the order in which they are read. */
export function listChordsByOnset<Item extends Chord>(
    voices: readonly { readonly chords: readonly Item[] }[],
): readonly Item[] {
    return voices.length === 1 ? voices[0].chords : voices.flatMap((voice) => voice.chords).sort(compareChords);
}

export function getClefAt(measure: StaffTimeline, staffIndex: number, onset: number): Clef {
    const change = measure.changes?.findLast(
        (candidate) => candidate.clef && candidate.staffIndex === staffIndex && candidate.onset <= onset,
    );
    return change?.clef ?? measure.staves[staffIndex].clef;
}

export function getKeyAt(measure: StaffTimeline, staffIndex: number, onset: number): KeySignature {
    const change = measure.changes?.findLast(
        (candidate) => candidate.key && candidate.staffIndex === staffIndex && candidate.onset <= onset,
    );
    return change?.key ?? measure.staves[staffIndex].key;
}
