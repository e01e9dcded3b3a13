import { createTestAccount } from '../../../test/createTestAccount';
import { parseVoice } from '../../../test/fixtures/scores';
import { saveScore } from '../../../test/libraryRecords';
import { buildTimeline } from '../../playback/timeline/timeline';
import { updateRecord } from '../../sync/edits';
import { getPracticeSettings, getScrollPace, learnScrollPace, updatePracticeSettings } from './practiceSettings';

function createTimeline(measureCount: number) {
    const voice = Array(measureCount).fill('C4:1').join(' | ');
    return buildTimeline(parseVoice(voice, { tempo: { text: 'Allegro', bpm: 120 } }).header);
}

async function createScore() {
    const account = await createTestAccount();
    return { account, scoreId: saveScore(account, { measureCount: 4 }).id };
}

test('keeps the other settings when one changes', async () => {
    const { account, scoreId } = await createScore();
    updatePracticeSettings(account, scoreId, { tempoPct: 80, loop: { startMeasure: 2, endMeasure: 3 } });
    updatePracticeSettings(account, scoreId, { transposeSemitones: -2 });

    expect(getPracticeSettings(account, scoreId)).toEqual({
        tempoPct: 80,
        transposeSemitones: -2,
        transposeAudio: false,
        loop: { startMeasure: 2, endMeasure: 3 },
        learnedSecPerMeasure: [],
    });
});

test.each([
    [{ tempoPct: 39 }, 'tempoPct=39'],
    [{ transposeSemitones: 13 }, 'transposeSemitones=13'],
    [{ loop: { startMeasure: 3, endMeasure: 2 } }, 'loopEnd=2'],
    [{ loop: { startMeasure: 1, endMeasure: 5 } }, 'loopEnd=5'],
])('refuses %j', async (patch, expectedMessage) => {
    const { account, scoreId } = await createScore();

    expect(() => updatePracticeSettings(account, scoreId, patch)).toThrow(expectedMessage);
});

test('stores one learned value per written measure', async () => {
    const { account, scoreId } = await createScore();
    learnScrollPace(account, scoreId, createTimeline(4), new Map([[2, 12]]));

    expect(getPracticeSettings(account, scoreId).learnedSecPerMeasure).toEqual([2, 5, 2, 2]);
});

test('the loop and the learned pace follow a replaced file, once', async () => {
    const { account, scoreId } = await createScore();
    updatePracticeSettings(account, scoreId, {
        loop: { startMeasure: 2, endMeasure: 4 },
        learnedSecPerMeasure: [3, 4, 5, 6],
    });
    const measureMappings = [{ fromVersion: 1, measures: [3, null, 4, 5] }];
    updateRecord(account, 'score', scoreId, { version: 2, measureCount: 5, measureMappings });
    updatePracticeSettings(account, scoreId, { tempoPct: 90 });

    expect(getPracticeSettings(account, scoreId).loop).toEqual({ startMeasure: 4, endMeasure: 5 });
    expect(getScrollPace(account, scoreId, createTimeline(5))).toEqual([2, 2, 3, 5, 6]);
});
