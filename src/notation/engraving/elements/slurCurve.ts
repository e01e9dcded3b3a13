import type { Side } from '../../layout/staffGeometry';
import { type Curve, getBulge } from './curves';
import type { Point } from './lines';

const MIN_HEIGHT = 0.35;
const HEIGHT_PER_LENGTH = 0.085;
const MAX_NATURAL_HEIGHT = 1.7;
// To clear notes, a slur bulges up to these limits before its ends leave their notes.
const MAX_HEIGHT_PER_LENGTH = 0.2;
const MAX_HEIGHT = 4;
// Obstacles nearer to an end than this fraction of the length would demand absurd heights, so they lift the end.
const END_ZONE = 0.08;
// A skewed slur has to end this much nearer to its notes than a symmetric one, for a skew of 1.
const SKEW_COST = 0.5;

export interface SlurStyle {
    readonly maxSlope: number;
    /** Raises the limit on the bulge by this fraction of the vertical distance between the ends. */
    readonly heightPerRise: number;
    /** Tried when the symmetric curve leaves its notes. */
    readonly skews: readonly number[];
}

export const STAFF_SLUR: SlurStyle = { maxSlope: 0.9, heightPerRise: 0, skews: [-0.6, 0.6] };
export const CROSS_STAFF_SLUR: SlurStyle = { maxSlope: 2.5, heightPerRise: 0.45, skews: [-1, -0.5, 0.5, 1] };

export interface SlurRequest {
    readonly from: Point;
    readonly to: Point;
    readonly side: Side;
    readonly obstacles: readonly Point[];
    readonly style: SlurStyle;
}

function fitSkewedSlur({ from, to, side, obstacles, style }: SlurRequest, skew: number): Curve {
    const length = Math.max(0, to.x - from.x);
    // Distances towards `side`.
    let start = Math.max(side * from.y, side * to.y - length * style.maxSlope);
    let end = Math.max(side * to.y, side * from.y - length * style.maxSlope);
    let height = Math.min(MAX_NATURAL_HEIGHT, MIN_HEIGHT + length * HEIGHT_PER_LENGTH);
    const maxHeight =
        Math.min(MAX_HEIGHT, MIN_HEIGHT + length * MAX_HEIGHT_PER_LENGTH) + Math.abs(end - start) * style.heightPerRise;
    const inner = obstacles.filter(({ x }) => x > from.x && x < to.x);
    for (const { x, y } of inner) {
        const progress = (x - from.x) / length;
        if (progress > END_ZONE && progress < 1 - END_ZONE) {
            const neededHeight = (side * y - start - (end - start) * progress) / getBulge(progress, skew);
            height = Math.max(height, Math.min(maxHeight, neededHeight));
        }
    }
    for (const { x, y } of inner) {
        const progress = (x - from.x) / length;
        const deficit = side * y - start - (end - start) * progress - height * getBulge(progress, skew);
        if (deficit > 0) {
            // The smallest movement of the two ends that makes up the deficit.
            const lift = deficit / ((1 - progress) ** 2 + progress ** 2);
            start += lift * (1 - progress);
            end += lift * progress;
        }
    }
    return { from: { x: from.x, y: side * start }, to: { x: to.x, y: side * end }, side, height, skew };
}

function computeCost({ from, to }: SlurRequest, curve: Curve): number {
    return Math.abs(curve.from.y - from.y) + Math.abs(curve.to.y - to.y) + Math.abs(curve.skew ?? 0) * SKEW_COST;
}

/** The flattest pleasing curve between two points that passes outside every obstacle. */
export function fitSlur(request: SlurRequest): Curve {
    let best = fitSkewedSlur(request, 0);
    for (const skew of computeCost(request, best) > SKEW_COST ? request.style.skews : []) {
        const candidate = fitSkewedSlur(request, skew);
        best = computeCost(request, candidate) < computeCost(request, best) ? candidate : best;
    }
    return best;
}

export function getSlurY({ from, to, side, height, skew = 0 }: Curve, x: number): number {
    const progress = x <= from.x ? 0 : x >= to.x ? 1 : (x - from.x) / (to.x - from.x);
    return from.y + (to.y - from.y) * progress + side * height * getBulge(progress, skew);
}
