import type { Page } from '@playwright/test';
import { parseSource } from '../test/fixtures/scores';
import { expect, test } from './support/fixtures';
import {
    countLoopTurns,
    createStudy,
    createToneFile,
    getPosition,
    importAndOpen,
    openSheet,
    pressRepeatedly,
    pullRecord,
    recordMeasures,
} from './support/practice';
import { expectPitch, installSoundProbe, measureFrequency, measureRecordingDuration } from './support/soundProbe';
import { createUser } from './support/users';
import {
    closeSheet,
    dragThrough,
    getButton,
    getCenter,
    getScrollOffset,
    getSystems,
    locateMeasure,
    rotateDevice,
    swipeScore,
    tapPoint,
} from './support/viewer';

const A4_HZ = 440;
const B4_HZ = 493.9;
const E5_HZ = 659.3;
/** A real piano is not tuned as exactly as a test tone. */
const PIANO_TOLERANCE_CENTS = 20;
const TOP_BAR_HEIGHT_PX = 56;
const FAST_POLLING = { intervals: [100] };

async function locateMeasureCenter(page: Page, source, measure: number) {
    const { left, right, top, staffSpacePx } = await locateMeasure(page, parseSource(source), measure);
    return { x: (left + right) / 2, y: top + 2 * staffSpacePx, right };
}

async function getCurrentMeasure(page: Page) {
    return Number((await getPosition(page).textContent()).split(' ')[1]);
}

test('acceptance 7: a loop of measures 5 to 8 returns to measure 5 after measure 8', async ({ openDevice }) => {
    const user = await createUser();
    const page = await openDevice(user);
    const study = createStudy(12, 300);
    await importAndOpen(page, study, createToneFile(6));
    await installSoundProbe(page);

    await getButton(page, 'Loop').click();
    await tapPoint(page, await locateMeasureCenter(page, study, 5));
    await tapPoint(page, await locateMeasureCenter(page, study, 8));
    await getButton(page, 'Play loop').click();
    await expect(page.getByText('Looping 5–8')).toBeVisible();
    const listMeasures = await recordMeasures(page);
    await expect.poll(async () => countLoopTurns(await listMeasures()), FAST_POLLING).toBeGreaterThanOrEqual(2);

    // Measures last 0.4 s, so the loop is from 1.6 s to 3.2 s.
    const turns = await page.evaluate(() => window.soundProbe.seeks.filter(({ from, to }) => from > to + 0.01));
    expect(turns.length).toBeGreaterThanOrEqual(2);
    expect(turns.filter(({ from, to }) => from < 2.8 || Math.abs(to - 1.6) > 0.001)).toEqual([]);

    await openSheet(page, 'Sound: Recording');
    await page.getByRole('radio', { name: 'Piano', exact: true }).click();
    await closeSheet(page);
    const turnCount = countLoopTurns(await listMeasures());
    await expect.poll(async () => countLoopTurns(await listMeasures()), FAST_POLLING).toBeGreaterThan(turnCount + 1);
    expect([...new Set(await listMeasures())].sort()).toEqual([5, 6, 7, 8]);
    await expect.poll(() => pullRecord(user, 'practiceState')).toMatchObject({ loopStart: 5, loopEnd: 8 });
});

test('acceptance 8: transposing by +2 raises the audio only with "Apply to audio" on', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await importAndOpen(page, createStudy(4, 120), createToneFile(4));
    await installSoundProbe(page);
    const readNotation = () => getSystems(page).first().innerHTML();
    const writtenNotation = await readNotation();

    await getButton(page, 'Play').click();
    await pressRepeatedly(page, 'Increase transposition', 2);
    await expect(page.getByText('+2 · D major')).toBeVisible();
    await expect.poll(readNotation).not.toBe(writtenNotation);
    await getButton(page, 'Loop this measure').click();
    await getButton(page, 'Play').click();
    await expectPitch(page, A4_HZ, 5);
    const recordedDurationMs = await measureRecordingDuration(page);

    await page.getByRole('switch', { name: 'Apply to audio' }).click();
    await expectPitch(page, B4_HZ, 5);
    expect(Math.abs((await measureRecordingDuration(page)) - recordedDurationMs)).toBeLessThan(20);

    await page.getByRole('slider', { name: 'Tempo' }).click({ position: { x: 2, y: 22 } });
    await expect(page.getByLabel('48 quarter notes per minute')).toBeVisible();
    await expect.poll(() => page.evaluate(() => window.soundProbe.recording.playbackRate)).toBe(0.4);
    await page.getByRole('switch', { name: 'Apply to audio' }).click();
    await expectPitch(page, A4_HZ, 5);
});

