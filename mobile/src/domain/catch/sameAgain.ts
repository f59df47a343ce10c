/** Logging another fish like an earlier one. */
import type { Coordinates } from '../geo/geo';
import { clamp } from '../numbers';
import { CM_PER_INCH, type Units } from '../units/units';
import { type CatchFields, hasLength } from './catch';
import { getCatchSpecies } from './catchNames';
import { MAX_LENGTH_CM } from './measurementInput';

/** In the angler's unit of length. */
export const LENGTH_STEPS = { cm: { small: 1, large: 5 }, in: { small: 0.25, large: 1 } };
const DEFAULT_START_LENGTH_CM = 30;
/** A drifting boat stays within about 50 m in this time. */
const MAX_FIX_AGE_MS = 30_000;

export interface PositionFix {
  position: Coordinates;
  time: number;
}

/** Whether `fix` shows where the angler was at `caughtAt`; it may be taken before or after. */
export function isFixCurrent(fix: PositionFix | null, caughtAt: number): fix is PositionFix {
  return fix !== null && Math.abs(fix.time - caughtAt) <= MAX_FIX_AGE_MS;
}

/** Where the stepper starts: the length of `template`, else the middle of its species' range. */
export function getStartLengthCm(template: CatchFields): number {
  if (hasLength(template)) return template.lengthCm;
  const species = getCatchSpecies(template);
  return species ? (species.minLengthCm + species.maxLengthCm) / 2 : DEFAULT_START_LENGTH_CM;
}

/** Adds `step`, in the angler's unit, and rounds to a whole number of small steps. */
export function stepLength(lengthCm: number, step: number, units: Units): number {
  const cmPerUnit = units.length === 'in' ? CM_PER_INCH : 1;
  const { small } = LENGTH_STEPS[units.length];
  const stepCount = Math.round((lengthCm / cmPerUnit + step) / small);
  return clamp(stepCount, 1, Math.floor(MAX_LENGTH_CM / cmPerUnit / small)) * small * cmPerUnit;
}

/** The species and bait of `template`; its size, photo, notes and privacy belong to that fish. */
export function createRepeatFields(
  { speciesId, speciesText, bait }: CatchFields,
  fields: Pick<CatchFields, 'lengthCm' | 'disposition' | 'lat' | 'lon' | 'caughtAt'>,
): CatchFields {
  return {
    speciesId,
    speciesText,
    bait,
    ...fields,
    photoKey: null,
    weightKg: null,
    notes: '',
    privacy: 'hidden',
  };
}
