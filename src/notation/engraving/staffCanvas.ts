import type { StaffGeometry } from '../layout/staffGeometry';
import { Canvas } from './canvas';
import type { Curve } from './elements/curves';
import type { Box, ElementKind } from './engravedSystem';
import { Skyline } from './skyline';

// A staff of few lines keeps the room of a taller one, for its clef, rests and barlines.
const MIN_HALF_HEIGHT = 1;

/** A box in the coordinates of its staff. */
export interface DrawnElement extends Box {
    readonly kind: ElementKind;
    readonly measure: number;
    readonly noteIndex?: number;
    readonly onset?: number;
    readonly verse?: number;
    readonly text?: string;
    readonly annotationId?: string;
}

/** An interruption of a tablature string for a fret number. */
export interface LineGap {
    readonly left: number;
    readonly right: number;
    readonly y: number;
}

/** One staff of a system, with y measured from its top line. */
export class StaffCanvas extends Canvas {
    readonly elements: DrawnElement[] = [];
    readonly lineGaps: LineGap[] = [];
    /** The ties and slurs so far, which longer slurs have to clear. */
    readonly curves: Curve[] = [];
    /** Words and dynamics, which interrupt the barlines between staves. */
    readonly textBoxes: Box[] = [];
    /** The x of each stem or arpeggio that runs on to the staff above, and to the staff below. */
    readonly crossingsAbove: number[] = [];
    readonly crossingsBelow: number[] = [];
    /** The ends of a barline. */
    readonly barlineTop: number;
    readonly barlineBottom: number;
    /** The top line's distance from the first staff's, set when the staves are stacked. */
    y = 0;

    constructor(
        readonly partId: string,
        readonly staffIndex: number,
        /** Index among all selected staves, hidden ones included. */
        readonly selectedIndex: number,
        readonly geometry: StaffGeometry,
        width: number,
    ) {
        const top = Math.min(0, geometry.middle - MIN_HALF_HEIGHT);
        super(new Skyline(width, top, geometry.height - top));
        this.barlineTop = top;
        this.barlineBottom = geometry.height - top;
    }

    /** Records a vertical line between this staff and `other`, which words and dynamics have to avoid. */
    addCrossing(other: StaffCanvas, x: number): void {
        const [upper, lower] = this.staffIndex < other.staffIndex ? [this, other] : [other, this];
        upper.crossingsBelow.push(x);
        lower.crossingsAbove.push(x);
    }
}
