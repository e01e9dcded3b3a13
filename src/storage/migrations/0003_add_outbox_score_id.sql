ALTER TABLE `outbox_ops` ADD `score_id` text;--> statement-breakpoint
CREATE INDEX `outbox_ops_score_id` ON `outbox_ops` (`score_id`);