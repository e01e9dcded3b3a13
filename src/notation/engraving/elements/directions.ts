import { ABOVE, BELOW, getOppositeSide, type Side, SIDES } from '../../layout/staffGeometry';
import { getPedalSign } from '../../layout/symbols/directionText';
import type { Placement, Spanner } from '../../model';
import { drawRows, type RowItem, type RowStyle } from '../rows';
import type { StaffCanvas } from '../staffCanvas';
import type { PlacedPart, SystemContext } from '../systemContext';
import { createLineItems, isDirectionLine } from './directionLines';
import { createTextItems, type PlacedDirection, WORD_GAP } from './directionTexts';

const DIRECTION_ROW: RowStyle = { maxGap: 2.5, padding: 0.4, staffPadding: 0.8 };
const SYSTEM_DIRECTION_ROW: RowStyle = { maxGap: 1.5, padding: 0.5, staffPadding: 1 };

function isCrossed(staff: StaffCanvas, side: Side, { left, right }: RowItem): boolean {
    return (side === ABOVE ? staff.crossingsAbove : staff.crossingsBelow).some(
        (x) => x > left - WORD_GAP / 2 && x < right,
    );
}

function isSung({ staves, measures }: PlacedPart): boolean {
    return staves.length === 1 && measures.reduce((count, { layout }) => count + layout.syllables.length, 0) > 1;
}

function listStaffDirections(part: PlacedPart): PlacedDirection[] {
    const directions: PlacedDirection[] = [];
    for (const { measure, layout } of part.measures) {
        for (const direction of layout.source.directions ?? []) {
            if (!getPedalSign(direction)) {
                directions.push({ direction, measure });
            }
        }
    }
    return directions;
}

function getSide(placement: Placement, isVocal: boolean): Side {
    return placement === 'above' || isVocal ? ABOVE : BELOW;
}

function getLinePlacement({ placement, kind }: Spanner): Placement {
    return placement ?? (kind === 'hairpin' ? 'below' : 'above');
}

/** Words, dynamics, hairpins and dashes. They go above a sung staff, and avoid stems that cross between staves. */
export function drawDirections(context: SystemContext, part: PlacedPart): void {
    const directions = listStaffDirections(part);
    const lines = part.spanners.filter(isDirectionLine);
    if (directions.length === 0 && lines.length === 0) {
        return;
    }
    const isVocal = isSung(part);
    for (const staff of part.staves) {
        const itemsAbove: RowItem[] = [];
        const itemsBelow: RowItem[] = [];
        for (const side of SIDES) {
            const ownDirections = directions.filter(
                ({ direction }) =>
                    direction.staffIndex === staff.staffIndex && getSide(direction.placement, isVocal) === side,
            );
            const ownLines = lines.filter(
                (line) =>
                    line.start.staffIndex === staff.staffIndex && getSide(getLinePlacement(line), isVocal) === side,
            );
            if (ownDirections.length === 0 && ownLines.length === 0) {
                continue;
            }
            const textItems = createTextItems(context, staff, ownDirections);
            for (const item of textItems.concat(createLineItems(context, staff, ownLines, textItems))) {
                const freeSide = isCrossed(staff, side, item) ? getOppositeSide(side) : side;
                (freeSide === ABOVE ? itemsAbove : itemsBelow).push(item);
            }
        }
        drawRows(staff, itemsAbove, ABOVE, DIRECTION_ROW);
        drawRows(staff, itemsBelow, BELOW, DIRECTION_ROW);
    }
}

/** Tempo marks, rehearsal marks and jumps, above the top staff. */
export function drawSystemDirections(context: SystemContext): void {
    const directions = context.measures.flatMap(
        (measure) => measure.summary.systemDirections?.map((direction) => ({ direction, measure })) ?? [],
    );
    const [staff] = context.staves;
    drawRows(staff, createTextItems(context, staff, directions), ABOVE, SYSTEM_DIRECTION_ROW);
}
