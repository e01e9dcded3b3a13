import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import {
    chooseScoreAction,
    createDemoFile,
    createFolder,
    expectScoreTitles,
    importScore,
    importScores,
    openFolder,
    pressButton,
    submitPrompt,
    THREE_FILES,
} from './support/library';
import { createUser } from './support/users';
import { getButton } from './support/viewer';

async function sortByTitle(page: Page) {
    await pressButton(page, 'Sort by Last opened');
    await page.getByRole('dialog').getByRole('radio', { name: 'Title' }).click();
}

async function chooseFolderAction(page: Page, action: 'Rename folder' | 'Move folder' | 'Delete folder') {
    await pressButton(page, 'Folder options');
    await pressButton(page.getByRole('dialog'), action);
}

/** Leaves the folder "Songs" open, with Shenandoah in it. */
async function importIntoFolder(page: Page) {
    await importScore(page, createDemoFile('shenandoah'), { folderName: 'Songs' });
}

async function openLibraryRoot(page: Page) {
    await pressButton(page.getByRole('navigation', { name: 'Folder path' }), 'Library');
}

test('library: sorts by title', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await importScores(page, THREE_FILES);

    await sortByTitle(page);
    await expectScoreTitles(page, ['Amazing Grace', 'Für Elise', 'Shenandoah']);
});

test('library: a renamed score moves to its position in the order', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await importScores(page, THREE_FILES);
    await sortByTitle(page);

    await chooseScoreAction(page, 'Für Elise', 'Rename');
    await submitPrompt(page, 'Albumblatt', 'Rename');
    await expectScoreTitles(page, ['Albumblatt', 'Amazing Grace', 'Shenandoah']);
});

test('library: moves a selection into a new nested folder', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    const sheet = page.getByRole('dialog');
    await importScores(page, THREE_FILES);
    await sortByTitle(page);

    await createFolder(page, 'Songs');
    await chooseScoreAction(page, 'Shenandoah', 'Select');
    await page.getByRole('checkbox', { name: 'Amazing Grace' }).click();
    await pressButton(page, 'Move');
    await sheet.getByRole('radio', { name: 'Songs' }).click();
    await pressButton(sheet, 'New folder');
    await submitPrompt(page, 'Folk', 'Create');
    await pressButton(sheet, 'Move here');
    await expect(page.getByRole('button', { name: 'Songs, 1 folder · 2 scores' })).toBeVisible();
    await openFolder(page, 'Songs');
    await openFolder(page, 'Folk');
    await expectScoreTitles(page, ['Amazing Grace', 'Shenandoah']);
});

test('library: renames a folder', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await importIntoFolder(page);

    await chooseFolderAction(page, 'Rename folder');
    await submitPrompt(page, 'Traditional', 'Rename');
    await openLibraryRoot(page);
    await expect(page.getByRole('button', { name: 'Traditional, 1 score' })).toBeVisible();
});

test('library: moves a folder, but not into itself', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    const sheet = page.getByRole('dialog');
    await importIntoFolder(page);
    await createFolder(page, 'Folk');
    await openFolder(page, 'Folk');

    await chooseFolderAction(page, 'Move folder');
    await expect(sheet.getByRole('radio')).toHaveText([/Library/, /Songs/]);
    await sheet.getByRole('radio', { name: 'Library' }).click();
    await pressButton(sheet, 'Move here');
    await openLibraryRoot(page);
    await expect(page.getByRole('button', { name: 'Folk, Empty' })).toBeVisible();
});

test('library: a folder that was deleted with its contents is restored whole', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await importIntoFolder(page);
    await chooseFolderAction(page, 'Delete folder');
    await pressButton(page, 'Delete contents too');

    await pressButton(page, 'Library options');
    await pressButton(page.getByRole('dialog'), 'Recently deleted');
    await pressButton(page, 'Restore Songs');
    await expect(page.getByText('Nothing deleted')).toBeVisible();
    await pressButton(page, 'Back');
    await expect(page.getByRole('button', { name: 'Songs, 1 score' })).toBeVisible();
});

test('library: deleting a folder can keep its contents', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await importIntoFolder(page);

    await chooseFolderAction(page, 'Delete folder');
    await pressButton(page, 'Move contents to Library');
    await expect(getButton(page, 'Library options')).toBeVisible();
    await expectScoreTitles(page, ['Shenandoah']);
    await expect(page.getByRole('button', { name: /^Songs,/ })).toBeHidden();
});

test('library: deleting a selection can be undone', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await importScores(page, THREE_FILES);
    await sortByTitle(page);

    await chooseScoreAction(page, 'Shenandoah', 'Select');
    await pressButton(page, 'Select all');
    await pressButton(page, 'Delete');
    await expect(page.getByText('Your stand is empty')).toBeVisible();
    await pressButton(page, 'Undo');
    await expectScoreTitles(page, ['Amazing Grace', 'Für Elise', 'Shenandoah']);
});
