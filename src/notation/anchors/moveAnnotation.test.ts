import { createCircle, placeSystems, storeAnnotation } from '../../../test/annotations/placeSystems';
import { parseVoice } from '../../../test/fixtures/scores';
import { createFingering, createSymbol, createText } from './createAnchor';
import { createInk } from './createInk';
import { createHighlight, createRangeHighlight } from './highlights';
import { moveAnnotation } from './moveAnnotation';

const score = parseVoice('G4:4 G4 G4 G4 | G4:4 G4 G4 G4 | G4:4 G4 r:2');
const display = (annotations = []) => placeSystems(score, annotations, { widthPx: 844 });
const plain = display();
const start = plain.findNote(1, 1);

function dragToNote(content, measure, noteIndex) {
    const annotation = storeAnnotation(content);
    const { systems, shapes } = display([annotation]);
    const deltaPx = { x: plain.findNote(measure, noteIndex).pointPx.x - start.pointPx.x, y: 0 };
    return moveAnnotation(annotation, { placedSystems: systems, origin: systems[0], shape: shapes[0], deltaPx }, 3);
}

test.each([
    ['text', createText(start.hit, 'breathe')],
    ['a symbol', createSymbol(start.hit, 'articAccentAbove')],
    ['a fingering', createFingering(start.note, start.hit.staff, '2')],
    ['a highlight', createHighlight(start.hit)],
    ['a circle', createInk(plain.systems, createCircle(start.pointPx, 12), 0.3)],
])('%s dropped on another note is anchored to that note', (_description, content) => {
    expect(dragToNote(content, 2, 2).anchor).toMatchObject({ measure: 2, noteIndex: 2 });
});

test('a fingering cannot be dropped on a rest', () => {
    expect(dragToNote(createFingering(start.note, start.hit.staff, '2'), 3, 2)).toBeNull();
});

test('a highlighted range keeps its length in beats', () => {
    const moved = dragToNote(createRangeHighlight(start.hit, plain.findNote(1, 3).hit), 2, 3);
    expect(moved).toMatchObject({
        anchor: { measure: 2 },
        payload: { lastMeasure: 3, range: { startTime: 0.75, endTime: 0.25 } },
    });
});

test('a range dragged from right to left equals one dragged from left to right', () => {
    const end = plain.findNote(2, 3);
    expect(createRangeHighlight(end.hit, start.hit)).toEqual(createRangeHighlight(start.hit, end.hit));
});
