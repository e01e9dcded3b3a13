import { expect, test } from './support/fixtures';
import { signIn, submitSignIn } from './support/navigation';
import { createEmail, createUser, getInbox } from './support/users';

async function submitSignUp(page, email) {
    await page.getByRole('radio', { name: 'Create account' }).click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Alto');
    await page.getByRole('textbox', { name: 'Email' }).fill(email);
    await page.getByRole('textbox', { name: 'Password' }).fill('a long enough password');
    await page.getByRole('button', { name: 'Create account' }).click();
}

test('sign-up leads to the empty library', async ({ openDevice }) => {
    const page = await openDevice();
    await submitSignUp(page, createEmail('Alto'));
    await expect(page.getByRole('button', { name: 'Import your first score' })).toBeVisible();
});

test('sign-up with a registered address says so beside the field', async ({ openDevice }) => {
    const user = await createUser();
    const page = await openDevice();
    await submitSignUp(page, user.email.toUpperCase());
    await expect(page.getByRole('alert')).toContainText('An account with this email already exists');
});

test('sign-in with a wrong password shows an error and can be corrected', async ({ openDevice }) => {
    const user = await createUser();
    const page = await openDevice();
    await submitSignIn(page, { email: user.email, password: 'not the password' });
    await expect(page.getByRole('alert')).toContainText('That email and password don’t match.');
    await signIn(page, user);
});

test('a mailed code resets a forgotten password (settings)', async ({ openDevice }) => {
    const user = await createUser();
    const page = await openDevice();
    await page.getByRole('textbox', { name: 'Email' }).fill(user.email);
    await page.getByRole('button', { name: 'Forgot password?' }).click();
    await page.getByRole('button', { name: 'Send code' }).click();
    await page.getByRole('textbox', { name: 'Code' }).fill(await getInbox().waitForCode(user.email, /reset/i));
    await page.getByRole('textbox', { name: 'New password' }).fill('a brand new password');
    await page.getByRole('button', { name: 'Set new password' }).click();
    await expect(page.getByRole('button', { name: 'Import your first score' })).toBeVisible();
});
