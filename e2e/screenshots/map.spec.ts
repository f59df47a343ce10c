import { expect, test } from '@playwright/test';

import { getButton, getText, openApp } from '../support/app';
import {
  HERDSMAN_LAKE,
  openMap,
  saveWaypoint,
  TILE_TIMEOUT_MS,
  waitForMap,
  zoomMap,
} from '../support/map';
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
  await getButton(page, '2 waypoints').click();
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
    await getButton(page, 'Choose on map').click();
    await waitForMap(page);
    await saveScreenshot(page, 'map-picker-world');
    await getButton(page, 'Close').last().click();
    await getButton(page, 'Save waypoint').click();
    await saveScreenshot(page, 'map-waypoint-errors');
    await getButton(page, 'Use my location').click();
    await page.getByLabel('Coordinates').scrollIntoViewIfNeeded();
    await saveScreenshot(page, 'map-waypoint-location-denied');
  });
});

test.describe('inland, without detail', () => {
  test.use({ geolocation: { latitude: 32.85, longitude: -95.58 } });

  test('graticule and directions', async ({ page }) => {
    await openApp(page, { units: 'imperial' });
    await openMap(page);
    await getButton(page, 'Close').click();
    await expect(getText(page, 'No detailed map for this area')).toBeVisible();
    await saveScreenshot(page, 'map-uncovered');
    await getButton(page, 'Offline maps').click();
    await saveScreenshot(page, 'map-save-uncovered');
    await getButton(page, 'Saved areas').click();
    await saveScreenshot(page, 'map-saved-areas-empty');
    await getButton(page, 'Go to the map').click();
    await getButton(page, 'Close').click();
    await getButton(page, 'Add waypoint').click();
    await waitForMap(page);
    await saveScreenshot(page, 'map-waypoint-uncovered');
  });
});

test.describe('with detail', () => {
  test.use({ geolocation: HERDSMAN_LAKE });

  test('detailed map and picker', async ({ page }) => {
    await openApp(page, { units: 'metric' });
    await loadSampleCatches(page);
    await openMap(page);
    await expect(getText(page, '© OpenStreetMap')).toBeVisible();
    await zoomMap(page, -2);
    await waitForMap(page);
    await saveScreenshot(page, 'map-detail-edge');
    await zoomMap(page, 2);
    await waitForMap(page);
    await saveScreenshot(page, 'map-detail');
    await getButton(page, 'Waypoint Herdsman reeds').click();
    await getButton(page, 'Open').click();
    await waitForMap(page);
    await saveScreenshot(page, 'map-waypoint-detail');
    await getButton(page, 'Move pin').click();
    await waitForMap(page);
    await saveScreenshot(page, 'map-picker');
  });

  test('saved areas', async ({ page, context }) => {
    await openApp(page, { units: 'metric' });
    await openMap(page);
    await expect(getText(page, '© OpenStreetMap')).toBeVisible();
    await zoomMap(page, 1);
    await waitForMap(page);
    await getButton(page, 'Offline maps').click();
    await saveScreenshot(page, 'map-save-area');

    await page.route('**/map/tiles/*/16/**', (route) => route.abort());
    await getButton(page, 'Save this area').click();
    await expect(getText(page, /^Interrupted/)).toBeVisible({ timeout: TILE_TIMEOUT_MS });
    await saveScreenshot(page, 'map-save-interrupted');
    await getButton(page, 'Pause').click();
    await getButton(page, 'Saved areas').click();
    await saveScreenshot(page, 'map-saved-areas-paused');
    await page.unrouteAll();
    await getButton(page, 'Resume').click();
    await expect(getText(page, /^Available offline/)).toBeVisible({ timeout: TILE_TIMEOUT_MS });
    await saveScreenshot(page, 'map-saved-areas');

    await context.setOffline(true);
    await getButton(page, 'Delete').click();
    await saveScreenshot(page, 'map-saved-area-delete');
    await getButton(page, 'Delete area').click();
    await getButton(page, 'Go to the map').click();
    await getButton(page, 'Close').click();
    await zoomMap(page, -4);
    await expect(getText(page, 'Offline, and this area isn’t saved')).toBeVisible();
    await saveScreenshot(page, 'map-offline');
  });
});
