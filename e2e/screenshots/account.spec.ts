import { expect, type Page, test } from '@playwright/test';

import { createLogin, getButton, getText, openApp } from '../support/app';
import { runDeveloperTool } from '../support/developerTools';
import { API_URL } from '../support/environment';
import { loadSampleCatches } from '../support/sampleCatches';
import { saveScreenshot } from '../support/screenshot';
import { getServices } from '../support/services';
import { createEmail, requestCode, signInByEmail } from '../support/signIn';

/** Saves the screen once it shows `text`, scrolled into view. */
async function saveState(page: Page, name: string, text: string | RegExp) {
  await getText(page, text).first().scrollIntoViewIfNeeded();
  await expect(getText(page, /^Done: /)).not.toBeInViewport();
  await saveScreenshot(page, `account-${name}`);
}

async function openPaywallAfter(page: Page, toolLabel: string) {
  await getButton(page, 'Close').click();
  await runDeveloperTool(page, toolLabel);
  await getButton(page, /^(Get Premium|See plans)$/).click();
}

test.describe('before any permission', () => {
  test.use({ permissions: [] });

  test('onboarding and sign-in', async ({ page, context }) => {
    await openApp(page, { isFirstLaunch: true });
    await saveState(page, 'onboarding', 'Creel');
    const services = await getServices(page);
    await services.evaluate(
      ({ location }) => void (location.requestPermission = async () => 'blocked'),
    );
    await getButton(page, 'Allow').click();
    await saveState(page, 'onboarding-location-blocked', 'Settings');
    await context.grantPermissions(['geolocation']);
    await page.reload();
    await saveState(page, 'onboarding-location-allowed', 'On');

    await getButton(page, 'Continue with e-mail').click();
    await saveState(page, 'sign-in', 'Welcome aboard');
    await page.getByRole('textbox', { name: 'E-mail' }).fill('angler@example');
    await getButton(page, 'Send me a code').click();
    await saveState(page, 'sign-in-invalid', /^Enter an e-mail address/);

    await requestCode(page, createEmail());
    await page.getByLabel('Sign-in code').fill('482');
    await saveState(page, 'code', 'Check your inbox');
    await page.getByLabel('Sign-in code').fill('000000');
    await saveState(page, 'code-wrong', /^That code isn’t right/);
    await getButton(page, 'Use a different e-mail').click();
    await getButton(page, 'Send me a code').click();
    await saveState(page, 'sign-in-rate-limited', /^Too many codes/);
  });
});

test('guest', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Profile').click();
  await saveState(page, 'profile-guest', 'Guest');
  for (const [name, title] of Object.entries({
    credits: 'Data credits',
    privacy: 'Privacy',
    terms: 'Terms',
  })) {
    await getText(page, title).click();
    await saveState(page, name, title);
    await getButton(page, 'Back').click();
  }
});

test('a guest with a log signs in to an existing account', async ({ page }) => {
  const { email } = await createLogin('free');
  await openApp(page);
  await loadSampleCatches(page);
  await getButton(page, /locked, needs Premium/)
    .first()
    .click();
  await saveState(page, 'paywall-guest', 'Sign in to continue');
  await getButton(page, 'Sign in to continue').click();
  await signInByEmail(page, email);
  await saveState(page, 'guest-log-question', 'Add your guest log?');
});

test('buying', async ({ page }) => {
  await openApp(page, { login: 'free' });
  await getButton(page, 'Profile').click();
  await saveState(page, 'profile-free', 'Free plan');
  await getButton(page, 'Get Premium').click();
  await saveState(page, 'paywall', 'Start my free trial');
  await getButton(page, 'Restore purchases').click();
  await saveState(page, 'paywall-nothing-to-restore', 'Nothing to restore');

  for (const [toolLabel, name, text] of [
    ['Never finish', 'purchasing', 'Waiting for the store'],
    ['Cancel purchase', 'cancelled', 'Purchase cancelled'],
    ['Fail', 'failed', 'That didn’t work'],
  ]) {
    await openPaywallAfter(page, toolLabel);
    await getButton(page, 'Start my free trial').click();
    await saveState(page, `paywall-${name}`, text);
  }

  await openPaywallAfter(page, 'Succeed');
  await getButton(page, 'Start my free trial').click();
  await saveState(page, 'profile-trial', 'Annual plan');
  await getButton(page, 'See plans').click();
  await expect(getText(page, 'Welcome to Premium')).not.toBeInViewport();
  await saveState(page, 'paywall-premium', 'Switch to the weekly plan');
  await getButton(page, 'Restore purchases').click();
  await saveState(page, 'paywall-restored', 'Purchase restored');
  // The fake store switches plans at once; a real one may wait for the end of the period.
  await page.route(
    '**/entitlement/receipt',
    async (route) => {
      const response = await route.fetch();
      const account = await response.json();
      account.entitlement.plan = 'annual';
      await route.fulfill({ response, json: account });
    },
    { times: 1 },
  );
  await getButton(page, 'Switch to the weekly plan').click();
  await saveState(page, 'paywall-plan-changed', 'Plan changed');
  await getButton(page, 'Close').click();
  await runDeveloperTool(page, 'Expire plan');
  await saveState(page, 'developer-tools', 'Expire plan');
  await saveState(page, 'profile-plan-expired', /^Premium ended/);
});

