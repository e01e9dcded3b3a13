import type { ElementBox, EngravedSystem, MeasureRange, StaffReference } from '../engraving/engravedSystem';
import type { ScoreLayout } from '../layout/scoreLayout';
import { isLabelAnnotation, type Annotation } from './annotation';
import { doRangesOverlap, isShownOnParts, listAnnotationStaves } from './annotationIndex';
import { resolveHighlight } from './highlights';
import { createLabels, resolveLabel } from './labels';
import { resolveInk } from './resolveInk';
import type { AnnotationShape } from './shapes';

export interface AnnotatedSystem {
    readonly system: EngravedSystem;
    /** In drawing order: highlights, then ink, then labels. */
    readonly shapes: readonly AnnotationShape[];
}

function listRequiredStaves(annotation: Annotation, range: MeasureRange): readonly StaffReference[] {
    if (annotation.type === 'ink') {
        return annotation.payload.segments.filter(({ measure }) =>
            doRangesOverlap(range, { firstMeasure: measure, lastMeasure: measure }),
        );
    }
    return annotation.type === 'highlight' ? listAnnotationStaves(annotation) : [];
}

/** `annotationsInRange` are those that touch `range`; `partIds` are the parts that `layout` shows, in score order. */
export function engraveAnnotatedSystem(
    layout: ScoreLayout,
    range: MeasureRange,
    annotationsInRange: readonly Annotation[],
    partIds: readonly string[],
): AnnotatedSystem {
    const annotations = annotationsInRange.filter((annotation) => isShownOnParts(annotation, partIds));
    if (annotations.length === 0) {
        return { system: layout.engraveSystem(range), shapes: [] };
    }
    const labels = createLabels(annotations.filter(isLabelAnnotation), partIds, () => layout.engraveSystem(range));
    const system = layout.engraveSystem(range, {
        attachments: labels.map((label) => label.attachment),
        requiredStaves: annotations.flatMap((annotation) => listRequiredStaves(annotation, range)),
    });
    const shapes = [
        ...annotations.flatMap((item) => (item.type === 'highlight' ? resolveHighlight(item, system) : [])),
        ...annotations.flatMap((item) => (item.type === 'ink' ? resolveInk(item, system) : [])),
        ...labels.flatMap((label) => resolveLabel(label, system)),
    ];
    return { system, shapes };
}

export function listAnnotationElements({ shapes }: AnnotatedSystem): ElementBox[] {
    return shapes.map(({ annotationId, part, staffIndex, measure, noteIndex, box: { x, y, width, height } }) => ({
        kind: 'annotation',
        annotationId,
        part,
        staffIndex,
        measure,
        noteIndex,
        x,
        y,
        width,
        height,
    }));
}
