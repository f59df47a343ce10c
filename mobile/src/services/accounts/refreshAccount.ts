import { getUnitChoice, setUnitChoice } from '@/stores/settingsStore';

import type { ApiClient } from '../api/client';
import { fetchAccount, updateUnits } from './accountApi';
import { isDeletionRequested, unsentUnits } from './accountStorage';
import type { Account } from './types';

/** Sends `unsentUnits` instead of `GET /account`, whose reply would overwrite them. */
export async function refreshAccount(
  api: ApiClient,
  userId: string,
  signal: AbortSignal,
): Promise<Account> {
  const units = await unsentUnits.read(userId);
  const account = await (units ? updateUnits(api, units) : fetchAccount(api));
  // `signal` aborts when the user chooses units or signs out during the request.
  if (signal.aborted) return account;
  if (units) await unsentUnits.remove(userId);
  else if (account.units)
    setUnitChoice(userId, { ...getUnitChoice(userId), preset: account.units });
  // The account still exists, so an earlier request to delete it has failed.
  await isDeletionRequested.remove(userId);
  return account;
}
