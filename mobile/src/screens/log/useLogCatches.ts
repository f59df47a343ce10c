import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getLogPage, type LogPage } from '@/database/logQueries';
import { catches as catchTable } from '@/database/schema';
import type { ListedCatch } from '@/domain/catch/catch';
import { createCatchSearch } from '@/domain/statistics/catchSearch';
import { useAnnotatedCatches } from '@/hooks/log/useAnnotatedCatches';
import { DATABASE_QUERY_KEY, useDatabase } from '@/hooks/log/useDatabase';

export interface LogCatches {
  /** Newest first; undefined while loading. */
  catches: ListedCatch[] | undefined;
  isError: boolean;
  retry: () => void;
  loadNextPage?: () => void;
}

function selectCatches({ pages }: { pages: LogPage[] }): ListedCatch[] {
  return pages.flatMap((page) => page.catches);
}

function usePagedCatches(): LogCatches {
  const database = useDatabase();
  const pages = useInfiniteQuery({
    queryKey: [...DATABASE_QUERY_KEY, 'log'],
    queryFn: ({ pageParam }) => getLogPage(database, pageParam),
    initialPageParam: null as number | null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectCatches,
    meta: { tables: [catchTable] },
    staleTime: Infinity,
    gcTime: 0,
  });
  return {
    catches: pages.data,
    isError: pages.isError,
    retry: () => void pages.refetch(),
    loadNextPage() {
      // Fetching a page during a refresh would cancel that refresh and leave stale rows.
      if (pages.hasNextPage) void pages.fetchNextPage({ cancelRefetch: false });
    },
  };
}

/** The whole log is read and indexed on the first keystroke of a search. */
function useMatchingCatches(query: string): LogCatches {
  const { catches, isError, retry } = useAnnotatedCatches(query !== '');
  const searchCatches = useMemo(() => catches && createCatchSearch(catches), [catches]);
  const matches = useMemo(
    () => searchCatches?.(query).map(({ record }) => record),
    [searchCatches, query],
  );
  return { catches: matches, isError, retry };
}

/** The catches that match `query`; for a blank one, the log a page at a time. */
export function useLogCatches(query: string): LogCatches {
  const paged = usePagedCatches();
  const matching = useMatchingCatches(query);
  return query === '' ? paged : matching;
}
