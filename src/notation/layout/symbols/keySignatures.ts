import { getGlyph, type Glyph } from '../../fonts/glyphs';
import { type Clef, getDiatonicNumber, type KeySignature, type Step, STEPS_PER_OCTAVE } from '../../model';
import type { StaffGeometry } from '../staffGeometry';
import { findAccidentalGlyph } from './accidentals';
import { type GlyphGroup, groupGlyphs, type PositionedGlyph } from './glyphGroup';

interface KeySign {
    readonly glyph: Glyph;
    readonly staffPosition: number;
}

const SHARP_ORDER: readonly Step[] = ['F', 'C', 'G', 'D', 'A', 'E', 'B'];
const FLAT_ORDER: readonly Step[] = ['B', 'E', 'A', 'D', 'G', 'C', 'F'];
const CLEF_PITCHES = { G: { step: 'G', octave: 4 }, F: { step: 'F', octave: 3 }, C: { step: 'C', octave: 4 } } as const;
// The highest staff position that a sign may take, by the staff position of F: treble, alto, bass, ..., tenor.
const HIGHEST_SHARP_POSITIONS = [-1, 0, 1, 2, 1, 2, 0];
const HIGHEST_FLAT_POSITIONS = [1, 2, 3, 2, 1, 2, 0];
const SIGN_GAP = 0.06;
const NATURAL_GAP = 0.22;

function wrapToOctave(steps: number): number {
    return ((steps % STEPS_PER_OCTAVE) + STEPS_PER_OCTAVE) % STEPS_PER_OCTAVE;
}

function findStaffPosition(step: Step, isSharp: boolean, topLineNumber: number): number {
    const getPosition = (of: Step): number => topLineNumber - getDiatonicNumber({ step: of, octave: 0 });
    const highest = (isSharp ? HIGHEST_SHARP_POSITIONS : HIGHEST_FLAT_POSITIONS)[wrapToOctave(getPosition('F'))];
    return highest + wrapToOctave(getPosition(step) - highest);
}

function listSigns(key: KeySignature, topLineNumber: number): KeySign[] {
    if (key.isHidden) {
        return [];
    }
    if (key.alterations) {
        return key.alterations.map(({ step, alter, accidental, octave }) => ({
            glyph: findAccidentalGlyph(accidental) ?? getGlyph('accidentalNatural'),
            staffPosition:
                octave === undefined
                    ? findStaffPosition(step, alter > 0, topLineNumber)
                    : topLineNumber - getDiatonicNumber({ step, octave }),
        }));
    }
    const isSharp = key.fifths > 0;
    const count = Math.abs(key.fifths);
    const single = getGlyph(isSharp ? 'accidentalSharp' : 'accidentalFlat');
    const double = getGlyph(isSharp ? 'accidentalDoubleSharp' : 'accidentalDoubleFlat');
    return (isSharp ? SHARP_ORDER : FLAT_ORDER).slice(0, count).map((step, index) => ({
        glyph: index + STEPS_PER_OCTAVE < count ? double : single,
        staffPosition: findStaffPosition(step, isSharp, topLineNumber),
    }));
}

/** Naturals cancel `previousKey` only when the new key has no signs, which keeps changes narrow. */
export function layOutKeySignature(
    key: KeySignature,
    previousKey: KeySignature | undefined,
    clef: Clef,
    geometry: StaffGeometry,
): GlyphGroup | undefined {
    if (clef.sign === 'percussion' || clef.sign === 'TAB' || key.isHidden) {
        return undefined;
    }
    const clefNumber = getDiatonicNumber(CLEF_PITCHES[clef.sign === 'none' ? 'G' : clef.sign]);
    const topLineNumber = clefNumber + 2 * (geometry.lineCount - clef.line);
    const natural = getGlyph('accidentalNatural');
    let signs = listSigns(key, topLineNumber);
    if (signs.length === 0 && previousKey) {
        signs = listSigns(previousKey, topLineNumber).map((sign) => ({ ...sign, glyph: natural }));
    }
    const glyphs: PositionedGlyph[] = [];
    let x = 0;
    for (const { glyph, staffPosition } of signs) {
        glyphs.push({ glyph, x, y: staffPosition / 2 });
        x += glyph.right + (glyph === natural ? NATURAL_GAP : SIGN_GAP);
    }
    return glyphs.length > 0 ? groupGlyphs(glyphs) : undefined;
}
