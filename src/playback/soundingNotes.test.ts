import { parseVoice } from '../../test/fixtures/scores';
import { listSoundingChords, listSungSyllables } from './soundingNotes';

const score = parseVoice('|: C4:4 D4( E4) r :| F4:1', { lyrics: ['one two all', 'three four _'] });

function listSyllables(position: number, onset: number, pass: number) {
    const measure = score.getPartMeasure(0, position);
    const { chords } = measure.voices[0];
    return listSungSyllables(score.header.parts[0], measure, onset, pass).map(({ noteIndices, verseIndex }) => {
        const chord = chords.find(({ notes }) => notes[0]?.noteIndex === noteIndices[0]);
        return chord.lyrics.find((lyric) => lyric.verseIndex === verseIndex).text;
    });
}

test('sings the verse of the pass', () => {
    expect([listSyllables(1, 0, 1), listSyllables(1, 0, 2)]).toEqual([['one'], ['three']]);
});

test('holds a syllable through its melisma and ends it at a rest', () => {
    expect([listSyllables(1, 2.5, 2), listSyllables(1, 3, 2)]).toEqual([['four'], []]);
});

test('sings a refrain that is printed once on every pass', () => {
    expect(listSyllables(2, 0, 2)).toEqual(['all']);
});

test('lists a chord from its onset until its end', () => {
    const listOnsets = (onset: number) =>
        listSoundingChords(score.getPartMeasure(0, 1), onset).map((chord) => chord.onset);

    expect([0.99, 1, 3].map(listOnsets)).toEqual([[0], [1], []]);
});
