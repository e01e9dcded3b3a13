import type { AudioGraph, AudioGraphBuffer } from '../../device/audio';
import type { ScoreHeader } from '../../notation/model';
import type { TimeRange } from '../Player';
import { listMeasureBeats, type Beat } from '../meter';
import { listEntryIndicesInRange } from '../position';
import { convertOnsetToMs, type Timeline } from '../timeline/timeline';
import { VoicePool } from './VoicePool';
import { createClickBuffer, createClickSound } from './click';

const DOWNBEAT_CLICK = { playbackRate: 1.5, gain: 0.5 };
const BEAT_CLICK = { playbackRate: 1, gain: 0.35 };

export class Metronome {
    private readonly voices: VoicePool;
    private readonly clickBuffer: AudioGraphBuffer;

    constructor(
        private readonly graph: AudioGraph,
        private readonly header: ScoreHeader,
    ) {
        this.voices = new VoicePool(graph);
        this.clickBuffer = createClickBuffer(graph);
    }

    /** `time` is on the audio clock. */
    scheduleBeat(beat: Beat, time: number): void {
        const { playbackRate, gain } = beat.number === 1 ? DOWNBEAT_CLICK : BEAT_CLICK;
        this.voices.removeEndedVoices();
        this.voices.startSound(createClickSound(this.clickBuffer, time, playbackRate, gain), this.graph.destination);
    }

    /** Schedules the beats from the start of `range` up to, but excluding, its end. */
    scheduleRange(timeline: Timeline, range: TimeRange, convertToAudioTime: (timeMs: number) => number): void {
        for (const entryIndex of listEntryIndicesInRange(timeline, range)) {
            const entry = timeline.entries[entryIndex];
            for (const beat of listMeasureBeats(this.header, entry.position)) {
                const timeMs = convertOnsetToMs(entry, beat.onset);
                if (timeMs >= range.startMs && timeMs < range.endMs) {
                    this.scheduleBeat(beat, convertToAudioTime(timeMs));
                }
            }
        }
    }

    /** Cancels the clicks that start at or after `time` on the audio clock. */
    cancelFrom(time: number): void {
        this.voices.cancelFrom(time);
    }

    stop(): void {
        this.voices.stopAll();
    }
}
