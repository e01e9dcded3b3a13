import type { TimeRange } from './Player';
import { convertMsToOnset, findEntryIndexAtTime, type Timeline, type TimelineEntry } from './timeline/timeline';

export interface PlaybackPosition {
    readonly entryIndex: number;
    readonly entry: TimelineEntry;
    /** Quarter notes from the start of the measure. */
    readonly onset: number;
}

export function getEntryEndMs(entry: TimelineEntry): number {
    return entry.startMs + entry.durationMs;
}

/** A time before the first entry or after the last gives the nearest position within the timeline. */
export function findPosition(timeline: Timeline, timeMs: number): PlaybackPosition {
    const entryIndex = findEntryIndexAtTime(timeline, timeMs);
    const entry = timeline.entries[entryIndex];
    return { entryIndex, entry, onset: convertMsToOnset(entry, timeMs) };
}

export function listEntryIndicesInRange(timeline: Timeline, { startMs, endMs }: TimeRange): number[] {
    const indices: number[] = [];
    const { entries } = timeline;
    let index = findEntryIndexAtTime(timeline, startMs);
    for (; index < entries.length && entries[index].startMs < endMs; index++) {
        indices.push(index);
    }
    return indices;
}

/**
 * The index of the entry that plays `measure`, or the nearest measure when it is never played. Among several
 * occurrences it prefers the pass of the entry at `fromIndex`, so that a seek stays in the verse, and then the nearest.
 */
export function findMeasureEntryIndex(timeline: Timeline, measure: number, fromIndex: number): number {
    const { entries } = timeline;
    const computeCost = ({ position, pass }: TimelineEntry, index: number): number =>
        (Math.abs(position - measure) * 2 + (pass === entries[fromIndex].pass ? 0 : 1)) * entries.length +
        Math.abs(index - fromIndex);
    const costs = entries.map(computeCost);
    return costs.reduce((bestIndex, cost, index) => (cost < costs[bestIndex] ? index : bestIndex), 0);
}
