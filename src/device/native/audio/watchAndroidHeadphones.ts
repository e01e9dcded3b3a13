import { AudioManager } from 'react-native-audio-api';

const POLL_INTERVAL_MS = 300;
// The library names other outputs by their AudioDeviceInfo type: 11 and 22 are USB, 26 is Bluetooth LE.
const HEADPHONE_CATEGORIES = new Set([
    'Wired Headset',
    'Wired Headphones',
    'Bluetooth A2DP',
    'Other (11)',
    'Other (22)',
    'Other (26)',
]);

/** Neither audio library reports a route change on Android, so this polls. Returns a function that stops it. */
export function watchAndroidHeadphones(onDisconnect: () => void): () => void {
    let wasConnected = false;

    async function checkOutputs(): Promise<void> {
        const { availableOutputs } = await AudioManager.getDevicesInfo();
        const isConnected = availableOutputs.some(({ category }) => HEADPHONE_CATEGORIES.has(category));
        if (wasConnected && !isConnected) {
            onDisconnect();
        }
        wasConnected = isConnected;
    }

    const timer = setInterval(() => void checkOutputs(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
}
