import { measureText, wrapText } from '../fonts/textMetrics';
import type { GroupSymbol } from '../model';
import { listPartNames } from './partNames';
import type { PartSelection } from './partSelection';

// A phone gives nearly its whole width to the music. Beyond that width, the margins grow to those of a page.
const MIN_SIDE_MARGIN = 1;
const MAX_SIDE_MARGIN = 3.5;
const MIN_WIDTH_TO_WIDEN_MARGINS = 80;
const SIDE_MARGIN_GROWTH_RATIO = 0.04;
export const PART_NAME_FONT_SIZE = 1.6;
export const PART_NAME_GAP = 0.5;
const GROUP_SYMBOL_WIDTHS: Readonly<Record<GroupSymbol, number>> = {
    brace: 1.2,
    bracket: 0.8,
    square: 0.7,
    line: 0.5,
    none: 0,
};
// Names go in the margin while they fit this fraction of the width, else above their staves.
const NAME_WIDTH_FRACTION = 0.05;
const FIRST_NAME_WIDTH_FRACTION = 0.12;
const MIN_WIDTH_TO_INDENT = 70;
const MAX_NAME_LINE_COUNT = 2;

/** A brace or bracket over selected staves. */
export interface StaffGroup {
    readonly symbol: GroupSymbol;
    /** Inclusive indices among the selected staves. */
    readonly firstStaff: number;
    readonly lastStaff: number;
    readonly hasJoinedBarlines: boolean;
    /** The distance from the start of the staves to the symbol's right edge. */
    readonly offset: number;
}

/** What stands beside the staves. */
export interface SystemFrame {
    readonly groups: readonly StaffGroup[];
    readonly groupsWidth: number;
    /** The lines of each selected part's name; none where it is not shown. */
    readonly names: readonly (readonly string[])[];
    readonly areNamesInMargin: boolean;
    readonly staffLeft: number;
    readonly rightMargin: number;
}

export function computeSideMargin(width: number): number {
    const growth = Math.max(0, width - MIN_WIDTH_TO_WIDEN_MARGINS) * SIDE_MARGIN_GROWTH_RATIO;
    return Math.min(MIN_SIDE_MARGIN + growth, MAX_SIDE_MARGIN);
}

/** Each group stands to the left of the larger groups that it is part of. */
function listStaffGroups({ parts, score }: PartSelection): StaffGroup[] {
    const groups: StaffGroup[] = [];
    const addGroup = (symbol: GroupSymbol, firstStaff: number, lastStaff: number, hasJoinedBarlines: boolean): void => {
        const overlapping = groups.filter((other) => other.firstStaff <= lastStaff && other.lastStaff >= firstStaff);
        const isRepeated = overlapping.some(
            (other) => other.symbol === symbol && other.firstStaff === firstStaff && other.lastStaff === lastStaff,
        );
        const offset = Math.max(0, ...overlapping.map((other) => other.offset + GROUP_SYMBOL_WIDTHS[other.symbol]));
        groups.push({ symbol: isRepeated ? 'none' : symbol, firstStaff, lastStaff, hasJoinedBarlines, offset });
    };
    for (const { firstPartIndex, lastPartIndex, symbol, hasJoinedBarlines } of score.header.partGroups) {
        const members = parts.filter(({ partIndex }) => partIndex >= firstPartIndex && partIndex <= lastPartIndex);
        if (members.length > 1) {
            const last = members[members.length - 1];
            addGroup(symbol, members[0].firstStaff, last.firstStaff + last.part.staffCount - 1, hasJoinedBarlines);
        }
    }
    for (const { part, firstStaff } of parts) {
        if (part.staffCount > 1) {
            addGroup(part.staffSymbol ?? 'brace', firstStaff, firstStaff + part.staffCount - 1, true);
        }
    }
    return groups;
}

export function computeSystemFrame(selection: PartSelection, width: number, isFirstSystem: boolean): SystemFrame {
    const groups = listStaffGroups(selection);
    const groupsWidth = Math.max(0, ...groups.map(({ symbol, offset }) => offset + GROUP_SYMBOL_WIDTHS[symbol]));
    const maxNameWidth =
        width * (isFirstSystem && width >= MIN_WIDTH_TO_INDENT ? FIRST_NAME_WIDTH_FRACTION : NAME_WIDTH_FRACTION);
    const measureName = (text: string): number => measureText(text, 'serif', PART_NAME_FONT_SIZE);
    const names = listPartNames(selection, isFirstSystem);
    const wrappedNames = names.map((name) => (name ? wrapText(name, 'serif', PART_NAME_FONT_SIZE, maxNameWidth) : []));
    const areNamesInMargin = wrappedNames.every(
        (lines, index) => lines.length <= MAX_NAME_LINE_COUNT && lines.join(' ') === names[index],
    );
    const namesWidth = areNamesInMargin ? Math.max(0, ...wrappedNames.flat().map(measureName)) : 0;
    const sideMargin = computeSideMargin(width);
    const labelsWidth = groupsWidth + (namesWidth && namesWidth + PART_NAME_GAP);
    return {
        groups,
        groupsWidth,
        names: areNamesInMargin ? wrappedNames : names.map((name) => (name ? [name] : [])),
        areNamesInMargin,
        staffLeft: sideMargin + Math.max(0, labelsWidth - MIN_SIDE_MARGIN / 2),
        rightMargin: sideMargin,
    };
}
