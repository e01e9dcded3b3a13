import { getGlyph } from '../../fonts/glyphs';
import { BARLINE_SIGN_GAP } from '../../layout/measureSlots';
import {
    type BarlineShape,
    type BarlineStroke,
    getClosingBarline,
    getInnerBarline,
    getOpeningBarline,
    measureBarline,
    STROKE_GAP,
    STROKE_WIDTHS,
} from '../../layout/symbols/barlines';
import type { Canvas } from '../canvas';
import type { StaffCanvas } from '../staffCanvas';
import type { SystemContext } from '../systemContext';
import { STAFF_LINE_THICKNESS } from './staffLines';

const DASH_PATTERNS = { dashed: { dash: 0.55, period: 0.86 }, dotted: { dash: 0.2, period: 0.54 } };
const TEXT_CLEARANCE = 0.2;

/** Adjacent staves that one barline runs through. */
type StaffRun = readonly StaffCanvas[];

/** Barlines join the staves of a part or a group, except where they would cut through lyrics. */
function listStaffRuns({ staves, frame }: SystemContext): StaffRun[] {
    const runs: StaffCanvas[][] = [];
    staves.forEach((staff, index) => {
        const upper = staves[index - 1];
        const isJoined =
            upper !== undefined &&
            frame.groups.some(
                (group) =>
                    group.hasJoinedBarlines &&
                    group.firstStaff <= upper.selectedIndex &&
                    group.lastStaff >= staff.selectedIndex,
            ) &&
            !upper.elements.some(({ kind }) => kind === 'lyric');
        if (isJoined) {
            runs[runs.length - 1].push(staff);
        } else {
            runs.push([staff]);
        }
    });
    return runs;
}

function drawStaffStroke(canvas: Canvas, stroke: 'repeatDots' | 'tick' | 'short', x: number, staff: StaffCanvas): void {
    const { middle, lineSpacing, lineCount } = staff.geometry;
    if (stroke === 'repeatDots') {
        const offset = lineCount % 2 === 1 ? lineSpacing / 2 : lineSpacing;
        canvas.drawGlyph(getGlyph('repeatDot'), x, staff.y + middle - offset);
        canvas.drawGlyph(getGlyph('repeatDot'), x, staff.y + middle + offset);
    } else {
        const [top, height] = stroke === 'tick' ? [-0.5, 1] : [middle - 1, 2];
        canvas.drawRectangle(x, staff.y + top, STROKE_WIDTHS[stroke], height);
    }
}

/** The stretches of a barline at `x` between `top` and `bottom` that no text covers, from top to bottom. */
function listUncoveredRanges(run: StaffRun, x: number, top: number, bottom: number): [number, number][] {
    const covered: [number, number][] = [];
    for (const staff of run.length > 1 ? run : []) {
        for (const box of staff.textBoxes) {
            const y = staff.y + box.y;
            if (x > box.x - TEXT_CLEARANCE && x < box.x + box.width && y > top && y < bottom) {
                covered.push([y - TEXT_CLEARANCE, y + box.height + TEXT_CLEARANCE]);
            }
        }
    }
    const ranges: [number, number][] = [];
    let y = top;
    for (const [coveredTop, coveredBottom] of covered.sort((first, second) => first[0] - second[0])) {
        if (coveredTop > y) {
            ranges.push([y, coveredTop]);
        }
        y = Math.max(y, coveredBottom);
    }
    ranges.push([y, bottom]);
    return ranges;
}

function drawStroke(canvas: Canvas, stroke: BarlineStroke, x: number, run: StaffRun): void {
    if (stroke === 'repeatDots' || stroke === 'tick' || stroke === 'short') {
        run.forEach((staff) => drawStaffStroke(canvas, stroke, x, staff));
        return;
    }
    const last = run[run.length - 1];
    const top = run[0].y + run[0].barlineTop - STAFF_LINE_THICKNESS / 2;
    const bottom = last.y + last.barlineBottom + STAFF_LINE_THICKNESS / 2;
    const { dash, period } =
        stroke === 'dashed' || stroke === 'dotted' ? DASH_PATTERNS[stroke] : { dash: Infinity, period: Infinity };
    for (const [fromY, toY] of listUncoveredRanges(run, x, top, bottom)) {
        for (let y = fromY; y < toY; y += period) {
            canvas.drawVerticalLine(x, y, Math.min(toY, y + dash), STROKE_WIDTHS[stroke]);
        }
    }
}

function drawShape(canvas: Canvas, shape: BarlineShape, left: number, runs: readonly StaffRun[]): void {
    let x = left;
    for (const stroke of shape) {
        for (const run of runs) {
            drawStroke(canvas, stroke, x, run);
        }
        x += STROKE_WIDTHS[stroke] + STROKE_GAP;
    }
}

export function drawBarlines(context: SystemContext, canvas: Canvas): void {
    const { header } = context.selection.score;
    const runs = listStaffRuns(context);
    if (context.staves.length > 1) {
        drawStroke(canvas, 'thin', context.frame.staffLeft, context.staves);
    }
    let previousClosing: BarlineShape = [];
    for (const { summary, lastMeasure, left, signsRight, right } of context.measures) {
        // Straight after a barline, an opening repeat takes over that barline's last stroke.
        const overlap = measureBarline(previousClosing.slice(-1));
        drawShape(
            canvas,
            getOpeningBarline(summary),
            signsRight > left ? signsRight + BARLINE_SIGN_GAP : left - overlap,
            runs,
        );
        previousClosing = getClosingBarline(header.measures[lastMeasure - 1]);
        drawShape(canvas, previousClosing, right - measureBarline(previousClosing), runs);
    }
    for (const { measures, staves } of context.parts) {
        for (const { measure, layout } of measures) {
            for (const { barline, column, offsetX } of measure.firstMeasure === measure.lastMeasure
                ? layout.innerBarlines
                : []) {
                drawShape(canvas, getInnerBarline(barline), measure.columnXs[column] + offsetX, [staves]);
            }
        }
    }
}
