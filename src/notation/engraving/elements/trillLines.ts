import { getGlyph } from '../../fonts/glyphs';
import { ABOVE, BELOW } from '../../layout/staffGeometry';
import { drawRows, type RowStyle } from '../rows';
import {
    findChord,
    findChordEndX,
    findPointX,
    type PlacedChord,
    type PlacedPart,
    type SpannerOfKind,
    type SystemContext,
} from '../systemContext';
import { drawWavyLine, WAVE_HALF_HEIGHT } from './lines';
import { MARK_SCALE } from './markGlyphs';

const TRILL_SIGN_GAP = 0.1;
const TRILL_LINE_GAP = 0.6;
const TRILL_LINE_RISE = 0.45;
const TRILL_ROW: RowStyle = { maxGap: 0, padding: 0.4, staffPadding: 0.6 };

function hasTrillSign(chord: PlacedChord | undefined): boolean {
    return chord?.layout.chord.marks?.some((mark) => mark.name === 'trill-mark') ?? false;
}

/** The line lasts through its end note, unless that is a grace note or starts a trill of its own. */
function findTrillEndX(start: PlacedChord | undefined, end: PlacedChord): number {
    return end.layout.chord.grace || (end !== start && hasTrillSign(end)) ? end.x : findChordEndX(end);
}

/** Draws the line together with its tr sign, and returns the chord that it starts on. */
export function drawTrillLine(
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
