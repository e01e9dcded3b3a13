import { parseQuery, tokenizeText, type TextToken } from '../../storage/search/searchText';

export interface TextSegment {
    readonly text: string;
    readonly isMatch: boolean;
}

interface TextRange {
    readonly start: number;
    readonly end: number;
}

const EXCERPT_LEADING_TOKEN_COUNT = 3;
const EXCERPT_TRAILING_TOKEN_COUNT = 8;

/** The indexes at which `phrase` starts in `tokens`. As in the index, its last term may be a prefix. */
function findPhrase(tokens: readonly TextToken[], phrase: readonly string[]): number[] {
    const startsAt = (startIndex: number): boolean =>
        phrase.every((term, offset) => {
            const token = tokens.at(startIndex + offset);
            return offset === phrase.length - 1 ? token?.term.startsWith(term) : token?.term === term;
        });
    return [...tokens.keys()].filter(startsAt);
}

function findMatchRanges(text: string, query: string): TextRange[] {
    const tokens = tokenizeText(text);
    return parseQuery(query)
        .flatMap((phrase) =>
            findPhrase(tokens, phrase).map((index) => ({
                start: tokens[index].start,
                end: tokens[index + phrase.length - 1].end,
            })),
        )
        .sort((first, second) => first.start - second.start);
}

/** Splits `text` into the words that match `query` and the text between them. */
export function highlightMatches(text: string, query: string): TextSegment[] {
    const segments: TextSegment[] = [];
    let offset = 0;
    for (const { start, end } of findMatchRanges(text, query)) {
        if (end > offset) {
            segments.push({ text: text.slice(offset, start), isMatch: false });
            segments.push({ text: text.slice(Math.max(start, offset), end), isMatch: true });
            offset = end;
        }
    }
    segments.push({ text: text.slice(offset), isMatch: false });
    return segments.filter((segment) => segment.text !== '');
}

export function hasMatch(segments: readonly TextSegment[]): boolean {
    return segments.some((segment) => segment.isMatch);
}

export interface LyricMatch {
    readonly excerpt: readonly TextSegment[];
    /** The matched words as the lyrics spell them. */
    readonly matchedText: string;
}

/** The first occurrence of the whole query as one phrase or, failing that, of its longest word that occurs. */
export function findLyricMatch(lyricsText: string, query: string): LyricMatch | null {
    const tokens = tokenizeText(lyricsText);
    const phrases = parseQuery(query);
    const longestFirst = [...phrases].sort((first, second) => second.join('').length - first.join('').length);
    for (const phrase of phrases.length > 1 ? [phrases.flat(), ...longestFirst] : phrases) {
        const firstIndex = findPhrase(tokens, phrase).at(0);
        if (firstIndex !== undefined) {
            const lastIndex = firstIndex + phrase.length - 1;
            return {
                excerpt: highlightMatches(cutExcerpt(lyricsText, tokens, firstIndex, lastIndex), query),
                matchedText: lyricsText.slice(tokens[firstIndex].start, tokens[lastIndex].end),
            };
        }
    }
    return null;
}

function cutExcerpt(text: string, tokens: readonly TextToken[], firstIndex: number, lastIndex: number): string {
    const startIndex = Math.max(0, firstIndex - EXCERPT_LEADING_TOKEN_COUNT);
    const endIndex = Math.min(tokens.length - 1, lastIndex + EXCERPT_TRAILING_TOKEN_COUNT);
    const words = text.slice(tokens[startIndex].start, tokens[endIndex].end).replace(/\s+/g, ' ');
    return `${startIndex > 0 ? '…' : ''}${words}${endIndex < tokens.length - 1 ? '…' : ''}`;
}
