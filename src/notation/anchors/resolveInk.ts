import type { EngravedSystem } from '../engraving/engravedSystem';
import { findTimeX } from '../engraving/timeColumns';
import type { AnnotationOfType, InkSegment } from './annotation';
import { expandBox, getBoundingBox, getBoxCenter, type Point } from './geometry';
import { denormalizeStaffOffset, findAnchorNote, findMeasureBounds, findStaffBounds } from './measureBox';
import type { StrokeShape } from './shapes';

type Ink = AnnotationOfType<'ink'>;

/** Empty when the segment's measure or staff is not in `system`. */
export function resolveSegment(ink: Ink, segment: InkSegment, system: EngravedSystem): Point[] {
    const measure = findMeasureBounds(system, segment.measure);
    const staff = findStaffBounds(system, segment);
    if (!measure || !staff) {
        return [];
    }
    const note = findAnchorNote(system, ink.anchor);
    const noteCenter = note && getBoxCenter(note);
    const originY = noteCenter ? noteCenter.y - ink.anchor.staffOffsetY : staff.top;
    // The space before a measure's first note differs between layouts. A stroke that enters through the opening
    // barline must not reach back over it.
    const isEnteredFromLeft = ink.payload.segments.some((other) => other.measure === segment.measure - 1);
    const minimumX = isEnteredFromLeft ? measure.left : -Infinity;
    // Destructured by index, since an array pattern would create an iterator for each point.
    return segment.points.map(({ 0: time, 1: y, 2: offsetX = 0, 3: offsetY = 0 }) => ({
        x: Math.max((noteCenter?.x ?? findTimeX(measure, time)) + offsetX, minimumX),
        y: originY + denormalizeStaffOffset(y) + offsetY,
    }));
}

/** One shape for each run of segments that are joined and in this system. */
export function resolveInk(ink: Ink, system: EngravedSystem): StrokeShape[] {
    const runs: { segment: InkSegment; points: Point[] }[] = [];
    let isPreviousDrawn = false;
    for (const segment of ink.payload.segments) {
        const points = resolveSegment(ink, segment, system);
        if (isPreviousDrawn && segment.isJoined) {
            runs[runs.length - 1].points.push(...points);
        } else if (points.length > 0) {
            runs.push({ segment, points });
        }
        isPreviousDrawn = points.length > 0;
    }
    const { width } = ink.payload;
    return runs.map(({ segment, points }) => ({
        kind: 'stroke',
        annotationId: ink.id,
        color: ink.color,
        part: segment.part,
        staffIndex: segment.staffIndex,
        measure: segment.measure,
        noteIndex: ink.anchor.noteIndex ?? undefined,
        box: expandBox(getBoundingBox(points), width / 2),
        points,
        width,
    }));
}
