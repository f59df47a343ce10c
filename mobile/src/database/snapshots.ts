import { and, desc, eq, gte, inArray, ne, or } from 'drizzle-orm';

import {
  applyFetchedWeather,
  isSameSnapshotKey,
  needsFetch,
  type Snapshot,
  type SnapshotKey,
  type SnapshotWeather,
} from '@/domain/catch/snapshot';

import { upsertRows } from './bulkWrites';
import type { Database } from './database';
import { SNAPSHOT_NEEDS_FETCH, snapshots } from './schema';

export interface FetchedWeather {
  requested: SnapshotKey & Pick<Snapshot, 'catchId'>;
  weather: SnapshotWeather;
}

export async function getSnapshot(database: Database, catchId: string): Promise<Snapshot | null> {
  const [snapshot] = await database.read((queries) =>
    queries.select().from(snapshots).where(eq(snapshots.catchId, catchId)),
  );
  return snapshot ?? null;
}

/** The pending and stale snapshots, newest catch first. Omits synced ones before `minSyncedTime`. */
export function listSnapshotsToFetch(
  database: Database,
  limit: number,
  minSyncedTime?: number,
): Promise<Snapshot[]> {
  const isInRange =
    minSyncedTime === undefined
      ? undefined
      : or(ne(snapshots.syncState, 'synced'), gte(snapshots.caughtAt, minSyncedTime));
  return database.read((queries) =>
    queries
      .select()
      .from(snapshots)
      .where(and(SNAPSHOT_NEEDS_FETCH, isInRange))
      .orderBy(desc(snapshots.caughtAt))
      .limit(limit),
  );
}

/** Discards the weather of a catch whose time or position has changed since it was requested. */
export function fillSnapshots(database: Database, results: FetchedWeather[]): Promise<void> {
  const resultsById = new Map(results.map((result) => [result.requested.catchId, result]));
  return database.write(async (transaction) => {
    const storedRows = await transaction
      .select()
      .from(snapshots)
      .where(inArray(snapshots.catchId, [...resultsById.keys()]));
    const filledRows = storedRows.flatMap((stored) => {
      const result = resultsById.get(stored.catchId);
      return result && needsFetch(stored) && isSameSnapshotKey(stored, result.requested)
        ? [applyFetchedWeather(stored, result.weather)]
        : [];
    });
    await upsertRows(transaction, snapshots, filledRows);
  });
}
