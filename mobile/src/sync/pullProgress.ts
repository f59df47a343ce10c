import { upsertRows } from '@/database/bulkWrites';
import type { Queries } from '@/database/database';
import { syncCursors } from '@/database/schema';

/** Increase it when the phone stores a new field, so that an upgraded phone pulls every row again. */
export const PULL_FORMAT_VERSION = 2;

export interface PullProgress {
  cursor: number;
  formatVersion: number;
  /** Whether a pull has ever reached the last page. */
  hasCompletedPull: boolean;
}

export async function getPullProgress(queries: Queries): Promise<PullProgress> {
  const [row] = await queries.select().from(syncCursors);
  return {
    cursor: Number(row?.cursor ?? 0),
    formatVersion: row?.formatVersion ?? PULL_FORMAT_VERSION,
    hasCompletedPull: row?.hasCompletedPull ?? false,
  };
}

export function savePullProgress(transaction: Queries, progress: PullProgress): Promise<void> {
  return upsertRows(transaction, syncCursors, [
    { ...progress, name: 'logbook', cursor: String(progress.cursor) },
  ]);
}

export async function restartPull(transaction: Queries): Promise<void> {
  const progress = await getPullProgress(transaction);
  await savePullProgress(transaction, {
    ...progress,
    cursor: 0,
    formatVersion: PULL_FORMAT_VERSION,
  });
}
