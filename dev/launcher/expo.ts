import { spawn } from 'node:child_process';
import type { ChildProcess } from 'node:child_process';

/** Runs the Expo CLI in `directory`, without its network requests and its interactive prompt. */
export function spawnExpo(
    directory: string,
    commandArguments: readonly string[],
    environment: Readonly<Record<string, string>> = {},
): ChildProcess {
    return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
        cwd: directory,
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none', ...environment },
        stdio: ['ignore', 'inherit', 'inherit'],
    });
}
