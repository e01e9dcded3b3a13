import type { EngravedSystem, MeasureBounds, NoteBounds, StaffBounds } from '../engraving/engravedSystem';
import { findMinimum, getBoxCenter, getDistanceToInterval, type Point } from './geometry';
import { findStaffBounds, findTimeFraction, isSameStaff } from './measureBox';

// In staff spaces. A fingertip covers about six at the default staff size.
const NOTE_HIT_RADIUS = 2.4;
const STAFF_HIT_MARGIN = 1.5;

export interface PlacedSystem {
    readonly system: EngravedSystem;
    /** Pixels from the top of the score. */
    readonly top: number;
}

export interface ScoreHit {
    readonly system: EngravedSystem;
    /** In staff spaces from the system's top left corner. */
    readonly point: Point;
    /** 1-based position of the nearest measure. */
    readonly measure: number;
    readonly timeFraction: number;
    readonly staff: StaffBounds;
    /** The notehead or rest under the finger. */
    readonly note: NoteBounds | null;
    /** False in the space between and around the staves. */
    readonly isOnStaff: boolean;
}

/** Lyrics count as part of their staff, although they are often nearer to the next one. */
export function getStaffBottom(system: EngravedSystem, staff: StaffBounds): number {
    return system.bounds.lyrics
        .filter((lyric) => isSameStaff(lyric, staff))
        .reduce((bottom, lyric) => Math.max(bottom, lyric.y + lyric.height), staff.top + staff.height);
}

function findNearestStaff(system: EngravedSystem, y: number): StaffBounds {
    return findMinimum(system.bounds.staves, (staff) =>
        getDistanceToInterval(y, staff.top, getStaffBottom(system, staff)),
    );
}

export function findNearestMeasure(system: EngravedSystem, x: number): MeasureBounds {
    return findMinimum(system.bounds.measures, (measure) => getDistanceToInterval(x, measure.left, measure.right));
}

export function findNearestNote(notes: readonly NoteBounds[], point: Point, maxDistance: number): NoteBounds | null {
    const getDistance = (note: NoteBounds): number => {
        const center = getBoxCenter(note);
        return Math.hypot(center.x - point.x, center.y - point.y);
    };
    const candidates = notes.filter((note) => getDistance(note) <= maxDistance);
    return candidates.length > 0 ? findMinimum(candidates, getDistance) : null;
}

export function hitTestSystem(system: EngravedSystem, point: Point): ScoreHit {
    const note = findNearestNote(system.bounds.notes, point, NOTE_HIT_RADIUS);
    const measure = findNearestMeasure(system, note ? getBoxCenter(note).x : point.x);
    const staff = (note && findStaffBounds(system, note)) ?? findNearestStaff(system, point.y);
    const staffDistance = getDistanceToInterval(point.y, staff.top, staff.top + staff.height);
    return {
        system,
        point,
        measure: note?.measure ?? measure.firstMeasure,
        timeFraction: note?.timeFraction ?? findTimeFraction(measure, point.x),
        staff,
        note,
        isOnStaff: note !== null || staffDistance <= STAFF_HIT_MARGIN,
    };
}

export function convertToSystemPoint({ system, top }: PlacedSystem, pointPx: Point): Point {
    return { x: pointPx.x / system.staffSpacePx, y: (pointPx.y - top) / system.staffSpacePx };
}

export function convertToScorePoint({ system, top }: PlacedSystem, point: Point): Point {
    return { x: point.x * system.staffSpacePx, y: top + point.y * system.staffSpacePx };
}

export function hitTestSystems(placedSystems: readonly PlacedSystem[], pointPx: Point): ScoreHit | null {
    if (placedSystems.length === 0) {
        return null;
    }
    const nearest = findMinimum(placedSystems, ({ system, top }) =>
        getDistanceToInterval(pointPx.y, top, top + system.heightPx),
    );
    return hitTestSystem(nearest.system, convertToSystemPoint(nearest, pointPx));
}
