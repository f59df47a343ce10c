import { expect, type Page, test } from '@playwright/test';

import { getButton, getText, openApp, openTab } from '../support/app';
import {
  BASS_PHOTO,
  identifyDatasetPhoto,
  NO_FISH_PHOTO,
  pickDatasetPhoto,
} from '../support/identify';
import { saveScreenshot } from '../support/screenshot';

function createMatches(confidenceById: Record<string, number>) {
  return Object.entries(confidenceById).map(([speciesId, confidence]) => ({
    speciesId,
    confidence,
  }));
}

const RESULTS = {
  'five-matches': {
    photo: 'lepomis-auritus/1f00fc0537.webp',
    matches: createMatches({
      'lepomis-auritus': 0.72,
      'lepomis-macrochirus': 0.09,
      'lepomis-cyanellus': 0.07,
      'lepomis-gibbosus': 0.06,
      'ambloplites-rupestris': 0.05,
    }),
  },
  'low-confidence': {
    photo: 'lepomis-macrochirus/38f4b5f333.webp',
    matches: createMatches({
      'lepomis-macrochirus': 0.34,
      'lepomis-gibbosus': 0.27,
      'lepomis-auritus': 0.16,
    }),
    qualityHint: 'blurred',
  },
  family: {
    photo: 'platycephalus-fuscus/2449fb7f35.webp',
    matches: createMatches({
      'platycephalus-fuscus': 0.55,
      'platycephalus-richardsoni': 0.21,
      'platycephalus-bassensis': 0.12,
    }),
    likelyFamily: { family: 'Platycephalidae', confidence: 0.93 },
  },
  'low-confidence-danger': {
    photo: 'ictalurus-punctatus/0cf1813321.webp',
    matches: createMatches({
      'ictalurus-punctatus': 0.38,
      'ictalurus-furcatus': 0.33,
      'ameiurus-catus': 0.14,
    }),
    likelyFamily: { family: 'Ictaluridae', confidence: 0.9 },
    qualityHint: 'dark',
  },
  danger: {
    photo: 'pterois-volitans/87261735d5.webp',
    matches: createMatches({ 'pterois-volitans': 0.86 }),
  },
  sample: {
    photo: BASS_PHOTO,
    matches: createMatches({ 'micropterus-nigricans': 0.81 }),
    isSample: true,
  },
  'no-match': {
    photo: 'sander-vitreus/0fcc767ea3.webp',
    status: 'failed',
    failureReason: 'no_match',
    matches: [],
  },
};

/** Replaces the next reply, for states that no one photo produces reliably. */
async function overrideNextReply(page: Page, fields: object) {
  await page.route(
    '**/identify',
    async (route) => {
      const quota = {
        used: 2,
        limit: 3,
        windowStart: '2020-01-01T00:00:00Z',
        windowEnd: '2099-01-01T00:00:00Z',
      };
      await route.fulfill({
        json: { id: 'screenshot', status: 'done', failureReason: null, quota, ...fields },
      });
    },
    { times: 1 },
  );
}

test('camera, crop and results', async ({ page }) => {
  await openApp(page, { login: 'free' });
  await openTab(page, 'Identify');
  await expect(getButton(page, 'Take photo')).toBeEnabled();
  await saveScreenshot(page, 'identify-camera');

  await pickDatasetPhoto(page, BASS_PHOTO);
  await expect(getButton(page, 'Identify')).toBeVisible();
  await saveScreenshot(page, 'identify-crop');
  await getButton(page, 'Identify').click();
  await expect(getText(page, 'Best match')).toBeVisible();
  await saveScreenshot(page, 'identify-result');

  await getText(page, /^A match is a best guess/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'identify-result-end');

  await getButton(page, 'Back').click();
  await pickDatasetPhoto(page, BASS_PHOTO);
  await expect(getButton(page, 'See its result')).toBeVisible();
  await saveScreenshot(page, 'identify-crop-identified');

  await getButton(page, 'Back').click();
  await identifyDatasetPhoto(page, NO_FISH_PHOTO);
  await expect(getText(page, 'No fish found')).toBeVisible();
  await saveScreenshot(page, 'identify-no-fish');
});

test('kinds of result, and the list of recent ones', async ({ page }) => {
  await openApp(page, { login: 'free' });
  await openTab(page, 'Identify');
  await getButton(page, 'Recent').click();
  await expect(getText(page, 'Nothing identified yet')).toBeVisible();
  await saveScreenshot(page, 'identify-recent-empty');

  for (const [name, { photo, ...fields }] of Object.entries(RESULTS)) {
    await getButton(page, 'Back').click();
    await overrideNextReply(page, fields);
    await identifyDatasetPhoto(page, photo);
    await expect(getButton(page, /None of these|Search the species/)).toBeAttached();
    await saveScreenshot(page, `identify-${name}`);
  }

  await getButton(page, 'Back').click();
  await getButton(page, 'Recent').click();
  await expect(getText(page, '72% match')).toBeVisible();
  await saveScreenshot(page, 'identify-recent');
});

test('spinner, failure and offline', async ({ page, context }) => {
  await openApp(page, { login: 'free' });
  await openTab(page, 'Identify');
  const heldRequest = new Promise<() => Promise<void>>((resolve) => {
    void page.route('**/identify', (route) => resolve(() => route.abort('timedout')));
  });
  await identifyDatasetPhoto(page, BASS_PHOTO);
  const abortRequest = await heldRequest;
  await saveScreenshot(page, 'identify-loading');

  await abortRequest();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await saveScreenshot(page, 'identify-retry');

  await getButton(page, 'Back').click();
  await expect(getText(page, 'Your last photo is waiting')).toBeVisible();
  await saveScreenshot(page, 'identify-pending-photo');

  await context.setOffline(true);
  await pickDatasetPhoto(page, BASS_PHOTO);
  await expect(getText(page, 'You’re offline')).toBeVisible();
  await saveScreenshot(page, 'identify-offline');
});

test('guest', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Identify');
  await pickDatasetPhoto(page, BASS_PHOTO);
  await expect(getButton(page, 'Sign in to identify')).toBeVisible();
  await saveScreenshot(page, 'identify-guest');
});

test('no identification left', async ({ page }) => {
  await openApp(page, { login: 'free_exhausted' });
  await openTab(page, 'Identify');
  await expect(getText(page, 'No identifications left')).toBeVisible();
  await saveScreenshot(page, 'identify-exhausted');
});

for (const [state, title] of [
  ['prompt', 'What did you catch?'],
  ['denied', 'The camera is off for Creel'],
]) {
  test(`camera permission: ${state}`, async ({ page }) => {
    await page.addInitScript((cameraState) => {
      const queryPermission = navigator.permissions.query.bind(navigator.permissions);
      navigator.permissions.query = async (descriptor) =>
        descriptor.name === 'camera'
          ? ({ state: cameraState } as PermissionStatus)
          : queryPermission(descriptor);
    }, state);
    await openApp(page, { login: 'free' });
    await openTab(page, 'Identify');
    await expect(getText(page, title)).toBeVisible();
    await saveScreenshot(page, `identify-camera-${state}`);
  });
}
