import { createTextRuns } from './textRuns';

function listRunTexts(...texts) {
    const spans = texts.map((text, index) => ({ text, font: 'serif' as const, fontSize: 2, x: index * 10, y: 0 }));
    return createTextRuns(spans, 0).map(({ text }) => text);
}

test('merges the syllables of one line into one run', () => {
    expect(listRunTexts('on', 'the')).toEqual(['onthe']);
});

test('keeps a syllable that ends in f out of the run, where it would form a ligature', () => {
    expect(listRunTexts('song', 'of', 'the')).toEqual(['songthe', 'of']);
});

test('leaves spaces out of a merged run, with one position for each other character', () => {
    const spans = ['a b', 'c'].map((text, index) => ({ text, font: 'serif', fontSize: 2, x: index * 10, y: 0 }));
    const [{ text, x }] = createTextRuns(spans, 0);
    expect([text, x.length]).toEqual(['abc', 3]);
});
