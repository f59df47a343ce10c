import { expect, type Locator, type Page } from '@playwright/test';

import { getButton, openTab } from './app';

const LONG_PRESS_MS = 800;

/** The map of the screen in front. */
export function getMap(page: Page): Locator {
  return page.getByTestId('map').filter({ visible: true }).last();
}

export async function openMap(page: Page): Promise<void> {
  await openTab(page, 'Map');
  await expect(getMap(page).locator('path').first()).toBeAttached();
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
