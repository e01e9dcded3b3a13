import { STEM_THICKNESS } from '../../layout/passes/noteCollisions';
import { ABOVE, BELOW, type Side } from '../../layout/staffGeometry';
import type { StaffCanvas } from '../staffCanvas';
import type { PlacedChord, PlacedPartMeasure } from '../systemContext';
import { BEAM_SPACING, BEAM_THICKNESS, type BeamLine, findBeamLine, getBeamY } from './beamPosition';
import {
    type CrossStaffStem,
    drawGraceSlash,
    drawStem,
    drawUnbeamedStem,
    getStemBaseY,
    getStemRootY,
    setStemTip,
} from './stems';

const HOOK_LENGTH = 1.1;
// Of the distance to the next stem.
const MAX_HOOK_FRACTION = 0.6;
// The room that a stem reaching up to a beam on the staff above reserves on its own staff.
const CROSS_STAFF_STEM_ROOM = 2.1;

/** A beam belongs to one staff, and moves with it. Stems from another staff are lengthened to reach it. */
interface Beam {
    readonly staff: StaffCanvas;
    readonly side: Side;
    readonly scale: number;
    readonly line: BeamLine;
}

function countBeams({ layout }: PlacedChord): number {
    return layout.chord.beams?.length ?? 1;
}

function drawSegment({ staff, side, scale, line }: Beam, level: number, left: number, right: number): void {
    const offset = -side * (level * BEAM_SPACING + BEAM_THICKNESS / 2) * scale;
    staff.drawBand(left, getBeamY(line, left) + offset, right, getBeamY(line, right) + offset, BEAM_THICKNESS * scale);
}

function drawHook(beam: Beam, level: number, chords: readonly PlacedChord[], index: number): void {
    const { stemX, layout } = chords[index];
    const isForward = index === 0 || (index < chords.length - 1 && layout.chord.beams?.[level] === 'forward hook');
    const room = Math.abs(chords[index + (isForward ? 1 : -1)].stemX - stemX);
    const length = Math.min(HOOK_LENGTH * beam.scale, room * MAX_HOOK_FRACTION);
    drawSegment(beam, level, isForward ? stemX : stemX - length, isForward ? stemX + length : stemX + STEM_THICKNESS);
}

function joinsNext(chords: readonly PlacedChord[], index: number, level: number): boolean {
    const segment = chords[index].layout.chord.beams?.[level];
    const nextSegment = chords[index + 1]?.layout.chord.beams?.[level];
    return (segment === 'begin' || segment === 'continue') && (nextSegment === 'continue' || nextSegment === 'end');
}

function drawSecondaryBeams(beam: Beam, chords: readonly PlacedChord[], level: number): void {
    for (let index = 0; index < chords.length; index++) {
        const firstIndex = index;
        while (joinsNext(chords, index, level)) {
            index++;
        }
        if (index > firstIndex) {
            drawSegment(beam, level, chords[firstIndex].stemX, chords[index].stemX + STEM_THICKNESS);
        } else if (countBeams(chords[index]) > level) {
            drawHook(beam, level, chords, index);
        }
    }
}

function drawBeamedStem(beam: Beam, chord: PlacedChord, crossStaffStems: CrossStaffStem[]): void {
    const { layout, stemX, staff } = chord;
    const edgeY = getBeamY(beam.line, stemX + STEM_THICKNESS / 2);
    const insetY = edgeY - (beam.side * BEAM_THICKNESS * beam.scale) / 2;
    if (staff === beam.staff) {
        drawStem(chord, insetY);
        setStemTip(chord, edgeY);
        return;
    }
    const crossedBeamCount = layout.stemSide === beam.side ? 0 : countBeams(chord) - 1;
    const toY = insetY - beam.side * crossedBeamCount * BEAM_SPACING * beam.scale;
    crossStaffStems.push({ chord, fromY: getStemRootY(layout), toStaff: beam.staff, toY });
    setStemTip(chord, getStemBaseY(layout) + layout.stemSide * CROSS_STAFF_STEM_ROOM);
    staff.addCrossing(beam.staff, stemX);
    staff.skyline.add(stemX, stemX + STEM_THICKNESS, chord.top, chord.bottom);
}

function positionBeam(chords: readonly PlacedChord[], rests: readonly PlacedChord[], beamCount: number): Beam {
    const isBetweenStaves = chords.some(({ layout }) => layout.stemSide !== chords[0].layout.stemSide);
    const side = isBetweenStaves ? BELOW : chords[0].layout.stemSide;
    // The upper staff carries a beam between two staves; otherwise the staff that the stems point to does.
    const hostSide = isBetweenStaves ? ABOVE : side;
    const { staff, layout } = chords.reduce((host, chord) =>
        hostSide * (chord.layout.staffIndex - host.layout.staffIndex) > 0 ? chord : host,
    );
    const hostChords = chords.filter((chord) => chord.staff === staff);
    const crossing = isBetweenStaves ? 'between' : hostChords.length < chords.length ? 'beyond' : 'none';
    const hostRests = rests.filter((rest) => rest.staff === staff);
    return { staff, side, scale: layout.scale, line: findBeamLine(hostChords, hostRests, beamCount, crossing) };
}

function drawBeamGroup(
    chords: readonly PlacedChord[],
    rests: readonly PlacedChord[],
    crossStaffStems: CrossStaffStem[],
): void {
    if (chords.length < 2) {
        chords.forEach(drawUnbeamedStem);
        return;
    }
    const beamCount = chords.reduce((count, chord) => Math.max(count, countBeams(chord)), 1);
    const beam = positionBeam(chords, rests, beamCount);
    for (const chord of chords) {
        drawBeamedStem(beam, chord, crossStaffStems);
    }
    drawSegment(beam, 0, chords[0].stemX, chords[chords.length - 1].stemX + STEM_THICKNESS);
    for (let level = 1; level < beamCount; level++) {
        drawSecondaryBeams(beam, chords, level);
    }
    if (chords[0].layout.chord.grace === 'slashed') {
        drawGraceSlash(chords[0]);
    }
}

/** Beams, and the stems of beamed chords. */
export function drawBeams({ layout, chords }: PlacedPartMeasure, crossStaffStems: CrossStaffStem[]): void {
    for (const { voice, chords: voiceChords } of chords.length > 0 ? layout.voices : []) {
        for (const indices of voice.beamGroups ?? []) {
            const members: PlacedChord[] = [];
            const rests: PlacedChord[] = [];
            for (let index = indices[0], member = 0; member < indices.length; index++) {
                const chord = chords[voiceChords[index].index];
                const isMember = index === indices[member];
                member += isMember ? 1 : 0;
                if (isMember && chord.layout.hasStem) {
                    members.push(chord);
                } else if (chord.layout.rest) {
                    rests.push(chord);
                }
            }
            drawBeamGroup(members, rests, crossStaffStems);
        }
    }
}
