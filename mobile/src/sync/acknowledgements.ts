/** Records the server's answer to a batch. A row that was edited meanwhile stays unsynced. */
import { and, eq, inArray, isNull } from 'drizzle-orm';

import { upsertRows } from '@/database/bulkWrites';
import type { Queries } from '@/database/database';
import { catches, snapshots, tombstones, waypoints } from '@/database/schema';
import { getSnapshotRank, isSameSnapshotKey, type Snapshot } from '@/domain/catch/snapshot';
import { acknowledgeFields, type FieldVersions } from '@/domain/syncStatus';
import type { Schemas } from '@/services/api/client';

import type { Changes, Tombstone } from './changes';

type Rejection = Schemas['Rejection'];
type RejectionCodes = Map<string, Rejection['code']>;

function applyOutcome<Row extends FieldVersions>(
  row: Row,
  sent: FieldVersions,
  rejectionCode: Rejection['code'] | undefined,
): Row {
  if (rejectionCode === undefined) return acknowledgeFields(row, sent);
  // The edit has beaten a deletion, and the server needs the other fields to restore the record.
  if (rejectionCode === 'record_incomplete' && sent.syncState === 'dirty')
    return { ...row, syncState: 'local' };
  const wasEditedAgain = Object.keys(row.fieldEditedAt).length > 0;
  return wasEditedAgain ? row : { ...row, rejectionCode };
}

async function acknowledgeRecords(
  transaction: Queries,
  table: typeof catches | typeof waypoints,
  sentRows: (FieldVersions & { id: string })[],
  codesById: RejectionCodes,
): Promise<void> {
  if (sentRows.length === 0) return;
  const sentRowsById = new Map(sentRows.map((row) => [row.id, row]));
  const rows = await transaction
    .select()
    .from(table)
    .where(inArray(table.id, [...sentRowsById.keys()]));
  await upsertRows(
    transaction,
    table,
    rows.map((row) => applyOutcome(row, sentRowsById.get(row.id)!, codesById.get(row.id))),
  );
}

async function acknowledgeSnapshots(
  transaction: Queries,
  sentRows: Snapshot[],
  codesById: RejectionCodes,
): Promise<void> {
  if (sentRows.length === 0) return;
  const sentRowsById = new Map(sentRows.map((row) => [row.catchId, row]));
  const rows = await transaction
    .select()
    .from(snapshots)
    .where(inArray(snapshots.catchId, [...sentRowsById.keys()]));
  const unchangedRows = rows.filter((row) => {
    const sent = sentRowsById.get(row.catchId)!;
    return isSameSnapshotKey(row, sent) && getSnapshotRank(row) === getSnapshotRank(sent);
  });
  await upsertRows(
    transaction,
    snapshots,
    unchangedRows.map((row): Snapshot => {
      const rejectionCode = codesById.get(row.catchId);
      return rejectionCode ? { ...row, rejectionCode } : { ...row, syncState: 'synced' };
    }),
  );
}

async function acknowledgeTombstones(transaction: Queries, sentRows: Tombstone[]): Promise<void> {
  for (const recordType of new Set(sentRows.map((row) => row.recordType))) {
    const ids = sentRows.filter((row) => row.recordType === recordType).map(({ id }) => id);
    await transaction
      .update(tombstones)
      .set({ syncState: 'synced' })
      .where(
        and(
          eq(tombstones.recordType, recordType),
          inArray(tombstones.id, ids),
          isNull(tombstones.editedAt),
        ),
      );
  }
}

export async function acknowledgeBatch(
  transaction: Queries,
  batch: Changes,
  rejections: Rejection[],
): Promise<void> {
  const getCodes = (kind: Rejection['kind']): RejectionCodes =>
    new Map(rejections.filter((item) => item.kind === kind).map(({ id, code }) => [id, code]));
  await acknowledgeRecords(transaction, catches, batch.catches, getCodes('catch'));
  await acknowledgeRecords(transaction, waypoints, batch.waypoints, getCodes('waypoint'));
  await acknowledgeSnapshots(transaction, batch.snapshots, getCodes('snapshot'));
  await acknowledgeTombstones(transaction, batch.tombstones);

  // The server deleted the snapshot together with the catch that is now being restored.
  const restoredIds = rejections
    .filter(({ kind, code }) => kind === 'catch' && code === 'record_incomplete')
    .map(({ id }) => id);
  if (restoredIds.length > 0)
    await transaction
      .update(snapshots)
      .set({ syncState: 'local', rejectionCode: null })
      .where(inArray(snapshots.catchId, restoredIds));
}
