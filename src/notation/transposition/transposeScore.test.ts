import { listChords, parseMeasures, parseSource, parseVoice, writeNote } from '../../../test/fixtures/scores';
import { formatPitch } from '../model';
import { formatKeyName } from './keyNames';
import { transposeScore } from './transposeScore';

function listPitches(score, partIndex = 0) {
    return listChords(score, partIndex).flatMap((chord) => chord.notes.map((note) => formatPitch(note.pitch)));
}

function writeKey(fifths) {
    return `<attributes><key><fifths>${fifths}</fifths></key></attributes>`;
}

test.each([
    [0, 'major', 1, 'D♭ major'],
    [0, 'major', -1, 'B major'],
    [0, 'major', 6, 'G♭ major'],
    [0, 'minor', 4, 'C♯ minor'],
    [-3, 'major', 2, 'F major'],
    [7, 'major', -12, 'C♯ major'],
])('takes %i fifths %s by %i semitones to %s', (fifths, mode, semitones, name) => {
    const score = transposeScore(parseVoice('R', { fifths, mode }), { semitones });
    expect(formatKeyName(score.header.key)).toBe(name);
    expect(score.getPartMeasure(0, 1).staves[0].key).toEqual(score.header.key);
});

test('moves notes and chord symbols by one spelled interval', () => {
    const score = transposeScore(parseVoice('@D7/F# F#4:2 Bb4'), { semitones: 3 });
    expect(listPitches(score)).toEqual(['A4', 'Db5']);
    expect(score.getPartMeasure(0, 1).chordSymbols).toMatchObject([
        { root: { step: 'F', alter: 0 }, bass: { step: 'A', alter: 0 } },
    ]);
});

test('respells a later key that would pass six accidentals, with its notes', () => {
    const source = parseMeasures(writeNote('C4', 48), writeKey(5) + writeNote('B4', 48));
    const score = transposeScore(source, { semitones: 4 });
    expect(score.getPartMeasure(0, 2).changes).toMatchObject([{ key: { fifths: -3 }, previousKey: { fifths: 4 } }]);
    expect(listPitches(score)).toEqual(['E4', 'Eb5']);
});

test('avoids a triple sharp', () => {
    expect(listPitches(transposeScore(parseVoice('E##4:1'), { semitones: 2 }))).toEqual(['G#4']);
});

test("moves an ornament's accidental with its note", () => {
    const trill = '<notations><ornaments><trill-mark/><accidental-mark>flat</accidental-mark></ornaments></notations>';
    const score = transposeScore(parseMeasures(writeNote('D5', 48, trill)), { semitones: 2 });
    expect(listChords(score)[0].marks[0].accidentalAbove).toBe('natural');
});

test('leaves percussion alone', () => {
    const source = parseMeasures('<note><unpitched/><duration>48</duration></note>');
    expect(transposeScore(source, { semitones: 5 }).getPartMeasure(0, 1)).toEqual(source.getPartMeasure(0, 1));
});

test('moves a fret below the nut to a lower string', () => {
    const source = parseMeasures(`<attributes><clef><sign>TAB</sign></clef></attributes>${writeNote('E4', 48)}`);
    expect(listChords(transposeScore(source, { semitones: -2 }))[0].notes).toMatchObject([
        { staffPosition: 2, fret: 3 },
    ]);
});

test.each([
    ['Bb', 'D4', -2],
    ['Eb', 'A4', -9],
    ['F', 'G4', -7],
])('reads concert C on an instrument in %s as %s, sounding the same', (instrumentKey, pitch, semitones) => {
    const score = transposeScore(parseVoice('C4:1'), { semitones: 0, instrumentKey });
    expect(listPitches(score)).toEqual([pitch]);
    expect(score.getPartMeasure(0, 1).staves[0].transposition.semitones).toBe(semitones);
});

test('does not rewrite a part that is already for a transposing instrument', () => {
    const clarinet = { name: 'Clarinet', transposition: { steps: -1, semitones: -2 }, staves: [{ voices: ['D4:1'] }] };
    const score = transposeScore(parseSource({ parts: [clarinet] }), { semitones: 0, instrumentKey: 'Bb' });
    expect(listPitches(score)).toEqual(['D4']);
});

test('does not modify its source', () => {
    const source = parseVoice('F#4:2 F4', { fifths: 1 });
    const before = JSON.stringify(source.getPartMeasure(0, 1));
    transposeScore(source, { semitones: 1 }).getPartMeasure(0, 1);
    expect(JSON.stringify(source.getPartMeasure(0, 1))).toBe(before);
});
