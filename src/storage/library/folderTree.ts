import { eq } from 'drizzle-orm';
import type { Database } from '../database';
import { folders } from '../schema';
import { computeSortKey } from '../search/sortKeys';

export interface Folder {
    readonly id: string;
    readonly name: string;
    /** Null for a folder at the root, which includes one whose stored parent is deleted or missing. */
    readonly parentId: string | null;
}

/** The folders that are not deleted, by id, in name order. It has no cycles. */
export type FolderTree = ReadonlyMap<string, Folder>;

export function readFolderTree(db: Database): FolderTree {
    const rows = db
        .select({ id: folders.id, name: folders.name, parentId: folders.parentId })
        .from(folders)
        .where(eq(folders.deleted, false))
        .all();
    return buildFolderTree(rows);
}

export function buildFolderTree(storedFolders: readonly Folder[]): FolderTree {
    const sortedFolders = storedFolders
        .map((folder) => ({ folder, sortKey: `${computeSortKey(folder.name)} ${folder.id}` }))
        .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
        .map(({ folder }) => folder);
    const tree = new Map<string, Folder>(sortedFolders.map((folder) => [folder.id, { ...folder, parentId: null }]));
    // A pull can briefly combine with an unsent move into a cycle. The link that would close it is left out.
    for (const folder of sortedFolders) {
        const ancestors = getFolderPath(tree, folder.parentId);
        if (ancestors.length > 0 && !ancestors.some((ancestor) => ancestor.id === folder.id)) {
            tree.set(folder.id, folder);
        }
    }
    return tree;
}

/** The folders from the top level down to `folderId`. Empty for the root and for an id that is not in `tree`. */
export function getFolderPath(tree: FolderTree, folderId: string | null): Folder[] {
    const path: Folder[] = [];
    for (let folder = tree.get(folderId ?? ''); folder; folder = tree.get(folder.parentId ?? '')) {
        path.push(folder);
    }
    return path.reverse();
}

export function groupFoldersByParent<Child extends Folder>(allFolders: Iterable<Child>): Map<string | null, Child[]> {
    const childrenByParentId = new Map<string | null, Child[]>();
    for (const folder of allFolders) {
        const siblings = childrenByParentId.get(folder.parentId) ?? [];
        siblings.push(folder);
        childrenByParentId.set(folder.parentId, siblings);
    }
    return childrenByParentId;
}

/** `rootIds` and the ids of every folder below them. */
export function listSubtreeIds(allFolders: Iterable<Folder>, rootIds: readonly string[]): string[] {
    const childrenByParentId = groupFoldersByParent(allFolders);
    const ids = new Set(rootIds);
    // Iterating a Set also visits the entries that the loop adds.
    for (const id of ids) {
        childrenByParentId.get(id)?.forEach((child) => ids.add(child.id));
    }
    return [...ids];
}
