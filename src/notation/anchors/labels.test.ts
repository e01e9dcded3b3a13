import { placeSystems, storeAnnotation } from '../../../test/annotations/placeSystems';
import { parseSource } from '../../../test/fixtures/scores';
import { parseAnnotation, parseAnnotations } from './annotation';
import { createFingering, createSymbol, createText } from './createAnchor';
import { serializeShapes } from './shapeMarkup';

const score = parseSource({
    parts: [
        {
            name: 'Voice',
            staves: [{ voices: ['G4:4 A4 B4 C5 | R | R | R | R | G4:1'], lyrics: ['one two three four five'] }],
        },
        {
            name: 'Piano',
            staves: [
                { voices: [Array(6).fill('C4+E4+G4:1').join(' | ')] },
                { clef: 'F', voices: [Array(6).fill('C3+E3+G3:1').join(' | ')] },
            ],
        },
    ],
});
const [VOICE, PIANO] = score.header.parts.map(({ id }) => id);
const plain = placeSystems(score);

function createTextAt(measure, payload) {
    return parseAnnotation({ id: 'text', type: 'text', anchor: { part: VOICE, measure }, payload });
}

test('wraps long text inside the system and makes the system taller', () => {
    const text = createText(plain.findNote(1, 3).hit, 'Take plenty of time here. '.repeat(19));
    const [{ system, shapes }] = placeSystems(score, [storeAnnotation(text)]).systems;
    expect(shapes[0].lines.length).toBeGreaterThan(5);
    expect(shapes[0].box.x + shapes[0].box.width).toBeLessThanOrEqual(system.width);
    expect(system.height).toBeGreaterThan(plain.systems[0].system.height + 10);
});

test('breaks a word that is wider than the system', () => {
    const [{ system, shapes }] = placeSystems(score, [createTextAt(1, { text: 'a'.repeat(200) })]).systems;
    expect(shapes[0].box.width).toBeLessThan(system.width);
});

test.each([
    ['above the right hand', [1, 0, 2]],
    ['below the left hand', [4, 3, 5]],
])('stacks a chord’s fingerings in pitch order %s', (_description, noteIndexes) => {
    const fingerings = noteIndexes.map((noteIndex, index) => {
        const { note, hit } = plain.findNote(1, noteIndex, PIANO);
        return storeAnnotation(createFingering(note, hit.staff, String(noteIndex)), `fingering${index}`);
    });
    const bottomToTop = placeSystems(score, fingerings).shapes.sort((first, second) => second.box.y - first.box.y);
    expect(bottomToTop.map(({ noteIndex }) => noteIndex)).toEqual([...noteIndexes].sort());
});

test('puts a dynamic above a staff with lyrics and below one without', () => {
    expect(createSymbol(plain.findNote(1, 0, VOICE).hit, 'dynamicForte').anchor.staffOffsetY).toBeLessThan(0);
    expect(createSymbol(plain.findNote(1, 0, PIANO).hit, 'dynamicForte').anchor.staffOffsetY).toBeGreaterThan(4);
});

test('shows text on another part only when it is for all parts', () => {
    const countShapes = (allParts) =>
        placeSystems(score, [createTextAt(1, { text: 'breathe', allParts })], { partIds: [PIANO] }).shapes.length;
    expect([countShapes(false), countShapes(true)]).toEqual([0, 1]);
});

test('an annotation splits a multi-measure rest', () => {
    const listMeasures = (annotations) =>
        placeSystems(score, annotations, { partIds: [VOICE] })
            .systems.flatMap(({ system }) => system.bounds.measures)
            .map(({ firstMeasure }) => firstMeasure);
    expect(listMeasures([])).not.toContain(4);
    expect(listMeasures([createTextAt(4, { text: 'cue' })])).toContain(4);
});

test('an annotation whose note no longer exists stays on its beat', () => {
    const text = createText(plain.findNote(1, 2).hit, 'here');
    const sheet = placeSystems(score, [storeAnnotation({ ...text, anchor: { ...text.anchor, noteIndex: 99 } })]);
    expect(sheet.shapes[0].box.x).toBeCloseTo(sheet.findNote(1, 2).center.x, 1);
});

test('markup in text stays text in SVG', () => {
    const { shapes } = placeSystems(score, [createTextAt(1, { text: '<b>&' })]);
    expect(serializeShapes(shapes)).toContain('>&#60;b&#62;&#38;</text>');
});

test('a record with an unknown symbol is skipped, and named when a whole file is parsed', () => {
    const record = { id: 'a', type: 'symbol', anchor: { part: VOICE, measure: 1 }, payload: { symbol: 'unknown' } };
    expect(parseAnnotation(record)).toBeNull();
    expect(() => parseAnnotations([record])).toThrow('[0].payload.symbol');
});
