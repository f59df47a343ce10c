import { expect, test } from '@playwright/test';

import { getButton, getText, openApp } from '../support/app';
import { getScoreButton } from '../support/forecast';
import { saveScreenshot } from '../support/screenshot';
import { getServices } from '../support/services';

test('error boundary', async ({ page }) => {
  await openApp(page);
  await expect(getScoreButton(page)).toBeVisible();
  // The development build's error overlay would cover the screen.
  await page.addStyleTag({ content: 'body > :not(#root) { display: none !important }' });
  const services = await getServices(page);
  await services.evaluate(({ locale }) => {
    locale.uses24HourClock = () => {
      throw new Error('Simulated render failure.');
    };
  });
  await getScoreButton(page).click();
  await expect(getText(page, 'Creel hit a snag')).toBeVisible();
  await saveScreenshot(page, 'shell-error');

  await services.evaluate(({ locale }) => void (locale.uses24HourClock = () => true));
  await getButton(page, 'Back to the start').click();
  await expect(getScoreButton(page)).toBeVisible();
});

test('units', async ({ page }) => {
  await openApp(page, { units: 'imperial' });
  await getButton(page, 'Profile').click();
  await getButton(page, /Choose each unit/).click();
  await page.getByRole('radio', { name: 'knots' }).click();
  await saveScreenshot(page, 'settings-units');
});
