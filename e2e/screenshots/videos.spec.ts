import { expect, type Page, type Route, test } from '@playwright/test';

import { getButton, getText, openApp, openTab } from '../support/app';
import { API_URL } from '../support/environment';
import { saveScreenshot } from '../support/screenshot';

const FEED_URL = `${API_URL}/videos*`;
const VIDEO_URL = `${API_URL}/media/videos/*.mp4`;

async function saveState(page: Page, expectedText: string, state: string) {
  await expect(getText(page, expectedText)).toBeVisible();
  await saveScreenshot(page, `videos-${state}`);
}

/** Leaves the next request to `url` unanswered, and resolves to its route. */
function holdRequest(page: Page, url: string): Promise<Route> {
  return new Promise((resolve) => void page.route(url, resolve, { times: 1 }));
}

function selectTag(page: Page, name: string) {
  return page.getByRole('radio', { name }).click();
}

test('video feed', async ({ page, context }) => {
  await openApp(page);
  await openTab(page, 'Videos');
  await saveState(page, 'Hop a jig for autumn perch', 'feed');

  await selectTag(page, 'Rig');
  await saveState(page, 'The Carolina rig, piece by piece', 'filtered');

  await page.route(FEED_URL, (route) => {
    const url = route.request().url();
    return url.includes('cursor') ? route.abort() : route.continue({ url: `${url}&limit=1` });
  });
  await selectTag(page, 'Technique');
  await saveState(page, 'More videos didn’t load', 'next-page-error');

  await page.route(FEED_URL, (route) => route.fulfill({ json: { videos: [], nextCursor: null } }));
  await selectTag(page, 'Species');
  await saveState(page, 'No species videos yet', 'empty-tag');

  await context.setOffline(true);
  await saveState(page, 'Videos need a connection', 'offline');
});

test('video feed without videos', async ({ page }) => {
  await openApp(page);
  const feedRoute = holdRequest(page, FEED_URL);
  await openTab(page, 'Videos');
  await saveScreenshot(page, 'videos-loading');

  await (await feedRoute).abort();
  await saveState(page, 'Videos didn’t load', 'error');

  await page.route(FEED_URL, (route) => route.fulfill({ json: { videos: [], nextCursor: null } }));
  await getButton(page, 'Try again').click();
  await saveState(page, 'No videos yet', 'empty');
});

test('video player', async ({ page, context }) => {
  await openApp(page);
  await openTab(page, 'Videos');
  const videoRoute = holdRequest(page, VIDEO_URL);
  await getButton(page, /^Play Tie the improved clinch knot/).click();
  await saveScreenshot(page, 'videos-player-loading');

  await (await videoRoute).abort();
  await saveState(page, 'This video didn’t play', 'player-error');

  await context.setOffline(true);
  await saveState(page, 'Videos need a connection', 'player-offline');

  await context.setOffline(false);
  await getButton(page, 'Try again').click();
  await expect(page.getByLabel('Loading video', { exact: true })).toBeHidden();
  await page.locator('video').evaluate((video: HTMLVideoElement) => {
    video.pause();
    video.currentTime = 10.6;
  });
  await saveScreenshot(page, 'videos-player');
});

test('a stalled video that has been removed', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Videos');
  const videoRoute = holdRequest(page, VIDEO_URL);
  await getButton(page, /^Play Tie the improved clinch knot/).click();
  await saveState(page, 'This video is slow to load', 'player-stalled');

  const notFound = { status: 404, json: { code: 'not_found' } };
  await page.route(VIDEO_URL, (route) => route.fulfill(notFound));
  await (await videoRoute).fulfill(notFound);
  await saveState(page, 'This video was removed', 'player-removed');
});
