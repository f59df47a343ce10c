import { and, eq, gte, lt } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Catch } from '@/domain/catch/catch';
import type { CatchStatisticsRow } from '@/domain/statistics/annotatedCatch';
import { getStartOfDay } from '@/domain/time/dateTime';

import { NEWEST_FIRST } from './catchQueries';
import type { Database } from './database';
import { catches, snapshots } from './schema';

export const MIN_LOG_PAGE_SIZE = 30;

export interface LogPage {
  /** Newest first. */
  catches: Catch[];
  /** The `before` of the next page; null on the last one. */
  nextCursor: number | null;
}

/**
 * The newest catches whose `caughtAt` is less than `before`. A page ends at the start of a day, so
 * that the summary of its last day is complete.
 */
export function getLogPage(database: Database, before: number | null): Promise<LogPage> {
  const isBeforeCursor = before === null ? undefined : lt(catches.caughtAt, before);
  return database.read(async (queries) => {
    const [lastRow] = await queries
      .select({ caughtAt: catches.caughtAt, timeZone: catches.timeZone })
      .from(catches)
      .where(isBeforeCursor)
      .orderBy(...NEWEST_FIRST)
      .limit(1)
      .offset(MIN_LOG_PAGE_SIZE - 1);
    const start = lastRow ? getStartOfDay(lastRow.caughtAt, lastRow.timeZone) : null;
    const rows = await queries
      .select()
      .from(catches)
      .where(and(isBeforeCursor, start === null ? undefined : gte(catches.caughtAt, start)))
      .orderBy(...NEWEST_FIRST);
    return { catches: rows, nextCursor: start };
  });
}

const STATISTICS_COLUMNS = {
  id: catches.id,
  speciesId: catches.speciesId,
  speciesText: catches.speciesText,
  photoKey: catches.photoKey,
  lengthCm: catches.lengthCm,
  weightKg: catches.weightKg,
  bait: catches.bait,
  lat: catches.lat,
  lon: catches.lon,
  caughtAt: catches.caughtAt,
  timeZone: catches.timeZone,
  notes: catches.notes,
  disposition: catches.disposition,
  rejectionCode: catches.rejectionCode,
  pressureTrend: snapshots.pressureTrend,
  tideState: snapshots.tideState,
  windKph: snapshots.windKph,
  windDir: snapshots.windDir,
} satisfies Record<keyof CatchStatisticsRow, SQLiteColumn>;

/** Every catch with its weather, newest first. */
export async function listStatisticsRows(database: Database): Promise<CatchStatisticsRow[]> {
  // These columns need no decoding, and drizzle's row mapper takes twice as long as the query.
  const valueRows = await database.read((queries) =>
    queries.values(
      queries
        .select(STATISTICS_COLUMNS)
        .from(catches)
        .leftJoin(snapshots, eq(snapshots.catchId, catches.id)),
    ),
  );
  const names = Object.keys(STATISTICS_COLUMNS);
  return valueRows
    .map((values) => {
      const row: Record<string, unknown> = {};
      names.forEach((name, index) => (row[name] = values[index]));
      return row as unknown as CatchStatisticsRow;
    })
    .sort((first, second) => second.caughtAt - first.caughtAt);
}
