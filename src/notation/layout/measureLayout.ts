import type { Glyph } from '../fonts/glyphs';
import type { Chord, InnerBarline, Note, Part, PartMeasure, Voice } from '../model';
import type { Side, StaffGeometry } from './staffGeometry';
import type { GlyphGroup } from './symbols/glyphGroup';
import type { InlineText } from './symbols/inlineText';

// What is known about a measure before the viewport is. Lengths are in staff spaces; y is from the staff's top line.
// Fields without `readonly` are filled in by the passes of computeMeasureSpacing and never change afterwards.

export interface SelectedPart {
    /** Index into the score's parts. */
    readonly partIndex: number;
    readonly part: Part;
    /** Index of the part's first staff among all selected staves. */
    readonly firstStaff: number;
}

export interface HeadLayout {
    readonly note: Note;
    /** Absent for a tablature digit, the notehead shape "none" and a hidden note that keeps its stem. */
    readonly glyph: Glyph | undefined;
    readonly width: number;
    readonly y: number;
    /** Left edge, from the chord's x. Not 0 for a head on the far side of its stem. */
    x: number;
    readonly accidental: GlyphGroup | undefined;
    /** From the chord's x. */
    accidentalX: number;
    dotY: number | undefined;
}

/** The part of a chord that is on one staff. A hidden chord has neither heads nor a rest. */
export interface ChordLayout {
    readonly chord: Chord;
    /** Index into `PartLayout.chords`. */
    readonly index: number;
    readonly voice: Voice;
    readonly staffIndex: number;
    readonly geometry: StaffGeometry;
    readonly scale: number;
    /** From top to bottom. */
    readonly heads: readonly HeadLayout[];
    readonly rest: Glyph | undefined;
    /** Width of the rest or of one notehead. */
    readonly width: number;
    readonly column: number;
    /** Set on the notes of a chord that reach into another staff: the chord whose stem they share. */
    readonly stemOwner: ChordLayout | undefined;
    hasStem: boolean;
    stemSide: Side;
    /** Set where voices share the staff: the side that this voice keeps its stems, ties and marks on. */
    voiceSide: Side | undefined;
    restY: number;
    /** The chord's x (the left edge of its noteheads), from its column. Negative for grace notes. */
    offsetX: number;
    /** The least room between the noteheads and the next chord's. */
    connectorRoom: number;
    /** From the chord's x. */
    dotX: number;
    arpeggioX: number;
}

export interface VoiceLayout {
    readonly voice: Voice;
    /** Parallel to `voice.chords`. */
    readonly chords: readonly ChordLayout[];
}

export interface SyllableLayout {
    readonly chord: ChordLayout;
    readonly text: string;
    readonly verseIndex: number;
    readonly side: Side;
    /** Orders the lines of lyrics on one side of a staff. */
    readonly line: number;
    /** Left edge, from the column. */
    readonly x: number;
    readonly width: number;
}

/** A clef, key or time signature in the middle of a measure. */
export interface InnerSignLayout {
    readonly kind: 'clef' | 'keySignature' | 'timeSignature';
    readonly staffIndex: number;
    readonly column: number;
    readonly offsetX: number;
    readonly glyphs: GlyphGroup;
}

export interface InnerBarlineLayout {
    readonly barline: InnerBarline;
    readonly column: number;
    readonly offsetX: number;
}

export interface ChordSymbolLayout {
    readonly staffIndex: number;
    readonly column: number;
    readonly text: InlineText;
}

export interface PartLayout {
    readonly source: PartMeasure;
    readonly voices: readonly VoiceLayout[];
    readonly chords: readonly ChordLayout[];
    readonly syllables: readonly SyllableLayout[];
    readonly innerSigns: readonly InnerSignLayout[];
    readonly innerBarlines: readonly InnerBarlineLayout[];
    readonly chordSymbols: readonly ChordSymbolLayout[];
}

/** A distance that grows in proportion to `ideal` but never shrinks below `minimum`. */
export interface Spring {
    readonly ideal: number;
    minimum: number;
}

export interface MeasureSpacing {
    /** Parallel to the selected parts. */
    readonly parts: readonly PartLayout[];
    /** The onset of each column, in quarter notes. The first is 0; the last is the end of the measure. */
    readonly onsets: readonly number[];
    /** From each column to the next. */
    readonly springs: readonly Spring[];
    /** Room that notes need before the first column. */
    readonly noteLead: number;
    /** Room that lyrics need before the first column, which may lie under a clef or signature. */
    readonly lyricLead: number;
}
