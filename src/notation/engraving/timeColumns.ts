import type { MeasureBounds } from './engravedSystem';

/** The x of a point in a measure's time (0 to 1), piecewise linear between its note columns. */
export function findTimeX(measure: MeasureBounds, timeFraction: number): number {
    let previous = { timeFraction: 0, x: measure.left };
    for (let index = 0; index <= measure.columns.length; index++) {
        const column = measure.columns[index] ?? { timeFraction: 1, x: measure.right };
        if (timeFraction <= column.timeFraction) {
            const span = column.timeFraction - previous.timeFraction;
            const progress = span > 0 ? (timeFraction - previous.timeFraction) / span : 1;
            return previous.x + (column.x - previous.x) * progress;
        }
        previous = column;
    }
    return measure.right;
}
