import { findLyricMatch, highlightMatches, type TextSegment } from './searchMatches';

function formatSegments(segments: readonly TextSegment[]) {
    return segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
}

test.each([
    ['Antonín Dvořák', 'dvorak', 'Antonín [Dvořák]'],
    ['Minuet in G minor', 'min', '[Minuet] in G [minor]'],
    ['Saint-Saëns', 'saint-saens saens', '[Saint-Saëns]'],
    ['荒城の月', '城の', '荒[城の]月'],
    ['Deep River', 'sea', 'Deep River'],
])('highlights %s for %s', (text, query, expected) => {
    expect(formatSegments(highlightMatches(text, query))).toBe(expected);
});

test('cuts an excerpt around the lyric match', () => {
    const lyrics =
        'Oh Shenandoah, I long to hear you,\nAway, you rolling river. Oh Shenandoah, I long to hear you, away, I’m bound';
    expect(formatSegments(findLyricMatch(lyrics, 'riv').excerpt)).toBe(
        '…Away, you rolling [river]. Oh Shenandoah, I long to hear you, away…',
    );
});

test('prefers the whole query as a phrase to an earlier single word', () => {
    expect(findLyricMatch('gute Ruh, gute Nacht', 'gute nacht').matchedText).toBe('gute Nacht');
});

test('falls back to the word of the query that the lyrics hold', () => {
    expect(findLyricMatch('mit Näglein besteckt', 'wiegenlied naglein').matchedText).toBe('Näglein');
});
