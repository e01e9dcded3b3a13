import type { AudioGraph, AudioGraphBuffer } from '../../device/audio';
import { SEMITONES_PER_OCTAVE } from '../../notation/model';
import { RELEASE_SECONDS, type Sound } from '../sound/VoicePool';
import { createClickBuffer, createClickSound } from '../sound/click';
import { MAX_SAMPLE_SECONDS, type DecodedSample, type SampleBank } from './SampleBank';
import { MAX_VELOCITY } from './measureNotes';

// react-native-audio-api copies a buffer into every source that plays it, and a whole sample is about 6 MB. Each note
// therefore takes the shortest one-channel excerpt that is long enough.
const EXCERPT_SECONDS = [0.5, 1, 2, 4];
const PERCUSSION_GAIN = 0.5;

interface PianoNote {
    /** For an unpitched note, a relative height around 0. */
    readonly midiNoteNumber: number;
    readonly isUnpitched: boolean;
    readonly velocity: number;
    readonly startTime: number;
    readonly endTime: number;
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
    /** By the sample's note number and the length in seconds. */
    private readonly excerpts = new Map<string, AudioGraphBuffer>();
    private readonly clickBuffer: AudioGraphBuffer;

    constructor(
        private readonly graph: AudioGraph,
        readonly samples: SampleBank,
    ) {
        this.clickBuffer = createClickBuffer(graph);
    }

    createSound({ midiNoteNumber, isUnpitched, velocity, startTime, endTime }: PianoNote): Sound {
        const gain = convertVelocityToGain(velocity);
        if (isUnpitched) {
            const clickRate = convertSemitonesToRate(midiNoteNumber - SEMITONES_PER_OCTAVE);
            return createClickSound(this.clickBuffer, startTime, clickRate, gain * PERCUSSION_GAIN);
        }
        const sample = this.samples.findSample(midiNoteNumber);
        const playbackRate = convertSemitonesToRate(midiNoteNumber - sample.midiNoteNumber);
        const buffer = this.getExcerpt(sample, (endTime - startTime + RELEASE_SECONDS) * playbackRate);
        const bufferEndTime = startTime + buffer.length / buffer.sampleRate / playbackRate;
        const latestEndTime = Math.max(startTime, bufferEndTime - RELEASE_SECONDS);
        return { buffer, playbackRate, gain, startTime, endTime: Math.min(endTime, latestEndTime) };
    }

    private getExcerpt(sample: DecodedSample, minimumSeconds: number): AudioGraphBuffer {
        const seconds = EXCERPT_SECONDS.find((candidate) => candidate >= minimumSeconds) ?? MAX_SAMPLE_SECONDS;
        const key = `${sample.midiNoteNumber}/${seconds}`;
        let excerpt = this.excerpts.get(key);
        if (!excerpt) {
            const frames = sample.frames.slice(0, Math.round(seconds * sample.sampleRate));
            excerpt = this.graph.createBuffer(1, frames.length, sample.sampleRate);
            excerpt.copyToChannel(frames, 0);
            this.excerpts.set(key, excerpt);
        }
        return excerpt;
    }
}
