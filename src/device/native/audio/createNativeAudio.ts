import { Asset } from 'expo-asset';
import { setAudioModeAsync } from 'expo-audio';
import { AppState, Platform } from 'react-native';
import { AudioContext, AudioManager } from 'react-native-audio-api';
import type { AudioGraphBuffer, AudioServices } from '../../audio';
import { openAudioTrack } from './openAudioTrack';
import { PIANO_SAMPLE_ASSETS } from './pianoSampleAssets';
import { watchAndroidHeadphones } from './watchAndroidHeadphones';

function subscribeToSystemInterruptions(listener: () => void): () => void {
    const subscriptions = [
        AudioManager.addSystemEventListener('interruption', (event) => {
            if (event.type === 'began') {
                listener();
            }
        }),
        AudioManager.addSystemEventListener('routeChange', (event) => {
            if (event.reason === 'OldDeviceUnavailable') {
                listener();
            }
        }),
        // The app has no background audio mode, and the timers that schedule notes stop in the background.
        AppState.addEventListener('change', (state) => {
            if (state === 'background') {
                listener();
            }
        }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
}

/**
 * Both libraries can manage the iOS audio session and the Android audio focus. react-native-audio-api owns them here,
 * because it reports interruptions for the synthesizer as well as for recordings.
 */
export function createNativeAudio(): AudioServices {
    let context: AudioContext | null = null;
    let isAudioModeSet = false;
    let lastSessionChange = Promise.resolve();
    let stopWatchingHeadphones: (() => void) | null = null;
    const interruptionListeners = new Set<() => void>();

    function getGraph(): AudioContext {
        context ??= new AudioContext();
        return context;
    }

    // Given an asset id, an Android release build would pass the file through base64 on the JavaScript thread.
    async function decodeAsset(assetId: number): Promise<AudioGraphBuffer> {
        const { localUri, uri } = await Asset.fromModule(assetId).downloadAsync();
        return getGraph().decodeAudioData(localUri ?? uri);
    }

    async function activateSession(): Promise<void> {
        if (!isAudioModeSet) {
            // 'mixWithOthers' stops expo-audio from requesting the Android focus, which would interrupt the owner.
            await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
            isAudioModeSet = true;
        }
        // The 'playback' category ignores the silent switch.
        AudioManager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'default', iosOptions: [] });
        AudioManager.observeAudioInterruptions('gain');
        await AudioManager.setAudioSessionActivity(true);
        await getGraph().resume();
        if (Platform.OS === 'android') {
            stopWatchingHeadphones ??= watchAndroidHeadphones(() =>
                interruptionListeners.forEach((listener) => listener()),
            );
        }
    }

    async function deactivateSession(): Promise<void> {
        stopWatchingHeadphones?.();
        stopWatchingHeadphones = null;
        // An interrupted iOS engine restarts only on a resume that follows a suspend.
        await context?.suspend();
        AudioManager.observeAudioInterruptions(false);
        await AudioManager.setAudioSessionActivity(false);
    }

    /** Each change has several steps, and a quick pause and play must not interleave them. */
    function enqueueSessionChange(change: () => Promise<void>): Promise<void> {
        lastSessionChange = lastSessionChange.then(change, change);
        return lastSessionChange;
    }

    function subscribeToInterruptions(listener: () => void): () => void {
        const unsubscribeFromSystem = subscribeToSystemInterruptions(listener);
        interruptionListeners.add(listener);
        return () => {
            unsubscribeFromSystem();
            interruptionListeners.delete(listener);
        };
    }

    return {
        getGraph,
        listPianoSamples: () =>
            PIANO_SAMPLE_ASSETS.map(({ midiNoteNumber, assetId }) => ({
                midiNoteNumber,
                decode: () => decodeAsset(assetId),
            })),
        openTrack: openAudioTrack,
        activateSession: () => enqueueSessionChange(activateSession),
        deactivateSession: () => enqueueSessionChange(deactivateSession),
        subscribeToInterruptions,
    };
}
