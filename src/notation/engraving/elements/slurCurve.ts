import type { Side } from '../../layout/staffGeometry';
import { type Curve, getBulge } from './curves';
import type { Point } from './lines';

const MIN_HEIGHT = 0.35;
const HEIGHT_PER_LENGTH = 0.085;
const MAX_NATURAL_HEIGHT = 1.7;
// To clear notes, a slur bulges up to these limits before its ends leave their notes.
const MAX_HEIGHT_PER_LENGTH = 0.2;
const MAX_HEIGHT = 3;
const MAX_SLOPE = 0.9;
// Obstacles nearer to an end than this fraction of the length would demand absurd heights, so they lift the end.
const END_ZONE = 0.08;

/** The flattest pleasing curve between two points that passes outside every obstacle. */
export function fitSlur(from: Point, to: Point, side: Side, obstacles: readonly Point[]): Curve {
    const length = Math.max(0, to.x - from.x);
    // Distances towards `side`.
    let start = Math.max(side * from.y, side * to.y - length * MAX_SLOPE);
    let end = Math.max(side * to.y, side * from.y - length * MAX_SLOPE);
    let height = Math.min(MAX_NATURAL_HEIGHT, MIN_HEIGHT + length * HEIGHT_PER_LENGTH);
    const maxHeight = Math.min(MAX_HEIGHT, MIN_HEIGHT + length * MAX_HEIGHT_PER_LENGTH);
    const inner = obstacles.filter(({ x }) => x > from.x && x < to.x);
    for (const { x, y } of inner) {
        const progress = (x - from.x) / length;
        if (progress > END_ZONE && progress < 1 - END_ZONE) {
            const neededHeight = (side * y - start - (end - start) * progress) / getBulge(progress);
            height = Math.max(height, Math.min(maxHeight, neededHeight));
        }
    }
    for (const { x, y } of inner) {
        const progress = (x - from.x) / length;
        const deficit = side * y - start - (end - start) * progress - height * getBulge(progress);
        if (deficit > 0) {
            // The smallest movement of the two ends that makes up the deficit.
            const lift = deficit / ((1 - progress) ** 2 + progress ** 2);
            start += lift * (1 - progress);
            end += lift * progress;
        }
    }
    return { from: { x: from.x, y: side * start }, to: { x: to.x, y: side * end }, side, height };
}

export function getSlurY({ from, to, side, height }: Curve, x: number): number {
    const progress = x <= from.x ? 0 : x >= to.x ? 1 : (x - from.x) / (to.x - from.x);
    return from.y + (to.y - from.y) * progress + side * height * getBulge(progress);
}
