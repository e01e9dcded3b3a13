import { expect, test } from './support/fixtures';
import { openTab, signIn, submitSignIn } from './support/navigation';
import { openSetting, signOut } from './support/settings';
import { callApi, createUser, getInbox } from './support/users';

test('settings: the mailed code verifies the address', async ({ openDevice }) => {
    const user = await createUser();
    const page = await openDevice(user);
    await openSetting(page, 'Verify');
    await page.getByRole('textbox', { name: 'Code' }).fill(await getInbox().waitForCode(user.email));
    await page.getByRole('button', { name: 'Verify', exact: true }).click();
    await page.getByRole('button', { name: /^Account/ }).click();
    await expect(page.getByText('Verified', { exact: true })).toBeVisible();
});

test('settings: a new display name is stored on the server', async ({ openDevice }) => {
    const user = await createUser();
    const page = await openDevice(user);
    await openSetting(page, /^Account/);
    await page.getByRole('button', { name: 'Change name' }).click();
    await page.getByRole('textbox', { name: 'Name' }).fill('First Clarinet');
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByText('First Clarinet').filter({ visible: true })).toBeVisible();
    expect(await callApi('GET', '/me', { token: user.token })).toMatchObject({ displayName: 'First Clarinet' });
});

test('settings: a changed password is the one that signs in after signing out', async ({ openDevice }) => {
    const user = await createUser();
    const page = await openDevice(user);
    await openSetting(page, /^Account/);
    await page.getByRole('button', { name: 'Change password' }).click();
    await page.getByRole('textbox', { name: 'Current password' }).fill(user.password);
    await page.getByRole('textbox', { name: 'New password' }).fill('a brand new password');
    await page.getByRole('button', { name: 'Change password' }).click();
    await expect(page.getByText('Password changed.')).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await signOut(page);
    await signIn(page, { email: user.email, password: 'a brand new password' });
});

test('settings: the theme, staff size and download choices survive a restart', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await openSetting(page, /Theme/);
    await page.getByRole('radio', { name: 'Stage' }).click();
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: /Increase/ }).click();
    await page.getByRole('switch', { name: /Keep all scores offline/ }).click();
    await page.getByRole('button', { name: /Manage storage/ }).click();
    await page.getByRole('switch', { name: /Audio on Wi-Fi only/ }).click();
    await expect(page.getByText(/of 5.* GB used/)).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();

    await page.reload();

    await openTab(page, 'Settings');
    await expect(page.getByRole('button', { name: /Theme/ })).toContainText('Stage');
    await expect(page.getByText('110%')).toBeVisible();
    await expect(page.getByRole('switch', { name: /Keep all scores offline/ })).not.toBeChecked();
    await page.getByRole('button', { name: /Manage storage/ }).click();
    await expect(page.getByRole('switch', { name: /Audio on Wi-Fi only/ })).toBeChecked();
});

test('settings: clearing the cache is confirmed', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await openSetting(page, /Manage storage/);
    await page.getByRole('button', { name: /Clear cache/ }).click();
    await expect(page.getByText('Cache cleared.')).toBeVisible();
});

test('settings: the licences credit the music font and the piano samples', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await openSetting(page, /Licences/);
    await expect(page.getByRole('button', { name: /Bravura/ })).toContainText('SIL Open Font License');
    await expect(page.getByRole('button', { name: /Salamander/ })).toContainText('Alexander Holm');
});

test('settings: a deleted account no longer signs in', async ({ openDevice }) => {
    const user = await createUser();
    const page = await openDevice(user);
    await openSetting(page, /Delete account/);
    await page.getByRole('textbox', { name: 'Password' }).fill(user.password);
    await page.getByRole('button', { name: 'Delete my account' }).click();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
    await expect(page.getByText('Your account was deleted.')).toBeVisible();
    await submitSignIn(page, user);
    await expect(page.getByText('That email and password don’t match.')).toBeVisible();
});
