import { engraveAll, engraveFirst, listCurves, listElements } from '../../../../test/engraving';
import { parseMeasures, parseVoice, writeNote } from '../../../../test/fixtures/scores';

// So narrow that each measure is a system.
const NARROW = { widthPx: 150 };

function writeSlur(type, number = 1) {
    return `<notations><slur type="${type}" number="${number}" placement="above"/></notations>`;
}

function listSides(voice) {
    return listCurves(engraveFirst(parseVoice(voice))).map(({ side }) => side);
}

describe('ties', () => {
    test('curve away from the stem', () => {
        expect(listSides('G4:2~ G4 | D5~ D5')).toEqual(['below', 'above']);
    });

    test('curve outwards from a chord', () => {
        expect(listSides('E4+A4:2~ E4+A4').sort()).toEqual(['above', 'below']);
    });

    test('leave from the side of a notehead that has an articulation', () => {
        const system = engraveFirst(parseVoice("D5:2'~ D5"));
        expect(listCurves(system)[0].x).toBeGreaterThan(listElements(system, 'notehead')[0].right);
    });

    test('start after the displaced notehead of a second', () => {
        const system = engraveFirst(parseVoice('C4+E4+G4+B4+C5:2~ C4+E4+G4+B4+C5'));
        const displacedHead = listElements(system, 'notehead').find(({ noteIndex }) => noteIndex === 4);
        const tieOfLowerNote = listCurves(system)[3];
        expect(tieOfLowerNote.x).toBeGreaterThan(displacedHead.right);
    });

    test('keep a visible length after the dots of a chord in a crowded measure', () => {
        const voice = 'E4+G4+B4+D5:16.~ E4+G4+B4+D5:32 '.repeat(8).trim();
        const lengths = listCurves(engraveFirst(parseVoice(voice), NARROW)).map(({ x, right }) => right - x);
        expect(lengths).toHaveLength(32);
        expect(Math.min(...lengths)).toBeGreaterThan(0.5);
    });

    test('continue on the next system', () => {
        const [first, second] = engraveAll(parseVoice('C5:4 C5 C5 G4~ | G4 C5 C5 C5'), NARROW);
        expect(listCurves(first)[0].right).toBeCloseTo(first.bounds.measures[0].right, 0);
        expect(listCurves(second)[0].x).toBeLessThan(listElements(second, 'notehead')[0].x - 0.5);
    });
});

describe('a note tied over the barline', () => {
    const countAccidentals = (systems) => systems.map((system) => listElements(system, 'accidental').length);

    test.each([
        ['a sharp', 'C5:4 C5 C5 F#4~ | F#4 C5 C5 C5', 0, [1, 1]],
        ['a natural', 'C5:4 C5 C5 F4~ | F4 C5 C5 C5', 1, [1, 1]],
        ['each sign of a chord', 'C5:4 C5 C5 Eb4+F#4~ | Eb4+F#4 C5 C5 C5', 0, [2, 2]],
        ['no sign that the key implies', 'C5:4 C5 C5 F#4~ | F#4 C5 C5 C5', 1, [0, 0]],
    ])('repeats %s on a new system', (_, voice, fifths, expected) => {
        expect(countAccidentals(engraveAll(parseVoice(voice, { fifths }), NARROW))).toEqual(expected);
    });

    test('has the repeated sign between the tie and the notehead', () => {
        const [, system] = engraveAll(parseVoice('C5:4 C5 C5 F#4~ | F#4 C5 C5 C5'), NARROW);
        const [accidental] = listElements(system, 'accidental');
        expect(listCurves(system)[0].right).toBeLessThan(accidental.x);
        expect(accidental.right).toBeLessThan(listElements(system, 'notehead')[0].x);
    });

    test('has its tie end before the repeated sign of a neighbouring note', () => {
        const [, system] = engraveAll(parseVoice('C5:4 C5 C5 Db5+E5~ | Db5+E5 C5 C5 C5'), NARROW);
        const tieRights = listCurves(system).map(({ right }) => right);
        expect(Math.max(...tieRights)).toBeLessThan(listElements(system, 'accidental')[0].x);
    });

    test('has no sign inside a system, where the tie reaches its notehead', () => {
        const system = engraveFirst(parseVoice('F#4:1~ | F#4'));
        expect(countAccidentals([system])).toEqual([1]);
        expect(listCurves(system)[0].right).toBeGreaterThan(listElements(system, 'notehead')[1].x);
    });
});

