import { getGlyph, type Glyph, type GlyphName } from '../../fonts/glyphs';
import type { Accidental } from '../../model';
import { type GlyphGroup, setGlyphRow } from './glyphGroup';

const ACCIDENTAL_GLYPHS = new Map<string, GlyphName>([
    ['sharp', 'accidentalSharp'],
    ['natural', 'accidentalNatural'],
    ['flat', 'accidentalFlat'],
    ['double-sharp', 'accidentalDoubleSharp'],
    ['sharp-sharp', 'accidentalSharpSharp'],
    ['flat-flat', 'accidentalDoubleFlat'],
    ['natural-sharp', 'accidentalNaturalSharp'],
    ['natural-flat', 'accidentalNaturalFlat'],
    ['triple-sharp', 'accidentalTripleSharp'],
    ['triple-flat', 'accidentalTripleFlat'],
    ['quarter-flat', 'accidentalQuarterToneFlatStein'],
    ['quarter-sharp', 'accidentalQuarterToneSharpStein'],
    ['three-quarters-flat', 'accidentalThreeQuarterTonesFlatZimmermann'],
    ['three-quarters-sharp', 'accidentalThreeQuarterTonesSharpStein'],
    ['sharp-down', 'accidentalQuarterToneSharpArrowDown'],
    ['sharp-up', 'accidentalThreeQuarterTonesSharpArrowUp'],
    ['natural-down', 'accidentalQuarterToneFlatNaturalArrowDown'],
    ['natural-up', 'accidentalQuarterToneSharpNaturalArrowUp'],
    ['flat-down', 'accidentalThreeQuarterTonesFlatArrowDown'],
    ['flat-up', 'accidentalQuarterToneFlatArrowUp'],
    ['double-sharp-down', 'accidentalThreeQuarterTonesSharpArrowDown'],
    ['double-sharp-up', 'accidentalFiveQuarterTonesSharpArrowUp'],
    ['flat-flat-down', 'accidentalFiveQuarterTonesFlatArrowDown'],
    ['flat-flat-up', 'accidentalThreeQuarterTonesFlatArrowUp'],
    ['arrow-down', 'accidentalArrowDown'],
    ['arrow-up', 'accidentalArrowUp'],
    ['slash-quarter-sharp', 'accidentalKucukMucennebSharp'],
    ['slash-sharp', 'accidentalBuyukMucennebSharp'],
    ['slash-flat', 'accidentalBakiyeFlat'],
    ['double-slash-flat', 'accidentalBuyukMucennebFlat'],
    ['sharp-1', 'accidental1CommaSharp'],
    ['sharp-2', 'accidental2CommaSharp'],
    ['sharp-3', 'accidental3CommaSharp'],
    ['sharp-5', 'accidental5CommaSharp'],
    ['flat-1', 'accidental1CommaFlat'],
    ['flat-2', 'accidental2CommaFlat'],
    ['flat-3', 'accidental3CommaFlat'],
    ['flat-4', 'accidental4CommaFlat'],
    ['sori', 'accidentalSori'],
    ['koron', 'accidentalKoron'],
]);

const ENCLOSURE_GLYPHS = {
    parentheses: ['accidentalParensLeft', 'accidentalParensRight'],
    brackets: ['accidentalBracketLeft', 'accidentalBracketRight'],
} as const;

const plainAccidentals = new Map<Glyph, GlyphGroup>();

/** `name` is a MusicXML accidental value. */
export function findAccidentalGlyph(name: string, scale = 1): Glyph | undefined {
    const glyphName = ACCIDENTAL_GLYPHS.get(name);
    return glyphName && getGlyph(glyphName, scale);
}

export function layOutAccidental({ name, enclosure }: Accidental, scale: number): GlyphGroup | undefined {
    const glyph = findAccidentalGlyph(name, scale);
    if (!glyph) {
        return undefined;
    }
    if (enclosure) {
        const [opening, closing] = ENCLOSURE_GLYPHS[enclosure];
        return setGlyphRow([getGlyph(opening, scale), glyph, getGlyph(closing, scale)]);
    }
    const group = plainAccidentals.get(glyph) ?? setGlyphRow([glyph]);
    plainAccidentals.set(glyph, group);
    return group;
}
