import { parseVoice } from '../../test/fixtures/scores';
import { moveLoopEdge, resolveLoopSpan } from './loop';
import { findMeasureEntryIndex } from './position';
import { buildTimeline } from './timeline/timeline';

// Playback order: 1 2 3 1 2 4 5.
const { header } = parseVoice('|: C4:1 | D4 | [1 E4 :| [2 F4 | G4');
const timeline = buildTimeline(header);

test.each([
    ['the occurrence in progress', 1, 2, 4, { firstIndex: 3, lastIndex: 4 }],
    ['the next occurrence', 1, 2, 2, { firstIndex: 3, lastIndex: 4 }],
    ['the last occurrence once all have passed', 1, 2, 6, { firstIndex: 3, lastIndex: 4 }],
    ['the repeat that lies between its start and end', 2, 5, 0, { firstIndex: 1, lastIndex: 6 }],
    ['the only pass that reaches its end', 2, 3, 4, { firstIndex: 1, lastIndex: 2 }],
])('a loop covers %s', (_, startMeasure, endMeasure, currentIndex, expected) => {
    expect(resolveLoopSpan(timeline, { startMeasure, endMeasure }, currentIndex)).toEqual(expected);
});

test('a loop edge that a recording skips moves inwards', () => {
    const recordingTimeline = buildTimeline(header, [1, 2, 4, 5]);

    expect(resolveLoopSpan(recordingTimeline, { startMeasure: 3, endMeasure: 5 }, 0)).toEqual({
        firstIndex: 2,
        lastIndex: 3,
    });
    expect(resolveLoopSpan(recordingTimeline, { startMeasure: 3, endMeasure: 3 }, 0)).toBeNull();
});

test('an edge that passes the other one takes it along', () => {
    expect(moveLoopEdge({ startMeasure: 5, endMeasure: 8 }, 'start', 9)).toEqual({ startMeasure: 9, endMeasure: 9 });
    expect(moveLoopEdge({ startMeasure: 5, endMeasure: 8 }, 'end', 2)).toEqual({ startMeasure: 2, endMeasure: 2 });
});

test('a seek stays in the current pass', () => {
    expect(findMeasureEntryIndex(timeline, 1, 2)).toBe(0);
    expect(findMeasureEntryIndex(timeline, 1, 4)).toBe(3);
});
