import { useQueries } from '@tanstack/react-query';

import { fillSnapshot, listPendingSnapshots } from '@/database/snapshots';
import type { Snapshot } from '@/domain/catch/snapshot';
import { MINUTE_MS } from '@/domain/time/dateTime';
import { fetchSnapshotWeather } from '@/services/snapshots';

import { useApi } from '../useApi';
import { useIsOnline } from '../useAppStatus';
import { useServices } from '../useServices';
import { useDatabase } from './useDatabase';
import { useLiveQuery } from './useLiveQuery';

/** The newest pending snapshots are fetched; each that fills makes room for an older one. */
const MAX_CONCURRENT_FETCHES = 12;
const RETRY_INTERVAL_MS = 2 * MINUTE_MS;

/** Fills pending snapshots after a save, on start, on reconnect, on foreground and periodically. */
export function useSnapshotFetching(): void {
  const database = useDatabase();
  const api = useApi();
  const { clock } = useServices();
  const isOnline = useIsOnline();
  const { data: pendingSnapshots = [] } = useLiveQuery(['pendingSnapshots'], () =>
    listPendingSnapshots(database, MAX_CONCURRENT_FETCHES),
  );

  async function fetchAndFillSnapshot(snapshot: Snapshot) {
    const weather = await fetchSnapshotWeather(api, clock, snapshot);
    if (weather.status !== 'pending') await fillSnapshot(database, snapshot, weather);
    return weather.status;
  }

  useQueries({
    queries: pendingSnapshots.map((snapshot) => ({
      queryKey: ['snapshotFetch', snapshot.catchId, snapshot.caughtAt, snapshot.lat, snapshot.lon],
      queryFn: () => fetchAndFillSnapshot(snapshot),
      enabled: isOnline,
      // The first request after a reconnect often fails.
      retry: 2,
      refetchInterval: RETRY_INTERVAL_MS,
      gcTime: 0,
    })),
  });
}
