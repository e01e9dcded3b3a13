import type { ComponentType, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import type { AudioServices } from './audio';
import type { DatabaseProvider } from './database';
import type { FilePicker, FileSharing, FileStore } from './files';

export interface SecureStorage {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    deleteItem(key: string): Promise<void>;
}

export interface NetworkState {
    readonly isOnline: boolean;
    /** True on mobile data. */
    readonly isMetered: boolean;
}

export interface NetworkMonitor {
    getState(): Promise<NetworkState>;
    subscribe(listener: (state: NetworkState) => void): () => void;
}

export interface AppLifecycle {
    subscribeToForeground(listener: () => void): () => void;
}

export interface KeyListenerProps {
    /** Receives the key's W3C `code`, such as `ArrowRight`, `PageDown` or `Space`. */
    readonly onKeyPress: (keyCode: string) => void;
}

export interface DateTimePickerProps {
    readonly mode: 'date' | 'time';
    readonly value: Date;
    readonly minimumDate?: Date;
    readonly accessibilityLabel: string;
    readonly onChange: (value: Date) => void;
}

export interface InputProps extends TextInputProps {
    readonly ref?: Ref<TextInput>;
}

/** The services that storage and sync need. They have no React or audio dependency, so they also run under Node. */
export interface CoreDeviceServices {
    readonly databases: DatabaseProvider;
    readonly files: FileStore;
    readonly secureStorage: SecureStorage;
    readonly network: NetworkMonitor;
    readonly lifecycle: AppLifecycle;
    /** Resolves with the lowercase hexadecimal SHA-256 digest. */
    computeSha256(bytes: Uint8Array): Promise<string>;
    createWebSocket(url: string): WebSocket;
}

/** Everything that only a phone provides. The entry point passes an implementation to `App`. */
export interface DeviceServices extends CoreDeviceServices {
    readonly filePicker: FilePicker;
    readonly sharing: FileSharing;
    readonly audio: AudioServices;
    /** Draws nothing. Reports hardware key presses, and holds the keyboard focus, while it is mounted. */
    readonly KeyListener: ComponentType<KeyListenerProps>;
    /** An inline control that shows `value` and opens the platform's date or time picker. */
    readonly DateTimePicker: ComponentType<DateTimePickerProps>;
    /** A text input that makes the sheet around it rise with the on-screen keyboard. */
    readonly SheetInput: ComponentType<InputProps>;
}
