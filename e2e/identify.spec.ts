import { expect, test } from '@playwright/test';

import { getButton, getText, openApp, openTab } from './support/app';
import {
  BASS_PHOTO,
  identifyDatasetPhoto,
  NO_FISH_PHOTO,
  pickDatasetPhoto,
} from './support/identify';
import { signInByEmail } from './support/signIn';

test('acceptance check 2: a new user signs in and gets ranked matches for a bass', async ({
  page,
}) => {
  await openApp(page);
  await openTab(page, 'Identify');
  await pickDatasetPhoto(page, BASS_PHOTO);
  await getButton(page, 'Sign in to identify').click();
  await signInByEmail(page);
  await expect(getText(page, '3 of 3 left this month')).toBeVisible();

  await getButton(page, 'Identify').click();

  const bestMatch = getButton(page, /^Best match: Largemouth bass, \d+%$/);
  await expect(bestMatch).toBeVisible();
  await expect(getText(page, '2 of 3 left this month')).toBeVisible();
  await expect(getText(page, 'Sample matches')).toBeHidden();
  await bestMatch.click();
  await expect(getText(page, 'Typical size')).toBeVisible();
  await expect(getText(page, 'Micropterus nigricans')).toBeVisible();
});

test('acceptance check 3: with none left, Identify opens the paywall and sends nothing', async ({
  page,
}) => {
  const identifyRequests: string[] = [];
  page.on(
    'request',
    (request) => request.url().endsWith('/identify') && identifyRequests.push(request.url()),
  );
  await openApp(page, { login: 'free_exhausted' });
  await openTab(page, 'Identify');
  await expect(getText(page, '0 of 3 left this month')).toBeVisible();

  await getButton(page, 'Take photo').click();

  await expect(getButton(page, 'Restore purchases')).toBeVisible();
  expect(identifyRequests).toEqual([]);
});

test('acceptance check 4: a photo without a fish leaves the allowance', async ({ page }) => {
  await openApp(page, { login: 'free' });
  await openTab(page, 'Identify');

  await identifyDatasetPhoto(page, NO_FISH_PHOTO);

  await expect(getText(page, 'No fish found')).toBeVisible();
  await expect(getText(page, '3 of 3 left this month')).toBeVisible();
});

test('a photo whose reply was lost is counted once after it was logged', async ({ page }) => {
  await openApp(page, { login: 'free' });
  await openTab(page, 'Identify');
  await page.route(
    '**/identify',
    async (route) => {
      await route.fetch();
      await route.abort('connectionreset');
    },
    { times: 1 },
  );
  await identifyDatasetPhoto(page, BASS_PHOTO);
  await getButton(page, 'Log now, identify later').click();
  await getButton(page, 'Save catch').click();

  await getButton(page, 'Identify this fish').click();
  await getButton(page, 'Identify').click();

  await expect(getButton(page, 'Use this species')).toBeVisible();
  await expect(getText(page, '2 of 3 left this month')).toBeVisible();
});

test('the shutter takes a camera frame to the crop screen', async ({ page }) => {
  await openApp(page, { login: 'free' });
  await openTab(page, 'Identify');
  // In a browser, expo-camera reports ready before the video has a frame.
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);

  await getButton(page, 'Take photo').click();

  await expect(page.getByRole('img', { name: 'Your photo' })).toBeVisible();
});
