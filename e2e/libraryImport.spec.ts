import { strToU8, zipSync } from 'fflate';
import { DEMO_SCORES } from '../dev/demo/scores';
import { buildMusicXml } from '../dev/demo/scores/builder/buildMusicXml';
import { expect, test } from './support/fixtures';
import {
    createDemoFile,
    createFile,
    expectScoreTitles,
    getScoreCard,
    importScore,
    openFolder,
    pickFiles,
    pressButton,
    startImport,
} from './support/library';
import { openTab } from './support/navigation';
import { callApi, createUser } from './support/users';

const UNREADABLE_MESSAGE = 'Not a readable MusicXML file';
const PDF_FILE = createFile('sonata.pdf', '%PDF-1.7\n');

test('acceptance 1: a file imported into a new folder appears there with its title and composer', async ({
    openDevice,
}) => {
    const page = await openDevice(await createUser());
    await expect(page.getByRole('button', { name: 'Import your first score' })).toBeVisible();

    await importScore(page, createDemoFile('furElise'), { folderName: 'Etudes' });
    await pressButton(page.getByRole('navigation', { name: 'Folder path' }), 'Library');
    await expect(page.getByRole('button', { name: 'Etudes, 1 score' })).toBeVisible();
    await expectScoreTitles(page, []);

    await page.reload();
    await openFolder(page, 'Etudes');
    const card = getScoreCard(page, 'Für Elise');
    await expect(card).toContainText('Ludwig van Beethoven');
    await expect(card.getByTestId('score-opening')).toBeVisible();
    await expect(card.getByRole('img', { name: 'Available offline' })).toBeVisible();
});

test('acceptance 2: a text file renamed to .xml shows the error and creates no score', async ({ openDevice }) => {
    const user = await createUser();
    const page = await openDevice(user);

    await startImport(page, createFile('notes.xml', 'Bring pencils on Thursday.'));
    await expect(page.getByText(UNREADABLE_MESSAGE)).toBeVisible();

    await pressButton(page, 'Cancel');
    await expect(page.getByRole('button', { name: 'Import your first score' })).toBeVisible();
    expect((await callApi('GET', '/sync/pull', { token: user.token })).changes).toEqual([]);
});

test('library import: a PDF chosen as the next file is told how to get MusicXML', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await startImport(page, createFile('notes.xml', 'Bring pencils on Thursday.'));

    await pickFiles(page.getByRole('button', { name: 'Choose another file' }), [PDF_FILE]);
    await expect(page.getByText(/This is a PDF.*MusicXML/)).toBeVisible();
});

test('library import: a blank title is refused', async ({ openDevice }) => {
    const page = await openDevice(await createUser());

    await startImport(page, createDemoFile('shenandoah'));
    await page.getByRole('textbox', { name: 'Title' }).fill(' ');
    await pressButton(page, 'Add to library');
    await expect(page.getByText('Give the score a title.')).toBeVisible();
});

test('library import: an edited title is not discarded without a question', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    const dialog = page.getByRole('alertdialog');
    await startImport(page, createDemoFile('shenandoah'));

    await page.getByRole('textbox', { name: 'Title' }).fill('River song');
    await pressButton(page, 'Cancel');
    await pressButton(dialog, 'Keep editing');
    await pressButton(page, 'Add to library');
    await expect(page.getByRole('searchbox')).toBeVisible();
    await expectScoreTitles(page, ['River song']);
});

test('library import: a duplicate asks first', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    const dialog = page.getByRole('alertdialog');
    await importScore(page, createDemoFile('shenandoah'), { title: 'River song' });

    await startImport(page, createDemoFile('shenandoah'));
    await pressButton(page, 'Add to library');
    await expect(dialog).toContainText('Import anyway?');
    await pressButton(dialog, 'Import anyway');
    await expectScoreTitles(page, ['Shenandoah', 'River song']);
});

test('library import: each of several files gets its own result', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    const dialog = page.getByRole('alertdialog');
    await importScore(page, createDemoFile('shenandoah'), { title: 'River song' });

    const container = '<container><rootfiles><rootfile full-path="score.xml"/></rootfiles></container>';
    const archive = zipSync({
        'META-INF/container.xml': strToU8(container),
        'score.xml': DEMO_SCORES.furElise.bytes,
    });
    await startImport(page, createFile('elise.mxl', archive), PDF_FILE, createDemoFile('shenandoah'));
    await pressButton(page, 'Edit Für Elise');
    await page.getByRole('textbox', { name: 'Title' }).fill('Bagatelle');
    await pressButton(page, 'Save');
    await pressButton(page, 'Add 2 scores');
    await pressButton(dialog, 'Skip duplicates');
    await expect(page.getByText('1 of 3 files imported.')).toBeVisible();
    await expect(getScoreCard(page, 'Bagatelle')).toContainText('Imported');
    await expect(getScoreCard(page, 'sonata.pdf')).toContainText(UNREADABLE_MESSAGE);
    await expect(getScoreCard(page, 'Shenandoah')).toContainText('Skipped');
    await pressButton(page, 'Done');
    await expectScoreTitles(page, ['Bagatelle', 'River song']);
});

test('library import: a file opened from another app leads to Import from any tab', async ({ openDevice }) => {
    const page = await openDevice(await createUser());

    await openTab(page, 'Settings');
    const xml = buildMusicXml({
        title: 'Scale',
        parts: [{ name: 'Flute', staves: [{ voices: ['C5:4 D5 E5 F5'] }] }],
    });
    await page.evaluate((content) => {
        const dataTransfer = new DataTransfer();
        dataTransfer.items.add(new File([content], 'scale.musicxml'));
        window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
    }, xml);
    await pressButton(page, 'Add to library');
    await expectScoreTitles(page, ['Scale']);
});
