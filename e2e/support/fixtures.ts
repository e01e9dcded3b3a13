import { test as baseTest, expect } from '@playwright/test';
import type { BrowserContext, BrowserContextOptions, Page } from '@playwright/test';
import { saveSession } from '../../src/services/session/storedSession';
import { callApi, type TestUser } from './users';

/** Opens the app in a new browser context, which is a separate device. Without `user` it stays on Sign-in. */
export type OpenDevice = (user?: TestUser, options?: BrowserContextOptions) => Promise<Page>;

const PAGE_LOAD_TIMEOUT_MS = 150_000;

/** Gives the preview the server's address and, with `user`, the session of an earlier sign-in. */
async function seedLocalStorage(context: BrowserContext, user?: TestUser) {
    const items = { apiUrl: process.env.E2E_API_URL };
    if (user) {
        const session = await callApi('POST', '/auth/login', { body: { email: user.email, password: user.password } });
        await saveSession({ setItem: async (key, value) => void (items[key] = value) }, session);
    }
    await context.addInitScript((initialItems) => {
        // Only on the first load, so that a reload keeps a sign-out.
        if (localStorage.length === 0) {
            Object.assign(localStorage, initialItems);
        }
    }, items);
}

export const test = baseTest.extend<{ openDevice: OpenDevice }>({
    openDevice: async ({ browser }, runTest) => {
        const contexts: BrowserContext[] = [];
        const uncaughtErrors: string[] = [];

        await runTest(async (user, options) => {
            const context = await browser.newContext(options);
            contexts.push(context);
            await seedLocalStorage(context, user);
            const page = await context.newPage();
            page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
            await page.goto(process.env.E2E_PREVIEW_URL, { timeout: PAGE_LOAD_TIMEOUT_MS });
            if (user) {
                await expect(page.getByRole('tab', { name: 'Library', exact: true })).toBeVisible();
            }
            return page;
        });

        await Promise.all(contexts.map((context) => context.close()));
        expect(uncaughtErrors).toEqual([]);
    },
});

export { expect };
