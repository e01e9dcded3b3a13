import { getGlyph } from '../../fonts/glyphs';
import { STEM_THICKNESS } from '../../layout/passes/noteCollisions';
import { ABOVE, getOppositeSide, getOutermost, type Side, toSide } from '../../layout/staffGeometry';
import type { NoteMark } from '../../model';
import {
    extendChord,
    getChordCenterX,
    getChordEdgeY,
    type PlacedChord,
    type PlacedPartMeasure,
} from '../systemContext';
import { ARTICULATION_GLYPHS, type GlyphPair, SIDE_MARK_GLYPHS } from './markGlyphs';

const GAP = 0.35;
// Taller marks go outside the staff.
const MAX_HEIGHT_IN_SPACE = 0.5;
// A mark moves outwards to the middle of a space, unless it is at most 0.1 beyond one.
const SPACE_ROUNDING = 0.6;
// A wider mark is centred on the notehead even at the end of a stem.
const MAX_WIDTH_ON_STEM = 1;
const SIDE_MARK_SCALE = 0.66;
const SIDE_MARK_GAP = 0.2;
const ARTICULATION_ORDER = Array.from(ARTICULATION_GLYPHS.keys());

function findSide({ layout }: PlacedChord, mark: NoteMark): Side {
    const defaultSide = mark.name === 'strong-accent' ? ABOVE : getOppositeSide(layout.stemSide);
    return layout.voiceSide ?? toSide(mark.placement) ?? defaultSide;
}

function drawArticulation(chord: PlacedChord, glyphs: GlyphPair, side: Side): void {
    const { staff, layout } = chord;
    const glyph = getGlyph(glyphs[side === ABOVE ? 0 : 1], layout.scale);
    const height = glyph.bottom - glyph.top;
    const isSmall = height <= MAX_HEIGHT_IN_SPACE;
    const staffEdge = staff.skyline.getStaffEdge(side);
    const chordEdge = getChordEdgeY(chord, side);
    let centerY = (isSmall ? chordEdge : getOutermost(side, chordEdge, staffEdge)) + side * (GAP + height / 2);
    if (isSmall && side * (centerY - staffEdge) < 0.5) {
        // The middle of the next space.
        centerY = side * (Math.ceil(side * centerY - SPACE_ROUNDING) + 0.5);
    }
    const isOnStem = layout.hasStem && layout.stemSide === side && glyph.right < MAX_WIDTH_ON_STEM;
    const x = (isOnStem ? chord.stemX + STEM_THICKNESS / 2 : getChordCenterX(chord)) - glyph.right / 2;
    const top = centerY - height / 2;
    staff.drawGlyph(glyph, x, top - glyph.top);
    staff.elements.push({
        kind: 'articulation',
        measure: chord.measure.firstMeasure,
        x,
        y: top,
        width: glyph.right,
        height,
    });
    extendChord(chord, centerY + (side * height) / 2);
}

function drawSideMark({ staff, x, layout }: PlacedChord, mark: NoteMark): void {
    const style = SIDE_MARK_GLYPHS.get(mark.name);
    if (style && layout.heads.length > 0) {
        const glyph = getGlyph(style.name, SIDE_MARK_SCALE);
        const left = style.isBefore ? x - SIDE_MARK_GAP - glyph.right : x + layout.width + SIDE_MARK_GAP;
        staff.drawGlyph(glyph, left, layout.heads[0].y - (style.isBelow ? glyph.top : glyph.bottom));
    }
}

export function drawArticulations({ chords }: PlacedPartMeasure): void {
    for (const chord of chords) {
        const { marks } = chord.layout.chord;
        if (!marks || chord.layout.stemOwner || chord.layout.heads.length === 0) {
            continue;
        }
        const getRank = (mark: NoteMark): number => ARTICULATION_ORDER.indexOf(mark.name);
        for (const mark of marks.length > 1
            ? [...marks].sort((first, second) => getRank(first) - getRank(second))
            : marks) {
            const glyphs = ARTICULATION_GLYPHS.get(mark.name);
            if (glyphs) {
                drawArticulation(chord, glyphs, findSide(chord, mark));
            } else {
                drawSideMark(chord, mark);
            }
        }
    }
}
