import { expect, type Request, test } from '@playwright/test';

import { MOON_PHASE_NAMES } from '@/domain/forecast/moon';

import { getButton, getText, openApp } from './support/app';
import {
  dragChart,
  getChart,
  getScoreButton,
  openTidesWeather,
  overrideWeather,
  searchPlaces,
} from './support/forecast';

const MAX_FORECAST_BYTES = 30_000;

/** Morning in Charleston, when Tides & Weather opens on the day and not on the night. */
const MORNING_TIME = new Date().setUTCHours(12, 41);

test('acceptance check 1: Forecast shows today’s score, a major window and the moon, and day 3 opens Paywall', async ({
  page,
}) => {
  await openApp(page, { isFirstLaunch: true });
  await getButton(page, 'Continue as a guest').click();

  await expect(getScoreButton(page)).toHaveAccessibleName(/^Today’s/);
  await expect(getChart(page, 'Bite score')).toHaveAccessibleName(/Major window from \d\d:\d\d/);
  await expect(getText(page, new RegExp(Object.values(MOON_PHASE_NAMES).join('|')))).toBeVisible();

  const lockedDays = getButton(page, /locked/);
  await expect(lockedDays).toHaveCount(6);
  await lockedDays.nth(1).click();
  await expect(getButton(page, 'Restore purchases')).toBeVisible();
});

test('acceptance check 10: an inland spot has no tide data and still has its wind chart', async ({
  page,
}) => {
  await page.context().setGeolocation({ latitude: 39.74, longitude: -104.99 });
  await openApp(page);

  await openTidesWeather(page);

  await expect(getChart(page, 'Wind')).toBeVisible();
  await expect(getChart(page, 'Wind')).toHaveAccessibleName(/Highest \d+ kph/);
  await expect(getText(page, 'No tide data for this spot')).toBeVisible();
  await expect(getChart(page, 'Tide')).toHaveCount(0);
});

test('dragging one chart moves the cursor of the others to that hour', async ({ page }) => {
  await page.clock.setSystemTime(MORNING_TIME);
  await openApp(page);
  await openTidesWeather(page);
  await getChart(page, 'Tide').waitFor();

  await dragChart(page, getChart(page, 'Tide'), 0.75);

  const reading = await getChart(page, 'Tide').getAttribute('aria-valuetext');
  const hourText = reading?.match(/^\d\d:00/)?.[0];
  await expect(getChart(page, 'Pressure')).toHaveAttribute(
    'aria-valuetext',
    new RegExp(`^${hourText} · \\d+ mb$`),
  );
});

test('the right half of a rain bar reads the value of that bar', async ({ page }) => {
  await page.clock.setSystemTime(MORNING_TIME);
  await overrideWeather(page, ({ time }) => ({
    precipitationMm: new Date(time).getUTCHours() % 2 === 0 ? 6.2 : 1,
  }));
  await openApp(page);
  await openTidesWeather(page);
  const chart = getChart(page, 'Rain');
  await dragChart(page, chart, 12.25 / 24);
  const leftHalfReading = await chart.getAttribute('aria-valuetext');

  await dragChart(page, chart, 12.7 / 24);

  await expect(chart).toHaveAttribute('aria-valuetext', leftHalfReading!);
});

test('typed coordinates in Miami get the tides of the NOAA station', async ({ page }) => {
  await openApp(page);
  await searchPlaces(page, '25.7705, −80.1895');
  await page.getByRole('radio').first().click();

  await openTidesWeather(page);

  await expect(getText(page, /^Station: Miami/)).toBeVisible();
});

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  test(`the next tides need no scrolling at a height of ${viewport.height} pt`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);

    await openApp(page);

    await expect(getButton(page, /^Tides & Weather\. /)).toBeInViewport({ ratio: 1 });
  });
}

test('a whole forecast is two requests and under 30 kB, without the place file', async ({
  page,
}) => {
  const requests: Request[] = [];
  page.on('request', (request) => {
    if (/\/(weather|tides)\?|places\.zip/.test(request.url())) requests.push(request);
  });
  await openApp(page);

  await openTidesWeather(page);
  await getChart(page, 'Tide').waitFor();

  const paths = requests.map((request) => new URL(request.url()).pathname);
  const sizes = await Promise.all(requests.map((request) => request.sizes()));
  const byteCount = sizes.reduce((sum, size) => sum + size.responseBodySize, 0);
  console.log(`Forecast download: ${byteCount} bytes`);
  expect(paths.sort()).toEqual(['/tides', '/weather']);
  expect(byteCount).toBeLessThan(MAX_FORECAST_BYTES);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a vertical swipe on a chart scrolls the page and selects no hour', async ({ page }) => {
    await openApp(page);
    await openTidesWeather(page);
    const chart = getChart(page, 'Wind');
    const { x, y } = (await chart.boundingBox())!;
    const session = await page.context().newCDPSession(page);

    for (const [index, type] of (['touchStart', 'touchMove', 'touchMove'] as const).entries()) {
      const touchPoints = [{ x: x + 100 + 2 * index, y: y + 40 - 40 * index }];
      await session.send('Input.dispatchTouchEvent', { type, touchPoints });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    await expect.poll(async () => (await chart.boundingBox())?.y).toBeLessThan(y - 30);
    await expect(chart).toHaveAttribute('aria-valuetext', /^Now/);
  });
});
