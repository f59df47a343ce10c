import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { REPOSITORY_DIRECTORY, TEXT_SCALE, VIEWPORT } from './environment';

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

/** Saves screenshots/<size>/<name>.png, and checks the controls that it shows. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  const sizeName = `${VIEWPORT.width}x${VIEWPORT.height}${TEXT_SCALE === 1 ? '' : '-large-text'}`;
  await page.waitForTimeout(TRANSITION_MS);
  await page.screenshot({
    path: path.join(REPOSITORY_DIRECTORY, 'screenshots', sizeName, `${name}.png`),
  });
  expect.soft(await findInaccessibleControls(page), `Controls in ${name}`).toEqual([]);
}
