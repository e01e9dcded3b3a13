import { getOutermost, type Side } from '../../layout/staffGeometry';
import { getChordEdgeY, type PlacedChord } from '../systemContext';
import { getStemBaseY, getTremoloExtension } from './stems';

export const BEAM_THICKNESS = 0.5;
export const BEAM_SPACING = 0.75;
const BEAMED_STEM_LENGTH = 3.25;
// For the note nearest the beam when the others are further away or the beam is outside the staff.
const MIN_BEAMED_STEM_LENGTH = 2.75;
const FURTHER_BEAM_EXTENSION = 0.6;
const MAX_SLOPE = 0.25;
const MAX_RISE = 1.5;
const RISE_PER_SPACE = 0.5;
const REST_CLEARANCE = 0.4;
// Beam ends sit on, straddle or hang from a staff line, so they move in quarter spaces.
const POSITION_STEP = 0.25;
const ROUNDING_TOLERANCE = 0.01;
const CROSS_STAFF_CLEARANCE = 1.5;

/** The outer edge of the primary beam. */
export interface BeamLine {
    readonly x: number;
    readonly y: number;
    readonly slope: number;
}

export function getBeamY({ x, y, slope }: BeamLine, atX: number): number {
    return y + (atX - x) * slope;
}

/** Follows the outer notes at a reduced angle, and is level when an inner note comes nearer the beam than both. */
function findSlope(chords: readonly PlacedChord[], side: Side): number {
    const [first, last] = [chords[0], chords[chords.length - 1]];
    const [firstY, lastY] = [getStemBaseY(first.layout), getStemBaseY(last.layout)];
    const outerY = getOutermost(side, firstY, lastY);
    const width = last.stemX - first.stemX;
    for (let index = 1; index < chords.length - 1; index++) {
        if (side * (getStemBaseY(chords[index].layout) - outerY) > 0) {
            return 0;
        }
    }
    const rise = Math.min(Math.abs(lastY - firstY) * RISE_PER_SPACE, width * MAX_SLOPE, MAX_RISE);
    return width > 0 ? (Math.sign(lastY - firstY) * Math.round(rise / POSITION_STEP) * POSITION_STEP) / width : 0;
}

function findStemLength({ layout }: PlacedChord, beamCount: number): number {
    const isOutward = layout.stemSide * (getStemBaseY(layout) - layout.geometry.middle) > 0;
    const length = isOutward || layout.geometry.isTablature ? MIN_BEAMED_STEM_LENGTH : BEAMED_STEM_LENGTH;
    const extension =
        Math.max(0, (beamCount - 1) * BEAM_SPACING - (length - MIN_BEAMED_STEM_LENGTH)) * FURTHER_BEAM_EXTENSION;
    const tremoloBeamCount = layout.chord.tremolo?.type === 'start' ? layout.chord.tremolo.strokeCount : 0;
    const deepBeamsExtension =
        Math.max(0, beamCount + tremoloBeamCount - 2) * BEAM_SPACING * (1 - FURTHER_BEAM_EXTENSION);
    return (length + extension + deepBeamsExtension + getTremoloExtension(layout)) * layout.scale;
}

/**
 * Positions the beam over `chords`, which share a staff and a stem side, clear of `rests`.
 * A beam that continues to another staff is level, and one between two staves is outside both.
 */
export function findBeamLine(
    chords: readonly PlacedChord[],
    rests: readonly PlacedChord[],
    beamCount: number,
    crossing: 'none' | 'beyond' | 'between',
): BeamLine {
    const { stemX: x, layout } = chords[0];
    const { stemSide: side, geometry, scale } = layout;
    const slope = crossing === 'none' ? findSlope(chords, side) : 0;
    const stackHeight = ((beamCount - 1) * BEAM_SPACING + BEAM_THICKNESS) * scale;
    let y = crossing === 'between' ? geometry.height + CROSS_STAFF_CLEARANCE + stackHeight : -side * Infinity;
    for (const chord of chords) {
        const tipY = getStemBaseY(chord.layout) + side * findStemLength(chord, beamCount);
        const reachY = layout.chord.grace ? tipY : getOutermost(side, tipY, geometry.middle);
        y = getOutermost(side, y, reachY - (chord.stemX - x) * slope);
    }
    for (const rest of rests) {
        const edgeY = getChordEdgeY(rest, side) + side * (REST_CLEARANCE + stackHeight);
        y = getOutermost(side, y, edgeY - (rest.x - x) * slope);
    }
    const steppedY = side * Math.ceil((side * y) / POSITION_STEP - ROUNDING_TOLERANCE) * POSITION_STEP;
    // A level beam centred in a space would leave two slivers of white beside the staff lines.
    const isInSpace = slope === 0 && Math.abs((steppedY - (side * BEAM_THICKNESS) / 2) % 1) === 0.5;
    const isOnStaff = steppedY > 0 && steppedY < geometry.height;
    return { x, y: isInSpace && isOnStaff && scale === 1 ? steppedY + side * POSITION_STEP : steppedY, slope };
}
