import { getGlyph, type Glyph, type GlyphName } from '../../fonts/glyphs';
import type { Notehead, NoteValue } from '../../model';

type NoteheadFamily = readonly [whole: GlyphName, half: GlyphName, black: GlyphName];

const BREVE_VALUE = 0.5;
const LONGA_VALUE = 0.25;

const NORMAL: NoteheadFamily = ['noteheadWhole', 'noteheadHalf', 'noteheadBlack'];
const TRIANGLE: NoteheadFamily = ['noteheadTriangleUpWhole', 'noteheadTriangleUpHalf', 'noteheadTriangleUpBlack'];
const DIAMOND: NoteheadFamily = ['noteheadDiamondWhole', 'noteheadDiamondHalf', 'noteheadDiamondBlack'];
const SQUARE: NoteheadFamily = ['noteheadSquareWhite', 'noteheadSquareWhite', 'noteheadSquareBlack'];

function createFamily(white: GlyphName, black: GlyphName): NoteheadFamily {
    return [white, white, black];
}

const FAMILIES = new Map<string, NoteheadFamily>([
    ['x', ['noteheadXWhole', 'noteheadXHalf', 'noteheadXBlack']],
    ['cross', ['noteheadPlusWhole', 'noteheadPlusHalf', 'noteheadPlusBlack']],
    ['circle-x', ['noteheadCircleXWhole', 'noteheadCircleXHalf', 'noteheadCircleX']],
    ['circled', ['noteheadCircledWhole', 'noteheadCircledHalf', 'noteheadCircledBlack']],
    ['slash', ['noteheadSlashWhiteWhole', 'noteheadSlashWhiteHalf', 'noteheadSlashHorizontalEnds']],
    ['slashed', ['noteheadSlashedWhole1', 'noteheadSlashedHalf1', 'noteheadSlashedBlack1']],
    ['back slashed', ['noteheadSlashedWhole2', 'noteheadSlashedHalf2', 'noteheadSlashedBlack2']],
    ['inverted triangle', ['noteheadTriangleDownWhole', 'noteheadTriangleDownHalf', 'noteheadTriangleDownBlack']],
    ['triangle', TRIANGLE],
    ['diamond', DIAMOND],
    ['square', SQUARE],
    ['rectangle', SQUARE],
    ['cluster', SQUARE],
    ['arrow up', createFamily('noteheadLargeArrowUpHalf', 'noteheadLargeArrowUpBlack')],
    ['arrow down', createFamily('noteheadLargeArrowDownHalf', 'noteheadLargeArrowDownBlack')],
    ['left triangle', createFamily('noteShapeTriangleRightWhite', 'noteShapeTriangleRightBlack')],
    ['do', TRIANGLE],
    ['re', createFamily('noteShapeMoonWhite', 'noteShapeMoonBlack')],
    ['mi', DIAMOND],
    ['fa', createFamily('noteShapeTriangleRightWhite', 'noteShapeTriangleRightBlack')],
    ['fa up', createFamily('noteShapeTriangleLeftWhite', 'noteShapeTriangleLeftBlack')],
    ['la', SQUARE],
    ['ti', createFamily('noteShapeTriangleRoundWhite', 'noteShapeTriangleRoundBlack')],
]);

function getLongNoteheadName(value: NoteValue): GlyphName {
    if (value >= BREVE_VALUE) {
        return 'noteheadDoubleWhole';
    }
    return value >= LONGA_VALUE ? 'mensuralWhiteLonga' : 'mensuralWhiteMaxima';
}

function getNoteheadName(value: NoteValue, notehead: Notehead | undefined): GlyphName {
    const family = (notehead && FAMILIES.get(notehead.shape)) ?? NORMAL;
    if (notehead?.isFilled ?? value > 2) {
        return family[2];
    }
    if (value < 1 && family === NORMAL) {
        return getLongNoteheadName(value);
    }
    return value <= 1 ? family[0] : family[1];
}

/** Undefined for the shape "none", which leaves only the stem. */
export function findNotehead(value: NoteValue, notehead: Notehead | undefined, scale: number): Glyph | undefined {
    return notehead?.shape === 'none' ? undefined : getGlyph(getNoteheadName(value, notehead), scale);
}
