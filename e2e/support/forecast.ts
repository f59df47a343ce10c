import { expect, type Locator, type Page } from '@playwright/test';

import type { Schemas } from '@/services/api/client';

import { getButton } from './app';

export type WeatherHour = Schemas['WeatherHour'];

/** Serves the dev server's weather as imported data, with `getChanges` applied to each hour. */
export async function overrideWeather(
  page: Page,
  getChanges: (hour: WeatherHour) => Partial<WeatherHour>,
  reportChanges: Partial<Schemas['WeatherReport']> = {},
) {
  await page.route(/\/weather\?/, async (route) => {
    const response = await route.fetch();
    const report: Schemas['WeatherReport'] = await response.json();
    const hourly = report.hourly.map((hour) => ({ ...hour, ...getChanges(hour) }));
    await route.fulfill({
      response,
      json: { ...report, hourly, isSample: false, ...reportChanges },
    });
  });
}

export function getScoreButton(page: Page): Locator {
  return getButton(page, /score, \d+, (Slow|Fair|Good|Excellent)/);
}

export function getChart(page: Page, name: string): Locator {
  return page.getByRole('slider', { name: `${name} chart` });
}

export async function openTidesWeather(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Tides & Weather' }).click();
}

export async function searchPlaces(page: Page, query: string): Promise<void> {
  await getButton(page, /change location|Search for a place/).click();
  await page.getByRole('searchbox').fill(query);
}

/** Picks the first result and waits for its score. */
export async function choosePlace(page: Page, name: string): Promise<void> {
  await searchPlaces(page, name);
  await page.getByRole('radio', { name }).first().click();
  await expect(getButton(page, new RegExp(`^${name}.*change location$`))).toBeVisible();
  await expect(getScoreButton(page)).toBeVisible();
}

/** Drags from the chart's left edge to `fraction` of its width. */
export async function dragChart(page: Page, chart: Locator, fraction: number): Promise<void> {
  await chart.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await chart.boundingBox())!;
  await page.mouse.move(x + 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * fraction, y + height / 2, { steps: 8 });
  await page.mouse.up();
}
