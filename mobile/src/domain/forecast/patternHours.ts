/** The hours of a forecast day that match the patterns of the angler's log. */
import type { Coordinates } from '../geo/geo';
import { type CatchPattern, findMatchingPatterns } from '../statistics/patterns';
import { HOUR_MS } from '../time/dateTime';
import type { ForecastPeriod } from './forecast';
import type { TideExtreme } from './forecastData';
import type { TimeRange } from './solunar';

export interface PatternMatch {
  label: string;
  /** Runs of consecutive matching hours, in time order. */
  ranges: TimeRange[];
}

function joinConsecutiveHours(hourStarts: number[]): TimeRange[] {
  const ranges: TimeRange[] = [];
  for (const start of hourStarts) {
    const lastRange = ranges.at(-1);
    if (lastRange?.end === start) lastRange.end += HOUR_MS;
    else ranges.push({ start, end: start + HOUR_MS });
  }
  return ranges;
}

/** An hour matches a pattern whose condition holds at its middle. */
export function findPatternMatches(
  patterns: readonly CatchPattern[],
  position: Coordinates,
  day: ForecastPeriod,
  tides: TideExtreme[],
): PatternMatch[] {
  if (patterns.length === 0) return [];
  const hours = day.hours.map(({ time }) => ({
    time,
    matches: findMatchingPatterns(patterns, position, time + HOUR_MS / 2, tides),
  }));
  return patterns
    .map((pattern) => {
      const matchingHours = hours.filter(({ matches }) => matches.includes(pattern));
      return {
        label: pattern.label,
        ranges: joinConsecutiveHours(matchingHours.map(({ time }) => time)),
      };
    })
    .filter(({ ranges }) => ranges.length > 0);
}
