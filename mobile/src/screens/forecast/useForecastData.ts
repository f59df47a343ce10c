import { useQuery } from '@tanstack/react-query';

import {
  addToCache,
  findCachedForecast,
  type ForecastData,
  isStale,
} from '@/domain/forecast/forecastData';
import type { Coordinates } from '@/domain/geo/geo';
import { MINUTE_MS } from '@/domain/time/dateTime';
import { useApi } from '@/hooks/useApi';
import { useIsOnline } from '@/hooks/useAppStatus';
import { useServices } from '@/hooks/useServices';
import { type StoredValueDefinition, useStoredValue } from '@/hooks/useStoredValue';
import { downloadForecast } from '@/services/forecast';

const FORECAST_CACHE: StoredValueDefinition<ForecastData[]> = {
  name: 'forecastCache.v1',
  defaultValue: [],
};

const RETRY_INTERVAL_MS = 5 * MINUTE_MS;

export function useForecastCache() {
  return useStoredValue(FORECAST_CACHE);
}

/** The cached weather and tides of a rounded position; downloads them when missing or stale. */
export function useForecastData({ lat, lon }: Coordinates, now: number) {
  const api = useApi();
  const { clock } = useServices();
  const isOnline = useIsOnline();
  const cache = useForecastCache();
  const data = findCachedForecast(cache.value, { lat, lon }, now);
  const isDownloadDue = !data || isStale(data, now);
  const download = useQuery({
    // With `fetchedAt` in the key, a new cache entry also clears the previous download's error.
    queryKey: ['forecastDownload', lat, lon, data?.fetchedAt],
    async queryFn() {
      const newData = await downloadForecast(api, { lat, lon }, clock.now());
      cache.updateValue((entries) => addToCache(entries, newData));
      return null;
    },
    enabled: isOnline && !cache.isLoading && isDownloadDue,
    // Without data the screen offers a retry; a stale forecast retries by itself.
    refetchInterval: data ? RETRY_INTERVAL_MS : false,
    gcTime: 0,
  });

  return {
    data,
    isOnline,
    isLoading: !data && (cache.isLoading || (isOnline && !download.isError)),
    isDownloading: download.isFetching,
    error: download.error,
    async refresh() {
      if (isOnline) await download.refetch();
    },
  };
}
