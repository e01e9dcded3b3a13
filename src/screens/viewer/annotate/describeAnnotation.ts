import type { Annotation } from '../../../notation/anchors/annotation';
import { getAnnotationRange } from '../../../notation/anchors/annotationIndex';
import { ANNOTATION_SYMBOLS } from '../../../notation/anchors/symbols';
import type { ScoreHeader } from '../../../notation/model';
import { describeError } from '../../../services/account/describeError';
import { AnnotationEditError } from '../../../services/annotations/annotationEdits';
import type { ScoreAnnotation } from '../../../services/annotations/annotationQueries';
import type { ScoreWorkspace } from '../../../services/workspaces/workspaceQueries';

export const READ_ONLY_MESSAGE = 'Only owners and editors can change shared marks.';

const EDIT_ERROR_MESSAGES: Readonly<Record<AnnotationEditError['code'], string>> = {
    forbidden: READ_ONLY_MESSAGE,
    notAuthor: 'Only its author can change who sees a mark.',
    tooLarge: 'That mark is too long to save.',
};

export function describeAnnotationError(error: unknown): string {
    return error instanceof AnnotationEditError ? EDIT_ERROR_MESSAGES[error.code] : describeError(error);
}

export function describeContent(annotation: Annotation): string {
    switch (annotation.type) {
        case 'text':
            return `“${annotation.payload.text}”`;
        case 'fingering':
            return `Fingering ${annotation.payload.text}`;
        case 'symbol':
            return ANNOTATION_SYMBOLS[annotation.payload.symbol].label;
        case 'highlight':
            return 'Highlight';
        case 'ink':
            return 'Pen stroke';
    }
}

export function describeMeasures(annotation: Annotation, { measures }: ScoreHeader): string {
    const { firstMeasure, lastMeasure } = getAnnotationRange(annotation);
    const getLabel = (measure: number): string => measures[measure - 1]?.label ?? String(measure);
    return firstMeasure === lastMeasure
        ? `Measure ${getLabel(firstMeasure)}`
        : `Measures ${getLabel(firstMeasure)}–${getLabel(lastMeasure)}`;
}

/** "You · Private", or the author and the workspace. */
export function describeOwnership(
    annotation: ScoreAnnotation,
    userId: string,
    workspaces: readonly ScoreWorkspace[],
): string {
    if (annotation.visibility === 'private') {
        return 'You · Private';
    }
    const workspace = workspaces.find(({ id }) => id === annotation.workspaceId);
    const member = workspace?.members.find((candidate) => candidate.userId === annotation.authorId);
    const author = annotation.authorId === userId ? 'You' : (member?.displayName ?? 'A former member');
    return `${author} · ${workspace?.name ?? 'Shared'}`;
}
