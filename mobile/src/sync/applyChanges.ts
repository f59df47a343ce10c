/**
 * Stores what the server returned. A row with an unsent change is skipped without comparing times:
 * if that change loses when it is pushed, the server returns the winner again.
 */
import { and, eq, getTableColumns, inArray, type SQL, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Queries } from '@/database/database';
import { catches, snapshots, tombstones, waypoints } from '@/database/schema';
import { isSameSubject, PENDING_WEATHER, type Snapshot } from '@/domain/catch/snapshot';

import type { CatchChange, Changes, SnapshotChange, Tombstone } from './changes';

const SYNCED = { syncState: 'synced', rejectionCode: null } as const;

/** The `set` of an upsert that overwrites every column. */
function getInsertedValues(table: SQLiteTable): Record<string, SQL> {
  return Object.fromEntries(
    Object.entries(getTableColumns(table)).map(([key, column]) => [
      key,
      sql`excluded.${sql.identifier(column.name)}`,
    ]),
  );
}

/** Omits the rows with an unsent deletion. A row outdates its synced tombstone, which is removed. */
async function resolveDeletions<Row extends { id: string }>(
  transaction: Queries,
  recordType: Tombstone['recordType'],
  rows: Row[],
): Promise<Row[]> {
  if (rows.length === 0) return rows;
  const ids = rows.map(({ id }) => id);
  const isForRows = and(eq(tombstones.recordType, recordType), inArray(tombstones.id, ids));
  await transaction.delete(tombstones).where(and(isForRows, eq(tombstones.syncState, 'synced')));
  const deletions = await transaction
    .select({ id: tombstones.id })
    .from(tombstones)
    .where(isForRows);
  const deletedIds = new Set(deletions.map(({ id }) => id));
  return rows.filter(({ id }) => !deletedIds.has(id));
}

/** Resolves to the keys of the photos that were replaced. */
async function applyCatches(
  transaction: Queries,
  changes: CatchChange[],
): Promise<(string | null)[]> {
  if (changes.length === 0) return [];
  const { id, syncState, photoKey, uploadedPhotoKey } = catches;
  const localRows = await transaction
    .select({ id, syncState, photoKey, uploadedPhotoKey })
    .from(catches)
    .where(
      inArray(
        id,
        changes.map((change) => change.id),
      ),
    );
  const localRowsById = new Map(localRows.map((row) => [row.id, row]));

  const rows = [];
  const replacedPhotoKeys = [];
  for (const change of changes) {
    const local = localRowsById.get(change.id);
    if (local && local.syncState !== 'synced') continue;
    const hasSamePhoto = local?.photoKey === change.photoKey;
    if (local && !hasSamePhoto) replacedPhotoKeys.push(local.photoKey);
    // A photo that is new to this phone is the other phone's to upload.
    rows.push({
      ...change,
      ...SYNCED,
      uploadedPhotoKey: hasSamePhoto ? local.uploadedPhotoKey : change.photoKey,
    });
  }
  if (rows.length > 0) {
    await transaction
      .insert(catches)
      .values(rows)
      .onConflictDoUpdate({ target: id, set: getInsertedValues(catches) });
  }
  return replacedPhotoKeys;
}

/** Leaves each of `catchIds` with a snapshot for its current time and position. */
async function applySnapshots(
  transaction: Queries,
  changes: SnapshotChange[],
  catchIds: string[],
): Promise<void> {
  const changesById = new Map(changes.map((change) => [change.catchId, change]));
  const affectedIds = [...new Set([...catchIds, ...changesById.keys()])];
  if (affectedIds.length === 0) return;
  const subjects = await transaction
    .select({ catchId: catches.id, caughtAt: catches.caughtAt, lat: catches.lat, lon: catches.lon })
    .from(catches)
    .where(inArray(catches.id, affectedIds));
  const localRows = await transaction
    .select()
    .from(snapshots)
    .where(inArray(snapshots.catchId, affectedIds));
  const localRowsById = new Map(localRows.map((row) => [row.catchId, row]));

  const rows = subjects.flatMap((subject): Snapshot[] => {
    const local = localRowsById.get(subject.catchId);
    const change = changesById.get(subject.catchId);
    const isLocalCurrent = local !== undefined && isSameSubject(local, subject);
    const hasUnsentWeather =
      isLocalCurrent && local.syncState !== 'synced' && local.status !== 'pending';
    if (change && isSameSubject(change, subject) && !hasUnsentWeather)
      return [{ ...change, ...SYNCED }];
    if (isLocalCurrent) return [];
    return [{ ...PENDING_WEATHER, ...subject, syncState: 'local', rejectionCode: null }];
  });
  if (rows.length === 0) return;
  await transaction
    .insert(snapshots)
    .values(rows)
    .onConflictDoUpdate({ target: snapshots.catchId, set: getInsertedValues(snapshots) });
}

async function applyWaypoints(transaction: Queries, changes: Changes['waypoints']): Promise<void> {
  if (changes.length === 0) return;
  await transaction
    .insert(waypoints)
    .values(changes.map((change) => ({ ...change, ...SYNCED })))
    .onConflictDoUpdate({
      target: waypoints.id,
      set: getInsertedValues(waypoints),
      setWhere: eq(waypoints.syncState, 'synced'),
    });
}

/** Resolves to the photo keys of the deleted catches. */
async function applyTombstones(
  transaction: Queries,
  changes: Tombstone[],
): Promise<(string | null)[]> {
  if (changes.length === 0) return [];
  function isDeleted(
    table: typeof catches | typeof waypoints,
    recordType: Tombstone['recordType'],
  ) {
    const ids = changes.filter((change) => change.recordType === recordType).map(({ id }) => id);
    return and(inArray(table.id, ids), eq(table.syncState, 'synced'));
  }
  await transaction.delete(waypoints).where(isDeleted(waypoints, 'waypoint'));
  const deleted = await transaction
    .delete(catches)
    .where(isDeleted(catches, 'catch'))
    .returning({ photoKey: catches.photoKey });
  return deleted.map(({ photoKey }) => photoKey);
}

/** Resolves to the keys of the photos that no catch uses any more. */
export async function applyChanges(transaction: Queries, changes: Changes): Promise<string[]> {
  const catchChanges = await resolveDeletions(transaction, 'catch', changes.catches);
  const replacedPhotoKeys = await applyCatches(transaction, catchChanges);
  await applySnapshots(
    transaction,
    changes.snapshots,
    catchChanges.map(({ id }) => id),
  );
  await applyWaypoints(
    transaction,
    await resolveDeletions(transaction, 'waypoint', changes.waypoints),
  );
  const deletedPhotoKeys = await applyTombstones(transaction, changes.tombstones);
  return [...replacedPhotoKeys, ...deletedPhotoKeys].filter((key) => key !== null);
}
