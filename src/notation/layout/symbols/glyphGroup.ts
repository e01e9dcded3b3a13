import type { Glyph } from '../../fonts/glyphs';

export interface PositionedGlyph {
    readonly glyph: Glyph;
    readonly x: number;
    readonly y: number;
}

/** Glyphs that are placed as one sign, such as a key signature. x starts at 0. */
export interface GlyphGroup {
    readonly glyphs: readonly PositionedGlyph[];
    readonly width: number;
    readonly top: number;
    readonly bottom: number;
}

export function groupGlyphs(glyphs: readonly PositionedGlyph[]): GlyphGroup {
    let width = 0;
    let top = glyphs.length > 0 ? Infinity : 0;
    let bottom = -top;
    for (const { glyph, x, y } of glyphs) {
        width = Math.max(width, x + glyph.right);
        top = Math.min(top, y + glyph.top);
        bottom = Math.max(bottom, y + glyph.bottom);
    }
    return { glyphs, width, top, bottom };
}

/** Sets glyphs side by side by their advance widths, on y = 0. */
export function setGlyphRow(glyphs: readonly Glyph[]): GlyphGroup {
    let x = 0;
    return groupGlyphs(
        glyphs.map((glyph) => {
            x += glyph.advance;
            return { glyph, x: x - glyph.advance, y: 0 };
        }),
    );
}

export function translateGlyphs(group: GlyphGroup, offsetX: number, offsetY: number): PositionedGlyph[] {
    return group.glyphs.map(({ glyph, x, y }) => ({ glyph, x: x + offsetX, y: y + offsetY }));
}
