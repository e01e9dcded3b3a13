import { getGlyph, type Glyph } from '../../fonts/glyphs';
import { ABOVE, BELOW, type Side, toSide } from '../../layout/staffGeometry';
import { findAccidentalGlyph } from '../../layout/symbols/accidentals';
import { setText } from '../../layout/symbols/inlineText';
import type { NoteMark } from '../../model';
import { getTextExtent } from '../canvas';
import { drawRows, type RowStyle } from '../rows';
import type { StaffCanvas } from '../staffCanvas';
import {
    clampLeft,
    findChord,
    findOnsetX,
    findPointX,
    getChordCenterX,
    listSpanners,
    type PlacedChord,
    type PlacedPart,
    type SpannerOfKind,
    type SystemContext,
} from '../systemContext';
import { drawWavyLine, WAVE_HALF_HEIGHT } from './lines';
import { FERMATA_GLYPHS, NORMAL_FERMATA, OUTER_MARK_GLYPHS } from './markGlyphs';

const MARK_PADDING = 0.4;
const MARK_SCALE = 0.88;
const ACCIDENTAL_SCALE = 0.6;
const EDITORIAL_ACCIDENTAL_SCALE = 0.75;
const TEXT_FONT_SIZE = 1.4;
const MAX_TEXT_WIDTH = 12;
const BREATH_OFFSET = 1.3;
const TRILL_SIGN_GAP = 0.1;
const TRILL_LINE_GAP = 0.6;
const TRILL_LINE_RISE = 0.45;
const TRILL_ROW: RowStyle = { maxGap: 0, padding: MARK_PADDING, staffPadding: 0.6 };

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

function findEndX({ measure, layout }: PlacedChord): number {
    return findOnsetX(measure, layout.chord.onset + layout.chord.duration);
}

function findMarkX(chord: PlacedChord, { name }: NoteMark): number {
    if (name === 'breath-mark' || name === 'caesura') {
        return Math.max(findEndX(chord) - BREATH_OFFSET, chord.x + chord.layout.width + MARK_PADDING * 2);
    }
    return name.startsWith('delayed') ? (getChordCenterX(chord) + findEndX(chord)) / 2 : getChordCenterX(chord);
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

function hasTrillSign(chord: PlacedChord | undefined): boolean {
    return chord?.layout.chord.marks?.some((mark) => mark.name === 'trill-mark') ?? false;
}

/** The line lasts through its end note, unless that is a grace note or starts a trill of its own. */
function findTrillEndX(start: PlacedChord | undefined, end: PlacedChord): number {
    return end.layout.chord.grace || (end !== start && hasTrillSign(end)) ? end.x : findEndX(end);
}

/** Draws the line together with its tr sign, and returns the chord that it starts on. */
function drawTrillLine(
    context: SystemContext,
    part: PlacedPart,
    line: SpannerOfKind<'trillLine'>,
): PlacedChord | undefined {
    const [start, end] = [findChord(part, line.start), findChord(part, line.end)];
    const staff = start?.staff ?? part.staves[line.start.staffIndex];
    const sign = getGlyph('ornamentTrill', MARK_SCALE);
    const hasSign = hasTrillSign(start);
    const left = start ? start.x : findPointX(context, line.start);
    const lineLeft = hasSign ? left + sign.right + TRILL_SIGN_GAP : left;
    const endX = end ? findTrillEndX(start, end) : findPointX(context, line.end);
    const right = Math.max(lineLeft, endX - TRILL_LINE_GAP);
    const draw = (baseline: number): void => {
        const y = baseline - TRILL_LINE_RISE;
        if (hasSign) {
            staff.drawGlyph(sign, left, baseline);
        }
        drawWavyLine(staff, { x: lineLeft, y }, { x: right, y });
    };
    const ascent = hasSign ? -sign.top : TRILL_LINE_RISE + WAVE_HALF_HEIGHT;
    const side = start?.layout.voiceSide ?? (line.placement === 'below' ? BELOW : ABOVE);
    drawRows(staff, [{ left, right, ascent, descent: sign.bottom, draw }], side, TRILL_ROW);
    return start;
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
