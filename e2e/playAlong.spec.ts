import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import {
    createStudy,
    FAST_POLLING,
    getPosition,
    importAndOpen,
    locateMeasureCenter,
    openSheet,
    pressRepeatedly,
} from './support/practice';
import { A4_HZ, B4_HZ, expectPitch, installSoundProbe, measureFrequency } from './support/soundProbe';
import { createUser } from './support/users';
import { closeSheet, dragThrough, getButton, getCenter, tapPoint } from './support/viewer';

const E5_HZ = 659.3;
/** A real piano is not tuned as exactly as a test tone. */
const PIANO_TOLERANCE_CENTS = 20;

const SONG = {
    title: 'Song',
    time: '2/4',
    tempo: { text: 'Steady', bpm: 160 },
    parts: [
        { name: 'Voice', staves: [{ voices: ['|: E5:2 | E5 :| E5'], lyrics: ['one two end', 'three four _'] }] },
        { name: 'Violin', staves: [{ voices: ['A4:2 | A4 | A4'] }] },
    ],
};

async function playSongInLoop(page: Page) {
    await importAndOpen(page, SONG);
    await installSoundProbe(page);
    await getButton(page, 'Loop').click();
    await pressRepeatedly(page, 'Increase loop end', 2);
    await getButton(page, 'Play loop').click();
    await expect.poll(() => measureFrequency(page), FAST_POLLING).toBeGreaterThan(0);
}

async function silenceViolin(page: Page) {
    const slider = await getCenter(page.getByRole('slider', { name: 'Volume of Violin' }));
    await dragThrough(page, [slider, { x: 0, y: slider.y + 20 }], 4);
    await expect(getButton(page, 'Unmute Violin')).toBeVisible();
}

test('the piano plays offline, and the highlight takes the right verse on each pass', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await playSongInLoop(page);
    await page.context().setOffline(true);

    for (const syllable of ['three', 'four', 'end', 'one']) {
        await expect.poll(() => page.getByTestId('sung-syllable').allTextContents(), FAST_POLLING).toEqual([syllable]);
    }
});

test('"Without my part" leaves only the other part sounding', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await playSongInLoop(page);

    await openSheet(page, 'Sound: Piano');
    await page.getByRole('radio', { name: 'Without my part' }).click();
    await expect(getButton(page, 'Unmute Voice')).toBeVisible();
    await expectPitch(page, A4_HZ, PIANO_TOLERANCE_CENTS);
});

test('a volume slider dragged to zero mutes its part', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await playSongInLoop(page);

    await openSheet(page, 'Sound: Piano');
    await silenceViolin(page);
    await expectPitch(page, E5_HZ, PIANO_TOLERANCE_CENTS);
});

test('"Apply to audio" transposes the piano while it plays', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await playSongInLoop(page);
    await openSheet(page, 'Sound: Piano');
    await silenceViolin(page);
    await closeSheet(page);

    await page.getByRole('switch', { name: 'Apply to audio' }).click();
    await pressRepeatedly(page, 'Decrease transposition', 5);
    await expectPitch(page, B4_HZ, PIANO_TOLERANCE_CENTS);
});

test('a tap on a measure seeks to it', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    const study = createStudy(12, 300);
    await importAndOpen(page, study);

    await getButton(page, 'Play').click();
    await tapPoint(page, await locateMeasureCenter(page, study, 2));
    await expect(getPosition(page)).toHaveText('Measure 2');
});

test('a call pauses playback', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await playSongInLoop(page);
    await expect(getButton(page, 'Pause')).toBeVisible();

    // In the preview, a hidden tab stands in for a call.
    await page.evaluate(() => {
        Object.defineProperty(document, 'hidden', { value: true });
        document.dispatchEvent(new Event('visibilitychange'));
    });
    await expect(getButton(page, 'Play')).toBeVisible();
});
