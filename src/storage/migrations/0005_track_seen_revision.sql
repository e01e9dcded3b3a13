ALTER TABLE `score_states` ADD `seen_revision` text;--> statement-breakpoint
ALTER TABLE `score_states` DROP COLUMN `seen_version`;