import { useKeyEventListener } from 'expo-key-event';
import type { KeyListenerProps } from '../DeviceServices';

export function NativeKeyListener({ onKeyPress }: KeyListenerProps): null {
    useKeyEventListener((event) => onKeyPress(event.key), { preventReload: true });
    return null;
}
