import { expect } from '@playwright/test';

import { getResponseData } from '../../mobile/src/services/api/client';
import { fetchVideoPage } from '../../mobile/src/services/videos';
import { createClient, testContract } from './backends';

testContract('a cursor continues where the previous video page ended', async (backend) => {
  const api = await createClient(backend);
  const wholeFeed = await fetchVideoPage(api, {});

  const firstPage = await getResponseData(api.GET('/videos', { params: { query: { limit: 1 } } }));
  const secondPage = await fetchVideoPage(api, { cursor: firstPage.nextCursor ?? undefined });

  expect(firstPage.videos).toHaveLength(1);
  expect([...firstPage.videos, ...secondPage.videos]).toEqual(wholeFeed.videos);
  expect(secondPage.nextCursor).toBeNull();
});

testContract('a tag filters the video feed', async (backend) => {
  const { videos } = await fetchVideoPage(await createClient(backend), { tag: 'rig' });

  expect(new Set(videos.map((video) => video.tag))).toEqual(new Set(['rig']));
});

testContract('a malformed video cursor is refused', async (backend) => {
  const page = fetchVideoPage(await createClient(backend), { cursor: 'page-2' });

  await expect(page).rejects.toMatchObject({ code: 'invalid_request' });
});
