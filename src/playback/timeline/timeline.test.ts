import { parseVoice } from '../../../test/fixtures/scores';
import { buildTimeline, convertMsToOnset, convertOnsetToMs, findEntryIndexAtTime } from './timeline';

// 60 beats per minute, doubling in the middle of the second measure, and repeated.
const { header } = parseVoice('R | r:2 "♩=120" r :|', { tempo: { text: 'Lento', bpm: 60 } });
const timeline = buildTimeline(header);

test('returns to the earlier tempo on a repeat', () => {
    expect(timeline.entries.map((entry) => entry.startMs)).toEqual([0, 4000, 7000, 11_000]);
    expect(timeline.durationMs).toBe(14_000);
});

test('converts between onset and time across a tempo change', () => {
    expect(convertOnsetToMs(timeline.entries[1], 3)).toBe(6500);
    expect(convertMsToOnset(timeline.entries[1], 6500)).toBe(3);
});

test('finds the entry at a time, clamped to the timeline', () => {
    expect([-1, 3999, 4000, 99_000].map((timeMs) => findEntryIndexAtTime(timeline, timeMs))).toEqual([0, 0, 1, 3]);
});

test("follows a recording's own order, without measures that no longer exist", () => {
    expect(buildTimeline(header, [1, 2, 3]).entries.map((entry) => entry.position)).toEqual([1, 2]);
});
