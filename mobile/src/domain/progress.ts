/**
 * Receives the completed fraction of a long task, from 0 to 1. Awaiting it lets the screen
 * redraw; it rejects once the task has been cancelled.
 */
export type ReportProgress = (fraction: number) => Promise<void>;

export const ignoreProgress: ReportProgress = async () => {};

/** Maps the progress of one step onto the range from `start` to `end` of the whole task. */
export function scaleProgress(report: ReportProgress, start: number, end: number): ReportProgress {
  return (fraction) => report(start + fraction * (end - start));
}

export async function processInBatches<Item>(
  items: readonly Item[],
  batchSize: number,
  reportProgress: ReportProgress,
  processBatch: (batch: Item[]) => unknown,
): Promise<void> {
  for (let start = 0; start < items.length; start += batchSize) {
    const batch = items.slice(start, start + batchSize);
    await processBatch(batch);
    await reportProgress((start + batch.length) / items.length);
  }
}
