import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import {
  addToCache,
  findCachedForecast,
  isDownloadDue,
  migrateEntry,
  type StoredForecastData,
} from '@/domain/forecast/forecastCache';
import {
  type ForecastData,
  type ForecastRequest,
  roundPosition,
} from '@/domain/forecast/forecastData';
import { useApi } from '@/hooks/useApi';
import { useIsOnline } from '@/hooks/useAppStatus';
import { useLocationSettings } from '@/hooks/useLocationSettings';
import { useScheduledTask } from '@/hooks/useScheduledTask';
import { type StoredValueDefinition, useStoredValue } from '@/hooks/useStoredValue';
import { downloadForecast } from '@/services/forecast';

const FORECAST_CACHE: StoredValueDefinition<StoredForecastData[]> = {
  name: 'forecastCache.v1',
  defaultValue: [],
};

interface DownloadFailure {
  requestKey: string;
  error: unknown;
}

function getRequestKey({ position, stationId }: ForecastRequest): string {
  return `${position.lat},${position.lon},${stationId}`;
}

export function useForecastCache() {
  const { value, isLoading, updateValue } = useStoredValue(FORECAST_CACHE);
  const { recentPlaces } = useLocationSettings();
  const entries = useMemo(() => value.map(migrateEntry), [value]);

  function addEntry(data: ForecastData): void {
    const retainedPositions = recentPlaces.map(roundPosition);
    updateValue((stored) => addToCache(stored.map(migrateEntry), data, retainedPositions));
  }

  return { entries, isLoading, addEntry };
}

/** Downloads a forecast into the cache. */
export function useForecastDownload(now: number) {
  const api = useApi();
  const { addEntry } = useForecastCache();
  return useMutation({
    mutationFn: (request: ForecastRequest) => downloadForecast(api, request, now),
    onSuccess: addEntry,
  });
}

/** The cached forecast for `request`, or one nearby, and the state of its download. */
export function useForecastData(request: ForecastRequest, now: number) {
  const isOnline = useIsOnline();
  const cache = useForecastCache();
  const download = useForecastDownload(now);
  const [latestFailure, setLatestFailure] = useState<DownloadFailure>();
  const requestKey = getRequestKey(request);
  const failure = latestFailure?.requestKey === requestKey ? latestFailure : undefined;
  const data = findCachedForecast(cache.entries, request.position, now);

  /** Unlike the mutation's error, `latestFailure` stays set while a retry is in progress. */
  async function runDownload(): Promise<void> {
    try {
      await download.mutateAsync(request);
      setLatestFailure(undefined);
    } catch (error) {
      setLatestFailure({ requestKey, error });
      throw error;
    }
  }

  return {
    data,
    requestKey,
    isOnline,
    isLoading: !data && (cache.isLoading || (isOnline && !failure)),
    isDownloadDue: !cache.isLoading && isDownloadDue(cache.entries, request, now),
    isDownloading: download.isPending,
    error: failure?.error ?? null,
    runDownload,
    /** Never rejects; a failure is reported through `error`. */
    async refresh() {
      if (isOnline) await runDownload().catch(() => undefined);
    },
  };
}

/**
 * Starts each download that is due, and retries a failed one with backoff. Only the Forecast tab
 * calls it, because it stays mounted under the other forecast screens.
 */
export function useDownloadSchedule(source: ReturnType<typeof useForecastData>): void {
  const { requestKey, isOnline, isDownloadDue, runDownload } = source;
  const requestRun = useScheduledTask(runDownload, isOnline && isDownloadDue);
  // A new request does not wait for the backoff of the previous one.
  useEffect(requestRun, [requestRun, requestKey]);
}
