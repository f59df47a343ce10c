import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Table } from 'drizzle-orm';

import type { Database } from '@/database/database';

import { DATABASE_QUERY_KEY, useDatabase } from './useDatabase';

interface LiveQueryOptions {
  /** The tables that `read` uses. The default is every table but the sync engine's own. */
  tables?: Table[];
  /** Keeps the last result while the one for a new `key` loads, so that a list does not flash. */
  keepsPreviousData?: boolean;
  /** While false the last result stays, and a write is read only once it is true again. */
  isEnabled?: boolean;
}

/** The result of `read`, refreshed after a write to `tables`. `key` holds the inputs of `read`. */
export function useLiveQuery<Result>(
  key: readonly unknown[],
  read: (database: Database) => Promise<Result>,
  { tables, keepsPreviousData = false, isEnabled = true }: LiveQueryOptions = {},
): UseQueryResult<Result> {
  const database = useDatabase();
  return useQuery({
    queryKey: [...DATABASE_QUERY_KEY, ...key],
    queryFn: () => read(database),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    enabled: isEnabled,
    meta: { tables },
    staleTime: Infinity,
    // A result without observers is not refreshed, so it must not be shown again later.
    gcTime: 0,
  });
}
