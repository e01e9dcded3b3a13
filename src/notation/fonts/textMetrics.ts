import { ADVANCE_RANGES, ADVANCE_UNITS_PER_EM } from './textFonts.generated';

export type TextFont = keyof typeof ADVANCE_RANGES;

/** The names under which the app loads the fonts. */
export const TEXT_FONT_FAMILIES: Readonly<Record<TextFont, string>> = {
    serif: 'SourceSerif4_400Regular',
    serifItalic: 'SourceSerif4_400Regular_Italic',
    serifBold: 'SourceSerif4_600SemiBold',
    sans: 'Roboto_400Regular',
    sansMedium: 'Roboto_500Medium',
    sansBold: 'Roboto_700Bold',
};

/** Extent of a line of text above and below its baseline, as fractions of the font size. */
export const TEXT_ASCENT = 0.76;
export const TEXT_DESCENT = 0.24;

/** In staff spaces. */
export const LYRIC_FONT_SIZE = 1.9;

// Characters that the bundled fonts lack come from a system font of unknown widths. In ems.
const FALLBACK_ADVANCE = 0.75;
const FALLBACK_WIDE_ADVANCE = 1.02;
const FIRST_WIDE_CODE_UNIT = 0x2600;
const IRREGULAR_SPACE = /[\n\t]| {2}/;
const WORD_PIECE = /[^-_]*[-_]|[^-_]+/g;
const FIRST_COMBINING_MARK = 0x0300;
const LAST_COMBINING_MARK = 0x036f;

const advanceTables = new Map<TextFont, Float64Array>();

function createAdvanceTable(font: TextFont): Float64Array {
    const ranges = ADVANCE_RANGES[font];
    const table = new Float64Array(Math.max(...ranges.map(({ first, advances }) => first + advances.length)));
    for (const { first, advances } of ranges) {
        table.set(
            advances.map((advance) => advance / ADVANCE_UNITS_PER_EM),
            first,
        );
    }
    return table;
}

/** The advance in ems of each UTF-16 code unit. It is 0 or absent where the bundled font lacks the character. */
export function getBundledAdvances(font: TextFont): ArrayLike<number | undefined> {
    let table = advanceTables.get(font);
    if (!table) {
        table = createAdvanceTable(font);
        advanceTables.set(font, table);
    }
    return table;
}

/** The advance in ems of a UTF-16 code unit that the bundled font lacks. */
export function getFallbackAdvance(codeUnit: number): number {
    if (codeUnit >= FIRST_COMBINING_MARK && codeUnit <= LAST_COMBINING_MARK) {
        return 0;
    }
    return codeUnit >= FIRST_WIDE_CODE_UNIT ? FALLBACK_WIDE_ADVANCE : FALLBACK_ADVANCE;
}

/** The width of one line of text, in the unit of `fontSize`. */
export function measureText(text: string, font: TextFont, fontSize: number): number {
    const advances = getBundledAdvances(font);
    let width = 0;
    for (let index = 0; index < text.length; index++) {
        const codeUnit = text.charCodeAt(index);
        width += advances[codeUnit] || getFallbackAdvance(codeUnit);
    }
    return width * fontSize;
}

/** A word that is wider than `maxWidth` may break after a hyphen or an underscore, and failing that anywhere. */
function splitWord(word: string, font: TextFont, fontSize: number, maxWidth: number): string[] {
    const fits = (piece: string): boolean => measureText(piece, font, fontSize) <= maxWidth;
    return fits(word)
        ? [word]
        : (word.match(WORD_PIECE) ?? []).flatMap((piece) => (fits(piece) ? [piece] : Array.from(piece)));
}

/** Breaks text at newlines and spaces, and inside a word that is wider than `maxWidth` by itself. */
export function wrapText(text: string, font: TextFont, fontSize: number, maxWidth: number): string[] {
    if (!IRREGULAR_SPACE.test(text) && measureText(text, font, fontSize) <= maxWidth) {
        return [text.trim()];
    }
    const lines: string[] = [];
    for (const paragraph of text.split(/\r?\n/)) {
        let line = '';
        let lineWidth = 0;
        for (const word of paragraph.trim().split(/[ \t]+/)) {
            splitWord(word, font, fontSize, maxWidth).forEach((piece, pieceIndex) => {
                const addition = line !== '' && pieceIndex === 0 ? ` ${piece}` : piece;
                const additionWidth = measureText(addition, font, fontSize);
                if (line !== '' && lineWidth + additionWidth > maxWidth) {
                    lines.push(line);
                    line = piece;
                    lineWidth = measureText(piece, font, fontSize);
                } else {
                    line += addition;
                    lineWidth += additionWidth;
                }
            });
        }
        lines.push(line);
    }
    return lines;
}
