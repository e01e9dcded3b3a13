import { ABOVE, type Side } from '../layout/staffGeometry';

const BINS_PER_SPACE = 2;

/** The highest and lowest ink of a staff at each x, in narrow bins. Whatever is placed outside it overlaps nothing. */
export class Skyline {
    private readonly tops: Float32Array;
    private readonly bottoms: Float32Array;
    top: number;
    bottom: number;

    constructor(
        width: number,
        private readonly staffTop: number,
        private readonly staffBottom: number,
    ) {
        const binCount = Math.ceil(width * BINS_PER_SPACE) + 1;
        this.tops = new Float32Array(binCount).fill(staffTop);
        this.bottoms = new Float32Array(binCount).fill(staffBottom);
        this.top = staffTop;
        this.bottom = staffBottom;
    }

    add(left: number, right: number, top: number, bottom: number): void {
        if (top >= this.staffTop && bottom <= this.staffBottom) {
            return;
        }
        const { tops, bottoms } = this;
        const lastBin = Math.min(tops.length - 1, right * BINS_PER_SPACE);
        for (let bin = left > 0 ? (left * BINS_PER_SPACE) | 0 : 0; bin <= lastBin; bin++) {
            if (top < tops[bin]) {
                tops[bin] = top;
            }
            if (bottom > bottoms[bin]) {
                bottoms[bin] = bottom;
            }
        }
        this.top = top < this.top ? top : this.top;
        this.bottom = bottom > this.bottom ? bottom : this.bottom;
    }

    getStaffEdge(side: Side): number {
        return side === ABOVE ? this.staffTop : this.staffBottom;
    }

    /** The y of the outermost ink on `side` between two x coordinates. */
    findEdge(side: Side, left: number, right: number): number {
        const edges = side === ABOVE ? this.tops : this.bottoms;
        const lastBin = Math.min(edges.length - 1, right * BINS_PER_SPACE);
        let edge = this.getStaffEdge(side);
        for (let bin = left > 0 ? (left * BINS_PER_SPACE) | 0 : 0; bin <= lastBin; bin++) {
            if (side * edges[bin] > side * edge) {
                edge = edges[bin];
            }
        }
        return edge;
    }

    /** The distance between the two staves' origins at which they would just touch, allowing a bin to either side. */
    findTouchingDistance(lower: Skyline): number {
        const { bottoms } = this;
        let distance = 0;
        for (let bin = 1; bin < bottoms.length - 1; bin++) {
            const reach = Math.max(bottoms[bin - 1], bottoms[bin], bottoms[bin + 1]) - lower.tops[bin];
            distance = reach > distance ? reach : distance;
        }
        return distance;
    }
}
