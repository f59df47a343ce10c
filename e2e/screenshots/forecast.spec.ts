import { expect, type Page, test } from '@playwright/test';

import { DAY_MS, HOUR_MS } from '@/domain/time/dateTime';

import { getButton, getText, openApp } from '../support/app';
import {
  choosePlace,
  dragChart,
  getChart,
  getScoreButton,
  openTidesWeather,
  overrideWeather,
  searchPlaces,
  type WeatherHour,
} from '../support/forecast';
import { loadSampleCatches } from '../support/sampleCatches';
import { saveScreenshot } from '../support/screenshot';

const FORECAST_URL = /\/(weather|tides)\?/;

/** Showers in the afternoon at Charleston. */
function addShowers({ time }: WeatherHour): Partial<WeatherHour> {
  return { precipitationMm: [0.4, 1.1, 1.8, 0.8, 0.3][new Date(time).getUTCHours() - 19] ?? 0 };
}

async function scrollToEnd(page: Page) {
  await getText(page, /Drag a chart/).scrollIntoViewIfNeeded();
}

test('free plan', async ({ page }) => {
  // Morning in Charleston, on a day that the dev server has weather for.
  await page.clock.setSystemTime(new Date().setUTCHours(12, 41));
  await overrideWeather(page, addShowers);
  await openApp(page);
  await expect(getScoreButton(page)).toBeVisible();
  await saveScreenshot(page, 'forecast-free');

  await dragChart(page, getChart(page, 'Bite score'), 0.6);
  await saveScreenshot(page, 'forecast-hour-selected');
  await getButton(page, /^Today, score/).click();

  await getScoreButton(page).click();
  await saveScreenshot(page, 'forecast-factors');
  await getButton(page, 'Back').click();

  await openTidesWeather(page);
  await saveScreenshot(page, 'tides-coastal');
  await getButton(page, /change station/).click();
  await saveScreenshot(page, 'tides-stations');
  await getButton(page, 'Close').click();
  await getButton(page, 'Night').click();
  await saveScreenshot(page, 'tides-night');
  await getButton(page, 'Day').click();
  await dragChart(page, getChart(page, 'Wind'), 0.35);
  await scrollToEnd(page);
  await saveScreenshot(page, 'tides-hour-selected');
  await getButton(page, 'Back').click();

  await page.context().setOffline(true);
  await expect(getText(page, 'Offline')).toBeVisible();
  await saveScreenshot(page, 'forecast-offline-cached');
  await searchPlaces(page, '32.9, -79.9');
  await saveScreenshot(page, 'forecast-location-coordinates');
  await page.getByRole('radio').first().click();
  await expect(getText(page, /^Saved for/)).toBeVisible();
  await saveScreenshot(page, 'forecast-offline-nearby');
  await openTidesWeather(page);
  await getButton(page, /change station/).click();
  await saveScreenshot(page, 'tides-stations-offline');
});

test('premium plan on sample weather', async ({ page }) => {
  await openApp(page, { login: 'premium' });
  await loadSampleCatches(page);
  await getButton(page, /day, score \d+, wind/)
    .nth(2)
    .click();
  await saveScreenshot(page, 'forecast-premium-sample-weather');
  await getText(page, 'Best times this week').evaluate((title) => title.scrollIntoView());
  await saveScreenshot(page, 'forecast-best-times');
  await openTidesWeather(page);
  await getButton(page, 'Next day').click();
  await saveScreenshot(page, 'tides-later-day');
});

test('late evening, with an outdated run that covers part of the day', async ({ page }) => {
  // 20:50 or 21:50 in Charleston.
  const now = new Date().setUTCHours(1, 50);
  await page.clock.setSystemTime(now);
  await overrideWeather(page, () => ({}));
  await openApp(page);
  await expect(getScoreButton(page)).toBeVisible();
  await saveScreenshot(page, 'forecast-evening');

  const runAt = new Date(now - 7 * DAY_MS).toISOString();
  const dropMorning = ({ time }: WeatherHour) =>
    Date.parse(time) < now - 4 * HOUR_MS ? { windKph: null } : {};
  await overrideWeather(page, dropMorning, { runAt });
  await choosePlace(page, 'Key West');
  await expect(getText(page, 'The weather is out of date')).toBeVisible();
  await saveScreenshot(page, 'forecast-outdated-partial');
});

