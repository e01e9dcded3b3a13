import { findMeasureEntryIndex } from './position';
import type { Timeline } from './timeline/timeline';

/** Inclusive 1-based measure positions. */
export interface Loop {
    readonly startMeasure: number;
    readonly endMeasure: number;
}

export type LoopEdge = 'start' | 'end';

/** Inclusive indices into a timeline's entries. */
export interface LoopSpan {
    readonly firstIndex: number;
    readonly lastIndex: number;
}

export function isMeasureInLoop(loop: Loop, measure: number): boolean {
    return measure >= loop.startMeasure && measure <= loop.endMeasure;
}

export function isIndexInSpan(span: LoopSpan, entryIndex: number): boolean {
    return entryIndex >= span.firstIndex && entryIndex <= span.lastIndex;
}

/** Like `findMeasureEntryIndex`, but an occurrence inside `span` comes first, since a loop may cover several passes. */
export function findSeekEntryIndex(
    timeline: Timeline,
    span: LoopSpan | null,
    measure: number,
    fromIndex: number,
): number {
    const entryIndex = findMeasureEntryIndex(timeline, measure, fromIndex);
    if (!span || isIndexInSpan(span, entryIndex)) {
        return entryIndex;
    }
    const indexInSpan = timeline.entries.findIndex(
        ({ position }, index) => position === measure && isIndexInSpan(span, index),
    );
    return indexInSpan < 0 ? entryIndex : indexInSpan;
}

export function getEdgeMeasure(loop: Loop, edge: LoopEdge): number {
    return edge === 'start' ? loop.startMeasure : loop.endMeasure;
}

/** Moves one edge to `measure`. An edge that passes the other one takes it along. */
export function moveLoopEdge(loop: Loop, edge: LoopEdge, measure: number): Loop {
    return edge === 'start'
        ? { startMeasure: measure, endMeasure: Math.max(measure, loop.endMeasure) }
        : { startMeasure: Math.min(measure, loop.startMeasure), endMeasure: measure };
}

/** Each occurrence of the start measure that has a following end measure, in playback order. */
function listLoopSpans(positions: readonly number[], startMeasure: number, endMeasure: number): LoopSpan[] {
    return positions.flatMap((position, firstIndex) => {
        const lastIndex = position === startMeasure ? positions.indexOf(endMeasure, firstIndex) : -1;
        return lastIndex < 0 ? [] : [{ firstIndex, lastIndex }];
    });
}

/**
 * The entries from the current or next occurrence of the loop's start to the following occurrence of its end. An edge
 * that is never played, such as a first ending that a recording skips, moves inwards. Null when nothing is left.
 */
export function resolveLoopSpan(timeline: Timeline, loop: Loop, currentIndex: number): LoopSpan | null {
    const positions = timeline.entries.map((entry) => entry.position);
    const playedMeasures = positions
        .filter((position) => isMeasureInLoop(loop, position))
        .sort((first, second) => first - second);
    const spans = listLoopSpans(positions, playedMeasures[0], playedMeasures[playedMeasures.length - 1]);
    return (
        spans.findLast((span) => isIndexInSpan(span, currentIndex)) ??
        spans.find((span) => span.firstIndex > currentIndex) ??
        spans.at(-1) ??
        null
    );
}
