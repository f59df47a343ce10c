import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { getButton } from './app';

export interface FilePayload {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function createFile(name: string, content: string | Buffer): FilePayload {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

export async function openFromProfile(page: Page, screenName: 'Import' | 'Export'): Promise<void> {
  await getButton(page, 'Profile').click();
  await getButton(page, new RegExp(`^${screenName}`)).click();
}

/** Presses a button that opens a picker, and picks `files`. */
export async function pickFiles(
  page: Page,
  buttonName: string,
  files: FilePayload | string[],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(files);
}

/** The preview downloads the file that a phone would share. */
export async function exportFile(page: Page, buttonName: string): Promise<FilePayload> {
  const downloading = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  const download = await downloading;
  return createFile(download.suggestedFilename(), readFileSync(await download.path()));
}

export async function enterSpot(page: Page, coordinates: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Coordinates' }).fill(coordinates);
  await getButton(page, /^Use for/).click();
}

export const FISH_PHOTO_PATH = path.join(__dirname, 'fish.jpg');
