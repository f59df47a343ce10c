/** Inserts an import's records in one transaction, and remembers them so that it can be undone. */
import { and, count, desc, eq, inArray } from 'drizzle-orm';

import {
  type ImportedRecords,
  type KnownRecords,
  removeKnownRecords,
} from '@/domain/import/records';
import { processInBatches, type ReportProgress, scaleProgress } from '@/domain/progress';
import { NEVER_PUSHED_VERSION } from '@/domain/syncStatus';

import { splitIntoBatches, upsertRows } from './bulkWrites';
import { deleteCatches, insertCatches } from './catchWrites';
import type { Database, Queries } from './database';
import type { RecordCounts } from './recordCounts';
import { catches, importedRecords, imports, syncCursors, tombstones, waypoints } from './schema';
import { deleteWaypoints, insertWaypoints } from './waypoints';
import type { WriteContext } from './writeContext';

const BATCH_SIZE = 250;

export interface ImportContent extends ImportedRecords {
  /** Names the import in the list of those that can be undone. */
  sourceName: string;
  /** When the backup was made, if the records come from one. */
  backupTime?: number;
}

/** The counts are of the records that are still in the log. */
export interface ImportSummary extends RecordCounts {
  id: string;
  sourceName: string;
  importedAt: number;
}

async function selectKnownRecords(queries: Queries): Promise<KnownRecords> {
  const catchRows = await queries.select({ id: catches.id }).from(catches);
  const { id, name, lat, lon } = waypoints;
  return {
    catchIds: new Set(catchRows.map((row) => row.id)),
    waypoints: await queries.select({ id, name, lat, lon }).from(waypoints),
  };
}

export function listKnownRecords(database: Database): Promise<KnownRecords> {
  return database.read(selectKnownRecords);
}

/**
 * A phone that has not pulled its account's log yet may lack records that were edited after the
 * backup was made. The backup's own time lets those edits win. Otherwise an absent record is new
 * or was deleted, and the current time lets it win over the deletion.
 */
async function chooseUpdatedAt(queries: Queries, now: number, backupTime = now): Promise<number> {
  const pullCount = await queries.$count(syncCursors, eq(syncCursors.hasCompletedPull, true));
  return pullCount > 0 ? now : Math.min(backupTime, now);
}

/** Leaves out known records. A rejection of `reportProgress` rolls everything back. */
export function insertImport(
  { database, clock, random }: WriteContext,
  content: ImportContent,
  reportProgress: ReportProgress,
): Promise<ImportSummary> {
  const header = {
    id: random.createUuid(),
    sourceName: content.sourceName,
    importedAt: clock.now(),
  };

  return database.write(async (transaction) => {
    // Checked inside the transaction, since sync can pull a record at any time before it.
    const records = removeKnownRecords(content, await selectKnownRecords(transaction));
    const updatedAt = await chooseUpdatedAt(transaction, header.importedAt, content.backupTime);
    const version = { updatedAt, syncState: 'local', rejectionCode: null } as const;
    const catchCount = records.catches.length;
    const waypointCount = records.waypoints.length;
    const catchShare = catchCount / (catchCount + waypointCount);
    await transaction.insert(imports).values(header);

    const reportCatchProgress = scaleProgress(reportProgress, 0, catchShare);
    await processInBatches(records.catches, BATCH_SIZE, reportCatchProgress, async (batch) => {
      const weatherById = new Map(batch.map(({ id, weather }) => [id, weather]));
      const rows = batch.map((record) => ({ ...record, ...version }));
      await insertCatches(transaction, rows, weatherById);
      const links = batch.map(({ id }) => ({ importId: header.id, catchId: id }));
      await upsertRows(transaction, importedRecords, links);
    });

    const reportWaypointProgress = scaleProgress(reportProgress, catchShare, 1);
    await processInBatches(records.waypoints, BATCH_SIZE, reportWaypointProgress, async (batch) => {
      const rows = batch.map((waypoint) => ({ ...waypoint, ...version }));
      await insertWaypoints(transaction, rows);
      const links = batch.map(({ id }) => ({ importId: header.id, waypointId: id }));
      await upsertRows(transaction, importedRecords, links);
    });
    return { ...header, catchCount, waypointCount };
  });
}

/** Newest first, without those whose records have all been deleted. */
export function listImports(database: Database): Promise<ImportSummary[]> {
  return database.read((queries) =>
    queries
      .select({
        id: imports.id,
        sourceName: imports.sourceName,
        importedAt: imports.importedAt,
        catchCount: count(importedRecords.catchId),
        waypointCount: count(importedRecords.waypointId),
      })
      .from(imports)
      .innerJoin(importedRecords, eq(importedRecords.importId, imports.id))
      .groupBy(imports.id)
      .orderBy(desc(imports.importedAt)),
  );
}

/** The server may hold these ids from another phone's import, which an undo must not delete. */
async function deleteNeverPushedTombstones(transaction: Queries, ids: string[]): Promise<void> {
  for (const batch of splitIntoBatches(ids))
    await transaction
      .delete(tombstones)
      .where(and(inArray(tombstones.id, batch), eq(tombstones.updatedAt, NEVER_PUSHED_VERSION)));
}

/** Resolves to the photo keys of the deleted catches. The caller deletes the photos. */
export function deleteImport({ database, clock }: WriteContext, id: string): Promise<string[]> {
  return database.write(async (transaction) => {
    const links = await transaction
      .select({ catchId: importedRecords.catchId, waypointId: importedRecords.waypointId })
      .from(importedRecords)
      .where(eq(importedRecords.importId, id));
    await transaction.delete(imports).where(eq(imports.id, id));
    const catchIds = links.flatMap(({ catchId }) => catchId ?? []);
    const waypointIds = links.flatMap(({ waypointId }) => waypointId ?? []);
    await deleteWaypoints(transaction, waypointIds, clock.now());
    const deletedCatches = await deleteCatches(transaction, catchIds, clock.now());
    await deleteNeverPushedTombstones(transaction, [...catchIds, ...waypointIds]);
    return deletedCatches.flatMap(({ photoKey }) => photoKey ?? []);
  });
}
