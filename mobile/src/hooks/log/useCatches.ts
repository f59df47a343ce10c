import type { UseQueryResult } from '@tanstack/react-query';

import {
  getCatch,
  getLatestCatch,
  listCatchPins,
  listPersonalBests,
} from '@/database/catchQueries';
import { catches } from '@/database/schema';
import type { Catch, CatchPin } from '@/domain/catch/catch';

import { useLiveQuery } from './useLiveQuery';

/** `data` is null when there is no such catch. */
export function useCatch(id: string): UseQueryResult<Catch | null> {
  return useLiveQuery(['catch', id], (database) => getCatch(database, id), { tables: [catches] });
}

export function useCatchPins(): UseQueryResult<CatchPin[]> {
  return useLiveQuery(['catchPins'], listCatchPins, { tables: [catches] });
}

export function usePersonalBests(): UseQueryResult<Catch[]> {
  return useLiveQuery(['personalBests'], listPersonalBests, { tables: [catches] });
}

export function useIsPersonalBest(catchId: string): boolean {
  return usePersonalBests().data?.some(({ id }) => id === catchId) ?? false;
}

/** `data` is null when the log is empty. */
export function useLatestCatch(): UseQueryResult<Catch | null> {
  return useLiveQuery(['latestCatch'], getLatestCatch, { tables: [catches] });
}
