import { getOwnerDatabase } from '@/database/database';
import { countRecords } from '@/database/recordCounts';
import type { PreviousDataAction } from '@/domain/account/previousData';
import { getOwnerId, GUEST_OWNER_ID, saveSession, type SecureStore } from '@/stores/sessionStore';
import { getUnitChoice, setUnitChoice, useSettingsStore } from '@/stores/settingsStore';

import type { ApiClient } from '../api/client';
import type { Services } from '../types';
import { revokeSession } from './accountApi';
import {
  hasValuesOfAnyAccount,
  moveAccountValues,
  transferSourceId,
  unsentUnits,
} from './accountStorage';
import { runPendingTransfer } from './logTransfer';
import { deleteOwnerData } from './ownerData';
import type { Login } from './types';

type SessionServices = Pick<Services, 'secureStore' | 'openDatabase' | 'files'>;

/** Units that `targetId` has already chosen take precedence. */
function moveUnits(sourceId: string, targetId: string): void {
  const { unitChoices } = useSettingsStore.getState();
  setUnitChoice(targetId, unitChoices[targetId] ?? unitChoices[sourceId]);
  setUnitChoice(sourceId, undefined);
}

/** Moves the settings now. `useLogTransfer` moves the records, and resumes if the app is killed. */
async function claimOwnerData(
  services: SessionServices,
  sourceId: string,
  { userId, isNewAccount }: Login,
): Promise<void> {
  // Each owner has one pending transfer at most, and records that it has not moved would be lost.
  await runPendingTransfer(services, sourceId);
  if (!(await transferSourceId.read(userId))) await transferSourceId.write(userId, sourceId);
  moveUnits(sourceId, userId);
  const { preset } = getUnitChoice(userId);
  if (isNewAccount && preset) await unsentUnits.write(userId, preset);
  if (sourceId === GUEST_OWNER_ID) {
    await moveAccountValues(GUEST_OWNER_ID, userId);
    useSettingsStore.setState({ isGuestLogSeparate: false });
  }
}

/**
 * Applies `action` to the data of `previousOwnerId`, the owner for whom it was chosen. A reply that
 * arrives after the owner has changed is discarded, since `action` is not meant for the new owner.
 */
export async function startSession(
  services: SessionServices,
  previousOwnerId: string,
  login: Login,
  action: PreviousDataAction,
): Promise<void> {
  if (getOwnerId() !== previousOwnerId) return;
  const { token, userId, email } = login;
  if (action === 'move') await claimOwnerData(services, previousOwnerId, login);
  if (action === 'erase') await deleteOwnerData(services, previousOwnerId);
  if (action === 'keepSeparate') {
    // An earlier sign-in may have left a transfer unfinished.
    if ((await transferSourceId.read(userId)) === GUEST_OWNER_ID)
      await transferSourceId.remove(userId);
    useSettingsStore.setState({ isGuestLogSeparate: true });
  }
  await saveSession(services.secureStore, { token, userId, email });
  useSettingsStore.setState({ hasCompletedOnboarding: true });
}

/** The account's records stay on the phone for its next sign-in. */
export async function endSession(secureStore: SecureStore, api: ApiClient): Promise<void> {
  await saveSession(secureStore, null);
  // Signing out must work offline; the phone has already discarded the token.
  revokeSession(api).catch(() => undefined);
}

/** Ends the session of an account that the server has deleted, and erases its data. */
export async function eraseDeletedAccount(
  services: SessionServices,
  userId: string,
): Promise<void> {
  await deleteOwnerData(services, userId);
  await saveSession(services.secureStore, null);
}

/** Ends the session of an account that the server has deleted, and gives its log to the guest. */
export async function keepDeletedAccountLog(
  secureStore: SecureStore,
  userId: string,
): Promise<void> {
  await transferSourceId.write(GUEST_OWNER_ID, userId);
  moveUnits(userId, GUEST_OWNER_ID);
  useSettingsStore.setState({ isGuestLogSeparate: true });
  await saveSession(secureStore, null);
}

/**
 * Version 1.0 did not record "Keep separate", and showed the guest's values to an account that had
 * none. Runs at each launch, and does nothing once `isGuestLogSeparate` is set.
 */
export async function migrateGuestData({ openDatabase }: SessionServices): Promise<void> {
  if (useSettingsStore.getState().isGuestLogSeparate !== null) return;
  let isGuestLogSeparate = false;
  if (await hasValuesOfAnyAccount()) {
    const counts = await countRecords(await getOwnerDatabase(openDatabase, GUEST_OWNER_ID));
    isGuestLogSeparate = counts.catchCount + counts.waypointCount > 0;
  }
  if (getOwnerId() !== GUEST_OWNER_ID) await moveAccountValues(GUEST_OWNER_ID, getOwnerId());
  useSettingsStore.setState({ isGuestLogSeparate });
}
