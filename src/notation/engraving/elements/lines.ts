import { getGlyph, transformOutline } from '../../fonts/glyphs';
import type { LineStyle } from '../../model';
import type { Canvas } from '../canvas';

export const LINE_THICKNESS = 0.12;
export const WAVE_HALF_HEIGHT = 0.3;
const DASH_PATTERNS = { dashed: { dash: 0.55, period: 1.05 }, dotted: { dash: 0.16, period: 0.55 } };
// The fraction of a wave by which a line may run past its end.
const MAX_WAVE_OVERRUN = 0.2;
const WAVE = getGlyph('wiggleTrill');
const WAVE_CENTER_Y = (WAVE.top + WAVE.bottom) / 2;

export interface Point {
    readonly x: number;
    readonly y: number;
}

/** At any angle. The line is shortened to a whole number of waves. */
export function drawWavyLine(canvas: Canvas, from: Point, to: Point): void {
    const length = Math.hypot(to.x - from.x, to.y - from.y);
    if (length === 0) {
        return;
    }
    const [cosine, sine] = [(to.x - from.x) / length, (to.y - from.y) / length];
    const outline = cosine === 1 ? WAVE.outline : transformOutline('wiggleTrill', [cosine, sine, -sine, cosine]);
    const waveCount = Math.max(1, Math.floor(length / WAVE.advance + MAX_WAVE_OVERRUN));
    for (let wave = 0; wave < waveCount; wave++) {
        const x = from.x + wave * WAVE.advance * cosine;
        const y = from.y + wave * WAVE.advance * sine;
        const nextY = y + WAVE.advance * sine;
        canvas.drawOutline(outline, x + WAVE_CENTER_Y * sine, y - WAVE_CENTER_Y * cosine);
        canvas.skyline.add(
            x - WAVE_HALF_HEIGHT,
            x + WAVE.advance * cosine + WAVE_HALF_HEIGHT,
            Math.min(y, nextY) - WAVE_HALF_HEIGHT,
            Math.max(y, nextY) + WAVE_HALF_HEIGHT,
        );
    }
}

/** From left to right. */
export function drawStyledLine(canvas: Canvas, from: Point, to: Point, style: LineStyle): void {
    if (to.x <= from.x) {
        return;
    }
    if (style === 'wavy') {
        drawWavyLine(canvas, from, to);
        return;
    }
    const length = Math.hypot(to.x - from.x, to.y - from.y);
    const { dash, period } = style === 'solid' ? { dash: length, period: length } : DASH_PATTERNS[style];
    const [stepX, stepY] = [(to.x - from.x) / length, (to.y - from.y) / length];
    for (let start = 0; start < length; start += period) {
        const end = Math.min(length, start + dash);
        canvas.drawLine(
            from.x + start * stepX,
            from.y + start * stepY,
            from.x + end * stepX,
            from.y + end * stepY,
            LINE_THICKNESS,
        );
    }
}
