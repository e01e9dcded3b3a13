import { findMeasureByName } from './findMeasure';

const header = {
    measures: ['0', '1', '2', '2a', '3', '1', '2', '3'].map((label) => ({ label })),
    rehearsalMarks: [{ text: 'A', position: 5 }],
};

test.each([
    ['a pickup', '0', 1],
    ['a number after a pickup', '2', 3],
    ['a lettered measure in another case', ' 2A ', 4],
    ['a rehearsal mark', 'a', 5],
    ['nothing for an unknown name', '9', null],
])('finds %s', (_description, name, expectedPosition) => {
    expect(findMeasureByName(header, name, 1)).toBe(expectedPosition);
});

test('prefers the movement being read when numbers repeat', () => {
    expect(findMeasureByName(header, '2', 5)).toBe(3);
    expect(findMeasureByName(header, '2', 8)).toBe(7);
});
