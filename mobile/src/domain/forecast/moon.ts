import { getMoonIllumination } from 'suncalc';

import { DAY_MS } from '../time/dateTime';

/** In the order of the lunar cycle. */
export const MOON_PHASES = [
  'new',
  'waxing_crescent',
  'first_quarter',
  'waxing_gibbous',
  'full',
  'waning_gibbous',
  'last_quarter',
  'waning_crescent',
] as const;

export type MoonPhase = (typeof MOON_PHASES)[number];

export const MOON_PHASE_NAMES: Record<MoonPhase, string> = {
  new: 'New moon',
  waxing_crescent: 'Waxing crescent',
  first_quarter: 'First quarter',
  waxing_gibbous: 'Waxing gibbous',
  full: 'Full moon',
  waning_gibbous: 'Waning gibbous',
  last_quarter: 'Last quarter',
  waning_crescent: 'Waning crescent',
};

export interface Moon {
  phase: MoonPhase;
  /** The lit part of the disc in percent, an integer from 0 to 100. */
  illumination: number;
}

const J2000_MS = Date.UTC(2000, 0, 1, 12);
const RADIANS_PER_DEGREE = Math.PI / 180;

/**
 * Degrees past the new moon, from the main periodic terms (Meeus, Astronomical Algorithms, 48.4).
 * A phase changes within two hours of the exact time, and this is cheap enough to run on every catch.
 */
function getElongationDegrees(epochMs: number): number {
  const days = (epochMs - J2000_MS) / DAY_MS;
  const meanElongation = (297.8502 + 12.19074912 * days) * RADIANS_PER_DEGREE;
  const sunAnomaly = (357.5291 + 0.98560028 * days) * RADIANS_PER_DEGREE;
  const moonAnomaly = (134.9634 + 13.06499295 * days) * RADIANS_PER_DEGREE;
  return (
    meanElongation / RADIANS_PER_DEGREE +
    6.289 * Math.sin(moonAnomaly) -
    2.1 * Math.sin(sunAnomaly) +
    1.274 * Math.sin(2 * meanElongation - moonAnomaly) +
    0.658 * Math.sin(2 * meanElongation) +
    0.214 * Math.sin(2 * moonAnomaly) +
    0.11 * Math.sin(meanElongation)
  );
}

/** Each phase spans an eighth of the cycle, so that catch counts by phase are comparable. */
export function getMoonPhaseIndex(epochMs: number): number {
  const phaseCount = MOON_PHASES.length;
  const index = Math.round((getElongationDegrees(epochMs) / 360) * phaseCount) % phaseCount;
  return (index + phaseCount) % phaseCount;
}

export function getMoon(epochMs: number): Moon {
  return {
    phase: MOON_PHASES[getMoonPhaseIndex(epochMs)],
    illumination: Math.round(getMoonIllumination(new Date(epochMs)).fraction * 100),
  };
}

/** The illumination in percent at the centre of `phase`. */
export function getTypicalIllumination(phase: MoonPhase): number {
  const angle = (2 * Math.PI * MOON_PHASES.indexOf(phase)) / MOON_PHASES.length;
  return Math.round(50 * (1 - Math.cos(angle)));
}

export function isWaxing(phase: MoonPhase): boolean {
  return MOON_PHASES.indexOf(phase) < MOON_PHASES.indexOf('full');
}
