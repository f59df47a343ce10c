/** The tables as `migrations.ts` creates them. Instants are epoch milliseconds. */
import { integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Privacy } from '@/domain/catch/catch';
import type { PressureTrend, SnapshotStatus, TideState } from '@/domain/catch/snapshot';
import type { SyncState } from '@/domain/syncStatus';

const positionColumns = { lat: real('lat').notNull(), lon: real('lon').notNull() };

const syncColumns = {
  syncState: text('sync_state').$type<SyncState>().notNull(),
  rejectionCode: text('rejection_code'),
};

export const catches = sqliteTable('catches', {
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
  uploadedPhotoKey: text('uploaded_photo_key'),
  updatedAt: integer('updated_at').notNull(),
  ...syncColumns,
});

/** Every catch has one row, for its current time and position. Deleting the catch cascades. */
export const snapshots = sqliteTable('snapshots', {
  catchId: text('catch_id').primaryKey(),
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
});

export const waypoints = sqliteTable('waypoints', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  note: text('note').notNull(),
  ...positionColumns,
  createdAt: integer('created_at').notNull(),
  updatedAt: integer('updated_at').notNull(),
  ...syncColumns,
});

/** This phone's deletions. A synced one stays, to be sent again if the server is restored. */
export const tombstones = sqliteTable(
  'tombstones',
  {
    recordType: text('record_type').$type<'catch' | 'waypoint'>().notNull(),
    id: text('id').notNull(),
    updatedAt: integer('updated_at').notNull(),
    ...syncColumns,
  },
  (table) => [primaryKey({ columns: [table.recordType, table.id] })],
);

/** The position of the last pull in the server's change log. */
export const syncCursors = sqliteTable('sync_cursors', {
  name: text('name').primaryKey(),
  cursor: text('cursor').notNull(),
});

export const TABLES = [snapshots, catches, waypoints, tombstones, syncCursors];
