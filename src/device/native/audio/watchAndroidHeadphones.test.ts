import { AudioManager } from 'react-native-audio-api';
import { watchAndroidHeadphones } from './watchAndroidHeadphones';

jest.mock('react-native-audio-api', () => ({ AudioManager: { getDevicesInfo: jest.fn() } }));
jest.useFakeTimers();

async function reportOutputs(...categories: string[]) {
    const availableOutputs = categories.map((category) => ({ id: category, name: category, category }));
    jest.mocked(AudioManager.getDevicesInfo).mockResolvedValue({
        availableOutputs,
        availableInputs: [],
        currentInputs: [],
        currentOutputs: [],
    });
    await jest.advanceTimersByTimeAsync(1000);
}

test('reports once when the last headphones disconnect', async () => {
    const onDisconnect = jest.fn();
    const stopWatching = watchAndroidHeadphones(onDisconnect);
    await reportOutputs('Built-in Speaker', 'Bluetooth SCO');
    await reportOutputs('Built-in Speaker');
    await reportOutputs('Built-in Speaker', 'Wired Headphones');
    expect(onDisconnect).not.toHaveBeenCalled();

    await reportOutputs('Built-in Speaker');
    expect(onDisconnect).toHaveBeenCalledTimes(1);
    stopWatching();
    expect(jest.getTimerCount()).toBe(0);
});
