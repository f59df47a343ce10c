import type { Locator, Page } from '@playwright/test';

import { getButton, openTab } from './app';

export async function openSpeciesLibrary(page: Page): Promise<void> {
  await openTab(page, 'Identify');
  await getButton(page, 'Species library').click();
}

export function getSpeciesSearchField(page: Page): Locator {
  return page.getByRole('searchbox', { name: 'Search species', exact: true });
}

export async function searchSpecies(page: Page, query: string): Promise<void> {
  await getSpeciesSearchField(page).fill(query);
}

/** From the library, searches for `commonName` and opens its page. */
export async function openSpecies(page: Page, commonName: string): Promise<void> {
  await searchSpecies(page, commonName);
  await getButton(page, commonName).click();
}
