import { getGlyph, type Glyph } from '../../fonts/glyphs';
import { ABOVE, type Side, toSide } from '../../layout/staffGeometry';
import { findAccidentalGlyph } from '../../layout/symbols/accidentals';
import { setText } from '../../layout/symbols/inlineText';
import type { NoteMark } from '../../model';
import { getTextExtent } from '../canvas';
import type { StaffCanvas } from '../staffCanvas';
import {
    clampLeft,
    findChordEndX,
    getChordCenterX,
    listSpanners,
    type PlacedChord,
    type PlacedPart,
    type SystemContext,
} from '../systemContext';
import { FERMATA_GLYPHS, MARK_SCALE, NORMAL_FERMATA, OUTER_MARK_GLYPHS } from './markGlyphs';
import { drawTrillLine } from './trillLines';

const MARK_PADDING = 0.4;
const ACCIDENTAL_SCALE = 0.6;
const EDITORIAL_ACCIDENTAL_SCALE = 0.75;
const TEXT_FONT_SIZE = 1.4;
const MAX_TEXT_WIDTH = 12;
const BREATH_OFFSET = 1.3;

/** Centres a glyph on `centerX`, outside everything drawn on `side` so far. */
export function stackGlyph(
    context: SystemContext,
    staff: StaffCanvas,
    glyph: Glyph,
    centerX: number,
    side: Side,
): void {
    const width = glyph.right - glyph.left;
    const left = clampLeft(context, centerX - width / 2, width);
    const extent = { left, right: left + width, ascent: -glyph.top, descent: glyph.bottom };
    staff.drawGlyph(glyph, left - glyph.left, staff.findFreeBaseline(side, extent, MARK_PADDING));
}

function findMarkX(chord: PlacedChord, { name }: NoteMark): number {
    if (name === 'breath-mark' || name === 'caesura') {
        return Math.max(findChordEndX(chord) - BREATH_OFFSET, chord.x + chord.layout.width + MARK_PADDING * 2);
    }
    return name.startsWith('delayed') ? (getChordCenterX(chord) + findChordEndX(chord)) / 2 : getChordCenterX(chord);
}

function findMarkSide({ layout }: PlacedChord, mark: NoteMark): Side {
    return mark.name === 'breath-mark' ? ABOVE : (layout.voiceSide ?? toSide(mark.placement) ?? ABOVE);
}

function findMarkGlyph(mark: NoteMark, side: Side): Glyph | undefined {
    if (mark.name === 'accidental-mark') {
        return findAccidentalGlyph(mark.text ?? '', EDITORIAL_ACCIDENTAL_SCALE);
    }
    const pair =
        mark.kind === 'fermata' ? (FERMATA_GLYPHS.get(mark.name) ?? NORMAL_FERMATA) : OUTER_MARK_GLYPHS.get(mark.name);
    return pair && getGlyph(pair[side === ABOVE ? 0 : 1], MARK_SCALE);
}

function drawMark(context: SystemContext, chord: PlacedChord, mark: NoteMark, hasTrillLine: boolean): void {
    const { staff } = chord;
    const side = findMarkSide(chord, mark);
    const x = findMarkX(chord, mark);
    const glyph = findMarkGlyph(mark, side);
    if (glyph) {
        const [above, below] = [mark.accidentalAbove, mark.accidentalBelow].map((name) =>
            name === undefined ? undefined : findAccidentalGlyph(name, ACCIDENTAL_SCALE),
        );
        const sign = hasTrillLine && mark.name === 'trill-mark' ? undefined : glyph;
        for (const item of side === ABOVE ? [below, sign, above] : [above, sign, below]) {
            if (item) {
                stackGlyph(context, staff, item, x, side);
            }
        }
    } else if (mark.name === 'caesura') {
        const caesura = getGlyph('caesura', MARK_SCALE);
        staff.drawGlyph(caesura, clampLeft(context, x - caesura.right / 2, caesura.right), 1);
    } else if (mark.text) {
        const text = setText(mark.text, 'serif', TEXT_FONT_SIZE, MAX_TEXT_WIDTH);
        const left = clampLeft(context, x - text.width / 2, text.width);
        staff.drawText(text, left, staff.findFreeBaseline(side, getTextExtent(text, left), MARK_PADDING));
    }
}

/** Ornaments, trill lines, playing techniques, breaths and, outermost, fermatas. */
export function drawOuterMarks(context: SystemContext, part: PlacedPart): void {
    const trilledChords = listSpanners(part, 'trillLine').map((line) => drawTrillLine(context, part, line));
    for (const { chords } of part.measures) {
        for (const chord of chords) {
            const { marks } = chord.layout.chord;
            if (!marks || chord.layout.stemOwner) {
                continue;
            }
            const hasTrillLine = trilledChords.includes(chord);
            marks.forEach((mark) => mark.kind !== 'fermata' && drawMark(context, chord, mark, hasTrillLine));
            marks.forEach((mark) => mark.kind === 'fermata' && drawMark(context, chord, mark, hasTrillLine));
        }
    }
}
