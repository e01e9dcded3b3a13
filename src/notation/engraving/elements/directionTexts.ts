import { NOTEHEAD_WIDTH } from '../../layout/passes/chords';
import { isDynamic, setDirectionText } from '../../layout/symbols/directionText';
import type { InlineText } from '../../layout/symbols/inlineText';
import type { Direction } from '../../model';
import type { RowItem } from '../rows';
import type { StaffCanvas } from '../staffCanvas';
import { clampLeft, findOnsetX, type PlacedMeasure, type SystemContext } from '../systemContext';
import { LINE_THICKNESS } from './lines';

const ENCLOSURE_PADDING = 0.35;
export const WORD_GAP = 0.5;
// Words move right by up to this much to follow the sign before them on its line, as in "p dolce".
const MAX_WORD_SHIFT = 4.5;
// Directions of one moment share a line up to this width.
const MAX_LINE_WIDTH = 32;
const MIN_WRAP_WIDTH = 16;
// Two lines of words.
const MAX_WRAPPED_HEIGHT = 5;
// A tempo mark starts over the time signature.
const TIME_SIGNATURE_WIDTH = 2;
const TEXT_MARGIN = 3;

export interface PlacedDirection {
    readonly direction: Direction;
    readonly measure: PlacedMeasure;
}

function isSectionSign(direction: Direction): boolean {
    return (
        direction.onset === 0 &&
        direction.items.some(({ kind }) => kind === 'rehearsal' || kind === 'segno' || kind === 'coda')
    );
}

function isRightAligned({ role, onset }: Direction, measure: PlacedMeasure): boolean {
    return role === 'jump' || onset >= measure.summary.duration;
}

function findPreferredLeft(context: SystemContext, { direction, measure }: PlacedDirection, width: number): number {
    const x = findOnsetX(measure, direction.onset);
    if (isRightAligned(direction, measure)) {
        return measure.right - width - (direction.role ? 0 : WORD_GAP);
    }
    if (isSectionSign(direction)) {
        return measure === context.measures[0] ? measure.signsRight - width / 2 : measure.left - width / 2;
    }
    if (direction.role === 'tempo' && direction.onset === 0) {
        return (
            Math.max(measure.left, measure.signsRight - (measure.summary.time ? TIME_SIGNATURE_WIDTH : 0)) +
            WORD_GAP / 2
        );
    }
    const left = isDynamic(direction) ? x + (NOTEHEAD_WIDTH - width) / 2 : x - WORD_GAP / 2;
    return Math.max(left, measure.left + WORD_GAP / 2);
}

/** Words near the end of a system wrap rather than move back to an earlier beat, unless that takes many lines. */
function setWrappedText({ width }: SystemContext, { direction, measure }: PlacedDirection): InlineText {
    const room = isRightAligned(direction, measure) ? Infinity : width - findOnsetX(measure, direction.onset);
    const text = setDirectionText(direction, Math.min(width - TEXT_MARGIN, Math.max(MIN_WRAP_WIDTH, room)));
    return text.ascent + text.descent > MAX_WRAPPED_HEIGHT ? setDirectionText(direction, width - TEXT_MARGIN) : text;
}

function drawEnclosure(staff: StaffCanvas, x: number, y: number, width: number, height: number): void {
    staff.drawRectangle(x, y, width, LINE_THICKNESS);
    staff.drawRectangle(x, y + height - LINE_THICKNESS, width, LINE_THICKNESS);
    staff.drawRectangle(x, y, LINE_THICKNESS, height);
    staff.drawRectangle(x + width - LINE_THICKNESS, y, LINE_THICKNESS, height);
}

function createTextItem(
    context: SystemContext,
    staff: StaffCanvas,
    placed: PlacedDirection,
    previous: RowItem | undefined,
    isSimultaneous: boolean,
): RowItem | undefined {
    const { direction, measure } = placed;
    const text = setWrappedText(context, placed);
    if (text.width === 0) {
        return undefined;
    }
    const isEnclosed = direction.items.some(
        (item) => item.kind === 'rehearsal' || (item.kind === 'words' && item.isEnclosed),
    );
    const padding = isEnclosed ? ENCLOSURE_PADDING : 0;
    const width = text.width + 2 * padding;
    const preferredLeft = findPreferredLeft(context, placed, width);
    const followingLeft = previous ? previous.right + WORD_GAP : -Infinity;
    const canFollow = isSimultaneous
        ? followingLeft + width < Math.min(context.width, preferredLeft + MAX_LINE_WIDTH)
        : !isDynamic(direction) && followingLeft - preferredLeft <= MAX_WORD_SHIFT;
    const left = clampLeft(context, canFollow ? Math.max(preferredLeft, followingLeft) : preferredLeft, width);
    const [ascent, descent] = [text.ascent + padding, text.descent + padding / 3];
    const draw = (baseline: number): void => {
        const [y, height] = [baseline - ascent, ascent + descent];
        const kind = isDynamic(direction) ? 'dynamic' : 'direction';
        staff.drawText(text, left + padding, baseline);
        const element = { kind, measure: measure.firstMeasure, x: left, y, width, height } as const;
        staff.elements.push(element);
        staff.textBoxes.push(element);
        if (isEnclosed) {
            drawEnclosure(staff, left, y, width, height);
        }
    };
    return { left, right: left + width, ascent, descent, draw };
}

/** At one time, signs come before words. */
function getRank({ direction }: PlacedDirection): number {
    return isDynamic(direction) || isSectionSign(direction) ? 0 : 1;
}

export function createTextItems(context: SystemContext, staff: StaffCanvas, directions: PlacedDirection[]): RowItem[] {
    directions.sort(
        (first, second) =>
            first.measure.firstMeasure - second.measure.firstMeasure ||
            first.direction.onset - second.direction.onset ||
            getRank(first) - getRank(second),
    );
    const items: RowItem[] = [];
    directions.forEach((placed, index) => {
        const previous = index > 0 ? directions[index - 1] : undefined;
        const isSimultaneous =
            previous?.measure === placed.measure && previous.direction.onset === placed.direction.onset;
        // Exporters repeat a dynamic for each voice.
        if (isSimultaneous && JSON.stringify(previous.direction.items) === JSON.stringify(placed.direction.items)) {
            return;
        }
        const item = createTextItem(context, staff, placed, items.at(-1), isSimultaneous);
        if (item) {
            items.push(item);
        }
    });
    return items;
}
