import type { Box, MeasureBounds, StaffBounds } from '../engraving/engravedSystem';
import { findTimeX } from '../engraving/timeColumns';
import { MAX_STROKE_POINT_COUNT, type AnnotationContent, type InkPoint, type InkSegment } from './annotation';
import {
    findMinimum,
    getBoundingBox,
    getBoxCenter,
    getDistanceToInterval,
    interpolatePoint,
    roundToDecimals,
    type Point,
} from './geometry';
import {
    convertToSystemPoint,
    findNearestMeasure,
    findNearestNote,
    getStaffBottom,
    hitTestSystems,
    type PlacedSystem,
} from './hitTest';
import {
    denormalizeStaffOffset,
    findMeasureBounds,
    findTimeFraction,
    isSameStaff,
    normalizeStaffOffset,
    roundTime,
} from './measureBox';

// In staff spaces.
const MIN_POINT_DISTANCE = 0.15;
const MAX_POINT_DISTANCE = 0.4;
const MAX_RIGID_SIZE = 9;
const MIN_NOTE_CAPTURE_RADIUS = 2;
// Any stroke this narrow is a letter or a sign, however dense the notes beneath it.
const MAX_SIGN_WIDTH = 4;
// A circle drawn with a finger grazes the neighbouring notes; only this middle part of its width counts as enclosed.
const ENCLOSED_WIDTH_RATIO = 0.6;

interface PlacedStaff extends PlacedSystem {
    readonly staff: StaffBounds;
    readonly topPx: number;
    readonly bottomPx: number;
}

function listPlacedStaves(placedSystems: readonly PlacedSystem[]): PlacedStaff[] {
    return placedSystems.flatMap(({ system, top }) =>
        system.bounds.staves.map((staff) => ({
            system,
            top,
            staff,
            topPx: top + staff.top * system.staffSpacePx,
            bottomPx: top + getStaffBottom(system, staff) * system.staffSpacePx,
        })),
    );
}

function findNearestStaff(staves: readonly PlacedStaff[], yPx: number): PlacedStaff {
    return findMinimum(staves, ({ topPx, bottomPx }) => getDistanceToInterval(yPx, topPx, bottomPx));
}

/** A note on ledger lines can be nearer to another staff than to its own. */
function findCenterStaff(
    placedSystems: readonly PlacedSystem[],
    staves: readonly PlacedStaff[],
    centerPx: Point,
): PlacedStaff {
    const hit = hitTestSystems(placedSystems, centerPx);
    return (hit?.note && staves.find(({ staff }) => staff === hit.staff)) ?? findNearestStaff(staves, centerPx.y);
}

/** Drops points that are nearly on top of each other, and more of them until the stroke is within the point limit. */
function thinPoints(points: readonly Point[], minDistance: number): Point[] {
    const thinned = [points[0]];
    points.slice(1).forEach((point, index) => {
        const previous = thinned[thinned.length - 1];
        if (index === points.length - 2 || Math.hypot(point.x - previous.x, point.y - previous.y) >= minDistance) {
            thinned.push(point);
        }
    });
    return thinned.length > MAX_STROKE_POINT_COUNT ? thinPoints(thinned, minDistance * 2) : thinned;
}

/** Long edges are subdivided, because they must bend between notes and divide at barlines. */
function subdividePoints(points: readonly Point[], maxDistance: number): Point[] {
    const subdivided = points.flatMap((point, index) => {
        const previous = points[index - 1] ?? point;
        const stepCount = Math.max(1, Math.ceil(Math.hypot(point.x - previous.x, point.y - previous.y) / maxDistance));
        return Array.from({ length: stepCount }, (_, step) =>
            interpolatePoint(previous, point, (step + 1) / stepCount),
        );
    });
    return subdivided.length > MAX_STROKE_POINT_COUNT ? subdividePoints(points, maxDistance * 2) : subdivided;
}

function encodePoint(time: number, offsetX: number, staffOffsetY: number): InkPoint {
    const y = roundToDecimals(normalizeStaffOffset(staffOffsetY), 4);
    const overflowY = roundToDecimals(staffOffsetY - denormalizeStaffOffset(y), 2);
    const roundedOffsetX = roundToDecimals(offsetX, 2);
    if (overflowY !== 0) {
        return [time, y, roundedOffsetX, overflowY];
    }
    return roundedOffsetX === 0 ? [time, y] : [time, y, roundedOffsetX];
}

