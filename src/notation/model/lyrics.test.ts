import { parseVoice } from '../../../test/fixtures/scores';
import { findLyricMeasure } from './lyrics';

const score = parseVoice('C4:2 C4 | C4 C4 | C4 C4 | C4 C4', {
    lyrics: ['the driv- er saw, the riv- er flow', 'là- bas Ré- veil- le toi mon cœur'],
});

function splitTerms(text) {
    return text.toLowerCase().match(/\p{L}+/gu) ?? [];
}

test.each([
    ['a word from its start, across a barline', 'river', 3],
    ['a prefix', 'flo', 4],
    ['a whole phrase rather than its first word', 'the river', 3],
    ['a phrase across punctuation', 'saw the', 2],
    ['a later verse, as the splitter normalizes it', 'réveille', 2],
    ['one word of a phrase that does not occur', 'mountain river', 3],
    ['nothing for an absent word', 'mountain', null],
    ['nothing for punctuation alone', '(*', null],
])('finds %s', (_, query, position) => {
    expect(findLyricMeasure(score, query, splitTerms)).toBe(position);
});
