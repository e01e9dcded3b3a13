import type { Chord, Note, PartMeasure } from '../../model';

function hasHiddenNote({ notes }: Chord): boolean {
    return notes.some((note) => note.isHidden);
}

function formatHeadKey(chord: Chord, note: Note): string {
    return `${note.staffIndex ?? chord.staffIndex} ${chord.onset} ${note.staffPosition} ${chord.grace}`;
}

/**
 * The hidden notes that keep their stems. Engravers hide a note of a beam so that it can share the head of a longer
 * note in another voice, and without its stem the beam would be a note short.
 */
export function findNotesOnSharedHeads({ voices }: PartMeasure): ReadonlySet<Note> | undefined {
    if (voices.length < 2 || !voices.some((voice) => voice.beamGroups && voice.chords.some(hasHiddenNote))) {
        return undefined;
    }
    const visibleHeads = new Set(
        voices
            .flatMap((voice) => voice.chords)
            .flatMap((chord) => chord.notes.filter((note) => !note.isHidden).map((note) => formatHeadKey(chord, note))),
    );
    const beamedChords = voices
        .flatMap(({ beamGroups = [], chords }) => beamGroups.map((indices) => indices.map((index) => chords[index])))
        .filter((group) => !group.every(hasHiddenNote))
        .flat();
    return new Set(
        beamedChords.flatMap((chord) =>
            chord.notes.filter((note) => note.isHidden && visibleHeads.has(formatHeadKey(chord, note))),
        ),
    );
}
