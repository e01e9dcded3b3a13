import { test as baseTest, expect } from '@playwright/test';
import type { BrowserContext, BrowserContextOptions, Page } from '@playwright/test';
import { signIn } from './navigation';
import type { TestUser } from './users';

/** Opens the app in a new browser context, which is a separate device. Without `user` it stays on Sign-in. */
export type OpenDevice = (user?: TestUser, options?: BrowserContextOptions) => Promise<Page>;

const PAGE_LOAD_TIMEOUT_MS = 150_000;

export const test = baseTest.extend<{ openDevice: OpenDevice }>({
    openDevice: async ({ browser }, runTest) => {
        const contexts: BrowserContext[] = [];
        const uncaughtErrors: string[] = [];

        await runTest(async (user, options) => {
            const context = await browser.newContext(options);
            contexts.push(context);
            await context.addInitScript((apiUrl) => localStorage.setItem('apiUrl', apiUrl), process.env.E2E_API_URL);
            const page = await context.newPage();
            page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
            await page.goto(process.env.E2E_PREVIEW_URL, { timeout: PAGE_LOAD_TIMEOUT_MS });
            if (user) {
                await signIn(page, user);
            }
            return page;
        });

        await Promise.all(contexts.map((context) => context.close()));
        expect(uncaughtErrors).toEqual([]);
    },
});

export { expect };
