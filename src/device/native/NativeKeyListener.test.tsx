import { act, render } from '@testing-library/react-native';
import { useKeyEventListener } from 'expo-key-event';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { NativeKeyListener } from './NativeKeyListener';

jest.mock('expo-key-event', () => ({ useKeyEventListener: jest.fn() }));

function renderListener() {
    const requestFocus = jest.fn();
    const onKeyPress = jest.fn();
    const hook = jest.mocked(useKeyEventListener).mockImplementation(function useMockKeyEventListener() {
        useEffect(() => requestFocus(), []);
        return { startListening: jest.fn(), stopListening: jest.fn() };
    });
    render(<NativeKeyListener onKeyPress={onKeyPress} />);
    const pressKey = (key, repeat) => act(() => hook.mock.lastCall?.[0]({ key, repeat, eventType: 'press' }));
    return { requestFocus, onKeyPress, pressKey };
}

test('reports a held key once', () => {
    const { onKeyPress, pressKey } = renderListener();
    pressKey('ArrowDown', false);
    pressKey('ArrowDown', true);
    expect(onKeyPress.mock.calls).toEqual([['ArrowDown']]);
});

test('takes the focus back after a key on Android only', () => {
    const { requestFocus, pressKey } = renderListener();
    pressKey('ArrowDown', false);
    expect(requestFocus).toHaveBeenCalledTimes(Platform.OS === 'android' ? 2 : 1);
});
