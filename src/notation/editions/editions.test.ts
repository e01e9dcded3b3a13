import { parseSource, parseVoice } from '../../../test/fixtures/scores';
import { alignEditions } from './alignEditions';
import { appendMapping, mapMeasure, mapMeasureOrNearest, mapNoteIndex, mapPartId } from './measureMappings';

const [A, B, C, D] = ['C4:4 D4 E4 F4', 'G4:2 A4', 'B4:4 A4 G4 D4', 'C5:1'];
const INSERTED = 'F5:2. E5:4';

function parseEdition(measures, fifths = 0) {
    return parseVoice(measures.join(' | '), { fifths });
}

describe('alignEditions', () => {
    test.each([
        ['two inserted measures', [A, INSERTED, INSERTED, B, C, D], [1, 4, 5, 6]],
        ['a removed measure', [A, C, D], [1, null, 2, 3]],
        ['a rewritten measure', [A, INSERTED, C, D], [1, 2, 3, 4]],
        ['a corrected note beside an insertion', [A, B, INSERTED, C.replace('D4', 'E4'), D], [1, 2, 4, 5]],
        ['added dynamics', [`!f ${A}`, INSERTED, `!p ${B}`, C, D], [1, 3, 4, 5]],
    ])('follows %s', async (_, measures, expected) => {
        expect((await alignEditions(parseEdition([A, B, C, D]), parseEdition(measures))).measures).toEqual(expected);
    });

    test('matches an edition in another key', async () => {
        const transposed = parseEdition(['R', 'D4:4 E4 F#4 G4', 'A4:2 B4'], 2);
        expect((await alignEditions(parseEdition([A, B]), transposed)).measures).toEqual([2, 3]);
    });

    test('matches an edition whose key signature alone was corrected', async () => {
        expect((await alignEditions(parseEdition([A, B]), parseEdition(['R', A, B], -1))).measures).toEqual([2, 3]);
    });

    test('follows a part by name when ids shift, and detaches a removed one', async () => {
        const parseParts = (...names) =>
            parseSource({ parts: names.map((name) => ({ name, staves: [{ voices: [A] }] })) });
        const { parts } = await alignEditions(parseParts('Flute', 'Oboe'), parseParts('Oboe'));
        expect(parts).toEqual({ P1: 'P1-removed', P2: 'P1' });
    });
});

describe('notes of a corrected measure', () => {
    async function listNoteMappings(oldMeasure, newMeasure) {
        return (await alignEditions(parseEdition([D, oldMeasure]), parseEdition([D, newMeasure]))).notes;
    }

    test.each([
        ['a passing note', A, 'C4:8 B3 D4:4 E4 F4', [0, 2, 3, 4]],
        ['a note that moves the later ones', 'C4:4 D4 E4', 'C4:4 G4 D4 E4', [0, 2, 3]],
        ['a note under a chord', 'E4+G4:2 D4', 'C4+E4+G4:2 D4', [1, 2, 3]],
        ['an octave doubling', 'C5:2 D5', 'C4+C5:2 D5', [1, 2]],
        ['a repeated note', 'C4:2 C4', 'C4:4 C4 C4:2', [0, 2]],
        ['a removed note', A, 'C4:2 E4:4 F4', [0, null, 1, 2]],
        ['a corrected pitch after an added note', 'C4:2 D4', 'C4:4 G4 E4:2', [0, 2]],
        ['a rest after an added note', 'C4:2 r', 'C4:4 D4 r:2', [0, 2]],
    ])('follow %s', async (_, oldMeasure, newMeasure, noteIndices) => {
        expect(await listNoteMappings(oldMeasure, newMeasure)).toEqual([{ part: 'P1', measure: 2, noteIndices }]);
    });

    test('need no mapping when their indices stay', async () => {
        expect(await listNoteMappings(A, A.replace('D4', 'G4'))).toEqual([]);
    });

    test('follow an added note in an edition in a lower key', async () => {
        const transposed = parseEdition(['Bb4:1', 'Bb2+Bb3+Bb4:1'], -2);
        const { notes } = await alignEditions(parseEdition([D, 'C4+C5:1']), transposed);
        expect(notes).toEqual([{ part: 'P1', measure: 2, noteIndices: [1, 2] }]);
    });

    test('stay on their side of an octave in an edition a fifth higher', async () => {
        const transposed = parseEdition(['G5:1', 'G4+G5:1'], 1);
        expect((await alignEditions(parseEdition([D, 'C4+C5:1']), transposed)).notes).toEqual([]);
    });

    test('stay on their side of an octave when one of two staves moved an octave up', async () => {
        const parsePiano = (upperVoice) =>
            parseSource({ parts: [{ name: 'Piano', staves: [{ voices: [upperVoice] }, { voices: ['C2+C3:1'] }] }] });
        const { notes } = await alignEditions(parsePiano('C4+C5:2 D4+D5'), parsePiano('C5+C6:2 D5+D6'));
        expect(notes).toEqual([]);
    });
});

describe('measure mappings', () => {
    const mappings = [
        { fromVersion: 2, measures: [1, 2, null, 3], parts: { P2: 'P3' } },
        { fromVersion: 1, measures: [2, 3, 4, null], parts: { P1: 'P2' } },
    ];

    test('applies every mapping since the version, in order', () => {
        expect([1, 2, 3].map((version) => mapMeasure(mappings, version, 1))).toEqual([2, 1, 1]);
    });

    test('gives null for a measure that a later version removed', () => {
        expect(mapMeasure(mappings, 1, 2)).toBeNull();
    });

    test('falls back to the next measure that remains, or the last', () => {
        expect([mapMeasureOrNearest(mappings, 1, 2), mapMeasureOrNearest(mappings, 1, 4)]).toEqual([3, 3]);
    });

    test('follows a note through versions that move its part and measure', () => {
        const noteMappings = [
            { ...mappings[0], notes: [{ part: 'P2', measure: 2, noteIndices: [1, 2] }] },
            { ...mappings[1], notes: [{ part: 'P1', measure: 1, noteIndices: [1] }] },
        ];
        expect(mapNoteIndex(noteMappings, 1, { part: 'P1', measure: 1, noteIndex: 0 })).toBe(2);
    });

    test('leaves room for a small correction after one with more notes than the record holds', () => {
        const notes = [{ part: 'P1', measure: 1, noteIndices: [1] }];
        const first = appendMapping([], { fromVersion: 1, measures: [1], notes: Array(100_000).fill(notes[0]) });
        const [large, small] = appendMapping(first, { fromVersion: 2, measures: [1], notes });
        expect([large.notes.length < 100_000, small.notes]).toEqual([true, notes]);
    });

    test('follows a part id through several versions', () => {
        expect([mapPartId(mappings, 1, 'P1'), mapPartId(mappings, 1, 'constructor')]).toEqual(['P3', 'constructor']);
    });
});
