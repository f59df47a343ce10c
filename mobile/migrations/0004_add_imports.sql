CREATE TABLE `imported_records` (
	`import_id` text NOT NULL,
	`catch_id` text,
	`waypoint_id` text,
	FOREIGN KEY (`import_id`) REFERENCES `imports`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`catch_id`) REFERENCES `catches`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`waypoint_id`) REFERENCES `waypoints`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `imported_records_catch_id_unique` ON `imported_records` (`catch_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `imported_records_waypoint_id_unique` ON `imported_records` (`waypoint_id`);--> statement-breakpoint
CREATE TABLE `imports` (
	`id` text PRIMARY KEY NOT NULL,
	`source_name` text NOT NULL,
	`imported_at` integer NOT NULL
);
