/** Instants are epoch milliseconds. After a change, run `npm run generate:migrations`. */
import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  primaryKey,
  real,
  type SQLiteTable,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

import type { Disposition, Privacy } from '@/domain/catch/catch';
import type {
  PressureTrend,
  SnapshotStatus,
  StaleValues,
  TideState,
} from '@/domain/catch/snapshot';
import type { FieldTimes, SyncState } from '@/domain/syncStatus';

const positionColumns = { lat: real('lat').notNull(), lon: real('lon').notNull() };

const syncColumns = {
  syncState: text('sync_state').$type<SyncState>().notNull(),
  rejectionCode: text('rejection_code'),
};

/** See `FieldVersions`. A row that is inserted as `local` needs none of them. */
const fieldVersionColumns = {
  fieldUpdatedAt: text('field_updated_at', { mode: 'json' })
    .$type<FieldTimes>()
    .notNull()
    .default({}),
  fieldEditedAt: text('field_edited_at', { mode: 'json' })
    .$type<FieldTimes>()
    .notNull()
    .default({}),
  unsentFields: text('unsent_fields', { mode: 'json' }).$type<string[]>().notNull().default([]),
};

export const catches = sqliteTable(
  'catches',
  {
    id: text('id').primaryKey(),
    speciesId: text('species_id'),
    speciesText: text('species_text'),
    photoKey: text('photo_key'),
    lengthCm: real('length_cm'),
    weightKg: real('weight_kg'),
    bait: text('bait'),
    ...positionColumns,
    caughtAt: integer('caught_at').notNull(),
    timeZone: text('time_zone').notNull(),
    notes: text('notes').notNull(),
    privacy: text('privacy').$type<Privacy>().notNull(),
    approximateLat: real('approximate_lat'),
    approximateLon: real('approximate_lon'),
    updatedAt: integer('updated_at').notNull(),
    ...syncColumns,
    ...fieldVersionColumns,
    disposition: text('disposition').$type<Disposition>(),
    /** The `photoKey` that this phone last pulled, by which the server detects a conflict. */
    basePhotoKey: text('base_photo_key'),
  },
  (table) => [
    // The log's order.
    index('catches_by_time').on(
      table.caughtAt,
      table.id,
      table.speciesId,
      table.speciesText,
      table.bait,
      table.timeZone,
    ),
    index('catches_by_species_size').on(
      table.speciesId,
      table.speciesText,
      sql`coalesce(weight_kg, 0) DESC`,
      sql`coalesce(length_cm, 0) DESC`,
      table.caughtAt,
    ),
    index('catches_by_bait').on(table.bait, table.caughtAt),
    index('catches_shifted_by_lat')
      .on(table.lat)
      .where(sql`approximate_lat IS NOT NULL`),
    index('catches_by_sync_state').on(table.syncState),
    index('catches_by_photo').on(table.photoKey),
  ],
);

export const SNAPSHOT_NEEDS_FETCH = sql`(status = 'pending' OR stale_values IS NOT NULL)`;

/** Every catch has one row, for its current time and position. Deleting the catch cascades. */
export const snapshots = sqliteTable(
  'snapshots',
  {
    catchId: text('catch_id')
      .primaryKey()
      .references(() => catches.id, { onDelete: 'cascade' }),
    caughtAt: integer('caught_at').notNull(),
    ...positionColumns,
    status: text('status').$type<SnapshotStatus>().notNull(),
    tempC: real('temp_c'),
    pressureMb: real('pressure_mb'),
    pressureTrend: text('pressure_trend').$type<PressureTrend>(),
    windKph: real('wind_kph'),
    windDir: text('wind_dir'),
    cloudPct: integer('cloud_pct'),
    tideState: text('tide_state').$type<TideState>(),
    fetchedAt: integer('fetched_at'),
    ...syncColumns,
    staleValues: text('stale_values').$type<StaleValues>(),
  },
  (table) => [
    index('snapshots_to_fetch').on(table.caughtAt).where(SNAPSHOT_NEEDS_FETCH),
    index('snapshots_by_sync_state').on(table.syncState),
  ],
);

export const waypoints = sqliteTable(
  'waypoints',
  {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    note: text('note').notNull(),
    ...positionColumns,
    createdAt: integer('created_at').notNull(),
    updatedAt: integer('updated_at').notNull(),
    ...syncColumns,
    ...fieldVersionColumns,
  },
  (table) => [index('waypoints_by_sync_state').on(table.syncState)],
);

/** This phone's deletions. A synced one stays, to be sent again if the server is restored. */
export const tombstones = sqliteTable(
  'tombstones',
  {
    recordType: text('record_type').$type<'catch' | 'waypoint'>().notNull(),
    id: text('id').notNull(),
    /** On the server's clock. Until the correction, the last version of the deleted record. */
    updatedAt: integer('updated_at').notNull(),
    ...syncColumns,
    /** The time of the deletion on this phone's clock; null once it has been corrected. */
    editedAt: integer('edited_at'),
    /** The catch's photos that this phone knew of. Null for a waypoint, and in version 1 rows. */
    seenPhotoKeys: text('seen_photo_keys', { mode: 'json' }).$type<string[]>(),
  },
  (table) => [
    primaryKey({ columns: [table.recordType, table.id] }),
    index('tombstones_by_sync_state').on(table.syncState),
  ],
);

/** The position of the last pull in the server's change log. */
export const syncCursors = sqliteTable('sync_cursors', {
  name: text('name').primaryKey(),
  cursor: text('cursor').notNull(),
  /** The `PULL_FORMAT_VERSION` of the release that stored the rows up to `cursor`. */
  formatVersion: integer('format_version').notNull().default(1),
  hasCompletedPull: integer('has_completed_pull', { mode: 'boolean' }).notNull().default(true),
});

/** The photos that this phone has and the server lacks. */
export const photoUploads = sqliteTable('photo_uploads', {
  photoKey: text('photo_key').primaryKey(),
  rejectionCode: text('rejection_code'),
});

/** A copy of the server's list of photos that lost a conflict. The catch may have been deleted. */
export const lostPhotos = sqliteTable('lost_photos', {
  photoKey: text('photo_key').primaryKey(),
  catchId: text('catch_id').notNull(),
  expiresAt: integer('expires_at').notNull(),
  isDismissed: integer('is_dismissed', { mode: 'boolean' }).notNull().default(false),
});

/** The imports made on this phone. They do not sync: only this phone can undo them. */
export const imports = sqliteTable('imports', {
  id: text('id').primaryKey(),
  sourceName: text('source_name').notNull(),
  importedAt: integer('imported_at').notNull(),
});

/** Links an import to one catch or one waypoint that it added, until that record is deleted. */
export const importedRecords = sqliteTable('imported_records', {
  importId: text('import_id')
    .notNull()
    .references(() => imports.id, { onDelete: 'cascade' }),
  catchId: text('catch_id')
    .unique()
    .references(() => catches.id, { onDelete: 'cascade' }),
  waypointId: text('waypoint_id')
    .unique()
    .references(() => waypoints.id, { onDelete: 'cascade' }),
});

/** The sync engine's own state. */
export const SYNC_TABLES: SQLiteTable[] = [syncCursors, photoUploads, lostPhotos];

export const TABLES: SQLiteTable[] = [
  snapshots,
  catches,
  waypoints,
  tombstones,
  importedRecords,
  imports,
  ...SYNC_TABLES,
];
