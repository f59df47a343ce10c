import { getRetryDelayMs } from './backoff';

export interface Scheduler {
  /** Resolves once a run that started after this call has ended, whether or not it failed. */
  requestRun(): Promise<void>;
  stop(): void;
}

/**
 * Runs `task` one at a time, merges the requests that arrive during a run into one more run, and
 * retries a failure with backoff. `onSettled` gets the error of each run, or null.
 */
export function createScheduler(
  task: (signal: AbortSignal) => Promise<void>,
  onSettled?: (error: unknown) => void,
): Scheduler {
  const controller = new AbortController();
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runTask(): Promise<void> {
    isRunQueued = false;
    clearTimeout(retryTimer);
    if (controller.signal.aborted) return;
    const error = await task(controller.signal).then(
      () => null,
      (cause: unknown) => cause,
    );
    if (controller.signal.aborted) return;
    failureCount = error === null ? 0 : failureCount + 1;
    if (error !== null) retryTimer = setTimeout(requestRun, getRetryDelayMs(failureCount));
    onSettled?.(error);
  }

  function requestRun(): Promise<void> {
    if (!isRunQueued) lastRun = lastRun.then(runTask);
    isRunQueued = true;
    return lastRun;
  }

  function stop(): void {
    controller.abort();
    clearTimeout(retryTimer);
  }

  return { requestRun, stop };
}
