import { openFont } from './openFont';

const FONT_FILES = {
    serif: 'source-serif-4/400Regular/SourceSerif4_400Regular.ttf',
    serifItalic: 'source-serif-4/400Regular_Italic/SourceSerif4_400Regular_Italic.ttf',
    serifBold: 'source-serif-4/600SemiBold/SourceSerif4_600SemiBold.ttf',
    sans: 'roboto/400Regular/Roboto_400Regular.ttf',
    sansMedium: 'roboto/500Medium/Roboto_500Medium.ttf',
    sansBold: 'roboto/700Bold/Roboto_700Bold.ttf',
};

// Latin with its extensions, Greek and Cyrillic; Vietnamese; general punctuation.
const CODE_POINT_RANGES = [
    [0x0020, 0x024f],
    [0x0370, 0x04ff],
    [0x1ea0, 0x1ef9],
    [0x2010, 0x2026],
];

const ADVANCE_UNITS_PER_EM = 1000;

function formatAdvanceRanges(fileName: string): string {
    const font = openFont(`@expo-google-fonts/${fileName}`);
    const getAdvance = (codePoint: number): number =>
        font.hasGlyphForCodePoint(codePoint)
            ? Math.round((font.glyphForCodePoint(codePoint).advanceWidth * ADVANCE_UNITS_PER_EM) / font.unitsPerEm)
            : 0;
    return JSON.stringify(
        CODE_POINT_RANGES.map(([first, last]) => ({
            first,
            advances: Array.from({ length: last - first + 1 }, (_, offset) => getAdvance(first + offset)),
        })),
    );
}

export function generateTextFontModule(): string {
    return [
        `export const ADVANCE_UNITS_PER_EM = ${ADVANCE_UNITS_PER_EM};`,
        '// Advance widths of consecutive code points from `first`; 0 where the font lacks the character.',
        'export const ADVANCE_RANGES = {',
        ...Object.entries(FONT_FILES).map(([font, fileName]) => `${font}:${formatAdvanceRanges(fileName)},`),
        '};',
    ].join('\n');
}
