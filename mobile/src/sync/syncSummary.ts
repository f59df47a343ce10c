import { and, count, eq, exists, isNotNull, max, not } from 'drizzle-orm';

import type { Database, Queries } from '@/database/database';
import { catches, photoUploads, tombstones, waypoints } from '@/database/schema';

import { isUnsynced } from './outbox';

export interface SyncSummary {
  /** Catches, waypoints and deletions of which the server lacks the row or the photo. */
  unsyncedCount: number;
  /** The server's reason for refusing one of them. */
  rejectionCode: string | null;
}

export const SYNC_SUMMARY_TABLES = [catches, waypoints, tombstones, photoUploads];

async function summarizeRows(queries: Queries): Promise<SyncSummary> {
  const summary: SyncSummary = { unsyncedCount: 0, rejectionCode: null };
  for (const table of [catches, waypoints, tombstones]) {
    summary.unsyncedCount += await queries.$count(table, isUnsynced(table));
    const [rejected] = await queries
      .select({ code: table.rejectionCode })
      .from(table)
      .where(and(isUnsynced(table), isNotNull(table.rejectionCode)))
      .limit(1);
    summary.rejectionCode ??= rejected?.code ?? null;
  }
  return summary;
}

/** Covers the photos of synced catches, so that no catch is counted twice. */
async function summarizeUploads(queries: Queries): Promise<SyncSummary> {
  // With a join instead, SQLite scans every catch even when no upload is queued.
  const syncedCatch = queries
    .select({ id: catches.id })
    .from(catches)
    .where(and(eq(catches.photoKey, photoUploads.photoKey), not(isUnsynced(catches))));
  const [summary] = await queries
    .select({ unsyncedCount: count(), rejectionCode: max(photoUploads.rejectionCode) })
    .from(photoUploads)
    .where(exists(syncedCatch));
  return summary;
}

export function getSyncSummary(database: Database): Promise<SyncSummary> {
  return database.read(async (queries) => {
    const rows = await summarizeRows(queries);
    const uploads = await summarizeUploads(queries);
    return {
      unsyncedCount: rows.unsyncedCount + uploads.unsyncedCount,
      rejectionCode: rows.rejectionCode ?? uploads.rejectionCode,
    };
  });
}
