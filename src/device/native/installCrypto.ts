import { getRandomValues, randomUUID } from 'expo-crypto';

/** Hermes has no global `crypto`. uuid reads its `getRandomValues`, and ical-generator its `randomUUID`. */
export function installCrypto(): void {
    if (!('crypto' in globalThis)) {
        Object.assign(globalThis, { crypto: { getRandomValues, randomUUID } });
    }
}
