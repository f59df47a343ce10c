import type { UnitPreset } from '@/domain/units/presets';

import { type ApiClient, getResponseData, type Schemas } from '../api/client';
import type { Account, Login, Receipt } from './types';

export function requestLoginCode(api: ApiClient, email: string): Promise<Schemas['CodeReceipt']> {
  return getResponseData(api.POST('/auth/code', { body: { email } }));
}

/** A request that repeats `attemptId` gets the same reply, although the code is used by then. */
export function verifyLoginCode(
  api: ApiClient,
  email: string,
  code: string,
  attemptId?: string,
): Promise<Login> {
  return getResponseData(api.POST('/auth/verify', { body: { email, code, attemptId } }));
}

export async function fetchSessionState(
  api: ApiClient,
): Promise<Schemas['SessionStatus']['state']> {
  return (await getResponseData(api.GET('/auth/session'))).state;
}

export async function revokeSession(api: ApiClient): Promise<void> {
  await getResponseData(api.POST('/auth/sign-out'));
}

export function fetchAccount(api: ApiClient): Promise<Account> {
  return getResponseData(api.GET('/account'));
}

export function updateUnits(api: ApiClient, units: UnitPreset): Promise<Account> {
  return getResponseData(api.PATCH('/account', { body: { units } }));
}

export function submitReceipt(api: ApiClient, receipt: Receipt): Promise<Account> {
  return getResponseData(api.POST('/entitlement/receipt', { body: { receipt } }));
}

export async function deleteAccount(api: ApiClient): Promise<void> {
  await getResponseData(api.DELETE('/account'));
}
