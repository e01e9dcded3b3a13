import { useRef, useState } from 'react';
import { showErrorToast, showUndoToast } from '../../../components/ui';
import { useAccount } from '../../../hooks/useAccount';
import { useHiddenLayers } from '../../../hooks/viewer/useAnnotationIndex';
import type { AnnotationContent } from '../../../notation/anchors/annotation';
import {
    buildAnnotation,
    isAnnotationEditable,
    replaceContent,
    type AnnotationAudience,
} from '../../../services/annotations/annotationEdits';
import {
    commitEdit,
    EMPTY_HISTORY,
    redoEdit,
    undoEdit,
    type AnnotationEdit,
    type AnnotationHistory,
} from '../../../services/annotations/annotationHistory';
import {
    findScoreAnnotation,
    getLayerId,
    type ScoreAnnotation,
    type ScoreEdition,
} from '../../../services/annotations/annotationQueries';
import { describeAnnotationError } from './describeAnnotation';

export interface AnnotationPatch {
    readonly content?: AnnotationContent;
    readonly color?: string;
    readonly audience?: AnnotationAudience;
}

/** Each edit is stored before it returns. One that fails shows its cause and returns false. */
export interface AnnotationEdits {
    readonly canUndo: boolean;
    readonly canRedo: boolean;
    find(id: string): ScoreAnnotation | null;
    isEditable(annotation: ScoreAnnotation): boolean;
    add(patch: Required<AnnotationPatch>): boolean;
    update(annotation: ScoreAnnotation, patch: AnnotationPatch): boolean;
    remove(annotations: readonly ScoreAnnotation[]): boolean;
    /** For use outside annotation mode, which has no Undo button. */
    removeWithUndoToast(annotation: ScoreAnnotation): void;
    /** These return an annotation that changed, so that the caller can show it. */
    undo(): ScoreAnnotation | null;
    redo(): ScoreAnnotation | null;
}

function getChangedAnnotation(edit: AnnotationEdit | undefined): ScoreAnnotation | null {
    return edit ? (edit[0].after ?? edit[0].before) : null;
}

export function useAnnotationEdits(score: ScoreEdition): AnnotationEdits {
    const account = useAccount();
    const [hiddenLayerIds, setHiddenLayerIds] = useHiddenLayers(score.id);
    // One event can make several edits before the next render, so the state only mirrors the ref.
    const historyRef = useRef(EMPTY_HISTORY);
    const [history, setHistory] = useState(EMPTY_HISTORY);

    function changeHistory(change: (current: AnnotationHistory) => AnnotationHistory): boolean {
        try {
            historyRef.current = change(historyRef.current);
            setHistory(historyRef.current);
            return true;
        } catch (error) {
            showErrorToast(describeAnnotationError(error));
            return false;
        }
    }

    function save(before: ScoreAnnotation | null, after: ScoreAnnotation): boolean {
        const isSaved = changeHistory((current) => commitEdit(account, current, [{ before, after }]));
        if (isSaved && hiddenLayerIds.includes(getLayerId(after))) {
            setHiddenLayerIds(hiddenLayerIds.filter((layerId) => layerId !== getLayerId(after)));
        }
        return isSaved;
    }

    function remove(annotations: readonly ScoreAnnotation[]): boolean {
        const edit = annotations.map((before) => ({ before, after: null }));
        return edit.length > 0 && changeHistory((current) => commitEdit(account, current, edit));
    }

    return {
        canUndo: history.undoStack.length > 0,
        canRedo: history.redoStack.length > 0,
        find: (id) => findScoreAnnotation(account.db, score, id),
        isEditable: (annotation) => isAnnotationEditable(account, annotation),
        add: ({ content, color, audience }) => save(null, buildAnnotation(account, score, content, color, audience)),
        update: (annotation, { content, color = annotation.color, audience }) =>
            save(annotation, { ...replaceContent(annotation, content ?? annotation, score), ...audience, color }),
        remove,
        removeWithUndoToast: (annotation) => {
            if (remove([annotation])) {
                showUndoToast('Mark deleted', () => save(null, annotation));
            }
        },
        undo: () => {
            const changed = getChangedAnnotation(historyRef.current.undoStack.at(-1));
            return changeHistory((current) => undoEdit(account, current)) ? changed : null;
        },
        redo: () => {
            const changed = getChangedAnnotation(historyRef.current.redoStack.at(-1));
            return changeHistory((current) => redoEdit(account, current)) ? changed : null;
        },
    };
}
