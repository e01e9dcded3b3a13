import { parseSource, parseVoice } from '../../../test/fixtures/scores';
import { parseAnnotation } from '../../notation/anchors/annotation';
import { indexAnnotations } from '../../notation/anchors/annotationIndex';
import { createScoreLayout } from '../../notation/layout/scoreLayout';
import { ScoreViewport } from './ScoreViewport';

const MEASURE_COUNT = 300;
const INSETS = { top: 56, bottom: 100 };
const START_TOP = 140;
// Sparse, dense and high measures, so that systems differ in length and height and no estimate is right.
const MEASURES = ['G4:1', 'G4:8 A4 B4 C5 D5 C5 B4 A4', 'C7:2 C3:2', 'G4:4 A4 B4 C5', 'E4:1'];
const voice = Array.from(
    { length: MEASURE_COUNT },
    (_, index) => MEASURES[Math.floor(index / 7) % MEASURES.length],
).join(' | ');
const melody = parseVoice(voice);
const orchestra = parseSource({
    parts: Array.from({ length: 30 }, (_, index) => ({
        name: `Part ${index}`,
        staves: [{ voices: [Array(12).fill(MEASURES[3]).join(' | ')] }],
    })),
});

function createOptions({ score = melody, widthPx = 390, height = 844 } = {}) {
    const partIds = score.header.parts.map(({ id }) => id);
    const layout = createScoreLayout(score, { widthPx, staffSpacePx: 7.2 });
    const measureCount = score.header.measures.length;
    return {
        layout,
        partIds,
        measureCount,
        annotations: indexAnnotations([]),
        height,
        insets: INSETS,
        startTop: START_TOP,
    };
}

/** Plays the scroll view's part: it performs scroll requests and keeps the offset. */
function mountViewport(options = createOptions(), position = null) {
    const viewport = new ScoreViewport(options, position);
    let request = null;
    let offset = 0;
    function getOffset() {
        const { scrollRequest } = viewport.getSnapshot();
        if (scrollRequest !== request) {
            request = scrollRequest;
            offset = request.offset;
        }
        return offset;
    }
    function scrollBy(distance) {
        offset = Math.max(0, getOffset() + distance);
        viewport.setOffset(offset);
    }
    const listSystems = () =>
        viewport.getSnapshot().systems.map((mounted) => ({ ...mounted, screenTop: mounted.top - getOffset() }));
    const findSystem = (measure) =>
        listSystems().find(({ system }) => system.firstMeasure <= measure && measure <= system.lastMeasure);
    return { viewport, getOffset, scrollBy, listSystems, findSystem };
}

function addText(options, measure, text) {
    const annotation = parseAnnotation({
        id: 'a',
        type: 'text',
        anchor: { part: options.partIds[0], measure },
        payload: { text },
    });
    return { ...options, annotations: indexAnnotations([{ ...annotation, updatedAt: text }]) };
}

test('opens at a distant measure without reading the whole score', () => {
    const readMeasures = new Set();
    const getPartMeasure = (partIndex, position) =>
        readMeasures.add(position) && melody.getPartMeasure(partIndex, position);
    const view = mountViewport(createOptions({ score: { ...melody, getPartMeasure } }), { measure: 200, fraction: 0 });
    expect(view.findSystem(200).screenTop).toBe(INSETS.top);
    expect(readMeasures.size).toBeLessThan(MEASURE_COUNT / 2);
});

test('scrolling up from a jump moves the music exactly with the finger, and ends at the title', () => {
    const view = mountViewport(createOptions(), { measure: 150, fraction: 0 });
    while (view.getOffset() >= 200) {
        const tracked = view.listSystems().find(({ screenTop }) => screenTop >= 0);
        view.scrollBy(-200);
        expect(view.findSystem(tracked.system.firstMeasure).screenTop).toBe(tracked.screenTop + 200);
    }
    view.scrollBy(-200);
    expect(view.findSystem(1).screenTop).toBe(START_TOP);
});

