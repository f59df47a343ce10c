import type { Species } from './species';
import { getRegionalRanks } from './speciesPopularity';
import type { SpeciesIndex } from './speciesSearch';

/** Most relevant first. */
const RELEVANCE_ORDER = ['caught', 'local', 'other'] as const;

export type Relevance = (typeof RELEVANCE_ORDER)[number];

export interface RelevanceContext {
  /** The species in the log, most often caught first. */
  caughtIds: string[];
  /** The regions at the user's position; empty when it is unknown. */
  localRegions: string[];
}

export function getRelevance(species: Species, context: RelevanceContext): Relevance {
  if (context.caughtIds.includes(species.id)) return 'caught';
  const isLocal = species.regions.some((region) => context.localRegions.includes(region));
  return isLocal ? 'local' : 'other';
}

/**
 * Returns `index` with the caught species first, then the local ones, led by the regions' most
 * common catches. Equals keep their order.
 */
export function sortByRelevance(index: SpeciesIndex, context: RelevanceContext): SpeciesIndex {
  const regionalRanks = getRegionalRanks(context.localRegions);
  const rankedEntries = index.map((entry) => ({
    entry,
    relevanceRank: RELEVANCE_ORDER.indexOf(getRelevance(entry.species, context)),
    caughtRank: context.caughtIds.indexOf(entry.species.id),
    regionalRank: regionalRanks.get(entry.species.id) ?? index.length,
  }));
  return rankedEntries
    .sort(
      (first, second) =>
        first.relevanceRank - second.relevanceRank ||
        first.caughtRank - second.caughtRank ||
        first.regionalRank - second.regionalRank,
    )
    .map(({ entry }) => entry);
}
