import { getOwnerId, GUEST_OWNER_ID, saveSession, type SecureStore } from '@/stores/sessionStore';
import { getUnitChoice, setUnitChoice, useSettingsStore } from '@/stores/settingsStore';

import type { ApiClient } from '../api/client';
import type { Services } from '../types';
import { deleteAccount, revokeSession } from './accountApi';
import { clearAccountStorage, transferSourceId, unsentUnits } from './accountStorage';
import { deleteOwnerData } from './ownerData';
import type { Login } from './types';

async function moveGuestUnits(userId: string): Promise<void> {
  const choice = getUnitChoice(GUEST_OWNER_ID);
  setUnitChoice(userId, choice);
  setUnitChoice(GUEST_OWNER_ID, undefined);
  if (choice.preset) await unsentUnits.write(userId, choice.preset);
}

/** `sourceId` is the owner whose records the account takes over, if any. */
export async function startSession(
  secureStore: SecureStore,
  { token, userId, email, isNewAccount }: Login,
  sourceId: string | null,
): Promise<void> {
  // Written before the session, so that the transfer resumes if the app is killed.
  await transferSourceId.write(userId, sourceId);
  if (isNewAccount && getOwnerId() === GUEST_OWNER_ID) await moveGuestUnits(userId);
  await saveSession(secureStore, { token, userId, email });
  useSettingsStore.setState({ hasCompletedOnboarding: true });
}

/** The account's records stay on the phone for its next sign-in. */
export async function endSession(secureStore: SecureStore, api: ApiClient): Promise<void> {
  await saveSession(secureStore, null);
  // Signing out must work offline; the phone has already discarded the token.
  revokeSession(api).catch(() => undefined);
}

/** Deletes the account on the server, then everything that this phone holds for it. */
export async function eraseAccount(
  services: Pick<Services, 'secureStore' | 'openDatabase' | 'files'>,
  api: ApiClient,
  userId: string,
): Promise<void> {
  await deleteAccount(api);
  await deleteOwnerData(services, userId);
  await clearAccountStorage(userId);
  setUnitChoice(userId, undefined);
  await saveSession(services.secureStore, null);
}
