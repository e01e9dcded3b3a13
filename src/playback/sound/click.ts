import type { AudioGraph, AudioGraphBuffer } from '../../device/audio';
import type { Sound } from './VoicePool';

const CLICK_SECONDS = 0.05;
const CLICK_FREQUENCY_HZ = 1200;
const CLICK_DECAY_SECONDS = 0.008;

/** A damped sine that sounds like a wood block. */
export function createClickBuffer(graph: AudioGraph): AudioGraphBuffer {
    const frames = Float32Array.from({ length: Math.round(CLICK_SECONDS * graph.sampleRate) }, (_, frameIndex) => {
        const time = frameIndex / graph.sampleRate;
        return Math.sin(2 * Math.PI * CLICK_FREQUENCY_HZ * time) * Math.exp(-time / CLICK_DECAY_SECONDS);
    });
    const buffer = graph.createBuffer(1, frames.length, graph.sampleRate);
    buffer.copyToChannel(frames, 0);
    return buffer;
}

export function createClickSound(
    buffer: AudioGraphBuffer,
    startTime: number,
    playbackRate: number,
    gain: number,
): Sound {
    return { buffer, playbackRate, gain, startTime, endTime: startTime + CLICK_SECONDS / playbackRate };
}
