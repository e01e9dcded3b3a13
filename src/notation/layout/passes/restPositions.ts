import type { Glyph } from '../../fonts/glyphs';
import { ONSET_TOLERANCE } from '../columns';
import type { ChordLayout } from '../measureLayout';
import { ABOVE, BELOW, getOppositeSide, type Side } from '../staffGeometry';
import { BREVE_DURATION, HEAD_HALF_HEIGHT } from './chords';

const REST_CLEARANCE = 0.3;

const STEM_REACH = 3;

/** A whole rest hangs from the line above the middle one. */
function getDefaultY({ chord, geometry }: ChordLayout): number {
    const isWholeRest = chord.rest?.isWholeMeasure ? chord.duration < BREVE_DURATION : chord.value === 1;
    const middleLine = Math.ceil(geometry.middle / geometry.lineSpacing) * geometry.lineSpacing;
    if (geometry.isTablature && chord.value > 2 && !isWholeRest) {
        return geometry.middle;
    }
    return isWholeRest && geometry.lineCount > 1 ? middleLine - geometry.lineSpacing : middleLine;
}

function isSimultaneous({ chord: rest }: ChordLayout, { chord: other }: ChordLayout): boolean {
    const hasStarted = rest.rest?.isWholeMeasure || other.onset <= rest.onset;
    return hasStarted && other.onset + other.duration > rest.onset + ONSET_TOLERANCE;
}

/** A rest leaves the side of its voice when the only other notes at its onset have their stems there. */
function findRestSide(layout: ChordLayout, preferredSide: Side, others: readonly ChordLayout[]): Side {
    const stemmed = others.filter((other) => other.column === layout.column && other.hasStem);
    const isBlocked = stemmed.length > 0 && stemmed.every((other) => other.stemSide === preferredSide);
    return isBlocked ? getOppositeSide(preferredSide) : preferredSide;
}

/** The y towards `side` up to which `other` is in the way of a rest, if at all. */
function findObstacleY(layout: ChordLayout, other: ChordLayout, side: Side): number | undefined {
    const isInColumn = other.column === layout.column;
    if (other.heads.length === 0) {
        const isPlaced = other.rest && other.index < layout.index && isInColumn;
        return isPlaced ? other.restY + (side === ABOVE ? other.rest.top : other.rest.bottom) : undefined;
    }
    const hasStemOnSide = other.hasStem && other.stemSide === side;
    const headY = other.heads[side === ABOVE ? 0 : other.heads.length - 1].y;
    return hasStemOnSide && !isInColumn ? undefined : headY + side * (hasStemOnSide ? STEM_REACH : HEAD_HALF_HEIGHT);
}

/** Moves a rest towards the side of its voice, by whole spaces, until it clears the other voices. */
function displaceRest(layout: ChordLayout, glyph: Glyph, voiceSide: Side, chords: readonly ChordLayout[]): void {
    const { geometry, voice, staffIndex } = layout;
    const others = chords.filter(
        (other) => other.voice !== voice && other.staffIndex === staffIndex && isSimultaneous(layout, other),
    );
    const isPlacedByFile = getWrittenPosition(layout) !== undefined;
    const writtenSide = layout.restY < geometry.middle ? ABOVE : BELOW;
    const isFarFromMiddle = isPlacedByFile && Math.abs(layout.restY - geometry.middle) > 1;
    const side = findRestSide(layout, isFarFromMiddle ? writtenSide : voiceSide, others);
    layout.restY += isPlacedByFile ? 0 : side * geometry.lineSpacing;
    for (const other of others) {
        const obstacleY = findObstacleY(layout, other, side) ?? -side * Infinity;
        const innerEdge = layout.restY + (side === ABOVE ? glyph.bottom : glyph.top);
        layout.restY += side * Math.max(0, Math.ceil(side * (obstacleY - innerEdge) + REST_CLEARANCE));
    }
}

function getWrittenPosition({ chord, geometry }: ChordLayout): number | undefined {
    return geometry.isTablature ? undefined : chord.rest?.staffPosition;
}

export function positionRests(chords: readonly ChordLayout[]): void {
    for (const layout of chords) {
        if (!layout.rest) {
            continue;
        }
        const writtenPosition = getWrittenPosition(layout);
        if (writtenPosition === undefined) {
            layout.restY = getDefaultY(layout);
        } else {
            // Half and whole rests have to touch a line.
            layout.restY = layout.chord.value <= 2 ? Math.floor(writtenPosition / 2) : writtenPosition / 2;
        }
        if (layout.voiceSide) {
            displaceRest(layout, layout.rest, layout.voiceSide, chords);
        }
    }
}
