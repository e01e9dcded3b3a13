import { findLabelPosition, listUniqueLabels } from './measureLabels';

const LABELS = listUniqueLabels(['0', '1', '2', '2a', '1', '2'].map((label) => ({ label })));

test.each([
    ['0', 1],
    ['2', 3],
    [' 2A ', 4],
    ['2(2)', 6],
    ['3', null],
])('finds the typed measure "%s" at position %s', (text, expectedPosition) => {
    expect(findLabelPosition(LABELS, text)).toBe(expectedPosition);
});
