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
// A skew moves one control point towards its end, and the other away from its end by this multiple of that distance.
const FAR_SHOULDER_RATIO = 1.3;
const PARAMETER_TOLERANCE = 0.003;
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

/** The x of the first control point, as a fraction of the length. That of the second is `1 - getShoulder(-skew)`. */
function getShoulder(skew: number): number {
    return SHOULDER * (1 - skew * (skew > 0 ? 1 : FAR_SHOULDER_RATIO));
}

function getProgress(t: number, nearX: number, farX: number): number {
    return 3 * (1 - t) * t * ((1 - t) * nearX + t * farX) + t * t * t;
}

function getCurvePoint({ from, to, side, height, skew = 0 }: Curve, t: number): Point {
    const progress =
        skew === 0 ? getProgress(t, SHOULDER, 1 - SHOULDER) : getProgress(t, getShoulder(skew), 1 - getShoulder(-skew));
    return {
        x: from.x + (to.x - from.x) * progress,
        y: from.y + (to.y - from.y) * progress + side * height * 4 * t * (1 - t),
    };
}

/** The inverse of `getProgress` for a skewed curve, by bisection. */
function findSkewedParameter(progress: number, skew: number): number {
    const nearX = getShoulder(skew);
    const farX = 1 - getShoulder(-skew);
    let t = 0.5;
    for (let step = 0.25; step > PARAMETER_TOLERANCE; step /= 2) {
        t += getProgress(t, nearX, farX) < progress ? step : -step;
    }
    return t;
}

/** The bulge, as a fraction of the curve's height, at a fraction of its horizontal length. */
export function getBulge(progress: number, skew: number): number {
    // For a symmetric curve, this polynomial is close to the inverse of `getProgress`.
    const t =
        skew === 0
            ? progress + (1 - 3 * SHOULDER) * progress * (1 - progress) * (1 - 2 * progress)
            : findSkewedParameter(progress, skew);
    return 4 * t * (1 - t);
}

function drawTaperedCurve(canvas: Canvas, { from, to, side, height, skew = 0 }: Curve): void {
    const width = toDisplayUnits(to.x - from.x);
    const rise = toDisplayUnits(to.y - from.y);
    const near = getShoulder(skew);
    const far = 1 - getShoulder(-skew);
    const nearX = Math.round(width * near);
    const nearY = Math.round(rise * near);
    const farX = Math.round(width * far);
    const farY = Math.round(rise * far);
    // The two edges are offset vertically, which would leave a steep curve thin.
    const slope = (to.y - from.y) / (to.x - from.x);
    const swell = (MIDDLE_THICKNESS * Math.min(MAX_THICKENING, Math.hypot(1, slope)) - END_THICKNESS) / 2;
    const lower = toDisplayUnits((side * height + swell) / PEAK_RATIO);
    const upper = toDisplayUnits((side * height - swell) / PEAK_RATIO);
    // The steep end of a skewed curve gets its thickness from a sideways offset.
    const spread = toDisplayUnits(side * skew * MIDDLE_THICKNESS);
    const lowerNearX = skew > 0 ? nearX - spread : nearX;
    const lowerFarX = skew > 0 ? farX : farX - spread;
    const lowerEdge = `c${lowerNearX} ${nearY + lower} ${lowerFarX} ${farY + lower} ${width} ${rise}`;
    const upperEdge = `c${farX - width} ${farY + upper - rise} ${nearX - width} ${nearY + upper - rise} ${-width} ${-rise}`;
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