function isRigid({ system, staff }: PlacedStaff, box: Box): boolean {
    const centerX = getBoxCenter(box).x;
    const enclosedOnsets = system.bounds.notes
        .filter((note) => isSameStaff(note, staff))
        .filter((note) => Math.abs(getBoxCenter(note).x - centerX) < (box.width * ENCLOSED_WIDTH_RATIO) / 2)
        .map((note) => note.measure + note.timeFraction);
    const isSmall = Math.max(box.width, box.height) <= MAX_RIGID_SIZE;
    return isSmall && (box.width <= MAX_SIGN_WIDTH || new Set(enclosedOnsets).size <= 1);
}

/** Every point is an offset from one note or beat, so the stroke keeps its shape. */
function createRigidInk({ system, staff }: PlacedStaff, points: Point[], width: number): AnnotationContent<'ink'> {
    const box = getBoundingBox(points);
    const center = getBoxCenter(box);
    const captureRadius = Math.max(MIN_NOTE_CAPTURE_RADIUS, box.width / 2, box.height / 2);
    const staffNotes = system.bounds.notes.filter((note) => isSameStaff(note, staff));
    const note = findNearestNote(staffNotes, center, captureRadius);
    const measure = (note && findMeasureBounds(system, note.measure)) ?? findNearestMeasure(system, center.x);
    const time = roundTime(note?.timeFraction ?? findTimeFraction(measure, center.x));
    const origin = note ? getBoxCenter(note) : { x: findTimeX(measure, time), y: center.y };
    const location = { part: staff.part, staffIndex: staff.staffIndex, measure: measure.firstMeasure };
    const inkPoints = points.map((point) => encodePoint(time, point.x - origin.x, point.y - staff.top));
    return {
        type: 'ink',
        anchor: {
            ...location,
            noteIndex: note?.noteIndex ?? null,
            staffOffsetY: roundToDecimals(origin.y - staff.top, 3),
        },
        payload: { width, segments: [{ ...location, points: inkPoints }] },
    };
}

function splitIntoSegments(staves: readonly PlacedStaff[], pointsPx: readonly Point[]): InkSegment[] {
    const segments: InkSegment[] = [];
    let previous: { placedStaff: PlacedStaff; measure: MeasureBounds } | undefined;
    for (const pointPx of pointsPx) {
        const placedStaff = findNearestStaff(staves, pointPx.y);
        const { system, staff } = placedStaff;
        const point = convertToSystemPoint(placedStaff, pointPx);
        const measure = findNearestMeasure(system, point.x);
        if (placedStaff !== previous?.placedStaff || measure !== previous.measure) {
            const { part, staffIndex } = staff;
            const isJoined = system === previous?.placedStaff.system;
            segments.push({ part, staffIndex, measure: measure.firstMeasure, isJoined, points: [] });
        }
        const time = roundTime(findTimeFraction(measure, point.x));
        const inkPoint = encodePoint(time, point.x - findTimeX(measure, time), point.y - staff.top);
        segments[segments.length - 1].points.push(inkPoint);
        previous = { placedStaff, measure };
    }
    return segments;
}

/** `segments` must not be empty. The anchor is in the first measure, as range queries expect. */
export function createInkFromSegments(segments: InkSegment[], width: number): AnnotationContent<'ink'> {
    const { part, staffIndex, measure } = findMinimum(segments, (segment) => segment.measure);
    const lastMeasure = Math.max(...segments.map((segment) => segment.measure));
    return {
        type: 'ink',
        anchor: { part, staffIndex, measure, noteIndex: null, staffOffsetY: 0 },
        payload: { width, lastMeasure, segments },
    };
}

/** `placedSystems` and `strokePx` must not be empty. `width` is in staff spaces. */
export function createInk(
    placedSystems: readonly PlacedSystem[],
    strokePx: readonly Point[],
    width: number,
): AnnotationContent<'ink'> {
    const staves = listPlacedStaves(placedSystems);
    const boxPx = getBoundingBox(strokePx);
    const centerStaff = findCenterStaff(placedSystems, staves, getBoxCenter(boxPx));
    const { staffSpacePx } = centerStaff.system;
    const pointsPx = thinPoints(strokePx, MIN_POINT_DISTANCE * staffSpacePx);
    const points = pointsPx.map((point) => convertToSystemPoint(centerStaff, point));
    // Only the staves that the stroke reaches share it, so one that stays in a gap is never torn in two.
    const crossedStaves = staves.filter(
        ({ topPx, bottomPx }) => topPx <= boxPx.y + boxPx.height && boxPx.y <= bottomPx,
    );
    if (isRigid(centerStaff, getBoundingBox(points))) {
        return createRigidInk(centerStaff, points, width);
    }
    const segments = splitIntoSegments(
        crossedStaves.length > 0 ? crossedStaves : [centerStaff],
        subdividePoints(pointsPx, MAX_POINT_DISTANCE * staffSpacePx),
    );
    return createInkFromSegments(segments, width);
}
