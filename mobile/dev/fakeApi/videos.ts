import type { Video } from '@/services/videos';

import { FakeApiError, type FakeContext, type FakeRoutes } from './types';

const DEFAULT_PAGE_SIZE = 20;

/** Starts with sample videos, as the dev server does. */
export function createFakeVideos({ clock }: FakeContext) {
  /** Newest first. */
  const videos: Video[] = [];

  function addVideo(fields: Pick<Video, 'title' | 'tag'> & Partial<Video>): Video {
    const id = `video-${videos.length}`;
    const video = {
      id,
      videoKey: `videos/${id}.mp4`,
      thumbKey: `videos/${id}.jpg`,
      durationS: 65,
      publishedAt: new Date(clock.now()).toISOString(),
      ...fields,
    };
    videos.unshift(video);
    return video;
  }

  function removeAllVideos(): void {
    videos.length = 0;
  }

  addVideo({ title: 'Palomar knot', tag: 'rig' });
  addVideo({ title: 'Jigging for perch', tag: 'technique', durationS: 12 });

  const routes: FakeRoutes = {
    '/media/videos/{name}': {
      get({ url }) {
        const isListed = videos.some(({ videoKey }) => url.pathname.endsWith(videoKey));
        if (!isListed) throw new FakeApiError(404, 'not_found');
        return new Response(new Uint8Array(1), { status: 206 });
      },
    },
    '/videos': {
      get({ url: { searchParams } }) {
        const tag = searchParams.get('tag');
        const cursor = searchParams.get('cursor');
        const limit = Number(searchParams.get('limit') ?? DEFAULT_PAGE_SIZE);
        const matches = videos.filter((video) => tag === null || video.tag === tag);
        const start = matches.findIndex((video) => video.id === cursor) + 1;
        if (cursor !== null && start === 0) throw new FakeApiError(422, 'invalid_request');
        const end = start + limit;
        return {
          videos: matches.slice(start, end),
          nextCursor: end < matches.length ? matches[end - 1].id : null,
        };
      },
    },
  };
  return { routes, addVideo, removeAllVideos };
}
