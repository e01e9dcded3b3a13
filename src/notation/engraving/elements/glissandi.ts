import { DOT_SPACING } from '../../layout/passes/dots';
import type { Canvas } from '../canvas';
import {
    containsMeasure,
    findChord,
    findHead,
    getBreakX,
    getResumeX,
    listSpanners,
    type PlacedPart,
    type SpannerOfKind,
    type SystemContext,
} from '../systemContext';
import { drawStyledLine } from './lines';

const HEAD_GAP = 0.25;
// The rise of a line between two frets of one string, or towards a note on another system.
const NOMINAL_RISE = 0.7;

/** Without `systemCanvas`, draws the glissando only if it stays on one staff; with it, only if it does not. */
function drawGlissando(
    context: SystemContext,
    part: PlacedPart,
    line: SpannerOfKind<'glissando'>,
    systemCanvas?: Canvas,
): void {
    const [start, end] = [findChord(part, line.start), findChord(part, line.end)];
    const [startHead, endHead] = [findHead(start, line.start), findHead(end, line.end)];
    const staff = (start ?? end)?.staff;
    const headY = (startHead ?? endHead)?.y;
    const isCrossStaff = start !== undefined && end !== undefined && start.staff !== end.staff;
    const isEndHidden =
        (!startHead && containsMeasure(context, line.start.position)) ||
        (!endHead && containsMeasure(context, line.end.position));
    if (!staff || headY === undefined || isEndHidden || isCrossStaff !== (systemCanvas !== undefined)) {
        return;
    }
    const from = { x: getResumeX(context), y: headY };
    const to = { x: getBreakX(context), y: headY };
    if (start && startHead) {
        const dotsRight = start.layout.dotX + (start.layout.chord.dotCount ?? 0) * DOT_SPACING;
        from.x = start.x + Math.max(startHead.x + startHead.width, dotsRight) + HEAD_GAP;
        from.y = startHead.y + start.staff.y;
    }
    if (end && endHead) {
        to.x = end.x + (endHead.accidental ? endHead.accidentalX : endHead.x) - HEAD_GAP;
        to.y = endHead.y + end.staff.y;
    }
    if (from.y === to.y) {
        const rise = (endHead?.note.fret ?? Infinity) < (startHead?.note.fret ?? 0) ? -NOMINAL_RISE : NOMINAL_RISE;
        from.y += rise / 2;
        to.y -= rise / 2;
    }
    drawStyledLine(systemCanvas ?? staff, from, to, line.lineStyle);
}

/** Runs before the staves are stacked, while every staff's y is 0. */
export function drawGlissandi(context: SystemContext, part: PlacedPart): void {
    listSpanners(part, 'glissando').forEach((line) => drawGlissando(context, part, line));
}

export function drawCrossStaffGlissandi(context: SystemContext, part: PlacedPart, canvas: Canvas): void {
    listSpanners(part, 'glissando').forEach((line) => drawGlissando(context, part, line, canvas));
}
