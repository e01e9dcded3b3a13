import { DEMO_SCORES } from '../../dev/demo/scores';
import { expect, test } from '../support/fixtures';
import { createToneFile, importAndOpen, openSheet, pressRepeatedly } from '../support/practice';
import { captureScreen } from '../support/screenshots';
import { createUser } from '../support/users';
import { closeSheet, getButton } from '../support/viewer';

test('play-along, loop, auto-scroll and transposition', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await importAndOpen(page, DEMO_SCORES.shenandoah.source);

    await getButton(page, 'Transpose').click();
    await pressRepeatedly(page, 'Increase transposition', 1);
    await captureScreen(page, 'practice-transpose');
    await getButton(page, 'Close Transpose').click();

    await getButton(page, 'Loop').click();
    await pressRepeatedly(page, 'Increase loop start', 2);
    await pressRepeatedly(page, 'Increase loop end', 2);
    await captureScreen(page, 'practice-loop');

    await getButton(page, 'Play loop').click();
    await expect(page.getByTestId('sung-syllable').first()).toBeVisible();
    await captureScreen(page, 'practice-play');
    await getButton(page, 'Pause').click();

    await openSheet(page, 'Sound: Piano');
    await page.getByRole('radio', { name: 'My part louder' }).click();
    await captureScreen(page, 'practice-mixer');
    await closeSheet(page);

    await openSheet(page, 'Practice options');
    await page.getByRole('switch', { name: /^Speed trainer/ }).click();
    await page.getByRole('switch', { name: 'Metronome' }).click();
    await pressRepeatedly(page, 'Decrease tempo', 4);
    await captureScreen(page, 'practice-options');
    await closeSheet(page);
    await captureScreen(page, 'practice-trainer');
    await getButton(page, 'Stop looping').click();
    await getButton(page, 'Close Play along').click();

    await getButton(page, 'Scroll').click();
    await getButton(page, 'Slower').click();
    await captureScreen(page, 'practice-scroll');
    await getButton(page, 'Show more controls').click();
    await captureScreen(page, 'practice-scroll-details');
});

test('recording states and alignment', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await importAndOpen(page, DEMO_SCORES.minuetInG.source, createToneFile(120));
    await getButton(page, 'Play').click();

    let status = 202;
    await page.route(/semitones=/, (route) =>
        route.fulfill({ status, headers: { 'Access-Control-Allow-Origin': '*' } }),
    );
    await page.getByRole('switch', { name: 'Apply to audio' }).click();
    await pressRepeatedly(page, 'Decrease transposition', 2);
    await getButton(page, 'Play').click();
    await captureScreen(page, 'practice-pitch-preparing');
    status = 500;
    await expect(getButton(page, 'Retry')).toBeVisible();
    await captureScreen(page, 'practice-pitch-failed');
    await page.context().setOffline(true);
    await getButton(page, 'Retry').click();
    await expect(page.getByText(/^You’re offline. The recording/)).toBeVisible();
    await captureScreen(page, 'practice-pitch-offline');

    await openSheet(page, 'Sound: Recording');
    await captureScreen(page, 'practice-sound-recording');
    await page.getByRole('button', { name: /^Align recording/ }).click();
    await pressRepeatedly(page, 'Increase start time', 3);
    await captureScreen(page, 'alignment-start');
    await page.getByRole('radio', { name: 'Tap along' }).click();
    await page.getByRole('region', { name: 'Alignment' }).getByRole('button', { name: 'Play' }).click();
    await getButton(page, 'Tap at measure 1').click();
    await captureScreen(page, 'alignment-tap');
    await page.getByRole('radio', { name: 'Correct' }).click();
    await captureScreen(page, 'alignment-correct');
    await getButton(page, 'Alignment options').click();
    await captureScreen(page, 'alignment-options');
});
