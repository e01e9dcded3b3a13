import type { SQL } from 'drizzle-orm';
import {
    getFolderPath,
    groupFoldersByParent,
    readFolderTree,
    type Folder,
    type FolderTree,
} from '../../storage/library/folderTree';
import {
    countScoresByFolder,
    countSharedScores,
    filterByFolder,
    filterSharedWithUser,
    listScoreIds,
    listScoreSummaries,
    type ScoreSortOrder,
    type ScoreSummary,
} from '../../storage/library/scoreLists';
import { refreshSearchIndex } from '../../storage/search/searchIndex';
import type { Account } from '../account/Account';

/** A folder of the user's own (`folderId` null is the root), or the scores that others shared. */
export type LibraryLocation =
    { readonly kind: 'folder'; readonly folderId: string | null } | { readonly kind: 'shared' };

export interface FolderSummary extends Folder {
    /** Direct children only. */
    readonly folderCount: number;
    /** At any depth. */
    readonly scoreCount: number;
}

export interface SharedSummary {
    readonly scoreCount: number;
    readonly newCount: number;
}

export interface LibraryListing {
    /** From the top level down to the listed folder. Empty at the root, and when the folder no longer exists. */
    readonly path: readonly Folder[];
    readonly folders: readonly FolderSummary[];
    readonly scores: readonly ScoreSummary[];
    readonly hasMoreScores: boolean;
    /** Only at the root, and only when something is shared with the user. */
    readonly shared: SharedSummary | null;
}

function filterByLocation(account: Account, tree: FolderTree, location: LibraryLocation): SQL | undefined {
    return location.kind === 'shared'
        ? filterSharedWithUser(account.userId)
        : filterByFolder(account.userId, tree, location.folderId);
}

function summarizeChildFolders(account: Account, tree: FolderTree, parentId: string | null): FolderSummary[] {
    const childrenByParentId = groupFoldersByParent(tree.values());
    const scoreCounts = countScoresByFolder(account.db, account.userId);
    const countScoresBelow = (folder: Folder): number =>
        (childrenByParentId.get(folder.id) ?? []).reduce(
            (sum, child) => sum + countScoresBelow(child),
            scoreCounts.get(folder.id) ?? 0,
        );
    return (childrenByParentId.get(parentId) ?? []).map((folder) => ({
        ...folder,
        folderCount: childrenByParentId.get(folder.id)?.length ?? 0,
        scoreCount: countScoresBelow(folder),
    }));
}

/** Reads at most `scoreLimit` scores, and no score file. */
export async function readLibraryListing(
    account: Account,
    location: LibraryLocation,
    sortOrder: ScoreSortOrder,
    scoreLimit: number,
): Promise<LibraryListing> {
    if (sortOrder !== 'lastOpened') {
        await refreshSearchIndex(account);
    }
    const tree = readFolderTree(account.db);
    const scores = listScoreSummaries(account.db, filterByLocation(account, tree, location), sortOrder, scoreLimit + 1);
    const isRoot = location.kind === 'folder' && location.folderId === null;
    const shared = isRoot ? countSharedScores(account.db, account.userId) : null;
    return {
        path: location.kind === 'folder' ? getFolderPath(tree, location.folderId) : [],
        folders: location.kind === 'folder' ? summarizeChildFolders(account, tree, location.folderId) : [],
        scores: scores.slice(0, scoreLimit),
        hasMoreScores: scores.length > scoreLimit,
        shared: shared?.scoreCount ? shared : null,
    };
}

export function listAllScoreIds(account: Account, location: LibraryLocation): string[] {
    return listScoreIds(account.db, filterByLocation(account, readFolderTree(account.db), location));
}
