import type { ScoreHeader, TempoChange } from '../../notation/model';
import { computePlaybackOrder, numberPasses } from './playbackOrder';
import type { PlaybackStep } from './playbackOrder';

/** One playing of one measure. Times are at the written tempo. */
export interface TimelineEntry extends PlaybackStep {
    readonly startMs: number;
    readonly durationMs: number;
    readonly durationQuarters: number;
    /** Sorted by onset; the first is at onset 0. */
    readonly tempos: readonly TempoChange[];
}

export interface Timeline {
    readonly entries: readonly TimelineEntry[];
    readonly durationMs: number;
}

const MS_PER_MINUTE = 60_000;

/** The tempos of each written measure. A repeat therefore returns to the tempo written there. */
function listMeasureTempos(header: ScoreHeader): (readonly TempoChange[])[] {
    let bpm = header.writtenTempoBpm;
    return header.measures.map(({ tempos = [] }) => {
        const measureTempos = tempos[0]?.onset === 0 ? tempos : [{ onset: 0, bpm }, ...tempos];
        bpm = measureTempos[measureTempos.length - 1].bpm;
        return measureTempos;
    });
}

function computeElapsedMs(tempos: readonly TempoChange[], onset: number): number {
    let elapsedMs = 0;
    for (let index = 0; index < tempos.length && tempos[index].onset < onset; index++) {
        const endOnset = Math.min(tempos[index + 1]?.onset ?? onset, onset);
        elapsedMs += ((endOnset - tempos[index].onset) * MS_PER_MINUTE) / tempos[index].bpm;
    }
    return elapsedMs;
}

/** `positions` replaces the written playback order, as for a recording that skips repeats. */
export function buildTimeline(header: ScoreHeader, positions?: readonly number[] | null): Timeline {
    const { measures } = header;
    const existingPositions = positions?.filter((position) => measures[position - 1]) ?? [];
    const steps =
        existingPositions.length > 0 ? numberPasses(measures, existingPositions) : computePlaybackOrder(measures);
    const measureTempos = listMeasureTempos(header);
    let endMs = 0;
    const entries = steps.map(({ position, pass }): TimelineEntry => {
        const tempos = measureTempos[position - 1];
        const durationQuarters = measures[position - 1].duration;
        const durationMs = computeElapsedMs(tempos, durationQuarters);
        const startMs = endMs;
        endMs += durationMs;
        return { position, pass, startMs, durationMs, durationQuarters, tempos };
    });
    return { entries, durationMs: endMs };
}

/** The time, from the start of the timeline, of `onset` quarter notes into the entry's measure. */
export function convertOnsetToMs(entry: TimelineEntry, onset: number): number {
    return entry.startMs + computeElapsedMs(entry.tempos, onset);
}

/** The inverse of `convertOnsetToMs`, clamped to the measure. */
export function convertMsToOnset(entry: TimelineEntry, timeMs: number): number {
    const tempo = entry.tempos.findLast(({ onset }) => convertOnsetToMs(entry, onset) <= timeMs) ?? entry.tempos[0];
    const onset = tempo.onset + ((timeMs - convertOnsetToMs(entry, tempo.onset)) * tempo.bpm) / MS_PER_MINUTE;
    return Math.min(Math.max(onset, 0), entry.durationQuarters);
}

/** The index of the entry that sounds at `timeMs`, clamped to the timeline. */
export function findEntryIndexAtTime({ entries }: Timeline, timeMs: number): number {
    let low = 0;
    let high = entries.length - 1;
    while (low < high) {
        const middle = Math.ceil((low + high) / 2);
        if (entries[middle].startMs <= timeMs) {
            low = middle;
        } else {
            high = middle - 1;
        }
    }
    return low;
}
