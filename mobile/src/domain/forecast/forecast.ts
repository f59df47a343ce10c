import type { Coordinates } from '../geo/geo';
import { getStartOfDay, HOUR_MS } from '../time/dateTime';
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
/** An event this far outside the week can still affect its first or closing hour. */
const EVENT_MARGIN_MS = 2 * HOUR_MS;

export interface ForecastSpot extends Coordinates {
  name: string;
  timeZone: string;
}

export interface ForecastHour extends Weather {
  /** The start of the local hour. */
  time: number;
  /** Both are null for an hour without weather. */
  factors: BiteFactors | null;
  score: number | null;
}

export interface ScoredHour extends ForecastHour {
  factors: BiteFactors;
  score: number;
}

/** A local calendar day, which has 23 or 25 hours when the clocks change. */
export interface ForecastDay extends TimeRange {
  hours: ForecastHour[];
  /** The hour at `end`, which closes the day's curves. */
  closingHour: ForecastHour;
  /** The earliest hour with the highest score; its score is the day's. */
  bestHour: ScoredHour | undefined;
  /** Those that overlap the day, not clipped at midnight. */
  windows: BiteWindow[];
  sunrise: number | undefined;
  sunset: number | undefined;
  nights: TimeRange[];
  tides: TideExtreme[];
}

export function hasScore(hour: ForecastHour): hour is ScoredHour {
  return hour.score !== null;
}

export function findBestHour(hours: ForecastHour[]): ScoredHour | undefined {
  return hours.filter(hasScore).sort((first, second) => second.score - first.score)[0];
}

/** Sun, moon and windows are computed here, so they are present without `data` too. */
export function buildForecastDays(
  spot: ForecastSpot,
  now: number,
  data: ForecastData | undefined,
): ForecastDay[] {
  const getMidnight = (dayOffset: number) => getStartOfDay(now, spot.timeZone, dayOffset);
  const events = findSkyEvents(spot, {
    start: getMidnight(0) - EVENT_MARGIN_MS,
    end: getMidnight(FORECAST_DAY_COUNT) + EVENT_MARGIN_MS,
  });
  const windows = getBiteWindows(events);
  const sunTimes = [...events.sunrises, ...events.sunsets];
  const tides = data?.tideExtremes ?? [];
  const tideTimes = tides.map((tide) => tide.time);

  function buildHour(time: number): ForecastHour {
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

  return Array.from({ length: FORECAST_DAY_COUNT }, (_, dayOffset) => {
    const range = { start: getMidnight(dayOffset), end: getMidnight(dayOffset + 1) };
    const hourCount = Math.ceil((range.end - range.start) / HOUR_MS);
    const hours = Array.from({ length: hourCount }, (_, index) =>
      buildHour(range.start + index * HOUR_MS),
    );
    return {
      ...range,
      hours,
      closingHour: buildHour(range.end),
      bestHour: findBestHour(hours),
      windows: windows.filter((window) => hasOverlap(window, range)),
      sunrise: events.sunrises.find((time) => isInRange(time, range)),
      sunset: events.sunsets.find((time) => isInRange(time, range)),
      nights: findNights(spot, events, range),
      tides: tides.filter((tide) => isInRange(tide.time, range)),
    };
  });
}

/** The hour of `day` that contains `time`. */
export function findHour(day: ForecastDay, time: number): ForecastHour | undefined {
  return isInRange(time, day) ? day.hours[Math.floor((time - day.start) / HOUR_MS)] : undefined;
}

/** The hours of `day` that have not ended at `now`. */
export function getRemainingHours(day: ForecastDay, now: number): ForecastHour[] {
  return day.hours.filter((hour) => hour.time + HOUR_MS > now);
}

export interface WindWarning {
  start: number;
  maxWindKph: number;
}

/** Sustained wind above STRONG_WIND_KPH in the rest of `day`. */
export function findWindWarning(day: ForecastDay, now: number): WindWarning | undefined {
  const windyHours = getRemainingHours(day, now).flatMap(({ time, windKph }) =>
    windKph !== null && windKph > STRONG_WIND_KPH ? [{ time, windKph }] : [],
  );
  if (windyHours.length === 0) return undefined;
  return {
    start: windyHours[0].time,
    maxWindKph: Math.max(...windyHours.map((hour) => hour.windKph)),
  };
}
