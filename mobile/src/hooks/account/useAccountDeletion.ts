import { hasErrorCode } from '@/domain/errors';
import { deleteAccount, fetchSessionState } from '@/services/accounts/accountApi';
import { isDeletionRequested } from '@/services/accounts/accountStorage';
import { eraseDeletedAccount } from '@/services/accounts/sessions';
import { showToast } from '@/services/toast';
import { saveSession, useOwnerId, useSession } from '@/stores/sessionStore';

import { useApi } from '../useApi';
import { useScheduledTask } from '../useScheduledTask';
import { useServices } from '../useServices';

export function useDeleteAccount(): () => Promise<void> {
  const services = useServices();
  const api = useApi();
  const userId = useOwnerId();
  return async () => {
    await isDeletionRequested.write(userId, true);
    await deleteAccount(api);
    await eraseDeletedAccount(services, userId);
    showToast('Account deleted');
  };
}

/**
 * Asks why the server refuses the token. If the account is deleted, it finishes a deletion that
 * this phone requested and whose reply was lost, or else marks the session, so that the user is
 * asked what to do with the log.
 */
export function useDeletionRecovery(): void {
  const services = useServices();
  const api = useApi();
  const session = useSession();

  async function checkForDeletion(signal: AbortSignal): Promise<void> {
    const state = await fetchSessionState(api).catch((error: unknown) => {
      // The server's signing key has changed, so it cannot tell whose token this is.
      if (hasErrorCode(error, 'unauthorized')) return 'expired';
      throw error;
    });
    if (session === null || state !== 'account_deleted') return;
    const isRequestedHere = await isDeletionRequested.read(session.userId);
    // `signal` aborts when the user signs in or out meanwhile.
    if (signal.aborted) return;
    if (isRequestedHere) {
      await eraseDeletedAccount(services, session.userId);
      showToast('Account deleted');
    } else {
      await saveSession(services.secureStore, { ...session, isDeleted: true });
    }
  }

  useScheduledTask(checkForDeletion, session?.isExpired === true && !session.isDeleted);
}
