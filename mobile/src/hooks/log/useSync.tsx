import { createContext, type ReactNode, use, useEffect, useMemo, useRef, useState } from 'react';

import { markSessionExpired, useIsSignedIn, useOwnerId, useSession } from '@/stores/sessionStore';
import { FailureTracker } from '@/sync/failureTracker';
import { downloadMissingPhotos } from '@/sync/photoTransfer';
import { listenForPullEvents } from '@/sync/pullEvents';
import { getPullProgress } from '@/sync/pullProgress';
import { createScheduler, type Scheduler } from '@/sync/scheduler';
import { syncLogbook } from '@/sync/synchronize';

import { useApi } from '../useApi';
import { useIsForeground, useIsOnline } from '../useAppStatus';
import { useServices } from '../useServices';
import { useDatabase } from './useDatabase';

interface SyncControls {
  /** Why the last sync failed; null after a success. */
  error: unknown;
  /** Resolves when the sync has ended, and at once when none can run. Never rejects. */
  requestSync: () => Promise<void>;
}

const SyncControlsContext = createContext<SyncControls | null>(null);

/** Syncs on start, foreground and reconnect, after each local change, and on a WebSocket message. */
export function SyncProvider({ children }: { children: ReactNode }) {
  const { clock, files, transport } = useServices();
  const database = useDatabase();
  const api = useApi();
  const ownerId = useOwnerId();
  const session = useSession();
  const isSignedIn = useIsSignedIn();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const schedulerRef = useRef<Scheduler>(null);
  const [error, setError] = useState<unknown>(null);
  const token = isSignedIn && isOnline ? (session?.token ?? null) : null;

  useEffect(() => {
    if (token === null) return;
    const context = { api, clock, database, files, ownerId };
    const uploadFailures = new FailureTracker();
    const downloadFailures = new FailureTracker();
    const storedPhotoKeys = new Set<string>();
    const downloadScheduler = createScheduler((signal) =>
      downloadMissingPhotos({ ...context, signal }, downloadFailures, storedPhotoKeys),
    );
    const scheduler = createScheduler(
      (signal) => syncLogbook({ ...context, signal }, uploadFailures),
      (runError) => {
        setError(runError);
        void downloadScheduler.requestRun();
      },
    );
    schedulerRef.current = scheduler;
    const unsubscribe = database.subscribe(({ origin }) => {
      if (origin === 'local') void scheduler.requestRun();
    });
    return () => {
      unsubscribe();
      scheduler.stop();
      downloadScheduler.stop();
    };
  }, [api, clock, database, files, ownerId, token]);

  useEffect(() => {
    const scheduler = schedulerRef.current;
    if (token === null || !isForeground || !scheduler) return;
    const firstSync = scheduler.requestRun();
    return listenForPullEvents(transport, token, {
      async onPull(cursor) {
        await firstSync;
        const progress = await database.read(getPullProgress);
        if (cursor !== progress.cursor) void scheduler.requestRun();
      },
      onUnauthorized: () => markSessionExpired(token),
    });
  }, [database, isForeground, token, transport]);

  const sync = useMemo(
    () => ({ error, requestSync: async () => schedulerRef.current?.requestRun() }),
    [error],
  );
  return <SyncControlsContext value={sync}>{children}</SyncControlsContext>;
}

export function useSync(): SyncControls {
  const sync = use(SyncControlsContext);
  if (!sync) throw new Error('useSync must be called inside SyncProvider.');
  return sync;
}
