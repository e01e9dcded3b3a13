import { isVisible } from '../../layout/passes/chords';
import { ABOVE, BELOW, getOppositeSide, getOutermost, type Side, toSide } from '../../layout/staffGeometry';
import type { Canvas } from '../canvas';
import { findStaffDistance } from '../stackStaves';
import type { StaffCanvas } from '../staffCanvas';
import {
    containsMeasure,
    extendChord,
    findChord,
    findChordLayout,
    getBreakX,
    getChordCenterX,
    getResumeX,
    listSpanners,
    type PlacedChord,
    type PlacedPart,
    type SpannerOfKind,
    type SystemContext,
} from '../systemContext';
import { type Curve, drawCurve } from './curves';
import type { Point } from './lines';
import { fitSlur, getSlurY } from './slurCurve';
import { getStemBaseY } from './stems';

const END_GAP = 0.4;
const CLEARANCE = 0.5;
// The top of an accidental is a thin stroke, which a slur may come closer to.
const ACCIDENTAL_OVERLAP = 0.25;
const END_INSET = 0.12;
// At an unbeamed stem, a slur may start this far down from the tip.
const STEM_SIDE_DROP = 1;
const STEM_SIDE_GAP = 0.35;
const GRACE_END_OFFSET = 0.6;
const MIN_BROKEN_LENGTH = 1.8;

/** The part of a slur that is in this system. An end on another system is undefined. */
interface SlurSegment {
    readonly slur: SpannerOfKind<'slur'>;
    readonly start: PlacedChord | undefined;
    readonly end: PlacedChord | undefined;
    readonly staff: StaffCanvas;
    /** Set when the file or the two ends decide the side. */
    readonly side: Side | undefined;
    readonly left: number;
    readonly right: number;
}

/** The offset of a staff's coordinates from those that the slur is drawn in. */
type StaffLocator = (staff: StaffCanvas) => number;

/** Looks at the two ends only, so that every system that the slur passes through agrees. */
function findBrokenSlurSide(context: SystemContext, part: PlacedPart, slur: SpannerOfKind<'slur'>): Side {
    const [start, end] = [findChordLayout(context, part, slur.start), findChordLayout(context, part, slur.end)];
    return start?.voiceSide ?? (start?.stemSide === ABOVE && end?.stemSide === ABOVE ? BELOW : ABOVE);
}

function listSegments(context: SystemContext, part: PlacedPart): SlurSegment[] {
    const segments: SlurSegment[] = [];
    for (const slur of listSpanners(part, 'slur')) {
        const start = findChord(part, slur.start);
        const end = findChord(part, slur.end);
        const isEndMissing =
            (!start && containsMeasure(context, slur.start.position)) ||
            (!end && containsMeasure(context, slur.end.position));
        const right = end ? getChordCenterX(end) : getBreakX(context);
        const left = start ? getChordCenterX(start) : Math.min(getResumeX(context), right - MIN_BROKEN_LENGTH);
        if (!isEndMissing && right > left) {
            segments.push({
                slur,
                start,
                end,
                staff: (start ?? end)?.staff ?? part.staves[slur.start.staffIndex],
                side:
                    toSide(slur.placement) ??
                    (start && end ? start.layout.voiceSide : findBrokenSlurSide(context, part, slur)),
                left,
                right,
            });
        }
    }
    // An outer slur has to clear the inner ones.
    return segments.sort((first, second) => first.right - first.left - (second.right - second.left));
}

function isCrossStaff({ start, end }: SlurSegment): boolean {
    return start !== undefined && end !== undefined && start.staff !== end.staff;
}

