import { getGlyph, type Glyph, type GlyphName } from '../../fonts/glyphs';
import { measureText, TEXT_ASCENT, TEXT_DESCENT, type TextFont, wrapText } from '../../fonts/textMetrics';
import type { PositionedGlyph } from './glyphGroup';

export interface TextSpan {
    readonly text: string;
    readonly font: TextFont;
    readonly fontSize: number;
    readonly x: number;
    readonly y: number;
}

/** Words and music glyphs set together. The origin is the left end of the first baseline. */
export interface InlineText {
    readonly spans: readonly TextSpan[];
    readonly glyphs: readonly PositionedGlyph[];
    readonly width: number;
    readonly ascent: number;
    readonly descent: number;
}

const LINE_HEIGHT = 1.15;
const SIGN_PADDING = 0.08;
// The text fonts have no music signs. The second value raises the glyph's origin, in ems.
const MUSIC_CHARACTERS: Readonly<Record<string, readonly [GlyphName, number] | undefined>> = {
    '♭': ['csymAccidentalFlat', 0.05],
    '♮': ['csymAccidentalNatural', 0.05],
    '♯': ['csymAccidentalSharp', 0.05],
    '𝄪': ['csymAccidentalDoubleSharp', 0.05],
    '𝄫': ['csymAccidentalDoubleFlat', 0.05],
    '♩': ['metNoteQuarterUp', 0.15],
    '♪': ['metNote8thUp', 0.15],
};
const MUSIC_CHARACTER = /(♭|♮|♯|𝄪|𝄫|♩|♪)/u;
// These stand for glyphs of the exporting program's own music font.
const PRIVATE_USE_CHARACTERS = /[\ue000-\uf8ff]/g;
const GLYPH_SCALE_PER_FONT_SIZE = 0.25;

/** Sets items from left to right, starting a new line where `maxWidth` would be exceeded. */
export class InlineTextBuilder implements InlineText {
    readonly spans: TextSpan[] = [];
    readonly glyphs: PositionedGlyph[] = [];
    width = 0;
    ascent = 0;
    descent = 0;
    private x = 0;
    private baseline = 0;

    constructor(private readonly maxWidth = Infinity) {}

    addSpace(width: number): this {
        this.x += this.x > 0 ? width : 0;
        return this;
    }

    addGlyph(glyph: Glyph, rise = 0, advance = glyph.advance): this {
        if (this.x > 0 && this.x + glyph.right > this.maxWidth) {
            this.breakLine(this.descent - this.baseline + rise - glyph.top);
        }
        const x = Math.max(this.x, -glyph.left);
        const y = this.baseline - rise;
        this.glyphs.push({ glyph, x, y });
        this.include(x + glyph.right, y + glyph.top, y + glyph.bottom);
        this.x = x + advance;
        return this;
    }

    addText(text: string, font: TextFont, fontSize: number): this {
        for (const piece of text.replace(PRIVATE_USE_CHARACTERS, '').split(MUSIC_CHARACTER)) {
            const sign = MUSIC_CHARACTER.test(piece) ? MUSIC_CHARACTERS[piece] : undefined;
            if (sign) {
                const glyph = getGlyph(sign[0], fontSize * GLYPH_SCALE_PER_FONT_SIZE);
                this.addSpace(SIGN_PADDING).addGlyph(glyph, sign[1] * fontSize, glyph.right + SIGN_PADDING);
            } else if (piece !== '') {
                this.addWords(piece, font, fontSize);
            }
        }
        return this;
    }

    private addWords(text: string, font: TextFont, fontSize: number): void {
        const spaceWidth = measureText(' ', font, fontSize);
        this.addSpace(text.startsWith(' ') ? spaceWidth : 0);
        wrapText(text, font, fontSize, this.maxWidth).forEach((line, index) => {
            const width = measureText(line, font, fontSize);
            if (this.x > 0 && (index > 0 || this.x + width > this.maxWidth)) {
                this.breakLine(fontSize * LINE_HEIGHT);
            }
            if (line !== '') {
                const y = this.baseline;
                this.spans.push({ text: line, font, fontSize, x: this.x, y });
                this.x += width;
                this.include(this.x, y - fontSize * TEXT_ASCENT, y + fontSize * TEXT_DESCENT);
            }
        });
        this.addSpace(text.endsWith(' ') && text.trim() !== '' ? spaceWidth : 0);
    }

    private breakLine(lineHeight: number): void {
        this.x = 0;
        this.baseline += lineHeight;
    }

    private include(right: number, top: number, bottom: number): void {
        this.width = Math.max(this.width, right);
        this.ascent = Math.max(this.ascent, -top);
        this.descent = Math.max(this.descent, bottom);
    }
}

export function setText(text: string, font: TextFont, fontSize: number, maxWidth = Infinity): InlineText {
    return new InlineTextBuilder(maxWidth).addText(text, font, fontSize);
}
