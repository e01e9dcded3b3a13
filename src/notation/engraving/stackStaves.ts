import type { StaffCanvas } from './staffCanvas';

const INK_CLEARANCE = 0.8;
const MIN_STAFF_GAP = 4.5;

/** Sets each staff as close below the previous one as their skylines allow. */
export function stackStaves(staves: readonly StaffCanvas[]): void {
    for (let index = 1; index < staves.length; index++) {
        const upper = staves[index - 1];
        const lower = staves[index];
        const minDistance = upper.barlineBottom + MIN_STAFF_GAP - lower.barlineTop;
        lower.y = upper.y + Math.max(minDistance, upper.skyline.findTouchingDistance(lower.skyline) + INK_CLEARANCE);
    }
}
