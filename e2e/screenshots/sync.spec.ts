import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, type Page, test } from '@playwright/test';

import { createCatch, deleteCatch } from '../../mobile/src/database/catchWrites';
import { replaceCatchPhoto } from '../../mobile/src/services/catches';
import { getPhotoPath } from '../../mobile/src/services/catchPhotos';
import { createCatchFields } from '../../mobile/tests/support/catchFields';
import { createPhone, type Phone } from '../../mobile/tests/support/syncPhone';
import { createLogin, getButton, getText, openApp, openTab } from '../support/app';
import { API_URL } from '../support/environment';
import { saveScreenshot } from '../support/screenshot';

const PHOTO = readFileSync(path.join(__dirname, '../support/fish.jpg'));
const CLOCK = { now: () => Date.now() };
const TRANSPORT = { baseUrl: API_URL, fetch, openSocket: (url: string) => new WebSocket(url) };

async function failSync(page: Page, status: number, code: string): Promise<void> {
  await page.route(`${API_URL}/sync`, (route) =>
    route.fulfill({ status, json: { code, message: code } }),
  );
}

async function captureLogAndMap(page: Page, title: string, name: string): Promise<void> {
  for (const tabName of ['Log', 'Map']) {
    await openTab(page, tabName);
    await expect(getText(page, title).last()).toBeVisible();
    await saveScreenshot(page, `sync-${name}-${tabName.toLowerCase()}`);
  }
}

async function addPhoto(phone: Phone, catchId: string): Promise<void> {
  const photoKey = `${phone.random.createUuid()}.jpg`;
  await phone.files.writeBytes(getPhotoPath(phone.ownerId, photoKey), PHOTO);
  await replaceCatchPhoto(phone, catchId, photoKey);
}

/** One phone adds a photo to a catch, which another phone then changes without having synced. */
async function openConflict(
  page: Page,
  changeCatch: (phone: Phone, id: string) => Promise<unknown>,
) {
  const login = await createLogin('free');
  const first = await createPhone(TRANSPORT, login.token, CLOCK);
  const second = await createPhone(TRANSPORT, login.token, CLOCK);
  const { id } = await createCatch(
    first,
    createCatchFields({ caughtAt: Date.now(), lengthCm: 61 }),
  );
  await first.synchronize();
  await second.synchronize();
  await addPhoto(first, id);
  // Edits that are closer than the latency of a request may win in either order.
  await page.waitForTimeout(2000);
  await changeCatch(second, id);
  await second.synchronize();
  await first.synchronize();
  await openApp(page, { login });
  await openTab(page, 'Log');
  await expect(getButton(page, 'Review photo')).toBeVisible();
}

test('first sync in progress, then offline', async ({ page, context }) => {
  await page.route(`${API_URL}/sync`, () => {});
  await openApp(page, { login: 'free' });
  await captureLogAndMap(page, 'Loading your log', 'loading');
  await context.setOffline(true);
  await captureLogAndMap(page, 'Connect to load your log', 'offline');
});

test('first sync that fails', async ({ page }) => {
  await failSync(page, 503, 'database_unavailable');
  await openApp(page, { login: 'free' });
  await captureLogAndMap(page, 'Your log couldn’t be loaded', 'failed');
});

test('first sync of a revoked session', async ({ page }) => {
  await failSync(page, 401, 'unauthorized');
  await openApp(page, { login: 'free' });
  await captureLogAndMap(page, 'Sign in to load your log', 'signed-out');
});

test('photo that lost to another photo', async ({ page }) => {
  await openConflict(page, addPhoto);
  await saveScreenshot(page, 'sync-lost-photo-notice');
  await getButton(page, 'Review photo').click();
  await expect(page.getByAltText('Set aside photo')).toBeVisible();
  await saveScreenshot(page, 'sync-lost-photo-sheet');
  await getButton(page, 'Keep the catch as it is').click();
  await getButton(page, /^Red drum,/).click();
  await getButton(page, 'Review photo').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'sync-lost-photo-detail');
});

test('photo that lost to a deletion', async ({ page }) => {
  await openConflict(page, deleteCatch);
  await getButton(page, 'Review photo').click();
  await expect(page.getByAltText('Set aside photo')).toBeVisible();
  await saveScreenshot(page, 'sync-lost-photo-deleted');
  await getButton(page, 'Add a catch with it').click();
  await expect(getButton(page, 'Remove photo')).toBeVisible();
});
