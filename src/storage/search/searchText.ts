export interface TextToken {
    /** The folded form that the index holds. */
    readonly term: string;
    /** UTF-16 offsets in the original text; `end` is exclusive. */
    readonly start: number;
    readonly end: number;
}

// Thai, kana, Han and Hangul. These scripts do not mark every word boundary, so each character is a token.
const UNSPACED_CHARACTERS =
    '\\u0E01-\\u0E30\\u3005\\u3041-\\u3096\\u30A1-\\u30FA\\u30FC\\u3400-\\u9FFF\\uAC00-\\uD7AF\\uF900-\\uFAFF\\uFF66-\\uFF9D\\u{20000}-\\u{3FFFF}';
const TOKEN_PATTERN = new RegExp(
    `[${UNSPACED_CHARACTERS}][\\p{M}\\uFF9E\\uFF9F]*|(?:(?![${UNSPACED_CHARACTERS}])[\\p{L}\\p{N}\\p{M}])+`,
    'gu',
);
const NON_ASCII_PATTERN = /[^\s -~]/;
// Latin, Greek and Cyrillic accents, then Hebrew and Arabic vowel points.
const DIACRITIC_PATTERN = /[\u0300-\u036F\u0591-\u05BD\u05BF\u05C1\u05C2\u064B-\u0652]/g;
const KATAKANA_PATTERN = /[\u30A1-\u30F6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Letters that Unicode does not decompose but that people type without their stroke or ligature. */
const LETTER_REPLACEMENTS: Readonly<Record<string, string>> = {
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    ł: 'l',
    đ: 'd',
    ð: 'd',
    þ: 'th',
    ı: 'i',
    ς: 'σ',
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Removes differences of case, accents, character width and kana script. */
export function foldText(text: string): string {
    if (!NON_ASCII_PATTERN.test(text)) {
        return text.toLowerCase();
    }
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(DIACRITIC_PATTERN, '')
        .normalize('NFC')
        .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter])
        .replace(KATAKANA_PATTERN, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET));
}

export function listTerms(text: string): string[] {
    return foldText(text).match(TOKEN_PATTERN) ?? [];
}

export function tokenizeText(text: string): TextToken[] {
    return Array.from(text.matchAll(TOKEN_PATTERN), (match) => ({
        term: foldText(match[0]),
        start: match.index,
        end: match.index + match[0].length,
    }));
}

/** One phrase per whitespace-separated word of `query`. A score matches when it has every phrase. */
export function parseQuery(query: string): string[][] {
    return query
        .split(/\s+/)
        .map(listTerms)
        .filter((phrase) => phrase.length > 0);
}
