import { getGlyph, type GlyphName } from '../../fonts/glyphs';
import type { Clef } from '../../model';
import type { StaffGeometry } from '../staffGeometry';
import { type GlyphGroup, groupGlyphs } from './glyphGroup';

export const CLEF_CHANGE_SCALE = 0.75;
const MIN_STRINGS_FOR_TALL_TAB_CLEF = 6;
const TAB_CLEF_SCALE = 0.9;
const TAB_CLEF_INDENT = 0.3;
const PERCUSSION_CLEF_INDENT = 0.5;

// By octave change.
const PITCHED_CLEFS: Readonly<Record<'G' | 'F' | 'C', Readonly<Record<number, GlyphName>>>> = {
    G: { [-2]: 'gClef15mb', [-1]: 'gClef8vb', 0: 'gClef', 1: 'gClef8va', 2: 'gClef15ma' },
    F: { [-2]: 'fClef15mb', [-1]: 'fClef8vb', 0: 'fClef', 1: 'fClef8va', 2: 'fClef15ma' },
    C: { [-1]: 'cClef8vb', 0: 'cClef' },
};

export function layOutClef(clef: Clef, geometry: StaffGeometry, scale: number): GlyphGroup | undefined {
    if (clef.isHidden || clef.sign === 'none') {
        return undefined;
    }
    if (clef.sign === 'percussion') {
        return groupGlyphs([
            { glyph: getGlyph('unpitchedPercussionClef1', scale), x: PERCUSSION_CLEF_INDENT, y: geometry.middle },
        ]);
    }
    if (clef.sign === 'TAB') {
        const name = geometry.lineCount >= MIN_STRINGS_FOR_TALL_TAB_CLEF ? '6stringTabClef' : '4stringTabClef';
        return groupGlyphs([{ glyph: getGlyph(name, scale * TAB_CLEF_SCALE), x: TAB_CLEF_INDENT, y: geometry.middle }]);
    }
    const names = PITCHED_CLEFS[clef.sign];
    const glyph = getGlyph(names[clef.octaveChange ?? 0] ?? names[0], scale);
    return groupGlyphs([{ glyph, x: 0, y: geometry.height - (clef.line - 1) }]);
}
