import { Asset } from 'expo-asset';
import type { AudioServices, PianoSample } from '../../../src/device/audio';
import { openAudioTrack } from '../../../src/device/native/audio/openAudioTrack';
import { PIANO_SAMPLE_ASSETS, type PianoSampleAsset } from '../../../src/device/native/audio/pianoSampleAssets';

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

    async function decodePianoSample({ midiNoteNumber, assetId }: PianoSampleAsset): Promise<PianoSample> {
        const response = await fetch(Asset.fromModule(assetId).uri);
        return { midiNoteNumber, buffer: await getGraph().decodeAudioData(await response.arrayBuffer()) };
    }

    return {
        getGraph,
        decodePianoSamples: () => Promise.all(PIANO_SAMPLE_ASSETS.map(decodePianoSample)),
        openTrack: openAudioTrack,
        activateSession: () => getGraph().resume(),
        deactivateSession: () => getGraph().suspend(),
        subscribeToInterruptions,
    };
}
