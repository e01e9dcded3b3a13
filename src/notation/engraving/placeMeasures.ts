import type { Spring } from '../layout/measureLayout';
import { measureSlot, MULTI_MEASURE_REST_SPRING } from '../layout/measureSlots';
import type { PartSelection } from '../layout/partSelection';
import { getSpringLength, solveStretch, sumSpringLengths } from '../layout/springs';
import { SIDE_MARGIN } from '../layout/systemFrame';
import type { MeasureRange } from './engravedSystem';
import type { PlacedMeasure } from './systemContext';

// The last system stays short when, at this stretch, it would fill less than this fraction of the width.
const MIN_FINAL_FILL = 0.7;
const SHORT_SYSTEM_STRETCH = 1.3;

export interface HorizontalLayout {
    /** The requested width, or more when the content does not fit it. */
    readonly width: number;
    readonly staffRight: number;
    readonly measures: readonly PlacedMeasure[];
}

/** Justifies the slots of one system between `staffLeft` and the right margin. */
export function placeMeasures(
    selection: PartSelection,
    slots: readonly MeasureRange[],
    staffLeft: number,
    requestedWidth: number,
): HorizontalLayout {
    const summaries = selection.score.header.measures;
    const entries = slots.map((slot, index) => {
        const widths = measureSlot(selection, slot);
        const signs = selection.getSignatureWidths(slot.firstMeasure);
        const ownSpacing = selection.getSpacing(slot.firstMeasure);
        const onsets = [0, summaries[slot.firstMeasure - 1].duration];
        const isFolded = slot.lastMeasure > slot.firstMeasure;
        return {
            slot,
            widths,
            spacing: isFolded ? { ...ownSpacing, onsets, springs: [MULTI_MEASURE_REST_SPRING] } : ownSpacing,
            startWidth: index === 0 ? widths.systemStart : widths.inlineStart,
            signsWidth: index === 0 ? signs.opening : signs.signatureChanges,
        };
    });
    const { slot: lastSlot, widths: lastWidths } = entries[entries.length - 1];
    const springs = ([] as Spring[]).concat(...entries.map(({ spacing }) => spacing.springs));
    const fixedWidth = entries.reduce(
        (sum, { startWidth, widths }) => sum + startWidth + widths.end,
        staffLeft + lastWidths.courtesy + SIDE_MARGIN,
    );
    const width = Math.max(requestedWidth, fixedWidth + sumSpringLengths(springs, 0));

    const isShort =
        lastSlot.lastMeasure === summaries.length &&
        fixedWidth + sumSpringLengths(springs, SHORT_SYSTEM_STRETCH) < width * MIN_FINAL_FILL;
    const stretch = isShort ? SHORT_SYSTEM_STRETCH : solveStretch(springs, width - fixedWidth);

    let x = staffLeft;
    const measures = entries.map(({ slot, widths, spacing, startWidth, signsWidth }): PlacedMeasure => {
        const left = x;
        const columnXs = [(x += startWidth)];
        for (const spring of spacing.springs) {
            columnXs.push((x += getSpringLength(spring, stretch)));
        }
        x += widths.end;
        const summary = summaries[slot.firstMeasure - 1];
        return {
            firstMeasure: slot.firstMeasure,
            lastMeasure: slot.lastMeasure,
            summary,
            spacing,
            left,
            signsRight: left + signsWidth,
            columnXs,
            right: x,
        };
    });
    return { width, staffRight: x + lastWidths.courtesy, measures };
}
