import { getGlyph } from '../../fonts/glyphs';
import { listSlashOnsets } from '../../layout/columns';
import { setTimeDigits } from '../../layout/symbols/timeSignatures';
import type { MeasureStyle } from '../../model';
import type { StaffCanvas } from '../staffCanvas';
import { findOnsetX, type PlacedMeasure, type PlacedPart, type PlacedPartMeasure } from '../systemContext';
import { drawSign } from './signatures';

const REST_BAR_THICKNESS = 0.8;
const REST_BAR_END_THICKNESS = 0.16;
const REST_BAR_INSET = 1;
const COUNT_SCALE = 0.88;
const COUNT_RISE = 1.5;

function drawCount(staff: StaffCanvas, count: number, centerX: number): void {
    const digits = setTimeDigits(String(count), COUNT_SCALE);
    staff.drawGlyphGroup(digits, centerX - digits.width / 2, staff.barlineTop - COUNT_RISE);
}

function drawMultiMeasureRest(staff: StaffCanvas, { firstMeasure, lastMeasure, columnXs }: PlacedMeasure): void {
    const [left, right] = [columnXs[0], columnXs[1] - REST_BAR_INSET];
    const { middle } = staff.geometry;
    staff.drawHorizontalLine(left, right, middle, REST_BAR_THICKNESS);
    staff.drawVerticalLine(left, middle - 1, middle + 1, REST_BAR_END_THICKNESS);
    staff.drawVerticalLine(right - REST_BAR_END_THICKNESS, middle - 1, middle + 1, REST_BAR_END_THICKNESS);
    staff.elements.push({
        kind: 'rest',
        measure: firstMeasure,
        x: left,
        y: middle - 1,
        width: right - left,
        height: 2,
    });
    drawCount(staff, lastMeasure - firstMeasure + 1, (left + right) / 2);
}

/** A sign for several measures stands on the barline in their middle, or just before it at the end of a system. */
function drawMeasureRepeat(staff: StaffCanvas, measure: PlacedMeasure, style: MeasureStyle, endsSystem: boolean): void {
    const { measureCount = 1, measureOffset = 0 } = style;
    if (measureOffset !== Math.floor((measureCount - 1) / 2)) {
        return;
    }
    const glyph = getGlyph(measureCount === 1 ? 'repeat1Bar' : measureCount === 4 ? 'repeat4Bars' : 'repeat2Bars');
    const barlineX = endsSystem ? measure.right - glyph.right / 2 : measure.right;
    const centerX = measureCount % 2 === 1 ? (measure.signsRight + measure.right) / 2 : barlineX;
    staff.drawGlyph(glyph, centerX - glyph.right / 2, staff.geometry.middle);
    if (measureCount > 1) {
        drawCount(staff, measureCount, centerX);
    }
}

/** Signs that stand for notes (multi-measure rests, measure repeats, slashes), and changes inside the measure. */
export function drawMeasureSigns(part: PlacedPart, partMeasure: PlacedPartMeasure): void {
    const { measure, layout } = partMeasure;
    if (measure.lastMeasure > measure.firstMeasure) {
        part.staves.forEach((staff) => drawMultiMeasureRest(staff, measure));
        return;
    }
    for (const { staffIndex, kind, glyphs, column, offsetX } of layout.innerSigns) {
        drawSign(part.staves[staffIndex], kind, glyphs, measure.columnXs[column] + offsetX, measure.firstMeasure);
    }
    for (const style of layout.source.styles ?? []) {
        const staff = part.staves[style.staffIndex];
        if (style.kind === 'measureRepeat') {
            drawMeasureRepeat(staff, measure, style, partMeasure === part.measures[part.measures.length - 1]);
            continue;
        }
        for (const onset of listSlashOnsets(layout.source, style, measure.summary.duration)) {
            staff.drawGlyph(getGlyph('noteheadSlashHorizontalEnds'), findOnsetX(measure, onset), staff.geometry.middle);
        }
    }
}
