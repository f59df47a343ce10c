import { focusManager, onlineManager } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';

import { createScheduler, type Scheduler } from '@/sync/scheduler';

/**
 * Runs `task` when it becomes enabled, on return to the foreground and on reconnecting, and retries
 * a failure with backoff. Runs never overlap. Returns a function that requests another run.
 */
export function useScheduledTask(
  task: (signal: AbortSignal) => Promise<void>,
  isEnabled: boolean,
): () => void {
  const runTask = useEffectEvent(task);
  const schedulerRef = useRef<Scheduler>(null);

  useEffect(() => {
    if (!isEnabled) return;
    const scheduler = createScheduler((signal) => runTask(signal));
    schedulerRef.current = scheduler;
    const requestRunIf = (condition: boolean) => condition && scheduler.requestRun();
    const unsubscribeFocus = focusManager.subscribe(requestRunIf);
    const unsubscribeOnline = onlineManager.subscribe(requestRunIf);
    void scheduler.requestRun();
    return () => {
      unsubscribeFocus();
      unsubscribeOnline();
      scheduler.stop();
    };
  }, [isEnabled]);

  return useCallback(() => void schedulerRef.current?.requestRun(), []);
}
