import type { TimeFraction, TimeSignature } from './attributes';
import type { BeatUnit } from './directions';
import type { SpannerPoint } from './spanners';

// Divisible by every ordinary note value and tuplet, so that their times lie exactly on the grid.
const TICKS_PER_QUARTER = 2 ** 10 * 3 ** 3 * 5 ** 2 * 7 * 11 * 13;
const QUARTERS_PER_WHOLE = 4;

/** Removes floating-point error from a sum of durations, so that equal times compare with `===`. */
export function snapTime(quarters: number): number {
    return Math.round(quarters * TICKS_PER_QUARTER) / TICKS_PER_QUARTER;
}

/** The length of a written value in quarter notes, outside any tuplet. */
export function getWrittenDuration(unit: BeatUnit): number {
    return (QUARTERS_PER_WHOLE / unit.value) * (2 - 2 ** -(unit.dotCount ?? 0));
}

/** The terms of a fraction's numerator: `[3, 2]` for 3+2. */
export function listBeatCounts(fraction: TimeFraction): number[] {
    return fraction.beats.split('+').map(Number);
}

/** The length of a full measure in quarter notes, or null when the music is unmetered. */
export function getMeterDuration(time: TimeSignature | undefined): number | null {
    let duration = 0;
    for (const fraction of time?.fractions ?? []) {
        for (const beatCount of listBeatCounts(fraction)) {
            duration += (beatCount * QUARTERS_PER_WHOLE) / fraction.beatType;
        }
    }
    return duration > 0 ? snapTime(duration) : null;
}

/** Negative when `first` is earlier than `second`. */
export function compareTimes(first: SpannerPoint, second: SpannerPoint): number {
    return first.position - second.position || first.onset - second.onset;
}
