import type { Pitch } from './pitch';

export type Placement = 'above' | 'below';

/** The denominator of a written value: 4 is a quarter, 8 an eighth, 1 a whole, 0.5 a breve, 0.125 a maxima. */
export type NoteValue = number;

export interface Accidental {
    /** A MusicXML accidental value: sharp, flat, natural, double-sharp, flat-flat, quarter-flat, sharp-up, ... */
    readonly name: string;
    readonly enclosure?: 'parentheses' | 'brackets';
}

export interface Notehead {
    /** A MusicXML notehead value: normal, x, diamond, slash, triangle, circle-x, none, do, re, ... */
    readonly shape: string;
    /** Overrides the fill that the note value implies. */
    readonly isFilled?: boolean;
    readonly hasParentheses?: true;
}

export interface Fingering {
    readonly text: string;
    readonly kind: 'fingering' | 'pluck' | 'string';
    readonly placement?: Placement;
}

export interface Note {
    /** The index of the `note` element among those of its part's measure, in document order. */
    readonly noteIndex: number;
    /** The written pitch. Absent for an unpitched note. */
    readonly pitch?: Pitch;
    /**
     * Half staff spaces below the top line: 0 is the top line, 8 the bottom line of five, -2 the first ledger line
     * above. Clef and octave shift are applied. On a TAB staff it is twice the 0-based string index.
     */
    readonly staffPosition: number;
    /** Present only when this note is on another staff than its chord. */
    readonly staffIndex?: number;
    /** Present only when the note's length differs from its chord's. */
    readonly duration?: number;
    /** The sign to draw, resolved against the key and the measure. */
    readonly accidental?: Accidental;
    readonly notehead?: Notehead;
    /** The number to draw instead of a notehead. Present on every pitched note of a TAB staff and nowhere else. */
    readonly fret?: number;
    readonly fingerings?: readonly Fingering[];
    /** For playback. The curve is a `tie` spanner. */
    readonly isTiedToNext?: true;
    readonly isTiedFromPrevious?: true;
    /** A tie that reaches no other note: laissez vibrer (`after`), or the end of a tie into a second ending. */
    readonly openTie?: 'before' | 'after';
    /** print-object="no": sounds and takes time, but is not drawn. */
    readonly isHidden?: true;
}

export interface Rest {
    readonly noteIndex: number;
    /** Present when the file places the rest. Same scale as `Note.staffPosition`. */
    readonly staffPosition?: number;
    /** Centred in the measure, whatever the meter. */
    readonly isWholeMeasure?: true;
    readonly isHidden?: true;
}

export interface NoteMark {
    readonly kind: 'articulation' | 'ornament' | 'technical' | 'fermata';
    /**
     * The MusicXML element name (staccato, strong-accent, breath-mark, caesura, trill-mark, inverted-mordent, up-bow,
     * harmonic, ...), or for a fermata its shape (normal, angled, square, ...).
     */
    readonly name: string;
    readonly placement?: Placement;
    /** An ornament's accidental marks, as MusicXML accidental values. */
    readonly accidentalAbove?: string;
    readonly accidentalBelow?: string;
    /** The element's text, such as the H of a hammer-on or the kind of a breath mark. */
    readonly text?: string;
}

export interface Lyric {
    /** An index into `Part.verses`. */
    readonly verseIndex: number;
    /** Elided syllables are already joined by U+203F or the file's own elision text. */
    readonly text: string;
    /** Defaults to `single`. Hyphens and melisma lines are `lyricHyphen` and `lyricExtender` spanners. */
    readonly syllabic?: 'begin' | 'middle' | 'end';
    /** True when the syllable starts a melisma line, and so is left-aligned with its note. */
    readonly hasExtender?: true;
    /** Present only for `above`. */
    readonly placement?: 'above';
}

export interface Tremolo {
    /** A `start` chord is followed by its `stop` chord in the same voice. */
    readonly type: 'single' | 'start' | 'stop' | 'unmeasured';
    readonly strokeCount: number;
}

export interface Arpeggio {
    readonly type: 'plain' | 'up' | 'down' | 'bracket';
    /** Chords of one part with equal onset and number share one line, across voices and staves. */
    readonly number?: number;
}

export type BeamSegment = 'begin' | 'continue' | 'end' | 'forward hook' | 'backward hook';

/** One stem's notes, a single note, or a rest. */
export interface Chord {
    /** Quarter notes from the start of the measure. Equal times are `===`, in all voices and parts. */
    readonly onset: number;
    /** Quarter notes, tuplet ratios included. 0 for a grace note, which has the onset of the note after it. */
    readonly duration: number;
    /** The staff within the part, from 0. Differs from `Voice.staffIndex` for a cross-staff chord. */
    readonly staffIndex: number;
    readonly value: NoteValue;
    readonly dotCount?: number;
    /** In document order, not sorted by pitch. Empty exactly when `rest` is present. */
    readonly notes: readonly Note[];
    readonly rest?: Rest;
    readonly grace?: 'plain' | 'slashed';
    /** Drawn small. */
    readonly isCueSize?: true;
    /** A `cue` note, which is not played. */
    readonly isSilent?: true;
    /** The file's choice; absent when the engraver decides. */
    readonly stem?: 'up' | 'down' | 'none';
    /** One segment per flag of `value`, primary beam first. Present exactly on the members of a beam group. */
    readonly beams?: readonly BeamSegment[];
    /** Its beam crosses a barline. It then has a `stem`, on which all the measures agree. */
    readonly isBeamedAcrossBarline?: true;
    readonly tremolo?: Tremolo;
    readonly arpeggio?: Arpeggio;
    readonly marks?: readonly NoteMark[];
    readonly lyrics?: readonly Lyric[];
}

export interface Tuplet {
    /** Inclusive indices into `Voice.chords`. */
    readonly firstChordIndex: number;
    readonly lastChordIndex: number;
    /** 0 for an outermost tuplet. */
    readonly depth: number;
    /** `3` or `3:2`; empty when the number is hidden. */
    readonly label: string;
    /** Absent when the engraver decides: a bracket unless one beam spans the tuplet. */
    readonly hasBracket?: boolean;
    readonly placement?: Placement;
}

export interface Voice {
    /** The MusicXML voice. Voices are sorted by it, so the first on a staff is the upper one. */
    readonly id: string;
    /** The staff that holds most of the voice's chords in this measure. */
    readonly staffIndex: number;
    /** Sorted by onset, grace notes before their main note. There may be gaps in time. */
    readonly chords: readonly Chord[];
    /**
     * Indices into `chords`, never a rest, and either all grace notes or none. Computed from the meter when the file has
     * no beams. A group has two members or more, unless it is one measure's share of a beam that crosses a barline:
     * then its first primary segment is not `begin`, or its last is not `end`.
     */
    readonly beamGroups?: readonly (readonly number[])[];
    readonly tuplets?: readonly Tuplet[];
}
