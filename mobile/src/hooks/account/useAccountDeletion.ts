import { useQuery } from '@tanstack/react-query';

import { defineAccountValue } from '@/services/accounts/accountStorage';
import { eraseAccount } from '@/services/accounts/sessions';
import { showToast } from '@/services/toast';
import { useOwnerId, useSession } from '@/stores/sessionStore';

import { useApi } from '../useApi';
import { useServices } from '../useServices';

/** Written before the request, and removed with the account's other values after the reply. */
const isDeletionRequested = defineAccountValue<boolean>('isDeletionRequested.v1');

export function useDeleteAccount(): () => Promise<void> {
  const services = useServices();
  const api = useApi();
  const userId = useOwnerId();
  return async () => {
    await isDeletionRequested.write(userId, true);
    await eraseAccount(services, api, userId);
    showToast('Account deleted');
  };
}

/**
 * Finishes a deletion whose reply was lost, which otherwise looks like an expired session. The
 * server accepts a refused token only if its account is already deleted, so the repeated request
 * cannot delete an account that survived the first one. Mounted once, in BackgroundTasks.
 */
export function useDeletionRecovery(): void {
  const userId = useOwnerId();
  const deleteAccount = useDeleteAccount();
  useQuery({
    queryKey: ['deletionRecovery'],
    enabled: useSession()?.isExpired === true,
    async queryFn() {
      if (await isDeletionRequested.read(userId)) await deleteAccount();
      return null;
    },
  });
}
