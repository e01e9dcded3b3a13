import type { AudioGraph, AudioGraphBuffer, PianoSample } from '../../device/audio';
import { SEMITONES_PER_OCTAVE } from '../../notation/model';
import { RELEASE_SECONDS, type Sound } from '../sound/VoicePool';
import { createClickBuffer, createClickSound } from '../sound/click';
import { MAX_VELOCITY } from './measureNotes';

// react-native-audio-api copies a buffer into every source that plays it, and a whole sample is about 6 MB. Each note
// therefore takes the shortest one-channel excerpt that is long enough.
const EXCERPT_SECONDS = [0.5, 1, 2, 4, 8];
const MAX_EXCERPT_SECONDS = EXCERPT_SECONDS[EXCERPT_SECONDS.length - 1];

const ATTACK_SEARCH_SECONDS = 0.15;
const ATTACK_PEAK_FRACTION = 0.05;
const ATTACK_LEAD_SECONDS = 0.001;
const PERCUSSION_GAIN = 0.5;

interface TrimmedSample {
    readonly midiNoteNumber: number;
    readonly sampleRate: number;
    /** One channel, from the attack. */
    readonly frames: Float32Array;
    /** By length in seconds. */
    readonly excerpts: Map<number, AudioGraphBuffer>;
}

interface Strike {
    /** For an unpitched note, a relative height around 0. */
    readonly midiNoteNumber: number;
    readonly isUnpitched: boolean;
    readonly velocity: number;
    readonly startTime: number;
    readonly endTime: number;
}

/** The samples open with silence, and mp3 decoders add different amounts of their own. */
function findAttackIndex(frames: Float32Array, sampleRate: number): number {
    const searchedFrames = frames.subarray(0, Math.round(ATTACK_SEARCH_SECONDS * sampleRate));
    const peak = searchedFrames.reduce((maximum, frame) => Math.max(maximum, Math.abs(frame)), 0);
    const attackIndex = searchedFrames.findIndex((frame) => Math.abs(frame) >= peak * ATTACK_PEAK_FRACTION);
    return Math.max(0, attackIndex - Math.round(ATTACK_LEAD_SECONDS * sampleRate));
}

function trimSample({ midiNoteNumber, buffer }: PianoSample): TrimmedSample {
    const { sampleRate } = buffer;
    // The right channel has the fuller middle register, and mixing the two cancels some notes.
    const allFrames = buffer.getChannelData(buffer.numberOfChannels - 1);
    const attackIndex = findAttackIndex(allFrames, sampleRate);
    const frames = allFrames.slice(attackIndex, attackIndex + MAX_EXCERPT_SECONDS * sampleRate);
    return { midiNoteNumber, sampleRate, frames, excerpts: new Map() };
}

/** The square law of General MIDI. */
function convertVelocityToGain(velocity: number): number {
    return (velocity / MAX_VELOCITY) ** 2;
}

function convertSemitonesToRate(semitones: number): number {
    return 2 ** (semitones / SEMITONES_PER_OCTAVE);
}

/** Turns notes into sounds by resampling the nearest recorded key. Unpitched notes sound as a wood block. */
export class Piano {
    private readonly samples: readonly TrimmedSample[];
    private readonly clickBuffer: AudioGraphBuffer;

    constructor(
        private readonly graph: AudioGraph,
        samples: readonly PianoSample[],
    ) {
        this.samples = samples.map(trimSample);
        this.clickBuffer = createClickBuffer(graph);
    }

    createSound({ midiNoteNumber, isUnpitched, velocity, startTime, endTime }: Strike): Sound {
        const gain = convertVelocityToGain(velocity);
        if (isUnpitched) {
            const clickRate = convertSemitonesToRate(midiNoteNumber - SEMITONES_PER_OCTAVE);
            return createClickSound(this.clickBuffer, startTime, clickRate, gain * PERCUSSION_GAIN);
        }
        const sample = this.findNearestSample(midiNoteNumber);
        const playbackRate = convertSemitonesToRate(midiNoteNumber - sample.midiNoteNumber);
        const buffer = this.getExcerpt(sample, (endTime - startTime + RELEASE_SECONDS) * playbackRate);
        const bufferEndTime = startTime + buffer.length / buffer.sampleRate / playbackRate;
        const latestEndTime = Math.max(startTime, bufferEndTime - RELEASE_SECONDS);
        return { buffer, playbackRate, gain, startTime, endTime: Math.min(endTime, latestEndTime) };
    }

    private findNearestSample(midiNoteNumber: number): TrimmedSample {
        const getDistance = (sample: TrimmedSample): number => Math.abs(sample.midiNoteNumber - midiNoteNumber);
        return this.samples.reduce((nearest, sample) =>
            getDistance(sample) < getDistance(nearest) ? sample : nearest,
        );
    }

    private getExcerpt(sample: TrimmedSample, minimumSeconds: number): AudioGraphBuffer {
        const seconds = EXCERPT_SECONDS.find((candidate) => candidate >= minimumSeconds) ?? MAX_EXCERPT_SECONDS;
        let excerpt = sample.excerpts.get(seconds);
        if (!excerpt) {
            const frames = sample.frames.slice(0, Math.round(seconds * sample.sampleRate));
            excerpt = this.graph.createBuffer(1, frames.length, sample.sampleRate);
            excerpt.copyToChannel(frames, 0);
            sample.excerpts.set(seconds, excerpt);
        }
        return excerpt;
    }
}
