import { type Coordinates, getDistanceKm } from '@/domain/geo/geo';
import { DAY_MS, HOUR_MS } from '@/domain/time/dateTime';
import type { Schemas } from '@/services/api/client';

import { FakeApiError, type FakeContext, type FakeRoutes } from './types';

export type FakeConditions = Omit<Schemas['WeatherConditions'], 'time'>;

/** Overrides of DEFAULT_CONDITIONS at an instant and position, or the reason that there are none. */
export type ConditionsSource = (
  epochMs: number,
  position: Coordinates,
) => Partial<FakeConditions> | 'pending' | 'unavailable';

export const DEFAULT_CONDITIONS: FakeConditions = {
  tempC: 21,
  pressureMb: 1014,
  pressureChangeMb: -2,
  pressureTrend: 'falling',
  windKph: 12,
  windDirDeg: 225,
  windDir: 'SW',
  gustKph: 18,
  cloudPct: 40,
  precipitationMm: 0,
};

const MISSING_HOUR: Omit<Schemas['WeatherHour'], 'time'> = {
  tempC: null,
  pressureMb: null,
  pressureChangeMb: null,
  windKph: null,
  windDirDeg: null,
  gustKph: null,
  cloudPct: null,
  precipitationMm: null,
};

const HOURS_BEFORE = 30;
const HOURS_AFTER = 174;

/** Every position further than STATION_RANGE_KM from both is inland. Their tides are equal. */
const STATIONS = [
  { id: 'charleston', name: 'Charleston', isOfficial: true, lat: 32.7808, lon: -79.9236 },
  { id: 'shem-creek', name: 'Shem Creek', isOfficial: false, lat: 32.7933, lon: -79.8817 },
];
const STATION_RANGE_KM = 25;
const TIDE_TURN_INTERVAL_MS = 6.2 * HOUR_MS;
/** 04:38 in Charleston. */
const REFERENCE_HIGH_TIDE = Date.parse('2027-05-11T08:38:00Z');
const RANGE_PEAK_INTERVAL_MS = 7.38 * DAY_MS;
const REFERENCE_SPRING_TIDE = Date.parse('2027-05-07T12:00:00Z');

function toIsoString(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

function listInstants(start: number, count: number, stepMs: number): number[] {
  return Array.from({ length: count }, (_, index) => start + index * stepMs);
}

function parsePosition({ searchParams }: URL): Coordinates {
  const lat = parseFloat(searchParams.get('lat') ?? '');
  const lon = parseFloat(searchParams.get('lon') ?? '');
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
    throw new FakeApiError(422, 'invalid_request');
  }
  return { lat, lon };
}

/** Even at high tide and odd at low tide. */
function getTurnCount(epochMs: number): number {
  return (epochMs - REFERENCE_HIGH_TIDE) / TIDE_TURN_INTERVAL_MS;
}

function getTideHeight(epochMs: number): Schemas['TideHeight'] {
  return {
    time: toIsoString(epochMs),
    heightM: 0.9 + 0.8 * Math.cos(Math.PI * getTurnCount(epochMs)),
  };
}

