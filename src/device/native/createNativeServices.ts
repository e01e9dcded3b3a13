import { toHex } from '@exodus/bytes/hex.js';
import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { shareAsync } from 'expo-sharing';
import type { DeviceServices } from '../DeviceServices';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativeKeyListener } from './NativeKeyListener';
import { createNativeAudio } from './audio/createNativeAudio';
import { nativeDatabases } from './nativeDatabases';
import { createNativeFilePicker } from './nativeFilePicker';
import { nativeFiles } from './nativeFiles';
import { nativeLifecycle } from './nativeLifecycle';
import { nativeNetwork } from './nativeNetwork';
import { nativeSecureStorage } from './nativeSecureStorage';

async function computeSha256(bytes: Uint8Array): Promise<string> {
    return toHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>)));
}

export function createNativeServices(): DeviceServices {
    return {
        databases: nativeDatabases,
        files: nativeFiles,
        secureStorage: nativeSecureStorage,
        network: nativeNetwork,
        lifecycle: nativeLifecycle,
        computeSha256,
        createWebSocket: (url) => new WebSocket(url),
        filePicker: createNativeFilePicker(),
        sharing: { shareFile: (path, mimeType) => shareAsync(nativeFiles.getUri(path), { mimeType }) },
        audio: createNativeAudio(),
        KeyListener: NativeKeyListener,
        DateTimePicker: NativeDateTimePicker,
        // The library types its ref as gesture-handler's wrapper, but it forwards the native TextInput.
        SheetInput: BottomSheetTextInput as DeviceServices['SheetInput'],
    };
}
