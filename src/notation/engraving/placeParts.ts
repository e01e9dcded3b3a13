import type { ChordLayout, PartLayout } from '../layout/measureLayout';
import type { PartSelection } from '../layout/partSelection';
import { HEAD_HALF_HEIGHT } from '../layout/passes/chords';
import { STEM_THICKNESS } from '../layout/passes/noteCollisions';
import { ABOVE, getStaffGeometry } from '../layout/staffGeometry';
import type { SystemFrame } from '../layout/systemFrame';
import type { Spanner } from '../model';
import type { SystemOverlays } from './engravedSystem';
import type { HorizontalLayout } from './placeMeasures';
import { StaffCanvas } from './staffCanvas';
import type { PlacedChord, PlacedMeasure, PlacedPart, PlacedPartMeasure } from './systemContext';

// Scores up to a string quartet or a choir keep every staff, so that each reader's line stays in its position.
const MIN_PART_COUNT_TO_HIDE_STAVES = 6;

function hasContent({ source, chords, syllables }: PartLayout): boolean {
    return (
        chords.some((chord) => chord.heads.length > 0) ||
        syllables.length > 0 ||
        source.chordSymbols !== undefined ||
        source.styles !== undefined ||
        source.directions !== undefined
    );
}

/** Indices into the selected parts. The first system introduces them all. */
function listVisibleParts(
    { parts }: PartSelection,
    measures: readonly PlacedMeasure[],
    { attachments = [], requiredStaves = [] }: SystemOverlays,
): number[] {
    const indices = parts.map((_, index) => index);
    if (parts.length < MIN_PART_COUNT_TO_HIDE_STAVES || measures[0].firstMeasure === 1) {
        return indices;
    }
    const requiredIds = new Set([...attachments, ...requiredStaves].map(({ part }) => part));
    const visible = indices.filter(
        (index) =>
            requiredIds.has(parts[index].part.id) || measures.some(({ spacing }) => hasContent(spacing.parts[index])),
    );
    return visible.length > 0 ? visible : [0];
}

function placeChord(layout: ChordLayout, measure: PlacedMeasure, staff: StaffCanvas): PlacedChord {
    const { heads, rest, width, geometry } = layout;
    const x = layout.chord.rest?.isWholeMeasure
        ? (measure.signsRight + measure.columnXs[measure.columnXs.length - 1] - width) / 2
        : measure.columnXs[layout.column] + layout.offsetX;
    const edgeStemX = layout.stemSide === ABOVE ? x + width - STEM_THICKNESS : x;
    const stemX = geometry.isTablature ? x + (width - STEM_THICKNESS) / 2 : edgeStemX;
    let top: number;
    let bottom: number;
    if (heads.length > 0) {
        const halfHeight = HEAD_HALF_HEIGHT * layout.scale;
        top = heads[0].y - halfHeight;
        bottom = heads[heads.length - 1].y + halfHeight;
    } else if (rest) {
        top = layout.restY + rest.top;
        bottom = layout.restY + rest.bottom;
    } else {
        // A hidden note can still be the end of a slur.
        const y = ((layout.chord.notes[0]?.staffPosition ?? 0) / 2) * geometry.lineSpacing;
        top = y - HEAD_HALF_HEIGHT;
        bottom = y + HEAD_HALF_HEIGHT;
    }
    return { layout, measure, staff, x, stemX, stemTipY: top, top, bottom };
}

function collectSpanners(measures: readonly PlacedPartMeasure[]): Spanner[] {
    const spannersById = new Map<number, Spanner>();
    for (const { layout } of measures) {
        layout.source.spanners?.forEach((spanner) => spannersById.set(spanner.id, spanner));
    }
    return Array.from(spannersById.values());
}

/** Creates a canvas for each visible staff and gives every chord its x. */
export function placeParts(
    selection: PartSelection,
    { measures, width }: HorizontalLayout,
    frame: SystemFrame,
    overlays: SystemOverlays,
): PlacedPart[] {
    return listVisibleParts(selection, measures, overlays).map((index) => {
        const selected = selection.parts[index];
        const staves = Array.from({ length: selected.part.staffCount }, (_, staffIndex) => {
            const tallestGeometry = measures
                .map(({ spacing }) => getStaffGeometry(spacing.parts[index].source.staves[staffIndex]))
                .reduce((tallest, geometry) => (geometry.height > tallest.height ? geometry : tallest));
            return new StaffCanvas(
                selected.part.id,
                staffIndex,
                selected.firstStaff + staffIndex,
                tallestGeometry,
                width,
            );
        });
        const partMeasures = measures.map((measure): PlacedPartMeasure => {
            const layout = measure.spacing.parts[index];
            const chordLayouts = measure.lastMeasure > measure.firstMeasure ? [] : layout.chords;
            const chords = chordLayouts.map((chord) => placeChord(chord, measure, staves[chord.staffIndex]));
            return { measure, layout, chords, chordsByNoteIndex: undefined };
        });
        const nameLines = frame.names[index];
        return { selected, nameLines, staves, measures: partMeasures, spanners: collectSpanners(partMeasures) };
    });
}