test('acceptance 11: measures that were nudged slower scroll more slowly on the next run', async ({ openDevice }) => {
    const user = await createUser();
    const page = await openDevice(user);
    await importAndOpen(page, createStudy(60, 240));
    const writtenSeconds = 0.5;
    // A controlled clock makes the distance covered exact, however busy the machine is.
    const now = Date.now();
    await page.clock.install({ time: now - 60_000 });
    await page.clock.pauseAt(now);
    const scrollFor = (seconds: number) => page.clock.fastForward(seconds * 1000);
    const press = (name: string) => getButton(page, name).dispatchEvent('click');

    await press('Scroll');
    await expect(page.getByText('Written tempo')).toBeVisible();
    for (let nudgeCount = 0; nudgeCount < 8; nudgeCount++) {
        await press('Slower');
        await scrollFor(1.7);
    }
    await expect.poll(() => getCurrentMeasure(page)).toBeGreaterThan(16);
    await press('Show more controls');
    await press('Back to start');
    await expect(page.getByText('Your pace')).toBeVisible();

    // The written tempo would reach measure 17.
    await scrollFor(16 * writtenSeconds);
    await expect(getPosition(page)).toHaveText('Measure 14');

    await page.clock.resume();
    const listLearned = async () => (await pullRecord(user, 'practiceState'))?.learnedSecPerMeasure ?? [];
    const listSlowerFlags = async () => (await listLearned()).slice(0, 16).map((seconds) => seconds > writtenSeconds);
    await expect.poll(listSlowerFlags).toEqual(Array(16).fill(true));
    await getButton(page, 'Reset learned pace').click();
    await expect.poll(listLearned).toEqual([]);
});

test('auto-scroll keeps the measure at one third, pauses on a tap, follows a drag and a rotation, and loops', async ({
    openDevice,
}) => {
    const page = await openDevice(await createUser(), { hasTouch: true });
    await importAndOpen(page, createStudy(200, 240));
    const isSystemAtOneThird = async () => {
        const panel = await page.getByRole('region', { name: 'Auto-scroll' }).boundingBox();
        const thirdY = TOP_BAR_HEIGHT_PX + (panel.y - TOP_BAR_HEIGHT_PX) / 3;
        return page.getByTestId(/^measure-highlight/).evaluateAll(
            (highlights, y) =>
                highlights
                    // The highlight can move to the next system between the query and this call.
                    .filter((highlight) => highlight.isConnected)
                    .map((highlight) => highlight.parentElement.getBoundingClientRect())
                    .some((system) => system.top <= y && y <= system.bottom),
            thirdY,
        );
    };

    await getButton(page, 'Scroll').click();
    await expect.poll(() => getScrollOffset(page), FAST_POLLING).toBeGreaterThan(50);
    await expect.poll(isSystemAtOneThird, FAST_POLLING).toBe(true);
    await tapPoint(page, { x: 200, y: 400 });
    await expect(getButton(page, 'Resume')).toBeVisible();

    const pausedMeasure = await getCurrentMeasure(page);
    await swipeScore(page, 300);
    await expect.poll(() => getCurrentMeasure(page)).toBeGreaterThan(pausedMeasure + 2);
    const draggedMeasure = await getCurrentMeasure(page);
    await rotateDevice(page);
    await expect(getPosition(page)).toHaveText(`Measure ${draggedMeasure}`);

    await getButton(page, 'Show more controls').click();
    await getButton(page, 'Loop this measure').click();
    await getButton(page, 'Show fewer controls').click();
    await getButton(page, 'Close Auto-scroll').click();
    await getButton(page, 'Loop').click();
    await getButton(page, 'Increase loop end').click();
    await getButton(page, 'Auto-scroll loop').click();
    const listMeasures = await recordMeasures(page);
    await expect.poll(async () => countLoopTurns(await listMeasures()), FAST_POLLING).toBeGreaterThanOrEqual(2);
    expect(new Set(await listMeasures())).toEqual(new Set([draggedMeasure, draggedMeasure + 1]));
    await expect.poll(isSystemAtOneThird, FAST_POLLING).toBe(true);
});

