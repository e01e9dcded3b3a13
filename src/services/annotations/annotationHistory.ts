import type { Account } from '../account/Account';
import { applyAnnotationChanges, type AnnotationChange } from './annotationEdits';

const MAX_UNDO_STEP_COUNT = 200;

/** The changes of one gesture, undone together. */
export type AnnotationEdit = readonly AnnotationChange[];

export interface AnnotationHistory {
    /** Oldest first. */
    readonly undoStack: readonly AnnotationEdit[];
    /** The next edit to redo is last. */
    readonly redoStack: readonly AnnotationEdit[];
}

export const EMPTY_HISTORY: AnnotationHistory = { undoStack: [], redoStack: [] };

export function commitEdit(account: Account, history: AnnotationHistory, edit: AnnotationEdit): AnnotationHistory {
    applyAnnotationChanges(account, edit);
    return { undoStack: [...history.undoStack, edit].slice(-MAX_UNDO_STEP_COUNT), redoStack: [] };
}

export function undoEdit(account: Account, history: AnnotationHistory): AnnotationHistory {
    const edit = history.undoStack.at(-1);
    if (!edit) {
        return history;
    }
    applyAnnotationChanges(account, edit.map(({ before, after }) => ({ before: after, after: before })).reverse());
    return { undoStack: history.undoStack.slice(0, -1), redoStack: [...history.redoStack, edit] };
}

export function redoEdit(account: Account, history: AnnotationHistory): AnnotationHistory {
    const edit = history.redoStack.at(-1);
    if (!edit) {
        return history;
    }
    applyAnnotationChanges(account, edit);
    return { undoStack: [...history.undoStack, edit], redoStack: history.redoStack.slice(0, -1) };
}
