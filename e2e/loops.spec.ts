import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import {
    createStudy,
    createToneFile,
    importAndOpen,
    locateMeasureCenter,
    openSheet,
    pressRepeatedly,
    pullRecord,
    recordTwoLoopTurns,
} from './support/practice';
import { installSoundProbe } from './support/soundProbe';
import { createUser } from './support/users';
import { closeSheet, dragThrough, getButton, getCenter, tapPoint } from './support/viewer';

const STUDY = createStudy(12, 300);

async function playLoop(page: Page, firstMeasure: number, lastMeasure: number) {
    await getButton(page, 'Loop').click();
    await tapPoint(page, await locateMeasureCenter(page, STUDY, firstMeasure));
    await tapPoint(page, await locateMeasureCenter(page, STUDY, lastMeasure));
    await getButton(page, 'Play loop').click();
    await expect(page.getByText(`Looping ${firstMeasure}–${lastMeasure}`)).toBeVisible();
}

test('acceptance 7: a loop of measures 5 to 8 returns to measure 5 after measure 8', async ({ openDevice }) => {
    const user = await createUser();
    const page = await openDevice(user);
    await importAndOpen(page, STUDY, createToneFile(6));
    await installSoundProbe(page);

    await playLoop(page, 5, 8);
    expect(new Set(await recordTwoLoopTurns(page))).toEqual(new Set([5, 6, 7, 8]));

    // Measures last 0.4 s, so the loop is from 1.6 s to 3.2 s.
    const turns = await page.evaluate(() => window.soundProbe.seeks.filter(({ from, to }) => from > to + 0.01));
    expect(turns.length).toBeGreaterThanOrEqual(2);
    expect(turns.filter(({ from, to }) => from < 2.8 || Math.abs(to - 1.6) > 0.001)).toEqual([]);
    await expect.poll(() => pullRecord(user, 'practiceState')).toMatchObject({ loopStart: 5, loopEnd: 8 });
});

test('a loop carries on when the sound changes from the recording to the piano', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await importAndOpen(page, STUDY, createToneFile(6));
    await playLoop(page, 5, 8);

    await openSheet(page, 'Sound: Recording');
    await page.getByRole('radio', { name: 'Piano', exact: true }).click();
    await closeSheet(page);
    expect(new Set(await recordTwoLoopTurns(page))).toEqual(new Set([5, 6, 7, 8]));
});

test('a loop handle drags across systems', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await importAndOpen(page, STUDY);
    await getButton(page, 'Play').click();
    await tapPoint(page, await locateMeasureCenter(page, STUDY, 2));
    await getButton(page, 'Loop this measure').click();

    const target = await locateMeasureCenter(page, STUDY, 4);
    const handle = await getCenter(page.getByRole('slider', { name: 'Loop end' }));
    await dragThrough(page, [handle, { x: target.right - 8, y: target.y }], 6);
    await expect(page.getByText('Looping 2–4')).toBeVisible();
});

test('the speed trainer raises the tempo on each pass', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await importAndOpen(page, STUDY);
    await getButton(page, 'Play').click();
    await getButton(page, 'Loop this measure').click();

    await openSheet(page, 'Practice options');
    await page.getByRole('switch', { name: /^Speed trainer/ }).click();
    await pressRepeatedly(page, 'Decrease tempo', 2);
    await closeSheet(page);
    await expect(page.getByText('Trainer at 90%')).toBeVisible();
    await getButton(page, 'Play').click();
    await expect(page.getByText('Trainer at 100%')).toBeVisible();
});
