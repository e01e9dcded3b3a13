import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
const DEFAULT_TIMEOUT_MS = 60_000;

/** Polls `getValue` until it is truthy. `description` completes "Timed out waiting for". */
export async function waitUntil<Value>(
    description: string,
    getValue: () => Value | Promise<Value>,
    timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<NonNullable<Value>> {
    const deadline = Date.now() + timeoutMs;
    while (Date.now() < deadline) {
        const value = await getValue();
        if (value) {
            return value;
        }
        await sleep(POLL_INTERVAL_MS);
    }
    throw new Error(`Timed out waiting for ${description}: timeoutMs=${timeoutMs}`);
}
