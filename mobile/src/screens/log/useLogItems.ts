import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { getLogPage, type LogCursor, type LogPage } from '@/database/logPages';
import { DATABASE_QUERY_KEY, useDatabase } from '@/hooks/log/useDatabase';

import { buildLogItems } from './logItems';

function selectItems({ pages }: { pages: LogPage[] }) {
  return buildLogItems(pages);
}

/** The month headers and catches that match `query`, a page at a time; refreshed after writes. */
export function useLogItems(query: string) {
  const database = useDatabase();
  return useInfiniteQuery({
    queryKey: [...DATABASE_QUERY_KEY, 'log', query],
    queryFn: ({ pageParam }) => getLogPage(database, query, pageParam),
    initialPageParam: null as LogCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectItems,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
}
