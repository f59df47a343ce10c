import { MINUTE_MS } from '@/domain/time/dateTime';

const FIRST_DELAY_MS = 2000;
const MAX_DELAY_MS = 5 * MINUTE_MS;

/** Doubles with each failure. The jitter spreads the phones out after a server outage. */
export function getRetryDelayMs(failureCount: number): number {
  return (
    Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - 1)) * (0.5 + Math.random() / 2)
  );
}
