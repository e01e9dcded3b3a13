import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';
import { openTab } from './navigation';
import { dragThrough, getButton, getCenter, moveFingers } from './viewer';

async function openListedCard(page: Page, tab: 'Workspaces' | 'Setlists', name: string) {
    await openTab(page, tab);
    await page.getByRole('button', { name: `${name},` }).click();
}

export function openWorkspace(page: Page, name = 'Chamber choir') {
    return openListedCard(page, 'Workspaces', name);
}

export function openSetlist(page: Page, name = 'Spring recital') {
    return openListedCard(page, 'Setlists', name);
}

export async function waitForSheetsToClose(page: Page) {
    await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
}

/** Chooses a button or radio option of the open sheet by the start of its name. */
export async function chooseSheetAction(page: Page, name: string) {
    const sheet = page.getByRole('dialog');
    const options = { name: new RegExp(`^${name}`) };
    await sheet.getByRole('button', options).or(sheet.getByRole('radio', options)).click();
}

export async function answerDialog(page: Page, name: string) {
    await page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
}

/** In the open score picker, ticks `titles` in order and confirms. */
export async function pickScores(page: Page, titles: string[]) {
    for (const title of titles) {
        await page.getByRole('checkbox', { name: title }).click();
    }
    await page.getByRole('button', { name: /^(Add|Share) \d+ scores?$/ }).click();
}

/** From a workspace that the user owns. */
export async function submitInvites(page: Page, addressText: string) {
    await getButton(page, 'Invite').click();
    await page.getByRole('textbox', { name: 'Email addresses' }).fill(addressText);
    await page.getByRole('button', { name: /^Send/ }).click();
}

/** The numbered cards of a setlist or a rehearsal. */
export function getProgrammeCards(page: Page) {
    return page.getByRole('button', { name: /^\d+\. / });
}

export async function expectRunningOrder(page: Page, titles: string[]) {
    await expect(getProgrammeCards(page)).toContainText(titles.map((title, index) => `${index + 1}${title}`));
}

export async function dragSetlistItem(page: Page, fromIndex: number, toIndex: number) {
    const from = await getCenter(page.getByTestId(`drag-handle-${fromIndex}`));
    const to = await getCenter(page.getByTestId(`drag-handle-${toIndex}`));
    await dragThrough(page, [from, to], 20);
}

/** The score on screen in performance mode. */
export function getCurrentItem(page: Page) {
    return page.getByTestId('current-item');
}

export async function expectPerformedItem(page: Page, title: string, progress: string) {
    await expect(getButton(page, `${progress}, running order`)).toBeVisible();
    await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
    await expect.poll(async () => (await getCurrentItem(page).boundingBox())?.x).toBe(0);
}

export async function swipeItem(page: Page, direction: 'next' | 'previous') {
    const { width, height } = page.viewportSize()!;
    const [left, right] = [0.2, 0.8].map((fraction) => ({ x: width * fraction, y: height / 2 }));
    await moveFingers(page, [direction === 'next' ? { from: right, to: left } : { from: left, to: right }]);
}
