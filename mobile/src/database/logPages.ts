import { and, between, or, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { type Catch, getTextKey } from '@/domain/catch/catch';
import { getMonthIndex } from '@/domain/catch/catchTime';
import { getSpecies } from '@/domain/species/speciesLibrary';
import { DAY_MS } from '@/domain/time/dateTime';

import { NEWEST_FIRST } from './catchQueries';
import type { Database, Queries } from './database';
import { catches } from './schema';

export const LOG_PAGE_SIZE = 30;

/** The last catch of the previous page. */
export type LogCursor = Pick<Catch, 'caughtAt' | 'id'>;

export interface LogPage {
  catches: Catch[];
  /** By month index, for the months on this page: all their matches, on this page or not. */
  monthCounts: Record<number, number>;
  nextCursor: LogCursor | null;
}

async function listDistinctValues(queries: Queries, column: SQLiteColumn): Promise<string[]> {
  const rows = await queries.values<[string]>(
    sql`SELECT DISTINCT ${column} FROM ${catches} WHERE ${column} IS NOT NULL`,
  );
  return rows.map(([value]) => value);
}

/** One JSON parameter, because the count of `values` has no bound. Undefined for no values. */
function isOneOf(column: SQLiteColumn, values: string[]): SQL | undefined {
  if (values.length === 0) return undefined;
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/** Another name counts only as the whole query, or "bass" would find red drum ("channel bass"). */
function isSpeciesMatch(speciesId: string, wordKey: string, queryKey: string): boolean {
  const species = getSpecies(speciesId);
  if (!species) return false;
  return (
    [species.commonName, species.scientificName].some((name) =>
      getTextKey(name).includes(wordKey),
    ) || species.otherNames.some((name) => getTextKey(name) === queryKey)
  );
}

/**
 * Every word must occur in the species or the bait. SQLite folds only ASCII case and does not
 * hold the library's names, so the words are matched here, against each column's distinct values.
 */
async function buildSearchFilter(queries: Queries, query: string): Promise<SQL | undefined> {
  const queryKey = getTextKey(query);
  if (queryKey === '') return undefined;
  const speciesIds = await listDistinctValues(queries, catches.speciesId);
  const speciesTexts = await listDistinctValues(queries, catches.speciesText);
  const baits = await listDistinctValues(queries, catches.bait);
  const wordFilters = query
    .trim()
    .split(/\s+/)
    .map(getTextKey)
    .map((wordKey) => {
      const containsWord = (text: string) => getTextKey(text).includes(wordKey);
      const matchingIds = speciesIds.filter((id) => isSpeciesMatch(id, wordKey, queryKey));
      return or(
        isOneOf(catches.speciesId, matchingIds),
        isOneOf(catches.speciesText, speciesTexts.filter(containsWord)),
        isOneOf(catches.bait, baits.filter(containsWord)),
      );
    });
  if (wordFilters.includes(undefined)) return sql`FALSE`;
  // The unary plus makes SQLite walk `catches_by_time` in order, in place of sorting every match.
  return sql`+(${and(...wordFilters)})`;
}

async function countByMonth(
  queries: Queries,
  monthIndexes: number[],
  filter: SQL | undefined,
): Promise<LogPage['monthCounts']> {
  if (monthIndexes.length === 0) return {};
  const counts = Object.fromEntries(monthIndexes.map((monthIndex) => [monthIndex, 0]));
  // A month starts within a day of its UTC start in every zone.
  const start = Date.UTC(1970, Math.min(...monthIndexes) - 1970 * 12) - DAY_MS;
  const end = Date.UTC(1970, Math.max(...monthIndexes) + 1 - 1970 * 12) + DAY_MS;
  const times = await queries
    .select({ caughtAt: catches.caughtAt, timeZone: catches.timeZone })
    .from(catches)
    .where(and(between(catches.caughtAt, start, end), filter));
  for (const monthIndex of times.map(getMonthIndex)) {
    if (monthIndex in counts) counts[monthIndex] += 1;
  }
  return counts;
}

/** The catches after `cursor` that match `query`, newest first. A blank `query` matches all. */
export function getLogPage(
  database: Database,
  query: string,
  cursor: LogCursor | null,
): Promise<LogPage> {
  return database.read(async (queries) => {
    const filter = await buildSearchFilter(queries, query);
    const isAfterCursor = cursor
      ? sql`(${catches.caughtAt}, ${catches.id}) < (${cursor.caughtAt}, ${cursor.id})`
      : undefined;
    const rows = await queries
      .select()
      .from(catches)
      .where(and(isAfterCursor, filter))
      .orderBy(...NEWEST_FIRST)
      .limit(LOG_PAGE_SIZE);
    const lastRow: Catch | undefined = rows[LOG_PAGE_SIZE - 1];
    return {
      catches: rows,
      monthCounts: await countByMonth(queries, rows.map(getMonthIndex), filter),
      nextCursor: lastRow ? { caughtAt: lastRow.caughtAt, id: lastRow.id } : null,
    };
  });
}
