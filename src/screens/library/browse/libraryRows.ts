import type { FolderSummary, LibraryListing } from '../../../services/library/libraryListing';
import type { ScoreSummary } from '../../../storage/library/scoreLists';
import { splitIntoRows } from '../CardRow';

export const SHARED_FOLDER = 'shared';

/** The list's items. A row holds several cards, since folders and scores have different column counts. */
export type LibraryRow =
    | { readonly kind: 'foldersHeader'; readonly key: string }
    | { readonly kind: 'scoresHeader'; readonly key: string }
    | {
          readonly kind: 'folders';
          readonly key: string;
          readonly folders: readonly (FolderSummary | typeof SHARED_FOLDER)[];
      }
    | { readonly kind: 'scores'; readonly key: string; readonly scores: readonly ScoreSummary[] };

interface RowOptions {
    readonly showsFolders: boolean;
    readonly showsSharedFolder: boolean;
    readonly folderColumnCount: number;
    readonly scoreColumnCount: number;
}

export function buildLibraryRows(listing: LibraryListing, options: RowOptions): LibraryRow[] {
    const folders = options.showsSharedFolder ? ([SHARED_FOLDER, ...listing.folders] as const) : listing.folders;
    const folderRows = splitIntoRows(folders, options.folderColumnCount).map((rowFolders, index): LibraryRow => ({
        kind: 'folders',
        key: `folders-${index}`,
        folders: rowFolders,
    }));
    const scoreRows = splitIntoRows(listing.scores, options.scoreColumnCount).map((scores): LibraryRow => ({
        kind: 'scores',
        key: scores[0].id,
        scores,
    }));
    const folderSection: LibraryRow[] = options.showsFolders
        ? [{ kind: 'foldersHeader', key: 'foldersHeader' }, ...folderRows]
        : [];
    const scoreSection: LibraryRow[] =
        scoreRows.length > 0 ? [{ kind: 'scoresHeader', key: 'scoresHeader' }, ...scoreRows] : [];
    return [...folderSection, ...scoreSection];
}
