import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { FakeSubscription } from '../../mobile/dev/accounts/fakeBilling';
import { DAY_MS } from '../../mobile/src/domain/time/dateTime';
import {
  deleteAccount,
  fetchAccount,
  fetchSessionState,
  requestLoginCode,
  revokeSession,
  submitReceipt,
  updateUnits,
  verifyLoginCode,
} from '../../mobile/src/services/accounts/accountApi';
import { createEmail } from '../support/signIn';
import { type Backend, createClient, testContract } from './backends';

/** A seven-day trial that started `startDayOffset` days from now. */
function createTrialReceipt(startDayOffset: number): string {
  const start = Date.now() + startDayOffset * DAY_MS;
  return JSON.stringify({
    subscriptionId: randomUUID(),
    plan: 'annual',
    isTrial: true,
    willRenew: true,
    periodStart: new Date(start).toISOString(),
    periodEnd: new Date(start + 7 * DAY_MS).toISOString(),
  } satisfies FakeSubscription);
}

async function getLoginCode({ transport }: Backend, email: string): Promise<string> {
  const request = new Request(
    `${transport.baseUrl}/dev/login-code?${new URLSearchParams({ email })}`,
  );
  const response = await transport.fetch(request, { signal: AbortSignal.timeout(10_000) });
  return (await response.json()).code;
}

async function sendCode(backend: Backend) {
  const api = await createClient(backend);
  const email = createEmail();
  await requestLoginCode(api, email);
  return { api, email, code: await getLoginCode(backend, email) };
}

testContract('the first sign-in creates the account', async (backend) => {
  const { api, email, code } = await sendCode(backend);

  const login = await verifyLoginCode(api, email.toUpperCase(), code);

  expect(login).toMatchObject({ email, isNewAccount: true });
});

testContract('a code works once', async (backend) => {
  const { api, email, code } = await sendCode(backend);
  await verifyLoginCode(api, email, code);

  await expect(verifyLoginCode(api, email, code)).rejects.toMatchObject({ code: 'code_used' });
});

testContract('a repeated attempt gets the same login', async (backend) => {
  const { api, email, code } = await sendCode(backend);
  const attemptId = randomUUID();
  const lostLogin = await verifyLoginCode(api, email, code, attemptId);

  expect(await verifyLoginCode(api, email, code, attemptId)).toEqual(lostLogin);
});

testContract('five wrong codes lock the correct one', async (backend) => {
  const { api, email, code } = await sendCode(backend);
  for (let attempt = 1; attempt <= 5; attempt++) {
    await expect(verifyLoginCode(api, email, '0')).rejects.toMatchObject({ code: 'code_wrong' });
  }

  await expect(verifyLoginCode(api, email, code)).rejects.toMatchObject({
    code: 'too_many_attempts',
  });
});

testContract('an immediate second code is refused with the time to wait', async (backend) => {
  const { api, email } = await sendCode(backend);

  await expect(requestLoginCode(api, email)).rejects.toMatchObject({
    code: 'rate_limited',
    retryAfterSeconds: expect.any(Number),
  });
});

testContract('a new account is free, with three identifications and a trial', async (backend) => {
  expect(await fetchAccount(await createClient(backend, 'free'))).toMatchObject({
    units: null,
    entitlement: { status: 'free', plan: 'none', periodEnd: null, isTrialAvailable: true },
    quota: { used: 0, limit: 3, windowEnd: expect.stringMatching(/-01T00:00:00/) },
  });
});

testContract('units are stored with the account', async (backend) => {
  const api = await createClient(backend, 'free');

  await updateUnits(api, 'imperial');

  expect((await fetchAccount(api)).units).toBe('imperial');
});

testContract('a trial receipt opens a window of 25', async (backend) => {
  const api = await createClient(backend, 'free_exhausted');

  expect(await submitReceipt(api, createTrialReceipt(0))).toMatchObject({
    entitlement: { status: 'trial', plan: 'annual', willRenew: true, isTrialAvailable: false },
    quota: { used: 0, limit: 25 },
  });
});

testContract('a lapsed receipt leaves the month’s quota unchanged', async (backend) => {
  const api = await createClient(backend, 'free_exhausted');

  expect(await submitReceipt(api, createTrialReceipt(-8))).toMatchObject({
    entitlement: { status: 'expired', plan: 'annual', willRenew: false },
    quota: { used: 3, limit: 3 },
  });
});

testContract('a second trial is refused', async (backend) => {
  const api = await createClient(backend, 'free');
  await submitReceipt(api, createTrialReceipt(-8));

  await expect(submitReceipt(api, createTrialReceipt(0))).rejects.toMatchObject({
    code: 'trial_used',
  });
});

testContract('a malformed receipt is refused', async (backend) => {
  const api = await createClient(backend, 'free');

  await expect(submitReceipt(api, 'premium')).rejects.toMatchObject({ code: 'receipt_invalid' });
});

testContract('sign-out revokes the token', async (backend) => {
  const api = await createClient(backend, 'free');

  await revokeSession(api);

  await expect(fetchAccount(api)).rejects.toMatchObject({ status: 401, code: 'unauthorized' });
});

testContract('deletion revokes the token', async (backend) => {
  const api = await createClient(backend, 'free');

  await deleteAccount(api);

  await expect(fetchAccount(api)).rejects.toMatchObject({ status: 401, code: 'unauthorized' });
});

testContract('the state of a revoked session is expired', async (backend) => {
  const api = await createClient(backend, 'free');

  await revokeSession(api);

  expect(await fetchSessionState(api)).toBe('expired');
});

testContract('the state of a deleted account’s session is account_deleted', async (backend) => {
  const api = await createClient(backend, 'free');

  await deleteAccount(api);

  expect(await fetchSessionState(api)).toBe('account_deleted');
});
