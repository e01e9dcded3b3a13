import { getGlyph } from '../../fonts/glyphs';
import type { ChordLayout, HeadLayout } from '../measureLayout';
import { ABOVE, BELOW, type Side } from '../staffGeometry';
import { getChordRight } from './noteCollisions';

export const DOT_SPACING = 0.6;
const DOT_GAP = 0.35;
const DOT_WIDTH = getGlyph('augmentationDot').right;
const FLAG_CLEARANCE = 0.65;
// From a notehead's centre: how far its stem, or the head itself, is in the way of another voice's dots.
const STEM_REACH = 4;
const HEAD_REACH = 1.5;

/** A dot goes in a space: its note's own, else the one above (below in a lower voice), else the other one. */
function findDotY(chord: ChordLayout, head: HeadLayout, takenYs: readonly number[]): number | undefined {
    const side = chord.voiceSide === BELOW ? BELOW : ABOVE;
    const candidates = Number.isInteger(head.y) ? [head.y + side / 2, head.y - side / 2] : [head.y, head.y + 1];
    return candidates.find((y) => !takenYs.includes(y));
}

/** The flag of an up stem hangs down to where the dot would be. */
function hasFlagBesideDot({ chord, hasStem, stemSide }: ChordLayout): boolean {
    return hasStem && stemSide === ABOVE && chord.value >= 8 && !chord.beams;
}

/** Whether the noteheads or the stem of `other` come near the dots of `chord`. */
function isBesideDots(chord: ChordLayout, other: ChordLayout): boolean {
    if (other.heads.length === 0) {
        return false;
    }
    const getReach = (side: Side): number => (other.hasStem && other.stemSide === side ? STEM_REACH : HEAD_REACH);
    const top = other.heads[0].y - getReach(ABOVE);
    const bottom = other.heads[other.heads.length - 1].y + getReach(BELOW);
    return chord.heads.some(({ y }) => y >= top && y <= bottom);
}

/**
 * Aligns the dots of simultaneous chords after `headsRight`, except those of a chord that stands apart from the others.
 * Returns their right edge, from the column.
 */
export function positionDots(chords: readonly ChordLayout[], headsRight: number): number {
    let right = headsRight;
    for (const chord of chords) {
        const { dotCount, rest } = chord.chord;
        if (!dotCount || rest?.isWholeMeasure) {
            continue;
        }
        const takenYs: number[] = [];
        for (const head of chord.geometry.isTablature ? [] : chord.heads) {
            head.dotY = findDotY(chord, head, takenYs);
            takenYs.push(head.dotY ?? NaN);
        }
        const standsApart = chords.length > 1 && !chords.some((other) => other !== chord && isBesideDots(chord, other));
        const anchorX = chord.rest || standsApart ? getChordRight(chord) : headsRight;
        const x = anchorX + (DOT_GAP + (hasFlagBesideDot(chord) ? FLAG_CLEARANCE : 0)) * chord.scale;
        chord.dotX = x - chord.offsetX;
        // The tie of an inner note, or of one with an articulation, starts after the dots.
        const tieRoom = chord.heads.length > 1 || chord.chord.marks ? chord.connectorRoom : 0;
        right = Math.max(right, x + ((dotCount - 1) * DOT_SPACING + DOT_WIDTH) * chord.scale + tieRoom);
    }
    return right;
}
