import { ABOVE, getOppositeSide, getOutermost, type Side } from '../../layout/staffGeometry';
import type { Canvas } from '../canvas';
import { findStaffDistance } from '../stackStaves';
import type { StaffCanvas } from '../staffCanvas';
import {
    extendChord,
    getChordCenterX,
    getChordEdgeY,
    type PlacedChord,
    type PlacedPart,
    type SystemContext,
} from '../systemContext';
import { type Curve, drawCurve } from './curves';
import type { Point } from './lines';
import { CROSS_STAFF_SLUR, fitSlur, getSlurY, STAFF_SLUR } from './slurCurve';
import { listSlurSegments, type SlurSegment } from './slurSegments';
import { getStemBaseY } from './stems';

const END_GAP = 0.4;
const CLEARANCE = 0.5;
// The top of an accidental is a thin stroke, which a slur may come closer to.
const ACCIDENTAL_OVERLAP = 0.25;
const END_INSET = 0.12;
// At an unbeamed stem, a slur may start this far down from the tip.
const STEM_SIDE_DROP = 1;
const STEM_SIDE_GAP = 0.35;
// The distances from the notehead at which a slur between two staves may end beside a stem, nearest first.
const STEM_INSETS = [0.75, 1.5, 2.25];
const CORNER_CLEARANCE = 0.25;
const GRACE_END_OFFSET = 0.6;
// Two curves that end on one chord may end this far apart.
const SHARED_END_REACH = 1;

/** The offset of a staff's coordinates from those that the slur is drawn in. */
type StaffLocator = (staff: StaffCanvas) => number;

/** `direction` is 1 at the start of the slur and -1 at its end. */
function findEndPoint(chord: PlacedChord, side: Side, direction: number, otherEnd: PlacedChord | undefined): Point {
    const { layout } = chord;
    const edgeY = getChordEdgeY(chord, side);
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
    const levelY = getOutermost(side, innermostY, getChordEdgeY(otherEnd, side));
    const y = getOutermost(getOppositeSide(side), levelY, edgeY);
    const isStemInside = (side === ABOVE) === direction > 0;
    return { x: (isStemInside ? chord.stemX : getChordCenterX(chord)) + direction * STEM_SIDE_GAP, y };
}

