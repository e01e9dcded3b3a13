import { engraveAnnotatedSystem } from '../../src/notation/anchors/annotatedSystem';
import { parseAnnotation, type Annotation, type AnnotationContent } from '../../src/notation/anchors/annotation';
import { indexAnnotations, listUnfoldedMeasures } from '../../src/notation/anchors/annotationIndex';
import { getBoxCenter } from '../../src/notation/anchors/geometry';
import { convertToScorePoint, hitTestSystems } from '../../src/notation/anchors/hitTest';
import { createScoreLayout, DEFAULT_STAFF_SPACE_PX } from '../../src/notation/layout/scoreLayout';
import type { Score } from '../../src/notation/model';

export interface DisplayOptions {
    widthPx?: number;
    staffSpacePx?: number;
    partIds?: string[];
}

/** Gives content an id and a colour, and passes it through JSON and validation as storage does. */
export function storeAnnotation(content: AnnotationContent, id = 'annotation'): Annotation {
    const annotation = parseAnnotation(JSON.parse(JSON.stringify({ ...content, id, color: '#D32F2F' })));
    if (!annotation) {
        throw new Error(`invalid annotation content: ${JSON.stringify(content)}`);
    }
    return annotation;
}

/** Stacks the systems that hold `firstMeasure` to `lastMeasure`, with their annotations, as the score view does. */
export function placeSystems(
    score: Score,
    annotations: Annotation[] = [],
    options: DisplayOptions & { firstMeasure?: number; lastMeasure?: number } = {},
) {
    const {
        widthPx = 390,
        staffSpacePx = DEFAULT_STAFF_SPACE_PX,
        partIds = score.header.parts.map(({ id }) => id),
    } = options;
    const { firstMeasure = 1, lastMeasure = score.header.measures.length } = options;
    const index = indexAnnotations(annotations);
    const unfoldedMeasures = new Set(listUnfoldedMeasures(index, score.header, partIds));
    const layout = createScoreLayout(score, { widthPx, staffSpacePx, partIds, unfoldedMeasures });
    const systems = [];
    for (let measure = firstMeasure, top = 0; measure <= lastMeasure;) {
        const range = layout.findSystem(measure);
        const annotatedSystem = engraveAnnotatedSystem(layout, range, index.listInRange(range), partIds);
        systems.push({ ...annotatedSystem, top });
        top += annotatedSystem.system.heightPx;
        measure = range.lastMeasure + 1;
    }

    function findNote(measure: number, noteIndex: number, part = partIds[0]) {
        const placedSystem = systems.find(
            ({ system }) => system.firstMeasure <= measure && measure <= system.lastMeasure,
        );
        const note = placedSystem.system.bounds.notes.find(
            (candidate) =>
                candidate.part === part && candidate.measure === measure && candidate.noteIndex === noteIndex,
        );
        const center = getBoxCenter(note);
        const pointPx = convertToScorePoint(placedSystem, center);
        return { note, center, pointPx, placedSystem, hit: hitTestSystems(systems, pointPx) };
    }

    return { systems, shapes: systems.flatMap((placedSystem) => placedSystem.shapes), findNote };
}

export function createCircle(center: { x: number; y: number }, radius: number) {
    return Array.from({ length: 25 }, (_, index) => ({
        x: center.x + radius * Math.cos((index * Math.PI) / 12),
        y: center.y + radius * Math.sin((index * Math.PI) / 12),
    }));
}
