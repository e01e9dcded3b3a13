import { TextInput } from 'react-native';
import type { DeviceServices, NetworkMonitor, NetworkState, SecureStorage } from '../../src/device/DeviceServices';
import { nativeLifecycle } from '../../src/device/native/nativeLifecycle';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserKeyListener } from './BrowserKeyListener';
import { createBrowserAudio } from './audio/createBrowserAudio';
import { createBrowserDatabases } from './browserDatabases';
import { createBrowserFilePicker, createBrowserFiles, createBrowserSharing } from './browserFiles';
import { computeSha256 } from './webCrypto';

const browserSecureStorage: SecureStorage = {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    deleteItem: async (key) => localStorage.removeItem(key),
};

function getNetworkState(): NetworkState {
    return { isOnline: navigator.onLine, isMetered: false };
}

const browserNetwork: NetworkMonitor = {
    getState: async () => getNetworkState(),
    subscribe(listener) {
        const controller = new AbortController();
        for (const eventName of ['online', 'offline']) {
            window.addEventListener(eventName, () => listener(getNetworkState()), { signal: controller.signal });
        }
        return () => controller.abort();
    },
};

export async function createBrowserServices(): Promise<DeviceServices> {
    const [databases, files] = await Promise.all([createBrowserDatabases(), createBrowserFiles()]);
    return {
        databases,
        files,
        secureStorage: browserSecureStorage,
        network: browserNetwork,
        lifecycle: nativeLifecycle,
        computeSha256,
        createWebSocket: (url) => new WebSocket(url),
        filePicker: createBrowserFilePicker(files),
        sharing: createBrowserSharing(files),
        audio: createBrowserAudio(),
        KeyListener: BrowserKeyListener,
        DateTimePicker: BrowserDateTimePicker,
        SheetInput: TextInput,
    };
}
