import { AppError } from '@/domain/errors';
import { MINUTE_MS } from '@/domain/time/dateTime';

export const STORE_TIMEOUT_MS = 15_000;
/** For a request during which the store may prompt for a password or a payment method. */
export const STORE_PROMPT_TIMEOUT_MS = 2 * MINUTE_MS;

/** Rejects with `store_timeout`. The store's request continues, since it cannot be cancelled. */
export function withStoreTimeout<Result>(
  request: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const signal = AbortSignal.timeout(timeoutMs);
    signal.addEventListener('abort', () => reject(new AppError('store_timeout')));
    request.then(resolve, reject);
  });
}
