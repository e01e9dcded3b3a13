import { parseMeasures, parseVoice, writeNote } from '../../test/fixtures/scores';
import type { TimeFraction } from '../notation/model';
import { listMeasureBeats } from './meter';

function listBeatOnsets(fractions: TimeFraction[], duration: number) {
    const { header } = parseMeasures(writeNote('C4', 48));
    const measures = [{ label: '1', duration, time: { fractions } }];
    return listMeasureBeats({ ...header, measures }, 1).map((beat) => beat.onset);
}

test.each([
    ['3/4', [{ beats: '3', beatType: 4 }], 3, [0, 1, 2]],
    ['2/2', [{ beats: '2', beatType: 2 }], 4, [0, 2]],
    ['12/8', [{ beats: '12', beatType: 8 }], 6, [0, 1.5, 3, 4.5]],
    ['3+2+2/8', [{ beats: '3+2+2', beatType: 8 }], 3.5, [0, 1.5, 2.5]],
    ['a pickup of three eighths', [{ beats: '4', beatType: 4 }], 1.5, [0.5]],
    ['music without a meter', [], 4, [0, 1, 2, 3]],
    ['an unreadable meter', [{ beats: 'x', beatType: 0 }], 4, [0, 1, 2, 3]],
])('finds the beats of %s', (_, fractions, duration, expected) => {
    expect(listBeatOnsets(fractions, duration)).toEqual(expected);
});

test('continues the count in the second half of a measure that a repeat sign splits', () => {
    const { header } = parseVoice('C4:1 | C4:2. :| C4:4 | C4:1');

    expect(listMeasureBeats(header, 3)).toEqual([{ onset: 0, number: 4 }]);
});
