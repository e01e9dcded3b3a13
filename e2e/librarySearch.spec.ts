import { buildMusicXml } from '../dev/demo/scores/builder/buildMusicXml';
import { expect, test } from './support/fixtures';
import { createFile, expectScoreTitles, importScore, importScores, THREE_FILES } from './support/library';
import { createUser } from './support/users';
import { getTopSystemName, waitForScore } from './support/viewer';

test('acceptance 4: searching for "river" returns only the score with that lyric', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await importScores(page, THREE_FILES);
    await page.context().setOffline(true);

    await page.getByRole('searchbox').fill('river');
    await expectScoreTitles(page, ['Shenandoah']);
    await expect(page.getByTestId('search-match').first()).toHaveText('river');
});

test('library: search matches prefixes without their accents', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await importScores(page, THREE_FILES);

    await page.getByRole('searchbox').fill('fur eli');
    await expectScoreTitles(page, ['Für Elise']);
});

test('library: search treats quotes and operators as plain text', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await importScores(page, THREE_FILES);

    await page.getByRole('searchbox').fill('"river" AND -sea');
    await expect(page.getByText('No scores found')).toBeVisible();
});

test('library: a lyric match opens the score at its measure', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    const voice = Array(60).fill('C5:4 D5 E5 F5').join(' | ');
    const lyrics = [`${'la '.repeat(4 * 39)}moon- light${' la'.repeat(4 * 21 - 2)}`];
    const xml = buildMusicXml({ title: 'Vocalise', parts: [{ name: 'Voice', staves: [{ voices: [voice], lyrics }] }] });
    await importScore(page, createFile('vocalise.musicxml', xml));

    await page.getByRole('searchbox').fill('moonl');
    await page.getByRole('button', { name: /^Lyrics.*moonlight/ }).click();
    await waitForScore(page);
    const [firstMeasure, lastMeasure = firstMeasure] = (await getTopSystemName(page)).match(/\d+/g).map(Number);
    expect(firstMeasure).toBeLessThanOrEqual(40);
    expect(lastMeasure).toBeGreaterThanOrEqual(40);
});
