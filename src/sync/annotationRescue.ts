import { and, eq, notExists } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';
import type { ApiSchemas } from '../api/schemas';
import type { Database } from '../storage/database';
import type { AnnotationRecord } from '../storage/entities';
import { findRecord } from '../storage/records';
import { outboxOps, shareLinks } from '../storage/schema';
import type { SyncContext } from './SyncContext';
import { saveRecord } from './edits';
import { addNotice } from './notices';

function hasUsableShareLink(db: Database, scoreId: string, workspaceId: string): boolean {
    const rejectedOps = db
        .select({ id: outboxOps.id })
        .from(outboxOps)
        .where(and(eq(outboxOps.entityId, shareLinks.id), eq(outboxOps.isRejected, true)));
    const isLive = and(eq(shareLinks.deleted, false), notExists(rejectedOps));
    const shareLink = db
        .select({ id: shareLinks.id })
        .from(shareLinks)
        .where(and(eq(shareLinks.scoreId, scoreId), eq(shareLinks.workspaceId, workspaceId), isLive))
        .get();
    return shareLink !== undefined;
}

/** True when the server refused the user's own annotation because they may no longer write to its workspace. */
export function isRejectedForLostAccess(
    context: SyncContext,
    annotation: AnnotationRecord,
    result: ApiSchemas['OpResult'],
): boolean {
    if (annotation.deleted || annotation.authorId !== context.userId) {
        return false;
    }
    if (annotation.workspaceId === null) {
        // The author tried to make a shared annotation private.
        return result.errorCode === 'forbidden' && result.record !== undefined;
    }
    if (result.errorCode === 'missing_dependency') {
        return !hasUsableShareLink(context.db, annotation.scoreId, annotation.workspaceId);
    }
    return result.errorCode === 'forbidden' || result.errorCode === 'dependency_purged';
}

/** Saves the refused content privately. Call it after the server's version of the record has been adopted. */
export function keepAnnotationPrivate(context: SyncContext, annotation: AnnotationRecord): void {
    const isStillPrivate = findRecord(context.db, 'annotation', annotation.id)?.visibility === 'private';
    const id = isStillPrivate ? annotation.id : createUuid();
    saveRecord(context, 'annotation', { ...annotation, id, visibility: 'private', workspaceId: null });
    addNotice(context, 'annotationKeptPrivate', { entity: 'annotation', record: annotation }, 'forbidden');
}
