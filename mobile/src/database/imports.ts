/** Inserts an import's records in one transaction, and remembers them so that it can be undone. */
import { count, desc, eq } from 'drizzle-orm';

import type { ImportedRecords, KnownRecords } from '@/domain/import/records';
import { processInBatches, type ReportProgress, scaleProgress } from '@/domain/progress';

import { upsertRows } from './bulkWrites';
import { deleteCatches, insertCatches } from './catchWrites';
import type { Database } from './database';
import type { RecordCounts } from './recordCounts';
import { catches, importedRecords, imports, waypoints } from './schema';
import { deleteWaypoints, insertWaypoints } from './waypoints';
import type { WriteContext } from './writeContext';

const BATCH_SIZE = 250;

/** The counts are of the records that are still in the log. */
export interface ImportSummary extends RecordCounts {
  id: string;
  sourceName: string;
  importedAt: number;
}

export function listKnownRecords(database: Database): Promise<KnownRecords> {
  return database.read(async (queries) => {
    const catchRows = await queries.select({ id: catches.id }).from(catches);
    const { id, name, lat, lon } = waypoints;
    return {
      catchIds: new Set(catchRows.map((row) => row.id)),
      waypoints: await queries.select({ id, name, lat, lon }).from(waypoints),
    };
  });
}

/** `records` must not be in the log yet. A rejection of `reportProgress` rolls everything back. */
export function insertImport(
  { database, clock, random }: WriteContext,
  sourceName: string,
  records: ImportedRecords,
  reportProgress: ReportProgress,
): Promise<ImportSummary> {
  const header = { id: random.createUuid(), sourceName, importedAt: clock.now() };
  const version = {
    updatedAt: header.importedAt,
    syncState: 'local',
    rejectionCode: null,
  } as const;
  const catchCount = records.catches.length;
  const waypointCount = records.waypoints.length;
  const catchShare = catchCount / (catchCount + waypointCount);

  return database.write(async (transaction) => {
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
    return deletedCatches.flatMap(({ photoKey }) => photoKey ?? []);
  });
}
