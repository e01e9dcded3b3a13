import { v4 as createUuid } from 'uuid';
import { runInSlices, type SlicedTask } from '../../notation/slicedTask';
import type { FolderRecord } from '../../storage/entities';
import { listSubtreeIds, readFolderTree } from '../../storage/library/folderTree';
import { listScoreIdsInFolders, listScoreOwners } from '../../storage/library/scoreLists';
import { deleteRecords, restoreRecords, saveRecord, updateRecord, updateRecords } from '../../sync/edits';
import type { Account } from '../account/Account';
import { canEditScore } from '../permissions';
import { folderNameSchema, type ScoreMetadata } from './librarySchemas';

/** About 50 ms of work without a JIT. */
const SCORES_PER_TRANSACTION = 100;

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

/**
 * Applies `edit` to the folders and the first scores, and then to the other scores in batches, so that a selection of
 * thousands does not block the interface. A failure keeps the batches that were committed before it.
 */
function* editInBatches(account: Account, items: LibraryItems, edit: (batch: LibraryItems) => void): SlicedTask<void> {
    const batchCount = Math.max(1, Math.ceil(items.scoreIds.length / SCORES_PER_TRANSACTION));
    for (let index = 0; index < batchCount; index += 1) {
        const folderIds = index === 0 ? items.folderIds : [];
        const scoreIds = items.scoreIds.slice(index * SCORES_PER_TRANSACTION, (index + 1) * SCORES_PER_TRANSACTION);
        account.runTransaction(() => edit({ folderIds, scoreIds }));
        yield (index + 1) / batchCount;
    }
}

/** `destinationId` null is the root. Rejects when a folder would end up inside itself. */
export async function moveItems(account: Account, items: LibraryItems, destinationId: string | null): Promise<void> {
    assertOwnsScores(account, items.scoreIds);
    const subtreeIds = listSubtreeIds(readFolderTree(account.db).values(), items.folderIds);
    if (destinationId !== null && subtreeIds.includes(destinationId)) {
        throw new Error(
            `move folders ids=${items.folderIds.join()}: destinationId=${destinationId} is inside one of them`,
        );
    }
    await runInSlices(
        editInBatches(account, items, ({ folderIds, scoreIds }) => {
            updateRecords(account, 'folder', folderIds, { parentId: destinationId });
            updateRecords(account, 'score', scoreIds, { folderId: destinationId });
        }),
    );
}

/** `items` together with every folder and score below its folders. */
export function expandItems(account: Account, items: LibraryItems): LibraryItems {
    const folderIds = listSubtreeIds(readFolderTree(account.db).values(), items.folderIds);
    return { folderIds, scoreIds: [...new Set([...items.scoreIds, ...listScoreIdsInFolders(account.db, folderIds)])] };
}

/** Deletes `items` and everything in its folders. Resolves with all that it deleted, for `restoreItems`. */
export async function deleteItems(account: Account, items: LibraryItems): Promise<LibraryItems> {
    const deletedItems = expandItems(account, items);
    assertOwnsScores(account, deletedItems.scoreIds);
    await runInSlices(
        editInBatches(account, deletedItems, ({ folderIds, scoreIds }) => {
            deleteRecords(account, 'folder', folderIds);
            deleteRecords(account, 'score', scoreIds);
        }),
    );
    return deletedItems;
}

/** Deletes `items` after moving what its folders directly hold to the root. */
export async function deleteItemsKeepingContents(account: Account, items: LibraryItems): Promise<void> {
    const childFolders = [...readFolderTree(account.db).values()].filter(
        (folder) => folder.parentId !== null && items.folderIds.includes(folder.parentId),
    );
    const contents = {
        folderIds: childFolders.map((folder) => folder.id),
        scoreIds: listScoreIdsInFolders(account.db, items.folderIds),
    };
    await moveItems(account, contents, null);
    await deleteItems(account, items);
}

export async function restoreItems(account: Account, items: LibraryItems): Promise<void> {
    await runInSlices(
        editInBatches(account, items, ({ folderIds, scoreIds }) => {
            restoreRecords(account, 'folder', folderIds);
            restoreRecords(account, 'score', scoreIds);
        }),
    );
}
