import { expect, test } from '@playwright/test';

import { getButton, getText, openApp } from './support/app';
import {
  getMap,
  HERDSMAN_LAKE,
  longPressMap,
  openMap,
  saveArea,
  saveWaypoint,
  waitForMap,
  zoomMap,
} from './support/map';

test('acceptance check 8: a long press adds a waypoint that survives a restart', async ({
  page,
}) => {
  await openApp(page);
  await openMap(page);

  await longPressMap(page, { x: 120, y: 250 });
  await expect(getText(page, 'Add waypoint here')).toBeVisible();
  await saveWaypoint(page, 'Reed bay');
  await expect(getButton(page, 'Waypoint Reed bay')).toBeVisible();
  await page.reload();
  await openMap(page);

  await expect(getButton(page, 'Waypoint Reed bay')).toBeVisible();
});

test.describe('the picker', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await openMap(page);
    await getButton(page, 'Add waypoint').click();
    await getButton(page, 'Move pin').click();
    await expect(page.getByRole('img', { name: 'Chosen location' })).toBeInViewport({ ratio: 1 });
  });

  test('places the pin at a tap', async ({ page }) => {
    // At this zoom 100 points are 0.034 degrees of longitude.
    const { width, height } = (await getMap(page).boundingBox())!;
    await getMap(page).click({ position: { x: width / 2 + 100, y: height / 2 } });
    await getButton(page, 'Use this spot').click();

    await expect(page.getByLabel('Coordinates')).toHaveValue(/^32\.771\d, -79\.860\d$/);
  });

  test('moves the pin with a drag', async ({ page }) => {
    await page
      .getByRole('img', { name: 'Chosen location' })
      .dragTo(getMap(page), { targetPosition: { x: 40, y: 500 }, steps: 20 });
    await getButton(page, 'Use this spot').click();

    await expect(page.getByLabel('Coordinates')).toHaveValue(/^32\.7[01]\d\d, -79\.9[345]\d\d$/);
  });
});

test.describe('in the area of the sample archive', () => {
  test.use({ geolocation: HERDSMAN_LAKE });

  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await openMap(page);
    await expect(getText(page, '© OpenStreetMap')).toBeVisible();
    await zoomMap(page, 2);
    await waitForMap(page);
  });

  test('viewed tiles stay available offline', async ({ page, context }) => {
    const tileCount = await page.getByTestId('mapTile').count();

    await context.setOffline(true);
    await zoomMap(page, -3);
    await zoomMap(page, 3);

    await expect(page.getByTestId('mapTile')).toHaveCount(tileCount);
  });

  test('a saved area shows offline at a zoom that was never viewed', async ({ page, context }) => {
    await saveArea(page);

    await context.setOffline(true);
    await zoomMap(page, -6);

    await expect(page.getByTestId('mapTile').first()).toBeVisible();
  });
});
