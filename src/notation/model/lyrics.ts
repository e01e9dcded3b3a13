import type { Lyric } from './notes';
import type { Score } from './score';

// Spaces and the elision undertie.
const WORD_SEPARATOR = /[\s\u203f]+/g;

export interface LyricWord {
    text: string;
    /** The measure of the word's first syllable. */
    readonly position: number;
}

function continuesWord(lyric: Lyric): boolean {
    return lyric.syllabic === 'middle' || lyric.syllabic === 'end';
}

export function leavesWordOpen(lyric: Lyric): boolean {
    return lyric.syllabic === 'begin' || lyric.syllabic === 'middle';
}

/**
 * Removes and returns the entry that `lyric` follows, from the open words of one verse by voice id. A word may pass
 * from one voice to another.
 */
export function takeOpenWord<Word>(openWords: Map<string, Word>, voiceId: string, lyric: Lyric): Word | undefined {
    const sourceId = openWords.has(voiceId) || !continuesWord(lyric) ? voiceId : ([...openWords.keys()][0] ?? voiceId);
    const word = openWords.get(sourceId);
    openWords.delete(sourceId);
    return word;
}

/** The words of each of a part's verses, with syllables joined. */
export function listLyricWords(score: Score, partIndex: number): LyricWord[][] {
    const verses = score.header.parts[partIndex].verses.map(() => ({
        words: [] as LyricWord[],
        openWords: new Map<string, LyricWord>(),
    }));

    function addSyllable(lyric: Lyric, voiceId: string, position: number): void {
        const { words, openWords } = verses[lyric.verseIndex];
        let word = takeOpenWord(openWords, voiceId, lyric);
        if (!word || lyric.syllabic === 'begin') {
            word = { text: '', position };
            words.push(word);
        }
        word.text += lyric.text.replace(WORD_SEPARATOR, ' ');
        if (leavesWordOpen(lyric)) {
            openWords.set(voiceId, word);
        }
    }

    for (let position = 1; verses.length > 0 && position <= score.header.measures.length; position++) {
        for (const voice of score.getPartMeasure(partIndex, position).voices) {
            for (const chord of voice.chords) {
                chord.lyrics?.forEach((lyric) => addSyllable(lyric, voice.id, position));
            }
        }
    }
    return verses.map((verse) => verse.words);
}

/** Splits text into the normalized terms that a search compares. */
export type TermSplitter = (text: string) => string[];

/** Each term gets a leading space, so that a match starts at the start of a term. */
function joinTerms(terms: readonly string[]): string {
    return terms.map((term) => ` ${term}`).join('');
}

function findPhrase(words: readonly LyricWord[], phrase: string): number | null {
    const matchIndex = words
        .map((word) => word.text)
        .join('')
        .indexOf(phrase);
    let endIndex = 0;
    for (const word of matchIndex >= 0 ? words : []) {
        endIndex += word.text.length;
        if (endIndex > matchIndex) {
            return word.position;
        }
    }
    return null;
}

/**
 * The position of the measure where the lyrics first have `query` at the start of a word. When the whole phrase does
 * not occur, the first of its words that does is used.
 */
export function findLyricMeasure(score: Score, query: string, splitTerms: TermSplitter): number | null {
    const verses = score.header.parts
        .flatMap((_, partIndex) => listLyricWords(score, partIndex))
        .map((words) => words.map(({ text, position }) => ({ text: joinTerms(splitTerms(text)), position })));
    const phrases = [query, ...query.split(WORD_SEPARATOR)].map((text) => joinTerms(splitTerms(text))).filter(Boolean);
    for (const phrase of new Set(phrases)) {
        const positions = verses.map((words) => findPhrase(words, phrase)).filter((position) => position !== null);
        if (positions.length > 0) {
            return Math.min(...positions);
        }
    }
    return null;
}
