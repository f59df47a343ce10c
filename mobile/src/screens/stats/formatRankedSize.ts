import type { CatchSize } from '@/domain/catch/catch';
import { formatQuantity, formatWeight, type UnitSystem } from '@/domain/units/units';

/** The measurement by which a catch is ranked: its weight, else its length. */
export function formatRankedSize({ weightKg, lengthCm }: CatchSize, units: UnitSystem): string {
  return weightKg ? formatWeight(weightKg, units) : formatQuantity('length', lengthCm ?? 0, units);
}
