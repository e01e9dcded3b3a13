import { listChords, parseMeasures, parseSource, parseVoice, writeNote } from '../../../test/fixtures/scores';

function listNotes(score) {
    return listChords(score).flatMap((chord) => chord.notes);
}

function listSigns(score) {
    return listNotes(score).map((note) => note.accidental?.name ?? null);
}

function writeClef(sign, line) {
    return `<attributes><clef><sign>${sign}</sign><line>${line}</line></clef></attributes>`;
}

describe('accidentals', () => {
    test('follows the key, and forgets signs at the barline', () => {
        const score = parseVoice('F#4:4 F4 F4 F#4 | F4:1', { fifths: 1 });
        expect(listSigns(score)).toEqual([null, 'natural', null, 'sharp', 'natural']);
    });

    test('repeats the sign after, but not on, a note tied over the barline', () => {
        expect(listSigns(parseVoice('F#4:1~ | F#4:2 F#4'))).toEqual(['sharp', null, 'sharp']);
    });

    test('cancels the alteration of a note tied over the barline', () => {
        expect(listSigns(parseVoice('F#4:1~ | F#4:2 F4:4 F4'))).toEqual(['sharp', null, 'natural', null]);
    });

    test('applies a sign to later notes of another voice on the staff', () => {
        const score = parseSource({ parts: [{ name: 'Piano', staves: [{ voices: ['r:2 F4', 'F#4:1'] }] }] });
        expect(listSigns(score)).toEqual(['natural', 'sharp']);
    });

    test('keeps a cautionary sign of the file', () => {
        const score = parseMeasures(writeNote('F4', 48, '<accidental parentheses="yes">natural</accidental>'));
        expect(listNotes(score)[0].accidental).toEqual({ name: 'natural', enclosure: 'parentheses' });
    });
});

describe('staff positions', () => {
    test.each([
        ['G', 10],
        ['F', -2],
        ['C', 4],
        ['G8', 3],
    ])('places middle C in the %s clef', (clef, staffPosition) => {
        const score = parseSource({ parts: [{ name: 'Cello', staves: [{ clef, voices: ['C4:1'] }] }] });
        expect(listNotes(score)[0].staffPosition).toBe(staffPosition);
    });

    test('applies a clef change to earlier-written notes of another voice by their time', () => {
        const score = parseSource({ parts: [{ name: 'Cello', staves: [{ voices: ['C4:2 C4', 'r:2 clef=F r'] }] }] });
        expect(listNotes(score).map((note) => note.staffPosition)).toEqual([10, -2]);
    });

    test('moves a clef at the end of a measure to the next', () => {
        const score = parseMeasures(writeNote('C4', 48) + writeClef('F', 4), writeNote('C4', 48));
        expect(score.getPartMeasure(0, 1).changes).toBeUndefined();
        expect(score.getPartMeasure(0, 2).changes).toMatchObject([{ onset: 0, clef: { sign: 'F' } }]);
    });

    test('draws no restated clef', () => {
        expect(parseMeasures(writeNote('C4', 48), writeClef('G', 2)).getPartMeasure(0, 2).changes).toBeUndefined();
    });

    test('lowers the notes under an 8va, and only while it has an end', () => {
        const writeShift = (type) =>
            `<direction><direction-type><octave-shift type="${type}"/></direction-type></direction>`;
        const note = writeNote('F6', 48);
        const score = parseMeasures(
            writeShift('down') + note,
            note + writeShift('stop'),
            note,
            writeShift('down') + note,
        );
        expect(listNotes(score).map(({ staffPosition }) => staffPosition)).toEqual([0, 0, -7, -7]);
    });

    test('takes frets from the file, or else from the tuning', () => {
        const fret = '<notations><technical><string>3</string><fret>9</fret></technical></notations>';
        const score = parseMeasures(writeClef('TAB', 5) + writeNote('E4', 24, fret) + writeNote('C3', 24));
        expect(listNotes(score)).toMatchObject([
            { staffPosition: 4, fret: 9 },
            { staffPosition: 8, fret: 3 },
        ]);
    });
});

test('spells a chord symbol with its degrees and bass', () => {
    const degree =
        '<degree><degree-value>9</degree-value><degree-alter>-1</degree-alter><degree-type>add</degree-type></degree>';
    const harmony = `<harmony><root><root-step>G</root-step></root><kind>dominant</kind><bass><bass-step>B</bass-step></bass>${degree}</harmony>`;
    expect(parseMeasures(harmony + writeNote('C4', 48)).getPartMeasure(0, 1).chordSymbols).toMatchObject([
        { root: { step: 'G' }, suffix: '7(♭9)', bass: { step: 'B' } },
    ]);
});
