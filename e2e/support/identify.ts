import type { Page } from '@playwright/test';

import { getButton, getDatasetPhoto, pickPhoto } from './app';

export const BASS_PHOTO = 'micropterus-nigricans/a5116be2a8.webp';
export const NO_FISH_PHOTO = 'no-fish/00514d692f.webp';

/** From the Identify tab to the crop screen. */
export async function pickDatasetPhoto(page: Page, relativePath: string): Promise<void> {
  await pickPhoto(page, 'Gallery', getDatasetPhoto(relativePath));
}

export async function identifyDatasetPhoto(page: Page, relativePath: string): Promise<void> {
  await pickDatasetPhoto(page, relativePath);
  await getButton(page, 'Identify').click();
}
