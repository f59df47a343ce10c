import { useSettingsStore } from '@/stores/settingsStore';

import type { ApiClient } from '../api/client';
import { fetchAccount, updateUnits } from './accountApi';
import { unsentUnits } from './accountStorage';
import type { Account } from './types';

/** Fetches the account. Units chosen on this phone go up first; otherwise the account's apply. */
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
  else if (account.units) useSettingsStore.setState({ units: account.units });
  return account;
}