test('the piano plays offline with a mixer, a transposition and the right verse on each pass', async ({
    openDevice,
}) => {
    const page = await openDevice(await createUser());
    const song = {
        title: 'Song',
        time: '2/4',
        tempo: { text: 'Steady', bpm: 160 },
        parts: [
            { name: 'Voice', staves: [{ voices: ['|: E5:2 | E5 :| E5'], lyrics: ['one two end', 'three four _'] }] },
            { name: 'Violin', staves: [{ voices: ['A4:2 | A4 | A4'] }] },
        ],
    };
    await importAndOpen(page, song);
    await installSoundProbe(page);
    await getButton(page, 'Loop').click();
    await pressRepeatedly(page, 'Increase loop end', 2);
    await getButton(page, 'Play loop').click();
    await expect.poll(() => measureFrequency(page), FAST_POLLING).toBeGreaterThan(0);
    await page.context().setOffline(true);
    for (const syllable of ['three', 'four', 'end', 'one']) {
        await expect.poll(() => page.getByTestId('sung-syllable').allTextContents(), FAST_POLLING).toEqual([syllable]);
    }

    await openSheet(page, 'Sound: Piano');
    await page.getByRole('radio', { name: 'Without my part' }).click();
    await expect(getButton(page, 'Unmute Voice')).toBeVisible();
    await expectPitch(page, A4_HZ, PIANO_TOLERANCE_CENTS);
    await getButton(page, 'Unmute Voice').click();
    const slider = await getCenter(page.getByRole('slider', { name: 'Volume of Violin' }));
    await dragThrough(page, [slider, { x: 0, y: slider.y + 20 }], 4);
    await expect(getButton(page, 'Unmute Violin')).toBeVisible();
    await expectPitch(page, E5_HZ, PIANO_TOLERANCE_CENTS);
    await closeSheet(page);

    await page.getByRole('switch', { name: 'Apply to audio' }).click();
    await pressRepeatedly(page, 'Decrease transposition', 5);
    await expectPitch(page, B4_HZ, PIANO_TOLERANCE_CENTS);
});

test('a tap seeks, a handle drags across systems, the trainer speeds up, and a call pauses', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    const study = createStudy(12, 300);
    await importAndOpen(page, study);

    await getButton(page, 'Play').click();
    await tapPoint(page, await locateMeasureCenter(page, study, 2));
    await expect(getPosition(page)).toHaveText('Measure 2');
    await getButton(page, 'Loop this measure').click();
    const target = await locateMeasureCenter(page, study, 4);
    const handle = await getCenter(page.getByRole('slider', { name: 'Loop end' }));
    await dragThrough(page, [handle, { x: target.right - 8, y: target.y }], 6);
    await expect(page.getByText('Looping 2–4')).toBeVisible();

    await openSheet(page, 'Practice options');
    await page.getByRole('switch', { name: /^Speed trainer/ }).click();
    await pressRepeatedly(page, 'Decrease tempo', 2);
    await closeSheet(page);
    await expect(page.getByText('Trainer at 90%')).toBeVisible();
    await getButton(page, 'Play').click();
    await expect(page.getByText('Trainer at 100%')).toBeVisible();

    // In the preview, a hidden tab stands in for a call.
    await page.evaluate(() => {
        Object.defineProperty(document, 'hidden', { value: true });
        document.dispatchEvent(new Event('visibilitychange'));
    });
    await expect(getButton(page, 'Play')).toBeVisible();
});

