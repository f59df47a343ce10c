import { sql } from 'drizzle-orm';

import type { PressureTrend } from '@/domain/catch/snapshot';
import type { CatchStatisticsRow } from '@/domain/statistics/statistics';

import type { Database } from './database';
import { catches, snapshots } from './schema';

type FactValues = [
  string | null,
  string | null,
  string | null,
  number,
  string,
  PressureTrend | null,
];

/** Newest first. The rows leave SQLite as one JSON text, not as one call for each value. */
export async function listCatchFacts(database: Database): Promise<CatchStatisticsRow[]> {
  const { id, speciesId, speciesText, bait, caughtAt, timeZone } = catches;
  const [[json]] = await database.read((queries) =>
    queries.values<[string]>(sql`
      SELECT json_group_array(json_array(${speciesId}, ${speciesText}, ${bait}, ${caughtAt}, ${timeZone}, ${snapshots.pressureTrend}))
      FROM ${catches} LEFT JOIN ${snapshots} ON ${snapshots.catchId} = ${id}`),
  );
  const rows: FactValues[] = JSON.parse(json);
  return rows
    .map((row) => ({
      speciesId: row[0],
      speciesText: row[1],
      bait: row[2],
      caughtAt: row[3],
      timeZone: row[4],
      pressureTrend: row[5],
    }))
    .sort((first, second) => second.caughtAt - first.caughtAt);
}
