import { clamp } from '../../notation/anchors/geometry';
import type { ScoreHeader } from '../../notation/model';
import { computePlaybackOrder } from '../timeline/playbackOrder';
import { buildRecordingTimeline, MIN_MEASURE_MS, type RecordingAlignment } from './recordingTimeline';

// While an alignment is being edited, `measureTimesMs` may hold only the times that have been tapped so far.

function listStartTimes(header: ScoreHeader, alignment: RecordingAlignment): number[] {
    return buildRecordingTimeline(header, alignment).entries.map((entry) => Math.round(entry.startMs));
}

function replaceTimes(alignment: RecordingAlignment, measureTimesMs: number[]): RecordingAlignment {
    return { ...alignment, audioOffsetMs: measureTimesMs[0], measureTimesMs };
}

/** Gives every entry of the playback order a time, as the score record requires. */
export function completeAlignment(header: ScoreHeader, alignment: RecordingAlignment): RecordingAlignment {
    return alignment.measureTimesMs ? replaceTimes(alignment, listStartTimes(header, alignment)) : alignment;
}

/** Moves the first measure to `startMs`, and every other measure by the same amount. */
export function setStartTime(alignment: RecordingAlignment, startMs: number): RecordingAlignment {
    const audioOffsetMs = Math.round(startMs);
    const { measureTimesMs } = alignment;
    return {
        ...alignment,
        audioOffsetMs,
        measureTimesMs: measureTimesMs?.map((timeMs) => timeMs - measureTimesMs[0] + audioOffsetMs) ?? null,
    };
}

/** Moves one downbeat, no further than its neighbours allow. */
export function correctMeasureTime(
    header: ScoreHeader,
    alignment: RecordingAlignment,
    entryIndex: number,
    timeMs: number,
): RecordingAlignment {
    const timesMs = listStartTimes(header, alignment);
    const earliestMs = entryIndex === 0 ? 0 : timesMs[entryIndex - 1] + MIN_MEASURE_MS;
    const latestMs = (timesMs[entryIndex + 1] ?? Infinity) - MIN_MEASURE_MS;
    timesMs[entryIndex] = clamp(Math.round(timeMs), earliestMs, latestMs);
    return replaceTimes(alignment, timesMs);
}

/**
 * Records a tapped downbeat. Untapped measures before it are spread evenly up to it, and later times are kept. Returns
 * `alignment` itself when the tap is too early to follow the times before it, as a double tap is.
 */
export function recordDownbeat(
    header: ScoreHeader,
    alignment: RecordingAlignment,
    entryIndex: number,
    tappedMs: number,
): RecordingAlignment {
    const timeMs = Math.round(tappedMs);
    const estimatedMs = listStartTimes(header, alignment);
    const storedCount = Math.max(1, alignment.measureTimesMs?.length ?? 0);
    const anchorIndex = Math.min(entryIndex, storedCount) - 1;
    const anchorMs = estimatedMs[anchorIndex];
    if (entryIndex > 0 && timeMs < anchorMs + (entryIndex - anchorIndex) * MIN_MEASURE_MS) {
        return alignment;
    }

    const stretchRatio = (timeMs - anchorMs) / (estimatedMs[entryIndex] - anchorMs);
    const earlierMs = estimatedMs
        .slice(0, entryIndex)
        .map((ms, index) => (index <= anchorIndex ? ms : Math.round(anchorMs + (ms - anchorMs) * stretchRatio)));
    const laterMs = estimatedMs.slice(entryIndex + 1, storedCount);
    const shiftMs = laterMs[0] < timeMs + MIN_MEASURE_MS ? timeMs - estimatedMs[entryIndex] : 0;
    return replaceTimes(alignment, [...earlierMs, timeMs, ...laterMs.map((ms) => ms + shiftMs)]);
}

/** The playback order with only the last pass of each repeat. D.C. and D.S. are still taken. Null without repeats. */
export function computeOrderWithoutRepeats(header: ScoreHeader): number[] | null {
    const fullOrder = computePlaybackOrder(header.measures).map(({ position }) => position);
    const order: number[] = [];
    const visitCounts = new Map<number, number>();
    fullOrder.forEach((position, index) => {
        order.push(position);
        const visitCount = (visitCounts.get(position) ?? 0) + 1;
        visitCounts.set(position, visitCount);
        const { repeatCount, navigation } = header.measures[position - 1];
        const hasJump = navigation?.daCapo !== undefined || navigation?.dalSegno !== undefined;
        const nextPosition = fullOrder[index + 1];
        if (repeatCount && nextPosition <= position && !(hasJump && visitCount >= repeatCount)) {
            const sectionIndex = order.lastIndexOf(nextPosition);
            order.length = sectionIndex < 0 ? order.length : sectionIndex;
        }
    });
    return order.length < fullOrder.length ? order : null;
}
