import { getGlyph } from '../../fonts/glyphs';
import type { ChordLayout } from '../../layout/measureLayout';
import { DOT_SPACING } from '../../layout/passes/dots';
import { STEM_THICKNESS } from '../../layout/passes/noteCollisions';
import { ABOVE, getOutermost } from '../../layout/staffGeometry';
import { getFlagName } from '../../layout/symbols/durations';
import type { Canvas } from '../canvas';
import type { StaffCanvas } from '../staffCanvas';
import { extendChord, type PlacedChord, type PlacedPartMeasure } from '../systemContext';

const STEM_LENGTH = 3.5;
export const TREMOLO_STROKE_SPACING = 0.7;
// A stem that points away from the staff is shortened, down to this length.
const MIN_STEM_LENGTH = 2.75;
const SHORTENING_PER_SPACE = 0.35;
// The tremolo strokes that a stem of normal length has room for.
const STROKES_FITTING_FLAGGED_STEM = 0.7;
const STROKES_FITTING_BARE_STEM = 2;
const TABLATURE_STEM_GAP = 0.9;
const FLAG_OVERLAP = 0.1;
const TABLATURE_DOT_OFFSET = 0.35;
// The ends, sideways from the stem and inwards from its tip.
const GRACE_SLASH = { left: -0.45, leftInset: 1.55, right: 0.85, rightInset: 0.5, thickness: 0.11 };

/** A stem whose ends are on different staves, so that its length is known only when the staves are stacked. */
export interface CrossStaffStem {
    readonly chord: PlacedChord;
    readonly fromY: number;
    readonly toStaff: StaffCanvas;
    readonly toY: number;
}

/** Where the stem leaves the notehead furthest from its tip. In tablature, stems stand clear of the strings. */
export function getStemRootY({ heads, stemSide, geometry }: ChordLayout): number {
    if (geometry.isTablature) {
        return stemSide === ABOVE ? -TABLATURE_STEM_GAP : geometry.height + TABLATURE_STEM_GAP;
    }
    const { y, glyph } = heads[stemSide === ABOVE ? heads.length - 1 : 0];
    return y + ((stemSide === ABOVE ? glyph?.stemUpY : glyph?.stemDownY) ?? 0);
}

/** The y from which a stem's length counts: the notehead nearest its tip. */
export function getStemBaseY({ heads, stemSide, geometry }: ChordLayout): number {
    if (geometry.isTablature) {
        return stemSide === ABOVE ? -TABLATURE_STEM_GAP / 2 : geometry.height + TABLATURE_STEM_GAP / 2;
    }
    return heads[stemSide === ABOVE ? 0 : heads.length - 1].y;
}

/** The further length that tremolo strokes need. */
export function getTremoloExtension({ chord: { tremolo, value } }: ChordLayout): number {
    if (tremolo?.type !== 'single' && tremolo?.type !== 'unmeasured') {
        return 0;
    }

    const fittingStrokeCount = value >= 8 ? STROKES_FITTING_FLAGGED_STEM : STROKES_FITTING_BARE_STEM;
    return Math.max(0, tremolo.strokeCount - fittingStrokeCount) * TREMOLO_STROKE_SPACING;
}

export function setStemTip(chord: PlacedChord, tipY: number): void {
    chord.stemTipY = tipY;
    extendChord(chord, tipY);
}

/** Draws a stem up to `tipY`, with the dots of a tablature rhythm. */
export function drawStem(chord: PlacedChord, tipY: number): void {
    const { staff, stemX, layout } = chord;
    const rootY = getStemRootY(layout);
    const isTablatureHalf = layout.geometry.isTablature && layout.chord.value === 2;
    staff.drawVerticalLine(stemX, isTablatureHalf ? (rootY + tipY) / 2 : rootY, tipY, STEM_THICKNESS);
    setStemTip(chord, tipY);
    for (let dot = 0; layout.geometry.isTablature && dot < (layout.chord.dotCount ?? 0); dot++) {
        const x = stemX + TABLATURE_DOT_OFFSET + dot * DOT_SPACING;
        staff.drawGlyph(getGlyph('augmentationDot'), x, rootY + layout.stemSide * TABLATURE_DOT_OFFSET);
    }
}

export function drawGraceSlash({ staff, stemX, stemTipY, layout: { stemSide } }: PlacedChord): void {
    const { left, leftInset, right, rightInset, thickness } = GRACE_SLASH;
    staff.drawLine(
        stemX + left,
        stemTipY - stemSide * leftInset,
        stemX + right,
        stemTipY - stemSide * rightInset,
        thickness,
    );
}

function findUnbeamedTipY(layout: ChordLayout): number {
    const { stemSide, scale, geometry, chord } = layout;
    const baseY = getStemBaseY(layout);
    const shortening = chord.value >= 8 ? 0 : Math.max(0, stemSide * (baseY - geometry.middle)) * SHORTENING_PER_SPACE;
    const length = Math.max(MIN_STEM_LENGTH, STEM_LENGTH - shortening) + getTremoloExtension(layout);
    const tipY = baseY + stemSide * length * scale;
    return chord.grace ? tipY : getOutermost(stemSide, tipY, geometry.middle);
}

export function drawUnbeamedStem(chord: PlacedChord): void {
    const { layout } = chord;
    const tipY = findUnbeamedTipY(layout);
    if (!layout.hasStem) {
        chord.stemTipY = tipY;
    } else if (layout.chord.value < 8) {
        drawStem(chord, tipY);
    } else {
        // A flag's origin is at the normal stem length, and its further hooks extend beyond it.
        const flag = getGlyph(getFlagName(layout.chord.value, layout.stemSide), layout.scale);
        const flagEnd = layout.stemSide === ABOVE ? flag.top + FLAG_OVERLAP : flag.bottom - FLAG_OVERLAP;
        chord.staff.drawGlyph(flag, chord.stemX, tipY);
        drawStem(chord, getOutermost(layout.stemSide, tipY, tipY + flagEnd));
    }
    if (layout.hasStem && layout.chord.grace === 'slashed') {
        drawGraceSlash(chord);
    }
}

/** Joins notes on another staff to their chord's stem. */
function joinToOwner(chord: PlacedChord, owner: PlacedChord, crossStaffStems: CrossStaffStem[]): void {
    const { heads, staffIndex } = chord.layout;
    const toY = heads[staffIndex < owner.layout.staffIndex ? 0 : heads.length - 1].y;
    const fromY = getStemRootY(owner.layout);
    chord.staff.addCrossing(owner.staff, owner.stemX);
    crossStaffStems.push({ chord: owner, fromY, toStaff: chord.staff, toY });
}

/** Stems and flags of the chords that have no beam. */
export function drawStems({ chords }: PlacedPartMeasure, crossStaffStems: CrossStaffStem[]): void {
    for (const chord of chords) {
        const { heads, stemOwner } = chord.layout;
        if (heads.length === 0) {
            continue;
        }
        if (stemOwner?.hasStem) {
            joinToOwner(chord, chords[stemOwner.index], crossStaffStems);
        } else if (!chord.layout.chord.beams) {
            drawUnbeamedStem(chord);
        }
    }
}

export function drawCrossStaffStems(stems: readonly CrossStaffStem[], canvas: Canvas): void {
    for (const { chord, fromY, toStaff, toY } of stems) {
        canvas.drawVerticalLine(chord.stemX, chord.staff.y + fromY, toStaff.y + toY, STEM_THICKNESS);
        extendChord(chord, toStaff.y + toY - chord.staff.y);
    }
}
