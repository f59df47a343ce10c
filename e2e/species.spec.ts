import { expect, type Page, test } from '@playwright/test';

import { getButton, getText, openApp } from './support/app';
import {
  getSpeciesSearchField,
  openSpecies,
  openSpeciesLibrary,
  searchSpecies,
} from './support/species';

async function scrollListDown(page: Page): Promise<void> {
  await getButton(page, 'Bluegill').hover();
  await page.mouse.wheel(0, 5000);
  await expect(getButton(page, 'Bluegill')).not.toBeInViewport();
}

test('a guest finds a species by another name and reads about it offline', async ({ page }) => {
  await openApp(page, { units: 'metric' });
  await openSpeciesLibrary(page);
  await page.context().setOffline(true);

  await searchSpecies(page, 'Walleyed-Pike');
  await getButton(page, 'Walleye').click();

  await expect(getText(page, 'Sander vitreus')).toBeVisible();
  await expect(getText(page, /^\d+–\d+ cm$/)).toBeVisible();
});

test('a new search shows its best match after the list was scrolled', async ({ page }) => {
  await openApp(page);
  await openSpeciesLibrary(page);
  await scrollListDown(page);

  await searchSpecies(page, 'snapper');

  await expect(getButton(page, 'Red snapper')).toBeInViewport();
});

test('deleting a query key by key restores the full list', async ({ page }) => {
  const query = 'walleye';
  await openApp(page);
  await openSpeciesLibrary(page);
  const searchField = getSpeciesSearchField(page);
  await searchField.pressSequentially(query, { delay: 150 });

  for (let index = 0; index < query.length; index++) {
    await searchField.press('Backspace', { delay: 150 });
  }

  await expect(getButton(page, 'Largemouth bass')).toBeVisible();
});

test('the header of a scrolled species page collapses to its name', async ({ page }) => {
  await openApp(page);
  await openSpeciesLibrary(page);
  await openSpecies(page, 'Walleye');

  await getText(page, 'Typical size').hover();
  await page.mouse.wheel(0, 2000);

  await expect(page.getByRole('heading', { name: 'Walleye' }).first()).toBeInViewport();
  await expect(getText(page, 'Species')).toBeHidden();
});
