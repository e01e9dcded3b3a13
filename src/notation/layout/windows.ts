import type { MeasureRange } from '../engraving/engravedSystem';
import type { PartSelection } from './partSelection';

// More systems per window waste less height; fewer make the first screen sooner.
const NARROW_WINDOW = { systemCount: 4, maxStaffCount: 4 };
const WIDE_WINDOW = { systemCount: 3, maxStaffCount: 2 };
const MIN_WIDE_SYSTEM_WIDTH = 90;
// A guess from the header alone, in staff spaces.
const ESTIMATED_OPENING_WIDTH = 8;
const ESTIMATED_MEASURE_OVERHEAD = 2;
const ESTIMATED_QUARTER_WIDTH = 3.3;

/** `ranges` are ascending and contiguous. A measure outside them gives the first or last index. */
export function findRangeIndex(ranges: readonly MeasureRange[], measure: number): number {
    let low = 0;
    let high = ranges.length - 1;
    while (low < high) {
        const middle = (low + high) >> 1;
        if (measure > ranges[middle].lastMeasure) {
            low = middle + 1;
        } else {
            high = middle;
        }
    }
    return low;
}

/** Joins `slots` into the ranges that start at the given slot indices. */
export function joinSlots(slots: readonly MeasureRange[], startIndices: readonly number[]): MeasureRange[] {
    return startIndices.map((start, index) => ({
        firstMeasure: slots[start].firstMeasure,
        lastMeasure: slots[(startIndices[index + 1] ?? slots.length) - 1].lastMeasure,
    }));
}

/** Divides the score into ranges of a few systems each, without reading a measure. */
export function divideIntoWindows(
    { score, staffCount }: PartSelection,
    slots: readonly MeasureRange[],
    width: number,
): MeasureRange[] {
    const { measures } = score.header;
    const slotWidths = slots.map(
        ({ firstMeasure }) =>
            ESTIMATED_MEASURE_OVERHEAD + measures[firstMeasure - 1].duration * ESTIMATED_QUARTER_WIDTH,
    );
    const totalWidth = slotWidths.reduce((sum, slotWidth) => sum + slotWidth, 0);
    const size = width >= MIN_WIDE_SYSTEM_WIDTH ? WIDE_WINDOW : NARROW_WINDOW;
    const systemCount = staffCount > size.maxStaffCount ? size.systemCount - 1 : size.systemCount;
    const windowCount = Math.max(1, Math.round(totalWidth / (systemCount * (width - ESTIMATED_OPENING_WIDTH))));
    const startIndices: number[] = [];
    let x = 0;
    let previousWindow = -1;
    slotWidths.forEach((slotWidth, index) => {
        const window = Math.floor(((x + slotWidth / 2) / totalWidth) * windowCount);
        if (window > previousWindow) {
            startIndices.push(index);
        }
        previousWindow = window;
        x += slotWidth;
    });
    return joinSlots(slots, startIndices);
}
