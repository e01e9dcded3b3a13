import { measureText, wrapText } from './textMetrics';

test('measures with the widths of the chosen font', () => {
    expect(measureText('WWW', 'serif', 10)).toBeGreaterThan(2 * measureText('iii', 'serif', 10));
    expect(measureText('river', 'serif', 20)).toBeCloseTo(2 * measureText('river', 'serif', 10));
});

test('allows a full em for each CJK character', () => {
    expect(measureText('越後獅子', 'serif', 10)).toBeGreaterThanOrEqual(40);
});

test('gives a combining accent no width', () => {
    expect(measureText('e\u0301', 'serif', 10)).toBe(measureText('e', 'serif', 10));
});

test('wraps at spaces and newlines', () => {
    const maxWidth = measureText('one two', 'serif', 10) + 0.1;
    expect(wrapText('one two three\nfour', 'serif', 10, maxWidth)).toEqual(['one two', 'three', 'four']);
});

test('breaks a word that is wider than the line without losing a character', () => {
    const lines = wrapText('Donaudampfschifffahrt', 'serif', 10, 30);
    expect(lines.join('')).toBe('Donaudampfschifffahrt');
    expect(Math.max(...lines.map((line) => measureText(line, 'serif', 10)))).toBeLessThanOrEqual(30);
});
