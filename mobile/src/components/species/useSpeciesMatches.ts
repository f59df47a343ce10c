import { useMemo } from 'react';

import { catches } from '@/database/schema';
import { listCaughtSpeciesIds } from '@/database/speciesCatches';
import type { Coordinates } from '@/domain/geo/geo';
import type { Species } from '@/domain/species/species';
import { getSpeciesIndex } from '@/domain/species/speciesLibrary';
import { findRegionsAt } from '@/domain/species/speciesRegions';
import { type RelevanceContext, sortByRelevance } from '@/domain/species/speciesRelevance';
import { searchSpeciesIndex } from '@/domain/species/speciesSearch';
import { useLatestCatch } from '@/hooks/log/useCatches';
import { useLiveQuery } from '@/hooks/log/useLiveQuery';

interface SpeciesMatches {
  /** True until the log has been read, which decides the order of `matches`. */
  isPending: boolean;
  matches: Species[];
  context: RelevanceContext;
}

/** Without `position`, the latest catch decides which species are local. */
export function useSpeciesMatches(query: string, position?: Coordinates | null): SpeciesMatches {
  // If the log cannot be read, the search still works in order of popularity.
  const caught = useLiveQuery(['caughtSpeciesIds'], listCaughtSpeciesIds, { tables: [catches] });
  const latestCatch = useLatestCatch();
  const localPosition = position ?? latestCatch.data;
  const context = useMemo(
    () => ({
      caughtIds: caught.data ?? [],
      localRegions: localPosition ? findRegionsAt(localPosition) : [],
    }),
    [caught.data, localPosition],
  );
  const index = useMemo(() => sortByRelevance(getSpeciesIndex(), context), [context]);
  // `query` must not be deferred. FlashList mutates its layout while rendering, so after an
  // interrupted render it passes `renderItem` an index that the committed data lacks.
  const matches = useMemo(() => searchSpeciesIndex(index, query), [index, query]);
  return { isPending: caught.isPending || latestCatch.isPending, matches, context };
}
