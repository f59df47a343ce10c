/** The angler's names for groups of catches. Each function takes a group with a known value. */
import { getSpeciesGroupName } from '@/domain/catch/catchNames';
import { formatSpot } from '@/domain/geo/spots';
import { WIND_STRENGTH_LIMITS_KPH, type WindStrength } from '@/domain/statistics/annotatedCatch';
import type { Group } from '@/domain/statistics/statistics';
import { formatQuantity, formatValue, type Units } from '@/domain/units/units';

export function getSpeciesName({ catches: [{ record }] }: Group): string {
  return getSpeciesGroupName(record);
}

/** The latest spelling. */
export function getBaitName({ catches: [{ record }] }: Group): string {
  return record.bait ?? '';
}

export function getSpotName({ catches: [{ spot }] }: Group): string {
  return spot ? formatSpot(spot) : '';
}

export function getCapitalizedValue({ value }: Group): string {
  const text = String(value);
  return text[0].toUpperCase() + text.slice(1);
}

export function getWindStrengthName({ value }: Group, units: Units): string {
  const { calm, light, fresh } = WIND_STRENGTH_LIMITS_KPH;
  const formatSpeed = (speedKph: number) => formatQuantity('speed', speedKph, units);
  const names: Record<WindStrength, string> = {
    calm: `Calm, under ${formatSpeed(calm)}`,
    light: `Light, ${formatValue('speed', calm, units)} to ${formatSpeed(light)}`,
    fresh: `Fresh, ${formatValue('speed', light, units)} to ${formatSpeed(fresh)}`,
    strong: `Strong, over ${formatSpeed(fresh)}`,
  };
  return names[value as WindStrength];
}
