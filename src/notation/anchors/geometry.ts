import type { Box } from '../engraving/engravedSystem';

export interface Point {
    readonly x: number;
    readonly y: number;
}

export function clamp(value: number, minimum: number, maximum: number): number {
    return Math.min(Math.max(value, minimum), maximum);
}

/** The first of the `items` with the lowest cost. `items` must not be empty. */
export function findMinimum<Item>(items: readonly Item[], getCost: (item: Item) => number): Item {
    return items.reduce((best, item) => (getCost(item) < getCost(best) ? item : best));
}

export function getDistanceToInterval(value: number, start: number, end: number): number {
    return Math.abs(value - clamp(value, start, end));
}

export function getBoxCenter(box: Box): Point {
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export function getDistanceToBox(point: Point, box: Box): number {
    return Math.hypot(
        getDistanceToInterval(point.x, box.x, box.x + box.width),
        getDistanceToInterval(point.y, box.y, box.y + box.height),
    );
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
    return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export function getDistanceToLine(point: Point, start: Point, end: Point): number {
    const deltaX = end.x - start.x;
    const deltaY = end.y - start.y;
    const squaredLength = deltaX ** 2 + deltaY ** 2;
    const projection =
        squaredLength === 0 ? 0 : ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / squaredLength;
    const nearest = interpolatePoint(start, end, clamp(projection, 0, 1));
    return Math.hypot(point.x - nearest.x, point.y - nearest.y);
}

export function getBoundingBox(points: readonly Point[]): Box {
    let left = Infinity;
    let right = -Infinity;
    let top = Infinity;
    let bottom = -Infinity;
    for (const { x, y } of points) {
        left = Math.min(left, x);
        right = Math.max(right, x);
        top = Math.min(top, y);
        bottom = Math.max(bottom, y);
    }
    return { x: left, y: top, width: right - left, height: bottom - top };
}

export function mergeBoxes(boxes: readonly Box[]): Box {
    return getBoundingBox(boxes.flatMap((box) => [box, { x: box.x + box.width, y: box.y + box.height }]));
}

export function expandBox(box: Box, marginX: number, marginY: number = marginX): Box {
    return { x: box.x - marginX, y: box.y - marginY, width: box.width + 2 * marginX, height: box.height + 2 * marginY };
}

export function roundToDecimals(value: number, decimalCount: number): number {
    // Adding 0 turns -0 into 0, which survives a JSON round trip.
    return Math.round(value * 10 ** decimalCount) / 10 ** decimalCount + 0;
}
