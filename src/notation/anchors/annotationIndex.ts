import type { MeasureRange, StaffReference } from '../engraving/engravedSystem';
import type { ScoreHeader } from '../model';
import type { Annotation } from './annotation';

export interface AnnotationIndex<Item extends Annotation = Annotation> {
    /** The annotations that touch any measure of `range`, on any part. */
    listInRange(range: MeasureRange): readonly Item[];
    /** The measure ranges of the annotations, which is far cheaper than reading them. May list more than exist. */
    listRanges(): readonly MeasureRange[];
}

export function getAnnotationRange(annotation: Annotation): MeasureRange {
    const firstMeasure = annotation.anchor.measure;
    if (annotation.type === 'ink') {
        const measures = annotation.payload.segments.map((segment) => segment.measure);
        return { firstMeasure: Math.min(...measures), lastMeasure: Math.max(...measures) };
    }
    const lastMeasure = annotation.type === 'highlight' ? annotation.payload.lastMeasure : undefined;
    return { firstMeasure, lastMeasure: lastMeasure ?? firstMeasure };
}

export function doRangesOverlap(first: MeasureRange, second: MeasureRange): boolean {
    return first.firstMeasure <= second.lastMeasure && second.firstMeasure <= first.lastMeasure;
}

export function listAnnotationStaves(annotation: Annotation): readonly StaffReference[] {
    if (annotation.type === 'ink') {
        return annotation.payload.segments;
    }
    return (annotation.type === 'highlight' && annotation.payload.range?.staves) || [annotation.anchor];
}

export function isShownOnParts(annotation: Annotation, partIds: readonly string[]): boolean {
    return (
        (annotation.type === 'text' && annotation.payload.allParts === true) ||
        listAnnotationStaves(annotation).some((staff) => partIds.includes(staff.part))
    );
}

export function indexAnnotations<Item extends Annotation>(annotations: readonly Item[]): AnnotationIndex<Item> {
    const entries = annotations.map((annotation) => ({ annotation, range: getAnnotationRange(annotation) }));
    return {
        listInRange: (range) =>
            entries.filter((entry) => doRangesOverlap(entry.range, range)).map((entry) => entry.annotation),
        listRanges: () => entries.map((entry) => entry.range),
    };
}

function listAnchoredMeasures(annotation: Annotation): number[] {
    if (annotation.type === 'ink') {
        return annotation.payload.segments.map((segment) => segment.measure);
    }
    const { firstMeasure, lastMeasure } = getAnnotationRange(annotation);
    return [firstMeasure, lastMeasure];
}

/** The runs of two or more measures that are in both lists. */
function intersectRestRanges(ranges: readonly MeasureRange[], otherRanges: readonly MeasureRange[]): MeasureRange[] {
    return ranges
        .flatMap((range) =>
            otherRanges
                .filter((other) => doRangesOverlap(range, other))
                .map((other) => ({
                    firstMeasure: Math.max(range.firstMeasure, other.firstMeasure),
                    lastMeasure: Math.min(range.lastMeasure, other.lastMeasure),
                })),
        )
        .filter(({ firstMeasure, lastMeasure }) => lastMeasure > firstMeasure);
}

/** The annotated measures, ascending, that would otherwise disappear into a multi-measure rest. */
export function listUnfoldedMeasures(
    index: AnnotationIndex,
    header: ScoreHeader,
    partIds: readonly string[],
): number[] {
    const restRangesByPart = header.parts
        .filter((part) => partIds.includes(part.id))
        .map((part) => part.restRanges.map(({ first, last }) => ({ firstMeasure: first, lastMeasure: last })));
    const restRanges = restRangesByPart.reduce(intersectRestRanges);
    const annotatedRanges = restRanges.length > 0 ? index.listRanges() : [];
    const measures = restRanges
        .filter((range) => annotatedRanges.some((annotatedRange) => doRangesOverlap(range, annotatedRange)))
        .flatMap((range) =>
            index
                .listInRange(range)
                .filter((annotation) => isShownOnParts(annotation, partIds))
                .flatMap(listAnchoredMeasures)
                .filter((measure) => range.firstMeasure <= measure && measure <= range.lastMeasure),
        );
    return [...new Set(measures)].sort((first, second) => first - second);
}
