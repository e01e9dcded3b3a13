import { LYRIC_FONT_SIZE, measureText } from '../../fonts/textMetrics';
import type { Chord, Lyric } from '../../model';
import type { Columns } from '../columns';
import { createLane, type Lane, occupyLane } from '../lanes';
import type { ChordLayout, SyllableLayout, VoiceLayout } from '../measureLayout';
import { ABOVE, BELOW } from '../staffGeometry';

/** The text fonts lack the undertie, so it is drawn as a curve under a gap of this width. */
export const ELISION = '\u203f';
export const ELISION_WIDTH = 0.7;
/** Added to a line number for each further voice that sings the same verse at the same time. */
const LINES_PER_VOICE = 1000;
const WORD_GAP = 0.55;
const HYPHEN_ROOM = 0.35;
const VERSE_NUMBER = /^\d+\.\s*(?=\D)/;

export function measureSyllable(text: string): number {
    if (!text.includes(ELISION)) {
        return measureText(text, 'serif', LYRIC_FONT_SIZE);
    }
    return text.split(ELISION).reduce((width, piece) => width + measureSyllable(piece) + ELISION_WIDTH, -ELISION_WIDTH);
}

export function measureWidestSyllable({ lyrics = [] }: Chord): number {
    return Math.max(0, ...lyrics.map((lyric) => measureSyllable(lyric.text)));
}

/** The lanes of a part's lyric lines, by staff, side and line. */
class LyricLanes {
    readonly lanes = new Map<number, Lane>();

    constructor(
        private readonly columns: Columns,
        private readonly staffCount: number,
    ) {}

    isFree(syllable: SyllableLayout): boolean {
        const { column } = syllable.chord;
        const lane = this.getLane(syllable);
        const left = lane.left[column];
        return left === undefined || syllable.x >= lane.right[column] || syllable.x + syllable.width <= -left;
    }

    occupy(syllable: SyllableLayout, trailingRoom: number): void {
        const { chord, x, width } = syllable;
        occupyLane(this.getLane(syllable), chord.column, -x, x + width + trailingRoom);
    }

    private getLane({ chord, side, line }: SyllableLayout): Lane {
        const key = side * (line * this.staffCount + chord.voice.staffIndex + 1);
        let lane = this.lanes.get(key);
        if (!lane) {
            lane = createLane(this.columns, WORD_GAP, WORD_GAP / 2);
            this.lanes.set(key, lane);
        }
        return lane;
    }
}

function createSyllable(chord: ChordLayout, lyric: Lyric, lineOffset: number): SyllableLayout {
    const width = measureSyllable(lyric.text);
    // A verse number hangs to the left, so that the syllable itself is under its note.
    const numberWidth = measureSyllable(VERSE_NUMBER.exec(lyric.text)?.[0] ?? '');
    const centredX = (chord.width - width + numberWidth) / 2;
    return {
        chord,
        text: lyric.text,
        verseIndex: lyric.verseIndex,
        side: lyric.placement ? ABOVE : BELOW,
        line: lyric.verseIndex + lineOffset,
        x: chord.offsetX - numberWidth + (lyric.hasExtender ? Math.max(centredX, -WORD_GAP / 2) : centredX),
        width,
    };
}

/** A voice moves to lines of its own when another voice already has words under the same notes. */
function findLineOffset(voice: VoiceLayout, lanes: LyricLanes): number {
    let lineOffset = 0;
    const isTaken = (chord: ChordLayout): boolean =>
        chord.chord.lyrics?.some((lyric) => !lanes.isFree(createSyllable(chord, lyric, lineOffset))) ?? false;
    while (lanes.lanes.size > 0 && voice.chords.some(isTaken)) {
        lineOffset += LINES_PER_VOICE;
    }
    return lineOffset;
}

/** Positions a part's syllables under their notes and adds the lanes that keep them apart to `lanes`. */
export function layOutLyrics(voices: readonly VoiceLayout[], columns: Columns, lanes: Lane[]): SyllableLayout[] {
    const syllables: SyllableLayout[] = [];
    const singingVoices = voices.filter(({ voice }) => voice.chords.some((chord) => chord.lyrics));
    if (singingVoices.length === 0) {
        return syllables;
    }
    const lyricLanes = new LyricLanes(columns, Math.max(...singingVoices.map(({ voice }) => voice.staffIndex)) + 1);
    for (const voice of singingVoices) {
        const lineOffset = findLineOffset(voice, lyricLanes);
        for (const chord of voice.chords) {
            for (const lyric of chord.chord.lyrics ?? []) {
                let syllable = createSyllable(chord, lyric, lineOffset);
                while (!lyricLanes.isFree(syllable)) {
                    syllable = { ...syllable, line: syllable.line + LINES_PER_VOICE };
                }
                lyricLanes.occupy(
                    syllable,
                    lyric.syllabic === 'begin' || lyric.syllabic === 'middle' ? HYPHEN_ROOM : 0,
                );
                syllables.push(syllable);
            }
        }
    }
    lanes.push(...lyricLanes.lanes.values());
    return syllables;
}

/** The room that lyric lanes need between the opening barline and the first column. */
export function measureLyricLead(lanes: readonly Lane[]): number {
    return lanes.reduce((lead, lane) => Math.max(lead, (lane.left[0] ?? 0) + WORD_GAP / 2), 0);
}
