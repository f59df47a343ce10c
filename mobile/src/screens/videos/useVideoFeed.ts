import { useInfiniteQuery } from '@tanstack/react-query';

import { MINUTE_MS } from '@/domain/time/dateTime';
import { useApi } from '@/hooks/useApi';
import { fetchVideoPage, type VideoTag } from '@/services/videos';

export const VIDEOS_QUERY_KEY = ['videos'] as const;

export function useVideoFeed(tag: VideoTag | undefined) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [...VIDEOS_QUERY_KEY, tag],
    queryFn: ({ pageParam }) => fetchVideoPage(api, { tag, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.videos),
    staleTime: 5 * MINUTE_MS,
  });
}
