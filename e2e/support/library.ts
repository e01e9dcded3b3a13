import { expect } from '@playwright/test';
import type { Locator, Page } from '@playwright/test';
import { DEMO_SCORES } from '../../dev/demo/scores';

/** A path on disk, or a file built in memory. */
export type TestFile = string | { name: string; mimeType: string; buffer: Buffer };

export function createFile(name: string, content: string | Uint8Array) {
    return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

export function createDemoFile(name: keyof typeof DEMO_SCORES): TestFile {
    return createFile(DEMO_SCORES[name].fileName, DEMO_SCORES[name].bytes);
}

export const THREE_FILES = [createDemoFile('shenandoah'), createDemoFile('amazingGrace'), createDemoFile('furElise')];

/** Presses `trigger` and answers the file picker that it opens. */
export async function pickFiles(trigger: Locator, files: TestFile[]) {
    const fileChooser = trigger.page().waitForEvent('filechooser');
    await trigger.click();
    await (await fileChooser).setFiles(files as string[]);
}

/** From the library's root or a folder, picks `files` and leaves the Import screen open. */
export async function startImport(page: Page, ...files: TestFile[]) {
    await pickFiles(page.getByRole('button', { name: /^Import( your first score| scores)?$/ }).first(), files);
}

export async function submitPrompt(page: Page, text: string, confirmLabel: string) {
    const dialog = page.getByRole('alertdialog');
    await dialog.getByRole('textbox').fill(text);
    await dialog.getByRole('button', { name: confirmLabel, exact: true }).click();
}

interface ImportOptions {
    /** Creates this folder and imports into it. The library then shows the folder. */
    folderName?: string;
    title?: string;
    audioFile?: TestFile;
}

/** Imports one score from the Library tab and waits until the library shows it. */
export async function importScore(page: Page, file: TestFile, { folderName, title, audioFile }: ImportOptions = {}) {
    await startImport(page, file);
    const titleField = page.getByRole('textbox', { name: 'Title' });
    if (title) {
        await titleField.fill(title);
    }
    const importedTitle = await titleField.inputValue();
    if (folderName) {
        await page.getByRole('button', { name: /^Folder/ }).click();
        await page.getByRole('button', { name: 'New folder' }).click();
        await submitPrompt(page, folderName, 'Create');
        await page.getByRole('button', { name: 'Choose', exact: true }).click();
    }
    if (audioFile) {
        await pickFiles(page.getByRole('button', { name: 'Add a recording' }), [audioFile]);
        await expect(page.getByRole('button', { name: 'Remove recording' })).toBeVisible();
    }
    await page.getByRole('button', { name: 'Add to library' }).click();
    await expect(getScoreCard(page, importedTitle).first()).toBeVisible();
}

/** Imports two or more scores into the current folder. */
export async function importScores(page: Page, files: TestFile[]) {
    await startImport(page, ...files);
    await page.getByRole('button', { name: `Add ${files.length} scores` }).click();
    await expect(page.getByText(`${files.length} of ${files.length} files imported.`)).toBeVisible();
    await page.getByRole('button', { name: 'Done' }).click();
}

/** The card, in the library, a workspace or search results, whose title contains `title`. */
export function getScoreCard(page: Page, title: string) {
    return page.getByRole('group', { name: title });
}

export async function openScore(page: Page, title: string) {
    await getScoreCard(page, title).getByRole('button').first().click();
}

/** Also opens "Shared with me". */
export async function openFolder(page: Page, name: string) {
    await page.getByRole('button', { name: `${name},` }).click();
}

export async function chooseScoreAction(
    page: Page,
    title: string,
    action: 'Details' | 'Share' | 'Rename' | 'Move' | 'Select' | 'Delete',
) {
    await getScoreCard(page, title).getByRole('button', { name: 'Options for' }).click();
    await page.getByRole('dialog').getByRole('button', { name: action, exact: true }).click();
}

/** From the score's details, replaces its file with `file`. */
export async function replaceFile(page: Page, file: TestFile) {
    await pickFiles(page.getByRole('button', { name: 'Replace file' }), [file]);
    await page.getByRole('button', { name: 'Replace', exact: true }).click();
    await expect(page.getByText('File replaced')).toBeVisible();
}

export async function pressButton(scope: Page | Locator, name: string) {
    await scope.getByRole('button', { name, exact: true }).click();
}

export async function createFolder(page: Page, name: string) {
    await page.getByRole('button', { name: /^(Library|Folder) options$/ }).click();
    await pressButton(page.getByRole('dialog'), 'New folder');
    await submitPrompt(page, name, 'Create');
}

/** Asserts which score cards the screen shows, from top to bottom. */
export async function expectScoreTitles(page: Page, titles: string[]) {
    const readTitles = () =>
        page
            .getByRole('group')
            .evaluateAll((cards) =>
                cards
                    .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
                    .map((card) => card.ariaLabel),
            );
    await expect.poll(readTitles).toEqual(titles);
}
