import { v4 as createUuid } from 'uuid';
import { MAX_STROKE_POINT_COUNT, MAX_TEXT_LENGTH, type AnnotationContent } from '../../notation/anchors/annotation';
import { findRecord } from '../../storage/records';
import { deleteRecords, saveRecord } from '../../sync/edits';
import type { Account } from '../account/Account';
import { canEditAnnotation } from '../permissions';
import { getWorkspaceRole } from '../workspaces/workspaceQueries';
import type { ScoreAnnotation, ScoreEdition } from './annotationQueries';

export type AnnotationAudience = Pick<ScoreAnnotation, 'visibility' | 'workspaceId'>;

export const PRIVATE_AUDIENCE: AnnotationAudience = { visibility: 'private', workspaceId: null };

/** One annotation's state before and after an edit. Null means that it does not exist. */
export interface AnnotationChange {
    readonly before: ScoreAnnotation | null;
    readonly after: ScoreAnnotation | null;
}

export class AnnotationEditError extends Error {
    constructor(
        readonly code: 'forbidden' | 'notAuthor' | 'tooLarge',
        annotationId: string,
    ) {
        super(`edit annotation id=${annotationId}: ${code}`);
        this.name = 'AnnotationEditError';
    }
}

export function replaceContent(
    annotation: ScoreAnnotation,
    content: AnnotationContent,
    score: ScoreEdition,
): ScoreAnnotation {
    return { ...annotation, ...content, anchor: { ...content.anchor, scoreVersion: score.version } };
}

export function buildAnnotation(
    account: Account,
    score: ScoreEdition,
    content: AnnotationContent,
    color: string,
    audience: AnnotationAudience,
): ScoreAnnotation {
    return {
        ...content,
        ...audience,
        id: createUuid(),
        scoreId: score.id,
        authorId: account.userId,
        anchor: { ...content.anchor, scoreVersion: score.version },
        color,
        // Saving stamps the real time.
        updatedAt: '',
    };
}

export function isAnnotationEditable(
    account: Account,
    annotation: AnnotationAudience & { readonly authorId: string },
): boolean {
    const role = annotation.workspaceId === null ? null : getWorkspaceRole(account, annotation.workspaceId);
    return canEditAnnotation(annotation, account.userId, role);
}

function isWithinLimits(annotation: ScoreAnnotation): boolean {
    if (annotation.type === 'ink') {
        const pointCount = annotation.payload.segments.reduce((count, segment) => count + segment.points.length, 0);
        return pointCount <= MAX_STROKE_POINT_COUNT;
    }
    return annotation.type !== 'text' || annotation.payload.text.length <= MAX_TEXT_LENGTH;
}

/** Checks the stored record, not `before`, because roles and the annotation may have changed since an undone edit. */
function assertChangeAllowed(account: Account, id: string, after: ScoreAnnotation | null): void {
    const stored = findRecord(account.db, 'annotation', id);
    if ([stored, after].some((state) => state && !isAnnotationEditable(account, state))) {
        throw new AnnotationEditError('forbidden', id);
    }
    if (stored && after && stored.workspaceId !== after.workspaceId && stored.authorId !== account.userId) {
        throw new AnnotationEditError('notAuthor', id);
    }
    if (after && !isWithinLimits(after)) {
        throw new AnnotationEditError('tooLarge', id);
    }
}

/** Commits all changes, with their outbox entries, before it returns. Throws without changing anything otherwise. */
export function applyAnnotationChanges(account: Account, changes: readonly AnnotationChange[]): void {
    account.runTransaction(() => {
        for (const { before, after } of changes) {
            if (after) {
                assertChangeAllowed(account, after.id, after);
                saveRecord(account, 'annotation', { ...after, deleted: false });
            } else if (before) {
                assertChangeAllowed(account, before.id, null);
                deleteRecords(account, 'annotation', [before.id]);
            }
        }
    });
}
