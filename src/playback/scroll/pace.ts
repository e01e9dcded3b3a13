import type { Timeline } from '../timeline/timeline';

const OLD_WEIGHT = 0.7;
const OBSERVED_WEIGHT = 0.3;

/** Seconds at 100% tempo by 1-based measure position. */
export type PaceObservations = ReadonlyMap<number, number>;

export function blendPace(oldSeconds: number, observedSeconds: number): number {
    return OLD_WEIGHT * oldSeconds + OBSERVED_WEIGHT * observedSeconds;
}

/** Seconds per written measure at 100% tempo. A measure whose learned value is absent or 0 takes its written length. */
export function resolvePace(timeline: Timeline, measureCount: number, learnedSeconds: readonly number[]): number[] {
    const seconds = Array.from({ length: measureCount }, (_, index) => learnedSeconds[index] ?? 0);
    for (const { position, durationMs } of timeline.entries) {
        seconds[position - 1] ||= durationMs / 1000;
    }
    return seconds;
}

export function learnPace(seconds: readonly number[], observations: PaceObservations): number[] {
    return seconds.map((oldSeconds, index) => {
        const observedSeconds = observations.get(index + 1);
        return observedSeconds === undefined ? oldSeconds : blendPace(oldSeconds, observedSeconds);
    });
}
