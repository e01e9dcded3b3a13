import type { AudioGraph, AudioServices, AudioTrack } from '../../src/device/audio';
import { createOfflineContext, listPianoSamples } from './nodeAudio';

export const SAMPLE_RATE = 22_050;

const CLOCK_STEP_MS = 10;

/** A track that follows the fake clock and records its seeks. */
export function createFakeTrack(durationMs: number) {
    let anchor = { positionMs: 0, time: 0 };
    const getPositionMs = () =>
        Math.min(
            durationMs,
            anchor.positionMs + (track.isPlaying ? (performance.now() - anchor.time) * track.rate : 0),
        );
    const setAnchor = (positionMs = getPositionMs()) => {
        anchor = { positionMs, time: performance.now() };
    };
    const track = {
        durationMs,
        rate: 1,
        isPlaying: false,
        seeks: [] as { fromMs: number; toMs: number }[],
        getPositionMs,
        play: () => {
            setAnchor();
            track.isPlaying = true;
        },
        pause: () => {
            setAnchor();
            track.isPlaying = false;
        },
        seek: async (positionMs: number) => {
            track.seeks.push({ fromMs: getPositionMs(), toMs: positionMs });
            setAnchor(positionMs);
        },
        setRate: (rate: number) => {
            setAnchor();
            track.rate = rate;
        },
        close: () => undefined,
    };
    return track satisfies AudioTrack;
}

/** Audio services on an offline context whose clock the test advances, with Jest's fake timers. */
export function createTestAudio(durationSeconds: number) {
    const context = createOfflineContext(durationSeconds, SAMPLE_RATE);
    let clockMs = 0;
    const graph: AudioGraph = {
        get currentTime() {
            return clockMs / 1000;
        },
        sampleRate: SAMPLE_RATE,
        destination: context.destination,
        createGain: () => context.createGain(),
        createBufferSource: () => context.createBufferSource(),
        createBuffer: (...parameters) => {
            const buffer = context.createBuffer(...parameters);
            // The addon's own method refuses a Float32Array from Jest's realm.
            buffer.copyToChannel = (source: Float32Array, channel: number) =>
                buffer.getChannelData(channel).set(source);
            return buffer;
        },
    };
    const services = {
        getGraph: () => graph,
        listPianoSamples: () => listPianoSamples(SAMPLE_RATE),
        openTrack: async () => createFakeTrack(durationSeconds * 1000),
        activateSession: jest.fn(async () => undefined),
        deactivateSession: jest.fn(async () => undefined),
        subscribeToInterruptions: () => () => undefined,
    } satisfies AudioServices;

    return {
        graph,
        services,
        advance: async (durationMs: number) => {
            await jest.advanceTimersByTimeAsync(0);
            for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += CLOCK_STEP_MS) {
                clockMs += CLOCK_STEP_MS;
                await jest.advanceTimersByTimeAsync(CLOCK_STEP_MS);
            }
        },
        /** Moves the audio clock while no timer runs, as when the JavaScript thread is busy. */
        stall: (durationMs: number) => {
            clockMs += durationMs;
        },
        render: async (): Promise<Float32Array> => {
            jest.useRealTimers();
            return (await context.startRendering()).getChannelData(0);
        },
    };
}
