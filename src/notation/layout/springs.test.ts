import { solveStretch, sumSpringLengths } from './springs';

const springs = [
    { ideal: 2, minimum: 1 },
    { ideal: 2, minimum: 6 },
    { ideal: 4, minimum: 2 },
];

test.each([9, 12, 24, 100])('finds the stretch that fills a length of %d', (length) => {
    expect(sumSpringLengths(springs, solveStretch(springs, length))).toBeCloseTo(length);
});

test('leaves every spring at its minimum when the length is too short', () => {
    expect(sumSpringLengths(springs, solveStretch(springs, 3))).toBe(9);
});
