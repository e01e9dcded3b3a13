import type { Placement, StaffState } from '../model';

/** A vertical direction as the sign of y, which points down. Used for stems and for sides of a staff. */
export type Side = -1 | 1;
export const ABOVE = -1;
export const BELOW = 1;
export const SIDES: readonly Side[] = [ABOVE, BELOW];

/** In staff spaces from the top line. */
export interface StaffGeometry {
    readonly lineCount: number;
    readonly lineSpacing: number;
    readonly height: number;
    readonly middle: number;
    readonly isTablature: boolean;
}

const STANDARD_STAFF: StaffGeometry = { lineCount: 5, lineSpacing: 1, height: 4, middle: 2, isTablature: false };
const TABLATURE_LINE_SPACING = 1.4;

export function getStaffGeometry({ clef, lineCount = 5 }: StaffState): StaffGeometry {
    const isTablature = clef.sign === 'TAB';
    if (lineCount === 5 && !isTablature) {
        return STANDARD_STAFF;
    }
    const lineSpacing = isTablature ? TABLATURE_LINE_SPACING : 1;
    const height = Math.max(0, lineCount - 1) * lineSpacing;
    return { lineCount, lineSpacing, height, middle: height / 2, isTablature };
}

export function getOppositeSide(side: Side): Side {
    return side === ABOVE ? BELOW : ABOVE;
}

export function toSide(placement: Placement | undefined): Side | undefined {
    return placement && (placement === 'above' ? ABOVE : BELOW);
}

/** Whichever of two y coordinates is further towards `side`. */
export function getOutermost(side: Side, first: number, second: number): number {
    return side === ABOVE ? Math.min(first, second) : Math.max(first, second);
}
