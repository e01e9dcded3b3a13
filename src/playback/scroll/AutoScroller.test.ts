import { parseVoice } from '../../../test/fixtures/scores';
import { buildTimeline } from '../timeline/timeline';
import { AutoScroller, type AutoScrollSettings } from './AutoScroller';
import { learnPace, resolvePace } from './pace';
import { computeScrollOffset, getReadingLineY, interpolateScrollOffset, type ScrollKeyframe } from './scrollGeometry';

const AREA = { top: 0, height: 600 };
const TITLE_HEIGHT = 200;
const SYSTEM_HEIGHT = 100;

/** Measures last two seconds, two to a system. The first system starts on the reading line. */
function startScrolling(settings: Partial<AutoScrollSettings> = {}, voice = Array(24).fill('C4:1').join(' | ')) {
    const { header } = parseVoice(voice, { tempo: { text: 'Allegro', bpm: 120 } });
    const timeline = buildTimeline(header);
    const measureCount = header.measures.length;
    const state = {
        pace: resolvePace(timeline, measureCount, []),
        keyframes: [] as readonly ScrollKeyframe[],
        offset: 0,
        measuresPerSystem: 2,
    };
    const getOffset = () =>
        state.keyframes.length > 0 ? interpolateScrollOffset(state.keyframes, Date.now(), AREA) : state.offset;
    const surface = {
        listSystems: () =>
            Array.from({ length: Math.ceil(measureCount / state.measuresPerSystem) }, (_, index) => ({
                firstMeasure: index * state.measuresPerSystem + 1,
                lastMeasure: Math.min((index + 1) * state.measuresPerSystem, measureCount),
                top: TITLE_HEIGHT + index * SYSTEM_HEIGHT,
                height: SYSTEM_HEIGHT,
            })),
        getReadingY: () => getOffset() + getReadingLineY(AREA),
        showMeasure: jest.fn(),
        setKeyframes: (keyframes: readonly ScrollKeyframe[]) => {
            state.offset = getOffset();
            state.keyframes = keyframes;
        },
    };
    const onTempoChange = jest.fn();
    const scroller = new AutoScroller(header.measures, timeline, surface, {
        readPace: () => state.pace,
        onObserve: (observations) => {
            state.pace = learnPace(state.pace, observations);
        },
        onTempoChange,
    });
    scroller.setSettings({ tempoPct: 100, loop: null, trainer: null, ...settings });
    scroller.beginRun(1);
    scroller.resume();

    function dragBy(distancePx: number) {
        scroller.beginDrag();
        state.offset += distancePx;
        scroller.endDrag();
    }
    const getMeasure = () => scroller.store.getState().measure;
    const getPace = (count: number) => state.pace.slice(0, count).map((seconds) => Number(seconds.toFixed(3)));
    return { scroller, state, onTempoChange, getOffset, dragBy, getMeasure, getPace };
}

const advanceSeconds = (seconds: number) => jest.advanceTimersByTime(seconds * 1000);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('keeps the current measure at one third of the height, at the written tempo', () => {
    const { getOffset, getMeasure } = startScrolling();
    advanceSeconds(9);

    expect(getMeasure()).toBe(5);
    expect(TITLE_HEIGHT + 2.25 * SYSTEM_HEIGHT - getOffset()).toBeCloseTo(AREA.height / 3);
});

test('never scrolls the top staff of a tall system out of view', () => {
    const system = { firstMeasure: 1, lastMeasure: 2, top: 1000, height: 450 };

    expect([1000, 1450].map((y) => computeScrollOffset(system, y, AREA))).toEqual([850, 1000]);
    expect(computeScrollOffset({ ...system, height: 900 }, 1800, AREA)).toBe(1000);
});

test('learns nothing from a run without corrections', () => {
    const { scroller, state } = startScrolling();
    advanceSeconds(60);

    expect(scroller.store.getState().isRunning).toBe(false);
    expect(new Set(state.pace)).toEqual(new Set([2]));
});

test('a nudge changes the speed at once', () => {
    const { scroller, getOffset } = startScrolling();
    advanceSeconds(1);
    scroller.nudge('slower');
    const offset = getOffset();
    advanceSeconds(0.05);

    expect(getOffset() - offset).toBeCloseTo((25 * 0.05) / 1.1);
});

test('a nudge stores 0.7 × old + 0.3 × observed for the measures passed', () => {
    const { scroller, getPace } = startScrolling();
    advanceSeconds(5);
    scroller.nudge('slower');

    expect(getPace(3)).toEqual([2.06, 2.06, 2]);
});

