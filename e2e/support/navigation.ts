import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

export type TabName = 'Library' | 'Setlists' | 'Rehearsals' | 'Workspaces' | 'Settings';

export async function openTab(page: Page, name: TabName) {
    await page.getByRole('tab', { name, exact: true }).click();
}

export async function submitSignIn(page: Page, { email, password }: { email: string; password: string }) {
    await page.getByRole('textbox', { name: 'Email' }).fill(email);
    await page.getByRole('textbox', { name: 'Password' }).fill(password);
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

export async function signIn(page: Page, credentials: { email: string; password: string }) {
    await submitSignIn(page, credentials);
    await expect(page.getByRole('tab', { name: 'Library', exact: true })).toBeVisible();
}
