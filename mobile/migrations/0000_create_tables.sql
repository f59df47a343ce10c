CREATE TABLE catches (
  id TEXT PRIMARY KEY NOT NULL,
  species_id TEXT,
  species_text TEXT,
  photo_key TEXT,
  length_cm REAL,
  weight_kg REAL,
  bait TEXT,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  caught_at INTEGER NOT NULL,
  time_zone TEXT NOT NULL,
  notes TEXT NOT NULL,
  privacy TEXT NOT NULL,
  approximate_lat REAL,
  approximate_lon REAL,
  uploaded_photo_key TEXT,
  updated_at INTEGER NOT NULL,
  sync_state TEXT NOT NULL,
  rejection_code TEXT
);
--> statement-breakpoint
CREATE INDEX catches_by_time
  ON catches (caught_at, id, species_id, species_text, bait, time_zone);
--> statement-breakpoint
CREATE INDEX catches_by_species_size ON catches
  (species_id, species_text, coalesce(weight_kg, 0) DESC, coalesce(length_cm, 0) DESC, caught_at);
--> statement-breakpoint
CREATE INDEX catches_by_bait ON catches (bait, caught_at);
--> statement-breakpoint
CREATE INDEX catches_shifted_by_lat ON catches (lat) WHERE approximate_lat IS NOT NULL;
--> statement-breakpoint
CREATE INDEX catches_by_sync_state ON catches (sync_state);
--> statement-breakpoint
CREATE INDEX catches_with_unsent_photo ON catches (caught_at)
  WHERE photo_key IS NOT uploaded_photo_key AND photo_key IS NOT NULL;
--> statement-breakpoint
CREATE TABLE snapshots (
  catch_id TEXT PRIMARY KEY NOT NULL REFERENCES catches (id) ON DELETE CASCADE,
  caught_at INTEGER NOT NULL,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  status TEXT NOT NULL,
  temp_c REAL,
  pressure_mb REAL,
  pressure_trend TEXT,
  wind_kph REAL,
  wind_dir TEXT,
  cloud_pct INTEGER,
  tide_state TEXT,
  fetched_at INTEGER,
  sync_state TEXT NOT NULL,
  rejection_code TEXT
);
--> statement-breakpoint
CREATE INDEX snapshots_by_status ON snapshots (status, caught_at);
--> statement-breakpoint
CREATE INDEX snapshots_by_sync_state ON snapshots (sync_state);
--> statement-breakpoint
CREATE TABLE waypoints (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  note TEXT NOT NULL,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  sync_state TEXT NOT NULL,
  rejection_code TEXT
);
--> statement-breakpoint
CREATE INDEX waypoints_by_sync_state ON waypoints (sync_state);
--> statement-breakpoint
CREATE TABLE tombstones (
  record_type TEXT NOT NULL,
  id TEXT NOT NULL,
  updated_at INTEGER NOT NULL,
  sync_state TEXT NOT NULL,
  rejection_code TEXT,
  PRIMARY KEY (record_type, id)
);
--> statement-breakpoint
CREATE INDEX tombstones_by_sync_state ON tombstones (sync_state);
--> statement-breakpoint
CREATE TABLE sync_cursors (name TEXT PRIMARY KEY NOT NULL, cursor TEXT NOT NULL);
