import type { SignColumn } from '../../layout/measureSignatures';

import { endsMovement } from '../../layout/measureSlots';
import type { GlyphGroup } from '../../layout/symbols/glyphGroup';
import type { StaffCanvas } from '../staffCanvas';
import type { SystemContext } from '../systemContext';

export function drawSign(
    staff: StaffCanvas,
    kind: SignColumn['kind'],
    sign: GlyphGroup,
    x: number,
    measure: number,
): void {
    staff.drawGlyphGroup(sign, x, 0);
    staff.elements.push({ kind, measure, x, y: sign.top, width: sign.width, height: sign.bottom - sign.top });
}

function drawColumns(context: SystemContext, columns: readonly SignColumn[], left: number, measure: number): void {
    let x = left;
    for (const { kind, signs, gap, width } of columns) {
        for (const staff of width > 0 ? context.staves : []) {
            const sign = signs[staff.selectedIndex];
            if (sign) {
                drawSign(staff, kind, sign, x + gap, measure);
            }
        }
        x += width;
    }
}

/** Clefs, key signatures and time signatures at barlines, with the courtesy signs for the next system. */
export function drawSignatures(context: SystemContext): void {
    const { selection } = context;
    drawColumns(
        context,
        selection.getSignatures(context.firstMeasure).opening,
        context.frame.staffLeft,
        context.firstMeasure,
    );
    for (const { lastMeasure, columnXs, right } of context.measures) {
        if (endsMovement(selection.score.header.measures, lastMeasure)) {
            return;
        }
        const widths = selection.getSignatureWidths(lastMeasure + 1);
        if (widths.clefChanges + widths.signatureChanges > 0) {
            const { clefChanges, signatureChanges } = selection.getSignatures(lastMeasure + 1);
            drawColumns(context, clefChanges, columnXs[columnXs.length - 1], lastMeasure);
            drawColumns(context, signatureChanges, right, Math.min(lastMeasure + 1, context.lastMeasure));
        }
    }
}
