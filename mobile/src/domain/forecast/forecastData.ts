/** The weather and tides downloaded for one position. Instants are epoch milliseconds. */
import type { Coordinates } from '../geo/geo';
import { HOUR_MS } from '../time/dateTime';

/** A null is a value that the server has no data for. */
export interface Weather {
  tempC: number | null;
  pressureMb: number | null;
  /** Over the preceding 3 hours. */
  pressureChangeMb: number | null;
  windKph: number | null;
  /** The origin of the wind, clockwise from north. */
  windDirDeg: number | null;
  gustKph: number | null;
  precipitationMm: number | null;
}

export interface TideHeight {
  time: number;
  heightM: number;
}

export interface TideExtreme extends TideHeight {
  type: 'HIGH' | 'LOW';
}

export interface TideStation {
  id: string;
  name: string;
  distanceKm: number;
  datum: string;
  isOfficial: boolean;
}

/** The middle of a period of spring tides (largest range) or neap tides (smallest range). */
export interface RangePeak {
  time: number;
  type: 'SPRING' | 'NEAP';
}

export interface ForecastRequest {
  /** Rounded by `roundPosition`. */
  position: Coordinates;
  /** Null lets the server select the tide station. */
  stationId: string | null;
  isCurrentLocation: boolean;
}

/** Stored on the device: a change of shape needs a step in `migrateEntry`. */
export interface ForecastData extends ForecastRequest {
  /** The time of the latest successful download. */
  fetchedAt: number;
  /** Earlier than `fetchedAt` if the latest download had no weather. */
  weatherFetchedAt: number;
  /** The start of the weather model's run; null where it is unknown. */
  weatherRunAt: number | null;
  isSample: boolean;
  /** Consecutive UTC hours; `precipitationMm` is for the hour that ends at `time`. */
  weatherHours: (Weather & { time: number })[];
  /** Null at a spot without a station, which has no tides, heights or range peaks. */
  tideStation: TideStation | null;
  /** Nearest first. At a spot without a station, the nearest one at any distance. */
  nearbyStations: TideStation[];
  rangePeaks: RangePeak[];
  tideExtremes: TideExtreme[];
  /** Consecutive UTC hours. */
  tideHeights: TideHeight[];
}

/** The server's threshold for reporting weather as `pending`. */
const MAX_RUN_AGE_MS = 24 * HOUR_MS;

function interpolateValue<Sample extends { time: number }>(
  hourlySamples: Sample[],
  time: number,
  getValue: (sample: Sample) => number | null,
): number | null {
  if (hourlySamples.length === 0) return null;
  const index = (time - hourlySamples[0].time) / HOUR_MS;
  if (index < 0 || index > hourlySamples.length - 1) return null;
  const before = getValue(hourlySamples[Math.floor(index)]);
  const after = getValue(hourlySamples[Math.ceil(index)]);
  return before === null || after === null ? null : before + (after - before) * (index % 1);
}

/**
 * The weather at `time`, with the precipitation of the hour that starts then. Local hours fall
 * between the UTC hours in zones such as Asia/Kolkata, so values are interpolated.
 */
export function getWeatherAt(weatherHours: ForecastData['weatherHours'], time: number): Weather {
  const getValue = (name: keyof Weather, at = time) =>
    interpolateValue(weatherHours, at, (hour) => hour[name]);
  return {
    tempC: getValue('tempC'),
    pressureMb: getValue('pressureMb'),
    pressureChangeMb: getValue('pressureChangeMb'),
    windKph: getValue('windKph'),
    // Angles wrap at north, so the nearest hour's direction is used.
    windDirDeg: getValue('windDirDeg', Math.round(time / HOUR_MS) * HOUR_MS),
    gustKph: getValue('gustKph'),
    precipitationMm: getValue('precipitationMm', time + HOUR_MS),
  };
}

export function getTideHeightAt(tideHeights: TideHeight[], time: number): number | null {
  return interpolateValue(tideHeights, time, (sample) => sample.heightM);
}

export function hasWeatherAt({ weatherHours }: ForecastData, time: number): boolean {
  return getWeatherAt(weatherHours, time).windKph !== null;
}

/** The start of the model run, if it was over MAX_RUN_AGE_MS old when it was downloaded. */
export function findOutdatedRun({ weatherRunAt, fetchedAt }: ForecastData): number | undefined {
  const isOutdated = weatherRunAt !== null && fetchedAt - weatherRunAt > MAX_RUN_AGE_MS;
  return isOutdated ? weatherRunAt : undefined;
}

/** The time for "Updated": that of an outdated run, else that of the weather's download. */
export function getUpdatedAt(data: ForecastData): number {
  return findOutdatedRun(data) ?? data.weatherFetchedAt;
}

/** Two decimals, about 1 km: the cache key, and the precision of positions sent to the server. */
export function roundPosition({ lat, lon }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
}

export function isSamePosition(first: Coordinates, second: Coordinates): boolean {
  return first.lat === second.lat && first.lon === second.lon;
}
