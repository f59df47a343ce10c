import { ne } from 'drizzle-orm';

import type { Database } from './database';
import { catches, tombstones, waypoints } from './schema';

export interface RecordCounts {
  catchCount: number;
  waypointCount: number;
}

export function countRecords(database: Database): Promise<RecordCounts> {
  return database.read(async (queries) => ({
    catchCount: await queries.$count(catches),
    waypointCount: await queries.$count(waypoints),
  }));
}

/** Catches, waypoints and deletions that the server has not acknowledged. */
export function countUnsyncedChanges(database: Database): Promise<number> {
  return database.read(
    async (queries) =>
      (await queries.$count(catches, ne(catches.syncState, 'synced'))) +
      (await queries.$count(waypoints, ne(waypoints.syncState, 'synced'))) +
      (await queries.$count(tombstones)),
  );
}
