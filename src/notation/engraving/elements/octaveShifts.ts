import { getGlyph, type GlyphName } from '../../fonts/glyphs';
import { ABOVE, BELOW } from '../../layout/staffGeometry';
import { compareTimes } from '../../model/time';
import { drawRows, type RowStyle } from '../rows';
import {
    clampLeft,
    containsMeasure,
    findPartMeasure,
    findPointX,
    listSpanners,
    type PlacedPart,
    type SpannerOfKind,
    type SystemContext,
} from '../systemContext';
import { drawStyledLine, LINE_THICKNESS } from './lines';

type OctaveShift = SpannerOfKind<'octaveShift'>;

const LABEL_SCALE = 0.75;
const LABEL_GAP = 0.3;
const HOOK_LENGTH = 0.9;
const OVERHANG = 0.4;
const ROW: RowStyle = { maxGap: 0, padding: 0.5, staffPadding: 1 };
const LABELS: Readonly<Record<number, GlyphName | undefined>> = {
    1: 'ottavaAlta',
    [-1]: 'ottavaBassaVb',
    2: 'quindicesimaAlta',
    [-2]: 'quindicesimaBassaMb',
};

/** Just after the last shifted note, so that the hook never seems to include the next one. */
function findRight(context: SystemContext, part: PlacedPart, { start, end }: OctaveShift): number {
    const position = end.onset === 0 ? end.position - 1 : end.position;
    const shifted = findPartMeasure(part, position)?.chords.filter(
        ({ layout }) =>
            layout.staffIndex === start.staffIndex && (position < end.position || layout.chord.onset < end.onset),
    );
    if (!shifted?.length) {
        return findPointX(context, end) - OVERHANG;
    }
    return Math.max(...shifted.map(({ x, layout }) => x + layout.width)) + OVERHANG;
}

function drawOctaveShift(context: SystemContext, part: PlacedPart, shift: OctaveShift): void {
    const { start, end } = shift;
    const lastPosition = end.onset === 0 ? end.position - 1 : end.position;
    if (lastPosition < context.firstMeasure) {
        return;
    }
    const staff = part.staves[start.staffIndex];
    const side = shift.octaves > 0 ? ABOVE : BELOW;
    const label = getGlyph(LABELS[shift.octaves] ?? 'ventiduesima', LABEL_SCALE);
    const left = clampLeft(context, findPointX(context, start) - OVERHANG, label.right);
    const right = findRight(context, part, shift);
    const lineLeft = left + label.right + LABEL_GAP;
    const draw = (baseline: number): void => {
        const y = side === ABOVE ? baseline + label.top + LABEL_GAP : baseline - LINE_THICKNESS;
        staff.drawGlyph(label, left, baseline);
        drawStyledLine(staff, { x: lineLeft, y }, { x: right, y }, 'dashed');
        if (containsMeasure(context, lastPosition) && right > lineLeft) {
            staff.drawHorizontalLine(Math.max(lineLeft, right - OVERHANG), right, y, LINE_THICKNESS);
            staff.drawVerticalLine(right - LINE_THICKNESS, y, y - side * HOOK_LENGTH, LINE_THICKNESS);
        }
    };
    drawRows(
        staff,
        [{ left, right: Math.max(right, lineLeft), ascent: -label.top, descent: label.bottom, draw }],
        side,
        ROW,
    );
}

/** Where two shifts of a staff overlap, the notes follow the later one. */
function trimToNextShift(shift: OctaveShift, shifts: readonly OctaveShift[]): OctaveShift {
    const next = shifts.find(
        ({ start, end }) =>
            start.staffIndex === shift.start.staffIndex &&
            compareTimes(shift.start, start) < 0 &&
            compareTimes(start, shift.end) < 0 &&
            compareTimes(shift.end, end) <= 0,
    );
    return next ? { ...shift, end: next.start } : shift;
}

export function drawOctaveShifts(context: SystemContext, part: PlacedPart): void {
    const shifts = listSpanners(part, 'octaveShift');
    shifts.forEach((shift) => drawOctaveShift(context, part, trimToNextShift(shift, shifts)));
}
