import type { Page } from '@playwright/test';
import { openTab } from './navigation';
import { callApi } from './users';
import type { TestUser } from './users';

export async function openSetting(page: Page, name: string | RegExp) {
    await openTab(page, 'Settings');
    await page.getByRole('button', { name }).click();
}

export async function signOut(page: Page) {
    await openSetting(page, 'Sign out');
    await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
}

/** Ends every session but `user.token` by changing the password. Returns the user with the new one. */
export async function revokeOtherSessions(user: TestUser): Promise<TestUser> {
    const newPassword = `${user.password}-2`;
    await callApi('POST', '/auth/change-password', {
        token: user.token,
        body: { currentPassword: user.password, newPassword },
    });
    return { ...user, password: newPassword };
}

/** Makes the server unreachable while the preview itself still loads, as an installed app does without a network. */
export async function blockServer(page: Page) {
    await page.route(`${process.env.E2E_API_URL}/**`, (route) => route.abort());
    await page.routeWebSocket(/\/ws$/, (socket) => socket.close());
}
