import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import type { PlanOffer } from '@/domain/account/plans';
import { AppError } from '@/domain/errors';
import { useIsPremium, useSetAccount } from '@/hooks/account/useAccount';
import { useApi } from '@/hooks/useApi';
import { useServices } from '@/hooks/useServices';
import { submitReceipt } from '@/services/accounts/accountApi';
import type { Account, Receipt } from '@/services/accounts/types';
import { describeError } from '@/services/errorDescriptions';
import { showToast } from '@/services/toast';
import { useOwnerId } from '@/stores/sessionStore';

export type PurchaseResult = 'purchased' | 'scheduled' | 'cancelled' | 'restored' | 'notFound';

/** Buying and restoring share one mutation, so that only the latest result shows. */
export function usePurchase() {
  const { billing } = useServices();
  const api = useApi();
  const navigation = useNavigation();
  const userId = useOwnerId();
  const isPremium = useIsPremium();
  const setAccount = useSetAccount();

  async function activateReceipt(receipt: Receipt): Promise<Account> {
    const account = await submitReceipt(api, receipt).catch((cause: unknown) => {
      // The store has charged by now; `useAccountSync` sends the receipt again.
      throw describeError(cause).canRetry ? new AppError('activation_delayed', { cause }) : cause;
    });
    setAccount(account);
    return account;
  }

  async function buyPlan(offer: PlanOffer): Promise<PurchaseResult> {
    const receipt = await billing.purchase(offer, userId).catch((cause: unknown) => {
      throw new AppError('purchase_failed', { cause });
    });
    if (!receipt) return 'cancelled';
    const { entitlement } = await activateReceipt(receipt);
    return entitlement.plan === offer.id ? 'purchased' : 'scheduled';
  }

  async function restorePlan(): Promise<PurchaseResult> {
    const receipt = await billing.restore(userId).catch((cause: unknown) => {
      throw new AppError('store_unreachable', { cause });
    });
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

  return {
    purchase: (offer: PlanOffer) => mutate(offer, { onSuccess: closeAfterPurchase }),
    restore: () => mutate('restore'),
    isPurchasing: isPending && variables !== 'restore',
    isRestoring: isPending && variables === 'restore',
    result: data,
    error,
  };
}
