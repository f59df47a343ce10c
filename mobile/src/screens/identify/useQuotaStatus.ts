import { formatQuota, getRemainingCount } from '@/domain/identification/quota';
import { formatDate, toLocalTime } from '@/domain/time/dateTime';
import { useIsPremium, useQuota } from '@/hooks/account/useAccount';
import { useNow } from '@/hooks/useNow';

interface QuotaStatus {
  /** Such as "2 of 3 left this month". Undefined for a guest, or before the first reply. */
  label: string | undefined;
  /** The local date of the reset; set only while no identification is left. */
  resetDate: string | undefined;
  isExhausted: boolean;
}

export function useQuotaStatus(): QuotaStatus {
  const quota = useQuota();
  const isPremium = useIsPremium();
  const currentYear = toLocalTime(useNow()).year;
  if (!quota) return { label: undefined, resetDate: undefined, isExhausted: false };
  const isExhausted = getRemainingCount(quota) === 0;
  return {
    label: formatQuota(quota, isPremium),
    resetDate: isExhausted
      ? formatDate(toLocalTime(Date.parse(quota.windowEnd)), currentYear)
      : undefined,
    isExhausted,
  };
}
