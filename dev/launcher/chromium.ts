import type { LaunchOptions } from '@playwright/test';
import which from 'which';

// The headless shell opens a page with less work than the full browser, and each test opens its own.
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
    const executablePath =
        process.env.CHROMIUM_PATH ?? EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
    if (!executablePath) {
        throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium, or set CHROMIUM_PATH.`);
    }
    return executablePath;
}

export function getChromiumLaunchOptions(): LaunchOptions {
    return {
        executablePath: findChromium(),
        args: ['--autoplay-policy=no-user-gesture-required', '--disable-gpu', '--disable-quic'],
    };
}
