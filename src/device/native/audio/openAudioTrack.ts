import { createAudioPlayer, type AudioPlayer, type AudioStatus } from 'expo-audio';
import type { AudioTrack } from '../../audio';

const LOAD_TIMEOUT_MS = 15_000;

/** Resolves with the duration in milliseconds. */
function waitUntilLoaded(player: AudioPlayer, uri: string): Promise<number> {
    return new Promise((resolve, reject) => {
        const timeout = setTimeout(() => rejectWithCause(`no status within ${LOAD_TIMEOUT_MS} ms`), LOAD_TIMEOUT_MS);
        const subscription = player.addListener('playbackStatusUpdate', handleStatus);

        function stopWaiting(): void {
            clearTimeout(timeout);
            subscription.remove();
        }

        function rejectWithCause(cause: string): void {
            stopWaiting();
            reject(new Error(`open audio track uri=${uri}: ${cause}`));
        }

        function handleStatus(status: AudioStatus): void {
            if (status.error) {
                rejectWithCause(status.error);
            } else if (status.isLoaded && status.duration > 0) {
                stopWaiting();
                resolve(status.duration * 1000);
            }
        }

        handleStatus(player.currentStatus);
    });
}

function releasePlayer(player: AudioPlayer): void {
    player.pause();
    player.remove();
    player.release();
}

export async function openAudioTrack(uri: string): Promise<AudioTrack> {
    // Without keepAudioSessionActive, a pause would deactivate the iOS session under the metronome.
    const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
    const durationMs = await waitUntilLoaded(player, uri).catch((error: unknown) => {
        releasePlayer(player);
        throw error;
    });

    // expo-audio restarts an interrupted player when a call ends, but playback must wait for the user.
    let isPlayRequested = false;
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
        if (status.playing && !isPlayRequested) {
            player.pause();
        }
    });

    return {
        durationMs,
        getPositionMs: () => player.currentTime * 1000,
        play: () => {
            isPlayRequested = true;
            player.play();
        },
        pause: () => {
            isPlayRequested = false;
            player.pause();
        },
        // iOS seeks with infinite tolerance unless both tolerances are given.
        seek: (positionMs) => player.seekTo(positionMs / 1000, 0, 0),
        // The 'low' quality changes the pitch on iOS.
        setRate: (rate) => player.setPlaybackRate(rate, 'high'),
        close: () => {
            subscription.remove();
            releasePlayer(player);
        },
    };
}
