import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { AppError, hasErrorCode } from '@/domain/errors';
import type { ReportProgress } from '@/domain/progress';

/** How long a task may keep the thread before the screen redraws and receives a tap on Cancel. */
const TIME_SLICE_MS = 100;

export interface Task<Input, Result> {
  isRunning: boolean;
  /** From 0 to 1. */
  fraction: number;
  result: Result | undefined;
  /** Null after a cancellation too. */
  error: Error | null;
  /** Ignored while the task is running. */
  start(input: Input): void;
  /** Takes effect at the task's next progress report. */
  cancel(): void;
  reset(): void;
}

/** Long work with progress. It is cancelled when the component unmounts. */
export function useTask<Result, Input = void>(
  run: (input: Input, reportProgress: ReportProgress) => Promise<Result>,
  onSuccess?: (result: Result) => void,
): Task<Input, Result> {
  const [fraction, setFraction] = useState(0);
  const controllerRef = useRef<AbortController | null>(null);

  const mutation = useMutation({
    async mutationFn({ input, signal }: { input: Input; signal: AbortSignal }) {
      let sliceStart = -Infinity;
      async function reportProgress(newFraction: number) {
        if (performance.now() - sliceStart >= TIME_SLICE_MS) {
          setFraction(newFraction);
          await new Promise((resolve) => setTimeout(resolve));
          sliceStart = performance.now();
        }
        if (signal.aborted) throw new AppError('cancelled');
      }
      // Lets the progress bar appear before the first step.
      await reportProgress(0);
      return run(input, reportProgress);
    },
    onSuccess,
    onSettled: () => void (controllerRef.current = null),
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    isRunning: mutation.isPending,
    fraction,
    result: mutation.data,
    error: hasErrorCode(mutation.error, 'cancelled') ? null : mutation.error,
    start(input) {
      if (controllerRef.current) return;
      controllerRef.current = new AbortController();
      mutation.mutate({ input, signal: controllerRef.current.signal });
    },
    cancel: () => controllerRef.current?.abort(),
    reset: mutation.reset,
  };
}

/** A task that starts once, when the component mounts. */
export function useInitialTask<Result>(
  run: (reportProgress: ReportProgress) => Promise<Result>,
): Task<void, Result> {
  const task = useTask<Result>((_input, reportProgress) => run(reportProgress));
  const startTask = useEffectEvent(() => task.start());
  useEffect(() => startTask(), []);
  return task;
}