describe('slurs', () => {
    test('go below only when every stem is up', () => {
        expect(listSides('E4:4( F4 G4 A4) | E4( D5 G4 A4)')).toEqual(['below', 'above']);
    });

    test('pass over a high note between their ends', () => {
        const system = engraveFirst(parseVoice('C5:4( C6 C5) r'));
        expect(listCurves(system)[0].middleY).toBeLessThan(listElements(system, 'notehead')[1].y - 0.3);
    });

    test('pass outside staccato dots', () => {
        const system = engraveFirst(parseVoice("E5:4'( E5' E5') r"));
        expect(listCurves(system)[0].y).toBeLessThan(listElements(system, 'articulation')[0].y);
    });

    test('keep their side on every system that they pass through', () => {
        const systems = engraveAll(parseVoice('E5:4( E5 E5 E5 | E4 E4 E4 E4 | E4 E4 E4 E4)'), NARROW);
        expect(systems.map((system) => listCurves(system).map(({ side }) => side))).toEqual([
            ['above'],
            ['above'],
            ['above'],
        ]);
    });

    test('pass outside a tie that ends on their last note', () => {
        const [tie, slur] = listCurves(engraveFirst(parseVoice('F5:16( F5:2.~ F5:8.)')));
        expect(slur.middleY).toBeLessThan(tie.middleY - 0.3);
    });

    test('are drawn once when the file repeats them on each note of a chord', () => {
        const writeChord = (type) =>
            writeNote('C5', 24, writeSlur(type, 1)) +
            writeNote('E5', 24, writeSlur(type, 2)).replace('<note>', '<note><chord/>');
        expect(listCurves(engraveFirst(parseMeasures(writeChord('start') + writeChord('stop'))))).toHaveLength(1);
    });
});

describe('slurs between two staves', () => {
    const TWO_STAVES = '<attributes><staves>2</staves></attributes>';
    const writeStaffNote = (pitch, duration, staff, content = '') =>
        writeNote(pitch, duration, `<voice>1</voice><stem>down</stem><staff>${staff}</staff>${content}`);

    test('start at their note however steep they are', () => {
        const notes =
            writeStaffNote('A3', 12, 2, writeSlur('start')) +
            writeStaffNote('C5', 12, 1) +
            writeStaffNote('D5', 24, 1, writeSlur('stop'));
        const system = engraveFirst(parseMeasures(TWO_STAVES + notes));
        const lowHead = listElements(system, 'notehead').find(({ staffIndex }) => staffIndex === 1);
        expect(lowHead.y - listCurves(system)[0].y).toBeLessThan(1.5);
    });

    test('pass between the staves when another voice is in the way', () => {
        const writeSlurredNote = (pitch, staff, stem, slur) =>
            writeNote(pitch, 24, `<voice>1</voice><stem>${stem}</stem><staff>${staff}</staff>${slur}`);
        const slurred =
            writeSlurredNote('A5', 2, 'up', writeSlur('start').replace('above', 'below')) +
            writeSlurredNote('G4', 1, 'down', writeSlur('stop'));
        const otherVoice = ['A5', 'F5', 'F5', 'E5'].map((pitch) =>
            writeNote(pitch, 6, '<voice>2</voice><stem>down</stem><staff>2</staff>'),
        );
        const backup = '<backup><duration>48</duration></backup>';
        const system = engraveFirst(parseMeasures(TWO_STAVES + slurred + backup + otherVoice.join('')));
        const [slur] = listCurves(system);
        const passedHead = listElements(system, 'notehead').find(({ noteIndex }) => noteIndex === 3);
        expect(Math.max(slur.y, slur.middleY)).toBeLessThan(passedHead.y);
    });

    test('resume on the staff where they began', () => {
        const score = parseMeasures(
            TWO_STAVES + writeStaffNote('C5', 12, 1, writeSlur('start')) + writeStaffNote('C5', 12, 1).repeat(3),
            writeStaffNote('C5', 12, 1).repeat(3) + writeStaffNote('A3', 12, 2, writeSlur('stop')),
        );
        expect(listCurves(engraveAll(score, NARROW)[1])[0].y).toBeLessThan(1);
    });
});
