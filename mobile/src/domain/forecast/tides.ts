import { DAY_MS } from '../time/dateTime';
import type { RangePeak, TideExtreme } from './forecastData';

/** Springs and neaps each last about three days. */
const PEAK_HALF_WIDTH_MS = 1.5 * DAY_MS;

export type TideDirection = 'rising' | 'falling';
export type RangePhase = 'spring' | 'neap' | 'towardSpring' | 'towardNeap';

export function findNextTides(extremes: TideExtreme[], time: number): TideExtreme[] {
  return extremes.filter((extreme) => extreme.time >= time).slice(0, 2);
}

export function findTideDirection(
  extremes: TideExtreme[],
  time: number,
): TideDirection | undefined {
  const nextTide = extremes.find((extreme) => extreme.time >= time);
  if (!nextTide) return undefined;
  return nextTide.type === 'HIGH' ? 'rising' : 'falling';
}

/** The position of `time` in the cycle of springs and neaps; undefined after the last peak. */
export function findRangePhase(peaks: RangePeak[], time: number): RangePhase | undefined {
  const peak = peaks.find((candidate) => time <= candidate.time + PEAK_HALF_WIDTH_MS);
  if (!peak) return undefined;
  const isAtPeak = time >= peak.time - PEAK_HALF_WIDTH_MS;
  if (peak.type === 'SPRING') return isAtPeak ? 'spring' : 'towardSpring';
  return isAtPeak ? 'neap' : 'towardNeap';
}
