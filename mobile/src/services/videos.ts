import { AppError } from '@/domain/errors';

import { type ApiClient, getResponseData, type Schemas } from './api/client';

export type Video = Schemas['FeedVideo'];
export type VideoTag = Schemas['VideoTag'];

export function fetchVideoPage(
  api: ApiClient,
  query: { tag?: VideoTag; cursor?: string },
): Promise<Schemas['VideoPage']> {
  return getResponseData(api.GET('/videos', { params: { query } }));
}

/** Requests one byte of the file, since the player's error does not carry the HTTP status. */
export async function isVideoRemoved(api: ApiClient, { videoKey }: Video): Promise<boolean> {
  try {
    await api.GET('/media/videos/{name}', {
      params: { path: { name: videoKey.replace('videos/', '') } },
      headers: { Range: 'bytes=0-0' },
      parseAs: 'arrayBuffer',
    });
    return false;
  } catch (error) {
    return error instanceof AppError && error.status === 404;
  }
}
