/** Resolves the angler's choice and the phone's region to a unit for each quantity. */
import type { Units } from './units';

/** The account's `units`. */
export type UnitPreset = 'metric' | 'imperial';

export interface UnitChoice {
  /** Null follows the phone's region. */
  preset: UnitPreset | null;
  overrides: Partial<Units>;
}

export const DEFAULT_UNIT_CHOICE: UnitChoice = { preset: null, overrides: {} };

export const METRIC_UNITS: Units = {
  length: 'cm',
  weight: 'kg',
  temperature: 'celsius',
  speed: 'kph',
  pressure: 'mb',
  height: 'm',
  precipitation: 'mm',
  distance: 'km',
};

export const IMPERIAL_UNITS: Units = {
  length: 'in',
  weight: 'lb',
  temperature: 'fahrenheit',
  speed: 'mph',
  pressure: 'inHg',
  height: 'ft',
  precipitation: 'in',
  distance: 'mi',
};

interface RegionalUnits {
  defaultPreset: UnitPreset;
  metric: Units;
  imperial: Units;
}

const METRIC_REGION: RegionalUnits = {
  defaultPreset: 'metric',
  metric: METRIC_UNITS,
  imperial: IMPERIAL_UNITS,
};
const IMPERIAL_REGION: RegionalUnits = { ...METRIC_REGION, defaultPreset: 'imperial' };

/** Fish are measured in inches and pounds, while forecasts and tide tables are metric. */
const MIXED_REGION: RegionalUnits = {
  ...IMPERIAL_REGION,
  imperial: { ...METRIC_UNITS, length: 'in', weight: 'lb' },
};
const BRITISH_REGION: RegionalUnits = {
  ...MIXED_REGION,
  imperial: { ...MIXED_REGION.imperial, speed: 'mph', distance: 'mi' },
};

/** By ISO 3166-1 code; every other region is METRIC_REGION. */
const UNITS_BY_REGION: Partial<Record<string, RegionalUnits>> = {
  US: IMPERIAL_REGION,
  PR: IMPERIAL_REGION,
  VI: IMPERIAL_REGION,
  GU: IMPERIAL_REGION,
  LR: IMPERIAL_REGION,
  MM: IMPERIAL_REGION,
  CA: MIXED_REGION,
  IE: MIXED_REGION,
  GB: BRITISH_REGION,
  GG: BRITISH_REGION,
  JE: BRITISH_REGION,
  IM: BRITISH_REGION,
};

export function resolveUnits({ preset, overrides }: UnitChoice, regionCode: string | null): Units {
  const region = UNITS_BY_REGION[regionCode ?? ''] ?? METRIC_REGION;
  return { ...region[preset ?? region.defaultPreset], ...overrides };
}
