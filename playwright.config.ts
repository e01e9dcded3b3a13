import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/launcher/chromium';

const launchOptions = getChromiumLaunchOptions();
// A test's page closes before V8's optimizing compilers, or its second parse for stack traces, repay their CPU time.
const V8_ARGUMENT = '--js-flags=--no-opt --no-maglev --no-enable-lazy-source-positions';

export default defineConfig({
    globalSetup: './e2e/support/globalSetup.ts',
    fullyParallel: true,
    // Tests spend much of their time waiting for playback and sync, so two workers suit two cores.
    workers: 2,
    forbidOnly: Boolean(process.env.CI),
    timeout: 180_000,
    expect: { timeout: 30_000 },
    reporter: 'list',
    use: {
        actionTimeout: 30_000,
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        screenshot: 'only-on-failure',
        launchOptions: { ...launchOptions, args: [...(launchOptions.args ?? []), V8_ARGUMENT] },
    },
    projects: [
        { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
        { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 900_000, use: { deviceScaleFactor: 2 } },
    ],
});
