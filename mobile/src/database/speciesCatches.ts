import { and, count, desc, eq, gt, max } from 'drizzle-orm';

import type { Catch } from '@/domain/catch/catch';
import type { Coordinates } from '@/domain/geo/geo';

import { countCatches, listCatchesBySpecies } from './catchQueries';
import type { Database } from './database';
import { catches } from './schema';

const RECENT_CATCH_COUNT = 2;

export interface SpeciesCatches {
  totalCount: number;
  /** Newest first. */
  recentCatches: Catch[];
  /** Null when no catch has a length above zero. */
  bestLengthCm: number | null;
}

export async function getSpeciesCatches(
  database: Database,
  speciesId: string,
): Promise<SpeciesCatches> {
  const [totalCount, recentCatches, [{ bestLengthCm }]] = await Promise.all([
    countCatches(database, speciesId),
    listCatchesBySpecies(database, speciesId, RECENT_CATCH_COUNT),
    database.read((queries) =>
      queries
        .select({ bestLengthCm: max(catches.lengthCm) })
        .from(catches)
        .where(and(eq(catches.speciesId, speciesId), gt(catches.lengthCm, 0))),
    ),
  ]);
  return { totalCount, recentCatches, bestLengthCm };
}

export interface CatchHistory {
  /** The library species in the log, most often caught first. */
  speciesIds: string[];
  latestPosition: Coordinates | null;
}

export function getCatchHistory(database: Database): Promise<CatchHistory> {
  return database.read(async (queries) => {
    const speciesRows = await queries
      .select({ speciesId: catches.speciesId })
      .from(catches)
      .groupBy(catches.speciesId)
      .orderBy(desc(count()));
    const [latestPosition = null] = await queries
      .select({ lat: catches.lat, lon: catches.lon })
      .from(catches)
      .orderBy(desc(catches.caughtAt))
      .limit(1);
    return { speciesIds: speciesRows.flatMap(({ speciesId }) => speciesId ?? []), latestPosition };
  });
}
