import { GLYPHS } from './musicFont.generated';

/** Path data uses integer coordinates at the music font's resolution. */
export const DISPLAY_UNITS_PER_SPACE = 250;

export type GlyphName = keyof typeof GLYPHS;

/** Metrics are in staff spaces from the glyph's origin, with y pointing down. */
export interface Glyph {
    readonly left: number;
    readonly right: number;
    readonly top: number;
    readonly bottom: number;
    readonly advance: number;
    /** Where an up stem and a down stem meet a notehead. */
    readonly stemUpY: number;
    readonly stemDownY: number;
    /** Relative path commands in display units. */
    readonly outline: string;
}

/** The linear map (x, y) to (a x + c y, b x + d y), as in SVG's `matrix`. */
export type LinearTransform = readonly [a: number, b: number, c: number, d: number];

const COORDINATE_PAIR = /(-?\d+) ?(-?\d+) ?/g;

// Bounded: the engraver uses a handful of fixed scales.
const scaledGlyphs = new Map<number, Map<GlyphName, Glyph>>();

export function toDisplayUnits(spaces: number): number {
    return Math.round(spaces * DISPLAY_UNITS_PER_SPACE);
}

export function isGlyphName(name: string): name is GlyphName {
    return Object.hasOwn(GLYPHS, name);
}

export function transformOutline(name: GlyphName, [a, b, c, d]: LinearTransform): string {
    // One decimal keeps the rounding error of a long run of relative commands invisible.
    const round = (value: number): number => Math.round(value * 10) / 10;
    return GLYPHS[name].outline.replace(
        COORDINATE_PAIR,
        (_pair, x: string, y: string) => `${round(a * +x + c * +y)} ${round(b * +x + d * +y)} `,
    );
}

function scaleGlyph(name: GlyphName, scale: number): Glyph {
    const glyph = GLYPHS[name];
    return {
        left: glyph.left * scale,
        right: glyph.right * scale,
        top: glyph.top * scale,
        bottom: glyph.bottom * scale,
        advance: glyph.advance * scale,
        stemUpY: glyph.stemUpY * scale,
        stemDownY: glyph.stemDownY * scale,
        outline: transformOutline(name, [scale, 0, 0, scale]),
    };
}

export function getGlyph(name: GlyphName, scale = 1): Glyph {
    if (scale === 1) {
        return GLYPHS[name];
    }
    let glyphs = scaledGlyphs.get(scale);
    if (!glyphs) {
        glyphs = new Map();
        scaledGlyphs.set(scale, glyphs);
    }
    let glyph = glyphs.get(name);
    if (!glyph) {
        glyph = scaleGlyph(name, scale);
        glyphs.set(name, glyph);
    }
    return glyph;
}

/** Path data in display units for a glyph whose origin is at (x, y) staff spaces. */
export function getGlyphPath(name: GlyphName, x = 0, y = 0): string {
    return `M${toDisplayUnits(x)} ${toDisplayUnits(y)}${GLYPHS[name].outline}`;
}

/** The SVG `viewBox` that fits `getGlyphPath(name)` exactly. */
export function getGlyphViewBox(name: GlyphName): string {
    const { left, right, top, bottom } = GLYPHS[name];
    return [left, top, right - left, bottom - top].map(toDisplayUnits).join(' ');
}
