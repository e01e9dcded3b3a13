import type { Spanner } from '../../model';
import type { RowItem } from '../rows';
import type { StaffCanvas } from '../staffCanvas';
import { containsMeasure, findPointX, type SpannerOfKind, type SystemContext } from '../systemContext';
import { drawStyledLine, LINE_THICKNESS } from './lines';

type DirectionLine = SpannerOfKind<'hairpin' | 'line'>;

// The middle of a lowercase letter or a dynamic, above the baseline.
const LINE_RISE = 0.5;
const HAIRPIN_HALF_OPENING = 0.55;
// The opening at a system break, as a fraction of the full one: towards the open end, and towards the closed end.
const WIDE_BREAK_OPENING = 0.8;
const NARROW_BREAK_OPENING = 0.35;
const HOOK_LENGTH = 0.9;
const TEXT_GAP = 0.45;
const END_GAP = 0.4;
const MIN_LENGTH = 1.5;
// Text this near to an end of a line counts as standing at that end.
const END_REACH = 1.5;

export function isDirectionLine(spanner: Spanner): spanner is DirectionLine {
    return spanner.kind === 'hairpin' || spanner.kind === 'line';
}

/** Shortens a line so that it runs between the dynamics or words at its ends, where that leaves enough of it. */
function trimToText(left: number, right: number, textItems: readonly RowItem[]): [number, number] {
    let [trimmedLeft, trimmedRight] = [left, right];
    for (const text of textItems) {
        const isAtStart = text.left < trimmedLeft + END_REACH && text.right + TEXT_GAP > trimmedLeft;
        if (isAtStart && trimmedRight - text.right - TEXT_GAP >= MIN_LENGTH) {
            trimmedLeft = text.right + TEXT_GAP;
        }
        const isAtEnd = text.right > trimmedRight - END_REACH && text.left - TEXT_GAP < trimmedRight;
        if (isAtEnd && text.left - TEXT_GAP - trimmedLeft >= MIN_LENGTH) {
            trimmedRight = text.left - TEXT_GAP;
        }
    }
    return [trimmedLeft, trimmedRight];
}

function findHairpinOpenings(type: 'crescendo' | 'diminuendo', hasStart: boolean, hasEnd: boolean): [number, number] {
    const [hasClosedEnd, hasOpenEnd] = type === 'crescendo' ? [hasStart, hasEnd] : [hasEnd, hasStart];
    const narrow = hasClosedEnd ? 0 : NARROW_BREAK_OPENING * HAIRPIN_HALF_OPENING;
    const wide = (hasOpenEnd ? 1 : WIDE_BREAK_OPENING) * HAIRPIN_HALF_OPENING;
    return type === 'crescendo' ? [narrow, wide] : [wide, narrow];
}

/** A hairpin, dashes or a bracket. Undefined when the line ends on the first beat of the system. */
export function createLineItem(
    context: SystemContext,
    staff: StaffCanvas,
    line: DirectionLine,
    textItems: readonly RowItem[],
): RowItem | undefined {
    const hasStart = containsMeasure(context, line.start.position);
    const endsAtBreak = line.end.position === context.lastMeasure + 1 && line.end.onset === 0;
    const hasEnd = containsMeasure(context, line.end.position) || endsAtBreak;
    if (!hasStart && line.end.position === context.firstMeasure && line.end.onset === 0) {
        return undefined;
    }
    const endX = findPointX(context, line.end) - END_GAP;
    const startX = Math.min(findPointX(context, line.start), endX - MIN_LENGTH);
    const [left, right] = trimToText(startX, endX, textItems);
    const draw = (baseline: number): void => {
        const y = baseline - LINE_RISE;
        if (line.kind === 'hairpin') {
            const [leftOpening, rightOpening] = findHairpinOpenings(line.type, hasStart, hasEnd);
            staff.drawLine(left, y - leftOpening, right, y - rightOpening, LINE_THICKNESS);
            staff.drawLine(left, y + leftOpening, right, y + rightOpening, LINE_THICKNESS);
            return;
        }
        drawStyledLine(staff, { x: left, y }, { x: right, y }, line.lineStyle);
        const drawHook = (x: number, hook: 'up' | 'down' | undefined): void =>
            hook && staff.drawVerticalLine(x, y, y + (hook === 'up' ? -HOOK_LENGTH : HOOK_LENGTH), LINE_THICKNESS);
        drawHook(left, hasStart ? line.startHook : undefined);
        drawHook(right - LINE_THICKNESS, hasEnd ? line.endHook : undefined);
    };
    const reach = line.kind === 'line' && (line.startHook || line.endHook) ? HOOK_LENGTH : HAIRPIN_HALF_OPENING;
    return { left, right, ascent: LINE_RISE + reach, descent: reach - LINE_RISE, draw };
}
