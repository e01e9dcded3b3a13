import type { Chord, Part, PartMeasure } from '../notation/model';

const ONSET_TOLERANCE = 1e-6;

interface SungSyllable {
    /** The notes of the chord that carries the syllable. */
    readonly noteIndices: readonly number[];
    /** An index into `Part.verses`. */
    readonly verseIndex: number;
}

function isSoundingAt(chord: Chord, onset: number): boolean {
    const time = onset + ONSET_TOLERANCE;
    return !chord.rest && !chord.isSilent && chord.onset <= time && time < chord.onset + chord.duration;
}

export function listSoundingChords(measure: PartMeasure, onset: number): Chord[] {
    return measure.voices.flatMap((voice) => voice.chords.filter((chord) => isSoundingAt(chord, onset)));
}

/** The starts and ends of all chords, ascending from 0. The highlight changes only at these onsets. */
export function listChordBoundaries(measures: readonly PartMeasure[]): number[] {
    const chords = measures.flatMap((measure) => measure.voices.flatMap((voice) => voice.chords));
    const onsets = chords.flatMap((chord) => [chord.onset, chord.onset + chord.duration]);
    return [...new Set([0, ...onsets])].sort((first, second) => first - second);
}

/**
 * The line that `pass` sings in this measure: its own verse, or else the nearest earlier one, as in a refrain that is
 * printed once. A verse that only continues a melisma here counts as present.
 */
function findVerseIndex(part: Part, measure: PartMeasure, pass: number): number | undefined {
    const lyrics = measure.voices.flatMap((voice) => voice.chords.flatMap((chord) => chord.lyrics ?? []));
    const lyricLines = measure.spanners?.filter((spanner) => 'verseIndex' in spanner) ?? [];
    const verseIndices = [...lyrics, ...lyricLines].map(({ verseIndex }) => verseIndex).sort((a, b) => a - b);
    return (
        verseIndices.find((verseIndex) => part.verses[verseIndex].number === pass) ??
        verseIndices.findLast((verseIndex) => part.verses[verseIndex].number < pass) ??
        verseIndices[0]
    );
}

/** At most one per voice. A syllable lasts through its melisma, until the next syllable or a rest. */
export function listSungSyllables(part: Part, measure: PartMeasure, onset: number, pass: number): SungSyllable[] {
    const verseIndex = findVerseIndex(part, measure, pass);
    if (verseIndex === undefined) {
        return [];
    }
    return measure.voices.flatMap(({ chords }) => {
        const chord = chords.findLast(
            (candidate) =>
                candidate.onset <= onset + ONSET_TOLERANCE &&
                (candidate.rest || candidate.lyrics?.some((lyric) => lyric.verseIndex === verseIndex)),
        );
        return chord && !chord.rest ? [{ noteIndices: chord.notes.map((note) => note.noteIndex), verseIndex }] : [];
    });
}
