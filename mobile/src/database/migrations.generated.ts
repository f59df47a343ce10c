// Generated from mobile/migrations by `npm run generate:migrations`.

/** The statements at index N take a file from `user_version` N to N + 1. */
export const MIGRATIONS: string[][] = [
  [
    "CREATE TABLE catches (\n  id TEXT PRIMARY KEY NOT NULL,\n  species_id TEXT,\n  species_text TEXT,\n  photo_key TEXT,\n  length_cm REAL,\n  weight_kg REAL,\n  bait TEXT,\n  lat REAL NOT NULL,\n  lon REAL NOT NULL,\n  caught_at INTEGER NOT NULL,\n  time_zone TEXT NOT NULL,\n  notes TEXT NOT NULL,\n  privacy TEXT NOT NULL,\n  approximate_lat REAL,\n  approximate_lon REAL,\n  uploaded_photo_key TEXT,\n  updated_at INTEGER NOT NULL,\n  sync_state TEXT NOT NULL,\n  rejection_code TEXT\n);",
    "CREATE INDEX catches_by_time\n  ON catches (caught_at, id, species_id, species_text, bait, time_zone);",
    "CREATE INDEX catches_by_species_size ON catches\n  (species_id, species_text, coalesce(weight_kg, 0) DESC, coalesce(length_cm, 0) DESC, caught_at);",
    "CREATE INDEX catches_by_bait ON catches (bait, caught_at);",
    "CREATE INDEX catches_shifted_by_lat ON catches (lat) WHERE approximate_lat IS NOT NULL;",
    "CREATE INDEX catches_by_sync_state ON catches (sync_state);",
    "CREATE INDEX catches_with_unsent_photo ON catches (caught_at)\n  WHERE photo_key IS NOT uploaded_photo_key AND photo_key IS NOT NULL;",
    "CREATE TABLE snapshots (\n  catch_id TEXT PRIMARY KEY NOT NULL REFERENCES catches (id) ON DELETE CASCADE,\n  caught_at INTEGER NOT NULL,\n  lat REAL NOT NULL,\n  lon REAL NOT NULL,\n  status TEXT NOT NULL,\n  temp_c REAL,\n  pressure_mb REAL,\n  pressure_trend TEXT,\n  wind_kph REAL,\n  wind_dir TEXT,\n  cloud_pct INTEGER,\n  tide_state TEXT,\n  fetched_at INTEGER,\n  sync_state TEXT NOT NULL,\n  rejection_code TEXT\n);",
    "CREATE INDEX snapshots_by_status ON snapshots (status, caught_at);",
    "CREATE INDEX snapshots_by_sync_state ON snapshots (sync_state);",
    "CREATE TABLE waypoints (\n  id TEXT PRIMARY KEY NOT NULL,\n  name TEXT NOT NULL,\n  note TEXT NOT NULL,\n  lat REAL NOT NULL,\n  lon REAL NOT NULL,\n  created_at INTEGER NOT NULL,\n  updated_at INTEGER NOT NULL,\n  sync_state TEXT NOT NULL,\n  rejection_code TEXT\n);",
    "CREATE INDEX waypoints_by_sync_state ON waypoints (sync_state);",
    "CREATE TABLE tombstones (\n  record_type TEXT NOT NULL,\n  id TEXT NOT NULL,\n  updated_at INTEGER NOT NULL,\n  sync_state TEXT NOT NULL,\n  rejection_code TEXT,\n  PRIMARY KEY (record_type, id)\n);",
    "CREATE INDEX tombstones_by_sync_state ON tombstones (sync_state);",
    "CREATE TABLE sync_cursors (name TEXT PRIMARY KEY NOT NULL, cursor TEXT NOT NULL);"
  ],
  [
    "CREATE TABLE `lost_photos` (\n\t`photo_key` text PRIMARY KEY NOT NULL,\n\t`catch_id` text NOT NULL,\n\t`expires_at` integer NOT NULL,\n\t`is_dismissed` integer DEFAULT false NOT NULL\n);",
    "CREATE TABLE `photo_uploads` (\n\t`photo_key` text PRIMARY KEY NOT NULL,\n\t`rejection_code` text\n);",
    "DROP INDEX `catches_with_unsent_photo`;",
    "ALTER TABLE `catches` ADD `field_updated_at` text DEFAULT '{}' NOT NULL;",
    "ALTER TABLE `catches` ADD `field_edited_at` text DEFAULT '{}' NOT NULL;",
    "ALTER TABLE `catches` ADD `unsent_fields` text DEFAULT '[]' NOT NULL;",
    "ALTER TABLE `catches` ADD `disposition` text;",
    "ALTER TABLE `catches` ADD `base_photo_key` text;",
    "CREATE INDEX `catches_by_photo` ON `catches` (`photo_key`);",
    "DROP INDEX `snapshots_by_status`;",
    "ALTER TABLE `snapshots` ADD `stale_values` text;",
    "CREATE INDEX `snapshots_to_fetch` ON `snapshots` (`caught_at`) WHERE (status = 'pending' OR stale_values IS NOT NULL);",
    "ALTER TABLE `sync_cursors` ADD `format_version` integer DEFAULT 1 NOT NULL;",
    "ALTER TABLE `sync_cursors` ADD `has_completed_pull` integer DEFAULT true NOT NULL;",
    "ALTER TABLE `tombstones` ADD `edited_at` integer;",
    "ALTER TABLE `waypoints` ADD `field_updated_at` text DEFAULT '{}' NOT NULL;",
    "ALTER TABLE `waypoints` ADD `field_edited_at` text DEFAULT '{}' NOT NULL;",
    "ALTER TABLE `waypoints` ADD `unsent_fields` text DEFAULT '[]' NOT NULL;"
  ],
  [
    "UPDATE catches SET species_text = NULL WHERE species_text = 'Unidentified fish';",
    "INSERT OR IGNORE INTO photo_uploads (photo_key)\nSELECT photo_key FROM catches WHERE photo_key IS NOT uploaded_photo_key AND photo_key IS NOT NULL;",
    "UPDATE catches SET\n  base_photo_key = photo_key,\n  field_updated_at = json_object(\n    'species', updated_at, 'photoKey', updated_at, 'lengthCm', updated_at, 'weightKg', updated_at,\n    'bait', updated_at, 'position', updated_at, 'caughtAt', updated_at, 'notes', updated_at,\n    'privacy', updated_at, 'disposition', updated_at\n  )\nWHERE sync_state = 'synced';",
    "-- Version 1 did not record which fields an unsent edit changed, so each counts as edited.\nUPDATE catches SET\n  base_photo_key = uploaded_photo_key,\n  field_updated_at = json_object('photoKey', 0, 'disposition', 0),\n  field_edited_at = json_object(\n    'species', updated_at, 'photoKey', updated_at, 'lengthCm', updated_at, 'weightKg', updated_at,\n    'bait', updated_at, 'position', updated_at, 'caughtAt', updated_at, 'notes', updated_at,\n    'privacy', updated_at\n  )\nWHERE sync_state != 'synced';",
    "-- The photo is the exception: it is unchanged if it is the uploaded one.\nUPDATE catches SET field_edited_at = json_remove(field_edited_at, '$.photoKey')\nWHERE sync_state = 'dirty' AND photo_key IS uploaded_photo_key;",
    "UPDATE catches SET unsent_fields = (SELECT json_group_array(key) FROM json_each(field_edited_at));",
    "UPDATE waypoints SET\n  field_updated_at = json_object(\n    'name', updated_at, 'note', updated_at, 'position', updated_at, 'createdAt', updated_at\n  )\nWHERE sync_state = 'synced';",
    "UPDATE waypoints SET\n  field_edited_at = json_object('name', updated_at, 'note', updated_at, 'position', updated_at),\n  unsent_fields = json_array('name', 'note', 'position')\nWHERE sync_state != 'synced';",
    "UPDATE tombstones SET edited_at = updated_at, updated_at = 0 WHERE sync_state != 'synced';",
    "-- The tide stations of this release differ, so these states are fetched again.\nUPDATE snapshots SET stale_values = 'tide' WHERE status != 'pending' AND tide_state != 'none';"
  ],
  [
    "ALTER TABLE `catches` DROP COLUMN `uploaded_photo_key`;"
  ],
  [
    "CREATE TABLE `imported_records` (\n\t`import_id` text NOT NULL,\n\t`catch_id` text,\n\t`waypoint_id` text,\n\tFOREIGN KEY (`import_id`) REFERENCES `imports`(`id`) ON UPDATE no action ON DELETE cascade,\n\tFOREIGN KEY (`catch_id`) REFERENCES `catches`(`id`) ON UPDATE no action ON DELETE cascade,\n\tFOREIGN KEY (`waypoint_id`) REFERENCES `waypoints`(`id`) ON UPDATE no action ON DELETE cascade\n);",
    "CREATE UNIQUE INDEX `imported_records_catch_id_unique` ON `imported_records` (`catch_id`);",
    "CREATE UNIQUE INDEX `imported_records_waypoint_id_unique` ON `imported_records` (`waypoint_id`);",
    "CREATE TABLE `imports` (\n\t`id` text PRIMARY KEY NOT NULL,\n\t`source_name` text NOT NULL,\n\t`imported_at` integer NOT NULL\n);"
  ],
  [
    "ALTER TABLE `tombstones` ADD `seen_photo_keys` text;"
  ]
];
