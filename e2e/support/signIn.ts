import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { getButton } from './app';
import { API_URL } from './environment';

export function createEmail(): string {
  return `angler-${randomUUID().slice(0, 8)}@example.com`;
}

/** The newest code that the dev server's mail sink received for `email`. */
async function fetchLoginCode(email: string): Promise<string> {
  const response = await fetch(`${API_URL}/dev/login-code?${new URLSearchParams({ email })}`);
  return (await response.json()).code;
}

/** Starts on the SignIn screen and ends on its code step. */
export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await getButton(page, 'Send me a code').click();
  await expect(page.getByLabel('Sign-in code')).toBeVisible();
}

/** Starts on the SignIn screen; creates an account unless `email` has one. Returns the address. */
export async function signInByEmail(page: Page, email = createEmail()): Promise<string> {
  await requestCode(page, email);
  await page.getByLabel('Sign-in code').fill(await fetchLoginCode(email));
  return email;
}
