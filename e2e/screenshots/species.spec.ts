import { expect, test } from '@playwright/test';

import { getButton, getText, openApp, openTab } from '../support/app';
import { BASS_PHOTO, identifyDatasetPhoto } from '../support/identify';
import { loadSampleCatches } from '../support/sampleCatches';
import { saveScreenshot } from '../support/screenshot';
import { openSpecies, openSpeciesLibrary, searchSpecies } from '../support/species';

test('species search', async ({ page }) => {
  await openApp(page);
  await openSpeciesLibrary(page);
  await saveScreenshot(page, 'species-search');

  await searchSpecies(page, 'dorado');
  await saveScreenshot(page, 'species-search-other-names');

  await searchSpecies(page, 'kraken');
  await expect(getText(page, 'No species found')).toBeVisible();
  await saveScreenshot(page, 'species-search-empty');
});

test('species detail with catches', async ({ page }) => {
  await openApp(page, { units: 'metric' });
  await loadSampleCatches(page);
  await openSpeciesLibrary(page);
  await saveScreenshot(page, 'species-search-my-catches');
  await openSpecies(page, 'Largemouth bass');
  await expect(getText(page, /^Your best/)).toBeVisible();
  await saveScreenshot(page, 'species-detail');

  await getText(page, 'Family').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'species-detail-scrolled');
});

test('species detail with notices and a long name', async ({ page }) => {
  await openApp(page, { units: 'imperial' });
  await openSpeciesLibrary(page);
  await openSpecies(page, 'Narrow-barred Spanish mackerel');
  await saveScreenshot(page, 'species-detail-danger');

  await getText(page, 'Family').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'species-detail-no-catches');

  await getButton(page, 'Back').click();
  await openSpecies(page, 'Lesser weever');
  await saveScreenshot(page, 'species-detail-no-photos');
});

test('species detail of a match', async ({ page }) => {
  await openApp(page, { login: 'free' });
  await openTab(page, 'Identify');
  await identifyDatasetPhoto(page, BASS_PHOTO);
  await getButton(page, /^Best match/).click();
  await expect(getText(page, 'Typical size')).toBeVisible();
  await saveScreenshot(page, 'species-detail-match');

  await getButton(page, /^Compare with/)
    .filter({ visible: true })
    .first()
    .click();
  await saveScreenshot(page, 'species-compare-photo');

  await getButton(page, /^Log as/)
    .last()
    .scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'species-compare-photo-scrolled');
});

for (const [name, commonName, otherName] of [
  ['walleye', 'Walleye', 'Sauger'],
  ['mackerel', 'King mackerel', 'Atlantic Spanish mackerel'],
  ['flatfish', 'European plaice', 'Common dab'],
  ['descriptions', 'Golden redhorse', 'Black redhorse'],
]) {
  test(`compare ${name}`, async ({ page }) => {
    await openApp(page);
    await openSpeciesLibrary(page);
    await openSpecies(page, commonName);
    await getButton(page, `Compare with ${otherName}`).click();
    await saveScreenshot(page, `species-compare-${name}`);
  });
}
