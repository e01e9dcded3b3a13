import { findTimeX } from './timeColumns';

const columns = [
    { timeFraction: 0, x: 12 },
    { timeFraction: 0.75, x: 18 },
];
const measure = { firstMeasure: 1, lastMeasure: 1, left: 10, right: 24, columns };

test.each([
    [0, 12],
    [0.25, 14],
    [0.75, 18],
    [0.875, 21],
    [1, 24],
])('maps time %d to x %d', (timeFraction, expectedX) => {
    expect(findTimeX(measure, timeFraction)).toBeCloseTo(expectedX);
});
