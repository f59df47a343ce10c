import { and, eq, inArray } from 'drizzle-orm';

import { FIELDS_BY_RECORD_TYPE, type FieldVersions, type RecordType } from '@/domain/syncStatus';

import { splitIntoBatches, upsertRows } from './bulkWrites';
import type { Queries } from './database';
import { tombstones } from './schema';

/** Written for unsent rows too: the server may hold a row whose acknowledgement was lost. */
export function saveTombstones(
  transaction: Queries,
  recordType: RecordType,
  deletedRows: (FieldVersions & { id: string; seenPhotoKeys?: string[] })[],
  now: number,
): Promise<void> {
  return upsertRows(
    transaction,
    tombstones,
    deletedRows.map(({ id, fieldUpdatedAt, seenPhotoKeys }) => ({
      recordType,
      id,
      seenPhotoKeys,
      updatedAt: Math.max(0, ...Object.values(fieldUpdatedAt).map((time) => time ?? 0)),
      editedAt: now,
      syncState: 'local' as const,
    })),
  );
}

/** For `records` that are inserted again. Returns them with versions that follow their deletion. */
export async function removeTombstones<Row extends { id: string; updatedAt: number }>(
  transaction: Queries,
  recordType: RecordType,
  records: Row[],
): Promise<Row[]> {
  const deletionTimesById = new Map<string, number>();
  for (const ids of splitIntoBatches(records.map(({ id }) => id))) {
    const removed = await transaction
      .delete(tombstones)
      .where(and(eq(tombstones.recordType, recordType), inArray(tombstones.id, ids)))
      .returning();
    for (const { id, updatedAt } of removed) deletionTimesById.set(id, updatedAt);
  }
  const fields = Object.keys(FIELDS_BY_RECORD_TYPE[recordType]);
  const createFieldTimes = (time: number) =>
    Object.fromEntries(fields.map((field) => [field, time]));
  return records.map((record) => {
    const deletedAt = deletionTimesById.get(record.id);
    if (deletedAt === undefined) return record;
    return {
      ...record,
      fieldUpdatedAt: createFieldTimes(deletedAt),
      fieldEditedAt: createFieldTimes(record.updatedAt),
    };
  });
}
