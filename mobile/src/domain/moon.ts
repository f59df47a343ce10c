import { getMoonIllumination } from 'suncalc';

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

/** Each phase spans an eighth of the cycle, so that catch counts by phase are comparable. */
export function getMoon(epochMs: number): Moon {
  const { phase, fraction } = getMoonIllumination(new Date(epochMs));
  return {
    phase: MOON_PHASES[Math.round(phase * MOON_PHASES.length) % MOON_PHASES.length],
    illumination: Math.round(fraction * 100),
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
