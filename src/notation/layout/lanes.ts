import type { Columns } from './columns';
import type { Spring } from './measureLayout';
import { getSpringLength, solveStretch } from './springs';

/** Things that share a line and must not overlap: the notes of a staff, or one verse. */
export interface Lane {
    /** Extent to either side of each column; undefined where the lane is empty. */
    readonly left: (number | undefined)[];
    readonly right: number[];
    readonly padding: number;
    /** Clearance to the closing barline; negative where the content may cross it. */
    readonly endPadding: number;
}

interface Rod {
    readonly from: number;
    readonly to: number;
    readonly length: number;
}

export function createLane(columns: Columns, padding: number, endPadding: number): Lane {
    const count = columns.onsets.length;
    return { left: new Array<undefined>(count), right: new Array<number>(count), padding, endPadding };
}

export function occupyLane(lane: Lane, column: number, left: number, right: number): void {
    const previousLeft = lane.left[column];
    lane.left[column] = previousLeft === undefined ? left : Math.max(previousLeft, left);
    lane.right[column] = previousLeft === undefined ? right : Math.max(lane.right[column], right);
}

/** Raises the springs' minimums until no lane overlaps itself. `lead` is the room before the first column. */
export function separateLanes(springs: readonly Spring[], lanes: readonly Lane[], lead: number): void {
    const longRods: Rod[] = [];
    for (const lane of lanes) {
        let from = 0;
        let fromRight = -lead;
        for (let to = 0; to <= springs.length; to++) {
            const left = lane.left[to];
            if (left === undefined && to < springs.length) {
                continue;
            }
            const endPadding = to === springs.length ? lane.endPadding : lane.padding;
            const length = fromRight + (left === undefined ? endPadding : left + lane.padding);
            if (to === from + 1) {
                springs[from].minimum = Math.max(springs[from].minimum, length);
            } else if (to > from) {
                longRods.push({ from, to, length });
            }
            from = to;
            fromRight = lane.right[to];
        }
    }
    for (const rod of longRods) {
        applyLongRod(springs, rod);
    }
}

function applyLongRod(springs: readonly Spring[], { from, to, length }: Rod): void {
    let covered = 0;
    for (let index = from; index < to && covered < length; index++) {
        covered += springs[index].minimum;
    }
    if (covered >= length) {
        return;
    }
    const spanned = springs.slice(from, to);
    const stretch = solveStretch(spanned, length);
    for (const spring of spanned) {
        spring.minimum = getSpringLength(spring, stretch);
    }
}
