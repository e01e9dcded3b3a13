import type { MeasureSpacing } from '../layout/measureLayout';
import { createRestSpring, endsMovement, measureSlot } from '../layout/measureSlots';
import { TIGHT_DENSITY } from '../layout/measureSpacing';
import type { PartSelection } from '../layout/partSelection';
import { getSpringLength, solveStretch, sumSpringLengths } from '../layout/springs';
import type { SystemFrame } from '../layout/systemFrame';
import type { MeasureRange } from './engravedSystem';
import type { PlacedMeasure } from './systemContext';

// The last system of a movement stays short when, at this stretch, it would fill less than this fraction of the width.
const MIN_FINAL_FILL = 0.7;
const SHORT_SYSTEM_STRETCH = 1.3;

export interface HorizontalLayout {
    /** The requested width, or more when the content does not fit it. */
    readonly width: number;
    readonly staffRight: number;
    readonly measures: readonly PlacedMeasure[];
}

/** `room` is the width that the system has for the springs of all its slots. */
function getSlotSpacing(
    selection: PartSelection,
    { firstMeasure, lastMeasure }: MeasureRange,
    room: number,
): MeasureSpacing {
    if (lastMeasure > firstMeasure) {
        const summary = selection.score.header.measures[firstMeasure - 1];
        return {
            ...selection.getSpacing(firstMeasure),
            onsets: [0, summary.duration],
            springs: [createRestSpring(summary)],
        };
    }
    return selection.getContentWidths(firstMeasure).minimum > room
        ? selection.computeSpacing(firstMeasure, TIGHT_DENSITY)
        : selection.getSpacing(firstMeasure);
}

/** Justifies the slots of one system within its frame. */
export function placeMeasures(
    selection: PartSelection,
    slots: readonly MeasureRange[],
    { staffLeft, rightMargin }: SystemFrame,
    requestedWidth: number,
): HorizontalLayout {
    const summaries = selection.score.header.measures;
    const slotWidths = slots.map((slot) => measureSlot(selection, slot));
    const startWidths = slotWidths.map((widths, index) => (index === 0 ? widths.systemStart : widths.inlineStart));
    const { courtesy } = slotWidths[slots.length - 1];
    const fixedWidth = slotWidths.reduce(
        (sum, { end }, index) => sum + startWidths[index] + end,
        staffLeft + courtesy + rightMargin,
    );
    const spacings = slots.map((slot) => getSlotSpacing(selection, slot, requestedWidth - fixedWidth));
    const springs = spacings.flatMap((spacing) => spacing.springs);
    const width = Math.max(requestedWidth, fixedWidth + sumSpringLengths(springs, 0));
    const isShort =
        endsMovement(summaries, slots[slots.length - 1].lastMeasure) &&
        fixedWidth + sumSpringLengths(springs, SHORT_SYSTEM_STRETCH) < width * MIN_FINAL_FILL;
    const stretch = isShort ? SHORT_SYSTEM_STRETCH : solveStretch(springs, width - fixedWidth);

    let x = staffLeft;
    const measures = slots.map(({ firstMeasure, lastMeasure }, index): PlacedMeasure => {
        const left = x;
        const spacing = spacings[index];
        const signs = selection.getSignatureWidths(firstMeasure);
        const signsRight = left + (index === 0 ? signs.opening : signs.signatureChanges);
        const columnXs = [(x += startWidths[index])];
        for (const spring of spacing.springs) {
            columnXs.push((x += getSpringLength(spring, stretch)));
        }
        x += slotWidths[index].end;
        return {
            firstMeasure,
            lastMeasure,
            summary: summaries[firstMeasure - 1],
            spacing,
            left,
            signsRight,
            columnXs,
            right: x,
        };
    });
    return { width, staffRight: x + courtesy, measures };
}
