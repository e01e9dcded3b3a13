import { formatContents, formatLastOpened } from './libraryText';

test.each([
    [null, 'Not opened yet'],
    [new Date(2027, 0, 10, 0, 5), 'Today'],
    [new Date(2027, 0, 9, 23, 55), 'Yesterday'],
    [new Date(2027, 0, 3), '3 Jan'],
    [new Date(2026, 11, 12), '12 Dec 2026'],
])('formats the opening time %s as %s', (openedAt, expected) => {
    expect(formatLastOpened(openedAt?.toISOString() ?? null, new Date(2027, 0, 10, 9))).toBe(expected);
});

test.each([
    [0, 0, 'Empty'],
    [0, 1, '1 score'],
    [2, 1200, '2 folders · 1,200 scores'],
])('formats %i folders and %i scores as %s', (folderCount, scoreCount, expected) => {
    expect(formatContents(folderCount, scoreCount)).toBe(expected);
});
