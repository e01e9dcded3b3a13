import type { GlyphName } from '../fonts/glyphs';

export type SymbolGroup = 'dynamics' | 'articulations' | 'breaths' | 'accidentals' | 'other';

interface SymbolDefinition {
    readonly label: string;
    readonly group: SymbolGroup;
}

/** Keyed by SMuFL glyph name, which is what a symbol annotation stores. */
export const ANNOTATION_SYMBOLS = {
    dynamicPPP: { label: 'Pianississimo', group: 'dynamics' },
    dynamicPP: { label: 'Pianissimo', group: 'dynamics' },
    dynamicPiano: { label: 'Piano', group: 'dynamics' },
    dynamicMP: { label: 'Mezzo piano', group: 'dynamics' },
    dynamicMF: { label: 'Mezzo forte', group: 'dynamics' },
    dynamicForte: { label: 'Forte', group: 'dynamics' },
    dynamicFF: { label: 'Fortissimo', group: 'dynamics' },
    dynamicFFF: { label: 'Fortississimo', group: 'dynamics' },
    dynamicFortePiano: { label: 'Forte piano', group: 'dynamics' },
    dynamicSforzato: { label: 'Sforzato', group: 'dynamics' },
    dynamicCrescendoHairpin: { label: 'Crescendo', group: 'dynamics' },
    dynamicDiminuendoHairpin: { label: 'Diminuendo', group: 'dynamics' },
    articAccentAbove: { label: 'Accent', group: 'articulations' },
    articStaccatoAbove: { label: 'Staccato', group: 'articulations' },
    articTenutoAbove: { label: 'Tenuto', group: 'articulations' },
    articStaccatissimoAbove: { label: 'Staccatissimo', group: 'articulations' },
    articMarcatoAbove: { label: 'Marcato', group: 'articulations' },
    stringsDownBow: { label: 'Down bow', group: 'articulations' },
    stringsUpBow: { label: 'Up bow', group: 'articulations' },
    stringsHarmonic: { label: 'Harmonic', group: 'articulations' },
    breathMarkComma: { label: 'Breath', group: 'breaths' },
    breathMarkTick: { label: 'Breath tick', group: 'breaths' },
    caesura: { label: 'Caesura', group: 'breaths' },
    fermataAbove: { label: 'Fermata', group: 'breaths' },
    accidentalSharp: { label: 'Sharp', group: 'accidentals' },
    accidentalFlat: { label: 'Flat', group: 'accidentals' },
    accidentalNatural: { label: 'Natural', group: 'accidentals' },
    accidentalDoubleSharp: { label: 'Double sharp', group: 'accidentals' },
    accidentalDoubleFlat: { label: 'Double flat', group: 'accidentals' },
    ornamentTrill: { label: 'Trill', group: 'other' },
    ornamentMordent: { label: 'Mordent', group: 'other' },
    ornamentShortTrill: { label: 'Short trill', group: 'other' },
    ornamentTurn: { label: 'Turn', group: 'other' },
    keyboardPedalPed: { label: 'Pedal down', group: 'other' },
    keyboardPedalUp: { label: 'Pedal up', group: 'other' },
    miscEyeglasses: { label: 'Watch', group: 'other' },
} as const satisfies Partial<Record<GlyphName, SymbolDefinition>>;

export type AnnotationSymbol = keyof typeof ANNOTATION_SYMBOLS;

export const ANNOTATION_SYMBOL_NAMES = Object.keys(ANNOTATION_SYMBOLS) as AnnotationSymbol[];
