import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { COLOR_SCHEME, REPOSITORY_DIRECTORY, TEXT_SCALE, VIEWPORT } from './environment';
import { findLowContrastText } from './textContrast';

const MIN_TARGET_SIZE = 44;
const TRANSITION_MS = 450;
const CONTROL_SELECTOR = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link']
  .map((role) => `[role=${role}]`)
  .join();

/** Visible controls that lack an accessible name or are smaller than MIN_TARGET_SIZE. */
function findInaccessibleControls(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter((control) => control.offsetWidth > 0 && !control.closest('[aria-hidden=true]'))
        .map((control) => ({
          name: control.ariaLabel ?? control.innerText,
          size: Math.min(control.offsetWidth, control.offsetHeight),
        }))
        .filter(({ name, size }) => name === '' || size < minSize)
        .map(({ name, size }) => `"${name}" is ${size} pt`),
    MIN_TARGET_SIZE,
  );
}

/** Saves screenshots/<size>-<scheme>/<name>.png, and checks the controls and text that it shows. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  const sizeName = `${VIEWPORT.width}x${VIEWPORT.height}${TEXT_SCALE === 1 ? '' : '-large-text'}`;
  await page.waitForTimeout(TRANSITION_MS);
  const screenshot = await page.screenshot({
    path: path.join(
      REPOSITORY_DIRECTORY,
      'screenshots',
      `${sizeName}-${COLOR_SCHEME}`,
      `${name}.png`,
    ),
  });
  expect.soft(await findInaccessibleControls(page), `Controls in ${name}`).toEqual([]);
  expect.soft(await findLowContrastText(page, screenshot), `Contrast in ${name}`).toEqual([]);
}
