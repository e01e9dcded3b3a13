import { eq, sql } from 'drizzle-orm';
import { yieldToEventLoop } from '../../notation/eventLoop';
import type { LocalStore } from '../LocalStore';
import type { Database } from '../database';
import { getFolderPath, readFolderTree } from '../library/folderTree';
import { scores } from '../schema';
import { ignoreDiskFullError } from '../storageErrors';
import { searchDocuments } from './searchTables';
import { listTerms, parseQuery } from './searchText';
import { computeComposerSortKey, computeSortKey } from './sortKeys';

/** Scores indexed between two turns of the event loop. */
const BATCH_SIZE = 50;

/** BM25 weights of title, composer, tags, folders and lyrics. */
const RANK = sql`bm25(search_index, 20, 10, 6, 3, 1)`;

/**
 * Indexes the scores that changed since the last call. After a large pull it yields between batches. On a full disk
 * the remaining scores stay stale, so that sorting and searching still work for the others.
 */
export async function refreshSearchIndex(store: LocalStore): Promise<void> {
    try {
        while (indexStaleBatch(store) === BATCH_SIZE) {
            await yieldToEventLoop();
        }
    } catch (error) {
        ignoreDiskFullError(error);
    }
}

function indexStaleBatch(store: LocalStore): number {
    const { db } = store;
    const staleScores = db
        .select({
            documentId: searchDocuments.id,
            title: scores.title,
            composer: scores.composer,
            tags: scores.tags,
            folderId: scores.folderId,
            lyricsText: scores.lyricsText,
            deleted: scores.deleted,
        })
        .from(searchDocuments)
        .innerJoin(scores, eq(scores.id, searchDocuments.scoreId))
        .where(eq(searchDocuments.isStale, true))
        .limit(BATCH_SIZE)
        .all();
    if (staleScores.length === 0) {
        return 0;
    }

    const folderTree = readFolderTree(db);
    const documents = staleScores.map((score) => {
        const folderNames = getFolderPath(folderTree, score.folderId).map((folder) => folder.name);
        const fields = [score.title, score.composer, score.tags.join(' '), folderNames.join(' '), score.lyricsText];
        return {
            id: score.documentId,
            fields: score.deleted ? [] : fields.map((field) => listTerms(field).join(' ')),
            titleSortKey: computeSortKey(score.title),
            composerSortKey: computeComposerSortKey(score.composer),
        };
    });
    store.runTransaction(() => writeDocuments(db, JSON.stringify(documents)));
    return documents.length;
}

function writeDocuments(db: Database, documentsJson: string): void {
    db.run(sql`
        insert or replace into search_index (rowid, title, composer, tags, folders, lyrics)
        select value ->> 'id', value ->> '$.fields[0]', value ->> '$.fields[1]', value ->> '$.fields[2]',
            value ->> '$.fields[3]', value ->> '$.fields[4]'
        from json_each(${documentsJson})
    `);
    db.run(sql`
        update search_documents
        set is_stale = false, title_sort_key = value ->> 'titleSortKey', composer_sort_key = value ->> 'composerSortKey'
        from json_each(${documentsJson})
        where search_documents.id = value ->> 'id'
    `);
}

/** The ids of up to `limit` scores that have every word of `query` as a prefix, best match first. */
export function findMatchingScoreIds(db: Database, query: string, limit: number): string[] {
    // Terms hold only letters and digits, so inside quotes nothing that the user types is FTS5 syntax.
    const expression = parseQuery(query)
        .map((phrase) => `"${phrase.join(' ')}"*`)
        .join(' ');
    if (expression === '') {
        return [];
    }
    const rows = db.values<[string]>(sql`
        select score_id
        from (
            select rowid, ${RANK} as relevance from search_index where search_index match ${expression}
            order by relevance, rowid limit ${limit}
        ) as matches
        join search_documents on search_documents.id = matches.rowid
        order by relevance, matches.rowid
    `);
    return rows.map(([scoreId]) => scoreId);
}
