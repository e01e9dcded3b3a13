import { DEMO_SCORES } from '../../dev/demo/scores';
import { refuseRequests } from '../support/faults';
import { expect, test } from '../support/fixtures';
import { createFile, importScore } from '../support/library';
import { openTab, submitSignIn } from '../support/navigation';
import { captureScreen } from '../support/screenshots';
import { openSetting, revokeOtherSessions } from '../support/settings';
import { createUser } from '../support/users';

const SCORE_FILE = createFile(DEMO_SCORES.shenandoah.fileName, DEMO_SCORES.shenandoah.bytes);

async function captureSubscreen(page, buttonName, screenshotName) {
    await page.getByRole('button', { name: buttonName }).click();
    await captureScreen(page, screenshotName);
    await page.getByRole('button', { name: 'Back' }).click();
}

test('sign-in screens', async ({ openDevice }) => {
    const page = await openDevice();
    await submitSignIn(page, { email: 'you@example.com', password: 'not the password' });
    await expect(page.getByRole('alert')).toBeVisible();
    await captureScreen(page, 'auth-sign-in-error');
    await page.getByRole('radio', { name: 'Create account' }).click();
    await captureScreen(page, 'auth-sign-up');
    await page.getByRole('radio', { name: 'Sign in' }).click();
    await page.getByRole('button', { name: 'Forgot password?' }).click();
    await captureScreen(page, 'auth-reset-request');
    await page.getByRole('button', { name: 'Send code' }).click();
    await page.getByRole('button', { name: 'Set new password' }).click();
    await captureScreen(page, 'auth-reset-invalid');
});

test('settings screens', async ({ openDevice }) => {
    const page = await openDevice(await createUser({ displayName: 'Director' }));
    await importScore(page, SCORE_FILE);
    await openTab(page, 'Settings');
    await captureScreen(page, 'settings');
    await captureSubscreen(page, 'Verify', 'settings-verify');
    await captureSubscreen(page, /Sync/, 'sync-up-to-date');
    await captureSubscreen(page, /Manage storage/, 'settings-storage');
    await captureSubscreen(page, /Theme/, 'settings-theme');
    await captureSubscreen(page, /Licences/, 'settings-licences');
    await captureSubscreen(page, /Delete account/, 'settings-delete-account');
    await page.getByRole('button', { name: /^Account/ }).click();
    await captureScreen(page, 'settings-account');
    await captureSubscreen(page, 'Change password', 'settings-change-password');
    await page.getByRole('button', { name: 'Change name' }).click();
    await captureScreen(page, 'settings-change-name');
});

test('failed, offline and expired states', async ({ openDevice }) => {
    const user = await createUser({ displayName: 'Director', isVerified: true });
    const page = await openDevice(user);
    await refuseRequests(page, '**/blobs/*', 413, 'quota_exceeded');
    await importScore(page, SCORE_FILE);
    await openSetting(page, /Sync/);
    await captureScreen(page, 'sync-failed');
    await page.context().setOffline(true);
    await captureScreen(page, 'sync-offline');
    await page.getByRole('button', { name: 'Back' }).click();
    await captureScreen(page, 'settings-offline');
    await captureSubscreen(page, /Manage storage/, 'settings-storage-offline');
    await page.getByRole('button', { name: 'Sign out' }).click();
    await captureScreen(page, 'settings-sign-out-unsent');
    await page.getByRole('button', { name: 'Cancel' }).click();
    await revokeOtherSessions(user);
    await page.context().setOffline(false);
    await expect(page.getByRole('button', { name: 'Keep reading offline' })).toBeVisible();
    await captureScreen(page, 'auth-session-expired');
});
