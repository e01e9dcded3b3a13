import { ABOVE, type Side } from '../layout/staffGeometry';

const BINS_PER_SPACE = 2;

/** The highest and lowest ink of a staff at each x, in narrow bins. Whatever is placed outside it overlaps nothing. */
export class Skyline {
    private readonly tops: Float32Array;
    private readonly bottoms: Float32Array;
    private readonly lastBin: number;
    /** The x at which the last bin starts. */
    private readonly right: number;
    top: number;
    bottom: number;

    constructor(
        width: number,
        private readonly staffTop: number,
        private readonly staffBottom: number,
    ) {
        const binCount = Math.ceil(width * BINS_PER_SPACE) + 1;
        this.lastBin = binCount - 1;
        this.right = this.lastBin / BINS_PER_SPACE;
        this.tops = new Float32Array(binCount).fill(staffTop);
        this.bottoms = new Float32Array(binCount).fill(staffBottom);
        this.top = staffTop;
        this.bottom = staffBottom;
    }

    add(left: number, right: number, top: number, bottom: number): void {
        const isAbove = top < this.staffTop;
        const isBelow = bottom > this.staffBottom;
        if (!isAbove && !isBelow) {
            return;
        }
        const firstBin = left > 0 ? (left * BINS_PER_SPACE) | 0 : 0;
        const lastBin = right < this.right ? (right * BINS_PER_SPACE) | 0 : this.lastBin;
        if (isAbove) {
            const { tops } = this;
            for (let bin = firstBin; bin <= lastBin; bin++) {
                if (top < tops[bin]) {
                    tops[bin] = top;
                }
            }
            if (top < this.top) {
                this.top = top;
            }
        }
        if (isBelow) {
            const { bottoms } = this;
            for (let bin = firstBin; bin <= lastBin; bin++) {
                if (bottom > bottoms[bin]) {
                    bottoms[bin] = bottom;
                }
            }
            if (bottom > this.bottom) {
                this.bottom = bottom;
            }
        }
    }

    getStaffEdge(side: Side): number {
        return side === ABOVE ? this.staffTop : this.staffBottom;
    }

    /** The y of the outermost ink on `side` between two x coordinates. */
    findEdge(side: Side, left: number, right: number): number {
        const firstBin = left > 0 ? (left * BINS_PER_SPACE) | 0 : 0;
        const lastBin = right < this.right ? (right * BINS_PER_SPACE) | 0 : this.lastBin;
        const edges = side === ABOVE ? this.tops : this.bottoms;
        // The distance outwards, so that one comparison serves both sides.
        let reach = side * this.getStaffEdge(side);
        for (let bin = firstBin; bin <= lastBin; bin++) {
            if (side * edges[bin] > reach) {
                reach = side * edges[bin];
            }
        }
        return side * reach;
    }

    /** The distance, `minDistance` or more, between two staves' origins at which their ink would just touch. */
    findTouchingDistance(lower: Skyline, minDistance: number): number {
        const { bottoms, lastBin } = this;
        const { tops, top: highestTop } = lower;
        let distance = minDistance;
        // Ink that ends above this y cannot increase the distance.
        let minBottom = distance + highestTop;
        if (this.bottom <= minBottom) {
            return distance;
        }
        for (let bin = 1; bin < lastBin; bin++) {
            if (bottoms[bin] > minBottom) {
                distance = Math.max(distance, bottoms[bin] - Math.min(tops[bin - 1], tops[bin], tops[bin + 1]));
                minBottom = distance + highestTop;
            }
        }
        return distance;
    }
}
