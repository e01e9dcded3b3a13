import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

export const A4_HZ = 440;
export const B4_HZ = 493.9;

interface SoundProbe {
    analyser?: AnalyserNode;
    recording?: HTMLAudioElement;
    /** The recording's position, in seconds, before and after each seek. */
    seeks: { from: number; to: number }[];
}

declare global {
    interface Window {
        soundProbe: SoundProbe;
    }
}

/** Taps what the page sends to the speaker, from the synthesizer or a recording. Call it before the panel opens. */
export async function installSoundProbe(page: Page) {
    await page.evaluate(() => {
        const probe: SoundProbe = (window.soundProbe = { seeks: [] });
        const { connect } = AudioNode.prototype;
        AudioNode.prototype.connect = function (destination: AudioNode) {
            if (destination instanceof AudioDestinationNode) {
                probe.analyser ??= new AnalyserNode(this.context, { fftSize: 16_384, smoothingTimeConstant: 0 });
                connect.call(this, probe.analyser);
            }
            return connect.call(this, destination);
        };

        // A recording goes through the app's own context, which is known once the metronome has made its click.
        let context: AudioContext;
        const { createBuffer } = BaseAudioContext.prototype;
        BaseAudioContext.prototype.createBuffer = function (...parameters) {
            context = this;
            return createBuffer.apply(this, parameters);
        };
        const { play } = HTMLMediaElement.prototype;
        HTMLMediaElement.prototype.play = function () {
            if (probe.recording !== this) {
                probe.recording = this;
                context.createMediaElementSource(this).connect(context.destination);
            }
            return play.call(this);
        };

        const currentTime = Object.getOwnPropertyDescriptor(HTMLMediaElement.prototype, 'currentTime');
        Object.defineProperty(HTMLMediaElement.prototype, 'currentTime', {
            get: currentTime.get,
            set(seconds) {
                probe.seeks.push({ from: this.currentTime, to: seconds });
                currentTime.set.call(this, seconds);
            },
        });
    });
}

/** The strongest frequency that is sounding, in Hz, or 0 in silence. */
export function measureFrequency(page: Page) {
    return page.evaluate(() => {
        const { analyser } = window.soundProbe;
        if (!analyser) {
            return 0;
        }
        const levels = new Float32Array(analyser.frequencyBinCount);
        analyser.getFloatFrequencyData(levels);
        const peak = levels.indexOf(Math.max(...levels));
        const [left, center, right] = levels.subarray(peak - 1, peak + 2);
        const bin = peak + (left - right) / (2 * (left - 2 * center + right));
        return center > -70 ? (bin * analyser.context.sampleRate) / analyser.fftSize : 0;
    });
}

export async function expectPitch(page: Page, frequencyHz: number, toleranceCents: number) {
    const measureErrorCents = async () => Math.abs(1200 * Math.log2((await measureFrequency(page)) / frequencyHz));
    await expect.poll(measureErrorCents, { intervals: [100] }).toBeLessThan(toleranceCents);
}

/** The decoded length, in milliseconds, of the recording that played last. */
export function measureRecordingDuration(page: Page) {
    return page.evaluate(async () => {
        const response = await fetch(window.soundProbe.recording.src);
        const buffer = await new OfflineAudioContext(1, 1, 44_100).decodeAudioData(await response.arrayBuffer());
        return buffer.duration * 1000;
    });
}
