import type { Drawing } from './displayList';

// Lengths in this file are in staff spaces from the system's top left corner, unless a name ends in Px.

export interface Box {
    readonly x: number;
    readonly y: number;
    readonly width: number;
    readonly height: number;
}

/** Inclusive 1-based measure positions. */
export interface MeasureRange {
    readonly firstMeasure: number;
    readonly lastMeasure: number;
}

export type ElementKind =
    | 'notehead'
    | 'accidental'
    | 'rest'
    | 'lyric'
    | 'chordSymbol'
    | 'dynamic'
    | 'direction'
    | 'articulation'
    | 'fingering'
    | 'clef'
    | 'keySignature'
    | 'timeSignature'
    | 'annotation';

export interface ElementBox extends Box {
    readonly kind: ElementKind;
    /** MusicXML part id. */
    readonly part: string;
    /** 0-based index, within the part, of the staff that the element is drawn on. */
    readonly staffIndex: number;
    readonly measure: number;
    readonly noteIndex?: number;
    /** 0-based lyric line. */
    readonly verse?: number;
    readonly annotationId?: string;
}

export interface StaffBounds {
    readonly part: string;
    readonly staffIndex: number;
    /** y of the top line of a five-line staff, or of the top string of a tablature. */
    readonly top: number;
    readonly height: number;
}

export interface TimeColumn {
    /** Onset over the measure's duration, from 0 up to but excluding 1. */
    readonly timeFraction: number;
    /** Centre of a notehead in this column. */
    readonly x: number;
}

/** One measure, or all the measures of a multi-measure rest. */
export interface MeasureBounds extends MeasureRange {
    /** The opening barline, or the end of the clef and signatures that open the system. */
    readonly left: number;
    /** The closing barline. */
    readonly right: number;
    /** Ascending and never empty. Time fraction 1 is at `right`. */
    readonly columns: readonly TimeColumn[];
}

/** A notehead, a tablature digit or a rest. */
export interface NoteBounds extends ElementBox {
    readonly noteIndex: number;
    readonly timeFraction: number;
}

export interface LyricBounds extends NoteBounds {
    readonly verse: number;
    readonly text: string;
    readonly baseline: number;
}

export interface BoundsIndex {
    /** Visible staves from top to bottom. */
    readonly staves: readonly StaffBounds[];
    readonly measures: readonly MeasureBounds[];
    readonly notes: readonly NoteBounds[];
    readonly lyrics: readonly LyricBounds[];
}

/** A box that the caller draws and the engraver makes room for. */
export interface Attachment {
    readonly id: string;
    readonly part: string;
    /** Ignored when `noteIndex` names a drawn note, whose own staff is used. */
    readonly staffIndex: number;
    readonly measure: number;
    readonly noteIndex: number | null;
    /** Position in the measure, used when `noteIndex` names no drawn note. */
    readonly timeFraction: number;
    readonly width: number;
    readonly height: number;
    /** Which point of the box is on the note's centre or the beat. */
    readonly align: 'left' | 'center';
    /** Preferred centre of the box, from the staff's top line. The box moves away from the staff until it is free. */
    readonly preferredY: number;
}

export interface StaffReference {
    readonly part: string;
    readonly staffIndex: number;
}

export interface SystemOverlays {
    readonly attachments?: readonly Attachment[];
    /** Staves to draw even when they are empty. A staff with an attachment is always drawn. */
    readonly requiredStaves?: readonly StaffReference[];
}

export interface EngravedSystem extends MeasureRange, Drawing {
    /** 1, or less when a measure wider than the viewport has shrunk the system. */
    readonly scale: number;
    /** Pixels per staff space in this system: the layout's staff space times `scale`. */
    readonly staffSpacePx: number;
    readonly width: number;
    readonly height: number;
    /** The placed box of each attachment, by id. Computed on first use. */
    readonly attachmentBoxes: ReadonlyMap<string, Box>;
    /** Computed on first use. */
    readonly bounds: BoundsIndex;
    /** Computed on first use. */
    readonly elements: readonly ElementBox[];
}
