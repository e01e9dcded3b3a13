import type { GlyphName } from '../../fonts/glyphs';

/** For the marks that go outside the staff. */
export const MARK_SCALE = 0.88;

export type GlyphPair = readonly [above: GlyphName, below: GlyphName];

function repeatGlyph(name: GlyphName): GlyphPair {
    return [name, name];
}

// The keys are MusicXML element names.

/** Marks that stay with their note, inside slurs, in order from the note outwards. */
export const ARTICULATION_GLYPHS = new Map<string, GlyphPair>([
    ['staccato', ['articStaccatoAbove', 'articStaccatoBelow']],
    ['staccatissimo', ['articStaccatissimoAbove', 'articStaccatissimoBelow']],
    ['spiccato', ['articStaccatissimoStrokeAbove', 'articStaccatissimoStrokeBelow']],
    ['detached-legato', ['articTenutoStaccatoAbove', 'articTenutoStaccatoBelow']],
    ['tenuto', ['articTenutoAbove', 'articTenutoBelow']],
    ['accent', ['articAccentAbove', 'articAccentBelow']],
    ['strong-accent', ['articMarcatoAbove', 'articMarcatoBelow']],
    ['soft-accent', ['articSoftAccentAbove', 'articSoftAccentBelow']],
    ['stress', ['articStressAbove', 'articStressBelow']],
    ['unstress', ['articUnstressAbove', 'articUnstressBelow']],
]);

/** Marks that go outside the staff and its slurs. */
export const OUTER_MARK_GLYPHS = new Map<string, GlyphPair>([
    ['trill-mark', repeatGlyph('ornamentTrill')],
    ['turn', repeatGlyph('ornamentTurn')],
    ['delayed-turn', repeatGlyph('ornamentTurn')],
    ['inverted-turn', repeatGlyph('ornamentTurnInverted')],
    ['delayed-inverted-turn', repeatGlyph('ornamentTurnInverted')],
    ['vertical-turn', repeatGlyph('ornamentTurnUp')],
    ['inverted-vertical-turn', repeatGlyph('ornamentTurnUp')],
    ['mordent', repeatGlyph('ornamentMordent')],
    ['inverted-mordent', repeatGlyph('ornamentShortTrill')],
    ['shake', repeatGlyph('ornamentTremblement')],
    ['schleifer', repeatGlyph('ornamentSchleifer')],
    ['haydn', repeatGlyph('ornamentHaydn')],
    ['up-bow', repeatGlyph('stringsUpBow')],
    ['down-bow', repeatGlyph('stringsDownBow')],
    ['harmonic', repeatGlyph('stringsHarmonic')],
    ['open-string', repeatGlyph('stringsHarmonic')],
    ['open', repeatGlyph('brassMuteOpen')],
    ['stopped', repeatGlyph('brassMuteClosed')],
    ['thumb-position', repeatGlyph('stringsThumbPosition')],
    ['snap-pizzicato', repeatGlyph('pluckedSnapPizzicatoAbove')],
    ['double-tongue', repeatGlyph('doubleTongueAbove')],
    ['triple-tongue', repeatGlyph('tripleTongueAbove')],
    ['heel', repeatGlyph('keyboardPedalHeel1')],
    ['toe', repeatGlyph('keyboardPedalToe1')],
    ['fingernails', repeatGlyph('pluckedWithFingernails')],
    ['half-muted', repeatGlyph('brassMuteHalfClosed')],
    ['harmon-mute', repeatGlyph('brassHarmonMuteClosed')],
    ['brass-bend', repeatGlyph('brassBend')],
    ['flip', repeatGlyph('brassFlip')],
    ['smear', repeatGlyph('brassSmear')],
    ['golpe', repeatGlyph('guitarGolpe')],
    ['tap', repeatGlyph('guitarRightHandTapping')],
    ['breath-mark', repeatGlyph('breathMarkComma')],
]);

export const NORMAL_FERMATA: GlyphPair = ['fermataAbove', 'fermataBelow'];

/** By shape. */
export const FERMATA_GLYPHS = new Map<string, GlyphPair>([
    ['angled', ['fermataShortAbove', 'fermataShortBelow']],
    ['square', ['fermataLongAbove', 'fermataLongBelow']],
    ['double-angled', ['fermataVeryShortAbove', 'fermataVeryShortBelow']],
    ['double-square', ['fermataVeryLongAbove', 'fermataVeryLongBelow']],
]);

/** Marks beside the notehead: before it or after it, and rising or falling from it. */
export const SIDE_MARK_GLYPHS = new Map<string, { name: GlyphName; isBefore: boolean; isBelow: boolean }>([
    ['scoop', { name: 'brassScoop', isBefore: true, isBelow: true }],
    ['plop', { name: 'brassPlop', isBefore: true, isBelow: false }],
    ['doit', { name: 'brassDoitMedium', isBefore: false, isBelow: false }],
    ['falloff', { name: 'brassFallLipShort', isBefore: false, isBelow: true }],
]);
