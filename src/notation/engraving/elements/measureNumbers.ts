import { ABOVE } from '../../layout/staffGeometry';
import { setText } from '../../layout/symbols/inlineText';
import { getTextExtent } from '../canvas';
import { clampLeft, type SystemContext } from '../systemContext';

const FONT_SIZE = 1.5;
const MAX_LABEL_LENGTH = 8;
const OUTDENT = 0.4;
const MIN_RISE = 1.5;

/** The label of the first measure, above the clef of every system but the first. */
export function drawMeasureNumber(context: SystemContext): void {
    const { label, isImplicit } = context.measures[0].summary;
    if (context.firstMeasure === 1 || isImplicit) {
        return;
    }
    const [staff] = context.staves;
    const text = setText(label.slice(0, MAX_LABEL_LENGTH), 'serifItalic', FONT_SIZE);
    const left = clampLeft(context, context.frame.staffLeft - OUTDENT, text.width);
    staff.drawText(text, left, Math.min(-MIN_RISE, staff.findFreeBaseline(ABOVE, getTextExtent(text, left), 0)));
}
