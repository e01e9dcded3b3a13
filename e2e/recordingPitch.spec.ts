import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import {
    createStudy,
    createToneFile,
    FAST_POLLING,
    importAndOpen,
    pressRepeatedly,
    pullRecord,
} from './support/practice';
import {
    A4_HZ,
    B4_HZ,
    expectPitch,
    installSoundProbe,
    measureFrequency,
    measureRecordingDuration,
} from './support/soundProbe';
import { createUser, type TestUser } from './support/users';
import { getButton, getSystems } from './support/viewer';

const TRANSPOSED_COPY_URL = /semitones=/;

/** Loops a 440 Hz recording that the server has received, with the notation raised by two semitones. */
async function playRaisedStudy(page: Page, user: TestUser) {
    await importAndOpen(page, createStudy(4, 120), createToneFile(4));
    await installSoundProbe(page);
    await getButton(page, 'Play').click();
    await pressRepeatedly(page, 'Increase transposition', 2);
    await getButton(page, 'Loop this measure').click();
    await getButton(page, 'Play').click();
    await expectPitch(page, A4_HZ, 5);
    await expect.poll(async () => (await pullRecord(user, 'score'))?.audioBlobKey).toBeTruthy();
}

async function toggleApplyToAudio(page: Page) {
    await page.getByRole('switch', { name: 'Apply to audio' }).click();
}

async function stubTransposedCopy(page: Page, status: number) {
    const headers = { 'Access-Control-Allow-Origin': '*' };
    await page.route(TRANSPOSED_COPY_URL, (route) => route.fulfill({ status, headers }));
}

async function expectSilence(page: Page) {
    await expect.poll(() => measureFrequency(page), FAST_POLLING).toBe(0);
}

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

    await toggleApplyToAudio(page);
    await expectPitch(page, B4_HZ, 5);
    expect(Math.abs((await measureRecordingDuration(page)) - recordedDurationMs)).toBeLessThan(20);
});

test('a slower tempo keeps the pitch of a recording', async ({ openDevice }) => {
    const user = await createUser();
    const page = await openDevice(user);
    await playRaisedStudy(page, user);

    await page.getByRole('slider', { name: 'Tempo' }).click({ position: { x: 2, y: 22 } });
    await expect(page.getByLabel('48 quarter notes per minute')).toBeVisible();
    await expect.poll(() => page.evaluate(() => window.soundProbe.recording.playbackRate)).toBe(0.4);
    await expectPitch(page, A4_HZ, 5);
});

test('a recording is silent while its new pitch is offline', async ({ openDevice }) => {
    const user = await createUser();
    const page = await openDevice(user);
    await playRaisedStudy(page, user);
    await page.context().setOffline(true);

    await toggleApplyToAudio(page);
    await expect(page.getByText('You’re offline. The recording in D major isn’t on this device yet.')).toBeVisible();
    await expect(getButton(page, 'Play')).toBeDisabled();
    await expectSilence(page);
});

test('a recording is silent while its new pitch is prepared, and then plays it', async ({ openDevice }) => {
    const user = await createUser();
    const page = await openDevice(user);
    await playRaisedStudy(page, user);
    await stubTransposedCopy(page, 202);

    await toggleApplyToAudio(page);
    await expect(page.getByText('Preparing the recording in D major…')).toBeVisible();
    await expectSilence(page);

    await page.unroute(TRANSPOSED_COPY_URL);
    await expectPitch(page, B4_HZ, 5);
});

test('a new pitch that failed can be retried', async ({ openDevice }) => {
    const user = await createUser();
    const page = await openDevice(user);
    await playRaisedStudy(page, user);
    await stubTransposedCopy(page, 500);

    await toggleApplyToAudio(page);
    await expect(page.getByRole('alert')).toContainText('The server is having trouble');
    await expectSilence(page);

    await page.unroute(TRANSPOSED_COPY_URL);
    await getButton(page, 'Retry').click();
    await getButton(page, 'Play').click();
    await expectPitch(page, B4_HZ, 5);
});

test('a pitch that has played once plays again offline', async ({ openDevice }) => {
    const user = await createUser();
    const page = await openDevice(user);
    await playRaisedStudy(page, user);
    await toggleApplyToAudio(page);
    await expectPitch(page, B4_HZ, 5);
    await page.context().setOffline(true);

    await toggleApplyToAudio(page);
    await expectPitch(page, A4_HZ, 5);
    await toggleApplyToAudio(page);
    await expectPitch(page, B4_HZ, 5);
});
