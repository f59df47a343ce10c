import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { type ActivePlan, getActivePlan } from '@/domain/account/plans';
import { hasWindowEnded, type Quota } from '@/domain/identification/quota';
import { MINUTE_MS } from '@/domain/time/dateTime';
import { refreshAccount } from '@/services/accounts/refreshAccount';
import type { Account } from '@/services/accounts/types';
import { useIsSignedIn, useOwnerId, useSession } from '@/stores/sessionStore';

import { useApi } from '../useApi';
import { useNow } from '../useNow';

export const ACCOUNT_QUERY_KEY = ['account'] as const;

/** `useAccountSync` stores the result on the phone and restores it at launch. */
export function useAccountQuery(): UseQueryResult<Account> {
  const api = useApi();
  const isSignedIn = useIsSignedIn();
  const ownerId = useOwnerId();
  return useQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: ({ signal }) => refreshAccount(api, ownerId, signal),
    enabled: isSignedIn,
    staleTime: MINUTE_MS,
    // Many components read the account; offline, each mount would otherwise send a request.
    refetchOnMount: false,
    retryOnMount: false,
  });
}

/** Undefined for a guest, for a deleted account, and until this phone has fetched it once. */
export function useAccount(): Account | undefined {
  const { data: account } = useAccountQuery();
  return useSession()?.isDeleted ? undefined : account;
}

export function useActivePlan(): ActivePlan | null {
  const account = useAccount();
  const now = useNow();
  return account ? getActivePlan(account.entitlement, now) : null;
}

/** Holds offline until the end of the period. */
export function useIsPremium(): boolean {
  return useActivePlan() !== null;
}

/** Undefined for a guest, and while the current window's quota is unknown. */
export function useQuota(): Quota | undefined {
  const quota = useAccount()?.quota;
  const now = useNow();
  return quota && !hasWindowEnded(quota, now) ? quota : undefined;
}

/** True when the stored account is from before the end of its quota window. */
export function useHasWindowEnded(): boolean {
  const account = useAccount();
  const now = useNow();
  return account !== undefined && hasWindowEnded(account.quota, now);
}

/** Stores a reply that is newer than any fetch in flight. */
export function useSetAccount(): (account: Account) => void {
  const queryClient = useQueryClient();
  return (account) => {
    void queryClient.cancelQueries({ queryKey: ACCOUNT_QUERY_KEY });
    queryClient.setQueryData(ACCOUNT_QUERY_KEY, account);
  };
}

export function useSetQuota(): (quota: Quota) => void {
  const queryClient = useQueryClient();
  const setAccount = useSetAccount();
  return (quota) => {
    const account = queryClient.getQueryData<Account>(ACCOUNT_QUERY_KEY);
    if (account) setAccount({ ...account, quota });
    // Another window means that the plan may have changed too.
    if (account?.quota.windowStart !== quota.windowStart) {
      void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
    }
  };
}
