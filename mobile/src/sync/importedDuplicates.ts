/**
 * An import derives its ids from the file, so a guest or an offline phone can import a record that
 * the account already has. Pushing that copy would replace the account's edits and photo, and
 * undoing the import would delete the account's record.
 */
import { and, eq, inArray } from 'drizzle-orm';

import { upsertRows } from '@/database/bulkWrites';
import type { Queries } from '@/database/database';
import { catches, importedRecords, waypoints } from '@/database/schema';

import type { CatchRow, WaypointRow } from './changes';

/** `prepareBatch` gives a row its versions before its first push. */
function isNeverPushed({ fieldUpdatedAt }: CatchRow | WaypointRow): boolean {
  return Object.keys(fieldUpdatedAt).length === 0;
}

/** Leaves unsent only the edits since the import, and the photo, which the server may lack. */
function discardImportedValues<Row extends CatchRow | WaypointRow>(row: Row): Row {
  const hasPhoto = 'photoKey' in row && row.photoKey !== null;
  const unsentFields = [...new Set([...row.unsentFields, ...(hasPhoto ? ['photoKey'] : [])])];
  return { ...row, unsentFields, syncState: unsentFields.length > 0 ? 'dirty' : 'synced' };
}

/** Removes the never-pushed copies of `pulledIds` from their imports, so that the pull applies. */
export async function detachImportedDuplicates(
  transaction: Queries,
  table: typeof catches | typeof waypoints,
  pulledIds: string[],
): Promise<void> {
  const linkColumn = table === catches ? importedRecords.catchId : importedRecords.waypointId;
  const importedIds = transaction
    .select({ id: linkColumn })
    .from(importedRecords)
    .where(inArray(linkColumn, pulledIds));
  const importedRows = await transaction
    .select()
    .from(table)
    .where(and(inArray(table.id, importedIds), eq(table.syncState, 'local')));
  const duplicates = importedRows.filter(isNeverPushed);
  if (duplicates.length === 0) return;
  const duplicateIds = duplicates.map(({ id }) => id);
  await upsertRows(transaction, table, duplicates.map(discardImportedValues));
  await transaction.delete(importedRecords).where(inArray(linkColumn, duplicateIds));
}
