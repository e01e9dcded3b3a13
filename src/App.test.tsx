import { render, screen, userEvent } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import { openStatements } from '../test/phone/expoSqlite';
import { App } from './App';
import { createNativeServices } from './device/native/createNativeServices';

// These modules have no JavaScript implementation, so each gets the least that a start without a network needs.
jest.mock('expo-sqlite', () => jest.requireActual('../test/phone/expoSqlite'));
jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn(), setItemAsync: jest.fn() }));
jest.mock('expo-network', () => ({
    NetworkStateType: {},
    getNetworkStateAsync: async () => ({ isConnected: false }),
    addNetworkStateListener: () => ({ remove: jest.fn() }),
}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-key-event', () => ({}));
jest.mock('react-native-audio-api', () => ({}));

const START_OPTIONS = { timeout: 30_000 };
const STORED_SESSION = JSON.stringify({
    token: 'stored-token',
    user: {
        id: '7b1f2c9e-3a4d-4e5f-8a6b-1c2d3e4f5a6b',
        email: 'alto@example.com',
        displayName: 'Alto',
        emailVerified: true,
        createdAt: '2027-01-01T00:00:00.000Z',
    },
});

function startApp(storedSession) {
    jest.mocked(getItemAsync).mockImplementation(async (key) => (key === 'rastrum.session' ? storedSession : null));
    render(<App services={createNativeServices()} apiUrl="http://127.0.0.1:9" />);
}

test('starts on Sign-in when no session is stored', async () => {
    startApp(null);
    expect(await screen.findByText('Your scores, on every stand.', {}, START_OPTIONS)).toBeOnTheScreen();
});

test('opens every tab of a stored session without a network', async () => {
    startApp(STORED_SESSION);
    for (const name of ['Setlists', 'Rehearsals', 'Workspaces', 'Settings', 'Library']) {
        await userEvent.press(await screen.findByLabelText(name, {}, START_OPTIONS));
        expect(await screen.findByRole('heading', { name }, START_OPTIONS)).toBeOnTheScreen();
    }
});

test('finalizes every SQLite statement that it prepares', async () => {
    startApp(STORED_SESSION);
    await screen.findByRole('heading', { name: 'Library' }, START_OPTIONS);
    expect(openStatements.size).toBe(0);
});
