import type { MeasureSummary } from '../../notation/model';
import type { MeasurePoint, ScrollStep } from './ScrollRun';

/** The current measure is kept this far down the uncovered part of the screen. */
export const READING_LINE_FRACTION = 1 / 3;
/** A move to another system starts this early, so that it has finished by the downbeat. */
export const READING_LEAD_MS = 450;

/** A system's measures and its extent in content pixels. */
export interface SystemExtent {
    readonly firstMeasure: number;
    readonly lastMeasure: number;
    readonly top: number;
    readonly height: number;
}

/** The part of the scroll view that no bar covers, in pixels from its top. */
export interface VisibleArea {
    readonly top: number;
    readonly height: number;
}

/** One measure's motion, as plain data for the UI thread. */
export interface ScrollKeyframe {
    /** Milliseconds since the epoch. */
    readonly startTime: number;
    readonly durationMs: number;
    readonly startY: number;
    readonly endY: number;
    readonly system: SystemExtent;
}

function sumDurations(measures: readonly MeasureSummary[], firstMeasure: number, lastMeasure: number): number {
    return measures.slice(firstMeasure - 1, lastMeasure).reduce((sum, measure) => sum + measure.duration, 0);
}

/** The content y of a point in the music. A system's measures share its height, so that the motion is continuous. */
export function convertPointToY(
    measures: readonly MeasureSummary[],
    system: SystemExtent,
    point: MeasurePoint,
): number {
    const elapsed =
        sumDurations(measures, system.firstMeasure, point.measure - 1) +
        point.fraction * measures[point.measure - 1].duration;
    return system.top + (system.height * elapsed) / sumDurations(measures, system.firstMeasure, system.lastMeasure);
}

/** The inverse of `convertPointToY`. A `y` outside the system gives its first or last measure. */
export function convertYToPoint(measures: readonly MeasureSummary[], system: SystemExtent, y: number): MeasurePoint {
    const systemDuration = sumDurations(measures, system.firstMeasure, system.lastMeasure);
    let remaining = (Math.max(0, y - system.top) / system.height) * systemDuration;
    for (let measure = system.firstMeasure; measure <= system.lastMeasure; measure++) {
        const { duration } = measures[measure - 1];
        if (remaining < duration) {
            return { measure, fraction: remaining / duration };
        }
        remaining -= duration;
    }
    return { measure: system.lastMeasure, fraction: 0 };
}

export function getReadingLineY(area: VisibleArea): number {
    'worklet';
    return area.top + area.height * READING_LINE_FRACTION;
}

/** The scroll offset that puts `y` on the reading line, as far as that keeps its system in view from the top staff. */
export function computeScrollOffset(system: SystemExtent, y: number, area: VisibleArea): number {
    'worklet';
    const topAlignedOffset = system.top - area.top;
    const bottomAlignedOffset = topAlignedOffset + system.height - area.height;
    return Math.max(0, Math.min(Math.max(y - getReadingLineY(area), bottomAlignedOffset), topAlignedOffset));
}

export function createKeyframe(
    measures: readonly MeasureSummary[],
    system: SystemExtent,
    { measure, startMs, durationMs }: ScrollStep,
    now: number,
): ScrollKeyframe {
    return {
        startTime: now + startMs,
        durationMs,
        startY: convertPointToY(measures, system, { measure, fraction: 0 }),
        endY: convertPointToY(measures, system, { measure, fraction: 1 }),
        system,
    };
}

/** `keyframes` is in time order and not empty. */
export function interpolateScrollOffset(keyframes: readonly ScrollKeyframe[], time: number, area: VisibleArea): number {
    'worklet';
    const { startTime, durationMs, startY, endY, system } =
        keyframes.findLast((keyframe) => keyframe.startTime <= time) ?? keyframes[0];
    const progress = Math.min((time - startTime) / durationMs, 1);
    return computeScrollOffset(system, startY + (endY - startY) * progress, area);
}
