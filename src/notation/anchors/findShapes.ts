import type { AnnotatedSystem } from './annotatedSystem';
import { getDistanceToBox, getDistanceToLine, type Point } from './geometry';
import { convertToSystemPoint, type PlacedSystem } from './hitTest';
import type { AnnotationShape } from './shapes';

function getDistanceToShape(point: Point, shape: AnnotationShape): number {
    if (shape.kind !== 'stroke') {
        return getDistanceToBox(point, shape.box);
    }
    const distances = shape.points.map((end, index) => getDistanceToLine(point, shape.points[index - 1] ?? end, end));
    return Math.min(...distances) - shape.width / 2;
}

/** The shapes within `radiusPx` of a point, nearest first. Highlights come last, since the others lie on them. */
export function findShapesNear(
    systems: readonly (AnnotatedSystem & PlacedSystem)[],
    pointPx: Point,
    radiusPx: number,
): AnnotationShape[] {
    const matches = systems.flatMap((placedSystem) => {
        const point = convertToSystemPoint(placedSystem, pointPx);
        const { staffSpacePx } = placedSystem.system;
        return placedSystem.shapes
            .filter((shape) => getDistanceToBox(point, shape.box) * staffSpacePx <= radiusPx)
            .map((shape) => ({ shape, distancePx: getDistanceToShape(point, shape) * staffSpacePx }))
            .filter(({ distancePx }) => distancePx <= radiusPx);
    });
    const getRank = (shape: AnnotationShape): number => (shape.kind === 'highlight' ? 1 : 0);
    return matches
        .sort((first, second) => getRank(first.shape) - getRank(second.shape) || first.distancePx - second.distancePx)
        .map(({ shape }) => shape);
}
