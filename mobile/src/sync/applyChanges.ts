/**
 * Stores a pulled page. A value with an unsent edit is skipped without comparing times: if that
 * edit loses when it is pushed, the server returns the winner again.
 */
import { and, eq, inArray } from 'drizzle-orm';

import { upsertRows } from '@/database/bulkWrites';
import type { Queries } from '@/database/database';
import { catches, snapshots, tombstones, waypoints } from '@/database/schema';
import {
  adaptSnapshot,
  getSnapshotRank,
  isSameSnapshotKey,
  type Snapshot,
} from '@/domain/catch/snapshot';
import {
  CATCH_FIELDS,
  listUnsentFields,
  mergePulledFields,
  type RecordType,
  WAYPOINT_FIELDS,
} from '@/domain/syncStatus';

import type { CatchRow, Changes, Tombstone, WaypointRow } from './changes';
import { detachImportedDuplicates, markDeletedDuplicatesSynced } from './importedDuplicates';

type PhotoKeys = (string | null)[];

function listIds(rows: { id: string }[]): string[] {
  return rows.map(({ id }) => id);
}

/** Omits the rows with an unsent deletion. A pulled row replaces its synced tombstone. */
async function omitDeletedRows<Row extends { id: string }>(
  transaction: Queries,
  recordType: RecordType,
  rows: Row[],
): Promise<Row[]> {
  if (rows.length === 0) return rows;
  const hasRowId = and(
    eq(tombstones.recordType, recordType),
    inArray(tombstones.id, listIds(rows)),
  );
  const deletions = await transaction.select().from(tombstones).where(hasRowId);
  if (deletions.length === 0) return rows;
  await transaction.delete(tombstones).where(and(hasRowId, eq(tombstones.syncState, 'synced')));
  const deletedIds = new Set(listIds(deletions.filter(({ syncState }) => syncState !== 'synced')));
  return rows.filter(({ id }) => !deletedIds.has(id));
}

function mergeCatch(local: CatchRow | undefined, pulled: CatchRow): CatchRow {
  const hasUnsentPhoto = local && listUnsentFields(CATCH_FIELDS, local).includes('photoKey');
  const { basePhotoKey } = hasUnsentPhoto ? local : pulled;
  return { ...mergePulledFields(CATCH_FIELDS, local, pulled), basePhotoKey };
}

function isSameRow(stored: CatchRow | undefined, merged: CatchRow): boolean {
  if (stored === undefined || stored.updatedAt !== merged.updatedAt) return false;
  const columns = Object.keys(stored) as (keyof CatchRow)[];
  return columns.every((key) => JSON.stringify(stored[key]) === JSON.stringify(merged[key]));
}

/** Resolves to the photo keys that the catches had before. */
async function applyCatches(transaction: Queries, pulledRows: CatchRow[]): Promise<PhotoKeys> {
  if (pulledRows.length === 0) return [];
  await detachImportedDuplicates(transaction, catches, pulledRows);
  const localRows = await transaction
    .select()
    .from(catches)
    .where(inArray(catches.id, listIds(pulledRows)));
  const localRowsById = new Map(localRows.map((row) => [row.id, row]));
  const mergedRows = pulledRows.map((pulled) => mergeCatch(localRowsById.get(pulled.id), pulled));
  // A pushed snapshot returns its catch, and writing that would repeat each live query of `catches`.
  const changedRows = mergedRows.filter((row) => !isSameRow(localRowsById.get(row.id), row));
  await upsertRows(transaction, catches, changedRows);
  return localRows.map(({ photoKey }) => photoKey);
}

async function applyWaypoints(transaction: Queries, pulledRows: WaypointRow[]): Promise<void> {
  if (pulledRows.length === 0) return;
  await detachImportedDuplicates(transaction, waypoints, pulledRows);
  const localRows = await transaction
    .select()
    .from(waypoints)
    .where(inArray(waypoints.id, listIds(pulledRows)));
  const localRowsById = new Map(localRows.map((row) => [row.id, row]));
  const mergedRows = pulledRows.map((pulled) =>
    mergePulledFields(WAYPOINT_FIELDS, localRowsById.get(pulled.id), pulled),
  );
  await upsertRows(transaction, waypoints, mergedRows);
}

/** Leaves each of `catchIds` with a snapshot for its current time and position. */
async function applySnapshots(
  transaction: Queries,
  pulledRows: Snapshot[],
  catchIds: string[],
): Promise<void> {
  const pulledRowsById = new Map(pulledRows.map((row) => [row.catchId, row]));
  const affectedIds = [...new Set([...catchIds, ...pulledRowsById.keys()])];
  if (affectedIds.length === 0) return;
  const { id, caughtAt, lat, lon } = catches;
  const affectedCatches = await transaction
    .select({ id, caughtAt, lat, lon })
    .from(catches)
    .where(inArray(id, affectedIds));
  const localRows = await transaction
    .select()
    .from(snapshots)
    .where(inArray(snapshots.catchId, affectedIds));
  const localRowsById = new Map(localRows.map((row) => [row.catchId, row]));

  const mergedRows = affectedCatches.map((record) => {
    const local = adaptSnapshot(localRowsById.get(record.id), record);
    const pulled = pulledRowsById.get(record.id);
    if (!pulled || !isSameSnapshotKey(pulled, record)) return local;
    const isLocalBetter =
      local.syncState !== 'synced' && getSnapshotRank(local) > getSnapshotRank(pulled);
    return isLocalBetter ? local : pulled;
  });
  await upsertRows(transaction, snapshots, mergedRows);
}

/** Resolves to the photo keys of the deleted catches. A row with an unsent edit stays. */
async function applyTombstones(transaction: Queries, deletions: Tombstone[]): Promise<PhotoKeys> {
  const catchIds = listIds(deletions.filter(({ recordType }) => recordType === 'catch'));
  const waypointIds = listIds(deletions.filter(({ recordType }) => recordType === 'waypoint'));
  await markDeletedDuplicatesSynced(transaction, catches, catchIds);
  await markDeletedDuplicatesSynced(transaction, waypoints, waypointIds);
  if (waypointIds.length > 0)
    await transaction
      .delete(waypoints)
      .where(and(inArray(waypoints.id, waypointIds), eq(waypoints.syncState, 'synced')));
  if (catchIds.length === 0) return [];
  const deletedRows = await transaction
    .delete(catches)
    .where(and(inArray(catches.id, catchIds), eq(catches.syncState, 'synced')))
    .returning({ photoKey: catches.photoKey });
  return deletedRows.map(({ photoKey }) => photoKey);
}

/** Resolves to the keys of the photos that may no longer be in use. */
export async function applyChanges(transaction: Queries, changes: Changes): Promise<string[]> {
  const catchRows = await omitDeletedRows(transaction, 'catch', changes.catches);
  const previousPhotoKeys = await applyCatches(transaction, catchRows);
  await applySnapshots(transaction, changes.snapshots, listIds(catchRows));
  const waypointRows = await omitDeletedRows(transaction, 'waypoint', changes.waypoints);
  await applyWaypoints(transaction, waypointRows);
  const deletedPhotoKeys = await applyTombstones(transaction, changes.tombstones);
  return [...previousPhotoKeys, ...deletedPhotoKeys].filter((key) => key !== null);
}
