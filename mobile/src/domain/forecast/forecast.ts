import type { Coordinates } from '../geo/geo';
import { getStartOfDay, HOUR_MS, toEpochMs, toLocalTime } from '../time/dateTime';
import {
  type BiteFactors,
  findWithinHour,
  getBiteFactors,
  getBiteScore,
  STRONG_WIND_KPH,
} from './biteScore';
import { type ForecastData, getWeatherAt, type TideExtreme, type Weather } from './forecastData';
import {
  type BiteWindow,
  findActiveWindow,
  findNights,
  findSkyEvents,
  getBiteWindows,
  hasOverlap,
  isInRange,
  type TimeRange,
} from './solunar';

const FORECAST_DAY_COUNT = 7;
/** Local hours that enclose sunset and sunrise at most latitudes. */
const NIGHT_START_HOUR = 16;
export const NIGHT_END_HOUR = 8;
/** An event this far outside a period can still affect its first or closing hour. */
const EVENT_MARGIN_MS = 2 * HOUR_MS;
/** Less than this in an hour is a trace, and counts as none. */
const MIN_RAIN_MM = 0.1;

export interface ForecastSpot extends Coordinates {
  timeZone: string;
}

/** The weather and bite score at an instant. */
export interface Reading extends Weather {
  time: number;
  /** Both are null without weather. */
  factors: BiteFactors | null;
  score: number | null;
}

export interface ScoredReading extends Reading {
  factors: BiteFactors;
  score: number;
}

/** A local calendar day or a night. It gains or loses an hour when the clocks change. */
export interface ForecastPeriod extends TimeRange {
  /** One reading at the start of each local hour. */
  hours: Reading[];
  /** The reading at `end`, which is the last point of the period's curves. */
  closingHour: Reading;
  /** The earliest hour with the highest score; its score is the day's. */
  bestHour: ScoredReading | undefined;
  /** Those that overlap the period, not clipped to it. */
  windows: BiteWindow[];
  sunrise: number | undefined;
  sunset: number | undefined;
  nights: TimeRange[];
  tides: TideExtreme[];
}

export interface ForecastWeek {
  days: ForecastPeriod[];
  /** The night that starts on the evening of `day`. */
  buildNight: (day: TimeRange) => ForecastPeriod;
  getReading: (time: number) => Reading;
}

export function hasScore(reading: Reading): reading is ScoredReading {
  return reading.score !== null;
}

export function findBestHour(hours: Reading[]): ScoredReading | undefined {
  return hours.filter(hasScore).sort((first, second) => second.score - first.score)[0];
}

function getNightRange(dayStart: number, timeZone: string): TimeRange {
  const local = { ...toLocalTime(dayStart, timeZone), minute: 0 };
  return {
    start: toEpochMs({ ...local, hour: NIGHT_START_HOUR }, timeZone),
    end: toEpochMs({ ...local, day: local.day + 1, hour: NIGHT_END_HOUR }, timeZone),
  };
}

