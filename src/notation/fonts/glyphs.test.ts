import { getGlyph, getGlyphPath, getGlyphViewBox, isGlyphName, transformOutline } from './glyphs';

test('places a glyph with one absolute move followed by relative commands', () => {
    expect(getGlyphPath('gClef', 2, 3)).toMatch(/^M500 750m[^A-Z]+$/);
});

test('gives a view box that fits a notehead of one staff space', () => {
    expect(getGlyphViewBox('noteheadBlack')).toBe('0 -125 295 250');
});

test('scales metrics and outline together', () => {
    expect(getGlyph('noteheadBlack', 0.5).right).toBeCloseTo(0.59);
    expect(getGlyph('noteheadBlack', 0.5).outline).toMatch(/^m48.5 62.5 /);
});

test('keeps every coordinate under the identity transform', () => {
    const listNumbers = (outline) => outline.match(/-?\d+/g).map(Number);
    expect(listNumbers(transformOutline('gClef', [1, 0, 0, 1]))).toEqual(listNumbers(getGlyph('gClef').outline));
});

test('does not take an inherited property for a glyph name', () => {
    expect(['segno', 'constructor'].map(isGlyphName)).toEqual([true, false]);
});
