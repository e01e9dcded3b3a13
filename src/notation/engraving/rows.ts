import { ABOVE, getOutermost, type Side } from '../layout/staffGeometry';
import type { Canvas, Extent } from './canvas';

/** Something to set outside a staff, on a baseline shared with its neighbours. */
export interface RowItem extends Extent {
    draw(baseline: number): void;
}

export interface RowStyle {
    /** Neighbours further apart than this find their baselines separately. */
    readonly maxGap: number;
    /** Clearance to other ink. */
    readonly padding: number;
    /** Clearance to the staff lines. */
    readonly staffPadding: number;
}

const MIN_ITEM_GAP = 0.1;
const SIDE_CLEARANCE = 0.15;

function drawAligned(canvas: Canvas, items: readonly RowItem[], side: Side, style: RowStyle): void {
    const staffEdge = canvas.skyline.getStaffEdge(side) + side * style.staffPadding;
    let baseline = staffEdge;
    for (const { left, right, ascent, descent } of items) {
        const inkEdge = canvas.skyline.findEdge(side, left - SIDE_CLEARANCE, right + SIDE_CLEARANCE);
        const edge = getOutermost(side, staffEdge, inkEdge + side * style.padding);
        baseline = getOutermost(side, baseline, side === ABOVE ? edge - descent : edge + ascent);
    }
    for (const item of items) {
        item.draw(baseline);
        canvas.skyline.add(item.left, item.right, baseline - item.ascent, baseline + item.descent);
    }
}

/** Draws items outside the skyline, neighbours on one baseline. Items that overlap sideways go in a further row. */
export function drawRows(canvas: Canvas, items: readonly RowItem[], side: Side, style: RowStyle): void {
    if (items.length === 0) {
        return;
    }
    let pending = [...items].sort((first, second) => first.left - second.left);
    while (pending.length > 0) {
        const deferred: RowItem[] = [];
        const chains: RowItem[][] = [];
        let right = -Infinity;
        for (const item of pending) {
            if (item.left < right + MIN_ITEM_GAP) {
                deferred.push(item);
                continue;
            }
            if (chains.length === 0 || item.left > right + style.maxGap) {
                chains.push([]);
            }
            chains[chains.length - 1].push(item);
            right = item.right;
        }
        chains.forEach((chain) => drawAligned(canvas, chain, side, style));
        pending = deferred;
    }
}
