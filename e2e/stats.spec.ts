import { expect, type Page, test } from '@playwright/test';

import { getDistanceKm } from '../mobile/src/domain/geo/geo';
import { getButton, getText, openApp } from './support/app';
import { chooseSpecies, openNewCatch, saveCatch } from './support/catchEditor';

/** Shares the open catch, and returns the coordinates on its card. */
async function shareCatch(page: Page) {
  await getButton(page, 'Share catch').click();
  const text = await getText(page, /^Near /).innerText();
  const download = page.waitForEvent('download');
  await getButton(page, 'Share this card').click();
  await download;
  await getButton(page, 'Back').click();
  const [lat, lon] = text.replace('Near ', '').split(', ').map(Number);
  return { lat, lon };
}

test('acceptance check 9: an approximate card is 1 to 3 km off, and the same twice', async ({
  page,
}) => {
  await openApp(page, { login: 'premium' });
  await openNewCatch(page);
  await chooseSpecies(page, 'Red drum');
  await page.getByRole('radio', { name: 'Approximate' }).click();
  await saveCatch(page);

  const firstPoint = await shareCatch(page);
  const secondPoint = await shareCatch(page);

  const distanceKm = getDistanceKm({ lat: 32.7712, lon: -79.8946 }, firstPoint);
  expect(distanceKm).toBeGreaterThan(1);
  expect(distanceKm).toBeLessThan(3);
  expect(secondPoint).toEqual(firstPoint);
});
