import type { EngravedSystem, MeasureBounds, NoteBounds, StaffBounds } from '../engraving/engravedSystem';
import { findMinimum, getBoxCenter, getDistanceToInterval, type Point } from './geometry';
import { findTimeFraction } from './measureBox';

// In staff spaces. A fingertip covers about six at the default staff size.
const NOTE_HIT_RADIUS = 2.4;
const STAFF_HIT_MARGIN = 1.5;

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

export function getDistanceToStaff(staff: StaffBounds, y: number): number {
    return getDistanceToInterval(y, staff.top, staff.top + staff.height);
}

export function findNearestStaff(system: EngravedSystem, y: number): StaffBounds {
    return findMinimum(system.bounds.staves, (staff) => getDistanceToStaff(staff, y));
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
    const staff =
        system.bounds.staves.find(({ part, staffIndex }) => part === note?.part && staffIndex === note.staffIndex) ??
        findNearestStaff(system, point.y);
    return {
        system,
        point,
        measure: note?.measure ?? measure.firstMeasure,
        timeFraction: note?.timeFraction ?? findTimeFraction(measure, point.x),
        staff,
        note,
        isOnStaff: note !== null || getDistanceToStaff(staff, point.y) <= STAFF_HIT_MARGIN,
    };
}
