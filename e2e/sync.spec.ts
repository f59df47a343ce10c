import { readdirSync } from 'node:fs';
import path from 'node:path';

import { expect, type Page, test } from '@playwright/test';

import { getButton, getText, openApp, openTab, pickPhoto } from './support/app';
import { chooseSpecies, openNewCatch, saveCatch } from './support/catchEditor';
import { API_URL, SERVER_ENVIRONMENT } from './support/environment';
import { signInByEmail } from './support/signIn';

async function logPikeWithPhoto(page: Page) {
  await openNewCatch(page);
  await chooseSpecies(page, 'Northern pike');
  await pickPhoto(page, 'Gallery', path.join(__dirname, 'support/fish.jpg'));
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await saveCatch(page);
  await getButton(page, 'Back').click();
}

async function expectPikeWithPhoto(page: Page) {
  await getButton(page, /^Northern pike,/).click();
  await expect(page.getByAltText('Photo of Northern pike')).toHaveJSProperty('naturalWidth', 640);
}

function listServerFiles(userId: string): string[] {
  const paths = readdirSync(SERVER_ENVIRONMENT.MEDIA_DIRECTORY, {
    recursive: true,
    encoding: 'utf8',
  });
  return paths.filter((filePath) => filePath.includes(userId) && filePath.endsWith('.jpg'));
}

function waitForUpload(userId: string): Promise<void> {
  return expect.poll(() => listServerFiles(userId)).toHaveLength(1);
}

test('a catch and its photo appear on a second phone without a reload', async ({
  page,
  browser,
}) => {
  const login = await openApp(page, { login: 'free' });
  const secondPhone = await browser.newPage();
  await openApp(secondPhone, { login });
  await openTab(secondPhone, 'Log');
  await getText(secondPhone, 'No catches yet').waitFor();

  await logPikeWithPhoto(page);

  await expectPikeWithPhoto(secondPhone);
  await secondPhone.close();
});

test('a guest’s catch uploads on sign-up', async ({ page, browser }) => {
  await openApp(page);
  await logPikeWithPhoto(page);
  await getButton(page, 'Profile').click();
  await getButton(page, /^Sign in/).click();
  const verification = page.waitForResponse(
    (response) => response.url().endsWith('/auth/verify') && response.request().method() === 'POST',
  );

  await signInByEmail(page);

  const newPhone = await browser.newPage();
  await openApp(newPhone, { login: await (await verification).json() });
  await openTab(newPhone, 'Log');
  await expectPikeWithPhoto(newPhone);
  await newPhone.close();
});

test('a catch that was saved offline syncs on reconnect', async ({ page, context }) => {
  await openApp(page, { login: 'free' });
  await openNewCatch(page);
  await chooseSpecies(page, 'Northern pike');
  await context.setOffline(true);
  await saveCatch(page);
  await getButton(page, 'Back').click();
  await getText(page, /^1 change not synced. Saved on this phone/).waitFor();

  await context.setOffline(false);

  await expect(getText(page, /not synced/)).toBeHidden();
});

test('deleting the account leaves no photo file', async ({ page, request }) => {
  const { userId } = (await openApp(page, { login: 'free' }))!;
  await logPikeWithPhoto(page);
  await waitForUpload(userId);

  await getButton(page, 'Profile').click();
  await getButton(page, 'Delete account').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Delete/ })
    .click();

  await expect(async () => {
    await request.post(`${API_URL}/dev/run-jobs`);
    expect(listServerFiles(userId)).toEqual([]);
  }).toPass({ timeout: 30_000 });
});
