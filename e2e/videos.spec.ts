import { expect, test } from '@playwright/test';

import { getButton, getText, openApp, openTab } from './support/app';

test('a video plays full screen from range requests', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Videos');
  await page.getByRole('radio', { name: 'Rig' }).click();
  const videoResponse = page.waitForResponse(/\/media\/videos\/.+\.mp4$/);

  await getButton(page, /^Play Tie the improved clinch knot/).click();

  expect((await videoResponse).status()).toBe(206);
  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(1);
  await expect(page.getByRole('tab', { name: 'Videos' })).toBeHidden();
});

test('the feed loads on reconnecting', async ({ page, context }) => {
  await openApp(page);
  await context.setOffline(true);
  await openTab(page, 'Videos');
  await getText(page, 'Videos need a connection').waitFor();

  await context.setOffline(false);

  await expect(getButton(page, /^Play /).first()).toBeVisible();
});
