import { desc, eq, inArray } from 'drizzle-orm';

import { AppError } from '@/domain/errors';
import type { Waypoint, WaypointFields } from '@/domain/map/waypoint';
import { listChangedFields, recordEdit, WAYPOINT_FIELDS } from '@/domain/syncStatus';

import { splitIntoBatches, upsertRows } from './bulkWrites';
import type { Database, Queries } from './database';
import { waypoints } from './schema';
import { removeTombstones, saveTombstones } from './tombstones';
import type { WriteContext } from './writeContext';

/** Newest first. */
export function listWaypoints(database: Database): Promise<Waypoint[]> {
  return database.read((queries) =>
    queries.select().from(waypoints).orderBy(desc(waypoints.createdAt)),
  );
}

/** `syncState` of each of `records` must be `local`, and `updatedAt` the current time. */
export async function insertWaypoints(transaction: Queries, records: Waypoint[]): Promise<void> {
  const rows = await removeTombstones(transaction, 'waypoint', records);
  await upsertRows(transaction, waypoints, rows);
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
  await database.write((transaction) => insertWaypoints(transaction, [waypoint]));
  return waypoint;
}

/** Only the values that differ count as edited. */
export function updateWaypoint(
  { database, clock }: WriteContext,
  id: string,
  changes: Partial<WaypointFields>,
): Promise<void> {
  return database.write(async (transaction) => {
    const [previous] = await transaction.select().from(waypoints).where(eq(waypoints.id, id));
    if (!previous) throw new AppError('waypoint_deleted');
    const record = { ...previous, ...changes };
    const editedFields = listChangedFields(WAYPOINT_FIELDS, previous, record);
    if (editedFields.length === 0) return;
    await transaction
      .update(waypoints)
      .set(recordEdit(record, editedFields, clock.now()))
      .where(eq(waypoints.id, id));
  });
}

export async function deleteWaypoints(
  transaction: Queries,
  ids: string[],
  now: number,
): Promise<void> {
  for (const batch of splitIntoBatches(ids)) {
    const deleted = await transaction
      .delete(waypoints)
      .where(inArray(waypoints.id, batch))
      .returning();
    await saveTombstones(transaction, 'waypoint', deleted, now);
  }
}

export function deleteWaypoint({ database, clock }: WriteContext, id: string): Promise<void> {
  return database.write((transaction) => deleteWaypoints(transaction, [id], clock.now()));
}
