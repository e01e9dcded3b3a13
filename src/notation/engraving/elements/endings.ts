import { ABOVE } from '../../layout/staffGeometry';
import { setText } from '../../layout/symbols/inlineText';
import type { Ending } from '../../model';
import { drawRows, type RowItem, type RowStyle } from '../rows';
import { containsMeasure, type SystemContext } from '../systemContext';
import { LINE_THICKNESS } from './lines';

const FONT_SIZE = 1.6;
const HOOK_LENGTH = 1.9;
const INSET = 0.15;
const TEXT_INSET = 0.5;
const TEXT_DROP = 1.55;
const MIN_TEXT_WIDTH = 4;
const ROW: RowStyle = { maxGap: 1, padding: 0.3, staffPadding: 1 };

/** The item's baseline is the horizontal line. */
function createEndingItem(context: SystemContext, ending: Ending): RowItem {
    const [staff] = context.staves;
    const measures = context.measures.filter(({ summary }) => summary.ending?.first === ending.first);
    const left = (measures[0] === context.measures[0] ? measures[0].signsRight : measures[0].left) + INSET;
    const right = measures[measures.length - 1].right - INSET;
    const hasStart = containsMeasure(context, ending.first);
    const text = setText(
        hasStart ? ending.text : '',
        'serifBold',
        FONT_SIZE,
        Math.max(MIN_TEXT_WIDTH, right - left - TEXT_INSET),
    );
    const draw = (y: number): void => {
        staff.drawRectangle(left, y, right - left, LINE_THICKNESS);
        staff.drawText(text, left + TEXT_INSET, y + TEXT_DROP);
        if (hasStart) {
            staff.drawRectangle(left, y, LINE_THICKNESS, HOOK_LENGTH);
        }
        if (ending.isClosed && containsMeasure(context, ending.last)) {
            staff.drawRectangle(right - LINE_THICKNESS, y, LINE_THICKNESS, HOOK_LENGTH);
        }
    };
    return { left, right, ascent: 0, descent: Math.max(HOOK_LENGTH, TEXT_DROP + text.descent), draw };
}

/** Volta brackets, above the top staff. */
export function drawEndings(context: SystemContext): void {
    const items = context.measures.flatMap(({ summary: { ending } }, index) => {
        const isNew = ending?.first !== context.measures[index - 1]?.summary.ending?.first;
        return ending && ending.text !== '' && isNew ? [createEndingItem(context, ending)] : [];
    });
    drawRows(context.staves[0], items, ABOVE, ROW);
}
