import { getStaffGeometry } from '../../layout/staffGeometry';
import type { Canvas } from '../canvas';
import type { StaffCanvas } from '../staffCanvas';
import type { SystemContext } from '../systemContext';

export const STAFF_LINE_THICKNESS = 0.11;

function drawLine(canvas: Canvas, staff: StaffCanvas, y: number, left: number, right: number): void {
    const gaps = staff.lineGaps.filter(
        (gap) => Math.abs(gap.y - y) < STAFF_LINE_THICKNESS && gap.left > left && gap.left < right,
    );
    let x = left;
    for (const gap of gaps.sort((first, second) => first.left - second.left)) {
        canvas.drawHorizontalLine(x, gap.left, staff.y + y, STAFF_LINE_THICKNESS);
        x = Math.max(x, gap.right);
    }
    canvas.drawHorizontalLine(x, right, staff.y + y, STAFF_LINE_THICKNESS);
}

/** The number of lines may change at a barline. */
export function drawStaffLines(context: SystemContext, canvas: Canvas): void {
    for (const { staves, measures } of context.parts) {
        for (const staff of staves) {
            const geometries = measures.map(({ layout }) => getStaffGeometry(layout.source.staves[staff.staffIndex]));
            let left = context.frame.staffLeft;
            geometries.forEach(({ lineCount, lineSpacing }, index) => {
                const next = geometries[index + 1];
                if (next?.lineCount === lineCount && next.lineSpacing === lineSpacing) {
                    return;
                }
                const right = next ? measures[index].measure.right : context.staffRight;
                for (let line = 0; line < lineCount; line++) {
                    drawLine(canvas, staff, line * lineSpacing, left, right);
                }
                left = right;
            });
        }
    }
}
