CREATE TABLE `snapshot_records` (
	`entity` text NOT NULL,
	`entity_id` text NOT NULL,
	`body` text NOT NULL,
	`server_body` text,
	`is_withdrawn` integer DEFAULT false NOT NULL,
	`is_deferred` integer DEFAULT false NOT NULL,
	PRIMARY KEY(`entity_id`, `entity`)
);
--> statement-breakpoint
ALTER TABLE `local_files` ADD `is_resent` integer DEFAULT false NOT NULL;