test('measures that pass at a nudged speed are learned once, when the run stops', () => {
    const { scroller, getPace } = startScrolling({ loop: { startMeasure: 1, endMeasure: 2 } });
    scroller.nudge('slower');
    advanceSeconds(30);
    scroller.endRun();

    expect(getPace(3)).toEqual([2.06, 2.06, 2]);
});

test('the next run moves at the learned pace', () => {
    const { scroller, getMeasure } = startScrolling();
    Array.from({ length: 7 }, () => scroller.nudge('slower'));
    advanceSeconds(40);
    scroller.restart();
    advanceSeconds(16.5);

    // Each measure now takes 0.7 × 2 + 0.3 × 2 × 1.1⁷ = 2.57 seconds.
    expect(getMeasure()).toBe(7);
});

test('a drag forwards learns a faster pace for the measures up to where it ends', () => {
    const { dragBy, getMeasure, getPace } = startScrolling();
    advanceSeconds(9);
    dragBy(75);

    // Six measures took nine seconds.
    expect(getMeasure()).toBe(7);
    expect(getPace(7)).toEqual([1.85, 1.85, 1.85, 1.85, 1.85, 1.85, 2]);
});

test('a short drag back learns a slower pace', () => {
    const { dragBy, getPace } = startScrolling();
    advanceSeconds(10);
    dragBy(-50);

    expect(getPace(5)).toEqual([2.15, 2.15, 2.15, 2.15, 2]);
});

test.each([
    ['a drag back to reread', -200, 5],
    ['a skip far ahead', 500, 12],
])('%s moves without learning', (_, distancePx, expectedMeasure) => {
    const { dragBy, getMeasure, state } = startScrolling();
    advanceSeconds(distancePx < 0 ? 17 : 3);
    dragBy(distancePx);

    expect(getMeasure()).toBe(expectedMeasure);
    expect(new Set(state.pace)).toEqual(new Set([2]));
});

test('paused time is not learned', () => {
    const { scroller, dragBy, getPace } = startScrolling();
    scroller.pause();
    advanceSeconds(300);
    scroller.resume();
    advanceSeconds(9);
    dragBy(75);

    expect(getPace(2)).toEqual([1.85, 1.85]);
});

test('learns at 100% whatever the tempo setting', () => {
    const { scroller, getPace, getMeasure } = startScrolling({ tempoPct: 50 });
    advanceSeconds(5);
    scroller.nudge('slower');

    expect([getMeasure(), ...getPace(2)]).toEqual([2, 2.06, 2]);
});

test('follows a repeat', () => {
    const { getMeasure } = startScrolling({}, '|: C4:1 | D4 | [1 E4 :| [2 F4');
    const measures = Array.from({ length: 6 }, (_, index) => {
        advanceSeconds(index === 0 ? 1 : 2);
        return getMeasure();
    });

    expect(measures).toEqual([1, 2, 3, 1, 2, 4]);
});

test('loops alone, and the trainer speeds up each pass', () => {
    const loop = { startMeasure: 5, endMeasure: 6 };
    const { getMeasure, onTempoChange } = startScrolling({ loop, trainer: { stepPct: 25, targetPct: 200 } });
    advanceSeconds(7.5);

    expect(getMeasure()).toBe(5);
    expect(onTempoChange.mock.calls).toEqual([[125], [150]]);
});

test('keeps its measure across a reflow', () => {
    const { scroller, state, getOffset, getMeasure } = startScrolling();
    advanceSeconds(16);
    state.measuresPerSystem = 4;
    scroller.refresh();

    expect(getMeasure()).toBe(9);
    expect(getOffset()).toBeCloseTo(2 * SYSTEM_HEIGHT);
});

test('drags back within a loop that leaves a repeat, without returning to its start', () => {
    // Playback order: 1 2 3 4 1 2 3 4 5 6. The loop covers the second pass from measure 3, and then 5 and 6.
    const { scroller, dragBy, getMeasure } = startScrolling({}, 'C4:1 | C4 | C4 | C4 :| C4 | C4');
    jest.advanceTimersByTime(19_000);
    scroller.setSettings({ tempoPct: 100, loop: { startMeasure: 3, endMeasure: 6 }, trainer: null });
    scroller.pause();
    dragBy(-SYSTEM_HEIGHT);

    expect(getMeasure()).toBe(4);
});
