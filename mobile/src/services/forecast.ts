import type { ForecastData } from '@/domain/forecast/forecastData';
import type { Coordinates } from '@/domain/geo/geo';
import { HOUR_MS } from '@/domain/time/dateTime';

import { type ApiClient, getResponseData } from './api/client';

/** Reaches the tide before the start of the local day, which can be 25 hours ago. */
const TIDE_HISTORY_MS = 26 * HOUR_MS;
/** In UTC days; outlasts the weather series, so no hour is scored without its tides. */
const TIDE_DAY_COUNT = 10;

function parseTime<Item extends { time: string }>(item: Item) {
  return { ...item, time: Date.parse(item.time) };
}

/** Rejects when either request fails: a score without its tides would be wrong. */
export async function downloadForecast(
  api: ApiClient,
  position: Coordinates,
  now: number,
): Promise<ForecastData> {
  const at = new Date(now).toISOString();
  const date = new Date(now - TIDE_HISTORY_MS).toISOString().slice(0, 10);
  const [weather, tides] = await Promise.all([
    getResponseData(api.GET('/weather', { params: { query: { ...position, at, hourly: true } } })),
    getResponseData(
      api.GET('/tides', { params: { query: { ...position, date, days: TIDE_DAY_COUNT } } }),
    ),
  ]);
  return {
    position,
    fetchedAt: now,
    isSample: weather.isSample,
    weatherHours: weather.hourly.map(parseTime),
    tideStation: tides.station,
    tideExtremes: tides.tides.map(parseTime),
    tideHeights: tides.hourly.map(parseTime),
  };
}
