/** Measures text contrast from pixels, so that text on a gradient or a photo is covered too. */
import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { getContrastRatio, MIN_TEXT_CONTRAST, type Rgb } from '../../mobile/tests/support/contrast';

const HIDE_TEXT_STYLE = `[dir=auto], [dir=auto] * { -webkit-text-fill-color: transparent !important }
  svg text { fill: transparent !important }`;
/** A pixel within this distance of the text's color, in each channel, is the inside of a glyph. */
const MAX_CHANNEL_DIFFERENCE = 6;
/** The share of a text's pixels that may be below the minimum, as where a grid line crosses it. */
const MAX_FAILING_FRACTION = 0.1;
const MIN_GLYPH_PIXEL_COUNT = 10;

interface TextRun {
  text: string;
  color: Rgb;
  /** In pixels of the screenshot. */
  box: { left: number; top: number; right: number; bottom: number };
}

/** The text that is on top along its diagonal, so under no dialog, bar or floating button. */
function listTextRuns(page: Page): Promise<TextRun[]> {
  return page
    .locator('[dir=auto]:not([aria-hidden=true], input, textarea), svg text')
    .filter({ visible: true })
    .evaluateAll((elements) => {
      const sheet = new CSSStyleSheet();
      sheet.replaceSync('[dir=auto], svg text { pointer-events: auto !important }');
      document.adoptedStyleSheets.push(sheet);
      const topElements = elements.filter((element) => {
        // WCAG sets no minimum for a disabled control.
        if (element.closest('[aria-disabled=true]')) return false;
        const { x, y, width, height } = element.getBoundingClientRect();
        return [0.1, 0.5, 0.9].every((fraction) =>
          element.contains(document.elementFromPoint(x + width * fraction, y + height * fraction)),
        );
      });
      document.adoptedStyleSheets.pop();

      return topElements.map((element) => {
        const style = getComputedStyle(element);
        const color = element instanceof SVGElement ? style.fill : style.color;
        const { left, top, right, bottom } = element.getBoundingClientRect();
        const toPixels = (points: number) => Math.round(points * devicePixelRatio);
        return {
          text: element.textContent ?? '',
          color: color
            .match(/[\d.]+/g)!
            .slice(0, 3)
            .map(Number),
          box: {
            left: toPixels(left),
            top: toPixels(top),
            right: toPixels(right),
            bottom: toPixels(bottom),
          },
        };
      });
    });
}

function getPixel(image: PNG, x: number, y: number): Rgb {
  const offset = (y * image.width + x) * 4;
  return [image.data[offset], image.data[offset + 1], image.data[offset + 2]];
}

/** The contrast ratio at each pixel of the run that has its color. Dimmed text has none. */
function listGlyphContrasts({ color, box }: TextRun, image: PNG, background: PNG): number[] {
  const ratios: number[] = [];
  for (let y = Math.max(box.top, 0); y < Math.min(box.bottom, image.height); y += 1) {
    for (let x = Math.max(box.left, 0); x < Math.min(box.right, image.width); x += 1) {
      const isGlyph = getPixel(image, x, y).every(
        (channel, index) => Math.abs(channel - color[index]) <= MAX_CHANNEL_DIFFERENCE,
      );
      if (isGlyph) ratios.push(getContrastRatio(color, getPixel(background, x, y)));
    }
  }
  return ratios;
}

/** Describes each text in `screenshot`, of the page's current state, that is below WCAG AA. */
export async function findLowContrastText(page: Page, screenshot: Buffer): Promise<string[]> {
  const runs = await listTextRuns(page);
  const image = PNG.sync.read(screenshot);
  const background = PNG.sync.read(await page.screenshot({ style: HIDE_TEXT_STYLE }));
  return runs.flatMap((run) => {
    const ratios = listGlyphContrasts(run, image, background).sort(
      (first, second) => first - second,
    );
    if (ratios.length < MIN_GLYPH_PIXEL_COUNT) return [];
    const ratio = ratios[Math.floor(ratios.length * MAX_FAILING_FRACTION)];
    return ratio < MIN_TEXT_CONTRAST ? [`"${run.text}" has ${ratio.toFixed(2)}`] : [];
  });
}
