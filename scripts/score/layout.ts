import { engraveAnnotatedSystem, listAnnotationElements } from '../../src/notation/anchors/annotatedSystem';
import type { AnnotatedSystem } from '../../src/notation/anchors/annotatedSystem';
import { indexAnnotations, listUnfoldedMeasures } from '../../src/notation/anchors/annotationIndex';
import { serializeShapes } from '../../src/notation/anchors/shapeMarkup';
import type { ElementBox } from '../../src/notation/engraving/engravedSystem';
import { serializeSvg } from '../../src/notation/engraving/svg';
import { createScoreLayout, DEFAULT_STAFF_SPACE_PX, listAllSystems } from '../../src/notation/layout/scoreLayout';
import type { ScoreLayout } from '../../src/notation/layout/scoreLayout';
import type { Score } from '../../src/notation/model';
import { transposeScore } from '../../src/notation/transposition/transposeScore';
import type { ScoreOptions } from './options';
import { selectPartIds } from './selectParts';

/** Lengths are in pixels from the system's top left corner. */
export interface SystemFacts {
    readonly firstMeasure: number;
    readonly lastMeasure: number;
    readonly height: number;
    readonly elements: readonly Omit<ElementBox, 'staffIndex' | 'verse'>[];
}

export interface LayoutFacts {
    readonly staffSpace: number;
    readonly systems: readonly SystemFacts[];
}

function engraveScore(source: Score, options: ScoreOptions): { layout: ScoreLayout; systems: AnnotatedSystem[] } {
    const score = transposeScore(source, { semitones: options.semitones });
    const partIds = selectPartIds(score.header, options.partIds);
    const index = indexAnnotations(options.annotations);
    const layout = createScoreLayout(score, {
        widthPx: options.widthPx,
        staffSpacePx: DEFAULT_STAFF_SPACE_PX,
        partIds,
        unfoldedMeasures: new Set(listUnfoldedMeasures(index, score.header, partIds)),
    });
    const systems = listAllSystems(layout).map((range) =>
        engraveAnnotatedSystem(layout, range, index.listInRange(range), partIds),
    );
    return { layout, systems };
}

function describeSystem(annotatedSystem: AnnotatedSystem): SystemFacts {
    const { firstMeasure, lastMeasure, height, elements, staffSpacePx } = annotatedSystem.system;
    const convertToPx = (length: number): number => Math.round(length * staffSpacePx * 100) / 100;
    const allElements = [
        ...elements.filter((element) => element.kind !== 'annotation'),
        ...listAnnotationElements(annotatedSystem),
    ];
    return {
        firstMeasure,
        lastMeasure,
        height: convertToPx(height),
        elements: allElements.map((element) => ({
            kind: element.kind,
            part: element.part,
            measure: element.measure,
            noteIndex: element.noteIndex,
            annotationId: element.annotationId,
            x: convertToPx(element.x),
            y: convertToPx(element.y),
            width: convertToPx(element.width),
            height: convertToPx(element.height),
        })),
    };
}

export function describeLayout(score: Score, options: ScoreOptions): LayoutFacts {
    return { staffSpace: DEFAULT_STAFF_SPACE_PX, systems: engraveScore(score, options).systems.map(describeSystem) };
}

export function renderSvg(score: Score, options: ScoreOptions): string {
    const { layout, systems } = engraveScore(score, options);
    const sections = systems.map(({ system: { displayList, widthPx, heightPx }, shapes }) => ({
        displayList,
        widthPx,
        heightPx,
        extraMarkup: serializeShapes(shapes),
    }));
    return serializeSvg([layout.engraveTitle(), ...sections]);
}
