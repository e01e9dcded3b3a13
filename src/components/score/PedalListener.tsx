import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { useStableCallback } from '../ui';
import type { PageDirection } from './scoreViewTypes';

// Page-turn pedals present themselves as keyboards and send one of these pairs.
const DIRECTIONS_BY_KEY_CODE: Readonly<Partial<Record<string, PageDirection>>> = {
    ArrowRight: 'next',
    ArrowDown: 'next',
    PageDown: 'next',
    Space: 'next',
    ArrowLeft: 'previous',
    ArrowUp: 'previous',
    PageUp: 'previous',
};

interface PedalListenerProps {
    readonly onTurn: (direction: PageDirection) => void;
}

/** It takes the keyboard focus, so unmount it while a text field is in use. */
export function PedalListener({ onTurn }: PedalListenerProps): ReactElement | null {
    const { KeyListener } = useDeviceServices();
    const isFocused = useIsFocused();
    const handleKeyPress = useStableCallback((keyCode: string) => {
        const direction = DIRECTIONS_BY_KEY_CODE[keyCode];
        if (direction) {
            onTurn(direction);
        }
    });
    return isFocused ? <KeyListener onKeyPress={handleKeyPress} /> : null;
}
