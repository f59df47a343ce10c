import type { UseQueryResult } from '@tanstack/react-query';

import { getCatch, listCatchPins, listPersonalBests } from '@/database/catchQueries';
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
