import { spawn } from 'node:child_process';
import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';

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

/** Like `spawnExpo`, for a command that ends. Rejects unless it succeeds. */
export async function runExpo(...parameters: Parameters<typeof spawnExpo>): Promise<void> {
    const [exitCode] = await once(spawnExpo(...parameters), 'exit');
    if (exitCode !== 0) {
        throw new Error(`expo ${parameters[1].join(' ')} failed: exitCode=${exitCode}`);
    }
}
