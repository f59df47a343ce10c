import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { hasErrorCode } from '@/domain/errors';
import { submitReceipt } from '@/services/accounts/accountApi';
import { STORE_TIMEOUT_MS, withStoreTimeout } from '@/services/accounts/storeTimeout';
import type { Account, Receipt } from '@/services/accounts/types';
import { describeError } from '@/services/errorDescriptions';
import { useIsSignedIn, useOwnerId } from '@/stores/sessionStore';
import { getRetryDelayMs } from '@/sync/backoff';

import { useApi } from '../useApi';
import { useScheduledTask } from '../useScheduledTask';
import { useServices } from '../useServices';
import { type StoredValueDefinition, useStoredValue } from '../useStoredValue';
import {
  ACCOUNT_QUERY_KEY,
  useAccount,
  useHasWindowEnded,
  useIsPremium,
  useSetAccount,
} from './useAccount';

const UNSENT_RECEIPT: StoredValueDefinition<Receipt | null> = {
  name: 'unsentReceipt.v1',
  defaultValue: null,
};

/** True when the server refused the receipt itself, so that sending it again cannot help. */
export function isReceiptRefusal(error: unknown): boolean {
  return !describeError(error).canRetry && !hasErrorCode(error, 'unauthorized');
}

/** `unsentReceipt` is a purchase that the store has charged and the server has not recorded. */
export function useReceipts() {
  const api = useApi();
  const setAccount = useSetAccount();
  const { value: unsentReceipt, isLoading, updateValue } = useStoredValue(UNSENT_RECEIPT);

  function markUnsent(receipt: Receipt): void {
    updateValue(() => receipt);
  }

  function clearUnsent(receipt: Receipt): void {
    updateValue((storedReceipt) => (storedReceipt === receipt ? null : storedReceipt));
  }

  async function uploadReceipt(receipt: Receipt): Promise<Account> {
    try {
      const account = await submitReceipt(api, receipt);
      setAccount(account);
      clearUnsent(receipt);
      return account;
    } catch (error) {
      if (isReceiptRefusal(error)) clearUnsent(receipt);
      throw error;
    }
  }

  return { unsentReceipt, isLoading, markUnsent, uploadReceipt };
}

/**
 * Sends the unsent receipt, or else the store's current one, which delivers renewals and
 * cancellations. Mounted once, in BackgroundTasks.
 */
export function useReceiptUpload(): void {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const ownerId = useOwnerId();
  const isSignedIn = useIsSignedIn();
  const account = useAccount();
  const isPremium = useIsPremium();
  const hasWindowEnded = useHasWindowEnded();
  const { unsentReceipt, isLoading, markUnsent, uploadReceipt } = useReceipts();

  async function uploadCurrentReceipt(signal: AbortSignal): Promise<void> {
    const receipt =
      unsentReceipt ?? (await withStoreTimeout(billing.getEntitlement(ownerId), STORE_TIMEOUT_MS));
    if (receipt === null || signal.aborted) return;
    try {
      await uploadReceipt(receipt);
    } catch (error) {
      if (isReceiptRefusal(error)) return;
      // Covers a purchase that ended while the app was closed.
      if (account && !isPremium) markUnsent(receipt);
      throw error;
    }
    // Storing the reply cancelled any running fetch, which also exchanges the units.
    await queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
  }

  const requestUpload = useScheduledTask(uploadCurrentReceipt, isSignedIn && !isLoading);

  useEffect(() => {
    if (hasWindowEnded) requestUpload();
  }, [hasWindowEnded, requestUpload]);

  useEffect(() => {
    if (unsentReceipt === null) return;
    // The code that stored `unsentReceipt` has made the first attempt.
    const timer = setTimeout(requestUpload, getRetryDelayMs(1));
    return () => clearTimeout(timer);
  }, [unsentReceipt, requestUpload]);
}
