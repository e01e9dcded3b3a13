import type { ChordLayout, HeadLayout, MeasureSpacing, PartLayout, SelectedPart } from '../layout/measureLayout';
import type { PartSelection } from '../layout/partSelection';
import { ABOVE, type Side } from '../layout/staffGeometry';
import type { SystemFrame } from '../layout/systemFrame';
import type { MeasureSummary, Spanner, SpannerPoint } from '../model';
import type { MeasureRange } from './engravedSystem';
import type { StaffCanvas } from './staffCanvas';

// The working state of engraveSystem. x is from the system's left edge; y is from the top line of the staff concerned.

export interface PlacedMeasure extends MeasureRange {
    readonly summary: MeasureSummary;
    readonly spacing: MeasureSpacing;
    /** The far side of the preceding barline, or the start of the staff. */
    readonly left: number;
    /** The end of the signatures at the start of the measure. */
    readonly signsRight: number;
    /** Parallel to `spacing.onsets`. */
    readonly columnXs: readonly number[];
    /** The far side of the closing barline. */
    readonly right: number;
}

export interface PlacedChord {
    readonly layout: ChordLayout;
    readonly measure: PlacedMeasure;
    readonly staff: StaffCanvas;
    /** The left edge of the noteheads or the rest. */
    readonly x: number;
    /** The left edge of the stem. */
    readonly stemX: number;
    /** Where the stem ends, or would end. Set by the stem and beam passes. */
    stemTipY: number;
    /** What a slur has to clear. Grows as stems, articulations, tuplets and inner slurs are drawn. */
    top: number;
    bottom: number;
}

export interface PlacedPartMeasure {
    readonly measure: PlacedMeasure;
    readonly layout: PartLayout;
    /** Parallel to `layout.chords`. */
    readonly chords: readonly PlacedChord[];
    /** Built on first use. */
    chordsByNoteIndex: (PlacedChord | undefined)[] | undefined;
}

export interface PlacedPart {
    readonly selected: SelectedPart;
    readonly nameLines: readonly string[];
    readonly staves: readonly StaffCanvas[];
    readonly measures: readonly PlacedPartMeasure[];
    /** Every spanner that touches the system, once. */
    readonly spanners: readonly Spanner[];
}

export interface SystemContext extends MeasureRange {
    readonly selection: PartSelection;
    readonly frame: SystemFrame;
    readonly width: number;
    readonly staffRight: number;
    readonly measures: readonly PlacedMeasure[];
    /** The visible parts and their staves, from top to bottom. */
    readonly parts: readonly PlacedPart[];
    readonly staves: readonly StaffCanvas[];
}

export type SpannerOfKind<Kind extends Spanner['kind']> = Extract<Spanner, { kind: Kind }>;

/** Text stays this far from the edges of the system. */
const EDGE_CLEARANCE = 0.3;
// A spanner that is broken by the system stops this far before the last barline, and resumes this far after the signs.
const BREAK_CLEARANCE = 0.3;

export function listSpanners<Kind extends Spanner['kind']>(part: PlacedPart, kind: Kind): SpannerOfKind<Kind>[] {
    return part.spanners.filter((spanner): spanner is SpannerOfKind<Kind> => spanner.kind === kind);
}

export function containsMeasure(range: MeasureRange, position: number): boolean {
    return position >= range.firstMeasure && position <= range.lastMeasure;
}

export function findPartMeasure(part: PlacedPart, position: number): PlacedPartMeasure | undefined {
    return part.measures.find(({ measure }) => containsMeasure(measure, position));
}

function indexChordsByNote(chords: readonly PlacedChord[]): (PlacedChord | undefined)[] {
    const chordsByNoteIndex: (PlacedChord | undefined)[] = [];
    for (const placed of chords) {
        const { chord, staffIndex } = placed.layout;
        if (chord.rest) {
            chordsByNoteIndex[chord.rest.noteIndex] = placed;
        }
        for (const note of chord.notes) {
            if ((note.staffIndex ?? chord.staffIndex) === staffIndex) {
                chordsByNoteIndex[note.noteIndex] = placed;
            }
        }
    }
    return chordsByNoteIndex;
}

/** Undefined when the point is outside the system or names no note. */
export function findChord(part: PlacedPart, { position, noteIndex }: SpannerPoint): PlacedChord | undefined {
    const partMeasure = findPartMeasure(part, position);
    if (!partMeasure || noteIndex === undefined || position !== partMeasure.measure.firstMeasure) {
        return undefined;
    }
    partMeasure.chordsByNoteIndex ??= indexChordsByNote(partMeasure.chords);
    return partMeasure.chordsByNoteIndex[noteIndex];
}

/** Unlike `findChord`, also finds a chord on another system. */
export function findChordLayout(
    { selection }: SystemContext,
    part: PlacedPart,
    { position, noteIndex }: SpannerPoint,
): ChordLayout | undefined {
    // An excerpt of a score may hold only one end of a spanner.
    if (position > selection.score.header.measures.length) {
        return undefined;
    }
    const { chords } = selection.getSpacing(position).parts[selection.parts.indexOf(part.selected)];
    return chords.find(({ heads }) => heads.some(({ note }) => note.noteIndex === noteIndex));
}

export function findHead(chord: PlacedChord | undefined, point: SpannerPoint): HeadLayout | undefined {
    return chord?.layout.heads.find((head) => head.note.noteIndex === point.noteIndex);
}

/** The x of a time in a measure: the left edge of its noteheads, or a proportional point between two columns. */
export function findOnsetX({ spacing: { onsets }, columnXs }: PlacedMeasure, onset: number): number {
    let column = 0;
    while (column < onsets.length - 2 && onsets[column + 1] <= onset) {
        column++;
    }
    const progress = Math.min(1, (onset - onsets[column]) / (onsets[column + 1] - onsets[column]));
    return columnXs[column] + (columnXs[column + 1] - columnXs[column]) * progress;
}

/** Where a spanner from an earlier system resumes. */
export function getResumeX(context: SystemContext): number {
    return context.measures[0].signsRight + BREAK_CLEARANCE;
}

/** Where a spanner that continues on the next system stops. */
export function getBreakX(context: SystemContext): number {
    return context.measures[context.measures.length - 1].right - BREAK_CLEARANCE;
}

/** The x of a spanner's end, or the edge of the music when that end is on another system. */
export function findPointX(context: SystemContext, { position, onset }: SpannerPoint): number {
    const measure = context.measures.find((candidate) => containsMeasure(candidate, position));
    if (measure) {
        return findOnsetX(measure, position === measure.firstMeasure ? onset : Infinity);
    }
    return position < context.firstMeasure ? getResumeX(context) : getBreakX(context);
}

/** Shifts the left edge of a box so that the box stays within the system. */
export function clampLeft(context: SystemContext, left: number, width: number): number {
    return Math.max(EDGE_CLEARANCE, Math.min(left, context.width - EDGE_CLEARANCE - width));
}

/** Makes slurs and articulations at this chord pass outside `y`. */
export function extendChord(chord: PlacedChord, y: number): void {
    chord.top = Math.min(chord.top, y);
    chord.bottom = Math.max(chord.bottom, y);
}

export function getChordCenterX({ x, layout }: PlacedChord): number {
    return x + layout.width / 2;
}

export function getChordEdgeY({ top, bottom }: PlacedChord, side: Side): number {
    return side === ABOVE ? top : bottom;
}

/** The x at which the chord stops sounding. */
export function findChordEndX({ measure, layout }: PlacedChord): number {
    return findOnsetX(measure, layout.chord.onset + layout.chord.duration);
}
