import { type ApiClient, getResponseData, type Schemas } from './api/client';

export type Video = Schemas['FeedVideo'];
export type VideoTag = Schemas['VideoTag'];

export function fetchVideoPage(
  api: ApiClient,
  query: { tag?: VideoTag; cursor?: string },
): Promise<Schemas['VideoPage']> {
  return getResponseData(api.GET('/videos', { params: { query } }));
}
