import { createContext, type ReactNode, use, useEffect, useMemo, useRef, useState } from 'react';

import { markSessionExpired, useIsSignedIn, useOwnerId, useSession } from '@/stores/sessionStore';
import { getCursor } from '@/sync/outbox';
import { listenForPullEvents } from '@/sync/pullEvents';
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

/** Syncs on start, foreground and reconnect, after each local change, and when the server says so. */
export function SyncProvider({ children }: { children: ReactNode }) {
  const { files, transport } = useServices();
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
    const scheduler = createScheduler(
      (signal) => syncLogbook({ api, database, files, ownerId, signal }),
      setError,
    );
    schedulerRef.current = scheduler;
    const unsubscribe = database.subscribe(
      (origin) => origin === 'local' && scheduler.requestRun(),
    );
    return () => {
      unsubscribe();
      scheduler.stop();
    };
  }, [api, database, files, ownerId, token]);

  useEffect(() => {
    const scheduler = schedulerRef.current;
    if (token === null || !isForeground || !scheduler) return;
    const firstSync = scheduler.requestRun();
    return listenForPullEvents(transport, token, {
      async onPull(cursor) {
        await firstSync;
        if (cursor !== (await database.read(getCursor))) void scheduler.requestRun();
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
