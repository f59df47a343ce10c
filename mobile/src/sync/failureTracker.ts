/** After this many failures in a row, the cause is probably the connection or the server. */
const MAX_CONSECUTIVE_FAILURES = 3;

/**
 * Keeps the items of a queue that fail from blocking the others. A pass tries each item once, and
 * can span several runs of a task: a run ends at repeated failures, and the next one continues.
 */
export class FailureTracker {
  private readonly errorsByKey = new Map<string, unknown>();
  private consecutiveErrors: unknown[] = [];

  get failureCount(): number {
    return this.errorsByKey.size;
  }

  hasFailed(key: string): boolean {
    return this.errorsByKey.has(key);
  }

  /** Records the error of `task` instead of rejecting. */
  async attemptItem(key: string, task: () => Promise<void>): Promise<void> {
    try {
      await task();
      this.consecutiveErrors = [];
    } catch (error) {
      this.errorsByKey.set(key, error);
      this.consecutiveErrors.push(error);
    }
  }

  throwOnRepeatedFailures(): void {
    if (this.consecutiveErrors.length < MAX_CONSECUTIVE_FAILURES) return;
    const [error] = this.consecutiveErrors;
    this.consecutiveErrors = [];
    throw error;
  }

  /** Makes the failed items eligible again, and throws the first error so that they are retried. */
  finishPass(): void {
    const errors = [...this.errorsByKey.values()];
    this.errorsByKey.clear();
    this.consecutiveErrors = [];
    if (errors.length > 0) throw errors[0];
  }
}
