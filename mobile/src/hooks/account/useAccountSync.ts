import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { cachedAccount } from '@/services/accounts/accountStorage';
import { runPendingTransfer } from '@/services/accounts/logTransfer';
import { showToast } from '@/services/toast';
import { useOwnerId } from '@/stores/sessionStore';

import { useScheduledTask } from '../useScheduledTask';
import { useServices } from '../useServices';
import { ACCOUNT_QUERY_KEY, useAccount, useHasWindowEnded } from './useAccount';
import { useDeletionRecovery } from './useAccountDeletion';
import { useReceiptUpload } from './useReceipts';

function useAccountCache(): void {
  const queryClient = useQueryClient();
  const ownerId = useOwnerId();
  const account = useAccount();
  const hasWindowEnded = useHasWindowEnded();

  useEffect(() => {
    void cachedAccount.read(ownerId).then((storedAccount) => {
      if (!storedAccount || queryClient.getQueryData(ACCOUNT_QUERY_KEY)) return;
      queryClient.setQueryData(ACCOUNT_QUERY_KEY, storedAccount, { updatedAt: 0 });
    });
  }, [ownerId, queryClient]);

  useEffect(() => {
    if (account) void cachedAccount.write(ownerId, account);
  }, [account, ownerId]);

  useEffect(() => {
    if (hasWindowEnded) void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
  }, [hasWindowEnded, queryClient]);
}

function useLogTransfer(): void {
  const services = useServices();
  const ownerId = useOwnerId();
  const hasReportedFailureRef = useRef(false);

  async function transferLog(): Promise<void> {
    try {
      await runPendingTransfer(services, ownerId);
    } catch (error) {
      if (!hasReportedFailureRef.current) {
        showToast(
          'Your earlier log couldn’t be added yet. Free up some space on this phone.',
          'error',
        );
      }
      hasReportedFailureRef.current = true;
      throw error;
    }
  }

  useScheduledTask(transferLog, true);
}

/** Keeps the account on this phone current. Mounted once, in BackgroundTasks. */
export function useAccountSync(): void {
  useAccountCache();
  useDeletionRecovery();
  useLogTransfer();
  useReceiptUpload();
}
