import type { Step } from './pitch';

export type ClefSign = 'G' | 'F' | 'C' | 'percussion' | 'TAB' | 'none';

export interface Clef {
    readonly sign: ClefSign;
    /** The staff line that the sign marks, counted from 1 at the bottom. */
    readonly line: number;
    /** -1 for the tenor voice's G clef. */
    readonly octaveChange?: number;
    readonly isHidden?: true;
}

export interface KeyAlteration {
    readonly step: Step;
    readonly alter: number;
    /** A MusicXML accidental value. */
    readonly accidental: string;
    readonly octave?: number;
}

export interface KeySignature {
    /** The number of sharps, or of flats when negative. 0 when `alterations` is present. */
    readonly fifths: number;
    /** A MusicXML mode: major, minor, dorian, none, ... */
    readonly mode?: string;
    /** The signs of a non-traditional signature, left to right. */
    readonly alterations?: readonly KeyAlteration[];
    readonly isHidden?: true;
}

export interface TimeFraction {
    /** Digits, joined by `+` in an additive meter: `3`, `3+2`. */
    readonly beats: string;
    readonly beatType: number;
}

export interface TimeSignature {
    /** Several for a composite meter such as 3/8 + 2/4. Empty for senza misura. */
    readonly fractions: readonly TimeFraction[];
    readonly symbol?: 'common' | 'cut' | 'single-number';
    readonly isHidden?: true;
}

/** A spelled interval. An ascending major second is `{ steps: 1, semitones: 2 }`. */
export interface Interval {
    readonly steps: number;
    readonly semitones: number;
}

export interface StaffState {
    readonly clef: Clef;
    readonly key: KeySignature;
    /** Absent until the file gives a time signature. */
    readonly time?: TimeSignature;
    /** Defaults to 5. On a TAB staff, the number of strings. */
    readonly lineCount?: number;
    /** On a TAB staff, the MIDI note number of each open string, top line first. */
    readonly tuning?: readonly number[];
    /** Added to a written pitch to get the sounding pitch, octaves included. */
    readonly transposition?: Interval;
}

/**
 * A sign to draw. At onset 0 the new value is already in `PartMeasure.staves`, and a clef belongs before the
 * preceding barline. Position 1 has no changes at onset 0. Restatements of the current value are dropped.
 */
export interface StaffChange {
    readonly onset: number;
    readonly staffIndex: number;
    readonly clef?: Clef;
    readonly key?: KeySignature;
    /** Present with `key`, for cancellation naturals. */
    readonly previousKey?: KeySignature;
    readonly time?: TimeSignature;
}

export type BarlineStyle =
    | 'regular'
    | 'dotted'
    | 'dashed'
    | 'heavy'
    | 'light-light'
    | 'light-heavy'
    | 'heavy-light'
    | 'heavy-heavy'
    | 'tick'
    | 'short'
    | 'none';

export interface InnerBarline {
    readonly onset: number;
    readonly style: BarlineStyle;
    readonly repeat?: 'forward' | 'backward';
}
