/** What this phone has not sent yet, and the bookkeeping once the server has answered. */
import { and, eq, getTableColumns, inArray, isNull, or, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Queries } from '@/database/database';
import { catches, snapshots, syncCursors, tombstones, waypoints } from '@/database/schema';

import type { Changes, Rejection } from './changes';

/** The server's limit for each kind of record in one request. */
const BATCH_SIZE = 250;
const CURSOR_NAME = 'logbook';
/** Rejections that can pass without an edit, by time, a raised limit or a later push. */
const TRANSIENT_REJECTION_CODES = ['caught_in_future', 'record_limit_reached', 'snapshot_mismatch'];

const SYNCED_TABLES = [catches, snapshots, waypoints, tombstones];
type SyncedTable = (typeof SYNCED_TABLES)[number];

export function isUnsynced(table: SyncedTable): SQL {
  // Unlike `!= 'synced'`, this uses the index on sync_state.
  return inArray(table.syncState, ['local', 'dirty']);
}

function isSendable(table: SyncedTable): SQL | undefined {
  return and(isUnsynced(table), isNull(table.rejectionCode));
}

export async function getCursor(queries: Queries): Promise<number> {
  const [row] = await queries.select().from(syncCursors).where(eq(syncCursors.name, CURSOR_NAME));
  return Number(row?.cursor ?? 0);
}

export async function saveCursor(transaction: Queries, cursor: number): Promise<void> {
  const row = { name: CURSOR_NAME, cursor: String(cursor) };
  await transaction
    .insert(syncCursors)
    .values(row)
    .onConflictDoUpdate({ target: syncCursors.name, set: row });
}

export async function getNextBatch(queries: Queries): Promise<Changes> {
  const catchRows = await queries
    .select()
    .from(catches)
    .where(isSendable(catches))
    .limit(BATCH_SIZE);
  // The server refuses a snapshot that arrives before its catch.
  const isCatchSent = or(
    eq(catches.syncState, 'synced'),
    inArray(
      catches.id,
      catchRows.map(({ id }) => id),
    ),
  );
  return {
    catches: catchRows,
    snapshots: await queries
      .select(getTableColumns(snapshots))
      .from(snapshots)
      // A cross join fixes SQLite's loop order; otherwise it walks every synced catch.
      .crossJoin(catches)
      .where(and(isSendable(snapshots), eq(catches.id, snapshots.catchId), isCatchSent))
      .limit(BATCH_SIZE),
    waypoints: await queries
      .select()
      .from(waypoints)
      .where(isSendable(waypoints))
      .limit(BATCH_SIZE),
    tombstones: await queries
      .select()
      .from(tombstones)
      .where(isSendable(tombstones))
      .limit(BATCH_SIZE),
  };
}

/** Matches the rows whose `columns` still equal one of `versions`. */
function hasVersion(columns: SQLiteColumn[], versions: (string | number)[][]): SQL {
  return sql`(${sql.join(columns, sql`, `)}) IN (SELECT * FROM (VALUES ${sql.join(
    versions.map((version) => sql`${version}`),
    sql`, `,
  )}))`;
}

/** `versions` hold the values of `versionColumns`, of which the first is the id. */
async function markSentRows(
  transaction: Queries,
  table: SyncedTable,
  versionColumns: SQLiteColumn[],
  versions: (string | number)[][],
  rejections: Rejection[],
): Promise<void> {
  const codesById = new Map(rejections.map(({ id, code }) => [id, code]));
  const acceptedVersions = [];
  for (const version of versions) {
    const rejectionCode = codesById.get(String(version[0]));
    if (rejectionCode === undefined) acceptedVersions.push(version);
    else
      await transaction
        .update(table)
        .set({ rejectionCode })
        .where(hasVersion(versionColumns, [version]));
  }
  if (acceptedVersions.length === 0) return;
  await transaction
    .update(table)
    .set({ syncState: 'synced' })
    .where(hasVersion(versionColumns, acceptedVersions));
}

/** Only the version that was sent is marked: a row that changed meanwhile stays unsynced. */
export async function markBatchSent(
  transaction: Queries,
  batch: Changes,
  rejections: Rejection[],
): Promise<void> {
  const getRejections = (kind: Rejection['kind']) =>
    rejections.filter((item) => item.kind === kind);
  await markSentRows(
    transaction,
    catches,
    [catches.id, catches.updatedAt],
    batch.catches.map((row) => [row.id, row.updatedAt]),
    getRejections('catch'),
  );
  await markSentRows(
    transaction,
    waypoints,
    [waypoints.id, waypoints.updatedAt],
    batch.waypoints.map((row) => [row.id, row.updatedAt]),
    getRejections('waypoint'),
  );
  await markSentRows(
    transaction,
    snapshots,
    [snapshots.catchId, snapshots.caughtAt, snapshots.lat, snapshots.lon, snapshots.status],
    batch.snapshots.map((row) => [row.catchId, row.caughtAt, row.lat, row.lon, row.status]),
    getRejections('snapshot'),
  );
  await markSentRows(
    transaction,
    tombstones,
    [tombstones.id, tombstones.recordType, tombstones.updatedAt],
    batch.tombstones.map((row) => [row.id, row.recordType, row.updatedAt]),
    [],
  );
}

function hasTransientRejection(table: SyncedTable): SQL | undefined {
  return and(isUnsynced(table), inArray(table.rejectionCode, TRANSIENT_REJECTION_CODES));
}

export async function hasTransientRejections(queries: Queries): Promise<boolean> {
  for (const table of SYNCED_TABLES) {
    if ((await queries.$count(table, hasTransientRejection(table))) > 0) return true;
  }
  return false;
}

export async function clearTransientRejections(transaction: Queries): Promise<void> {
  for (const table of SYNCED_TABLES) {
    await transaction
      .update(table)
      .set({ rejectionCode: null })
      .where(hasTransientRejection(table));
  }
}

/** After the server was restored from a backup: everything is sent and pulled again. */
export async function resetSyncState(transaction: Queries): Promise<void> {
  for (const table of SYNCED_TABLES) await transaction.update(table).set({ syncState: 'dirty' });
  await saveCursor(transaction, 0);
}
