import { breakSystems } from './breakSystems';

const options = { firstWidth: 40, width: 40 };

function createSlots(count, overrides = {}) {
    const slot = { systemStart: 0, inlineStart: 0, minimum: 9, ideal: 10, end: 0, courtesy: 0, endsSection: false };
    return Array.from({ length: count }, (_, index) => ({ ...slot, ...overrides[index] }));
}

test('balances systems rather than leaving one measure alone', () => {
    expect(breakSystems(createSlots(9), options)).toEqual([0, 3, 6]);
});

test('gives a measure that fits no system one of its own', () => {
    expect(breakSystems(createSlots(5, { 2: { minimum: 90, ideal: 90 } }), options)).toEqual([0, 2, 3]);
});

test('counts a courtesy signature only at the end of a system', () => {
    expect(breakSystems(createSlots(8, { 1: { courtesy: 8 } }), options)).toEqual([0, 4]);
    expect(breakSystems(createSlots(8, { 3: { courtesy: 8 } }), options)).not.toContain(4);
});

test.each([3, 4])('prefers the break at a double bar after measure %d', (measure) => {
    expect(breakSystems(createSlots(7, { [measure - 1]: { endsSection: true } }), options)).toEqual([0, measure]);
});
