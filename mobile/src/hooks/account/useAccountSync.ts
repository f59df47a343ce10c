import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { submitReceipt } from '@/services/accounts/accountApi';
import { cachedAccount } from '@/services/accounts/accountStorage';
import { runPendingTransfer } from '@/services/accounts/logTransfer';
import { showToast } from '@/services/toast';
import { useIsSignedIn, useOwnerId } from '@/stores/sessionStore';

import { useApi } from '../useApi';
import { useServices } from '../useServices';
import { ACCOUNT_QUERY_KEY, useAccount, useQuota } from './useAccount';

function useAccountCache(): void {
  const queryClient = useQueryClient();
  const ownerId = useOwnerId();
  const account = useAccount();

  useEffect(() => {
    void cachedAccount.read(ownerId).then((cached) => {
      if (!cached || queryClient.getQueryData(ACCOUNT_QUERY_KEY)) return;
      queryClient.setQueryData(ACCOUNT_QUERY_KEY, cached, { updatedAt: 0 });
    });
  }, [ownerId, queryClient]);

  useEffect(() => {
    if (account) void cachedAccount.write(ownerId, account);
  }, [account, ownerId]);
}

/**
 * Sends the store's current receipt at launch, in the foreground, on reconnecting and when the
 * quota window ends. That delivers renewals, cancellations and a purchase whose upload failed.
 */
function useReceiptUpload(hasWindowEnded: boolean): void {
  const { billing } = useServices();
  const api = useApi();
  const queryClient = useQueryClient();
  const isSignedIn = useIsSignedIn();
  const ownerId = useOwnerId();
  useQuery({
    queryKey: ['storeReceipt', hasWindowEnded],
    enabled: isSignedIn,
    async queryFn() {
      const receipt = await billing.getEntitlement(ownerId);
      if (!receipt) return null;
      await submitReceipt(api, receipt);
      await queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
      return receipt;
    },
  });
}

function useLogTransfer(): void {
  const services = useServices();
  const ownerId = useOwnerId();
  const { isError } = useQuery({
    queryKey: ['logTransfer'],
    queryFn: () => runPendingTransfer(services, ownerId).then(() => null),
    // A failed transfer has no result, so it runs again in the foreground.
    staleTime: Infinity,
  });
  useEffect(() => {
    if (isError)
      showToast(
        'Your earlier log couldn’t be added yet. Free up some space on this phone.',
        'error',
      );
  }, [isError]);
}

/** Keeps the account on this phone current. Mounted once, in BackgroundTasks. */
export function useAccountSync(): void {
  const queryClient = useQueryClient();
  const account = useAccount();
  const quota = useQuota();
  const hasWindowEnded = account !== undefined && quota === undefined;

  useAccountCache();
  useLogTransfer();
  useReceiptUpload(hasWindowEnded);
  useEffect(() => {
    if (hasWindowEnded) void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
  }, [hasWindowEnded, queryClient]);
}
