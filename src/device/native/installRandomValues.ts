import { getRandomValues } from 'expo-crypto';

/** Hermes has no global `crypto`, and uuid reads `crypto.getRandomValues`. */
export function installRandomValues(): void {
    if (!('crypto' in globalThis)) {
        Object.assign(globalThis, { crypto: { getRandomValues } });
    }
}
