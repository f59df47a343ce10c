CREATE TABLE `lost_photos` (
	`photo_key` text PRIMARY KEY NOT NULL,
	`catch_id` text NOT NULL,
	`expires_at` integer NOT NULL,
	`is_dismissed` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `photo_uploads` (
	`photo_key` text PRIMARY KEY NOT NULL,
	`rejection_code` text
);
--> statement-breakpoint
DROP INDEX `catches_with_unsent_photo`;--> statement-breakpoint
ALTER TABLE `catches` ADD `field_updated_at` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `catches` ADD `field_edited_at` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `catches` ADD `unsent_fields` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `catches` ADD `disposition` text;--> statement-breakpoint
ALTER TABLE `catches` ADD `base_photo_key` text;--> statement-breakpoint
CREATE INDEX `catches_by_photo` ON `catches` (`photo_key`);--> statement-breakpoint
DROP INDEX `snapshots_by_status`;--> statement-breakpoint
ALTER TABLE `snapshots` ADD `stale_values` text;--> statement-breakpoint
CREATE INDEX `snapshots_to_fetch` ON `snapshots` (`caught_at`) WHERE (status = 'pending' OR stale_values IS NOT NULL);--> statement-breakpoint
ALTER TABLE `sync_cursors` ADD `format_version` integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE `sync_cursors` ADD `has_completed_pull` integer DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE `tombstones` ADD `edited_at` integer;--> statement-breakpoint
ALTER TABLE `waypoints` ADD `field_updated_at` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `waypoints` ADD `field_edited_at` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `waypoints` ADD `unsent_fields` text DEFAULT '[]' NOT NULL;