import { parseVoice } from '../../../test/fixtures/scores';
import { findPosition } from '../position';
import {
    completeAlignment,
    computeOrderWithoutRepeats,
    correctMeasureTime,
    recordDownbeat,
    setStartTime,
} from './alignmentEdits';
import { buildRecordingTimeline, type RecordingAlignment } from './recordingTimeline';

// Four measures of two seconds each.
const { header } = parseVoice('C4:1 | D4 | E4 | F4', { tempo: { text: 'Allegro', bpm: 120 } });

function createAlignment(
    measureTimesMs: number[] | null,
    audioOffsetMs = measureTimesMs?.[0] ?? 0,
): RecordingAlignment {
    return { audioOffsetMs, measureTimesMs, recordingMeasureOrder: null };
}

function listStartTimes(alignment: RecordingAlignment) {
    return buildRecordingTimeline(header, alignment).entries.map((entry) => entry.startMs);
}

test('without measure times, a recording follows the tempo map from its offset', () => {
    expect(listStartTimes(createAlignment(null, 700))).toEqual([700, 2700, 4700, 6700]);
});

test('beats divide a measure of the recording evenly', () => {
    const timeline = buildRecordingTimeline(header, createAlignment([0, 1000, 5000, 6000]));

    expect(findPosition(timeline, 4000)).toMatchObject({ entryIndex: 1, onset: 3 });
});

test('stored times that do not ascend still give an ascending timeline', () => {
    expect(listStartTimes(createAlignment([1000, 500, 3000, 3000]))).toEqual([1000, 1100, 3000, 3100]);
});

test('measures after the last tap continue at the tapped speed', () => {
    const alignment = [300, 3300].reduce(
        (current, timeMs, index) => recordDownbeat(header, current, index, timeMs),
        createAlignment(null),
    );

    expect(completeAlignment(header, alignment)).toEqual(createAlignment([300, 3300, 6300, 9300]));
});

test('a tap spreads the untapped measures before it', () => {
    expect(recordDownbeat(header, createAlignment([0]), 3, 9000).measureTimesMs).toEqual([0, 3000, 6000, 9000]);
});

test('tapping a measure again keeps the later ones', () => {
    const alignment = createAlignment([0, 2000, 4000, 6000]);

    expect(recordDownbeat(header, alignment, 1, 2300).measureTimesMs).toEqual([0, 2300, 4000, 6000]);
    expect(recordDownbeat(header, alignment, 1, 5000).measureTimesMs).toEqual([0, 5000, 7000, 9000]);
});

test('a double tap is ignored', () => {
    const alignment = createAlignment([1000]);

    expect(recordDownbeat(header, alignment, 1, 1040)).toBe(alignment);
});

test('a correction moves one measure and stops short of its neighbour', () => {
    expect(correctMeasureTime(header, createAlignment(null), 2, 9000).measureTimesMs).toEqual([0, 2000, 5900, 6000]);
});

test('a new start time moves every measure', () => {
    expect(setStartTime(createAlignment([100, 2000, 4500, 6000]), 600)).toEqual(
        createAlignment([600, 2500, 5000, 6500]),
    );
});

test.each([
    ['C4:1 |: D4 | [1 E4 :| [2 F4 | G4', [1, 2, 4, 5]],
    ['|: C4:1 | D4 :|: E4 | F4 :|', [1, 2, 3, 4]],
    ['C4:1 | D4', null],
])('the order of %s without repeats is %j', (voice, expected) => {
    expect(computeOrderWithoutRepeats(parseVoice(voice).header)).toEqual(expected);
});

test('the order without repeats still takes a D.C.', () => {
    const parsed = parseVoice('|: C4:1 | D4 :|: E4 | F4 :|').header;
    const navigations = [undefined, { fine: true }, undefined, { daCapo: true }] as const;
    const measures = parsed.measures.map((measure, index) => ({ ...measure, navigation: navigations[index] }));

    expect(computeOrderWithoutRepeats({ ...parsed, measures })).toEqual([1, 2, 3, 4, 1, 2]);
});
