import { ABOVE, type Side } from '../layout/staffGeometry';

const BINS_PER_SPACE = 2;

/** The highest and lowest ink of a staff at each x, in narrow bins. Whatever is placed outside it overlaps nothing. */
export class Skyline {
    private readonly tops: Float32Array;
    private readonly bottoms: Float32Array;
    private readonly lastBin: number;
    top: number;
    bottom: number;

    constructor(
        width: number,
        private readonly staffTop: number,
        private readonly staffBottom: number,
    ) {
        const binCount = Math.ceil(width * BINS_PER_SPACE) + 1;
        this.lastBin = binCount - 1;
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
        const lastBin = Math.min(this.lastBin, right * BINS_PER_SPACE) | 0;
        const firstBin = left > 0 ? (left * BINS_PER_SPACE) | 0 : 0;
        if (top < this.staffTop) {
            for (let bin = firstBin; bin <= lastBin; bin++) {
                if (top < tops[bin]) {
                    tops[bin] = top;
                }
            }
            this.top = top < this.top ? top : this.top;
        }
        if (bottom > this.staffBottom) {
            for (let bin = firstBin; bin <= lastBin; bin++) {
                if (bottom > bottoms[bin]) {
                    bottoms[bin] = bottom;
                }
            }
            this.bottom = bottom > this.bottom ? bottom : this.bottom;
        }
    }

    getStaffEdge(side: Side): number {
        return side === ABOVE ? this.staffTop : this.staffBottom;
    }

    /** The y of the outermost ink on `side` between two x coordinates. */
    findEdge(side: Side, left: number, right: number): number {
        const edges = side === ABOVE ? this.tops : this.bottoms;
        const lastBin = Math.min(this.lastBin, right * BINS_PER_SPACE) | 0;
        let edge = this.getStaffEdge(side);
        for (let bin = left > 0 ? (left * BINS_PER_SPACE) | 0 : 0; bin <= lastBin; bin++) {
            if (side * edges[bin] > side * edge) {
                edge = edges[bin];
            }
        }
        return edge;
    }

    /** The distance, `minDistance` or more, between two staves' origins at which their ink would just touch. */
    findTouchingDistance(lower: Skyline, minDistance: number): number {
        const { bottoms } = this;
        const { tops, top: highestTop } = lower;
        let distance = minDistance;
        for (let bin = 1; bin < this.lastBin && this.bottom - highestTop > distance; bin++) {
            if (bottoms[bin] - highestTop > distance) {
                distance = Math.max(distance, bottoms[bin] - Math.min(tops[bin - 1], tops[bin], tops[bin + 1]));
            }
        }
        return distance;
    }
}
