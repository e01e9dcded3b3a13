import { ABOVE, BELOW } from '../layout/staffGeometry';
import { Skyline } from './skyline';

function createSkyline(...boxes: [left: number, right: number, top: number, bottom: number][]) {
    const skyline = new Skyline(20, 0, 4);
    boxes.forEach((box) => skyline.add(...box));
    return skyline;
}

test('finds the outermost ink on each side within a range', () => {
    const skyline = createSkyline([2, 3, -1, 5], [4, 5, -2, 4], [10, 11, -6, 9]);
    expect([skyline.findEdge(ABOVE, 1, 6), skyline.findEdge(BELOW, 1, 6)]).toEqual([-2, 5]);
});

test('gives the edges of the staff where there is no ink', () => {
    const skyline = createSkyline([10, 11, -6, 9]);
    expect([skyline.findEdge(ABOVE, 1, 6), skyline.findEdge(BELOW, 1, 6)]).toEqual([0, 4]);
});

test('records a box that reaches past both ends of the staff', () => {
    const skyline = createSkyline([-5, Infinity, -3, 0]);
    expect([skyline.findEdge(ABOVE, -1, 0), skyline.findEdge(ABOVE, 20, 25)]).toEqual([-3, -3]);
});

test('lets the ink of two staves interlock where it is not at the same x', () => {
    const upper = createSkyline([2, 3, 4, 10], [14, 15, 4, 8]);
    const lower = createSkyline([8, 9, -7, 0], [14, 15, -4, 0]);
    expect(upper.findTouchingDistance(lower, 8)).toBe(12);
});
