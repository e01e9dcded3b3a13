import { parseAnnotation } from './annotation';
import { followEdition } from './followEdition';

// Version 2 inserts two measures after measure 1, removes measure 4, and renames the part.
const MAPPINGS = [{ fromVersion: 1, measures: [1, 4, 5, null, 6], parts: { P1: 'Violin' } }];

function follow(type, measure, payload, scoreVersion = 1) {
    const annotation = parseAnnotation({ id: 'a', type, anchor: { part: 'P1', measure, scoreVersion }, payload });
    return followEdition(annotation, MAPPINGS);
}

function createSegments(...measures) {
    return measures.map((measure, index) => ({ part: 'P1', measure, points: [[0.5, 0.5]], isJoined: index > 0 }));
}

test('text follows its measure and part', () => {
    expect(follow('text', 2, { text: 'breathe' }).anchor).toMatchObject({ part: 'Violin', measure: 4 });
});

test('an annotation made on the current file stays where it is', () => {
    expect(follow('text', 2, { text: 'breathe' }, 2).anchor).toMatchObject({ part: 'P1', measure: 2 });
});

test.each([
    ['text', { text: 'breathe' }],
    ['highlight', {}],
    ['ink', { segments: createSegments(4) }],
])('%s on a removed measure has no position', (type, payload) => {
    expect(follow(type, 4, payload)).toBeNull();
});

test('a stroke opens where measures were inserted or removed', () => {
    const { segments } = follow('ink', 1, { segments: createSegments(1, 2, 3, 4, 5) }).payload;
    expect(segments.map(({ measure, isJoined }) => [measure, isJoined])).toEqual([
        [1, false],
        [4, false],
        [5, true],
        [6, false],
    ]);
});

test('a range that loses its last measure ends at the barline before it', () => {
    const highlight = follow('highlight', 2, { lastMeasure: 4, range: { startTime: 0.5, endTime: 0.25 } });
    expect(highlight).toMatchObject({
        anchor: { measure: 4 },
        payload: { lastMeasure: 5, range: { startTime: 0.5, endTime: 1 } },
    });
});

describe.each([
    ['fingering', { text: '3' }],
    ['highlight', { time: 0.5 }],
    ['ink', { segments: createSegments(1) }],
])('%s on a note', (type, payload) => {
    const mappings = [{ fromVersion: 1, measures: [1], notes: [{ part: 'P1', measure: 1, noteIndices: [2, null] }] }];

    function followNote(noteIndex) {
        const anchor = { part: 'P1', measure: 1, noteIndex, scoreVersion: 1 };
        return followEdition(parseAnnotation({ id: 'a', type, anchor, payload }), mappings).anchor.noteIndex;
    }

    test('follows the note to its new index', () => {
        expect(followNote(0)).toBe(2);
    });

    test('stays on its beat when the note was removed', () => {
        expect(followNote(1)).toBeNull();
    });
});
