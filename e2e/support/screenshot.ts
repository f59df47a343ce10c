import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { getContrastRatio, MIN_TEXT_CONTRAST } from '../../mobile/tests/support/contrast';
import { COLOR_SCHEME, REPOSITORY_DIRECTORY, TEXT_SCALE, VIEWPORT } from './environment';

const MIN_TARGET_SIZE = 44;
const MIN_LIGHT_CHANNEL = 200;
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

/**
 * Visible text below MIN_TEXT_CONTRAST on its nearest opaque ancestor. Light text is skipped, as
 * it mostly lies on a gradient or photo, which is not an ancestor; theme.test.ts covers its fills.
 */
async function findLowContrastText(page: Page): Promise<string[]> {
  const samples = await page
    .locator('[dir=auto]:not([aria-hidden=true], input, textarea)')
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) => {
      const parseColor = (color: string) => color.match(/[\d.]+/g)!.map(Number);
      function findFill(element: HTMLElement | null): number[] {
        if (!element) return [255, 255, 255];
        const fill = parseColor(getComputedStyle(element).backgroundColor);
        const hasAlpha = fill.length === 4;
        return hasAlpha ? findFill(element.parentElement) : fill;
      }
      return elements.map((element) => ({
        text: element.innerText,
        color: parseColor(getComputedStyle(element).color).slice(0, 3),
        fill: findFill(element),
      }));
    });
  return samples
    .filter(({ color }) => Math.min(...color) < MIN_LIGHT_CHANNEL)
    .filter(({ color, fill }) => getContrastRatio(color, fill) < MIN_TEXT_CONTRAST)
    .map(({ text, color, fill }) => `"${text}" is rgb(${color}) on rgb(${fill})`);
}

/** Saves screenshots/<size>-<scheme>/<name>.png, and checks the controls and text that it shows. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  const sizeName = `${VIEWPORT.width}x${VIEWPORT.height}${TEXT_SCALE === 1 ? '' : '-large-text'}`;
  await page.waitForTimeout(TRANSITION_MS);
  await page.screenshot({
    path: path.join(
      REPOSITORY_DIRECTORY,
      'screenshots',
      `${sizeName}-${COLOR_SCHEME}`,
      `${name}.png`,
    ),
  });
  expect.soft(await findInaccessibleControls(page), `Controls in ${name}`).toEqual([]);
  expect.soft(await findLowContrastText(page), `Contrast in ${name}`).toEqual([]);
}
