import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import type { PlanOffer } from '@/domain/account/plans';
import { AppError } from '@/domain/errors';
import { useIsPremium } from '@/hooks/account/useAccount';
import { isReceiptRefusal, useReceipts } from '@/hooks/account/useReceipts';
import { useServices } from '@/hooks/useServices';
import { STORE_PROMPT_TIMEOUT_MS, withStoreTimeout } from '@/services/accounts/storeTimeout';
import type { Account, Receipt } from '@/services/accounts/types';
import { showToast } from '@/services/toast';
import { useOwnerId } from '@/stores/sessionStore';

export type PurchaseResult = 'purchased' | 'scheduled' | 'cancelled' | 'restored' | 'notFound';

/** Buying and restoring share one mutation, so that only the latest result shows. */
export function usePurchase() {
  const { billing } = useServices();
  const navigation = useNavigation();
  const userId = useOwnerId();
  const isPremium = useIsPremium();
  const { unsentReceipt, markUnsent, uploadReceipt } = useReceipts();

  /** A receipt that arrives after the timeout is still stored, and `useReceiptUpload` sends it. */
  function waitForReceipt(request: Promise<Receipt | null>, errorCode: string) {
    const storedReceipt = request.then(
      (receipt) => {
        if (receipt) markUnsent(receipt);
        return receipt;
      },
      (cause: unknown) => Promise.reject(new AppError(errorCode, { cause })),
    );
    return withStoreTimeout(storedReceipt, STORE_PROMPT_TIMEOUT_MS);
  }

  function activateReceipt(receipt: Receipt): Promise<Account> {
    return uploadReceipt(receipt).catch((cause: unknown) => {
      throw isReceiptRefusal(cause) ? cause : new AppError('activation_delayed', { cause });
    });
  }

  async function buyPlan(offer: PlanOffer): Promise<PurchaseResult> {
    const receipt = await waitForReceipt(billing.purchase(offer, userId), 'purchase_failed');
    if (!receipt) return 'cancelled';
    const { entitlement } = await activateReceipt(receipt);
    return entitlement.plan === offer.id ? 'purchased' : 'scheduled';
  }

  async function restorePlan(): Promise<PurchaseResult> {
    const receipt =
      unsentReceipt ?? (await waitForReceipt(billing.restore(userId), 'store_unreachable'));
    if (!receipt) return 'notFound';
    const { entitlement } = await activateReceipt(receipt);
    return entitlement.status === 'expired' ? 'notFound' : 'restored';
  }

  const { mutate, data, error, isPending, variables } = useMutation({
    mutationFn: (action: PlanOffer | 'restore') =>
      action === 'restore' ? restorePlan() : buyPlan(action),
  });

  function closeAfterPurchase(result: PurchaseResult) {
    if (result !== 'purchased') return;
    showToast(isPremium ? 'Plan changed' : 'Welcome to Premium');
    if (navigation.isFocused()) navigation.goBack();
  }

  const isPurchasing = isPending && variables !== 'restore';
  return {
    purchase: (offer: PlanOffer) => mutate(offer, { onSuccess: closeAfterPurchase }),
    restore: () => mutate('restore'),
    isPurchasing,
    isRestoring: isPending && variables === 'restore',
    /** The store has charged, and the server has not recorded the purchase yet. */
    isActivationDelayed: unsentReceipt !== null && !isPurchasing,
    result: data,
    error,
  };
}
