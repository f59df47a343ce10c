import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';

import { listStatisticsRows } from '@/database/logQueries';
import * as schema from '@/database/schema';
import { annotateCatches, type AnnotatedCatch } from '@/domain/statistics/annotatedCatch';
import { type CatchPattern, findPatterns } from '@/domain/statistics/patterns';

import { useIsPremium } from '../account/useAccount';
import { useLiveQuery } from './useLiveQuery';
import { useSpotFinder } from './useSpotFinder';

interface AnnotatedCatchesState {
  /** Newest first; undefined while loading. */
  catches: AnnotatedCatch[] | undefined;
  isError: boolean;
  retry: () => void;
}

/** This reads the whole log, so a screen that is not in front does not repeat it after a write. */
function useStatisticsRows(isEnabled: boolean) {
  const isFocused = useIsFocused();
  return useLiveQuery(['statisticsRows'], listStatisticsRows, {
    tables: [schema.catches, schema.snapshots],
    isEnabled: isEnabled && isFocused,
  });
}

export function useAnnotatedCatches(isEnabled = true): AnnotatedCatchesState {
  const { data: rows, isError, refetch } = useStatisticsRows(isEnabled);
  const { findSpot, isLoading } = useSpotFinder();
  const catches = useMemo(
    () => (isEnabled && rows && !isLoading ? annotateCatches(rows, findSpot) : undefined),
    [isEnabled, rows, isLoading, findSpot],
  );
  return { catches, isError, retry: () => void refetch() };
}

/** The patterns of the whole log. Empty while loading, and without premium. */
export function useCatchPatterns(): CatchPattern[] {
  const isPremium = useIsPremium();
  const { data: rows } = useStatisticsRows(isPremium);
  return useMemo(
    () => (isPremium && rows ? findPatterns(annotateCatches(rows, () => null)) : []),
    [isPremium, rows],
  );
}
