import type { ScoreHeader } from '../../notation/model';
import { getEntryEndMs } from '../position';
import { buildTimeline, type Timeline, type TimelineEntry } from '../timeline/timeline';

export const MIN_MEASURE_MS = 100;

/** The fields of a score record that say where each measure is in its recording. */
export interface RecordingAlignment {
    readonly audioOffsetMs: number;
    /** One start time per entry of the recording's playback order. */
    readonly measureTimesMs: number[] | null;
    readonly recordingMeasureOrder: number[] | null;
}

function stretchEntry(entry: TimelineEntry, startMs: number, durationMs: number): TimelineEntry {
    const speed = entry.durationMs / durationMs;
    return {
        ...entry,
        startMs,
        durationMs,
        tempos: entry.tempos.map(({ onset, bpm }) => ({ onset, bpm: bpm * speed })),
    };
}

/** A timeline whose times are positions in the audio file. Measures past the last stored time keep the last speed. */
export function buildRecordingTimeline(header: ScoreHeader, alignment: RecordingAlignment): Timeline {
    const timesMs = alignment.measureTimesMs ?? [];
    let startMs = timesMs[0] ?? alignment.audioOffsetMs;
    let stretchRatio = 1;
    const entries = buildTimeline(header, alignment.recordingMeasureOrder).entries.map((entry, index) => {
        if (index + 1 < timesMs.length) {
            stretchRatio = Math.max(timesMs[index + 1] - startMs, MIN_MEASURE_MS) / entry.durationMs;
        }
        const stretchedEntry = stretchEntry(entry, startMs, entry.durationMs * stretchRatio);
        startMs = getEntryEndMs(stretchedEntry);
        return stretchedEntry;
    });
    return { entries, durationMs: startMs };
}
