import type { StaffCanvas } from './staffCanvas';

const INK_CLEARANCE = 1;
const MIN_STAFF_GAP = 4.5;

/** The least distance between the top lines of two staves that their skylines allow. */
export function findStaffDistance(upper: StaffCanvas, lower: StaffCanvas): number {
    const minDistance = upper.barlineBottom + MIN_STAFF_GAP - lower.barlineTop;
    return upper.skyline.findTouchingDistance(lower.skyline, minDistance - INK_CLEARANCE) + INK_CLEARANCE;
}

export function stackStaves(staves: readonly StaffCanvas[]): void {
    for (let index = 1; index < staves.length; index++) {
        staves[index].y = staves[index - 1].y + findStaffDistance(staves[index - 1], staves[index]);
    }
}
