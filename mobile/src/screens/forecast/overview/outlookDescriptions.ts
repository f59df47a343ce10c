/** The texts of the header's outlook and of "Best times this week". */
import { getPressureTendency } from '@/domain/forecast/biteScore';
import { type ForecastPeriod, isWet } from '@/domain/forecast/forecast';
import type { TideExtreme } from '@/domain/forecast/forecastData';
import { type BestTime, findNextGoodWindow } from '@/domain/forecast/planning';
import { getMidpoint, isInRange, type TimeRange } from '@/domain/forecast/solunar';
import { findTideDirection } from '@/domain/forecast/tides';
import { HOUR_MS } from '@/domain/time/dateTime';

import { TIDE_NAMES, WINDOW_NAMES } from '../chartDescriptions';
import type { Forecast } from '../useForecast';

const WIND_NAMES = [
  { maxKph: 5, name: 'calm' },
  { maxKph: 20, name: 'light wind' },
  { maxKph: 28, name: 'moderate wind' },
  { maxKph: Infinity, name: 'fresh wind' },
];

type OutlookInput = Pick<Forecast, 'day' | 'days' | 'now' | 'isToday' | 'format'>;

/** For today, the current or next good window until the end of tomorrow; else the best hour. */
export function describeOutlook(forecast: OutlookInput, isCompact: boolean): string | undefined {
  const { day, days, now, isToday, format } = forecast;
  if (!isToday) return day.bestHour && `Best at ${format.formatHour(day.bestHour.time)}`;
  const window = findNextGoodWindow(days.slice(0, 2), now);
  if (!window) return 'No good period soon';
  if (window.start <= now) {
    const name = isCompact ? WINDOW_NAMES[window.kind] : `${WINDOW_NAMES[window.kind]} window`;
    return `${name} until ${format.formatTime(window.end)}`;
  }
  const time = format.formatTime(window.start);
  if (format.isToday(window.start))
    return isCompact ? `Next good: ${time}` : `Next good period: ${time}`;
  return isCompact
    ? `Next: ${format.formatShortWeekday(window.start)} ${time}`
    : `Next good: tomorrow ${time}`;
}

function describeLight(window: TimeRange, days: ForecastPeriod[]): string | undefined {
  const extendedWindow = { start: window.start - HOUR_MS / 2, end: window.end + HOUR_MS / 2 };
  const isNearWindow = (time: number | undefined) =>
    time !== undefined && isInRange(time, extendedWindow);
  if (days.some(({ sunrise }) => isNearWindow(sunrise))) return 'at sunrise';
  if (days.some(({ sunset }) => isNearWindow(sunset))) return 'at sunset';
  const nights = days.flatMap((day) => day.nights);
  return nights.some((night) => isInRange(getMidpoint(window), night)) ? 'in the dark' : undefined;
}

function describeTide(window: TimeRange, tides: TideExtreme[]): string | undefined {
  const turn = tides.find(({ time }) => isInRange(time, window));
  if (turn) return TIDE_NAMES[turn.type].toLowerCase();
  const direction = findTideDirection(tides, window.start);
  return direction && `${direction} tide`;
}

/** "Major window at sunrise, rising tide, light wind". */
export function describeBestTime(bestTime: BestTime, days: ForecastPeriod[], tides: TideExtreme[]) {
  const { kind, bestHour, hours, maxWindKph } = bestTime;
  const isPressureFalling = getPressureTendency(bestHour.pressureChangeMb ?? 0) === 'fallingSlowly';
  const windowText = [`${WINDOW_NAMES[kind]} window`, describeLight(bestTime, days)];
  return [
    windowText.filter(Boolean).join(' '),
    describeTide(bestTime, tides),
    WIND_NAMES.find(({ maxKph }) => maxWindKph <= maxKph)?.name,
    isPressureFalling && 'falling pressure',
    hours.some(isWet) && 'rain',
  ]
    .filter(Boolean)
    .join(', ');
}