test('no identifications left, and no plans', async ({ page }) => {
  await openApp(page, { login: 'free_exhausted' });
  await getButton(page, 'Profile').click();
  await getButton(page, 'Get Premium').click();
  await saveState(page, 'paywall-none-left', 'You’ve used all 3 identifications');
  await openPaywallAfter(page, 'Never load');
  await saveState(page, 'paywall-loading', 'No ads');
  await openPaywallAfter(page, 'Unreachable');
  await saveState(page, 'paywall-error', 'Plans couldn’t load');
  await openPaywallAfter(page, 'No plans');
  await saveState(page, 'paywall-unavailable', 'Plans are unavailable');
});

test('leaving an account', async ({ page, request }) => {
  await page.route('**/account', (route) => route.abort());
  const { token } = (await openApp(page, { login: 'premium' }))!;
  await getButton(page, 'Profile').click();
  await saveState(page, 'profile-offline', 'Your plan couldn’t load');
  await getButton(page, 'Delete account').click();
  await saveState(page, 'delete', 'Delete your account?');
  await getButton(page, 'Delete everything').click();
  await saveState(page, 'delete-failed', /can’t reach the server/);
  await getButton(page, 'Cancel').click();

  await page.unroute('**/account');
  await getButton(page, 'Try again').click();
  await saveState(page, 'profile-premium', 'Annual plan');
  await getButton(page, 'Sign out').click();
  await saveState(page, 'sign-out', 'Sign out?');

  await request.post(`${API_URL}/auth/sign-out`, { headers: { Authorization: `Bearer ${token}` } });
  await page.reload();
  await getButton(page, 'Profile').click();
  await saveState(page, 'profile-session-expired', 'Your session has expired');
});

test('a delayed activation', async ({ page }) => {
  await page.route('**/entitlement/receipt', (route) => route.abort());
  await openApp(page, { login: 'free' });
  await getButton(page, 'Profile').click();
  await getButton(page, 'Get Premium').click();
  await getButton(page, 'Start my free trial').click();
  await saveState(page, 'paywall-activation-delayed', 'Nearly there');
  await getButton(page, 'Close').click();
  await saveState(page, 'profile-activation-delayed', 'Nearly there');
});

test('an account that was deleted on another phone', async ({ page, request }) => {
  const { token, email } = (await openApp(page, { login: 'premium' }))!;
  await loadSampleCatches(page);
  await request.delete(`${API_URL}/account`, { headers: { Authorization: `Bearer ${token}` } });
  await saveState(page, 'deleted-question', 'Your account no longer exists');
  await getButton(page, 'Decide later').click();
  await getButton(page, 'Profile').click();
  await saveState(page, 'profile-deleted', 'This account was deleted');

  await getButton(page, 'Back').click();
  await getButton(page, /locked, needs Premium/)
    .first()
    .click();
  await getButton(page, 'Sign in to continue').click();
  await signInByEmail(page, email);
  await saveState(page, 'earlier-log-question', 'Keep your earlier log?');
});

test('a deleted account without a log', async ({ page, request }) => {
  const { token } = (await openApp(page, { login: 'free' }))!;
  await request.delete(`${API_URL}/account`, { headers: { Authorization: `Bearer ${token}` } });
  await saveState(page, 'deleted-without-log', 'Your account no longer exists');
});

test('a store that does not answer', async ({ page }) => {
  await page.clock.install();
  await openApp(page, { login: 'free' });
  await getButton(page, 'Profile').click();
  await runDeveloperTool(page, 'Never finish');
  await getButton(page, 'Get Premium').click();
  await getButton(page, 'Start my free trial').click();
  await page.clock.fastForward('02:01');
  await saveState(page, 'paywall-store-timeout', /^The store didn’t answer/);
});

test('premium with none left, and unsynced changes at sign-out', async ({ page }) => {
  await page.route('**/sync', (route) => route.abort());
  await page.route('**/account', async (route) => {
    const response = await route.fetch();
    const account = await response.json();
    account.quota.used = account.quota.limit;
    await route.fulfill({ response, json: account });
  });
  await openApp(page, { login: 'premium' });
  await loadSampleCatches(page);
  await getButton(page, 'Profile').click();
  await getButton(page, 'See plans').click();
  await saveState(page, 'paywall-premium-none-left', 'You’ve used all 25 identifications');
  await getButton(page, 'Close').click();
  await getButton(page, 'Sign out').click();
  await saveState(page, 'sign-out-unsynced', /aren’t backed up yet/);
});
