import { expect, test } from '@playwright/test';

import { getButton, getText, openApp } from '../support/app';
import { getMap, openMap, saveWaypoint, zoomMap } from '../support/map';
import { loadSampleCatches } from '../support/sampleCatches';
import { saveScreenshot } from '../support/screenshot';

test('map with pins', async ({ page }) => {
  await openApp(page, { units: 'metric' });
  await loadSampleCatches(page);
  await openMap(page);
  await expect(getButton(page, 'List waypoints')).toBeVisible();
  await saveScreenshot(page, 'map-pins');

  await zoomMap(page, 1);
  await getButton(page, 'List waypoints').click();
  await saveScreenshot(page, 'map-waypoint-list');
  await getButton(page, /^Oyster bar,/).click();
  await saveScreenshot(page, 'map-waypoint');
  await getButton(page, 'Delete').click();
  await saveScreenshot(page, 'map-waypoint-delete');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Open').click();
  await saveScreenshot(page, 'map-waypoint-editor');
  await getButton(page, 'Back').click();
  await getButton(page, 'Close').click();

  await getButton(page, 'Catch').first().dispatchEvent('click');
  await saveScreenshot(page, 'map-catch');
  await getButton(page, 'Close').click();
  await zoomMap(page, -6);
  await saveScreenshot(page, 'map-region');
  await page.getByRole('link', { name: 'About the map data' }).click();
  await saveScreenshot(page, 'map-credits');
});

test('map with pins at one position', async ({ page }) => {
  await openApp(page, { units: 'imperial' });
  await openMap(page);
  await saveScreenshot(page, 'map-empty');

  for (const name of [
    'Channel marker',
    'The long oyster bar behind the old coastguard station dock',
  ]) {
    await getButton(page, 'Close').click();
    await getButton(page, 'Add waypoint').click();
    await saveWaypoint(page, name);
    await expect(getButton(page, 'Navigate')).toBeVisible();
  }
  await saveScreenshot(page, 'map-waypoint-long-name');
  await getButton(page, /^Waypoint The long/).click();
  await expect(getText(page, '2 pins at this spot')).toBeVisible();
  await saveScreenshot(page, 'map-same-position');
});

test.describe('without location', () => {
  test.use({ permissions: [] });

  test('world map and a waypoint without a position', async ({ page }) => {
    await openApp(page);
    await openMap(page);
    await saveScreenshot(page, 'map-world');
    await getButton(page, 'Show my location').click();
    await expect(getText(page, 'Location is off for Creel')).toBeVisible();
    await saveScreenshot(page, 'map-location-denied');

    await getButton(page, 'Add waypoint').click();
    await expect(getMap(page).locator('path').first()).toBeAttached();
    await getButton(page, 'Save waypoint').click();
    await saveScreenshot(page, 'map-waypoint-errors');
    await getButton(page, 'Use my location').click();
    await page.getByLabel('Coordinates').scrollIntoViewIfNeeded();
    await saveScreenshot(page, 'map-waypoint-location-denied');
  });
});
