import { toDisplayUnits } from '../../fonts/glyphs';
import type { Side } from '../../layout/staffGeometry';
import type { LineStyle } from '../../model';
import type { Canvas } from '../canvas';
import { LINE_THICKNESS, type Point } from './lines';

const END_THICKNESS = 0.07;
const MIDDLE_THICKNESS = 0.21;
const MAX_THICKENING = 2;
// The control points' distance from the ends, as a fraction of the length. Less than a third gives fuller shoulders.
const SHOULDER = 0.24;
// A cubic Bézier curve reaches this fraction of its control points' height.
const PEAK_RATIO = 0.75;
const SKYLINE_STEP = 1.2;
const DASH_PERIOD = 0.9;
// The gap after each dash or dot, as a fraction of the period.
const DASH_GAPS = { dashed: 0.4, dotted: 0.75 };

/** A tie or slur from left to right, bulging `height` towards `side`. */
export interface Curve {
    readonly from: Point;
    readonly to: Point;
    readonly side: Side;
    readonly height: number;
    /** From -1 to 1. Positive values move the bulge towards `from`. Defaults to 0. */
    readonly skew?: number;
}

function getBulgeAtParameter(t: number, skew: number): number {
    return 4 * t * (1 - t) * (1 + skew * (1 - 2 * t));
}

function getCurvePoint({ from, to, side, height, skew = 0 }: Curve, t: number): Point {
    const progress = 3 * (1 - t) * t * ((1 - t) * SHOULDER + t * (1 - SHOULDER)) + t * t * t;
    return {
        x: from.x + (to.x - from.x) * progress,
        y: from.y + (to.y - from.y) * progress + side * height * getBulgeAtParameter(t, skew),
    };
}

/** The bulge, as a fraction of the curve's height, at a fraction of its horizontal length. */
export function getBulge(progress: number, skew: number): number {
    // Close to the inverse of the progress polynomial above.
    const t = progress + (1 - 3 * SHOULDER) * progress * (1 - progress) * (1 - 2 * progress);
    return getBulgeAtParameter(t, skew);
}

function drawTaperedCurve(canvas: Canvas, { from, to, side, height, skew = 0 }: Curve): void {
    const [width, rise] = [toDisplayUnits(to.x - from.x), toDisplayUnits(to.y - from.y)];
    const [nearX, nearY] = [Math.round(width * SHOULDER), Math.round(rise * SHOULDER)];
    const [farX, farY] = [width - nearX, rise - nearY];
    // The two edges are offset vertically, which would leave a steep curve thin.
    const slope = (Math.abs(to.y - from.y) + Math.abs(skew) * height) / (to.x - from.x);
    const swell = (MIDDLE_THICKNESS * Math.min(MAX_THICKENING, Math.hypot(1, slope)) - END_THICKNESS) / 2;
    const lower = toDisplayUnits((side * height + swell) / PEAK_RATIO);
    const upper = toDisplayUnits((side * height - swell) / PEAK_RATIO);
    const lean = toDisplayUnits((side * height * skew) / PEAK_RATIO);
    const lowerEdge = `c${nearX} ${nearY + lower + lean} ${farX} ${farY + lower - lean} ${width} ${rise}`;
    const upperEdge = `c${-nearX} ${upper - lean - nearY} ${-farX} ${upper + lean - farY} ${-width} ${-rise}`;
    canvas.drawOutline(
        `${lowerEdge}v${-toDisplayUnits(END_THICKNESS)}${upperEdge}z`,
        from.x,
        from.y + END_THICKNESS / 2,
    );
}

export function drawCurve(canvas: Canvas, curve: Curve, lineStyle: LineStyle = 'solid'): void {
    const width = curve.to.x - curve.from.x;
    if (width <= 0) {
        return;
    }
    const isBroken = lineStyle === 'dashed' || lineStyle === 'dotted';
    const stepCount = Math.max(2, Math.ceil(width / (isBroken ? DASH_PERIOD : SKYLINE_STEP)));
    let previous = curve.from;
    for (let step = 1; step <= stepCount; step++) {
        const point = getCurvePoint(curve, step / stepCount);
        const [top, bottom] = previous.y < point.y ? [previous.y, point.y] : [point.y, previous.y];
        canvas.skyline.add(previous.x, point.x, top - MIDDLE_THICKNESS, bottom + MIDDLE_THICKNESS);
        if (isBroken) {
            const end = getCurvePoint(curve, (step - DASH_GAPS[lineStyle]) / stepCount);
            canvas.drawLine(previous.x, previous.y, end.x, end.y, LINE_THICKNESS);
        }
        previous = point;
    }
    if (!isBroken) {
        drawTaperedCurve(canvas, curve);
    }
}
