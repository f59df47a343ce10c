import { expect, type Page } from '@playwright/test';

import { getButton, getText, openTab } from './app';
import { searchSpecies } from './species';

export async function openNewCatch(page: Page): Promise<void> {
  await openTab(page, 'Log');
  await getButton(page, 'Add catch').click();
  await expect(page.getByLabel('Coordinates')).toHaveValue('32.7712, -79.8946');
}

export async function chooseSpecies(page: Page, commonName: string): Promise<void> {
  await getButton(page, 'Choose species').click();
  await searchSpecies(page, commonName);
  await page.getByRole('dialog').getByRole('button', { name: commonName, exact: true }).click();
}

/** Saves the editor and waits for Catch detail. */
export async function saveCatch(page: Page): Promise<void> {
  await getButton(page, 'Save catch').click();
  await expect(getText(page, 'Weather at the catch')).toBeVisible();
}
