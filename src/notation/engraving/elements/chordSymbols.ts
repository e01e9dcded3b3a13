import { ABOVE } from '../../layout/staffGeometry';
import { getTextExtent } from '../canvas';
import { drawRows, type RowItem, type RowStyle } from '../rows';
import { clampLeft, type PlacedPart, type SystemContext } from '../systemContext';

const ROW: RowStyle = { maxGap: Infinity, padding: 0.2, staffPadding: 0.8 };

export function drawChordSymbols(context: SystemContext, part: PlacedPart): void {
    for (const staff of part.staves) {
        const items: RowItem[] = [];
        for (const { measure, layout } of part.measures) {
            for (const { text, column } of layout.chordSymbols.filter(
                ({ staffIndex }) => staffIndex === staff.staffIndex,
            )) {
                const { width, ascent, descent } = text;
                const x = clampLeft(context, measure.columnXs[column], width);
                const draw = (baseline: number): void => {
                    const [y, height] = [baseline - ascent, ascent + descent];
                    staff.drawText(text, x, baseline);
                    staff.elements.push({ kind: 'chordSymbol', measure: measure.firstMeasure, x, y, width, height });
                };
                items.push({ ...getTextExtent(text, x), draw });
            }
        }
        drawRows(staff, items, ABOVE, ROW);
    }
}
