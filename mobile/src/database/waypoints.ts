import { desc, eq } from 'drizzle-orm';

import { AppError } from '@/domain/errors';
import type { Waypoint, WaypointFields } from '@/domain/map/waypoint';
import { getNextUpdatedAt, getSyncStatusAfterEdit } from '@/domain/syncStatus';

import type { Database } from './database';
import { waypoints } from './schema';
import { saveTombstone } from './tombstones';
import type { WriteContext } from './writeContext';

/** Newest first. */
export function listWaypoints(database: Database): Promise<Waypoint[]> {
  return database.read((queries) =>
    queries.select().from(waypoints).orderBy(desc(waypoints.createdAt)),
  );
}

export async function createWaypoint(
  { database, clock, random }: WriteContext,
  fields: WaypointFields,
): Promise<Waypoint> {
  const now = clock.now();
  const waypoint: Waypoint = {
    ...fields,
    id: random.createUuid(),
    createdAt: now,
    updatedAt: now,
    syncState: 'local',
    rejectionCode: null,
  };
  await database.write((transaction) => transaction.insert(waypoints).values(waypoint));
  return waypoint;
}

export function updateWaypoint(
  { database, clock }: WriteContext,
  id: string,
  changes: Partial<WaypointFields>,
): Promise<void> {
  return database.write(async (transaction) => {
    const [previous] = await transaction.select().from(waypoints).where(eq(waypoints.id, id));
    if (!previous) throw new AppError('waypoint_deleted');
    const updatedAt = getNextUpdatedAt(previous.updatedAt, clock.now());
    await transaction
      .update(waypoints)
      .set({ ...changes, ...getSyncStatusAfterEdit(previous), updatedAt })
      .where(eq(waypoints.id, id));
  });
}

export function deleteWaypoint({ database, clock }: WriteContext, id: string): Promise<void> {
  return database.write(async (transaction) => {
    const [deleted] = await transaction.delete(waypoints).where(eq(waypoints.id, id)).returning();
    if (!deleted) return;
    const updatedAt = getNextUpdatedAt(deleted.updatedAt, clock.now());
    await saveTombstone(transaction, { recordType: 'waypoint', id, updatedAt });
  });
}