/** The chords between the ends, except those of a voice that keeps to the other side of the staff. */
function listSpannedChords(
    part: PlacedPart,
    { side: likelySide = ABOVE, start, end, staff, left, right }: SlurSegment,
): PlacedChord[] {
    const spanned: PlacedChord[] = [];
    for (const { measure, chords } of part.measures) {
        if (measure.right < left || measure.left > right) {
            continue;
        }
        for (const chord of chords) {
            if (chord.x <= left || chord.x + chord.layout.width >= right || !isVisible(chord.layout)) {
                continue;
            }
            const { id } = chord.layout.voice;
            const isOwnVoice = id === start?.layout.voice.id || id === end?.layout.voice.id;
            if (
                (chord.staff === staff || chord.staff === end?.staff) &&
                (isOwnVoice || (chord.layout.voiceSide ?? likelySide) === likelySide)
            ) {
                spanned.push(chord);
            }
        }
    }
    return spanned;
}

function findSlurSide({ side, start, end }: SlurSegment, spanned: readonly PlacedChord[]): Side {
    if (side) {
        return side;
    }
    if (start?.layout.chord.grace) {
        return getOppositeSide(start.layout.stemSide);
    }
    const hasDownStem = [start, end, ...spanned].some(
        (chord) => chord && chord.layout.heads.length > 0 && chord.layout.stemSide === BELOW,
    );
    return hasDownStem ? ABOVE : BELOW;
}

function getEdgeY(chord: PlacedChord, side: Side): number {
    return side === ABOVE ? chord.top : chord.bottom;
}

/** `direction` is 1 at the start of the slur and -1 at its end. */
function findEndPoint(chord: PlacedChord, side: Side, direction: number, otherEnd: PlacedChord | undefined): Point {
    const { layout } = chord;
    const edgeY = getEdgeY(chord, side);
    if (!layout.hasStem || layout.stemSide !== side) {
        return { x: getChordCenterX(chord) + direction * END_INSET, y: edgeY + side * END_GAP };
    }
    if (otherEnd?.layout.chord.grace && direction < 0 && otherEnd.layout.stemSide !== side) {
        // From a grace note, a slur goes to the notehead even on the side of the stem.
        return { x: chord.x - END_INSET, y: getStemBaseY(layout) + side * GRACE_END_OFFSET };
    }
    const hasFlagInTheWay = layout.chord.value >= 8 && direction > 0;
    const isStemClear = !layout.chord.beams && !hasFlagInTheWay && edgeY === chord.stemTipY;
    if (!isStemClear || !otherEnd || otherEnd.staff !== chord.staff) {
        return { x: chord.stemX + direction * END_INSET, y: edgeY + side * END_GAP };
    }
    // Beside the stem, as near to the level of the other end as the stem allows.
    const isOtherAtHead = !otherEnd.layout.hasStem || otherEnd.layout.stemSide !== side;
    const innermostY = isOtherAtHead
        ? getStemBaseY(layout) + side * STEM_SIDE_DROP
        : edgeY - (side * STEM_SIDE_DROP) / 2;
    const levelY = getOutermost(side, innermostY, getEdgeY(otherEnd, side));
    const y = getOutermost(getOppositeSide(side), levelY, edgeY);
    const isStemInside = (side === ABOVE) === direction > 0;
    return { x: (isStemInside ? chord.stemX : getChordCenterX(chord)) + direction * STEM_SIDE_GAP, y };
}

/** Of the `end` chord, only the accidental is in the way. */
function listObstacles(
    chords: readonly PlacedChord[],
    end: PlacedChord | undefined,
    side: Side,
    getStaffY: StaffLocator,
): Point[] {
    const obstacles: Point[] = [];
    for (const chord of chords) {
        const { hasStem, stemSide, heads } = chord.layout;
        const offsetY = getStaffY(chord.staff) + side * CLEARANCE;
        const x = hasStem && stemSide === side ? chord.stemX : getChordCenterX(chord);
        if (chord !== end) {
            obstacles.push({ x, y: getEdgeY(chord, side) + offsetY });
        }
        const head = heads[side === ABOVE ? 0 : heads.length - 1];
        if (head?.accidental) {
            const edgeY = side === ABOVE ? head.accidental.top : head.accidental.bottom;
            obstacles.push({
                x: chord.x + head.accidentalX + head.accidental.width / 2,
                y: head.y + edgeY + offsetY - side * ACCIDENTAL_OVERLAP,
            });
        }
    }
    return obstacles;
}

