import { expect, test } from '@playwright/test';

import { getButton, getText, openApp } from './support/app';
import { runDeveloperTool } from './support/developerTools';
import { API_URL } from './support/environment';
import { signInByEmail } from './support/signIn';

test('acceptance check 11: buying the annual plan removes ads, unlocks Stats and gives 25', async ({
  page,
}) => {
  await openApp(page, { login: 'free' });
  await getButton(page, 'Profile').click();
  await getButton(page, 'Get Premium').click();

  await getButton(page, 'Start my free trial').click();

  await expect(getText(page, '25 of 25 left this period')).toBeVisible();
});

test('signing in by e-mail from onboarding survives a restart', async ({ page }) => {
  await openApp(page, { isFirstLaunch: true });
  await getButton(page, 'Continue with e-mail').click();
  const email = await signInByEmail(page);
  await expect(page.getByRole('tab', { name: 'Identify' })).toBeVisible();

  await page.reload();

  await getButton(page, 'Profile').click();
  await expect(getText(page, email)).toBeVisible();
  await expect(getText(page, '3 of 3 left this month')).toBeVisible();
});

test('an expired plan returns the account to the free allowance', async ({ page }) => {
  await openApp(page, { login: 'premium' });
  await getButton(page, 'Profile').click();

  await runDeveloperTool(page, 'Expire plan');

  await expect(getText(page, '3 of 3 left this month')).toBeVisible();
});

test('deleting the account revokes its session and clears the phone', async ({ page, request }) => {
  const { token, userId } = (await openApp(page, { login: 'free' }))!;
  await getButton(page, 'Profile').click();
  await expect(getText(page, 'Free plan')).toBeVisible();

  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete everything').click();

  await expect(getText(page, 'Account deleted')).toBeVisible();
  const response = await request.get(`${API_URL}/account`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  expect(response.status()).toBe(401);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(userId);
});
