import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row per score. A custom migration creates it, with the FTS5 table `search_index` whose rowid is `id`. */
export const searchDocuments = sqliteTable('search_documents', {
    id: integer('id').primaryKey(),
    scoreId: text('score_id').notNull(),
    isStale: integer('is_stale', { mode: 'boolean' }).notNull(),
    titleSortKey: text('title_sort_key').notNull(),
    composerSortKey: text('composer_sort_key').notNull(),
});
