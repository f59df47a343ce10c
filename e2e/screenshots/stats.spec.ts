import path from 'node:path';

import { expect, type Page, test } from '@playwright/test';

import { getButton, getDatasetPhoto, getText, openApp, openTab, pickPhoto } from '../support/app';
import { chooseSpecies, openNewCatch, saveCatch } from '../support/catchEditor';
import { REPOSITORY_DIRECTORY } from '../support/environment';
import { loadSampleCatches } from '../support/sampleCatches';
import { saveScreenshot } from '../support/screenshot';

async function openStats(page: Page) {
  await openTab(page, 'Log');
  await getButton(page, 'Stats').click();
}

async function saveCardScreenshot(page: Page, name: string) {
  await getButton(page, 'Share catch').click();
  await expect(getButton(page, 'Share this card')).toBeEnabled();
  await saveScreenshot(page, name);
}

test('free stats and card', async ({ page }) => {
  await openApp(page, { login: 'free' });
  await openStats(page);
  await expect(getText(page, 'No catches to count yet')).toBeVisible();
  await saveScreenshot(page, 'stats-empty');

  await loadSampleCatches(page);
  await expect(getButton(page, 'Unlock with Premium')).toBeVisible();
  await saveScreenshot(page, 'stats-locked');

  await getButton(page, 'Back').click();
  await getButton(page, /^Red drum,/)
    .first()
    .click();
  await saveCardScreenshot(page, 'share-free');
});

test('premium stats', async ({ page }) => {
  await openApp(page, { login: 'premium' });
  await loadSampleCatches(page);
  await openStats(page);
  await expect(getText(page, 'By hour')).toBeVisible();
  await saveScreenshot(page, 'stats-premium');

  for (const title of ['By species', 'Size by bait', 'By tide', 'By wind direction']) {
    await getText(page, title).evaluate((element) => element.scrollIntoView({ block: 'start' }));
    await saveScreenshot(page, `stats-${title.toLowerCase().replaceAll(' ', '-')}`);
  }

  await getButton(page, /^Personal bests/).click();
  await expect(page.getByRole('heading', { name: 'Personal bests' })).toBeVisible();
  await saveScreenshot(page, 'stats-personal-bests');
  await getButton(page, 'Back').click();

  await getButton(page, 'Species: All species').click();
  await saveScreenshot(page, 'stats-filter');
  await page.getByRole('radio', { name: 'Sheepshead' }).click();
  await saveScreenshot(page, 'stats-few-days');
  await getButton(page, /^Crab: /).click();
  await saveScreenshot(page, 'stats-catches');
  await getButton(page, 'Back').click();

  await getButton(page, 'Species: Sheepshead').click();
  await page.getByRole('radio', { name: /perch/i }).click();
  await getButton(page, 'Period: All time').click();
  await page.getByRole('radio', { name: 'This month' }).click();
  await saveScreenshot(page, 'stats-no-matches');
});

test('premium card', async ({ page }) => {
  await openApp(page, { login: 'premium' });
  await openNewCatch(page);
  await chooseSpecies(page, 'Red drum');
  await pickPhoto(page, 'Gallery', getDatasetPhoto('sciaenops-ocellatus/135abeb8d2.webp'));
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await page.getByLabel('Length').fill('74');
  await page.getByLabel('Weight').fill('4,3');
  await page
    .getByLabel('Bait', { exact: true })
    .fill('Chartreuse paddle tail on a quarter ounce jig');
  await page.getByRole('radio', { name: 'Approximate' }).click();
  await saveCatch(page);
  await saveCardScreenshot(page, 'share-premium');

  const download = page.waitForEvent('download');
  await getButton(page, 'Share this card').click();
  await (await download).saveAs(path.join(REPOSITORY_DIRECTORY, 'screenshots', 'shared-card.png'));
});
