import { eq } from 'drizzle-orm';
import type { LocalStore } from '../storage/LocalStore';
import type { Database } from '../storage/database';
import type { EntityRecord } from '../storage/entities';
import { findRecord } from '../storage/records';
import { syncNotices } from '../storage/schema';
import type { SyncErrorCode } from './syncErrors';

export type SyncNotice = typeof syncNotices.$inferSelect;

/** The name under which the user knows a record. A record without a name goes by its score's title. */
export function getRecordLabel(db: Database, { entity, record }: EntityRecord): string {
    switch (entity) {
        case 'folder':
        case 'workspace':
        case 'setlist':
            return record.name;
        case 'score':
            return record.title;
        case 'membership':
            return record.displayName || record.inviteEmail;
        case 'rehearsal':
            return record.location;
        case 'annotation':
        case 'shareLink':
        case 'practiceState':
            return findRecord(db, 'score', record.scoreId)?.title ?? '';
    }
}

export function addNotice(
    store: LocalStore,
    kind: SyncNotice['kind'],
    subject: EntityRecord,
    errorCode: SyncErrorCode | null,
): void {
    const label = getRecordLabel(store.db, subject);
    const { lastInsertRowId } = store.db
        .insert(syncNotices)
        .values({ kind, entity: subject.entity, label, errorCode })
        .onConflictDoNothing()
        .run();
    store.notifyChange('syncNotice', [String(lastInsertRowId)]);
}

export function listNotices(db: Database): SyncNotice[] {
    return db.select().from(syncNotices).orderBy(syncNotices.id).all();
}

export function dismissNotice(store: LocalStore, noticeId: number): void {
    store.db.delete(syncNotices).where(eq(syncNotices.id, noticeId)).run();
    store.notifyChange('syncNotice', [String(noticeId)]);
}
