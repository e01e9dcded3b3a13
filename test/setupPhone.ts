import { TextDecoder } from 'node:util';
import { notifyManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// Queries notify their components from a timer, which no test can wrap.
notifyManager.setNotifyFunction((notify) => void act(notify));

// @exodus/bytes needs Node's TextDecoder whenever Buffer is global, as it is under Jest.
Object.assign(globalThis, { TextDecoder });

jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
