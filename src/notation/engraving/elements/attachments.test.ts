import { createLayout } from '../../../../test/engraving';
import { parseSource } from '../../../../test/fixtures/scores';

const staves = [{ voices: ['C5:2 C6'] }, { clef: 'F', voices: ['C3:1'] }];
const score = parseSource({ parts: [{ name: 'Piano', staves }] });
const layout = createLayout(score, { widthPx: 320 });
const DEFAULTS = {
    id: 'first',
    part: score.header.parts[0].id,
    staffIndex: 0,
    measure: 1,
    noteIndex: 0,
    timeFraction: 0,
    width: 3,
    height: 2,
    align: 'center',
    preferredY: -2,
};

function engraveWith(...overrides) {
    const attachments = overrides.map((override) => ({ ...DEFAULTS, ...override }));
    return layout.engraveSystem(layout.findSystem(1), { attachments });
}

test('centres a box on its note at the preferred height', () => {
    const { attachmentBoxes, bounds } = engraveWith({});
    const [box, note] = [attachmentBoxes.get('first'), bounds.notes[0]];
    expect(box.x + box.width / 2).toBeCloseTo(note.x + note.width / 2);
    expect(box.y + box.height / 2 - bounds.staves[0].top).toBeCloseTo(-2);
});

test('uses the beat when no note is named', () => {
    const { attachmentBoxes, bounds } = engraveWith({ noteIndex: null, timeFraction: 0.5, align: 'left' });
    expect(attachmentBoxes.get('first').x).toBeCloseTo(bounds.measures[0].columns[1].x);
});

test('moves boxes clear of notes and of each other', () => {
    const { attachmentBoxes, bounds } = engraveWith({ noteIndex: 1 }, { id: 'second', noteIndex: 1 });
    const [first, second] = [attachmentBoxes.get('first'), attachmentBoxes.get('second')];
    expect(first.y + first.height).toBeLessThan(bounds.notes[1].y);
    expect(second.y + second.height).toBeLessThan(first.y);
    expect(second.y).toBeGreaterThan(0);
});

test('widens the gap between staves without moving a note sideways', () => {
    const [plain, marked] = [engraveWith(), engraveWith({ preferredY: 6, height: 9 })];
    const box = marked.attachmentBoxes.get('first');
    expect(marked.bounds.staves[1].top).toBeGreaterThan(box.y + box.height);
    expect(marked.bounds.notes.map(({ x }) => x)).toEqual(plain.bounds.notes.map(({ x }) => x));
});

test('keeps a wide box within the system', () => {
    const { attachmentBoxes, width } = engraveWith({ noteIndex: 1, width: 40, align: 'left' });
    expect(attachmentBoxes.get('first').x + 40).toBeLessThan(width);
});

test('skips a box on a part that is not shown', () => {
    expect(engraveWith({ part: 'missing' }).attachmentBoxes.size).toBe(0);
});
