import type {
    AudioGraph,
    AudioGraphBuffer,
    AudioGraphGain,
    AudioGraphNode,
    AudioGraphSource,
} from '../../device/audio';

// Time constants of the exponential fades, in seconds.
const DAMPER_TIME_CONSTANT = 0.04;
const CUTOFF_TIME_CONSTANT = 0.01;
/** A fade is inaudible after this many time constants. */
const FADE_TIME_CONSTANT_COUNT = 6;

export const RELEASE_SECONDS = DAMPER_TIME_CONSTANT * FADE_TIME_CONSTANT_COUNT;

/** Times are on the audio clock, in seconds. */
export interface Sound {
    readonly buffer: AudioGraphBuffer;
    readonly playbackRate: number;
    readonly gain: number;
    readonly startTime: number;
    readonly endTime: number;
}

interface Voice {
    readonly sound: Sound;
    readonly source: AudioGraphSource;
    readonly envelope: AudioGraphGain;
}

/** Implementations disagree about a target that no event precedes, so the fade sets its own starting value. */
function scheduleFade({ gain }: AudioGraphGain, fromValue: number, startTime: number, timeConstant: number): void {
    gain.setValueAtTime(fromValue, startTime);
    gain.setTargetAtTime(0, startTime, timeConstant);
}

/** Schedules sounds on the audio clock and keeps them until they end, so that they can be cancelled. */
export class VoicePool {
    private voices: Voice[] = [];

    constructor(private readonly graph: AudioGraph) {}

    startSound(sound: Sound, destination: AudioGraphNode): void {
        const source = this.graph.createBufferSource();
        const envelope = this.graph.createGain();
        source.buffer = sound.buffer;
        source.playbackRate.value = sound.playbackRate;
        envelope.gain.value = sound.gain;
        scheduleFade(envelope, sound.gain, sound.endTime, DAMPER_TIME_CONSTANT);
        source.connect(envelope);
        envelope.connect(destination);
        source.start(sound.startTime);
        this.voices.push({ sound, source, envelope });
    }

    removeEndedVoices(): void {
        const now = this.graph.currentTime;
        this.stopVoices(({ endTime }) => endTime + RELEASE_SECONDS < now);
    }

    /** Cancels the sounds that start at or after `time`. Earlier ones continue. */
    cancelFrom(time: number): void {
        this.stopVoices(({ startTime }) => startTime >= time);
    }

    stopAll(): void {
        this.stopVoices(() => true);
    }

    private stopVoices(shouldStop: (sound: Sound) => boolean): void {
        const now = this.graph.currentTime;
        this.voices = this.voices.filter(({ sound, source, envelope }) => {
            if (!shouldStop(sound)) {
                return true;
            }
            if (sound.endTime > now) {
                envelope.gain.cancelScheduledValues(now);
                scheduleFade(envelope, sound.startTime > now ? 0 : sound.gain, now, CUTOFF_TIME_CONSTANT);
            }
            source.stop(Math.max(sound.startTime, now + CUTOFF_TIME_CONSTANT * FADE_TIME_CONSTANT_COUNT));
            return false;
        });
    }
}