function findPointOnStem(chord: PlacedChord, side: Side, direction: number, inset?: number): Point | undefined {
    const { layout, stemX } = chord;
    return inset !== undefined && layout.hasStem && layout.stemSide !== side
        ? { x: stemX + direction * STEM_SIDE_GAP, y: getStemBaseY(layout) - side * inset }
        : undefined;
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
            obstacles.push({ x, y: getChordEdgeY(chord, side) + offsetY });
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

/** The middle of each tie and slur that lies within `segment`, on its side. */
function listInnerCrests({ startStaff, side, left, right }: SlurSegment): Point[] {
    const crests: Point[] = [];
    for (const curve of startStaff.curves) {
        if (curve.side === side && curve.from.x > left - SHARED_END_REACH && curve.to.x < right + SHARED_END_REACH) {
            const x = (curve.from.x + curve.to.x) / 2;
            crests.push({ x, y: getSlurY(curve, x) + side * CLEARANCE });
        }
    }
    return crests;
}

/** A steep slur meets the corner of a notehead or rest before it meets the middle. */
function listCorners(chords: readonly PlacedChord[], side: Side, getStaffY: StaffLocator): Point[] {
    return chords
        .filter(({ layout }) => !layout.hasStem || layout.stemSide !== side)
        .flatMap((chord) => {
            const y = getChordEdgeY(chord, side) + getStaffY(chord.staff) + side * CORNER_CLEARANCE;
            return [
                { x: chord.x - END_INSET, y },
                { x: chord.x + chord.layout.width + END_INSET, y },
            ];
        });
}

/** The y of an end that is on another system: outside the nearest note and the other end, else the staff. */
function findBrokenEndY(
    staff: StaffCanvas,
    side: Side,
    nearest: PlacedChord | undefined,
    otherY: number | undefined,
): number {
    const noteY = nearest
        ? getChordEdgeY(nearest, side) + side * (END_GAP + CLEARANCE)
        : staff.skyline.getStaffEdge(side) + side;
    return otherY === undefined ? noteY : getOutermost(side, nearest ? noteY : otherY, otherY + side * END_GAP);
}

/** With `stemInset`, an end whose stem points away from `side` moves that far along the stem from the notehead. */
function fitSegment(segment: SlurSegment, getStaffY: StaffLocator, stemInset?: number): Curve {
    const { start, end, startStaff, endStaff, side, spanned } = segment;
    const isOnOneStaff = startStaff === endStaff;
    const startPoint = start && (findPointOnStem(start, side, 1, stemInset) ?? findEndPoint(start, side, 1, end));
    const endPoint = end && (findPointOnStem(end, side, -1, stemInset) ?? findEndPoint(end, side, -1, start));
    const firstChord = spanned.find(({ staff }) => staff === startStaff);
    const from = startPoint ?? {
        x: segment.left,
        y: findBrokenEndY(startStaff, side, firstChord, isOnOneStaff ? endPoint?.y : undefined),
    };
    const to = endPoint ?? { x: segment.right, y: findBrokenEndY(endStaff, side, spanned.at(-1), startPoint?.y) };
    const obstacles = listObstacles(end ? [...spanned, end] : spanned, end, side, getStaffY);
    return fitSlur({
        from: { x: from.x, y: from.y + getStaffY(startStaff) },
        to: { x: to.x, y: to.y + getStaffY(endStaff) },
        side,
        obstacles: obstacles.concat(isOnOneStaff ? listInnerCrests(segment) : listCorners(spanned, side, getStaffY)),
        style: isOnOneStaff ? STAFF_SLUR : CROSS_STAFF_SLUR,
    });
}

function crossesChord(curve: Curve, { staff, x, layout, top, bottom }: PlacedChord, getStaffY: StaffLocator): boolean {
    const ys = [x, x + layout.width].map((edgeX) => getSlurY(curve, edgeX) - getStaffY(staff));
    return Math.max(...ys) > top - CORNER_CLEARANCE && Math.min(...ys) < bottom + CORNER_CLEARANCE;
}

function fitAroundRests(segment: SlurSegment, getStaffY: StaffLocator, stemInset?: number): Curve {
    const curve = fitSegment(segment, getStaffY, stemInset);
    const crossedRests = segment.nearbyChords.filter(
        (chord) => chord.layout.rest && crossesChord(curve, chord, getStaffY),
    );
    return crossedRests.length > 0
        ? fitSegment({ ...segment, spanned: [...segment.spanned, ...crossedRests] }, getStaffY, stemInset)
        : curve;
}

/** A slur that would run through the notes of another voice moves along its stems, into the gap between the staves. */
function fitCrossStaffSegment(segment: SlurSegment, getStaffY: StaffLocator): Curve {
    const isClear = (curve: Curve): boolean =>
        segment.nearbyChords.every((chord) => chord.layout.rest || !crossesChord(curve, chord, getStaffY));
    const curve = fitAroundRests(segment, getStaffY);
    return isClear(curve)
        ? curve
        : (STEM_INSETS.map((inset) => fitAroundRests(segment, getStaffY, inset)).find(isClear) ?? curve);
}

function drawStaffSlur(segment: SlurSegment): void {
    const curve = fitSegment(segment, () => 0);
    drawCurve(segment.startStaff, curve, segment.lineStyle);
    segment.startStaff.curves.push(curve);
    for (const chord of segment.spanned) {
        extendChord(chord, getSlurY(curve, getChordCenterX(chord)));
    }
}

/** Keeps room outside the two staves for the slur that their present distance would give. */
function reserveCrossStaffSlur(segment: SlurSegment): void {
    const { startStaff, endStaff, side } = segment;
    const [upper, lower] =
        startStaff.staffIndex < endStaff.staffIndex ? [startStaff, endStaff] : [endStaff, startStaff];
    const outer = side === ABOVE ? upper : lower;
    const innerY = -side * findStaffDistance(upper, lower);
    const curve = fitCrossStaffSegment(segment, (staff) => (staff === outer ? 0 : innerY));
    for (let x = curve.from.x; x < curve.to.x; x++) {
        const y = getOutermost(side, outer.geometry.middle, getSlurY(curve, x + 0.5) + side * CLEARANCE);
        outer.skyline.add(x, x + 1, y, y);
    }
    // The slur passes between the staves near its inner end.
    upper.addCrossing(lower, startStaff === outer ? curve.to.x : curve.from.x);
}

export function drawSlurs(context: SystemContext, part: PlacedPart): void {
    for (const segment of listSlurSegments(context, part)) {
        (segment.startStaff === segment.endStaff ? drawStaffSlur : reserveCrossStaffSlur)(segment);
    }
}

export function drawCrossStaffSlurs(context: SystemContext, part: PlacedPart, canvas: Canvas): void {
    if (!part.spanners.some(({ kind, start, end }) => kind === 'slur' && start.staffIndex !== end.staffIndex)) {
        return;
    }
    for (const segment of listSlurSegments(context, part)) {
        if (segment.startStaff !== segment.endStaff) {
            drawCurve(
                canvas,
                fitCrossStaffSegment(segment, (staff) => staff.y),
                segment.lineStyle,
            );
        }
    }
}
