import { expect, type Page, test } from '@playwright/test';

import { getButton, getDatasetPhoto, getText, openApp, openTab, pickPhoto } from './support/app';
import { chooseSpecies, openNewCatch, saveCatch } from './support/catchEditor';
import { openMap } from './support/map';
import { loadSampleCatches } from './support/sampleCatches';

async function enterBass(page: Page, lengthCm: string) {
  await openNewCatch(page);
  await chooseSpecies(page, 'Largemouth bass');
  await page.getByLabel('Length').fill(lengthCm);
  await page.getByLabel('Bait', { exact: true }).fill('worm');
}

test.beforeEach(({ page }) => openApp(page, { units: 'metric' }));

test('acceptance check 5: a saved catch is listed, pinned and has weather', async ({ page }) => {
  await enterBass(page, '42');

  await saveCatch(page);

  await expect(getText(page, /^\d+ mb$/)).toBeVisible();
  await expect(getText(page, /^\d+ kph$/)).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Largemouth bass, .*42 cm, worm/)).toBeVisible();
  await openMap(page);
  await expect(getButton(page, 'Catch')).toBeVisible();
});

test('acceptance check 6: an offline catch gets its weather on reconnect', async ({
  page,
  context,
}) => {
  await enterBass(page, '42');
  await context.setOffline(true);

  await saveCatch(page);
  await expect(getText(page, 'Pending')).toBeVisible();
  await context.setOffline(false);

  await expect(getText(page, /^\d+ mb$/)).toBeVisible();
  await expect(getText(page, 'Pending')).toBeHidden();
});

test('acceptance check 7: a length of 600 cm is refused', async ({ page }) => {
  await enterBass(page, '600');

  await getButton(page, 'Save catch').click();

  await expect(getText(page, 'Length must be 0 to 500 cm')).toBeInViewport();
  await page.reload();
  await openTab(page, 'Log');
  await expect(getText(page, 'No catches yet')).toBeVisible();
});

test('acceptance check 12: a deleted catch leaves the list, map and Stats', async ({ page }) => {
  await enterBass(page, '42');
  await saveCatch(page);
  await getButton(page, 'Back').click();
  await openMap(page);
  await expect(getButton(page, 'Catch')).toBeVisible();
  await openTab(page, 'Log');
  await getButton(page, /^Largemouth bass,/).click();

  await getButton(page, 'Delete catch').click();
  await getButton(page, 'Delete').click();

  await expect(getText(page, 'No catches yet')).toBeVisible();
  await openMap(page);
  await expect(getButton(page, 'Catch')).toBeHidden();
  await openTab(page, 'Log');
  await getButton(page, 'Stats').click();
  await expect(page.getByLabel('Total catches: 0')).toBeVisible();
});

test('a photo survives an edit of the bait and a restart', async ({ page }) => {
  await enterBass(page, '42');
  await pickPhoto(page, 'Gallery', getDatasetPhoto('sciaenops-ocellatus/135abeb8d2.webp'));
  await getButton(page, 'Remove photo').waitFor();
  await saveCatch(page);

  await getButton(page, 'Edit catch').click();
  await page.getByLabel('Bait', { exact: true }).fill('jig');
  await saveCatch(page);
  await page.reload();

  await openTab(page, 'Log');
  await getButton(page, /^Largemouth bass, .*jig/).click();
  await expect(page.getByAltText('Photo of Largemouth bass')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
});

test('scrolling loads the log to its oldest catch', async ({ page }) => {
  await loadSampleCatches(page);
  await openTab(page, 'Log');
  await getButton(page, /^Red drum, Yesterday/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getButton(page, /6:00.* UTC\+8, /)).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('Same again saves the fish where the phone is now', async ({ page, context }) => {
  await enterBass(page, '42');
  await saveCatch(page);
  await context.setGeolocation({ latitude: 33.2815, longitude: -80.0402 });

  await getButton(page, 'Same again').click();
  await getButton(page, 'Save catch').click();
  await getButton(page, 'Undo').waitFor();

  await getButton(page, 'Back').click();
  await getButton(page, /^Largemouth bass, [^,]+, [^,]+, worm$/).click();
  await expect(getText(page, '33.2815, -80.0402')).toBeVisible();
});

test('the second tap of a double tap on Same again does not save a catch', async ({ page }) => {
  await enterBass(page, '42');
  await saveCatch(page);
  const { x, y, width, height } = (await getButton(page, 'Same again').boundingBox())!;

  await page.mouse.dblclick(x + width / 2, y + height / 2);

  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Largemouth bass,/)).toHaveCount(1);
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('the editor shows a 12-hour time', async ({ page }) => {
    await openNewCatch(page);

    await expect(getButton(page, /^Time: \d+:\d\d\s[ap]m$/)).toBeVisible();
  });
});

test('two clicks on Delete at one instant go back one screen', async ({ page }) => {
  await loadSampleCatches(page);
  await openTab(page, 'Log');
  await getButton(page, 'Stats').click();
  await getButton(page, /^Largest catch/).click();
  await getButton(page, 'Delete catch').click();

  await getButton(page, 'Delete').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expect(getButton(page, 'Total catches: 47')).toBeVisible();
});
