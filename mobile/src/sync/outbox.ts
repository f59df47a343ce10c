/** Selects what this phone has not sent yet. */
import { and, eq, exists, inArray, isNull, or, type SQL } from 'drizzle-orm';

import { upsertRows } from '@/database/bulkWrites';
import type { Queries } from '@/database/database';
import { catches, snapshots, tombstones, waypoints } from '@/database/schema';
import type { Snapshot } from '@/domain/catch/snapshot';
import {
  CATCH_FIELDS,
  correctEditTimes,
  getEditVersion,
  type ToServerTime,
  WAYPOINT_FIELDS,
} from '@/domain/syncStatus';

import type { Changes } from './changes';

/** The server's limit for each kind of record in one request. */
const BATCH_SIZE = 250;
/** Rejections that can end without an edit: with time, a raised limit or a later push. */
const TRANSIENT_REJECTION_CODES = ['caught_in_future', 'record_limit_reached', 'snapshot_mismatch'];

const SYNCED_TABLES = [catches, snapshots, waypoints, tombstones];
type SyncedTable = (typeof SYNCED_TABLES)[number];

export function isUnsynced(table: SyncedTable): SQL {
  return inArray(table.syncState, ['local', 'dirty']);
}

function listSendableRows<Table extends SyncedTable>(
  queries: Queries,
  table: Table,
  filter?: SQL,
): Promise<Table['$inferSelect'][]> {
  return queries
    .select()
    .from(table as SyncedTable)
    .where(and(isUnsynced(table), isNull(table.rejectionCode), filter))
    .limit(BATCH_SIZE);
}

/** The server refuses a snapshot unless its catch is synced or among `batchCatchIds`. */
function listSendableSnapshots(queries: Queries, batchCatchIds: string[]): Promise<Snapshot[]> {
  const syncedCatch = queries
    .select({ id: catches.id })
    .from(catches)
    .where(and(eq(catches.id, snapshots.catchId), eq(catches.syncState, 'synced')));
  const isCatchSent = or(inArray(snapshots.catchId, batchCatchIds), exists(syncedCatch));
  return listSendableRows(queries, snapshots, isCatchSent);
}

/** Returns the next rows to push, and stores the versions that it gives to their edits. */
export async function prepareBatch(
  transaction: Queries,
  toServerTime: ToServerTime,
): Promise<Changes> {
  const catchRows = (await listSendableRows(transaction, catches)).map((row) =>
    correctEditTimes(CATCH_FIELDS, row, toServerTime),
  );
  const waypointRows = (await listSendableRows(transaction, waypoints)).map((row) =>
    correctEditTimes(WAYPOINT_FIELDS, row, toServerTime),
  );
  const tombstoneRows = (await listSendableRows(transaction, tombstones)).map((row) =>
    row.editedAt === null
      ? row
      : {
          ...row,
          updatedAt: getEditVersion(toServerTime(row.editedAt), row.updatedAt),
          editedAt: null,
        },
  );
  await upsertRows(transaction, catches, catchRows);
  await upsertRows(transaction, waypoints, waypointRows);
  await upsertRows(transaction, tombstones, tombstoneRows);

  const catchIds = catchRows.map(({ id }) => id);
  return {
    catches: catchRows,
    snapshots: await listSendableSnapshots(transaction, catchIds),
    waypoints: waypointRows,
    tombstones: tombstoneRows,
  };
}

export async function clearTransientRejections(transaction: Queries): Promise<void> {
  for (const table of SYNCED_TABLES) {
    const isRejected = and(
      isUnsynced(table),
      inArray(table.rejectionCode, TRANSIENT_REJECTION_CODES),
    );
    // An update without matches would still refresh the live queries of `table`.
    if ((await transaction.$count(table, isRejected)) > 0)
      await transaction.update(table).set({ rejectionCode: null }).where(isRejected);
  }
}

/** For a server that was restored from a backup. The rows keep their versions. */
export async function markAllRowsUnsent(transaction: Queries): Promise<void> {
  for (const table of SYNCED_TABLES)
    await transaction.update(table).set({ syncState: 'local', rejectionCode: null });
}
