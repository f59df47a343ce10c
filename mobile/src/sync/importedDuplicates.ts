/**
 * An import derives its ids from the file, so a guest or an offline phone can import a record that
 * the account already has or has deleted. Pushing that copy would replace the account's edits and
 * photo or restore the record, and undoing the import would delete the account's record.
 */
import { and, eq, inArray } from 'drizzle-orm';

import { upsertRows } from '@/database/bulkWrites';
import type { Queries } from '@/database/database';
import { catches, importedRecords, waypoints } from '@/database/schema';
import { NEVER_PUSHED_VERSION } from '@/domain/syncStatus';

import type { CatchRow, WaypointRow } from './changes';

type RecordTable = typeof catches | typeof waypoints;
type RecordRow = CatchRow | WaypointRow;

/** `prepareBatch` gives a row its versions before its first push. */
function isNeverPushed({ fieldUpdatedAt }: RecordRow): boolean {
  return Object.values(fieldUpdatedAt).every((version) => version === NEVER_PUSHED_VERSION);
}

function getLinkColumn(table: RecordTable) {
  return table === catches ? importedRecords.catchId : importedRecords.waypointId;
}

/** The rows among `ids` that an import added and that were never pushed. */
async function listDuplicates(
  queries: Queries,
  table: RecordTable,
  ids: string[],
): Promise<RecordRow[]> {
  const linkColumn = getLinkColumn(table);
  const importedIds = queries
    .select({ id: linkColumn })
    .from(importedRecords)
    .where(inArray(linkColumn, ids));
  const importedRows = await queries
    .select()
    .from(table)
    .where(and(inArray(table.id, importedIds), eq(table.syncState, 'local')));
  return importedRows.filter(isNeverPushed);
}

/**
 * Leaves unsent only the edits since the import, and the photo, which the server may lack. The
 * edits follow the creation of `pulled`, which may be a later import on another phone.
 */
function discardImportedValues(row: RecordRow, pulled: RecordRow): RecordRow {
  const creationVersion = Math.min(
    ...Object.values(pulled.fieldUpdatedAt).map((time) => time ?? 0),
  );
  const hasPhoto = 'photoKey' in row && row.photoKey !== null;
  const unsentFields = [...new Set([...row.unsentFields, ...(hasPhoto ? ['photoKey'] : [])])];
  return {
    ...row,
    fieldUpdatedAt: Object.fromEntries(row.unsentFields.map((field) => [field, creationVersion])),
    unsentFields,
    syncState: unsentFields.length > 0 ? 'dirty' : 'synced',
  };
}

/** Removes the never-pushed copies of `pulledRows` from their imports, so that the pull applies. */
export async function detachImportedDuplicates(
  transaction: Queries,
  table: RecordTable,
  pulledRows: RecordRow[],
): Promise<void> {
  const pulledRowsById = new Map(pulledRows.map((row) => [row.id, row]));
  const duplicates = await listDuplicates(transaction, table, [...pulledRowsById.keys()]);
  if (duplicates.length === 0) return;
  await upsertRows(
    transaction,
    table,
    duplicates.map((row) => discardImportedValues(row, pulledRowsById.get(row.id)!)),
  );
  const duplicateIds = duplicates.map(({ id }) => id);
  await transaction.delete(importedRecords).where(inArray(getLinkColumn(table), duplicateIds));
}

/** Marks the unedited, never-pushed copies of `deletedIds` synced, so that the deletion applies. */
export async function markDeletedDuplicatesSynced(
  transaction: Queries,
  table: RecordTable,
  deletedIds: string[],
): Promise<void> {
  if (deletedIds.length === 0) return;
  const duplicates = await listDuplicates(transaction, table, deletedIds);
  const uneditedRows = duplicates.filter(({ unsentFields }) => unsentFields.length === 0);
  await upsertRows(
    transaction,
    table,
    uneditedRows.map((row): RecordRow => ({ ...row, syncState: 'synced' })),
  );
}
