import type { VoiceLayout } from '../../layout/measureLayout';
import { STEM_THICKNESS } from '../../layout/passes/noteCollisions';
import { ABOVE, BELOW, type Side } from '../../layout/staffGeometry';
import type { StaffCanvas } from '../staffCanvas';
import type { PlacedChord, PlacedPart, PlacedPartMeasure } from '../systemContext';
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
// A beam from the previous system resumes this far before its first stem.
const RESUMED_LENGTH = 1.6;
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

/** The stemmed chords of a beam, and the rests between them. */
interface BeamGroup {
    readonly chords: PlacedChord[];
    readonly rests: PlacedChord[];
}

function continuesLeft({ layout }: PlacedChord, level: number): boolean {
    const segment = layout.chord.beams?.[level];
    return segment === 'continue' || segment === 'end';
}

function continuesRight({ layout }: PlacedChord, level: number): boolean {
    const segment = layout.chord.beams?.[level];
    return segment === 'begin' || segment === 'continue';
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
    const isForward =
        index === 0
            ? continuesRight(chords[index], 0)
            : index < chords.length - 1 && layout.chord.beams?.[level] === 'forward hook';
    // A chord of a beam that crosses a system break may have no neighbour on its system.
    const neighbor: PlacedChord | undefined = chords[index + (isForward ? 1 : -1)];
    const room = Math.abs((neighbor?.stemX ?? Infinity) - stemX);
    const length = Math.min(HOOK_LENGTH * beam.scale, room * MAX_HOOK_FRACTION);
    drawSegment(beam, level, isForward ? stemX : stemX - length, isForward ? stemX + length : stemX + STEM_THICKNESS);
}

function drawBeamLevel(beam: Beam, chords: readonly PlacedChord[], level: number): void {
    const lastIndex = chords.length - 1;
    const isResumed = chords[0].layout.chord.isBeamedAcrossBarline && continuesLeft(chords[0], level);
    const isBroken = chords[lastIndex].layout.chord.isBeamedAcrossBarline && continuesRight(chords[lastIndex], level);
    for (let index = 0; index <= lastIndex; index++) {
        const firstIndex = index;
        while (
            index < lastIndex &&
            (level === 0 || (continuesRight(chords[index], level) && continuesLeft(chords[index + 1], level)))
        ) {
            index++;
        }
        const extendsLeft = isResumed && firstIndex === 0;
        const extendsRight = isBroken && index === lastIndex;
        if (index > firstIndex || extendsLeft || extendsRight) {
            const left = chords[firstIndex].stemX - (extendsLeft ? RESUMED_LENGTH : 0);
            const right = extendsRight ? chords[index].measure.right : chords[index].stemX + STEM_THICKNESS;
            drawSegment(beam, level, left, right);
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

function drawBeamGroup({ chords, rests }: BeamGroup, crossStaffStems: CrossStaffStem[]): void {
    if (chords.length < 2 && !chords[0]?.layout.chord.isBeamedAcrossBarline) {
        chords.forEach(drawUnbeamedStem);
        return;
    }
    const beamCount = chords.reduce((count, chord) => Math.max(count, countBeams(chord)), 1);
    const beam = positionBeam(chords, rests, beamCount);
    for (const chord of chords) {
        drawBeamedStem(beam, chord, crossStaffStems);
    }
    for (let level = 0; level < beamCount; level++) {
        drawBeamLevel(beam, chords, level);
    }
    if (chords[0].layout.chord.grace === 'slashed') {
        drawGraceSlash(chords[0]);
    }
}

function comesFromPreviousMeasure({ voice }: VoiceLayout, indices: readonly number[]): boolean {
    const { isBeamedAcrossBarline, beams } = voice.chords[indices[0]];
    return isBeamedAcrossBarline === true && beams?.[0] !== 'begin';
}

function goesToNextMeasure({ voice }: VoiceLayout, indices: readonly number[]): boolean {
    const { isBeamedAcrossBarline, beams } = voice.chords[indices[indices.length - 1]];
    return isBeamedAcrossBarline === true && beams?.[0] !== 'end';
}

/** Adds to `group` the chords at `indices`, and those of the same beam in the system's later measures. */
function collectGroup(
    group: BeamGroup,
    part: PlacedPart,
    measure: PlacedPartMeasure,
    voice: VoiceLayout,
    indices: readonly number[],
): BeamGroup {
    const continues = goesToNextMeasure(voice, indices);
    const firstIndex = group.chords.length > 0 ? 0 : indices[0];
    const lastIndex = continues ? voice.chords.length - 1 : indices[indices.length - 1];
    for (let index = firstIndex, member = 0; index <= lastIndex; index++) {
        const chord = measure.chords[voice.chords[index].index];
        const isMember = index === indices[member];
        member += isMember ? 1 : 0;
        if (isMember && chord.layout.hasStem) {
            group.chords.push(chord);
        } else if (chord.layout.rest) {
            group.rests.push(chord);
        }
    }
    const nextMeasure = continues ? part.measures.at(part.measures.indexOf(measure) + 1) : undefined;
    const nextVoice = nextMeasure?.layout.voices.find((other) => other.voice.id === voice.voice.id);
    const nextIndices = nextVoice?.voice.beamGroups?.find((other) => comesFromPreviousMeasure(nextVoice, other));
    return nextMeasure && nextVoice && nextIndices
        ? collectGroup(group, part, nextMeasure, nextVoice, nextIndices)
        : group;
}

/** Beams, and the stems of beamed chords. A beam across barlines is drawn with its first measure in the system. */
export function drawBeams(part: PlacedPart, measure: PlacedPartMeasure, crossStaffStems: CrossStaffStem[]): void {
    for (const voice of measure.chords.length > 0 ? measure.layout.voices : []) {
        for (const indices of voice.voice.beamGroups ?? []) {
            if (measure === part.measures[0] || !comesFromPreviousMeasure(voice, indices)) {
                drawBeamGroup(collectGroup({ chords: [], rests: [] }, part, measure, voice, indices), crossStaffStems);
            }
        }
    }
}
