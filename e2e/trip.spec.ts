/** One angler's whole trip, across every feature and two phones. */
import { expect, type Page, test } from '@playwright/test';

import { getButton, getText, openApp, openTab } from './support/app';
import { saveCatch } from './support/catchEditor';
import { collectConsoleProblems } from './support/console';
import { getChart, getScoreButton, openTidesWeather } from './support/forecast';
import { BASS_PHOTO, identifyDatasetPhoto, pickDatasetPhoto } from './support/identify';
import { getMap, openMap } from './support/map';
import { createEmail, signInByEmail } from './support/signIn';
import { searchSpecies } from './support/species';

const WALLEYE_PHOTO = 'sander-vitreus/0523eb4609.webp';
const SMALLMOUTH_PHOTO = 'micropterus-dolomieu/01cc5e7efc.webp';

// The other specs run with reduced motion; this one covers the animations.
test.use({ contextOptions: { reducedMotion: 'no-preference' } });

async function goBackToTab(page: Page, tabName: string) {
  await getButton(page, 'Back').click();
  await expect(page.getByRole('tab', { name: tabName, selected: true })).toBeVisible();
}

async function saveCatchWithPhoto(page: Page, speciesName: string) {
  await expect(page.getByLabel('Coordinates')).toHaveValue('32.7712, -79.8946');
  await saveCatch(page);
  await expect(page.getByAltText(`Photo of ${speciesName}`)).toBeVisible();
}

async function signUp(page: Page, email: string) {
  await openApp(page, { isFirstLaunch: true });
  await getButton(page, 'Continue with e-mail').click();
  await signInByEmail(page, email);
  await expect(getScoreButton(page)).toBeVisible();
}

async function planSession(page: Page) {
  await openTidesWeather(page);
  await expect(getChart(page, 'Tide')).toBeVisible();
  await goBackToTab(page, 'Forecast');
}

async function logBestMatch(page: Page) {
  await openTab(page, 'Identify');
  await identifyDatasetPhoto(page, BASS_PHOTO);
  await getButton(page, 'Log this catch').click();
  await saveCatchWithPhoto(page, 'Largemouth bass');
  await goBackToTab(page, 'Identify');
  await expect(getText(page, '2 of 3 left this month')).toBeVisible();
}

async function logSearchedSpecies(page: Page) {
  await identifyDatasetPhoto(page, WALLEYE_PHOTO);
  await getButton(page, 'None of these').click();
  await searchSpecies(page, 'walleye');
  await getButton(page, 'Walleye').click();
  await saveCatchWithPhoto(page, 'Walleye');
  await goBackToTab(page, 'Identify');
}

async function logOffline(page: Page) {
  await page.context().setOffline(true);
  await pickDatasetPhoto(page, SMALLMOUTH_PHOTO);
  await getButton(page, 'Log now, identify later').click();
  await saveCatchWithPhoto(page, 'Unidentified fish');
  await expect(getText(page, 'Pending')).toBeVisible();
  await goBackToTab(page, 'Identify');
  await openTab(page, 'Log');
  await expect(getText(page, /not synced/)).toBeVisible();
}

async function identifyLoggedCatch(page: Page) {
  await page.context().setOffline(false);
  await expect(getText(page, /not synced/)).toBeHidden();
  await getButton(page, /^Unidentified fish,/).click();
  await expect(getText(page, 'Air')).toBeVisible();
  await getButton(page, 'Identify this fish').click();
  await getButton(page, 'Identify').click();
  await getButton(page, /^Best match/).click();
  await getButton(page, 'Use this species').click();
  await saveCatchWithPhoto(page, 'Smallmouth bass');
  await goBackToTab(page, 'Log');
  await expect(getText(page, '3 catches').first()).toBeVisible();
}

async function shareCard(page: Page) {
  const download = page.waitForEvent('download');
  await getButton(page, 'Share this card').click();
  await download;
}

async function shareAndBuyPremium(page: Page) {
  await getButton(page, /^Walleye,/).click();
  await getButton(page, 'Share catch').click();
  await shareCard(page);
  await getText(page, 'Location: hidden').click();
  await getButton(page, 'Start my free trial').click();
  await page.getByRole('radio', { name: 'Approximate' }).click();
  await expect(getText(page, /^Near /)).toBeVisible();
  await shareCard(page);
  await getButton(page, 'Back').click();
  await expect(getText(page, 'Approximate when shared')).toBeVisible();
  await goBackToTab(page, 'Log');
  await expect(getText(page, /not synced/)).toBeHidden();
}

async function expectRestoredLog(page: Page) {
  await expect(getButton(page, /locked, needs Premium/)).toHaveCount(0);
  await openMap(page);
  await expect(getMap(page).getByText('3', { exact: true })).toBeVisible();
  await openTab(page, 'Log');
  await getButton(page, /^Walleye,/).click();
  await expect(page.getByAltText('Photo of Walleye')).not.toHaveJSProperty('naturalWidth', 0);
  await expect(getText(page, 'Approximate when shared')).toBeVisible();
  await goBackToTab(page, 'Log');
}

async function switchAccount(page: Page) {
  await getButton(page, 'Profile').click();
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Yes, sign out').click();
  await expect(getScoreButton(page)).toBeVisible();
  await getButton(page, 'Profile').click();
  await getButton(page, 'Sign in').click();
  await signInByEmail(page);
  await expect(getText(page, '3 of 3 left this month')).toBeVisible();
  await goBackToTab(page, 'Forecast');
  await openTab(page, 'Log');
  await expect(getText(page, 'No catches yet')).toBeVisible();
}

async function deleteAccountLosingReply(page: Page) {
  let hasLostReply = false;
  await page.route('**/account', async (route) => {
    if (hasLostReply || route.request().method() !== 'DELETE') return route.fallback();
    hasLostReply = true;
    await route.fetch();
    await route.abort();
  });
  await getButton(page, 'Profile').click();
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete everything').click();
  await expect(getText(page, 'Account deleted')).toBeVisible();
  await getButton(page, 'Profile').click();
  await expect(getText(page, 'Not signed in')).toBeVisible();
}

test('a new user’s whole trip logs no console error or warning', async ({ page, browser }) => {
  test.slow();
  const email = createEmail();
  const newPhone = await browser.newPage();
  const problems: string[] = [];
  for (const phone of [page, newPhone]) collectConsoleProblems(phone, problems);

  await test.step('onboard', () => signUp(page, email));
  await test.step('plan', () => planSession(page));
  await test.step('log the best match', () => logBestMatch(page));
  await test.step('log after "None of these"', () => logSearchedSpecies(page));
  await test.step('log without signal', () => logOffline(page));
  await test.step('identify it after reconnecting', () => identifyLoggedCatch(page));
  await test.step('share, and buy Premium on the way', () => shareAndBuyPremium(page));
  await test.step('sign in on a new phone', () => signUp(newPhone, email));
  await test.step('find the log and the plan there', () => expectRestoredLog(newPhone));
  await test.step('hand the old phone to another angler', () => switchAccount(page));
  await test.step('delete the account', () => deleteAccountLosingReply(newPhone));

  await newPhone.close();
  expect([...new Set(problems)]).toEqual([]);
});
