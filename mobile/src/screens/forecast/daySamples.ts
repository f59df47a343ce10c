import type { Sample } from '@/components/charts/series';
import type { ForecastPeriod, Reading } from '@/domain/forecast/forecast';
import { type ForecastData, getTideHeightAt, type Weather } from '@/domain/forecast/forecastData';
import { isInRange } from '@/domain/forecast/solunar';

/** In time order. Of two samples at one time, the later in `samples` is kept. */
function sortSamples(samples: Sample[]): Sample[] {
  const samplesByTime = new Map(samples.map((sample) => [sample.time, sample]));
  return [...samplesByTime.values()].sort((first, second) => first.time - second.time);
}

/** One sample for each hour of `period` and for its end. */
export function getHourlySamples(period: ForecastPeriod, name: keyof Weather | 'score'): Sample[] {
  return [...period.hours, period.closingHour].map((hour) => ({
    time: hour.time,
    value: hour[name],
  }));
}

/** The hourly scores and that of `currentReading`, so that the curve passes through "Now". */
export function getScoreSamples(period: ForecastPeriod, currentReading: Reading): Sample[] {
  const { time, score } = currentReading;
  const currentSamples = isInRange(time, period) ? [{ time, value: score }] : [];
  return sortSamples([...getHourlySamples(period, 'score'), ...currentSamples]);
}

/** The hourly heights with the highs and lows between them, so that the curve peaks on time. */
export function getTideSamples(period: ForecastPeriod, { tideHeights }: ForecastData): Sample[] {
  const boundarySamples = [period.start, period.end].map((time) => ({
    time,
    value: getTideHeightAt(tideHeights, time),
  }));
  const heights = [...tideHeights.filter(({ time }) => isInRange(time, period)), ...period.tides];
  return sortSamples([
    ...boundarySamples,
    ...heights.map(({ time, heightM }) => ({ time, value: heightM })),
  ]);
}
