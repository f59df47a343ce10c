import { HOUR_MS } from '../time/dateTime';
import type { BiteWindow } from './solunar';

/** The points that each factor contributes at its maximum of 1. */
export const FACTOR_WEIGHTS = { solunar: 40, pressure: 20, tide: 15, weather: 15, light: 10 };

export type FactorName = keyof typeof FACTOR_WEIGHTS;
/** Each from 0 to 1. */
export type BiteFactors = Record<FactorName, number>;

export const FACTOR_NAMES = Object.keys(FACTOR_WEIGHTS) as FactorName[];
export const STRONG_WIND_KPH = 35;

const SOLUNAR_FACTORS = { major: 1, minor: 0.6, none: 0.2 };
const PRESSURE_FACTORS = {
  fallingFast: 0.5,
  fallingSlowly: 1,
  steady: 0.7,
  risingSlowly: 0.5,
  risingFast: 0.3,
};
const MIN_IDEAL_WIND_KPH = 5;
const MAX_IDEAL_WIND_KPH = 20;

export type PressureTendency = keyof typeof PRESSURE_FACTORS;
export type BiteRating = 'Slow' | 'Fair' | 'Good' | 'Excellent';

export interface BiteConditions {
  windowKind: BiteWindow['kind'] | undefined;
  /** Over the preceding 3 hours. */
  pressureChangeMb: number;
  /** Sustained. */
  windKph: number;
  /** False where there is no tide data. */
  isNearTideChange: boolean;
  isNearSunriseOrSunset: boolean;
}

/** The first of `instants` that is at most an hour before or after `time`. */
export function findWithinHour(instants: number[], time: number): number | undefined {
  return instants.find((instant) => Math.abs(instant - time) <= HOUR_MS);
}

/** `changeMb` is the change over 3 hours. */
export function getPressureTendency(changeMb: number): PressureTendency {
  if (changeMb < -3) return 'fallingFast';
  if (changeMb <= -1) return 'fallingSlowly';
  if (changeMb < 1) return 'steady';
  return changeMb < 3 ? 'risingSlowly' : 'risingFast';
}

function getWindFactor(windKph: number): number {
  if (windKph < MIN_IDEAL_WIND_KPH) return 0.7;
  if (windKph <= MAX_IDEAL_WIND_KPH) return 1;
  if (windKph >= STRONG_WIND_KPH) return 0.2;
  return 1 - (0.8 * (windKph - MAX_IDEAL_WIND_KPH)) / (STRONG_WIND_KPH - MAX_IDEAL_WIND_KPH);
}

export function getBiteFactors(conditions: BiteConditions): BiteFactors {
  return {
    solunar: SOLUNAR_FACTORS[conditions.windowKind ?? 'none'],
    pressure: PRESSURE_FACTORS[getPressureTendency(conditions.pressureChangeMb)],
    tide: conditions.isNearTideChange ? 1 : 0.5,
    weather: getWindFactor(conditions.windKph),
    light: conditions.isNearSunriseOrSunset ? 1 : 0.2,
  };
}

/** The weighted sum, rounded half up. */
export function getBiteScore(factors: BiteFactors): number {
  const total = FACTOR_NAMES.reduce((sum, name) => sum + FACTOR_WEIGHTS[name] * factors[name], 0);
  // Floating-point error can leave an exact half just below .5.
  return Math.round(total + 1e-9);
}

export function getBiteRating(score: number): BiteRating {
  if (score >= 90) return 'Excellent';
  if (score >= 80) return 'Good';
  return score >= 70 ? 'Fair' : 'Slow';
}
