import { createAudioPlayer } from 'expo-audio';
import { openAudioTrack } from './openAudioTrack';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn() }));

const LOADED = { isLoaded: true, duration: 2.5 };

function mockPlayer() {
    const listeners = new Set<(status: object) => void>();
    const player = {
        currentStatus: { isLoaded: false, duration: 0 },
        addListener: (_: string, listener: (status: object) => void) => {
            listeners.add(listener);
            return { remove: () => listeners.delete(listener) };
        },
        play: jest.fn(),
        pause: jest.fn(),
        remove: jest.fn(),
        release: jest.fn(),
    };
    (createAudioPlayer as jest.Mock).mockReturnValue(player);
    return { player, emitStatus: (status: object) => [...listeners].forEach((listener) => listener(status)) };
}

test('resolves with the duration once the file has loaded', async () => {
    const { emitStatus } = mockPlayer();
    const opening = openAudioTrack('file:///take.mp3');
    emitStatus(LOADED);

    expect((await opening).durationMs).toBe(2500);
});

test('rejects a file that cannot be decoded, and releases its player', async () => {
    const { player, emitStatus } = mockPlayer();
    const opening = openAudioTrack('file:///take.mp3');
    emitStatus({ error: 'Source error' });

    await expect(opening).rejects.toThrow('uri=file:///take.mp3: Source error');
    expect(player.release).toHaveBeenCalledTimes(1);
});

test('pauses again when the system resumes a paused track after a call', async () => {
    const { player, emitStatus } = mockPlayer();
    const opening = openAudioTrack('file:///take.mp3');
    emitStatus(LOADED);
    const track = await opening;
    track.play();
    emitStatus({ playing: true });
    expect(player.pause).not.toHaveBeenCalled();

    track.pause();
    emitStatus({ playing: true });
    expect(player.pause).toHaveBeenCalledTimes(2);
});
