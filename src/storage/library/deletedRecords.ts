import { and, eq, gte } from 'drizzle-orm';
import type { Database } from '../database';
import { folders, scores } from '../schema';
import type { Folder } from './folderTree';

export interface DeletedFolder extends Folder {
    readonly deletedAt: string;
}

export interface DeletedScore {
    readonly id: string;
    readonly title: string;
    readonly composer: string;
    readonly folderId: string | null;
    readonly deletedAt: string;
}

export function listFoldersDeletedSince(db: Database, since: Date): DeletedFolder[] {
    return db
        .select({ id: folders.id, name: folders.name, parentId: folders.parentId, deletedAt: folders.updatedAt })
        .from(folders)
        .where(and(eq(folders.deleted, true), gte(folders.updatedAt, since.toISOString())))
        .all();
}

export function listScoresDeletedSince(db: Database, ownerId: string, since: Date): DeletedScore[] {
    return db
        .select({
            id: scores.id,
            title: scores.title,
            composer: scores.composer,
            folderId: scores.folderId,
            deletedAt: scores.updatedAt,
        })
        .from(scores)
        .where(and(eq(scores.deleted, true), eq(scores.ownerId, ownerId), gte(scores.updatedAt, since.toISOString())))
        .all();
}
