import type { FolderSummary, LibraryListing, SharedSummary } from '../../../services/library/libraryListing';
import type { ScoreSummary } from '../../../storage/library/scoreLists';
import { splitIntoRows } from '../CardRow';

/** The list's items. A row holds several cards, since folders and scores have different column counts. */
export type LibraryRow =
    | { readonly kind: 'foldersHeader' | 'firstFolder' | 'scoresHeader' }
    | { readonly kind: 'shared'; readonly shared: SharedSummary }
    | { readonly kind: 'folders'; readonly folders: readonly FolderSummary[] }
    | { readonly kind: 'scores'; readonly scores: readonly ScoreSummary[] };

export interface ColumnCounts {
    readonly folderColumnCount: number;
    readonly scoreColumnCount: number;
}

export function buildLibraryRows(
    { shared, folders, scores }: LibraryListing,
    isRoot: boolean,
    columns: ColumnCounts,
): LibraryRow[] {
    const rows: LibraryRow[] = shared ? [{ kind: 'shared', shared }] : [];
    if (folders.length > 0) {
        rows.push({ kind: 'foldersHeader' });
        splitIntoRows(folders, columns.folderColumnCount).forEach((cards) =>
            rows.push({ kind: 'folders', folders: cards }),
        );
    } else if (isRoot && scores.length > 0) {
        rows.push({ kind: 'firstFolder' });
    }
    if (scores.length > 0) {
        rows.push({ kind: 'scoresHeader' });
        splitIntoRows(scores, columns.scoreColumnCount).forEach((cards) =>
            rows.push({ kind: 'scores', scores: cards }),
        );
    }
    return rows;
}

export function getRowKey(row: LibraryRow): string {
    switch (row.kind) {
        case 'folders':
            return row.folders[0].id;
        case 'scores':
            return row.scores[0].id;
        default:
            return row.kind;
    }
}
