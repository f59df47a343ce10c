import { expect, type Page } from '@playwright/test';

import { getButton, getText } from './app';

/** Runs one of the tools at the end of Profile, which must be open. */
export async function runDeveloperTool(page: Page, label: string): Promise<void> {
  await expect(getText(page, 'Developer tools')).toBeVisible();
  const openButton = getButton(page, 'Developer tools');
  if (await openButton.isVisible()) await openButton.click();
  await getButton(page, label).click();
  await expect(getText(page, `Done: ${label}`)).toBeVisible();
}
