import { getGlyph, isGlyphName } from '../../fonts/glyphs';
import type { TimeSignature } from '../../model';
import type { StaffGeometry } from '../staffGeometry';
import { type GlyphGroup, groupGlyphs, type PositionedGlyph, setGlyphRow, translateGlyphs } from './glyphGroup';

const PLUS_GAP = 0.2;

/** Digits and plus signs in the time signature style, centred on y = 0. */
export function setTimeDigits(text: string, scale = 1): GlyphGroup {
    const names = Array.from(text, (character) => (character === '+' ? 'timeSigPlusSmall' : `timeSig${character}`));
    return setGlyphRow(names.filter(isGlyphName).map((name) => getGlyph(name, scale)));
}

export function layOutTimeSignature(time: TimeSignature, { middle }: StaffGeometry): GlyphGroup | undefined {
    if (time.isHidden || time.fractions.length === 0) {
        return undefined;
    }
    if (time.symbol === 'common' || time.symbol === 'cut') {
        const glyph = getGlyph(time.symbol === 'common' ? 'timeSigCommon' : 'timeSigCutCommon');
        return groupGlyphs([{ glyph, x: 0, y: middle }]);
    }
    const glyphs: PositionedGlyph[] = [];
    let x = 0;
    for (const { beats, beatType } of time.fractions) {
        if (x > 0) {
            const plus = getGlyph('timeSigPlus');
            glyphs.push({ glyph: plus, x: x + PLUS_GAP, y: middle });
            x += plus.advance + 2 * PLUS_GAP;
        }
        const rows = (time.symbol === 'single-number' ? [beats] : [beats, String(beatType)]).map((text) =>
            setTimeDigits(text),
        );
        const width = Math.max(...rows.map((row) => row.width));
        rows.forEach((row, index) => {
            const y = middle + 2 * index - (rows.length - 1);
            glyphs.push(...translateGlyphs(row, x + (width - row.width) / 2, y));
        });
        x += width;
    }
    return groupGlyphs(glyphs);
}
