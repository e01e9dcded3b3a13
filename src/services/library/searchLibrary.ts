import { findLyricMeasure } from '../../notation/model/lyrics';
import { getFolderPath, readFolderTree } from '../../storage/library/folderTree';
import { findSearchableScores, type SearchableScore } from '../../storage/library/scoreLists';
import { findMatchingScoreIds, refreshSearchIndex } from '../../storage/search/searchIndex';
import { listTerms } from '../../storage/search/searchText';
import type { Account } from '../account/Account';
import { openScoreModel } from '../account/scoreModel';
import { findLyricMatch, hasMatch, highlightMatches, type LyricMatch, type TextSegment } from './searchMatches';

export interface SearchResult extends SearchableScore {
    readonly folderNames: readonly string[];
}

export interface SearchResults {
    readonly query: string;
    readonly results: readonly SearchResult[];
    readonly hasMore: boolean;
}

/** Searches the user's own and shared scores on this device, best match first. */
export async function searchLibrary(account: Account, query: string, limit: number): Promise<SearchResults> {
    await refreshSearchIndex(account);
    const scoreIds = findMatchingScoreIds(account.db, query, limit + 1);
    const tree = readFolderTree(account.db);
    const results = findSearchableScores(account.db, scoreIds.slice(0, limit)).map((score) => ({
        ...score,
        folderNames: getFolderPath(tree, score.folderId).map((folder) => folder.name),
    }));
    return { query, results, hasMore: scoreIds.length > limit };
}

export interface ResultMatches {
    readonly title: readonly TextSegment[];
    readonly composer: readonly TextSegment[];
    /** These three are null when the field has no match. */
    readonly tags: readonly TextSegment[] | null;
    readonly folders: readonly TextSegment[] | null;
    readonly lyric: LyricMatch | null;
}

/** Where `query` occurs in one result. It reads all of the lyrics, so call it for visible results only. */
export function describeMatches(result: SearchResult, query: string): ResultMatches {
    const tags = highlightMatches(result.tags.join(', '), query);
    const folders = highlightMatches(result.folderNames.join(' › '), query);
    return {
        title: highlightMatches(result.title, query),
        composer: highlightMatches(result.composer, query),
        tags: hasMatch(tags) ? tags : null,
        folders: hasMatch(folders) ? folders : null,
        lyric: findLyricMatch(result.lyricsText, query),
    };
}

/** The position of the measure where `text` is first sung, or null. Downloads the score when it is not here. */
export async function locateLyric(
    account: Account,
    { scoreId, text }: { scoreId: string; text: string },
): Promise<number | null> {
    return findLyricMeasure(await openScoreModel(account, scoreId), text, listTerms);
}
