import { inArray } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { splitIntoBatches } from '@/database/bulkWrites';
import { type Database, getOwnerDatabase, type Queries } from '@/database/database';
import { catches, importedRecords, imports, snapshots, waypoints } from '@/database/schema';
import { GUEST_OWNER_ID } from '@/stores/sessionStore';

import { deletePhoto, getPhotoPath } from '../catchPhotos';
import type { Services } from '../types';
import { transferSourceId } from './accountStorage';
import { deleteOwnerData } from './ownerData';

/** Bounds the parameters of one statement, and the photos that exist twice at one time. */
const BATCH_SIZE = 100;

interface Transfer {
  services: Pick<Services, 'files'>;
  sourceId: string;
  targetId: string;
  source: Database;
  target: Database;
}

function markUnsent<Row>(row: Row) {
  return { ...row, syncState: 'local', rejectionCode: null } as const;
}

async function copyPhoto({ services: { files }, sourceId, targetId }: Transfer, photoKey: string) {
  const sourcePath = getPhotoPath(sourceId, photoKey);
  // An interrupted transfer may have moved it already.
  if (!files.hasFile(sourcePath)) return;
  await files.writeBytes(getPhotoPath(targetId, photoKey), await files.readBytes(sourcePath));
}

/** The links by which an import of these catches or waypoints can be undone. */
function readImportLinks(source: Database, idColumn: SQLiteColumn, ids: string[]) {
  return source.read((queries) =>
    queries.select().from(importedRecords).where(inArray(idColumn, ids)),
  );
}

/** Unlike `values`, accepts an empty list. */
async function insertMissingRows<Table extends SQLiteTable>(
  transaction: Queries,
  table: Table,
  rows: SQLiteInsertValue<Table>[],
): Promise<void> {
  if (rows.length > 0) await transaction.insert(table).values(rows).onConflictDoNothing();
}

/** Call it before the rows are inserted. An import must not claim a record that the target had. */
async function omitKnownLinks(
  transaction: Queries,
  table: typeof catches | typeof waypoints,
  links: (typeof importedRecords.$inferSelect)[],
) {
  const getRecordId = (link: (typeof links)[number]) => link.catchId ?? link.waypointId ?? '';
  const knownRows = await transaction
    .select({ id: table.id })
    .from(table)
    .where(inArray(table.id, links.map(getRecordId)));
  const knownIds = new Set(knownRows.map(({ id }) => id));
  return links.filter((link) => !knownIds.has(getRecordId(link)));
}

async function moveCatches(transfer: Transfer, rows: (typeof catches.$inferSelect)[]) {
  const { services, sourceId, source, target } = transfer;
  const ids = rows.map((row) => row.id);
  const photoKeys = rows.flatMap((row) => row.photoKey ?? []);
  const snapshotRows = await source.read((queries) =>
    queries.select().from(snapshots).where(inArray(snapshots.catchId, ids)),
  );
  const importLinks = await readImportLinks(source, importedRecords.catchId, ids);
  for (const photoKey of photoKeys) await copyPhoto(transfer, photoKey);
  await target.write(async (transaction) => {
    const newLinks = await omitKnownLinks(transaction, catches, importLinks);
    await insertMissingRows(transaction, catches, rows.map(markUnsent));
    await insertMissingRows(transaction, snapshots, snapshotRows.map(markUnsent));
    await insertMissingRows(transaction, importedRecords, newLinks);
  });
  for (const photoKey of photoKeys) await deletePhoto(services, sourceId, photoKey);
  await source.write((transaction) => transaction.delete(catches).where(inArray(catches.id, ids)));
}

async function moveWaypoints(
  { source, target }: Transfer,
  rows: (typeof waypoints.$inferSelect)[],
) {
  const ids = rows.map((row) => row.id);
  const importLinks = await readImportLinks(source, importedRecords.waypointId, ids);
  await target.write(async (transaction) => {
    const newLinks = await omitKnownLinks(transaction, waypoints, importLinks);
    await insertMissingRows(transaction, waypoints, rows.map(markUnsent));
    await insertMissingRows(transaction, importedRecords, newLinks);
  });
  await source.write((transaction) =>
    transaction.delete(waypoints).where(inArray(waypoints.id, ids)),
  );
}

/**
 * Moves the records of the owner in `transferSourceId`, if any, to `targetId`. Every step can be
 * repeated and deletes only what the target already holds, so an interruption loses nothing.
 */
export async function runPendingTransfer(
  services: Pick<Services, 'files' | 'openDatabase'>,
  targetId: string,
): Promise<void> {
  const sourceId = await transferSourceId.read(targetId);
  if (!sourceId) return;
  const source = await getOwnerDatabase(services.openDatabase, sourceId);
  const target = await getOwnerDatabase(services.openDatabase, targetId);
  const transfer = { services, sourceId, targetId, source, target };
  const catchRows = await source.read((queries) => queries.select().from(catches));
  const waypointRows = await source.read((queries) => queries.select().from(waypoints));
  const importRows = await source.read((queries) => queries.select().from(imports));
  const importIds = importRows.map((row) => row.id);
  await target.write((transaction) => insertMissingRows(transaction, imports, importRows));
  for (const batch of splitIntoBatches(catchRows, BATCH_SIZE)) await moveCatches(transfer, batch);
  for (const batch of splitIntoBatches(waypointRows, BATCH_SIZE))
    await moveWaypoints(transfer, batch);
  await source.write((transaction) =>
    transaction.delete(imports).where(inArray(imports.id, importIds)),
  );
  // Any other source is an account that no longer exists.
  if (sourceId !== GUEST_OWNER_ID) await deleteOwnerData(services, sourceId);
  await transferSourceId.remove(targetId);
}