/** Sun, moon and windows are computed here, so they are present without `data` too. */
export function buildForecastWeek(
  spot: ForecastSpot,
  now: number,
  data: ForecastData | undefined,
): ForecastWeek {
  const getMidnight = (dayOffset: number) => getStartOfDay(now, spot.timeZone, dayOffset);
  const lastNight = getNightRange(getMidnight(FORECAST_DAY_COUNT - 1), spot.timeZone);
  const events = findSkyEvents(spot, {
    start: getMidnight(0) - EVENT_MARGIN_MS,
    end: lastNight.end + EVENT_MARGIN_MS,
  });
  const windows = getBiteWindows(events);
  const sunTimes = [...events.sunrises, ...events.sunsets];
  const tides = data?.tideExtremes ?? [];
  const tideTimes = tides.map((tide) => tide.time);

  function getReading(time: number): Reading {
    const weather = getWeatherAt(data?.weatherHours ?? [], time);
    const { pressureChangeMb, windKph } = weather;
    if (pressureChangeMb === null || windKph === null) {
      return { ...weather, time, factors: null, score: null };
    }
    const factors = getBiteFactors({
      windowKind: findActiveWindow(windows, time)?.kind,
      pressureChangeMb,
      windKph,
      isNearTideChange: findWithinHour(tideTimes, time) !== undefined,
      isNearSunriseOrSunset: findWithinHour(sunTimes, time) !== undefined,
    });
    return { ...weather, time, factors, score: getBiteScore(factors) };
  }

  function buildPeriod(range: TimeRange): ForecastPeriod {
    const hourCount = Math.ceil((range.end - range.start) / HOUR_MS);
    const hours = Array.from({ length: hourCount }, (_, index) =>
      getReading(range.start + index * HOUR_MS),
    );
    return {
      ...range,
      hours,
      closingHour: getReading(range.end),
      bestHour: findBestHour(hours),
      windows: windows.filter((window) => hasOverlap(window, range)),
      sunrise: events.sunrises.find((time) => isInRange(time, range)),
      sunset: events.sunsets.find((time) => isInRange(time, range)),
      nights: findNights(spot, events, range),
      tides: tides.filter((tide) => isInRange(tide.time, range)),
    };
  }

  return {
    days: Array.from({ length: FORECAST_DAY_COUNT }, (_, dayOffset) =>
      buildPeriod({ start: getMidnight(dayOffset), end: getMidnight(dayOffset + 1) }),
    ),
    buildNight: (day) => buildPeriod(getNightRange(day.start, spot.timeZone)),
    getReading,
  };
}

/** The hour of `period` that contains `time`. */
export function findHour(period: ForecastPeriod, time: number): Reading | undefined {
  if (!isInRange(time, period)) return undefined;
  return period.hours[Math.floor((time - period.start) / HOUR_MS)];
}

/** The hours of `period` that have not ended at `now`. */
export function getRemainingHours(period: ForecastPeriod, now: number): Reading[] {
  return period.hours.filter((hour) => hour.time + HOUR_MS > now);
}

export function isWet({ precipitationMm }: Weather): boolean {
  return precipitationMm !== null && precipitationMm >= MIN_RAIN_MM;
}

export function findMaxWindKph(hours: Weather[]): number | undefined {
  const speeds = hours.flatMap(({ windKph }) => windKph ?? []);
  return speeds.length === 0 ? undefined : Math.max(...speeds);
}

export interface DaySummary {
  scoredHourCount: number;
  /** The day has a score, but some of its hours have none. */
  isPartial: boolean;
  /** Both are undefined without any value. */
  maxWindKph: number | undefined;
  rainMm: number | undefined;
}

export function summarizeDay({ hours }: ForecastPeriod): DaySummary {
  const scoredHourCount = hours.filter(hasScore).length;
  const hasRainData = hours.some(({ precipitationMm }) => precipitationMm !== null);
  const rainMm = hours.filter(isWet).reduce((sum, hour) => sum + (hour.precipitationMm ?? 0), 0);
  return {
    scoredHourCount,
    isPartial: scoredHourCount > 0 && scoredHourCount < hours.length,
    maxWindKph: findMaxWindKph(hours),
    rainMm: hasRainData ? rainMm : undefined,
  };
}

export interface WindWarning {
  start: number;
  maxWindKph: number;
}

/** Sustained wind above STRONG_WIND_KPH in the rest of `period`. */
export function findWindWarning(period: ForecastPeriod, now: number): WindWarning | undefined {
  const windyHours = getRemainingHours(period, now).filter(
    ({ windKph }) => windKph !== null && windKph > STRONG_WIND_KPH,
  );
  const maxWindKph = findMaxWindKph(windyHours);
  return maxWindKph === undefined ? undefined : { start: windyHours[0].time, maxWindKph };
}
