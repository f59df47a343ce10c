import { PENDING_WEATHER, type SnapshotKey, type SnapshotWeather } from '@/domain/catch/snapshot';
import { roundPosition } from '@/domain/forecast/forecastData';
import type { Clock } from '@/domain/sources';

import { type ApiClient, getResponseData } from './api/client';

/** The weather at the catch's own time and position, however late it is asked for. */
export async function fetchSnapshotWeather(
  api: ApiClient,
  clock: Clock,
  { caughtAt, lat, lon }: SnapshotKey,
): Promise<SnapshotWeather> {
  // The exact spot of a guest never leaves the phone.
  const query = { ...roundPosition({ lat, lon }), at: new Date(caughtAt).toISOString() };
  const { status, conditions, tideState } = await getResponseData(
    api.GET('/weather', { params: { query } }),
  );
  const outcome = { status, tideState, fetchedAt: clock.now() };
  if (status !== 'ok' || !conditions) return { ...PENDING_WEATHER, ...outcome };
  const { tempC, pressureMb, pressureTrend, windKph, windDir, cloudPct } = conditions;
  return { tempC, pressureMb, pressureTrend, windKph, windDir, cloudPct, ...outcome };
}
