import { getGlyph } from '../../fonts/glyphs';
import { BARLINE_SIGN_GAP } from '../../layout/measureSlots';
import { ABOVE } from '../../layout/staffGeometry';
import { setText } from '../../layout/symbols/inlineText';
import { getTextExtent } from '../canvas';
import type { SystemContext } from '../systemContext';
import { stackGlyph } from './outerMarks';

const REPEAT_COUNT_FONT_SIZE = 1.6;

/** Fermatas on barlines, and the count of a section that is played more than twice. */
export function drawBarlineMarks(context: SystemContext): void {
    const { header } = context.selection.score;
    const [staff] = context.staves;
    for (const { lastMeasure, right } of context.measures) {
        const { hasBarlineFermata, repeatCount = 0, ending } = header.measures[lastMeasure - 1];
        if (hasBarlineFermata) {
            stackGlyph(context, staff, getGlyph('fermataAbove'), right, ABOVE);
        }
        if (repeatCount > 2 && !ending) {
            const text = setText(`${repeatCount}×`, 'serifBold', REPEAT_COUNT_FONT_SIZE);
            const left = right - text.width;
            staff.drawText(text, left, staff.findFreeBaseline(ABOVE, getTextExtent(text, left), BARLINE_SIGN_GAP));
        }
    }
}
