import { expect, type Locator, type Page } from '@playwright/test';

import { getButton, getText, openTab } from './app';

const LONG_PRESS_MS = 800;
export const TILE_TIMEOUT_MS = 60_000;
/** In Perth, which the dev server's sample archive covers. */
export const HERDSMAN_LAKE = { latitude: -31.9232, longitude: 115.8128 };

/** The map of the screen in front. */
export function getMap(page: Page): Locator {
  return page.getByTestId('map').filter({ visible: true }).last();
}

export async function openMap(page: Page): Promise<void> {
  await openTab(page, 'Map');
  await waitForMap(page);
}

/** Waits until the map shows the bundled shapes or detail tiles, and no tile is loading. */
export async function waitForMap(page: Page): Promise<void> {
  const map = getMap(page);
  await expect(map.locator('path').or(map.getByTestId('mapTile')).first()).toBeAttached();
  await expect(map.getByTestId('pendingMapTile')).toHaveCount(0, { timeout: TILE_TIMEOUT_MS });
}

/** `position` is measured from the map's top left corner. */
export async function longPressMap(page: Page, position: { x: number; y: number }): Promise<void> {
  await getMap(page).hover({ position });
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.up();
}

/** A positive `zoomDelta` zooms in. */
export async function zoomMap(page: Page, zoomDelta: number): Promise<void> {
  await getMap(page)
    .locator('svg')
    .first()
    .dispatchEvent('wheel', { deltaY: -200 * zoomDelta, bubbles: true });
}

export async function saveWaypoint(page: Page, name: string): Promise<void> {
  await page.getByLabel('Name', { exact: true }).fill(name);
  await getButton(page, 'Save waypoint').click();
}

export async function saveArea(page: Page): Promise<void> {
  await getButton(page, 'Offline maps').click();
  await getButton(page, 'Save this area').click();
  await getText(page, /^Available offline/).waitFor({ timeout: TILE_TIMEOUT_MS });
}
