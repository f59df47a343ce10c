import { desc, eq, inArray, isNotNull, max, or, sql } from 'drizzle-orm';

import {
  type Catch,
  type CatchPin,
  type CatchSpecies,
  getTextKey,
  MIN_MEASURED_SIZE,
} from '@/domain/catch/catch';
import { findPersonalBests } from '@/domain/statistics/personalBests';

import type { Database } from './database';
import { catches } from './schema';

export const NEWEST_FIRST = [desc(catches.caughtAt), desc(catches.id)];

export async function getCatch(database: Database, id: string): Promise<Catch | null> {
  const [record] = await database.read((queries) =>
    queries.select().from(catches).where(eq(catches.id, id)),
  );
  return record ?? null;
}

export async function getLatestCatch(database: Database): Promise<Catch | null> {
  const [record] = await database.read((queries) =>
    queries
      .select()
      .from(catches)
      .orderBy(...NEWEST_FIRST)
      .limit(1),
  );
  return record ?? null;
}

/** Newest first; at most 32,766 `ids`, which is SQLite's limit on parameters. */
export function listCatchesByIds(database: Database, ids: string[]): Promise<Catch[]> {
  return database.read((queries) =>
    queries
      .select()
      .from(catches)
      .where(inArray(catches.id, ids))
      .orderBy(...NEWEST_FIRST),
  );
}

export function countCatches(database: Database, speciesId?: string): Promise<number> {
  const filter = speciesId === undefined ? undefined : eq(catches.speciesId, speciesId);
  return database.read((queries) => queries.$count(catches, filter));
}

/** Newest first. */
export function listCatchesBySpecies(
  database: Database,
  speciesId: string,
  limit: number,
): Promise<Catch[]> {
  return database.read((queries) =>
    queries
      .select()
      .from(catches)
      .where(eq(catches.speciesId, speciesId))
      .orderBy(...NEWEST_FIRST)
      .limit(limit),
  );
}

/** Newest first. */
export function listCatchPins(database: Database): Promise<CatchPin[]> {
  return database.read((queries) =>
    queries
      .select({ id: catches.id, lat: catches.lat, lon: catches.lon })
      .from(catches)
      .orderBy(...NEWEST_FIRST),
  );
}

/**
 * The catches that can hold a personal best: for each spelling of a species, the heaviest and the
 * longest unweighed one. Both come from `catches_by_species_size`, so the log is not read whole.
 */
function listBestCandidates(database: Database): Promise<Catch[]> {
  const isOfSpelling = sql`species_id IS spelling.species_id AND species_text IS spelling.species_text`;
  const rowIds = sql`
    WITH spelling AS (SELECT DISTINCT species_id, species_text FROM catches)
    SELECT (
      SELECT rowid FROM catches WHERE ${isOfSpelling}
      ORDER BY coalesce(weight_kg, 0) DESC, coalesce(length_cm, 0) DESC, caught_at LIMIT 1
    ) FROM spelling
    UNION
    SELECT (
      SELECT rowid FROM catches
      WHERE ${isOfSpelling} AND coalesce(weight_kg, 0) < ${MIN_MEASURED_SIZE.weightKg}
      ORDER BY coalesce(length_cm, 0) DESC, caught_at LIMIT 1
    ) FROM spelling`;
  return database.read((queries) =>
    queries
      .select()
      .from(catches)
      .where(sql`rowid IN (${rowIds})`),
  );
}

/** Largest first. */
export async function listPersonalBests(database: Database): Promise<Catch[]> {
  return findPersonalBests(await listBestCandidates(database));
}

/** Most recent first; a chosen other name is its own entry, and an unidentified fish is none. */
export function listRecentSpecies(database: Database, limit: number): Promise<CatchSpecies[]> {
  const { speciesId, speciesText, caughtAt } = catches;
  return database.read((queries) =>
    queries
      .select({ speciesId, speciesText })
      .from(catches)
      .where(or(isNotNull(speciesId), isNotNull(speciesText)))
      .groupBy(speciesId, speciesText)
      .orderBy(desc(max(caughtAt)))
      .limit(limit),
  );
}

/** Most recent first, each in its latest spelling. */
export async function listRecentBaits(database: Database): Promise<string[]> {
  const rows = await database.read((queries) =>
    queries
      .select({ bait: sql<string>`${catches.bait}` })
      .from(catches)
      .where(isNotNull(catches.bait))
      .groupBy(catches.bait)
      .orderBy(desc(max(catches.caughtAt))),
  );
  const baitsByKey = new Map<string, string>();
  for (const { bait } of rows) {
    if (!baitsByKey.has(getTextKey(bait))) baitsByKey.set(getTextKey(bait), bait);
  }
  return [...baitsByKey.values()];
}
