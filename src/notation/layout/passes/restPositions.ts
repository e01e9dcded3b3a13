import type { Glyph } from '../../fonts/glyphs';
import type { ChordLayout } from '../measureLayout';
import { ABOVE, BELOW, getOutermost, type Side } from '../staffGeometry';

const REST_CLEARANCE = 0.3;
const HEAD_HALF_HEIGHT = 0.5;
const OVERLAP_TOLERANCE = 1e-6;

/** A whole rest hangs from the line above the middle one. */
function getDefaultY({ chord, geometry }: ChordLayout): number {
    const isWholeRest = chord.rest?.isWholeMeasure ? chord.duration < 8 : chord.value === 1;
    const middleLine = Math.ceil(geometry.middle / geometry.lineSpacing) * geometry.lineSpacing;
    if (geometry.isTablature && chord.value > 2 && !isWholeRest) {
        return geometry.middle;
    }
    return isWholeRest && geometry.lineCount > 1 ? middleLine - geometry.lineSpacing : middleLine;
}

function isSimultaneous({ chord: rest }: ChordLayout, { chord: other }: ChordLayout): boolean {
    const hasStarted = rest.rest?.isWholeMeasure || other.onset <= rest.onset;
    return hasStarted && other.onset + other.duration > rest.onset + OVERLAP_TOLERANCE;
}

/** Moves a rest towards `side` by whole spaces until it clears the other voices. */
function clearOtherVoices(layout: ChordLayout, glyph: Glyph, side: Side, chords: readonly ChordLayout[]): void {
    let limit = -side * Infinity;
    for (const other of chords) {
        if (other.voice === layout.voice || other.staffIndex !== layout.staffIndex || !isSimultaneous(layout, other)) {
            continue;
        }
        if (other.heads.length > 0) {
            const headY = other.heads[side === ABOVE ? 0 : other.heads.length - 1].y;
            const isInTheWay = other.column === layout.column || other.stemSide !== side;
            limit = isInTheWay ? getOutermost(side, limit, headY + side * HEAD_HALF_HEIGHT) : limit;
        } else if (other.rest && other.index < layout.index && other.column === layout.column) {
            limit = getOutermost(side, limit, other.restY + (side === ABOVE ? other.rest.top : other.rest.bottom));
        }
    }
    const innerEdge = layout.restY + (side === ABOVE ? glyph.bottom : glyph.top);
    layout.restY += side * Math.max(0, Math.ceil(side * (limit - innerEdge) + REST_CLEARANCE));
}

export function positionRests(chords: readonly ChordLayout[]): void {
    for (const layout of chords) {
        if (!layout.rest) {
            continue;
        }
        const { voiceSide, geometry } = layout;
        const writtenPosition = geometry.isTablature ? undefined : layout.chord.rest?.staffPosition;
        const defaultY = getDefaultY(layout);
        if (writtenPosition === undefined) {
            layout.restY = defaultY + (voiceSide ?? 0) * geometry.lineSpacing;
        } else {
            // Half and whole rests have to touch a line.
            layout.restY = layout.chord.value <= 2 ? Math.floor(writtenPosition / 2) : writtenPosition / 2;
        }
        if (voiceSide) {
            const isPlacedByFile = writtenPosition !== undefined && Math.abs(layout.restY - geometry.middle) > 1;
            const writtenSide = layout.restY < geometry.middle ? ABOVE : BELOW;
            clearOtherVoices(layout, layout.rest, isPlacedByFile ? writtenSide : voiceSide, chords);
        }
    }
}
