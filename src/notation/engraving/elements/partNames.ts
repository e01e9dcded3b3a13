import { measureText } from '../../fonts/textMetrics';
import { ABOVE } from '../../layout/staffGeometry';
import { setText } from '../../layout/symbols/inlineText';
import { PART_NAME_FONT_SIZE, PART_NAME_GAP } from '../../layout/systemFrame';
import { type Canvas, getTextExtent } from '../canvas';
import type { PlacedPart, SystemContext } from '../systemContext';

const LINE_HEIGHT = PART_NAME_FONT_SIZE * 1.1;
const CAP_HALF_HEIGHT = PART_NAME_FONT_SIZE * 0.33;
const ABOVE_STAFF_FONT_SIZE = 1.35;
// Clears the top of a G clef.
const ABOVE_STAFF_INDENT = 3.7;
const MIN_ABOVE_STAFF_INDENT = 0.8;
const ABOVE_STAFF_PADDING = 0.1;
const NOTE_CLEARANCE = 0.3;

/** On a narrow screen a name stands over the start of its staff, where it takes no width from the music. */
export function drawPartNameAboveStaff(
    { frame, width, measures }: SystemContext,
    { nameLines, staves: [staff] }: PlacedPart,
): void {
    if (frame.areNamesInMargin || nameLines.length === 0) {
        return;
    }
    const indentedLeft = frame.staffLeft + ABOVE_STAFF_INDENT;
    const text = setText(nameLines[0], 'serif', ABOVE_STAFF_FONT_SIZE, width - indentedLeft - frame.rightMargin);
    const findBaseline = (x: number): number =>
        staff.findFreeBaseline(ABOVE, getTextExtent(text, x), ABOVE_STAFF_PADDING);
    // High notes at the start of the system would lift the name away from its staff, so it may move over the clef.
    const leftBeforeNotes = Math.min(indentedLeft, measures[0].signsRight - text.width - NOTE_CLEARANCE);
    const outdentedLeft = Math.max(frame.staffLeft + MIN_ABOVE_STAFF_INDENT, leftBeforeNotes);
    const left = findBaseline(outdentedLeft) > findBaseline(indentedLeft) ? outdentedLeft : indentedLeft;
    const baseline = findBaseline(left);
    staff.drawText(text, left, baseline);
    staff.textBoxes.push({ x: left, y: baseline - text.ascent, width: text.width, height: text.ascent });
}

export function drawPartNamesInMargin({ frame, parts }: SystemContext, canvas: Canvas): void {
    const right = frame.staffLeft - frame.groupsWidth - PART_NAME_GAP;
    for (const { nameLines, staves } of frame.areNamesInMargin ? parts : []) {
        const lastStaff = staves[staves.length - 1];
        const centerY = (staves[0].y + lastStaff.y + lastStaff.geometry.height) / 2;
        nameLines.forEach((line, index) => {
            const baseline = centerY + CAP_HALF_HEIGHT + (index - (nameLines.length - 1) / 2) * LINE_HEIGHT;
            const left = right - measureText(line, 'serif', PART_NAME_FONT_SIZE);
            canvas.drawText(setText(line, 'serif', PART_NAME_FONT_SIZE), left, baseline);
        });
    }
}
