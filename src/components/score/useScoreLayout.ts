import { useMemo } from 'react';
import { useDeferredWhile } from '../../hooks/viewer/useDeferredWhile';
import type { ReadyScore } from '../../hooks/viewer/useOpenScore';
import { listUnfoldedMeasures, type AnnotationIndex } from '../../notation/anchors/annotationIndex';
import { createScoreLayout, type ScoreLayout } from '../../notation/layout/scoreLayout';

/** Null until the width is known. While `isLocked`, a new annotation does not split a multi-measure rest. */
export function useScoreLayout(
    { displaySource, partIds, staffSpacePx }: ReadyScore,
    annotations: AnnotationIndex,
    widthPx: number,
    isLocked: boolean,
): ScoreLayout | null {
    // A string, so that the layout survives every change of annotations that leaves these measures the same.
    const latestUnfoldedJson = useMemo(
        () => JSON.stringify(listUnfoldedMeasures(annotations, displaySource.header, partIds)),
        [annotations, displaySource, partIds],
    );
    const unfoldedJson = useDeferredWhile(latestUnfoldedJson, isLocked);
    return useMemo(() => {
        const unfoldedMeasures = new Set(JSON.parse(unfoldedJson) as number[]);
        return widthPx > 0
            ? createScoreLayout(displaySource, { widthPx, staffSpacePx, partIds, unfoldedMeasures })
            : null;
    }, [displaySource, widthPx, staffSpacePx, partIds, unfoldedJson]);
}
