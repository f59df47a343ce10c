import type { CatchSize } from '@/domain/catch/catch';
import { formatQuantity, formatWeight, type Units } from '@/domain/units/units';

/** The measurement by which a catch is ranked: its weight, else its length. */
export function formatRankedSize({ weightKg, lengthCm }: CatchSize, units: Units): string {
  return weightKg ? formatWeight(weightKg, units) : formatQuantity('length', lengthCm ?? 0, units);
}
