import { expect, type Page } from '@playwright/test';

import { getButton, getText, openTab } from './app';

export async function openSpeciesLibrary(page: Page): Promise<void> {
  await openTab(page, 'Identify');
  await getButton(page, 'Species library').click();
}

export async function searchSpecies(page: Page, query: string): Promise<void> {
  await page.getByRole('searchbox', { name: 'Search species', exact: true }).fill(query);
  // The list recycles its rows, so one that is found before the results arrive can change species.
  await expect(getText(page, /popular catches first$/)).toBeHidden();
}

/** From the library, searches for `commonName` and opens its page. */
export async function openSpecies(page: Page, commonName: string): Promise<void> {
  await searchSpecies(page, commonName);
  await getButton(page, commonName).click();
}
