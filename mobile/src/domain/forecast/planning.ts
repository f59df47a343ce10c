/** Rates the bite windows of a week, to find the next good one and the best ones. */
import { getBiteRating, STRONG_WIND_KPH } from './biteScore';
import {
  findBestHour,
  findMaxWindKph,
  type ForecastPeriod,
  type Reading,
  type ScoredReading,
} from './forecast';
import { type BiteWindow, findActiveWindow, isInRange } from './solunar';

const BEST_TIME_COUNT = 5;

export interface RatedWindow extends BiteWindow {
  /** The hours that start inside the window. */
  hours: Reading[];
  /** Undefined without weather. */
  bestHour: ScoredReading | undefined;
}

export interface BestTime extends RatedWindow {
  bestHour: ScoredReading;
  maxWindKph: number;
}

/** The windows of `days` that have not ended at `now`, in time order. */
function rateRemainingWindows(days: ForecastPeriod[], now: number): RatedWindow[] {
  const allHours = days.flatMap((day) => day.hours);
  // A window that crosses midnight is the same object in both of its days.
  const windows = [...new Set(days.flatMap((day) => day.windows))];
  return windows
    .filter((window) => window.end > now)
    .map((window) => {
      const hours = allHours.filter(({ time }) => isInRange(time, window));
      return { ...window, hours, bestHour: findBestHour(hours) };
    });
}

function isGoodWindow({ kind, bestHour }: RatedWindow): boolean {
  return bestHour ? getBiteRating(bestHour.score) !== 'Slow' : kind === 'major';
}

/** The current or next window that rates Fair or better; without weather, a major one. */
export function findNextGoodWindow(days: ForecastPeriod[], now: number): BiteWindow | undefined {
  const goodWindows = rateRemainingWindows(days, now).filter(isGoodWindow);
  return findActiveWindow(goodWindows, now) ?? goodWindows[0];
}

function toBestTime(window: RatedWindow): BestTime | undefined {
  const { bestHour } = window;
  const maxWindKph = findMaxWindKph(window.hours);
  if (!bestHour || maxWindKph === undefined || maxWindKph > STRONG_WIND_KPH) return undefined;
  return isGoodWindow(window) ? { ...window, bestHour, maxWindKph } : undefined;
}

/** The highest-scoring windows without strong wind, at most one a day, best first. */
export function findBestTimes(days: ForecastPeriod[], now: number): BestTime[] {
  const ranking = rateRemainingWindows(days, now)
    .flatMap((window) => toBestTime(window) ?? [])
    .sort(
      (first, second) =>
        second.bestHour.score - first.bestHour.score || first.maxWindKph - second.maxWindKph,
    );
  const dailyBests = days.map((day) =>
    ranking.find(({ bestHour }) => isInRange(bestHour.time, day)),
  );
  return ranking.filter((bestTime) => dailyBests.includes(bestTime)).slice(0, BEST_TIME_COUNT);
}
