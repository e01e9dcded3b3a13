import type { FolderSummary, LibraryListing } from '../../../services/library/libraryListing';
import type { ScoreSummary } from '../../../storage/library/scoreLists';
import { splitIntoRows } from '../CardRow';

export const SHARED_FOLDER = 'shared';

/** The list's items. A row holds several cards, since folders and scores have different column counts. */
export type LibraryRow =
    | { readonly kind: 'foldersHeader'; readonly key: string }
    | { readonly kind: 'firstFolder'; readonly key: string }
    | { readonly kind: 'scoresHeader'; readonly key: string }
    | {
          readonly kind: 'folders';
          readonly key: string;
          readonly folders: readonly (FolderSummary | typeof SHARED_FOLDER)[];
      }
    | { readonly kind: 'scores'; readonly key: string; readonly scores: readonly ScoreSummary[] };

interface RowOptions {
    readonly isRoot: boolean;
    readonly folderColumnCount: number;
    readonly scoreColumnCount: number;
}

function buildFolderSection(listing: LibraryListing, { isRoot, folderColumnCount }: RowOptions): LibraryRow[] {
    const folders =
        isRoot && listing.shared.scoreCount > 0 ? ([SHARED_FOLDER, ...listing.folders] as const) : listing.folders;
    if (folders.length === 0) {
        return isRoot ? [{ kind: 'firstFolder', key: 'firstFolder' }] : [];
    }
    const rows = splitIntoRows(folders, folderColumnCount).map((rowFolders, index): LibraryRow => ({
        kind: 'folders',
        key: `folders-${index}`,
        folders: rowFolders,
    }));
    return [{ kind: 'foldersHeader', key: 'foldersHeader' }, ...rows];
}

function buildScoreSection(listing: LibraryListing, { scoreColumnCount }: RowOptions): LibraryRow[] {
    const rows = splitIntoRows(listing.scores, scoreColumnCount).map((scores): LibraryRow => ({
        kind: 'scores',
        key: scores[0].id,
        scores,
    }));
    return rows.length > 0 ? [{ kind: 'scoresHeader', key: 'scoresHeader' }, ...rows] : [];
}

export function buildLibraryRows(listing: LibraryListing, options: RowOptions): LibraryRow[] {
    return [...buildFolderSection(listing, options), ...buildScoreSection(listing, options)];
}
