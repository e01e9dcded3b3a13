import type {
    EngravedSystem,
    MeasureBounds,
    NoteBounds,
    StaffBounds,
    StaffReference,
} from '../engraving/engravedSystem';
import type { AnnotationAnchor } from './annotation';
import { clamp, roundToDecimals } from './geometry';

// The measure box spans these staff spaces around a staff's top line, whatever the layout.
const BOX_TOP_OFFSET = -14;
const BOX_HEIGHT = 32;

export function normalizeStaffOffset(staffOffsetY: number): number {
    return clamp((staffOffsetY - BOX_TOP_OFFSET) / BOX_HEIGHT, 0, 1);
}

export function denormalizeStaffOffset(normalizedY: number): number {
    return BOX_TOP_OFFSET + normalizedY * BOX_HEIGHT;
}

/** The inverse of `findTimeX`. Anything left of the first column has that column's time. */
export function findTimeFraction(measure: MeasureBounds, x: number): number {
    const columns = [...measure.columns, { timeFraction: 1, x: measure.right }];
    const nextIndex = columns.findIndex((column) => column.x > x);
    if (nextIndex === -1) {
        return 1;
    }
    const next = columns[nextIndex];
    if (nextIndex === 0) {
        return next.timeFraction;
    }
    const previous = columns[nextIndex - 1];
    const progress = (x - previous.x) / (next.x - previous.x);
    return previous.timeFraction + progress * (next.timeFraction - previous.timeFraction);
}

export function findMeasureBounds(system: EngravedSystem, measure: number): MeasureBounds | undefined {
    return system.bounds.measures.find((bounds) => bounds.firstMeasure <= measure && measure <= bounds.lastMeasure);
}

export function isSameStaff(first: StaffReference, second: StaffReference): boolean {
    return first.part === second.part && first.staffIndex === second.staffIndex;
}

export function findStaffBounds(system: EngravedSystem, staff: StaffReference): StaffBounds | undefined {
    return system.bounds.staves.find((bounds) => isSameStaff(bounds, staff));
}

export function findAnchorNote(
    system: EngravedSystem,
    anchor: Pick<AnnotationAnchor, 'part' | 'measure' | 'noteIndex'>,
): NoteBounds | undefined {
    if (anchor.noteIndex === null) {
        return undefined;
    }
    return system.bounds.notes.find(
        (note) => note.noteIndex === anchor.noteIndex && note.measure === anchor.measure && note.part === anchor.part,
    );
}

/** Six decimals tell 1024th notes apart in the longest measure, and keep payloads short. */
export function roundTime(timeFraction: number): number {
    return roundToDecimals(timeFraction, 6);
}
