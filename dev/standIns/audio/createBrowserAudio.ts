import { Asset } from 'expo-asset';
import type { AudioGraphBuffer, AudioServices } from '../../../src/device/audio';
import { openAudioTrack } from '../../../src/device/native/audio/openAudioTrack';
import { PIANO_SAMPLE_ASSETS } from '../../../src/device/native/audio/pianoSampleAssets';

/** A hidden tab stands in for a call. */
function subscribeToInterruptions(listener: () => void): () => void {
    function handleVisibilityChange(): void {
        if (document.hidden) {
            listener();
        }
    }
    document.addEventListener('visibilitychange', handleVisibilityChange);
    return () => document.removeEventListener('visibilitychange', handleVisibilityChange);
}

/** The browser's AudioContext replaces react-native-audio-api. Recordings use expo-audio, as on the phone. */
export function createBrowserAudio(): AudioServices {
    let context: AudioContext | null = null;

    function getGraph(): AudioContext {
        context ??= new AudioContext();
        return context;
    }

    async function decodeAsset(assetId: number): Promise<AudioGraphBuffer> {
        const response = await fetch(Asset.fromModule(assetId).uri);
        return getGraph().decodeAudioData(await response.arrayBuffer());
    }

    return {
        getGraph,
        listPianoSamples: () =>
            PIANO_SAMPLE_ASSETS.map(({ midiNoteNumber, assetId }) => ({
                midiNoteNumber,
                decode: () => decodeAsset(assetId),
            })),
        openTrack: openAudioTrack,
        activateSession: () => getGraph().resume(),
        deactivateSession: () => getGraph().suspend(),
        subscribeToInterruptions,
    };
}