/** Nearest first; with none in range, only the nearest. */
function listNearbyStations(position: Coordinates): Schemas['TideStation'][] {
  return STATIONS.map(({ lat, lon, ...station }) => ({
    ...station,
    datum: 'MLLW',
    distanceKm: getDistanceKm(position, { lat, lon }),
  }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .filter(({ distanceKm }, index) => index === 0 || distanceKm <= STATION_RANGE_KM);
}

function selectStation(position: Coordinates, stationId: string | null) {
  const stations = listNearbyStations(position);
  const stationsInRange = stations.filter(({ distanceKm }) => distanceKm <= STATION_RANGE_KM);
  return (
    stations.find(({ id }) => id === stationId) ??
    stationsInRange.find(({ isOfficial }) => isOfficial) ??
    stationsInRange.at(0)
  );
}

function listRangePeaks(start: number, end: number): Schemas['RangePeak'][] {
  const firstIndex = Math.floor((start - REFERENCE_SPRING_TIDE) / RANGE_PEAK_INTERVAL_MS);
  const lastIndex = Math.ceil((end - REFERENCE_SPRING_TIDE) / RANGE_PEAK_INTERVAL_MS);
  const firstTime = REFERENCE_SPRING_TIDE + firstIndex * RANGE_PEAK_INTERVAL_MS;
  return listInstants(firstTime, lastIndex - firstIndex + 1, RANGE_PEAK_INTERVAL_MS).map(
    (time, index) => ({
      time: toIsoString(time),
      type: (firstIndex + index) % 2 === 0 ? 'SPRING' : 'NEAP',
    }),
  );
}

function getTideState(
  epochMs: number,
  position: Coordinates,
): Schemas['WeatherReport']['tideState'] {
  if (!selectStation(position, null)) return 'none';
  const turnCount = getTurnCount(epochMs);
  const nearestTurn = Math.round(turnCount);
  if (Math.abs(turnCount - nearestTurn) * TIDE_TURN_INTERVAL_MS <= HOUR_MS / 2) {
    return nearestTurn % 2 === 0 ? 'high' : 'low';
  }
  return Math.floor(turnCount) % 2 === 0 ? 'falling' : 'rising';
}

function predictTides(
  position: Coordinates,
  start: number,
  dayCount: number,
  stationId: string | null,
): Schemas['TideForecast'] {
  const station = selectStation(position, stationId);
  const nearbyStations = listNearbyStations(position);
  if (!station) return { station: null, nearbyStations, tides: [], hourly: [], rangePeaks: [] };
  const firstTurn = Math.ceil(getTurnCount(start));
  const turnTimes = listInstants(
    REFERENCE_HIGH_TIDE + firstTurn * TIDE_TURN_INTERVAL_MS,
    Math.ceil(getTurnCount(start + dayCount * DAY_MS)) - firstTurn,
    TIDE_TURN_INTERVAL_MS,
  );
  return {
    station,
    nearbyStations,
    rangePeaks: listRangePeaks(start, start + dayCount * DAY_MS),
    tides: turnTimes.map((time, index) => ({
      ...getTideHeight(time),
      type: (firstTurn + index) % 2 === 0 ? 'HIGH' : 'LOW',
    })),
    hourly: listInstants(start, 24 * dayCount + 1, HOUR_MS).map(getTideHeight),
  };
}

export function createFakeWeather({ clock }: Pick<FakeContext, 'clock'>) {
  let conditionsSource: ConditionsSource = () => ({});
  let runAgeMs = 5 * HOUR_MS;

  function getHour(epochMs: number, position: Coordinates): Schemas['WeatherHour'] {
    const overrides = conditionsSource(epochMs, position);
    const time = toIsoString(epochMs);
    if (typeof overrides === 'string') return { ...MISSING_HOUR, time };
    const { windDir, pressureTrend, ...values } = { ...DEFAULT_CONDITIONS, ...overrides };
    return { ...values, time };
  }

  function getReport(url: URL): Schemas['WeatherReport'] {
    const position = parsePosition(url);
    const at = Date.parse(url.searchParams.get('at') ?? toIsoString(clock.now()));
    const overrides = conditionsSource(at, position);
    const isMissing = typeof overrides === 'string';
    const firstHour = (Math.floor(at / HOUR_MS) - HOURS_BEFORE) * HOUR_MS;
    const hourCount =
      url.searchParams.get('hourly') === 'true' ? HOURS_BEFORE + HOURS_AFTER + 1 : 0;
    return {
      status: isMissing ? overrides : 'ok',
      conditions: isMissing ? null : { ...DEFAULT_CONDITIONS, ...overrides, time: toIsoString(at) },
      tideState: getTideState(at, position),
      hourly: listInstants(firstHour, hourCount, HOUR_MS).map((time) => getHour(time, position)),
      runAt: isMissing ? null : toIsoString(clock.now() - runAgeMs),
      isSample: false,
    };
  }

  function getTides(url: URL): Schemas['TideForecast'] {
    const date = url.searchParams.get('date') ?? toIsoString(clock.now()).slice(0, 10);
    const dayCount = Number(url.searchParams.get('days') ?? 1);
    const stationId = url.searchParams.get('stationId');
    return predictTides(parsePosition(url), Date.parse(date), dayCount, stationId);
  }

  function setConditions(source: ConditionsSource): void {
    conditionsSource = source;
  }

  function setRunAge(ageMs: number): void {
    runAgeMs = ageMs;
  }

  const routes: FakeRoutes = {
    '/weather': { get: ({ url }) => getReport(url) },
    '/tides': { get: ({ url }) => getTides(url) },
  };
  return { routes, setConditions, setRunAge };
}
