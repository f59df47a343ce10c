import type { Database } from './database';
import { catches, waypoints } from './schema';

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
