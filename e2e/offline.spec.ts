import { DEMO_SCORES } from '../dev/demo/scores';
import { refuseRequests } from './support/faults';
import { expect, test } from './support/fixtures';
import { createFile, getScoreCard, importScore, openScore } from './support/library';
import { openTab, signIn } from './support/navigation';
import { blockServer, openSetting, revokeOtherSessions, signOut } from './support/settings';
import { createUser } from './support/users';

const TITLE = 'Amazing Grace';
const SCORE_FILE = createFile(DEMO_SCORES.amazingGrace.fileName, DEMO_SCORES.amazingGrace.bytes);

test('a cold start without the server opens the library', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await importScore(page, SCORE_FILE);
    await blockServer(page);
    await page.reload();
    await expect(getScoreCard(page, TITLE)).toBeVisible();
    await expect(page.getByText(/Can’t reach the server/)).toBeVisible();
});

test('the sync screen lists what is waiting, until the connection returns', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await expect(page.getByRole('button', { name: 'Import your first score' })).toBeVisible();
    await page.context().setOffline(true);
    await importScore(page, SCORE_FILE);
    await openSetting(page, /Sync/);
    await expect(page.getByText('New score', { exact: true })).toBeVisible();
    await page.context().setOffline(false);
    await expect(page.getByRole('heading', { name: 'Up to date' })).toBeVisible();
    await expect(page.getByText('New score', { exact: true })).toBeHidden();
});

test('a refused upload is named on the sync screen, and Retry sends it', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await refuseRequests(page, '**/blobs/*', 413, 'quota_exceeded');
    await importScore(page, SCORE_FILE);
    await openSetting(page, /Sync/);
    await expect(page.getByText(/Your cloud storage is full/)).toBeVisible();
    await page.unroute('**/blobs/*');
    await page.getByRole('button', { name: 'Retry', exact: true }).click();
    await expect(page.getByRole('heading', { name: 'Up to date' })).toBeVisible();
});

test('unsent edits survive a sign-out, and another account does not see them', async ({ openDevice }) => {
    const [user, otherUser] = [await createUser(), await createUser()];
    const page = await openDevice(user);
    await expect(page.getByRole('button', { name: 'Import your first score' })).toBeVisible();
    await page.context().setOffline(true);
    await importScore(page, SCORE_FILE);
    await openSetting(page, 'Sign out');
    await expect(page.getByRole('alertdialog')).toContainText('not yet synced');
    await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
    await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
    await page.context().setOffline(false);

    await signIn(page, otherUser);
    await expect(page.getByRole('button', { name: 'Import your first score' })).toBeVisible();
    await signOut(page);
    await signIn(page, user);

    await expect(getScoreCard(await openDevice(user), TITLE)).toBeVisible();
});

test('an expired session waits for the viewer to close, then offers to keep reading offline', async ({
    openDevice,
}) => {
    const user = await createUser();
    const page = await openDevice(user);
    await importScore(page, SCORE_FILE);
    await openScore(page, TITLE);
    await expect(page.getByRole('button', { name: 'Annotate' })).toBeVisible();
    await page.context().setOffline(true);
    await revokeOtherSessions(user);
    await page.context().setOffline(false);
    await expect.poll(() => page.evaluate(() => JSON.parse(localStorage.getItem('rastrum.session')).token)).toBeNull();
    await expect(page.getByRole('button', { name: 'Annotate' })).toBeVisible();

    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'Keep reading offline' }).click();

    await expect(getScoreCard(page, TITLE)).toBeVisible();
    await openTab(page, 'Settings');
    await expect(page.getByRole('button', { name: /Sign in to sync/ })).toBeVisible();
});
