import { expect, test } from '@playwright/test';

import { getButton, getText, openApp } from './support/app';
import { getMap, longPressMap, openMap, saveWaypoint } from './support/map';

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

test('the pin of the location field follows a tap and a drag', async ({ page }) => {
  await openApp(page);
  await openMap(page);
  await getButton(page, 'Add waypoint').click();
  const coordinates = page.getByLabel('Coordinates');
  await expect(coordinates).toHaveValue('32.7712, -79.8946');

  // At this zoom 100 points are 0.034 degrees of longitude.
  const { width, height } = (await getMap(page).boundingBox())!;
  await getMap(page).click({ position: { x: width / 2 + 100, y: height / 2 } });
  await expect(coordinates).toHaveValue(/^32\.771\d, -79\.860\d$/);
  await page
    .getByRole('img', { name: 'Chosen location' })
    .dragTo(getMap(page), { targetPosition: { x: 40, y: 150 }, steps: 20 });

  await expect(coordinates).toHaveValue(/^32\.7[45]\d\d, -79\.9[23]\d\d$/);
});
