import type { ForecastData, ForecastRequest } from '@/domain/forecast/forecastData';
import { HOUR_MS } from '@/domain/time/dateTime';

import { type ApiClient, getResponseData } from './api/client';

/** Includes the tide before the start of the local day, which can be 25 hours ago. */
const TIDE_HISTORY_MS = 26 * HOUR_MS;
/** In UTC days; extends past the weather series, so no hour is scored without its tides. */
const TIDE_DAY_COUNT = 10;

function parseTime<Item extends { time: string }>(item: Item) {
  return { ...item, time: Date.parse(item.time) };
}

/** Rejects when either request fails: a score without its tides would be wrong. */
export async function downloadForecast(
  api: ApiClient,
  request: ForecastRequest,
  now: number,
): Promise<ForecastData> {
  const { position, stationId } = request;
  const weatherQuery = { ...position, at: new Date(now).toISOString(), hourly: true };
  const date = new Date(now - TIDE_HISTORY_MS).toISOString().slice(0, 10);
  const tideQuery = { ...position, date, days: TIDE_DAY_COUNT, stationId };
  const [weather, tides] = await Promise.all([
    getResponseData(api.GET('/weather', { params: { query: weatherQuery } })),
    getResponseData(api.GET('/tides', { params: { query: tideQuery } })),
  ]);
  return {
    ...request,
    fetchedAt: now,
    weatherFetchedAt: now,
    weatherRunAt: weather.runAt === null ? null : Date.parse(weather.runAt),
    isSample: weather.isSample,
    weatherHours: weather.hourly.map(parseTime),
    tideStation: tides.station,
    nearbyStations: tides.nearbyStations,
    rangePeaks: tides.rangePeaks.map(parseTime),
    tideExtremes: tides.tides.map(parseTime),
    tideHeights: tides.hourly.map(parseTime),
  };
}
