import { useKeyEventListener } from 'expo-key-event';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import type { KeyListenerProps } from '../DeviceServices';

// The `repeat` flag is reported only together with the modifiers.
const LISTENER_OPTIONS = { preventReload: true, captureModifiers: true };

/** Takes the keyboard focus when it mounts. A held key counts as one press. */
function FocusedKeyListener({ onKeyPress }: KeyListenerProps): null {
    useKeyEventListener(({ key, repeat }) => {
        if (!repeat) {
            onKeyPress(key);
        }
    }, LISTENER_OPTIONS);
    return null;
}

export function NativeKeyListener({ onKeyPress }: KeyListenerProps): ReactElement {
    const [mountCount, setMountCount] = useState(0);

    function handleKeyPress(keyCode: string): void {
        onKeyPress(keyCode);
        // Keys are not consumed, so on Android an arrow key also moves the focus away. Remounting takes it back.
        if (Platform.OS === 'android') {
            setMountCount((count) => count + 1);
        }
    }

    return <FocusedKeyListener key={mountCount} onKeyPress={handleKeyPress} />;
}
