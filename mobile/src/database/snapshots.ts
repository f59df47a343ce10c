import { and, desc, eq } from 'drizzle-orm';

import type { Catch } from '@/domain/catch/catch';
import {
  PENDING_WEATHER,
  type Snapshot,
  type SnapshotKey,
  type SnapshotWeather,
} from '@/domain/catch/snapshot';

import type { Database, Queries } from './database';
import { snapshots } from './schema';

export async function getSnapshot(database: Database, catchId: string): Promise<Snapshot | null> {
  const [snapshot] = await database.read((queries) =>
    queries.select().from(snapshots).where(eq(snapshots.catchId, catchId)),
  );
  return snapshot ?? null;
}

/** Newest catch first. */
export function listPendingSnapshots(database: Database, limit: number): Promise<Snapshot[]> {
  return database.read((queries) =>
    queries
      .select()
      .from(snapshots)
      .where(eq(snapshots.status, 'pending'))
      .orderBy(desc(snapshots.caughtAt))
      .limit(limit),
  );
}

/** Replaces the snapshot of a catch with a pending one for its time and position. */
export async function resetSnapshot(
  transaction: Queries,
  { id, caughtAt, lat, lon }: Pick<Catch, 'id' | 'caughtAt' | 'lat' | 'lon'>,
): Promise<void> {
  const snapshot: Snapshot = {
    ...PENDING_WEATHER,
    catchId: id,
    caughtAt,
    lat,
    lon,
    syncState: 'local',
    rejectionCode: null,
  };
  await transaction
    .insert(snapshots)
    .values(snapshot)
    .onConflictDoUpdate({ target: snapshots.catchId, set: snapshot });
}

/** Discards `weather` if the catch's time or position has changed since `requested` was read. */
export async function fillSnapshot(
  database: Database,
  requested: SnapshotKey & Pick<Snapshot, 'catchId'>,
  weather: SnapshotWeather,
): Promise<void> {
  await database.write((transaction) =>
    transaction
      .update(snapshots)
      .set({ ...weather, syncState: 'dirty', rejectionCode: null })
      .where(
        and(
          eq(snapshots.catchId, requested.catchId),
          eq(snapshots.status, 'pending'),
          eq(snapshots.caughtAt, requested.caughtAt),
          eq(snapshots.lat, requested.lat),
          eq(snapshots.lon, requested.lon),
        ),
      ),
  );
}