test('keeps few systems mounted from end to end', () => {
    const view = mountViewport();
    while (!view.findSystem(MEASURE_COUNT)) {
        view.scrollBy(400);
        expect(view.listSystems().length).toBeLessThan(35);
    }
});

test('fills the screen after a fling far beyond the measured systems', () => {
    const view = mountViewport();
    view.scrollBy(view.viewport.getSnapshot().contentHeight * 0.7);
    expect(view.listSystems()[0].screenTop).toBeLessThanOrEqual(0);
    expect(view.listSystems().at(-1).screenTop).toBeGreaterThan(700);
});

test('the top measure survives rotating back and forth', () => {
    let view = mountViewport();
    view.viewport.scrollToMeasure(101);
    for (const size of [{ widthPx: 844, height: 390 }, {}, { widthPx: 844, height: 390 }, {}]) {
        view = mountViewport(createOptions(size), view.viewport.position);
        view.viewport.fillOverscan();
        expect(view.findSystem(101).screenTop).toBe(INSETS.top);
    }
});

test('page turns show every system whole, start at a system, and report both ends', () => {
    const view = mountViewport();
    const shownMeasures = new Set();
    expect(view.viewport.turnPage('previous')).toBe(false);
    do {
        for (const { system, screenTop } of view.listSystems()) {
            if (screenTop >= INSETS.top && screenTop + system.heightPx <= 844 - INSETS.bottom + 8) {
                system.bounds.measures.forEach(({ firstMeasure }) => shownMeasures.add(firstMeasure));
            }
        }
    } while (view.viewport.turnPage('next'));
    expect(shownMeasures.size).toBe(MEASURE_COUNT);
    while (view.viewport.turnPage('previous')) {
        expect(view.listSystems().map(({ screenTop }) => screenTop)).toContain(INSETS.top);
    }
    expect(view.findSystem(1).screenTop).toBe(INSETS.top);
});

test('pages through a system that is taller than the screen, mounting only the tiles near it', () => {
    const view = mountViewport(createOptions({ score: orchestra, height: 390 }));
    const [{ system, firstTile, lastTile }] = view.listSystems();
    expect(system.heightPx).toBeGreaterThan(1500);
    expect(lastTile - firstTile).toBeLessThan(2);
    let previousOffset = 0;
    while (view.viewport.turnPage('next')) {
        expect(view.getOffset() - previousOffset).toBeLessThanOrEqual(390 - INSETS.top - INSETS.bottom + 8);
        previousOffset = view.getOffset();
    }
    expect(view.findSystem(12).screenTop + view.findSystem(12).system.heightPx).toBeLessThanOrEqual(390);
});

test.each([
    ['at the start of the score', 8, null],
    ['in the middle of the score', 158, { measure: 150, fraction: 0 }],
])('the pinned staff stays still while its system grows %s', (_description, measure, position) => {
    const options = createOptions();
    const view = mountViewport(options, position);
    const getStaffTop = () => {
        const { system, screenTop } = view.findSystem(measure);
        return screenTop + system.bounds.staves[0].top * system.staffSpacePx;
    };
    const staffTop = getStaffTop();
    const { height } = view.findSystem(measure).system;
    view.viewport.pinStaff(measure, { part: options.partIds[0], staffIndex: 0 });
    view.viewport.setOptions(addText(options, measure, 'one\ntwo\nthree'));
    expect(view.findSystem(measure).system.height).toBeGreaterThan(height + 3);
    expect(Math.abs(getStaffTop() - staffTop)).toBeLessThanOrEqual(1);
});

test('a new annotation engraves only its own system again', () => {
    const options = createOptions();
    const view = mountViewport(options);
    view.viewport.fillOverscan();
    const systemsBefore = view.listSystems().map(({ system }) => system);
    view.viewport.setOptions(addText(options, 8, 'breathe'));
    const changedSystems = systemsBefore.filter((system) => view.findSystem(system.firstMeasure).system !== system);
    expect(changedSystems).toHaveLength(1);
});
