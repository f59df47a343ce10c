import { expect, type Page, test } from '@playwright/test';

import { getButton, getText, openApp, openTab } from './support/app';
import { runDeveloperTool } from './support/developerTools';
import { API_URL } from './support/environment';
import { loadSampleCatches } from './support/sampleCatches';
import { signInByEmail } from './support/signIn';

const AD_TEXT = 'Banner 320 × 50';

test('acceptance check 11: buying the annual plan removes ads, unlocks Stats and gives 25', async ({
  page,
}) => {
  await openApp(page, { login: 'free' });
  await loadSampleCatches(page);
  await expect(getText(page, AD_TEXT)).toBeVisible();
  await getButton(page, 'Profile').click();
  await getButton(page, 'Get Premium').click();

  await getButton(page, 'Start my free trial').click();

  await expect(getText(page, '25 of 25 left this period')).toBeVisible();
  await getButton(page, 'Back').click();
  for (const tabName of ['Forecast', 'Videos', 'Log']) {
    await openTab(page, tabName);
    await expect(page.getByText(AD_TEXT)).toHaveCount(0);
  }
  await getButton(page, 'Stats').click();
  await expect(page.getByLabel(/^Red drum: \d+$/)).toBeVisible();
  await expect(getButton(page, 'Unlock with Premium')).toHaveCount(0);
});

async function signUpFromPaywall(page: Page) {
  await getButton(page, /locked, needs Premium/)
    .first()
    .click();
  await getButton(page, 'Sign in to continue').click();
  await signInByEmail(page);
}

test('a guest who signs up from the paywall returns to it', async ({ page }) => {
  await openApp(page);

  await signUpFromPaywall(page);

  await expect(getButton(page, 'Start my free trial')).toBeVisible();
});

test('a guest who signs up keeps the log', async ({ page }) => {
  await openApp(page);
  await loadSampleCatches(page);

  await signUpFromPaywall(page);

  await getButton(page, 'Start my free trial').waitFor();
  await getButton(page, 'Close').click();
  await openTab(page, 'Log');
  await expect(getText(page, /\d+ catch/).first()).toBeVisible();
});

test('the fake Apple sign-in leads from onboarding to an account', async ({ page }) => {
  await openApp(page, { isFirstLaunch: true });

  await getButton(page, 'Continue with Apple').click();

  await getButton(page, 'Profile').click();
  await expect(getText(page, 'Free plan')).toBeVisible();
});

test('signing in by e-mail from onboarding survives a restart', async ({ page }) => {
  await openApp(page, { isFirstLaunch: true });
  await getButton(page, 'Continue with e-mail').click();
  const email = await signInByEmail(page);
  await page.getByRole('tab', { name: 'Identify' }).waitFor();

  await page.reload();

  await getButton(page, 'Profile').click();
  await expect(getText(page, email)).toBeVisible();
  await expect(getText(page, '3 of 3 left this month')).toBeVisible();
});

test('an expired plan returns the account to the free quota', async ({ page }) => {
  await openApp(page, { login: 'premium' });
  await getButton(page, 'Profile').click();

  await runDeveloperTool(page, 'Expire plan');

  await expect(getText(page, '3 of 3 left this month')).toBeVisible();
});

test('deleting the account revokes its session and clears the phone', async ({ page, request }) => {
  const { token, userId } = (await openApp(page, { login: 'free' }))!;
  await getButton(page, 'Profile').click();
  await getText(page, 'Free plan').waitFor();

  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete everything').click();

  await expect(getText(page, 'Account deleted')).toBeVisible();
  const response = await request.get(`${API_URL}/account`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  expect(response.status()).toBe(401);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(userId);
});

test('a phone is told of a deletion on another phone, and keeps its log as a guest', async ({
  page,
  request,
}) => {
  const { token } = (await openApp(page, { login: 'premium' }))!;
  await loadSampleCatches(page);

  await request.delete(`${API_URL}/account`, { headers: { Authorization: `Bearer ${token}` } });
  await getButton(page, 'Keep my log').click();

  await getText(page, 'You’re now a guest').waitFor();
  await openTab(page, 'Log');
  await expect(getText(page, /\d+ catches/).first()).toBeVisible();
});

test('a correct code whose reply is lost signs in on the retry', async ({ page }) => {
  await openApp(page, { isFirstLaunch: true });
  await page.route(
    '**/auth/verify',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await getButton(page, 'Continue with e-mail').click();
  await signInByEmail(page);
  await getText(page, /can’t reach the server/).waitFor();

  await getButton(page, 'Verify code').click();

  await expect(page.getByRole('tab', { name: 'Identify' })).toBeVisible();
});
