/** The rules of the forecast cache: a list with one entry for each position, newest first. */
import { type Coordinates, getDistanceKm } from '../geo/geo';
import { HOUR_MS, MINUTE_MS } from '../time/dateTime';
import {
  findOutdatedRun,
  type ForecastData,
  type ForecastRequest,
  hasWeatherAt,
  isSamePosition,
  type TideStation,
} from './forecastData';

const MAX_AGE_MS = 3 * HOUR_MS;
/** A server without current weather may import some at any moment. */
const MAX_AGE_WITHOUT_WEATHER_MS = 10 * MINUTE_MS;
const MAX_SUBSTITUTE_DISTANCE_KM = 25;
const GPS_DRIFT_KM = 1;
const MAX_CHOSEN_ENTRY_COUNT = 6;
const MAX_CURRENT_LOCATION_ENTRY_COUNT = 4;

function findEntry(cache: ForecastData[], position: Coordinates): ForecastData | undefined {
  return cache.find((entry) => isSamePosition(entry.position, position));
}

function hasCurrentWeather(entry: ForecastData): boolean {
  return (
    entry.weatherFetchedAt === entry.fetchedAt &&
    hasWeatherAt(entry, entry.fetchedAt) &&
    findOutdatedRun(entry) === undefined
  );
}

export function isDownloadDue(cache: ForecastData[], request: ForecastRequest, now: number) {
  const entry = findEntry(cache, request.position);
  if (!entry || entry.stationId !== request.stationId) return true;
  const maxAgeMs = hasCurrentWeather(entry) ? MAX_AGE_MS : MAX_AGE_WITHOUT_WEATHER_MS;
  // The age is negative after the phone's clock has been set back.
  return Math.abs(now - entry.fetchedAt) >= maxAgeMs;
}

/** The nearest unexpired entry within 25 km, preferring those that have weather at `now`. */
export function findCachedForecast(
  cache: ForecastData[],
  position: Coordinates,
  now: number,
): ForecastData | undefined {
  const getEntryDistanceKm = (entry: ForecastData) => getDistanceKm(entry.position, position);
  const candidates = cache
    .filter((entry) => getEntryDistanceKm(entry) <= MAX_SUBSTITUTE_DISTANCE_KM)
    .filter((entry) => now < (entry.weatherHours.at(-1)?.time ?? 0))
    .sort((first, second) => getEntryDistanceKm(first) - getEntryDistanceKm(second));
  return candidates.find((entry) => hasWeatherAt(entry, now)) ?? candidates[0];
}

/** Fills the hours that `download` has no weather for with those of `cached`. */
function mergeWeather(download: ForecastData, cached: ForecastData | undefined): ForecastData {
  if (!cached || cached.isSample !== download.isSample) return download;
  const cachedHours = new Map(cached.weatherHours.map((hour) => [hour.time, hour]));
  const weatherHours = download.weatherHours.map((hour) =>
    hour.windKph === null ? (cachedHours.get(hour.time) ?? hour) : hour,
  );
  const usesCachedWeather =
    !hasWeatherAt(download, download.fetchedAt) && hasWeatherAt(cached, download.fetchedAt);
  const { weatherFetchedAt, weatherRunAt } = usesCachedWeather ? cached : download;
  return { ...download, weatherHours, weatherFetchedAt, weatherRunAt };
}

/**
 * Entries at `retainedPositions` are never evicted. GPS positions and chosen ones have separate
 * limits, so that the downloads of a drive evict only each other.
 */
export function addToCache(
  cache: ForecastData[],
  download: ForecastData,
  retainedPositions: Coordinates[],
): ForecastData[] {
  const cached = findEntry(cache, download.position);
  const entries = [mergeWeather(download, cached), ...cache.filter((entry) => entry !== cached)];
  const evictable = entries.filter(
    (entry) => !retainedPositions.some((position) => isSamePosition(position, entry.position)),
  );
  const evicted = [
    ...evictable.filter((entry) => entry.isCurrentLocation).slice(MAX_CURRENT_LOCATION_ENTRY_COUNT),
    ...evictable.filter((entry) => !entry.isCurrentLocation).slice(MAX_CHOSEN_ENTRY_COUNT),
  ];
  return entries.filter((entry) => !evicted.includes(entry));
}

/** Moves a GPS fix to a cached position within GPS_DRIFT_KM, so that drift causes no download. */
export function snapToCachedPosition(cache: ForecastData[], fix: Coordinates): Coordinates {
  return cache.find(({ position }) => getDistanceKm(position, fix) < GPS_DRIFT_KM)?.position ?? fix;
}

/** An entry that version 1.0 stored. */
type ForecastDataV1 = Pick<
  ForecastData,
  'position' | 'fetchedAt' | 'isSample' | 'weatherHours' | 'tideExtremes' | 'tideHeights'
> & { tideStation: Omit<TideStation, 'isOfficial'> | null };

export type StoredForecastData = ForecastData | ForecastDataV1;

/** A version 1.0 entry can hold the tides of a faulty station, so `fetchedAt` 0 marks it as due. */
export function migrateEntry(entry: StoredForecastData): ForecastData {
  if ('stationId' in entry) return entry;
  return {
    ...entry,
    stationId: null,
    isCurrentLocation: false,
    fetchedAt: 0,
    weatherFetchedAt: entry.fetchedAt,
    weatherRunAt: null,
    tideStation: entry.tideStation && { ...entry.tideStation, isOfficial: false },
    nearbyStations: [],
    rangePeaks: [],
  };
}