test('a recording stays silent while its new pitch is offline, failed or being prepared', async ({ openDevice }) => {
    const user = await createUser();
    const page = await openDevice(user);
    await importAndOpen(page, createStudy(4, 120), createToneFile(4));
    await installSoundProbe(page);
    await getButton(page, 'Play').click();
    await getButton(page, 'Loop this measure').click();
    await getButton(page, 'Play').click();
    await expectPitch(page, A4_HZ, 5);
    await expect.poll(async () => (await pullRecord(user, 'score'))?.audioBlobKey).toBeTruthy();
    const expectSilence = () => expect.poll(() => measureFrequency(page), FAST_POLLING).toBe(0);

    await page.context().setOffline(true);
    await pressRepeatedly(page, 'Increase transposition', 2);
    await page.getByRole('switch', { name: 'Apply to audio' }).click();
    await expect(page.getByText('You’re offline. The recording in D major isn’t on this device yet.')).toBeVisible();
    await expect(getButton(page, 'Play')).toBeDisabled();
    await expectSilence();

    let status = 500;
    const headers = { 'Access-Control-Allow-Origin': '*' };
    await page.route(/semitones=/, (route) => (status ? route.fulfill({ status, headers }) : route.continue()));
    await page.context().setOffline(false);
    await expect(page.getByRole('alert')).toContainText('The server is having trouble');

    status = 202;
    await getButton(page, 'Retry').click();
    await getButton(page, 'Play').click();
    await expect(page.getByText('Preparing the recording in D major…')).toBeVisible();
    await expectSilence();
    status = 0;
    await expectPitch(page, B4_HZ, 5);

    await page.context().setOffline(true);
    await page.getByRole('switch', { name: 'Apply to audio' }).click();
    await expectPitch(page, A4_HZ, 5);
    await page.getByRole('switch', { name: 'Apply to audio' }).click();
    await expectPitch(page, B4_HZ, 5);
});

test('a recording is aligned by its start, by tapping and by correcting one measure', async ({ openDevice }) => {
    const user = await createUser();
    const page = await openDevice(user);
    const study = createStudy(3, 120);
    await importAndOpen(page, study, createToneFile(60));
    await installSoundProbe(page);
    const openAlignment = async () => {
        await openSheet(page, 'Sound: Recording');
        await page.getByRole('button', { name: /^Align recording/ }).click();
    };
    await getButton(page, 'Play').click();

    await openAlignment();
    await pressRepeatedly(page, 'Increase start time', 3);
    await getButton(page, 'Save').click();
    await expect.poll(() => pullRecord(user, 'score')).toMatchObject({ audioOffsetMs: 150, measureTimesMs: null });

    await openAlignment();
    await page.getByRole('radio', { name: 'Tap along' }).click();
    await page.getByRole('region', { name: 'Alignment' }).getByRole('button', { name: 'Play' }).click();
    const getPlayedSeconds = () => page.evaluate(() => window.soundProbe.recording?.currentTime ?? 0);
    for (const measure of [1, 2, 3]) {
        await expect.poll(getPlayedSeconds, FAST_POLLING).toBeGreaterThan((await getPlayedSeconds()) + 0.4);
        await getButton(page, `Tap at measure ${measure}`).click();
    }
    await getButton(page, 'Close').click();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Keep editing' }).click();
    await getButton(page, 'Save').click();
    await expect.poll(async () => (await pullRecord(user, 'score')).measureTimesMs?.length).toBe(3);
    const [firstMs, secondMs, thirdMs] = (await pullRecord(user, 'score')).measureTimesMs;
    expect(Math.min(firstMs, secondMs - firstMs, thirdMs - secondMs)).toBeGreaterThan(200);

    await openAlignment();
    await tapPoint(page, await locateMeasureCenter(page, study, 2));
    await pressRepeatedly(page, 'Increase measure time', 2);
    await getButton(page, 'Save').click();
    await expect
        .poll(() => pullRecord(user, 'score'))
        .toMatchObject({ measureTimesMs: [firstMs, secondMs + 40, thirdMs] });

    await tapPoint(page, await locateMeasureCenter(page, study, 3));
    await getButton(page, 'Play').click();
    await expect.poll(() => page.evaluate(() => window.soundProbe.seeks.at(-1).to * 1000)).toBeCloseTo(thirdMs);
});
