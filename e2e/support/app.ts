import { existsSync } from 'node:fs';
import path from 'node:path';

import { expect, type Locator, type Page, test } from '@playwright/test';

import { API_URL, DATASET_DIRECTORY, TEXT_SCALE, VIEWPORT } from './environment';

export type LoginKind = 'free' | 'free_exhausted' | 'premium';

export interface Login {
  token: string;
  userId: string;
  email: string;
}

interface OpenOptions {
  /** A kind of fresh account, or an existing login. A guest when omitted. */
  login?: LoginKind | Login;
  isFirstLaunch?: boolean;
  units?: 'metric' | 'imperial';
}

export async function createLogin(kind: LoginKind): Promise<Login> {
  const response = await fetch(`${API_URL}/dev/test-login`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ kind }),
  });
  return response.json();
}

/** Gives the preview a phone's status bar and home bar, and its system text size. */
async function emulatePhone(page: Page) {
  const insets = VIEWPORT.height < 700 ? { top: 20, bottom: 0 } : { top: 47, bottom: 34 };
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.addInitScript((textScale) => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(`[dir=auto]:not([style*=ionicons], [role=tab] *) { zoom: ${textScale} }`);
    document.adoptedStyleSheets = [sheet];
  }, TEXT_SCALE);
}

/** Opens the app on the real server. The stored login and settings survive `page.reload()`. */
export async function openApp(page: Page, options: OpenOptions = {}): Promise<Login | undefined> {
  const login =
    typeof options.login === 'string' ? await createLogin(options.login) : options.login;
  const unitChoice = { preset: options.units ?? null, overrides: {} };
  const settings = {
    unitChoices: { [login?.userId ?? 'guest']: unitChoice },
    hasCompletedOnboarding: !options.isFirstLaunch,
  };
  await emulatePhone(page);
  await page.addInitScript(
    ([session, state]) => {
      if (localStorage.getItem('creel.settings')) return;
      localStorage.setItem('creel.settings', JSON.stringify({ state, version: 2 }));
      if (session) localStorage.setItem('creel.session.v1', JSON.stringify(session));
    },
    [login, settings] as const,
  );
  await page.goto('/');
  await expect(page.getByRole('button').first()).toBeVisible({ timeout: 90_000 });
  return login;
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Screens that are lower in the stack stay in the DOM, so this matches visible text only. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** The path of a photo under fish-photos/images; skips the test where the dataset is absent. */
export function getDatasetPhoto(relativePath: string): string {
  const photoPath = path.join(DATASET_DIRECTORY, 'fish-photos/images', relativePath);
  test.skip(!existsSync(photoPath), `DATASET_DIRECTORY has no ${relativePath}`);
  return photoPath;
}

/** Presses a button that opens the gallery and picks the file at `photoPath`. */
export async function pickPhoto(page: Page, buttonName: string, photoPath: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(photoPath);
}
