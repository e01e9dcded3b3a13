import { TextDecoder } from 'node:util';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// @exodus/bytes needs Node's TextDecoder whenever Buffer is global, as it is under Jest.
Object.assign(globalThis, { TextDecoder });

jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
