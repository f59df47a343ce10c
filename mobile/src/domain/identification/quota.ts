/** The identifications used in one window: a UTC month, or a subscription period. */
export interface Quota {
  used: number;
  limit: number;
  /** ISO instants; the window is half-open. */
  windowStart: string;
  windowEnd: string;
}

export const FREE_QUOTA_LIMIT = 3;
export const PREMIUM_QUOTA_LIMIT = 25;

export function getRemainingCount(quota: Quota): number {
  return Math.max(quota.limit - quota.used, 0);
}

export function hasWindowEnded(quota: Quota, now: number): boolean {
  return now >= Date.parse(quota.windowEnd);
}

/** "2 of 3 left this month" or "18 of 25 left this period". */
export function formatQuota(quota: Quota, isPremium: boolean): string {
  const windowName = isPremium ? 'period' : 'month';
  return `${getRemainingCount(quota)} of ${quota.limit} left this ${windowName}`;
}
