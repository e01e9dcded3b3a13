import { v4 as createUuid } from 'uuid';
import type { FolderRecord } from '../../storage/entities';
import { listSubtreeIds, readFolderTree } from '../../storage/library/folderTree';
import { listScoreIdsInFolders, listScoreOwners } from '../../storage/library/scoreLists';
import { deleteRecords, restoreRecords, saveRecord, updateRecord, updateRecords } from '../../sync/edits';
import type { Account } from '../account/Account';
import { canEditScore } from '../permissions';
import { folderNameSchema, type ScoreMetadata } from './librarySchemas';

export interface LibraryItems {
    readonly folderIds: readonly string[];
    readonly scoreIds: readonly string[];
}

export function assertOwnsScores(account: Account, scoreIds: readonly string[]): void {
    const foreignScore = listScoreOwners(account.db, scoreIds).find((score) => !canEditScore(score, account.userId));
    if (foreignScore) {
        throw new Error(`edit score id=${foreignScore.id}: owned by ownerId=${foreignScore.ownerId}`);
    }
}

export function createFolder(account: Account, parentId: string | null, name: string): FolderRecord {
    return saveRecord(account, 'folder', {
        id: createUuid(),
        ownerId: account.userId,
        parentId,
        name: folderNameSchema.parse(name),
    });
}

export function renameFolder(account: Account, folderId: string, name: string): void {
    updateRecord(account, 'folder', folderId, { name: folderNameSchema.parse(name) });
}

export function updateScoreMetadata(account: Account, scoreId: string, metadata: Partial<ScoreMetadata>): void {
    assertOwnsScores(account, [scoreId]);
    updateRecord(account, 'score', scoreId, metadata);
}

/** `destinationId` null is the root. Throws when a folder would end up inside itself. */
export function moveItems(account: Account, { folderIds, scoreIds }: LibraryItems, destinationId: string | null): void {
    assertOwnsScores(account, scoreIds);
    if (
        destinationId !== null &&
        listSubtreeIds(readFolderTree(account.db).values(), folderIds).includes(destinationId)
    ) {
        throw new Error(`move folders ids=${folderIds.join()}: destinationId=${destinationId} is inside one of them`);
    }
    account.runTransaction(() => {
        updateRecords(account, 'folder', folderIds, { parentId: destinationId });
        updateRecords(account, 'score', scoreIds, { folderId: destinationId });
    });
}

/** `items` together with every folder and score below its folders. */
export function expandItems(account: Account, items: LibraryItems): LibraryItems {
    const folderIds = listSubtreeIds(readFolderTree(account.db).values(), items.folderIds);
    return { folderIds, scoreIds: [...new Set([...items.scoreIds, ...listScoreIdsInFolders(account.db, folderIds)])] };
}

/** Deletes `items` and everything in its folders. Returns all that it deleted, for `restoreItems`. */
export function deleteItems(account: Account, items: LibraryItems): LibraryItems {
    const deletedItems = expandItems(account, items);
    assertOwnsScores(account, deletedItems.scoreIds);
    account.runTransaction(() => {
        deleteRecords(account, 'folder', deletedItems.folderIds);
        deleteRecords(account, 'score', deletedItems.scoreIds);
    });
    return deletedItems;
}

/** Deletes `items` after moving what its folders directly hold to the root. */
export function deleteItemsKeepingContents(account: Account, items: LibraryItems): void {
    const childFolders = [...readFolderTree(account.db).values()].filter(
        (folder) => folder.parentId !== null && items.folderIds.includes(folder.parentId),
    );
    const contents = {
        folderIds: childFolders.map((folder) => folder.id),
        scoreIds: listScoreIdsInFolders(account.db, items.folderIds),
    };
    account.runTransaction(() => {
        moveItems(account, contents, null);
        deleteItems(account, items);
    });
}

export function restoreItems(account: Account, { folderIds, scoreIds }: LibraryItems): void {
    account.runTransaction(() => {
        restoreRecords(account, 'folder', folderIds);
        restoreRecords(account, 'score', scoreIds);
    });
}
