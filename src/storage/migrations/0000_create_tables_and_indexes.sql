CREATE TABLE `local_files` (
	`blob_key` text PRIMARY KEY NOT NULL,
	`score_id` text NOT NULL,
	`kind` text NOT NULL,
	`state` text NOT NULL,
	`upload_state` text,
	`file_name` text NOT NULL,
	`added_at` text,
	`is_prepared` integer DEFAULT false NOT NULL,
	`tries` integer DEFAULT 0 NOT NULL,
	`next_attempt_at_ms` integer DEFAULT 0 NOT NULL,
	`error_code` text
);
--> statement-breakpoint
CREATE INDEX `local_files_score_id` ON `local_files` (`score_id`);--> statement-breakpoint
CREATE INDEX `local_files_upload_state` ON `local_files` (`upload_state`,`kind`);--> statement-breakpoint
CREATE INDEX `local_files_state` ON `local_files` (`state`,`kind`,`is_prepared`);--> statement-breakpoint
CREATE TABLE `outbox_ops` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`entity` text NOT NULL,
	`entity_id` text NOT NULL,
	`op` text NOT NULL,
	`state` text DEFAULT 'pending' NOT NULL,
	`is_create` integer NOT NULL,
	`is_rejected` integer DEFAULT false NOT NULL,
	`send_rank` integer NOT NULL,
	`tries` integer DEFAULT 0 NOT NULL,
	`next_attempt_at_ms` integer DEFAULT 0 NOT NULL,
	`error_code` text,
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_ops_entity_id_entity` ON `outbox_ops` (`entity_id`,`entity`);--> statement-breakpoint
CREATE INDEX `outbox_ops_send_rank` ON `outbox_ops` (`send_rank`);--> statement-breakpoint
CREATE INDEX `outbox_ops_state` ON `outbox_ops` (`state`);--> statement-breakpoint
CREATE TABLE `preferences` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `score_states` (
	`score_id` text PRIMARY KEY NOT NULL,
	`last_opened_at` text,
	`keep_offline` integer DEFAULT false NOT NULL,
	`seen_version` integer,
	`opening` text
);
--> statement-breakpoint
CREATE TABLE `sync_notices` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`kind` text NOT NULL,
	`entity` text NOT NULL,
	`label` text NOT NULL,
	`error_code` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sync_notices_kind_entity_label` ON `sync_notices` (`kind`,`entity`,`label`);--> statement-breakpoint
CREATE TABLE `annotations` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`score_id` text NOT NULL,
	`author_id` text NOT NULL,
	`visibility` text NOT NULL,
	`workspace_id` text,
	`type` text NOT NULL,
	`color` text NOT NULL,
	`anchor` text NOT NULL,
	`payload` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `folders` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`owner_id` text NOT NULL,
	`parent_id` text,
	`name` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `folders_parent_id` ON `folders` (`parent_id`);--> statement-breakpoint
CREATE TABLE `memberships` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`workspace_id` text NOT NULL,
	`user_id` text,
	`invite_email` text DEFAULT '' NOT NULL,
	`display_name` text DEFAULT '' NOT NULL,
	`role` text NOT NULL,
	`state` text NOT NULL,
	`invited_at` text
);
--> statement-breakpoint
CREATE INDEX `memberships_workspace_id_user_id` ON `memberships` (`workspace_id`,`user_id`);--> statement-breakpoint
CREATE TABLE `practice_states` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`score_id` text NOT NULL,
	`user_id` text NOT NULL,
	`score_version` integer DEFAULT 1 NOT NULL,
	`tempo_pct` integer DEFAULT 100 NOT NULL,
	`transpose_semitones` integer DEFAULT 0 NOT NULL,
	`transpose_audio` integer DEFAULT false NOT NULL,
	`loop_start` integer,
	`loop_end` integer,
	`learned_sec_per_measure` text DEFAULT '[]' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `practice_states_score_id` ON `practice_states` (`score_id`);--> statement-breakpoint
CREATE TABLE `rehearsals` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`owner_id` text NOT NULL,
	`workspace_id` text,
	`series_id` text,
	`starts_at` text NOT NULL,
	`duration_min` integer NOT NULL,
	`location` text DEFAULT '' NOT NULL,
	`setlist_id` text,
	`items` text DEFAULT '[]' NOT NULL,
	`notes` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `rehearsals_starts_at` ON `rehearsals` (`starts_at`);--> statement-breakpoint
CREATE INDEX `rehearsals_workspace_id` ON `rehearsals` (`workspace_id`);--> statement-breakpoint
CREATE TABLE `scores` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`owner_id` text NOT NULL,
	`folder_id` text,
	`title` text NOT NULL,
	`composer` text DEFAULT '' NOT NULL,
	`tags` text DEFAULT '[]' NOT NULL,
	`version` integer DEFAULT 1 NOT NULL,
	`xml_blob_key` text NOT NULL,
	`xml_hash` text NOT NULL,
	`xml_file_name` text DEFAULT '' NOT NULL,
	`parts` text NOT NULL,
	`measure_count` integer NOT NULL,
	`written_tempo_bpm` integer NOT NULL,
	`duration_ms` integer DEFAULT 0 NOT NULL,
	`audio_version` integer DEFAULT 0 NOT NULL,
	`audio_blob_key` text,
	`audio_file_name` text,
	`audio_offset_ms` integer DEFAULT 0 NOT NULL,
	`measure_times_ms` text,
	`recording_measure_order` text,
	`measure_mappings` text DEFAULT '[]' NOT NULL,
	`lyrics_text` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `scores_folder_id` ON `scores` (`folder_id`);--> statement-breakpoint
CREATE INDEX `scores_xml_hash` ON `scores` (`xml_hash`);--> statement-breakpoint
CREATE TABLE `setlists` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`owner_id` text NOT NULL,
	`workspace_id` text,
	`name` text NOT NULL,
	`items` text DEFAULT '[]' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `setlists_workspace_id` ON `setlists` (`workspace_id`);--> statement-breakpoint
CREATE TABLE `share_links` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`workspace_id` text NOT NULL,
	`score_id` text NOT NULL,
	`shared_by` text NOT NULL,
	`shared_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `share_links_workspace_id` ON `share_links` (`workspace_id`);--> statement-breakpoint
CREATE INDEX `share_links_score_id` ON `share_links` (`score_id`);--> statement-breakpoint
CREATE TABLE `workspaces` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`owner_id` text NOT NULL,
	`name` text NOT NULL,
	`created_at` text NOT NULL
);
