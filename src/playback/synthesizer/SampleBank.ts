import type { AudioGraphBuffer, PianoSample } from '../../device/audio';

export const MAX_SAMPLE_SECONDS = 8;

const ATTACK_SEARCH_SECONDS = 0.15;
const ATTACK_PEAK_FRACTION = 0.05;
const ATTACK_LEAD_SECONDS = 0.001;
const MIDDLE_C = 60;
/** C6 can stand in for any key, because the phone's playback rate is limited to two octaves up and C8 is the top key. */
const FALLBACK_NOTE_NUMBER = 84;

export interface DecodedSample {
    readonly midiNoteNumber: number;
    readonly sampleRate: number;
    /** One channel, from the attack. */
    readonly frames: Float32Array;
}

/** The samples open with silence, and mp3 decoders add different amounts of their own. */
function findAttackIndex(frames: Float32Array, sampleRate: number): number {
    const searchedFrames = frames.subarray(0, Math.round(ATTACK_SEARCH_SECONDS * sampleRate));
    const peak = searchedFrames.reduce((maximum, frame) => Math.max(maximum, Math.abs(frame)), 0);
    const attackIndex = searchedFrames.findIndex((frame) => Math.abs(frame) >= peak * ATTACK_PEAK_FRACTION);
    return Math.max(0, attackIndex - Math.round(ATTACK_LEAD_SECONDS * sampleRate));
}

function trimSample(midiNoteNumber: number, buffer: AudioGraphBuffer): DecodedSample {
    const { sampleRate } = buffer;
    // The right channel has the fuller middle register, and mixing the two cancels some notes.
    const allFrames = buffer.getChannelData(buffer.numberOfChannels - 1);
    const attackIndex = findAttackIndex(allFrames, sampleRate);
    const frames = allFrames.slice(attackIndex, attackIndex + MAX_SAMPLE_SECONDS * sampleRate);
    return { midiNoteNumber, sampleRate, frames };
}

function findNearest<Sample extends Pick<PianoSample, 'midiNoteNumber'>>(
    samples: readonly Sample[],
    midiNoteNumber: number,
): Sample {
    const getDistance = (sample: Sample): number => Math.abs(sample.midiNoteNumber - midiNoteNumber);
    return samples.reduce((nearest, sample) => (getDistance(sample) < getDistance(nearest) ? sample : nearest));
}

/** A neighbour stands in for a failed sample, and `decodeForNotes` retries it and reports the error. */
const ignorePreloadError = (): void => undefined;

/** Decodes the piano's samples on demand. Once `decodeForNotes` has resolved, any note can sound on time. */
export class SampleBank {
    private readonly decodings = new Map<PianoSample, Promise<void>>();
    private readonly decodedSamples: DecodedSample[] = [];

    constructor(private readonly samples: readonly PianoSample[]) {}

    /** Decodes the nearest sample of each note and the fallback sample, in parallel. */
    async decodeForNotes(midiNoteNumbers: readonly number[]): Promise<void> {
        const noteNumbers = new Set([...midiNoteNumbers, FALLBACK_NOTE_NUMBER]);
        const samples = [...noteNumbers].map((noteNumber) => findNearest(this.samples, noteNumber));
        await Promise.all(samples.map((sample) => this.decodeSample(sample)));
    }

    preloadForNotes(midiNoteNumbers: readonly number[]): void {
        this.decodeForNotes(midiNoteNumbers).catch(ignorePreloadError);
    }

    /** One sample at a time, so that `decodeForNotes` finds the decoder threads free, and from middle C outwards. */
    async decodeRemaining(): Promise<void> {
        await this.decodeForNotes([]).catch(ignorePreloadError);
        const getDistance = (sample: PianoSample): number => Math.abs(sample.midiNoteNumber - MIDDLE_C);
        for (const sample of [...this.samples].sort((first, second) => getDistance(first) - getDistance(second))) {
            await this.decodeSample(sample).catch(ignorePreloadError);
        }
    }

    /** The nearest sample among those decoded so far. */
    findSample(midiNoteNumber: number): DecodedSample {
        return findNearest(this.decodedSamples, midiNoteNumber);
    }

    private decodeSample(sample: PianoSample): Promise<void> {
        let decoding = this.decodings.get(sample);
        if (!decoding) {
            decoding = sample.decode().then((buffer) => {
                this.decodedSamples.push(trimSample(sample.midiNoteNumber, buffer));
            });
            decoding.catch(() => this.decodings.delete(sample));
            this.decodings.set(sample, decoding);
        }
        return decoding;
    }
}