/** The y of an end that is on another system: outside the nearest note and the other end, else the staff. */
function findBrokenEndY(
    staff: StaffCanvas,
    side: Side,
    nearest: PlacedChord | undefined,
    otherY: number | undefined,
): number {
    const noteY = nearest
        ? getEdgeY(nearest, side) + side * (END_GAP + CLEARANCE)
        : staff.skyline.getStaffEdge(side) + side;
    return otherY === undefined ? noteY : getOutermost(side, nearest ? noteY : otherY, otherY + side * END_GAP);
}

function fitSegment(segment: SlurSegment, spanned: readonly PlacedChord[], side: Side, getStaffY: StaffLocator): Curve {
    const { start, end, staff } = segment;
    const locate = (chord: PlacedChord, direction: number, other: PlacedChord | undefined): Point => {
        const { x, y } = findEndPoint(chord, side, direction, other);
        return { x, y: y + getStaffY(chord.staff) };
    };
    const startPoint = start && locate(start, 1, end);
    const endPoint = end && locate(end, -1, start);
    const from = startPoint ?? { x: segment.left, y: findBrokenEndY(staff, side, spanned[0], endPoint?.y) };
    const to = endPoint ?? {
        x: segment.right,
        y: findBrokenEndY(staff, side, spanned[spanned.length - 1], startPoint?.y),
    };
    return fitSlur(from, to, side, listObstacles(end ? [...spanned, end] : spanned, end, side, getStaffY));
}

function drawStaffSlur(part: PlacedPart, segment: SlurSegment): void {
    const spanned = listSpannedChords(part, segment);
    const curve = fitSegment(segment, spanned, findSlurSide(segment, spanned), () => 0);
    drawCurve(segment.staff, curve, segment.slur.lineStyle);
    for (const chord of spanned) {
        extendChord(chord, getSlurY(curve, getChordCenterX(chord)));
    }
}

/** Keeps room outside the two staves for the slur that their present distance would give. */
function reserveCrossStaffSlur(part: PlacedPart, segment: SlurSegment, start: StaffCanvas, end: StaffCanvas): void {
    const spanned = listSpannedChords(part, segment);
    const side = findSlurSide(segment, spanned);
    const [upper, lower] = start.staffIndex < end.staffIndex ? [start, end] : [end, start];
    const outer = side === ABOVE ? upper : lower;
    const innerY = -side * findStaffDistance(upper, lower);
    const curve = fitSegment(segment, spanned, side, (staff) => (staff === outer ? 0 : innerY));
    for (let x = curve.from.x; x < curve.to.x; x++) {
        const y = getOutermost(side, outer.geometry.middle, getSlurY(curve, x + 0.5) + side * CLEARANCE);
        outer.skyline.add(x, x + 1, y, y);
    }
}

export function drawSlurs(context: SystemContext, part: PlacedPart): void {
    for (const segment of listSegments(context, part)) {
        const { start, end } = segment;
        if (start && end && isCrossStaff(segment)) {
            reserveCrossStaffSlur(part, segment, start.staff, end.staff);
        } else {
            drawStaffSlur(part, segment);
        }
    }
}

export function drawCrossStaffSlurs(context: SystemContext, part: PlacedPart, canvas: Canvas): void {
    for (const segment of listSegments(context, part).filter(isCrossStaff)) {
        const spanned = listSpannedChords(part, segment);
        const curve = fitSegment(segment, spanned, findSlurSide(segment, spanned), (staff) => staff.y);
        drawCurve(canvas, curve, segment.slur.lineStyle);
    }
}
