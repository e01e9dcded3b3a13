import { engraveFirst, listElements, listGlyphs, listStems } from '../../../test/engraving';
import { parseMeasures, parseSource, parseVoice, writeNote } from '../../../test/fixtures/scores';

function engraveVoices(...voices) {
    return engraveFirst(parseSource({ parts: [{ name: 'Piano', staves: [{ voices }] }] }));
}

function listStemSides(system) {
    const heads = listElements(system, 'notehead');
    return listStems(system).map((stem, index) => (stem.y < heads[index].y ? 'up' : 'down'));
}

describe('columns', () => {
    test('gives a longer note more room, but less than in proportion', () => {
        const [half, quarter, next] = listElements(engraveVoices('C5:2 C5:4 C5'), 'notehead');
        expect((quarter.x - half.x) / (next.x - quarter.x)).toBeCloseTo(1.4);
    });

    test('aligns simultaneous notes of different staves', () => {
        const staves = [{ voices: ['C5:4 D#5 Eb5 F5'] }, { clef: 'F', voices: ['C3:2 G3'] }];
        const heads = listElements(engraveFirst(parseSource({ parts: [{ name: 'Piano', staves }] })), 'notehead');
        expect([heads[4].x, heads[5].x]).toEqual([heads[0].x, heads[2].x]);
    });

    test('sets a grace note small and before its main note', () => {
        const grace = '<note><grace/><pitch><step>D</step><octave>5</octave></pitch><type>eighth</type></note>';
        const [small, main] = listElements(engraveFirst(parseMeasures(grace + writeNote('C5', 48))), 'notehead');
        expect(small.height).toBeLessThan(0.8);
        expect(small.right).toBeLessThan(main.x);
    });

    test('puts a clef change between the notes around it', () => {
        const system = engraveFirst(parseVoice('C5:2 clef=F C3'));
        const [before, after] = listElements(system, 'notehead');
        const clef = listElements(system, 'clef')[1];
        expect(clef.x).toBeGreaterThan(before.right);
        expect(clef.right).toBeLessThan(after.x);
    });
});

describe('stems', () => {
    test('point down from the middle line upwards', () => {
        expect(listStemSides(engraveVoices('G4:4 A4 B4 C5'))).toEqual(['up', 'up', 'down', 'down']);
    });

    test('follow the note of a beam that is furthest from the middle line', () => {
        expect(listStemSides(engraveVoices('C4:8 C5 r:4 r:2'))).toEqual(['up', 'up']);
    });

    test('follow the file', () => {
        expect(listStemSides(engraveFirst(parseMeasures(writeNote('E4', 24, '<stem>down</stem>'))))).toEqual(['down']);
    });

    test('point away from each other in two voices', () => {
        const [lower, upper] = listStems(engraveVoices('E5:2 r', 'G4:2 r'));
        expect(upper.y).toBeLessThan(0);
        expect(lower.bottom).toBeGreaterThan(4);
    });
});

describe('noteheads', () => {
    test('puts the notes of a second on both sides of the stem', () => {
        const [upper, lower] = listElements(engraveVoices('F4+G4:2 r'), 'notehead');
        expect(upper.x - lower.x).toBeCloseTo(lower.width - 0.12);
    });

    test('moves the lower voice of a second to the right', () => {
        const [upper, lower] = listElements(engraveVoices('C5:2 r', 'B4:2 r'), 'notehead');
        expect(lower.x - upper.x).toBeGreaterThan(1);
    });

    test('shares the head of a unison of equal values', () => {
        const [upper, lower] = listElements(engraveVoices('C5:2 r', 'C5:2 r'), 'notehead');
        expect(upper.x).toBe(lower.x);
    });

    test.each([
        ['values', 'C5:4 r r:2'],
        ['dots', 'C5:2. r:4'],
        ['accidentals', 'C#5:2 r'],
    ])('separates a unison of different %s', (_, lowerVoice) => {
        const [upper, lower] = listElements(engraveVoices('C5:2 r', lowerVoice), 'notehead');
        expect(Math.abs(upper.x - lower.x)).toBeGreaterThan(upper.width);
    });
});

describe('accidentals', () => {
    test('stacks close ones side by side, the highest nearest the notes', () => {
        const [top, middle, bottom] = listElements(engraveVoices('D#4+F#4+A#4:1'), 'accidental');
        expect(bottom.right).toBeLessThan(top.x);
        expect(middle.right).toBeLessThan(bottom.x);
    });

    test('aligns those an octave apart', () => {
        const [top, bottom] = listElements(engraveVoices('F#4+F#5:1'), 'accidental');
        expect(top.x).toBe(bottom.x);
    });

    test('keeps clear of the previous note at the tightest spacing', () => {
        const system = engraveFirst(parseVoice('C5:16 C#5 C5 Cb5 '.repeat(4)), { widthPx: 200 });
        const heads = listElements(system, 'notehead');
        const gaps = listElements(system, 'accidental').map(({ x, noteIndex }) => x - heads[noteIndex - 1].right);
        expect(Math.min(...gaps)).toBeGreaterThan(0.15);
    });
});

describe('dots and rests', () => {
    test('puts every dot of a cluster in a space of its own', () => {
        const dots = listGlyphs(engraveVoices('G4+A4+B4:2. r:4'), 'augmentationDot');
        expect(dots.map(({ y }) => Number(y.toFixed(1)))).toEqual([1.5, 2.5, 3.5]);
    });

    test('moves a rest clear of the other voice', () => {
        const system = engraveVoices('r:4 G5 G5 G5', 'E5:1');
        expect(listElements(system, 'rest')[0].bottom).toBeLessThan(listElements(system, 'notehead').at(-1).y);
    });

    test('keeps a rest off the stem of the other voice', () => {
        const rest = writeNote('rest', 24, '<voice>2</voice>');
        const note = writeNote('E4', 24, '<voice>1</voice><stem>down</stem>');
        const nextNote = writeNote('G4', 24, '<voice>2</voice><stem>down</stem>');
        const system = engraveFirst(parseMeasures(`${note}<backup><duration>24</duration></backup>${rest}${nextNote}`));
        expect(listElements(system, 'rest')[0].bottom).toBeLessThan(listElements(system, 'notehead')[0].y);
    });

    test('centres a whole-measure rest', () => {
        const system = engraveVoices('C5:1 | R');
        const { left, right } = system.bounds.measures[1];
        expect(listElements(system, 'rest')[0].centerX).toBeCloseTo((left + right) / 2, 0);
    });
});
