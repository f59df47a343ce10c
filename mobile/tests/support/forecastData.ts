import type { ForecastData, Weather } from '@/domain/forecast/forecastData';
import { DAY_MS, HOUR_MS } from '@/domain/time/dateTime';

import { DEFAULT_CONDITIONS } from '../../dev/fakeApi/weather';

/** Nine days of hourly weather from the day before `now`, without tides unless overridden. */
export function createForecastData(
  now: number,
  overrides: Partial<ForecastData> = {},
  getWeather: (time: number) => Partial<Weather> = () => ({}),
): ForecastData {
  const firstHour = Math.floor(now / HOUR_MS) * HOUR_MS - DAY_MS;
  return {
    position: { lat: 32.77, lon: -79.89 },
    stationId: null,
    isCurrentLocation: false,
    fetchedAt: now,
    weatherFetchedAt: now,
    weatherRunAt: null,
    isSample: false,
    weatherHours: Array.from({ length: 9 * 24 }, (_, index) => {
      const time = firstHour + index * HOUR_MS;
      return { ...DEFAULT_CONDITIONS, ...getWeather(time), time };
    }),
    tideStation: null,
    nearbyStations: [],
    rangePeaks: [],
    tideExtremes: [],
    tideHeights: [],
    ...overrides,
  };
}
