import type { Annotation, AnnotationContent, AnnotationOfType, LabelAnnotation } from './annotation';
import { createAnchor, findNoteInColumn, getDropOffset, positionLabel } from './createAnchor';
import { createInk, createInkFromSegments } from './createInk';
import { clamp, getBoxCenter, type Point } from './geometry';
import { createHighlight, createRangeHighlight, RANGE_PADDING } from './highlights';
import { convertToScorePoint, hitTestSystems, type PlacedSystem, type ScoreHit } from './hitTest';
import { findAnchorNote, findStaffBounds, roundTime } from './measureBox';
import { resolveInk, resolveSegment } from './resolveInk';
import type { AnnotationShape } from './shapes';

// In staff spaces. A label that rises above high notes can be nearer to the staff above than to its own.
const STAFF_CHANGE_DISTANCE = 3;

export interface AnnotationDrag {
    /** Every system on screen. Must not be empty. */
    readonly placedSystems: readonly PlacedSystem[];
    /** The shape that was dragged, and the system that it was in. */
    readonly shape: AnnotationShape;
    readonly origin: PlacedSystem;
    readonly deltaPx: Point;
}

function translatePoint(origin: PlacedSystem, point: Point, deltaPx: Point): Point {
    const { x, y } = convertToScorePoint(origin, point);
    return { x: x + deltaPx.x, y: y + deltaPx.y };
}

function hitTestDrop({ placedSystems, origin, deltaPx }: AnnotationDrag, point: Point): ScoreHit | null {
    return hitTestSystems(placedSystems, translatePoint(origin, point, deltaPx));
}

function moveLabel(label: LabelAnnotation, drag: AnnotationDrag): AnnotationContent | null {
    const { shape, origin, deltaPx } = drag;
    const center = getBoxCenter(shape.box);
    const point = label.type === 'text' ? { x: shape.box.x, y: center.y } : center;
    const keepsStaff = Math.abs(deltaPx.y) < STAFF_CHANGE_DISTANCE * origin.system.staffSpacePx;
    const dropHit = hitTestDrop(keepsStaff ? { ...drag, placedSystems: [origin] } : drag, point);
    if (!dropHit) {
        return null;
    }
    const staff = (keepsStaff && findStaffBounds(origin.system, shape)) || dropHit.staff;
    const hit = { ...dropHit, staff, note: null, isOnStaff: false };
    if (label.type !== 'fingering') {
        const { anchor, time } = positionLabel(hit, 'above');
        return label.type === 'text'
            ? { type: 'text', anchor, payload: { ...label.payload, time } }
            : { type: 'symbol', anchor, payload: { ...label.payload, time } };
    }
    const nearestNote = findNoteInColumn(hit, Infinity);
    if (nearestNote?.kind !== 'notehead') {
        return null;
    }
    // Within its own chord, a fingering stays with its own note.
    const ownNote = findAnchorNote(hit.system, label.anchor);
    const isOwnChord =
        ownNote?.measure === nearestNote.measure &&
        ownNote.timeFraction === nearestNote.timeFraction &&
        findStaffBounds(hit.system, ownNote) === staff;
    return {
        type: 'fingering',
        anchor: createAnchor(hit, isOwnChord ? ownNote : nearestNote, getDropOffset(hit)),
        payload: { ...label.payload, time: roundTime(nearestNote.timeFraction) },
    };
}

function moveHighlight(
    highlight: AnnotationOfType<'highlight'>,
    drag: AnnotationDrag,
    measureCount: number,
): AnnotationContent | null {
    const { box } = drag.shape;
    const center = getBoxCenter(box);
    const { range, lastMeasure = highlight.anchor.measure } = highlight.payload;
    if (!range) {
        const hit = hitTestDrop(drag, center);
        const isOnNote = highlight.anchor.noteIndex !== null;
        return hit && createHighlight({ ...hit, note: isOnNote ? findNoteInColumn(hit, Infinity) : null });
    }
    // A range keeps its musical length, so both ends shift by the time that its left edge was dragged.
    const leftEdge = { x: box.x + RANGE_PADDING, y: center.y };
    const from = hitTestDrop({ ...drag, deltaPx: { x: 0, y: 0 } }, leftEdge);
    const to = hitTestDrop(drag, leftEdge);
    if (!from || !to) {
        return null;
    }
    const shift = to.measure + to.timeFraction - (from.measure + from.timeFraction);
    const shiftPosition = (position: number): ScoreHit => {
        const shifted = clamp(position + shift, 1, measureCount + 1);
        const measure = Math.min(Math.floor(shifted), measureCount);
        return { ...to, measure, timeFraction: shifted - measure };
    };
    const moved = createRangeHighlight(
        shiftPosition(highlight.anchor.measure + range.startTime),
        shiftPosition(lastMeasure + range.endTime),
    );
    if (!moved.payload.range || (range.staves?.length ?? 1) === 1) {
        return moved;
    }
    return {
        type: 'highlight',
        anchor: { ...highlight.anchor, measure: moved.anchor.measure },
        payload: { ...moved.payload, range: { ...moved.payload.range, staves: range.staves } },
    };
}

function moveInk(ink: AnnotationOfType<'ink'>, { placedSystems, deltaPx }: AnnotationDrag): AnnotationContent {
    const { width, segments } = ink.payload;
    const pieces = placedSystems.flatMap((placedSystem) =>
        resolveInk(ink, placedSystem.system).map(({ points }) =>
            createInk(
                placedSystems,
                points.map((point) => translatePoint(placedSystem, point, deltaPx)),
                width,
            ),
        ),
    );
    // Segments on a hidden part or a distant system are kept where they are.
    const undrawnSegments = segments.filter((segment) =>
        placedSystems.every(({ system }) => resolveSegment(ink, segment, system).length === 0),
    );
    if (pieces.length === 1 && undrawnSegments.length === 0) {
        return pieces[0];
    }
    const keptSegments = undrawnSegments.map((segment) => ({
        ...segment,
        isJoined: segment.isJoined && undrawnSegments.includes(segments[segments.indexOf(segment) - 1]),
    }));
    return createInkFromSegments([...pieces.flatMap((piece) => piece.payload.segments), ...keptSegments], width);
}

/** Anchors an annotation where it was dropped. Null when it cannot go there, as a fingering cannot go on a rest. */
export function moveAnnotation(
    annotation: Annotation,
    drag: AnnotationDrag,
    measureCount: number,
): AnnotationContent | null {
    switch (annotation.type) {
        case 'ink':
            return moveInk(annotation, drag);
        case 'highlight':
            return moveHighlight(annotation, drag, measureCount);
        default:
            return moveLabel(annotation, drag);
    }
}
