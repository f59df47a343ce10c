/** Composes screenshots/screens.jpg, the source of docs/images/screens.jpg, from sample data. */
import path from 'node:path';

import { expect, type Page, test } from '@playwright/test';

import { getButton, getText, openApp, openTab } from '../support/app';
import { REPOSITORY_DIRECTORY } from '../support/environment';
import { choosePlace, overrideWeather } from '../support/forecast';
import { openMap, waitForMap } from '../support/map';
import { loadSampleCatches } from '../support/sampleCatches';
import { openSpecies, openSpeciesLibrary } from '../support/species';

const SETTLE_MS = 1000;
const STRIP_STYLE = `
  body { margin: 0 }
  main { display: flex; gap: 24px; box-sizing: border-box; width: 1600px; padding: 32px; background: #E3E9F3 }
  img { flex: 1; min-width: 0; border-radius: 32px; box-shadow: 0 8px 20px #0F172A2E }
`;

async function captureImageTag(page: Page): Promise<string> {
  await page.waitForTimeout(SETTLE_MS);
  return `<img src="data:image/png;base64,${(await page.screenshot()).toString('base64')}">`;
}

test('the README’s strip', async ({ page, browser }) => {
  await page.emulateMedia({ colorScheme: 'light' });
  await page.clock.setSystemTime(new Date().setUTCHours(12, 41));
  await overrideWeather(page, () => ({}));
  await openApp(page, { login: 'premium', units: 'metric' });
  await loadSampleCatches(page);
  await choosePlace(page, 'Charleston');
  const imageTags = [await captureImageTag(page)];

  await openSpeciesLibrary(page);
  await openSpecies(page, 'Largemouth bass');
  await expect(getText(page, /^Your best/)).toBeVisible();
  imageTags.push(await captureImageTag(page));
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await openTab(page, 'Log');
  await expect(getText(page, '48 catches')).toBeVisible();
  await expect(getText(page, /not synced/)).toBeHidden();
  imageTags.push(await captureImageTag(page));

  await page.emulateMedia({ colorScheme: 'dark' });
  await getButton(page, 'Stats').click();
  await expect(getText(page, 'By hour')).toBeVisible();
  imageTags.push(await captureImageTag(page));
  await getButton(page, 'Back').click();

  await openMap(page);
  await getButton(page, 'List waypoints').click();
  await getButton(page, /^Herdsman reeds,/).click();
  await expect(getText(page, '© OpenStreetMap')).toBeVisible();
  await waitForMap(page);
  imageTags.push(await captureImageTag(page));

  const strip = await browser.newPage({ viewport: { width: 1600, height: 900 } });
  await strip.setContent(`<style>${STRIP_STYLE}</style><main>${imageTags.join('')}</main>`);
  await strip.getByRole('main').screenshot({
    path: path.join(REPOSITORY_DIRECTORY, 'screenshots/screens.jpg'),
    quality: 92,
    scale: 'css',
  });
  await strip.close();
});
