import type { Page } from '@playwright/test';
import { DEMO_SCORES } from '../../dev/demo/scores';
import { pushSetlist, uploadScore } from '../support/ensembleRecords';
import {
    clearSqliteFault,
    failReads,
    fillDisk,
    installSqliteFaults,
    refuseRequests,
    stallRequests,
} from '../support/faults';
import { expect, test } from '../support/fixtures';
import { chooseScoreAction, getScoreCard, pressButton } from '../support/library';
import { openTab, signIn } from '../support/navigation';
import { captureScreen } from '../support/screenshots';
import { openSetting, revokeOtherSessions } from '../support/settings';
import { createUser } from '../support/users';

const PULL_URL = '**/sync/pull*';
const LIST_TABS = ['Library', 'Setlists', 'Rehearsals', 'Workspaces'] as const;

async function captureListTabs(page: Page, stateName: string) {
    for (const tab of LIST_TABS) {
        await openTab(page, tab);
        await captureScreen(page, `${tab.toLowerCase()}-${stateName}`);
    }
}

/** Captures the error state that `openScreen` leads to, and then checks that its retry recovers. */
async function captureReadError(page: Page, name: string, pattern: RegExp, openScreen: () => Promise<void>) {
    const retryButton = page.getByRole('button', { name: 'Try again' });
    await failReads(page, pattern);
    await openScreen();
    await expect(retryButton).toBeVisible();
    await captureScreen(page, `${name}-error`);
    await clearSqliteFault(page);
    await retryButton.click();
    await expect(retryButton).toBeHidden();
}

async function openLibraryWithScore(page: Page) {
    const user = await createUser({ displayName: 'Director', isVerified: true });
    await uploadScore(user, DEMO_SCORES.shenandoah);
    await installSqliteFaults(page);
    await signIn(page, user);
    await expect(page.getByRole('img', { name: 'Available offline' })).toBeVisible();
    return user;
}

test('lists during the first sync', async ({ openDevice }) => {
    const page = await openDevice();
    await stallRequests(page, PULL_URL);
    await signIn(page, await createUser({ isVerified: true }));
    await captureListTabs(page, 'loading');
});

test('lists after a failed first sync', async ({ openDevice }) => {
    const page = await openDevice();
    await refuseRequests(page, PULL_URL, 500, 'internal_error');
    await signIn(page, await createUser({ isVerified: true }));
    await captureListTabs(page, 'first-sync-error');
    await expect(page.getByRole('alert')).toContainText('didn’t finish loading');
});

test('lists that cannot be read', async ({ openDevice }) => {
    const page = await openDevice();
    await openLibraryWithScore(page);
    await captureReadError(page, 'library-search', /search_index match/, () =>
        page.getByRole('searchbox').fill('river'),
    );
    await pressButton(page, 'Clear search');
    await captureReadError(page, 'library-details', /from "folders"/, () =>
        chooseScoreAction(page, 'Shenandoah', 'Details'),
    );
    await pressButton(page, 'Back');
    await captureReadError(page, 'setlists', /from "setlists"/, () => openTab(page, 'Setlists'));
    await captureReadError(page, 'rehearsals', /from "rehearsals"/, () => openTab(page, 'Rehearsals'));
    await captureReadError(page, 'workspaces', /from "workspaces"/, () => openTab(page, 'Workspaces'));
    await captureReadError(page, 'library-deleted', /from "folders"/, () => openSetting(page, 'Recently deleted'));
    await openTab(page, 'Library');
    await page.getByRole('button', { name: /^Sort by/ }).click();
    await captureReadError(page, 'library', /from "folders"/, () => page.getByRole('radio', { name: 'Title' }).click());
});

test('a full disk', async ({ openDevice }) => {
    const page = await openDevice();
    const user = await openLibraryWithScore(page);
    await fillDisk(page);
    await pushSetlist(user, []);
    await expect(page.getByText('This device is out of storage, so sync has stopped.')).toBeVisible();
    await captureScreen(page, 'library-disk-full');
    await page.getByRole('button', { name: /^Sort by/ }).click();
    await page.getByRole('radio', { name: 'Title' }).click();
    await expect(page.getByText(/so nothing was saved/)).toBeVisible();
    await captureScreen(page, 'library-save-failed');
    await pressButton(page, 'Details');
    await captureScreen(page, 'sync-disk-full');
});

test('reading on after the session has ended', async ({ openDevice }) => {
    const page = await openDevice();
    await revokeOtherSessions(await openLibraryWithScore(page));
    await pressButton(page, 'Keep reading offline');
    await expect(getScoreCard(page, 'Shenandoah')).toBeVisible();
    await captureListTabs(page, 'signed-out');
    await openSetting(page, /Sync/);
    await captureScreen(page, 'sync-signed-out');
});
