import type { Species } from './species';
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

/** Returns `index` with the caught species first, then the local ones, in their existing order. */
export function sortByRelevance(index: SpeciesIndex, context: RelevanceContext): SpeciesIndex {
  const rankedEntries = index.map((entry) => ({
    entry,
    relevanceRank: RELEVANCE_ORDER.indexOf(getRelevance(entry.species, context)),
    caughtRank: context.caughtIds.indexOf(entry.species.id),
  }));
  return rankedEntries
    .sort(
      (first, second) =>
        first.relevanceRank - second.relevanceRank || first.caughtRank - second.caughtRank,
    )
    .map(({ entry }) => entry);
}
