import type { BarlineStyle, KeySignature, TimeSignature } from './attributes';
import type { Direction } from './directions';

/** Inclusive 1-based measure positions. */
export interface MeasureRange {
    readonly first: number;
    readonly last: number;
}

export interface Verse {
    /** The verse number that a repeat pass sings, from 1. */
    readonly number: number;
    /** The file's name for the line, such as `chorus`. */
    readonly name?: string;
}

export interface Part {
    /** The MusicXML part id, made unique. */
    readonly id: string;
    /** Never empty. May hold `\n`. */
    readonly name: string;
    /** The file's abbreviation; empty when it has none. */
    readonly abbreviation: string;
    readonly isNameHidden?: true;
    readonly staffCount: number;
    /** The sign that joins several staves. Defaults to a brace. */
    readonly staffSymbol?: GroupSymbol;
    /** True when the part has unpitched notes and no pitched ones. */
    readonly isPercussion?: true;
    /** Semitones from written to sounding pitch in the first measure; 0 for a concert-pitch part. */
    readonly transpositionSemitones: number;
    /** The part's lyric lines, top to bottom. */
    readonly verses: readonly Verse[];
    /**
     * Runs of two or more measures that can be one multi-measure rest: only rests, and no direction, mark, signature
     * change, repeat or special barline inside. The first measure may open with a signature change or system direction.
     * For several parts, intersect their ranges.
     */
    readonly restRanges: readonly MeasureRange[];
}

export type GroupSymbol = 'brace' | 'bracket' | 'line' | 'square' | 'none';

export interface PartGroup {
    /** Inclusive indices into `ScoreHeader.parts`. */
    readonly firstPartIndex: number;
    readonly lastPartIndex: number;
    readonly symbol: GroupSymbol;
    readonly hasJoinedBarlines: boolean;
    readonly name?: string;
    readonly abbreviation?: string;
}

/** A volta bracket. Every measure under it carries the same value. */
export interface Ending extends MeasureRange {
    /** The passes that play it, from 1. */
    readonly numbers: readonly number[];
    /** As printed: `1.`, `1, 2.`. Empty for a hidden bracket. */
    readonly text: string;
    /** Whether the bracket ends with a downward hook. */
    readonly isClosed: boolean;
}

export interface TempoChange {
    readonly onset: number;
    /** Quarter notes per minute. */
    readonly bpm: number;
}

/** `segno` and `coda` mark the start of their measure; the others act at its end. Strings name the target. */
export interface Navigation {
    readonly segno?: string;
    readonly coda?: string;
    readonly daCapo?: true;
    readonly dalSegno?: string;
    readonly toCoda?: string;
    readonly fine?: true;
}

/** What all parts share in one measure. */
export interface MeasureSummary {
    /** The printed number: `0`, `12a`, `X1`. Not unique. */
    readonly label: string;
    /** Quarter notes: the longest part's content, or the meter's length when all are empty. Always positive. */
    readonly duration: number;
    /** The file does not count this measure (a pickup, or the second half of a split measure). */
    readonly isImplicit?: true;
    /** The first part's meter, present in the first measure that has one and wherever it changes. */
    readonly time?: TimeSignature;
    readonly leftBarline?: BarlineStyle;
    /** Defaults to `regular`, also in the last measure. */
    readonly rightBarline?: BarlineStyle;
    readonly hasBarlineFermata?: true;
    readonly startsRepeat?: true;
    /** Present at a closing repeat sign: the total number of passes, usually 2. */
    readonly repeatCount?: number;
    /** The closing repeat is also taken after a D.C. or D.S. */
    readonly repeatsAfterJump?: true;
    readonly ending?: Ending;
    readonly navigation?: Navigation;
    readonly tempos?: readonly TempoChange[];
    /**
     * Tempo marks, rehearsal marks, segno, coda and jump words, gathered from all parts without duplicates and absent
     * from `PartMeasure.directions`. They go above the top staff of whichever parts are shown.
     */
    readonly systemDirections?: readonly Direction[];
}

export interface RehearsalMark {
    readonly text: string;
    readonly position: number;
}

export interface ScoreHeader {
    /** Empty when the file names none and no file name was given. */
    readonly title: string;
    /** These four are empty when unknown. */
    readonly subtitle: string;
    readonly composer: string;
    readonly lyricist: string;
    readonly rights: string;
    readonly parts: readonly Part[];
    /** Outer groups first. */
    readonly partGroups: readonly PartGroup[];
    /** Position `p` is at index `p - 1`. Every part has this many measures. */
    readonly measures: readonly MeasureSummary[];
    readonly rehearsalMarks: readonly RehearsalMark[];
    /** The opening key at concert pitch. */
    readonly key: KeySignature;
    /** Quarter notes per minute at the start; the default tempo when the file gives none. */
    readonly writtenTempoBpm: number;
    /** Notation that the file holds and the app does not draw, in users' words: `Figured bass`. */
    readonly undrawnFeatures: readonly string[];
}
