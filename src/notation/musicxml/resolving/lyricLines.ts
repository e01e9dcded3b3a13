import type { Lyric, SpannerPoint, Verse } from '../../model';
import type { Draft } from '../../model/draft';
import { leavesWordOpen, takeOpenWord } from '../../model/lyrics';
import { compareTimes } from '../../model/time';
import type { ChordDraft, LyricDraft, MeasureDraft } from '../reading/drafts';
import { addSpanner } from './spannerList';
import type { SpannerList } from './spannerList';

interface Syllable {
    readonly lyric: Draft<Lyric>;
    readonly point: SpannerPoint;
}

interface Melisma extends Syllable {
    readonly verseKey: string;
    readonly voiceId: string;
    lastPoint?: SpannerPoint;
}

export interface LyricTracker {
    readonly list: SpannerList;
    readonly verses: readonly Verse[];
    /** By verse key: the verse's index and, by voice id, its syllables that await the rest of their word. */
    readonly lines: ReadonlyMap<string, { verseIndex: number; openWords: Map<string, Syllable> }>;
    melismas: Melisma[];
}

// The last number in keys such as `2`, `part1verse2` and `2translation`, before any `/n` that makes the key unique.
const VERSE_NUMBER = /^[^/]*?(\d{1,3})[^\d/]*(\/|$)/;
const LAST_SORT_RANK = 1000;

export function createLyricTracker(list: SpannerList, measures: readonly MeasureDraft[]): LyricTracker {
    const namesByKey = new Map<string, string | undefined>();
    for (const { voices } of measures) {
        for (const { chordDrafts } of voices) {
            for (const { lyricDrafts } of chordDrafts) {
                lyricDrafts?.forEach((draft) => draft.lyric && namesByKey.set(draft.verseKey, draft.verseName));
            }
        }
    }
    const entries = [...namesByKey]
        .map(([key, name]) => ({ key, name, number: Number(VERSE_NUMBER.exec(key)?.[1]) || undefined }))
        .sort((first, second) => (first.number ?? LAST_SORT_RANK) - (second.number ?? LAST_SORT_RANK));
    return {
        list,
        verses: entries.map(({ key, name, number }) => ({ number: number ?? 1, name: number ? name : key })),
        lines: new Map(entries.map(({ key }, verseIndex) => [key, { verseIndex, openWords: new Map() }])),
        melismas: [],
    };
}

function closeMelisma(tracker: LyricTracker, { lyric, point, lastPoint }: Melisma): void {
    if (lastPoint) {
        lyric.hasExtender = true;
        const shape = { kind: 'lyricExtender', verseIndex: lyric.verseIndex } as const;
        addSpanner(tracker.list, shape, point, lastPoint, lyric.placement);
    }
}

/** Extends `melisma` over the chord when it belongs to it, and returns whether the melisma may go on. */
function extendMelisma(melisma: Melisma, { chord, lyricDrafts }: ChordDraft, point: SpannerPoint): boolean {
    const ownDraft = lyricDrafts?.find((draft) => draft.verseKey === melisma.verseKey);
    // Once only other verses have words, as in a refrain, this verse has ended.
    const hasVerseEnded =
        !ownDraft && point.position > melisma.point.position && lyricDrafts?.some((draft) => draft.lyric);
    if (ownDraft?.lyric || hasVerseEnded || (chord.rest && !ownDraft)) {
        return false;
    }
    if (!chord.grace) {
        melisma.lastPoint = point;
    }
    return ownDraft?.extend !== 'stop';
}

function addSyllable(tracker: LyricTracker, draft: LyricDraft, chordDraft: ChordDraft, point: SpannerPoint): void {
    const { lyric, verseKey, extend } = draft;
    const { chord, voiceId } = chordDraft;
    const line = tracker.lines.get(verseKey);
    if (!lyric || !line) {
        return;
    }
    lyric.verseIndex = line.verseIndex;
    (chord.lyrics ??= []).push(lyric);
    const previous = takeOpenWord(line.openWords, voiceId, lyric);
    if (previous && compareTimes(previous.point, point) <= 0) {
        const shape = { kind: 'lyricHyphen', verseIndex: line.verseIndex } as const;
        addSpanner(tracker.list, shape, previous.point, point, previous.lyric.placement);
    }
    if (leavesWordOpen(lyric)) {
        line.openWords.set(voiceId, { lyric, point });
    } else if (extend === 'start') {
        tracker.melismas.push({ lyric, point, verseKey, voiceId });
    }
}

function retainMelismas(tracker: LyricTracker, continues: (melisma: Melisma) => boolean): void {
    tracker.melismas = tracker.melismas.filter((melisma) => {
        const isOpen = continues(melisma);
        if (!isOpen) {
            closeMelisma(tracker, melisma);
        }
        return isOpen;
    });
}

/** Attaches the syllables of one measure to their chords, and adds the hyphens and melisma lines that end in it. */
export function connectLyrics(tracker: LyricTracker, measure: MeasureDraft, position: number): void {
    if (tracker.verses.length === 0) {
        return;
    }
    retainMelismas(tracker, (melisma) => measure.voices.some((voice) => voice.id === melisma.voiceId));
    for (const { id, chordDrafts } of measure.voices) {
        for (const chordDraft of chordDrafts) {
            const { onset, staffIndex, rest, notes } = chordDraft.chord;
            const point = { position, onset, staffIndex, noteIndex: (rest ?? notes[0]).noteIndex };
            retainMelismas(tracker, (melisma) => melisma.voiceId !== id || extendMelisma(melisma, chordDraft, point));
            chordDraft.lyricDrafts?.forEach((draft) => addSyllable(tracker, draft, chordDraft, point));
        }
    }
}

export function finishLyrics(tracker: LyricTracker): void {
    retainMelismas(tracker, () => false);
}
