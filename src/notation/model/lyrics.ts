import type { Lyric } from './notes';
import type { Score } from './score';

// Spaces and the elision undertie.
const WORD_SEPARATOR = /[\s\u203f]+/g;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const NON_WORD_CHARACTERS = /[^\p{L}\p{N}\p{M}]+/gu;

export interface LyricWord {
    text: string;
    /** The measure of the word's first syllable. */
    readonly position: number;
}

export function continuesWord(lyric: Lyric): boolean {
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

function normalizeForSearch(text: string): string {
    return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase().replace(NON_WORD_CHARACTERS, ' ').trim();
}

function findPhrase(words: readonly LyricWord[], phrase: string): number | null {
    const texts = words.map((word) => normalizeForSearch(word.text)).map((text) => (text ? ` ${text}` : ''));
    const matchIndex = texts.join('').indexOf(` ${phrase}`);
    let endIndex = 0;
    for (let index = 0; matchIndex >= 0 && index < words.length; index++) {
        endIndex += texts[index].length;
        if (endIndex > matchIndex) {
            return words[index].position;
        }
    }
    return null;
}

/**
 * The position of the measure where the lyrics first have `query` at the start of a word, ignoring case, accents and
 * punctuation. When the whole phrase does not occur, the first of its words that does is used.
 */
export function findLyricMeasure(score: Score, query: string): number | null {
    const phrase = normalizeForSearch(query);
    if (!phrase) {
        return null;
    }
    const verses = score.header.parts.flatMap((_, partIndex) => listLyricWords(score, partIndex));
    for (const term of new Set([phrase, ...phrase.split(' ')])) {
        const positions = verses.map((words) => findPhrase(words, term)).filter((position) => position !== null);
        if (positions.length > 0) {
            return Math.min(...positions);
        }
    }
    return null;
}
