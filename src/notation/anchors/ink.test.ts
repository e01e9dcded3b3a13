import { createCircle, placeSystems, storeAnnotation } from '../../../test/annotations/placeSystems';
import { parseSource } from '../../../test/fixtures/scores';
import { MAX_STROKE_POINT_COUNT } from './annotation';
import { createInk } from './createInk';
import { findShapesNear } from './findShapes';
import { convertToScorePoint } from './hitTest';

const repeatMeasure = (measure) => Array(8).fill(measure).join(' | ');
const score = parseSource({
    parts: [
        { name: 'Flute', staves: [{ voices: [repeatMeasure('G4:4 A4 B4 C5')] }] },
        { name: 'Cello', staves: [{ clef: 'F', voices: [repeatMeasure('C3:8 D3 E3 F3 G3 F3 E3 D3')] }] },
    ],
});
const [FLUTE, CELLO] = score.header.parts.map(({ id }) => id);
const wide = placeSystems(score, [], { widthPx: 1180 });

function drawStroke(points, sheet = wide) {
    return storeAnnotation(createInk(sheet.systems, points, 0.3));
}

const threeMeasureStroke = drawStroke([wide.findNote(1, 0).pointPx, wide.findNote(3, 3).pointPx]);

test('stores one segment per measure, with points from 0 to 1', () => {
    const { segments } = threeMeasureStroke.payload;
    expect(segments.map(({ measure }) => measure)).toEqual([1, 2, 3]);
    const coordinates = segments.flatMap(({ points }) => points.flatMap(([x, y]) => [x, y]));
    expect(coordinates.every((value) => value >= 0 && value <= 1)).toBe(true);
});

test('joins the segments that share a system', () => {
    expect(placeSystems(score, [threeMeasureStroke], { widthPx: 1180 }).shapes).toHaveLength(1);
});

test('separates a stroke at a system break, without reaching into the clef', () => {
    const { systems, shapes } = placeSystems(score, [threeMeasureStroke], { widthPx: 320 });
    expect(shapes.length).toBeGreaterThan(1);
    expect(systems[1].shapes[0].points[0].x).toBeGreaterThanOrEqual(systems[1].system.bounds.measures[0].left);
});

test('draws a stroke where the finger was, also left of the first note and far above the staff', () => {
    const points = [
        { x: 5, y: -150 },
        { x: 400, y: 60 },
    ];
    const [placedSystem] = placeSystems(score, [drawStroke(points)], { widthPx: 1180 }).systems;
    const drawn = placedSystem.shapes[0].points.map((point) => convertToScorePoint(placedSystem, point));
    expect([drawn[0], drawn.at(-1)]).toEqual(
        points.map(({ x, y }) => ({ x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) })),
    );
});

test('keeps only the shown part of a stroke across two staves', () => {
    const stroke = drawStroke([wide.findNote(2, 0, FLUTE).pointPx, wide.findNote(2, 6, CELLO).pointPx]);
    expect(stroke.payload.segments.map(({ part }) => part)).toEqual([FLUTE, CELLO]);
    const cello = placeSystems(score, [stroke], { partIds: [CELLO] });
    expect(cello.shapes).toHaveLength(1);
    expect(cello.shapes[0].points.at(-1).x).toBeCloseTo(cello.findNote(2, 6).center.x, 1);
});

test('does not join the pieces of a stroke that was drawn from one system into the next', () => {
    const narrow = placeSystems(score, [], { widthPx: 320, partIds: [FLUTE] });
    const nextMeasure = narrow.systems[1].system.firstMeasure;
    const stroke = drawStroke([narrow.findNote(1, 0).pointPx, narrow.findNote(nextMeasure, 0).pointPx], narrow);
    expect(placeSystems(score, [stroke], { widthPx: 1180, partIds: [FLUTE] }).shapes).toHaveLength(2);
});

test('stretches a loop around several notes with them', () => {
    const stroke = drawStroke(createCircle(wide.findNote(2, 4, CELLO).pointPx, 40));
    expect(stroke.anchor.noteIndex).toBeNull();
});

test('thins a very long scribble to the point limit', () => {
    const scribble = Array.from({ length: 600 }, (_, index) => ({
        x: index % 2 === 0 ? 100 : 900,
        y: 40 + index / 20,
    }));
    const pointCount = drawStroke(scribble).payload.segments.flatMap(({ points }) => points).length;
    expect(pointCount).toBeLessThanOrEqual(MAX_STROKE_POINT_COUNT);
});

test('a single point is a dot', () => {
    const dot = drawStroke([wide.findNote(2, 1).pointPx]);
    expect(placeSystems(score, [dot]).shapes[0].points).toHaveLength(1);
});

test('a circle is hit on its line, not in its middle', () => {
    const center = wide.findNote(2, 1).pointPx;
    const { systems } = placeSystems(score, [drawStroke(createCircle(center, 24))], { widthPx: 1180 });
    expect(findShapesNear(systems, center, 8)).toEqual([]);
    expect(findShapesNear(systems, { x: center.x + 22, y: center.y }, 8)).toHaveLength(1);
});
