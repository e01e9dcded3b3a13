import { useRef, useState } from 'react';
import type { ContentPoint, MountedSystem, ScoreScroll } from '../../../components/score/scoreViewTypes';
import { playHaptic, showToast } from '../../../components/ui';
import type { AnnotationContent } from '../../../notation/anchors/annotation';
import { createInk } from '../../../notation/anchors/createInk';
import { findShapesNear } from '../../../notation/anchors/findShapes';
import { interpolatePoint } from '../../../notation/anchors/geometry';
import { createHighlight, createRangeHighlight } from '../../../notation/anchors/highlights';
import type { ScoreHit } from '../../../notation/anchors/hitTest';
import { isSameStaff } from '../../../notation/anchors/measureBox';
import { getLayerId } from '../../../services/annotations/annotationQueries';
import { READ_ONLY_MESSAGE } from './describeAnnotation';
import type { ToolContext } from './toolContext';
import { useStrokeGesture, type StrokeGesture } from './useStrokeGesture';

const PEN_STROKE = { minDistancePx: 2, reportsMoves: false };
const SWEEP_STROKE = { minDistancePx: 10, reportsMoves: true };
const ERASER_RADIUS_PX = 12;
const NO_IDS: ReadonlySet<string> = new Set();

export interface DrawingTools extends StrokeGesture {
    readonly isStroking: boolean;
    /** The range being dragged. */
    readonly highlightPreview: AnnotationContent<'highlight'> | null;
    /** What the eraser has passed over. They are deleted together when the finger lifts. */
    readonly erasedIds: ReadonlySet<string>;
    drawInk(points: readonly ContentPoint[]): void;
    toggleHighlight(hit: ScoreHit): void;
    eraseAt(point: ContentPoint): void;
}

/** The pen, the highlighter and the eraser. */
export function useDrawingTools(context: ToolContext, scroll: ScoreScroll): DrawingTools {
    const { scoreViewRef, annotations, edits, settings, audience } = context;
    const [isStroking, setIsStroking] = useState(false);
    const [highlightPreview, setHighlightPreview] = useState<AnnotationContent<'highlight'> | null>(null);
    const [erasedIds, setErasedIds] = useState(NO_IDS);
    const strokeRef = useRef({ start: { x: 0, y: 0 }, previous: { x: 0, y: 0 }, touchedIds: new Set<string>() });

    const listSystems = (): readonly MountedSystem[] => scoreViewRef.current?.listPlacedSystems() ?? [];
    const addAnnotation = (content: AnnotationContent): boolean =>
        edits.add({ content, color: settings.colors[content.type], audience });

    function drawInk(points: readonly ContentPoint[]): void {
        addAnnotation(createInk(listSystems(), points, settings.penWidth));
    }

    /** A second tap in the same colour takes the highlight off again. */
    function toggleHighlight(hit: ScoreHit): void {
        const content = createHighlight(hit);
        const { measure, noteIndex } = content.anchor;
        const color = settings.colors.highlight;
        const existing = annotations
            .listInRange({ firstMeasure: measure, lastMeasure: measure })
            .filter((other) => other.type === 'highlight' && !other.payload.range)
            .filter((other) => getLayerId(other) === getLayerId(audience))
            .find(({ anchor }) => anchor.noteIndex === noteIndex && isSameStaff(anchor, content.anchor));
        if (!existing) {
            addAnnotation(content);
        } else if (existing.color === color) {
            edits.remove([existing]);
        } else {
            edits.update(existing, { color });
        }
    }

    function createDraggedHighlight(end: ContentPoint): AnnotationContent<'highlight'> | null {
        const startHit = scoreViewRef.current?.hitTest(strokeRef.current.start);
        const endHit = scoreViewRef.current?.hitTest(end);
        return startHit && endHit ? createRangeHighlight(startHit, endHit) : null;
    }

    function eraseAnnotations(ids: readonly string[]): void {
        const touched = ids.flatMap((id) => edits.find(id) ?? []);
        const editable = touched.filter(edits.isEditable);
        if (edits.remove(editable)) {
            playHaptic('snap');
        }
        if (editable.length < touched.length) {
            showToast(READ_ONLY_MESSAGE);
        }
    }

    function eraseAt(point: ContentPoint): void {
        const nearestShapes = findShapesNear(listSystems(), point, ERASER_RADIUS_PX).slice(0, 1);
        eraseAnnotations(nearestShapes.map((shape) => shape.annotationId));
    }

    /** A fast finger reports points far apart, so the eraser also visits the line between them. */
    function sweepEraser(point: ContentPoint): void {
        const { previous, touchedIds } = strokeRef.current;
        const stepCount = Math.max(
            1,
            Math.ceil(Math.hypot(point.x - previous.x, point.y - previous.y) / ERASER_RADIUS_PX),
        );
        for (let step = 0; step <= stepCount; step++) {
            const sample = interpolatePoint(previous, point, step / stepCount);
            for (const { annotationId } of findShapesNear(listSystems(), sample, ERASER_RADIUS_PX)) {
                const annotation = touchedIds.has(annotationId) ? null : edits.find(annotationId);
                touchedIds.add(annotationId);
                if (annotation && edits.isEditable(annotation)) {
                    setErasedIds((ids) => new Set(ids).add(annotationId));
                }
            }
        }
        strokeRef.current.previous = point;
    }

    function finishStroke(points: readonly ContentPoint[]): void {
        if (settings.tool === 'ink') {
            drawInk(points);
        } else if (settings.tool === 'erase') {
            eraseAnnotations([...strokeRef.current.touchedIds]);
        } else {
            const highlight = createDraggedHighlight(points[points.length - 1]);
            if (highlight) {
                addAnnotation(highlight);
            }
        }
    }

    const stroke = useStrokeGesture(scroll, settings.tool === 'ink' ? PEN_STROKE : SWEEP_STROKE, {
        onStart: (point) => {
            strokeRef.current = { start: point, previous: point, touchedIds: new Set() };
            const hit = scoreViewRef.current?.hitTest(point);
            if (hit) {
                scoreViewRef.current?.pinStaff(hit.measure, hit.staff);
            }
            setIsStroking(true);
        },
        onMove: (point) =>
            settings.tool === 'erase' ? sweepEraser(point) : setHighlightPreview(createDraggedHighlight(point)),
        onEnd: (points) => {
            if (points.length > 0) {
                finishStroke(points);
            }
            setIsStroking(false);
            setHighlightPreview(null);
            setErasedIds(NO_IDS);
        },
    });

    return { ...stroke, isStroking, highlightPreview, erasedIds, drawInk, toggleHighlight, eraseAt };
}
