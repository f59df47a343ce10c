import { getTableName } from 'drizzle-orm';
import { useEffect } from 'react';

import { snapshots } from '@/database/schema';
import { MINUTE_MS } from '@/domain/time/dateTime';
import { createScheduler } from '@/sync/scheduler';
import { SnapshotFetcher } from '@/sync/snapshotFetcher';

import { useApi } from '../useApi';
import { useIsForeground, useIsOnline } from '../useAppStatus';
import { useServices } from '../useServices';
import { useDatabase } from './useDatabase';

const RETRY_INTERVAL_MS = 2 * MINUTE_MS;

/** Fills snapshots on start, reconnect and foreground, after a save, and periodically. */
export function useSnapshotFetching(): void {
  const database = useDatabase();
  const api = useApi();
  const { clock } = useServices();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isOnline || !isForeground) return;
    const fetcher = new SnapshotFetcher(api, database, clock);
    const scheduler = createScheduler((signal) => fetcher.fetchSnapshots(signal));
    void scheduler.requestRun();
    const unsubscribe = database.subscribe(({ tableNames }) => {
      if (tableNames.has(getTableName(snapshots))) void scheduler.requestRun();
    });
    const retryTimer = setInterval(() => {
      fetcher.releaseDeferredSnapshots();
      void scheduler.requestRun();
    }, RETRY_INTERVAL_MS);
    return () => {
      clearInterval(retryTimer);
      unsubscribe();
      scheduler.stop();
    };
  }, [api, clock, database, isForeground, isOnline]);
}