test('other places', async ({ page }) => {
  await overrideWeather(page, () => ({}));
  await openApp(page);
  await loadSampleCatches(page);
  await choosePlace(page, 'Denver');
  await saveScreenshot(page, 'forecast-inland');
  await openTidesWeather(page);
  await saveScreenshot(page, 'tides-inland');
  await getButton(page, 'Back').click();

  await searchPlaces(page, 'port');
  await saveScreenshot(page, 'forecast-location-results');
  await page.getByRole('searchbox').fill('xqzzy');
  await saveScreenshot(page, 'forecast-location-no-results');
  await page.getByRole('searchbox').fill('125.7, -80.2');
  await saveScreenshot(page, 'forecast-location-bad-coordinates');
  await getButton(page, 'Clear search').click();
  await saveScreenshot(page, 'forecast-location-choices');

  await page.context().setOffline(true);
  await page.getByRole('searchbox').fill('Key West');
  await page.getByRole('radio', { name: 'Key West' }).first().click();
  await expect(getText(page, 'Connect to load forecast')).toBeVisible();
  await saveScreenshot(page, 'forecast-offline-empty');
});

test('loading, server error and missing weather', async ({ page }) => {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(FORECAST_URL, async (route) => {
    await failure;
    await route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } });
  });
  await openApp(page);
  await expect(page.getByRole('progressbar', { name: 'Loading forecast' })).toBeVisible();
  await saveScreenshot(page, 'forecast-loading');

  failRequests();
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot(page, 'forecast-server-error');

  await page.unroute(FORECAST_URL);
  await overrideWeather(page, ({ time, ...values }) =>
    Object.fromEntries(Object.keys(values).map((name) => [name, null])),
  );
  await getButton(page, 'Try again').click();
  await expect(getText(page, 'No weather for this day yet')).toBeVisible();
  await saveScreenshot(page, 'forecast-missing-weather');
  await openTidesWeather(page);
  await saveScreenshot(page, 'tides-missing-weather');
});

test('imperial units, a 12-hour clock and strong wind', async ({ page }) => {
  // In a browser, expo-localization reads the clock setting from here.
  await page.addInitScript(() => {
    const { resolvedOptions } = Intl.DateTimeFormat.prototype;
    Intl.DateTimeFormat.prototype.resolvedOptions = function () {
      return { ...resolvedOptions.call(this), hourCycle: 'h12' };
    };
  });
  await overrideWeather(page, (hour) => ({
    ...addShowers(hour),
    windKph: hour.windKph! + 36,
    gustKph: hour.gustKph! + 50,
  }));
  await openApp(page, { units: 'imperial' });
  await expect(getText(page, 'Strong wind now')).toBeVisible();
  await saveScreenshot(page, 'forecast-imperial-wind-warning');
  await openTidesWeather(page);
  await saveScreenshot(page, 'tides-imperial');
  await scrollToEnd(page);
  await saveScreenshot(page, 'tides-imperial-end');
  await getButton(page, 'Back').click();
  await getText(page, 'Air').evaluate((tile) => tile.scrollIntoView());
  await saveScreenshot(page, 'forecast-imperial-end');
});

test('polar day or night', async ({ page }) => {
  await page.context().setGeolocation({ latitude: 89.9, longitude: 15 });
  await overrideWeather(page, () => ({}));
  await openApp(page);
  await expect(getScoreButton(page)).toBeVisible();
  await saveScreenshot(page, 'forecast-polar');
});

test.describe('without a position', () => {
  test('permission not yet asked', async ({ page }) => {
    await page.context().clearPermissions();
    await openApp(page);
    await expect(getButton(page, 'Use my location')).toBeVisible();
    await saveScreenshot(page, 'forecast-location-undetermined');
  });

  test('permission denied', async ({ page }) => {
    await page.context().clearPermissions();
    await page.context().grantPermissions([]);
    await openApp(page);
    await expect(getText(page, /Location is off/)).toBeVisible();
    await saveScreenshot(page, 'forecast-location-denied');
    await searchPlaces(page, '');
    await page.getByRole('radio', { name: 'Current location' }).click();
    await expect(getText(page, 'Location is off for Creel')).toBeVisible();
    await saveScreenshot(page, 'forecast-location-refused');
  });

  test('no fix', async ({ page }) => {
    await page.addInitScript(() => (navigator.geolocation.getCurrentPosition = () => {}));
    await openApp(page);
    await saveScreenshot(page, 'forecast-locating');
    await expect(getText(page, 'Can’t find your position')).toBeVisible();
    await saveScreenshot(page, 'forecast-no-fix');
  });
});
