import type { UseQueryResult } from '@tanstack/react-query';
import { readLibraryListing, type LibraryListing, type LibraryLocation } from '../../services/library/libraryListing';
import { listRecentlyDeleted, type DeletedEntry } from '../../services/library/recentlyDeleted';
import { searchLibrary, type SearchResults } from '../../services/library/searchLibrary';
import { readFolderTree, type FolderTree } from '../../storage/library/folderTree';
import type { ScoreSortOrder } from '../../storage/library/scoreLists';
import { refreshSearchIndex } from '../../storage/search/searchIndex';
import { useLocalQuery } from '../useLocalQuery';

export function useLibraryListing(
    location: LibraryLocation,
    sortOrder: ScoreSortOrder,
    scoreLimit: number,
): UseQueryResult<LibraryListing> {
    return useLocalQuery({
        key: ['library', location, sortOrder, scoreLimit],
        topics: ['folder', 'score', 'scoreState'],
        read: (account) => readLibraryListing(account, location, sortOrder, scoreLimit),
        keepsPreviousData: true,
    });
}

export function useFolderTree(): UseQueryResult<FolderTree> {
    return useLocalQuery({ key: ['folderTree'], topics: ['folder'], read: ({ db }) => readFolderTree(db) });
}

export function useSearchResults(query: string, limit: number): UseQueryResult<SearchResults> {
    return useLocalQuery({
        key: ['search', query, limit],
        topics: ['folder', 'score'],
        read: (account) => searchLibrary(account, query, limit),
        keepsPreviousData: true,
    });
}

/** Indexes changed scores as they arrive, so that the first search after a large pull does not wait for it. */
export function useBackgroundIndexing(): void {
    useLocalQuery({
        key: ['searchIndex'],
        topics: ['folder', 'score'],
        read: (account) => refreshSearchIndex(account).then(() => null),
    });
}

export function useRecentlyDeleted(): UseQueryResult<DeletedEntry[]> {
    return useLocalQuery({
        key: ['recentlyDeleted'],
        topics: ['folder', 'score'],
        read: (account) => listRecentlyDeleted(account, new Date()),
    });
}
