import { count, desc } from 'drizzle-orm';

import type { Catch } from '@/domain/catch/catch';

import { countCatches, listCatchesBySpecies } from './catchQueries';
import type { Database } from './database';
import { catches } from './schema';

const RECENT_CATCH_COUNT = 2;

export interface SpeciesCatches {
  totalCount: number;
  /** Newest first. */
  recentCatches: Catch[];
}

export async function getSpeciesCatches(
  database: Database,
  speciesId: string,
): Promise<SpeciesCatches> {
  const [totalCount, recentCatches] = await Promise.all([
    countCatches(database, speciesId),
    listCatchesBySpecies(database, speciesId, RECENT_CATCH_COUNT),
  ]);
  return { totalCount, recentCatches };
}

/** Returns the ids of the library species in the log, most often caught first. */
export async function listCaughtSpeciesIds(database: Database): Promise<string[]> {
  const rows = await database.read((queries) =>
    queries
      .select({ speciesId: catches.speciesId })
      .from(catches)
      .groupBy(catches.speciesId)
      .orderBy(desc(count())),
  );
  return rows.flatMap(({ speciesId }) => speciesId ?? []);
}
