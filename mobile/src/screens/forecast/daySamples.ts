import type { Sample } from '@/components/charts/series';
import type { ForecastDay } from '@/domain/forecast/forecast';
import { type ForecastData, getTideHeightAt, type Weather } from '@/domain/forecast/forecastData';
import { isInRange } from '@/domain/forecast/solunar';

/** One sample for each hour of `day` and for its closing midnight. */
export function getHourlySamples(day: ForecastDay, name: keyof Weather | 'score'): Sample[] {
  return [...day.hours, day.closingHour].map((hour) => ({ time: hour.time, value: hour[name] }));
}

/** The hourly heights with the highs and lows between them, so that the curve peaks on time. */
export function getTideSamples(day: ForecastDay, { tideHeights }: ForecastData): Sample[] {
  const heightsByTime = new Map([
    ...[day.start, day.end].map((time) => [time, getTideHeightAt(tideHeights, time)] as const),
    ...[...tideHeights.filter(({ time }) => isInRange(time, day)), ...day.tides].map(
      ({ time, heightM }) => [time, heightM] as const,
    ),
  ]);
  return [...heightsByTime]
    .map(([time, value]) => ({ time, value }))
    .sort((first, second) => first.time - second.time);
}
