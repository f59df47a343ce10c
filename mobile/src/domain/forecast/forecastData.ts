/** The weather and tides downloaded for one position. Instants are epoch milliseconds. */
import { type Coordinates, getDistanceKm } from '../geo/geo';
import { HOUR_MS, MINUTE_MS } from '../time/dateTime';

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

interface TideStation {
  name: string;
  distanceKm: number;
  datum: string;
}

/** Stored on the device: a change of shape needs a new version of the cache's storage key. */
export interface ForecastData {
  position: Coordinates;
  fetchedAt: number;
  isSample: boolean;
  /** Consecutive UTC hours; `precipitationMm` is for the hour that ends at `time`. */
  weatherHours: (Weather & { time: number })[];
  /** Null at a spot without a station; both tide lists are then empty. */
  tideStation: TideStation | null;
  tideExtremes: TideExtreme[];
  /** Consecutive UTC hours. */
  tideHeights: TideHeight[];
}

const MAX_AGE_MS = 3 * HOUR_MS;
/** A server without current weather may import some at any moment. */
const MAX_AGE_WITHOUT_WEATHER_MS = 10 * MINUTE_MS;
const MAX_CACHED_POSITION_COUNT = 6;
const GPS_DRIFT_KM = 1;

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

export function findNextTides(extremes: TideExtreme[], time: number): TideExtreme[] {
  return extremes.filter((extreme) => extreme.time >= time).slice(0, 2);
}

export function isStale({ fetchedAt, weatherHours }: ForecastData, now: number): boolean {
  const hasWeather = getWeatherAt(weatherHours, fetchedAt).windKph !== null;
  // The age is negative after the phone's clock has been set back.
  return Math.abs(now - fetchedAt) >= (hasWeather ? MAX_AGE_MS : MAX_AGE_WITHOUT_WEATHER_MS);
}

/** Two decimals, about 1 km: the cache key, and all that the server learns of a spot. */
export function roundPosition({ lat, lon }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
}

function isSamePosition(first: Coordinates, second: Coordinates): boolean {
  return first.lat === second.lat && first.lon === second.lon;
}

/** The entry for the rounded `position`, unless all of its hours have passed. */
export function findCachedForecast(
  cache: ForecastData[],
  position: Coordinates,
  now: number,
): ForecastData | undefined {
  return cache.find(
    (entry) =>
      isSamePosition(entry.position, position) && now < (entry.weatherHours.at(-1)?.time ?? 0),
  );
}

/** Newest first; evicts the oldest entry past MAX_CACHED_POSITION_COUNT. */
export function addToCache(cache: ForecastData[], data: ForecastData): ForecastData[] {
  const otherEntries = cache.filter((entry) => !isSamePosition(entry.position, data.position));
  return [data, ...otherEntries].slice(0, MAX_CACHED_POSITION_COUNT);
}

/** Keeps a GPS fix on a cached position nearby, so that drift does not lose the offline forecast. */
export function snapToCachedPosition(cache: ForecastData[], fix: Coordinates): Coordinates {
  return cache.find(({ position }) => getDistanceKm(position, fix) < GPS_DRIFT_KM)?.position ?? fix;
}
