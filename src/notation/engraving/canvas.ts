import { DISPLAY_UNITS_PER_SPACE, type Glyph } from '../fonts/glyphs';
import { ABOVE, type Side } from '../layout/staffGeometry';
import type { GlyphGroup } from '../layout/symbols/glyphGroup';
import type { InlineText, TextSpan } from '../layout/symbols/inlineText';
import type { Skyline } from './skyline';

// Local bindings: these are read several times for every shape.
const { round } = Math;
const UNITS = DISPLAY_UNITS_PER_SPACE;
// Sloped shapes enter the skyline as steps of this width.
const SLOPE_STEP = 1.5;

/**
 * Collects filled outlines and text, in staff spaces, and records their extent in a skyline.
 * Every outline runs counterclockwise like the font's, so that overlapping shapes of one path never cancel out.
 */
export class Canvas {
    // Joined by move commands. The empty first item puts one before the first outline too.
    private readonly outlines: string[] = [''];
    readonly spans: TextSpan[] = [];

    constructor(readonly skyline: Skyline) {}

    /** All outlines as one SVG path, in display units. */
    buildPathData(): string {
        return this.outlines.join('M');
    }

    /** `outline` holds relative path commands in display units. The caller records its extent. */
    drawOutline(outline: string, x: number, y: number): void {
        this.outlines.push(round(x * UNITS) + ' ' + round(y * UNITS) + outline);
    }

    drawGlyph(glyph: Glyph, x: number, y: number): void {
        this.drawOutline(glyph.outline, x, y);
        this.skyline.add(x + glyph.left, x + glyph.right, y + glyph.top, y + glyph.bottom);
    }

    drawGlyphGroup(group: Pick<GlyphGroup, 'glyphs'>, x: number, y: number): void {
        for (const item of group.glyphs) {
            this.drawGlyph(item.glyph, x + item.x, y + item.y);
        }
    }

    drawRectangle(x: number, y: number, width: number, height: number): void {
        const heightUnits = round(height * UNITS);
        this.drawOutline('v' + heightUnits + 'h' + round(width * UNITS) + 'v' + -heightUnits + 'z', x, y);
        this.skyline.add(x, x + width, y, y + height);
    }

    /** `y` is the line's centre. */
    drawHorizontalLine(left: number, right: number, y: number, thickness: number): void {
        if (right > left) {
            this.drawRectangle(left, y - thickness / 2, right - left, thickness);
        }
    }

    /** `left` is the line's left edge; the two ends may come in either order. */
    drawVerticalLine(left: number, fromY: number, toY: number, thickness: number): void {
        if (fromY < toY) {
            this.drawRectangle(left, fromY, thickness, toY - fromY);
        } else {
            this.drawRectangle(left, toY, thickness, fromY - toY);
        }
    }

    /** A sloped line with upright ends, such as a beam. The y coordinates are on its centre line. */
    drawBand(left: number, leftY: number, right: number, rightY: number, thickness: number): void {
        const height = round(thickness * UNITS);
        const slope = round((right - left) * UNITS) + ' ' + round((rightY - leftY) * UNITS);
        this.drawOutline('v' + height + 'l' + slope + 'v' + -height + 'z', left, leftY - thickness / 2);
        const stepCount = leftY === rightY ? 1 : Math.ceil((right - left) / SLOPE_STEP);
        const stepX = (right - left) / stepCount;
        const stepY = (rightY - leftY) / stepCount;
        const reach = (Math.abs(stepY) + thickness) / 2;
        for (let step = 0; step < stepCount; step++) {
            const y = leftY + (step + 0.5) * stepY;
            this.skyline.add(left + step * stepX, left + (step + 1) * stepX, y - reach, y + reach);
        }
    }

    /** A line of even thickness at any angle short of vertical. */
    drawLine(left: number, leftY: number, right: number, rightY: number, thickness: number): void {
        if (right > left) {
            const lengthRatio = Math.hypot(right - left, rightY - leftY) / (right - left);
            this.drawBand(left, leftY, right, rightY, thickness * lengthRatio);
        }
    }

    drawText(text: InlineText, x: number, baseline: number): void {
        for (const span of text.spans) {
            const { font, fontSize } = span;
            this.spans.push({ text: span.text, font, fontSize, x: x + span.x, y: baseline + span.y });
        }
        for (const item of text.glyphs) {
            this.drawOutline(item.glyph.outline, x + item.x, baseline + item.y);
        }
        this.skyline.add(x, x + text.width, baseline - text.ascent, baseline + text.descent);
    }

    /** The baseline nearest the staff at which a box of this extent is `padding` clear of everything on `side`. */
    findFreeBaseline(side: Side, extent: Extent, padding: number): number {
        const edge = this.skyline.findEdge(side, extent.left, extent.right);
        return side === ABOVE ? edge - padding - extent.descent : edge + padding + extent.ascent;
    }
}

/** A box whose baseline is still to be found. */
export interface Extent {
    readonly left: number;
    readonly right: number;
    readonly ascent: number;
    readonly descent: number;
}

export function getTextExtent(text: InlineText, left: number): Extent {
    return { left, right: left + text.width, ascent: text.ascent, descent: text.descent };
}
