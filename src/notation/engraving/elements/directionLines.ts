import type { Spanner } from '../../model';
import { compareTimes } from '../../model/time';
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
const MIN_DASHES_LENGTH = 1;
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

/** Dashes only prolong a word, so they give way to the next sign. The result may be empty. */
function trimDashes(left: number, right: number, items: readonly RowItem[]): [number, number] {
    let [trimmedLeft, trimmedRight] = [left, right];
    for (const item of [...items].sort((first, second) => first.left - second.left)) {
        if (item.left < trimmedLeft + END_REACH) {
            trimmedLeft = Math.max(trimmedLeft, item.right + TEXT_GAP);
        } else {
            trimmedRight = Math.min(trimmedRight, item.left - TEXT_GAP);
        }
    }
    return [trimmedLeft, trimmedRight];
}

function isDashes(line: DirectionLine): boolean {
    return line.kind === 'line' && line.lineStyle === 'dashed' && !line.startHook && !line.endHook;
}

/** Exporters repeat a hairpin for each voice. */
function repeatsHairpin(line: DirectionLine, previous: DirectionLine | undefined): boolean {
    return (
        line.kind === 'hairpin' &&
        previous?.kind === 'hairpin' &&
        line.type === previous.type &&
        compareTimes(line.start, previous.start) === 0 &&
        compareTimes(line.end, previous.end) === 0
    );
}

/** Undefined when nothing of the line is left on this system. */
function createLineItem(
    context: SystemContext,
    staff: StaffCanvas,
    line: DirectionLine,
    neighbours: readonly RowItem[],
): RowItem | undefined {
    const hasStart = containsMeasure(context, line.start.position);
    const endsAtBreak = line.end.position === context.lastMeasure + 1 && line.end.onset === 0;
    const hasEnd = containsMeasure(context, line.end.position) || endsAtBreak;
    if (!hasStart && line.end.position === context.firstMeasure && line.end.onset === 0) {
        return undefined;
    }
    const endX = findPointX(context, line.end) - END_GAP;
    const startX = Math.min(findPointX(context, line.start), endX - MIN_LENGTH);
    const [left, right] = (isDashes(line) ? trimDashes : trimToText)(startX, endX, neighbours);
    if (right - left < MIN_DASHES_LENGTH) {
        return undefined;
    }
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

/** The hairpins, brackets and dashes on one side of a staff, fitted between its `textItems`. */
export function createLineItems(
    context: SystemContext,
    staff: StaffCanvas,
    lines: readonly DirectionLine[],
    textItems: readonly RowItem[],
): RowItem[] {
    const solidItems = lines
        .filter((line, index) => !isDashes(line) && !repeatsHairpin(line, lines[index - 1]))
        .flatMap((line) => createLineItem(context, staff, line, textItems) ?? []);
    const dashItems = lines
        .filter(isDashes)
        .flatMap((line) => createLineItem(context, staff, line, [...textItems, ...solidItems]) ?? []);
    return [...solidItems, ...dashItems];
}
