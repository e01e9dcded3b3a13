-- The triggers only mark a score as stale, whether the write is a local edit or a pull.
-- src/storage/search/searchIndex.ts folds its text and writes the index.
CREATE TABLE `search_documents` (
	`id` integer PRIMARY KEY,
	`score_id` text NOT NULL UNIQUE,
	`is_stale` integer NOT NULL DEFAULT true,
	`title_sort_key` text NOT NULL DEFAULT '',
	`composer_sort_key` text NOT NULL DEFAULT ''
);
--> statement-breakpoint
CREATE INDEX `search_documents_is_stale` ON `search_documents` (`is_stale`);
--> statement-breakpoint
CREATE VIRTUAL TABLE `search_index` USING fts5(
	title, composer, tags, folders, lyrics,
	content = '', contentless_delete = 1, tokenize = 'ascii', prefix = '1 2'
);
--> statement-breakpoint
CREATE TRIGGER `search_after_score_insert` AFTER INSERT ON `scores` BEGIN
	INSERT INTO search_documents (score_id) VALUES (new.id);
END;
--> statement-breakpoint
CREATE TRIGGER `search_after_score_update` AFTER UPDATE ON `scores`
WHEN (old.title, old.composer, old.tags, old.folder_id, old.lyrics_text, old.deleted)
	IS NOT (new.title, new.composer, new.tags, new.folder_id, new.lyrics_text, new.deleted)
BEGIN
	UPDATE search_documents SET is_stale = true WHERE score_id = new.id;
END;
--> statement-breakpoint
CREATE TRIGGER `search_after_score_delete` AFTER DELETE ON `scores` BEGIN
	DELETE FROM search_index WHERE rowid = (SELECT id FROM search_documents WHERE score_id = old.id);
	DELETE FROM search_documents WHERE score_id = old.id;
END;
--> statement-breakpoint
-- A score is found by the name of every folder above it. Inserting a folder id here marks the scores below it.
CREATE VIEW `search_changed_folders` (`folder_id`) AS SELECT NULL WHERE false;
--> statement-breakpoint
CREATE TRIGGER `search_mark_folder_scores` INSTEAD OF INSERT ON `search_changed_folders` BEGIN
	UPDATE search_documents SET is_stale = true WHERE score_id IN (
		WITH RECURSIVE subtree (id) AS (
			SELECT new.folder_id UNION SELECT folders.id FROM folders JOIN subtree ON folders.parent_id = subtree.id
		)
		SELECT scores.id FROM subtree JOIN scores ON scores.folder_id = subtree.id
	);
END;
--> statement-breakpoint
CREATE TRIGGER `search_after_folder_insert` AFTER INSERT ON `folders` BEGIN
	INSERT INTO search_changed_folders VALUES (new.id);
END;
--> statement-breakpoint
CREATE TRIGGER `search_after_folder_update` AFTER UPDATE ON `folders`
WHEN (old.name, old.parent_id, old.deleted) IS NOT (new.name, new.parent_id, new.deleted)
BEGIN
	INSERT INTO search_changed_folders VALUES (new.id);
END;
--> statement-breakpoint
CREATE TRIGGER `search_after_folder_delete` AFTER DELETE ON `folders` BEGIN
	INSERT INTO search_changed_folders VALUES (old.id);
END;
