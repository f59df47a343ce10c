import { and, isNotNull, not } from 'drizzle-orm';

import type { Database } from '@/database/database';
import { catches, tombstones, waypoints } from '@/database/schema';

import { isUnsynced } from './outbox';
import { HAS_UNSENT_PHOTO } from './photoQueue';

export interface SyncSummary {
  /** Catches, waypoints and deletions of which the server lacks the row or the photo. */
  unsyncedCount: number;
  /** The server's reason for refusing one of them. */
  rejectionCode: string | null;
}

export function getSyncSummary(database: Database): Promise<SyncSummary> {
  const backlogs = [
    { table: catches, filter: isUnsynced(catches) },
    { table: catches, filter: and(HAS_UNSENT_PHOTO, not(isUnsynced(catches))) },
    { table: waypoints, filter: isUnsynced(waypoints) },
    { table: tombstones, filter: isUnsynced(tombstones) },
  ];
  return database.read(async (queries) => {
    const summary: SyncSummary = { unsyncedCount: 0, rejectionCode: null };
    for (const { table, filter } of backlogs) {
      summary.unsyncedCount += await queries.$count(table, filter);
      const [rejected] = await queries
        .select({ code: table.rejectionCode })
        .from(table)
        .where(and(filter, isNotNull(table.rejectionCode)))
        .limit(1);
      summary.rejectionCode ??= rejected?.code ?? null;
    }
    return summary;
  });
}
