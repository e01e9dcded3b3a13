import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import {
    createStudy,
    createToneFile,
    FAST_POLLING,
    importAndOpen,
    locateMeasureCenter,
    openSheet,
    pressRepeatedly,
    pullRecord,
} from './support/practice';
import { installSoundProbe } from './support/soundProbe';
import { createUser } from './support/users';
import { getButton, tapPoint } from './support/viewer';

/** Each measure lasts one second as written. */
const STUDY = createStudy(3, 120);

async function openAlignment(page: Page) {
    await importAndOpen(page, STUDY, createToneFile(60));
    await installSoundProbe(page);
    await getButton(page, 'Play').click();
    await openSheet(page, 'Sound: Recording');
    await page.getByRole('button', { name: /^Align recording/ }).click();
}

async function delaySecondMeasure(page: Page) {
    await page.getByRole('radio', { name: 'Correct' }).click();
    await tapPoint(page, await locateMeasureCenter(page, STUDY, 2));
    await expect(page.getByText('Measure 2 starts here.')).toBeVisible();
    await pressRepeatedly(page, 'Increase measure time', 2);
    await getButton(page, 'Save').click();
    await expect(page.getByRole('region', { name: 'Alignment' })).toBeHidden();
}

test('the start time of a recording is saved as its offset', async ({ openDevice }) => {
    const user = await createUser();
    const page = await openDevice(user);
    await openAlignment(page);

    await pressRepeatedly(page, 'Increase start time', 3);
    await getButton(page, 'Save').click();
    await expect.poll(() => pullRecord(user, 'score')).toMatchObject({ audioOffsetMs: 150, measureTimesMs: null });
});

test('tapping along records a time for each measure', async ({ openDevice }) => {
    const user = await createUser();
    const page = await openDevice(user);
    await openAlignment(page);

    await page.getByRole('radio', { name: 'Tap along' }).click();
    await page.getByRole('region', { name: 'Alignment' }).getByRole('button', { name: 'Play' }).click();
    const getPlayedSeconds = () => page.evaluate(() => window.soundProbe.recording?.currentTime ?? 0);
    for (const measure of [1, 2, 3]) {
        await expect.poll(getPlayedSeconds, FAST_POLLING).toBeGreaterThan((await getPlayedSeconds()) + 0.4);
        await getButton(page, `Tap at measure ${measure}`).click();
    }
    await getButton(page, 'Save').click();
    await expect.poll(async () => (await pullRecord(user, 'score')).measureTimesMs?.length).toBe(3);
    const [firstMs, secondMs, thirdMs] = (await pullRecord(user, 'score')).measureTimesMs;
    expect(Math.min(firstMs, secondMs - firstMs, thirdMs - secondMs)).toBeGreaterThan(200);
});

test('correcting one measure leaves the times of the others', async ({ openDevice }) => {
    const user = await createUser();
    const page = await openDevice(user);
    await openAlignment(page);

    await delaySecondMeasure(page);
    await expect.poll(() => pullRecord(user, 'score')).toMatchObject({ measureTimesMs: [0, 1040, 2000] });
});

test('playback seeks to the aligned time of a measure', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await openAlignment(page);
    await delaySecondMeasure(page);

    await tapPoint(page, await locateMeasureCenter(page, STUDY, 2));
    await getButton(page, 'Play').click();
    await expect.poll(() => page.evaluate(() => window.soundProbe.seeks.at(-1)?.to)).toBeCloseTo(1.04, 3);
});

test('closing asks before it discards an alignment', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await openAlignment(page);
    await getButton(page, 'Increase start time').click();

    await getButton(page, 'Close').click();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Keep editing' }).click();
    await expect(getButton(page, 'Save')).toBeEnabled();
});
