import type { Sample } from '@/components/charts/series';
import type { ForecastDay } from '@/domain/forecast';
import { type ForecastData, getTideHeightAt, type Weather } from '@/domain/forecastData';

/** One sample for each hour of `day` and for its closing midnight. */
export function getHourlySamples(day: ForecastDay, name: keyof Weather | 'score'): Sample[] {
  return [...day.hours, day.closingHour].map((hour) => ({ time: hour.time, value: hour[name] }));
}

/** The hourly heights with the highs and lows between them, so that the curve peaks on time. */
export function getTideSamples(day: ForecastDay, { tideHeights }: ForecastData): Sample[] {
  const hourlySamples = [...day.hours, day.closingHour]
    .filter((hour) => day.tides.every((tide) => tide.time !== hour.time))
    .map(({ time }) => ({ time, value: getTideHeightAt(tideHeights, time) }));
  const extremes = day.tides.map(({ time, heightM }) => ({ time, value: heightM }));
  return [...hourlySamples, ...extremes].sort((first, second) => first.time - second.time);
}
