import path from 'node:path';
import type { Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const SETTLE_DURATION_MS = 500;
const VARIANTS = ['light', 'dark'].flatMap((colorScheme) =>
    ['390x844', '320x568', '844x390', '1024x1366'].map((size) => `${colorScheme}-${size}`),
);

/**
 * Saves the page as screenshots/<variant>/<name>.png in both colour schemes at four sizes, then restores it.
 * SCREENSHOT_VARIANTS, such as `light-390x844,dark-320x568`, narrows the set.
 */
export async function captureScreen(page: Page, name: string) {
    const originalViewport = page.viewportSize();
    for (const variant of process.env.SCREENSHOT_VARIANTS?.split(',') ?? VARIANTS) {
        const [colorScheme, width, height] = variant.split(/[-x]/);
        await page.emulateMedia({ colorScheme: colorScheme as 'light' | 'dark' });
        await page.setViewportSize({ width: Number(width), height: Number(height) });
        await page.waitForTimeout(SETTLE_DURATION_MS);
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variant, `${name}.png`) });
    }
    await page.emulateMedia({ colorScheme: 'light' });
    await page.setViewportSize(originalViewport);
    await page.waitForTimeout(SETTLE_DURATION_MS);
}
