import { formatQuantity, formatWeight, type Units } from '../units/units';
import { type CatchSize, hasLength, hasWeight } from './catch';

export interface SizeLabel {
  label: 'Length' | 'Weight';
  value: string;
}

/** The length and the weight, each only if it was measured. */
export function formatSizes(size: CatchSize, units: Units): SizeLabel[] {
  const sizes: SizeLabel[] = [];
  if (hasLength(size)) {
    sizes.push({ label: 'Length', value: formatQuantity('length', size.lengthCm, units) });
  }
  if (hasWeight(size)) sizes.push({ label: 'Weight', value: formatWeight(size.weightKg, units) });
  return sizes;
}

/** The measurement by which a catch is ranked: its weight, else its length. */
export function formatRankedSize(size: CatchSize, units: Units): string {
  return hasWeight(size)
    ? formatWeight(size.weightKg, units)
    : formatQuantity('length', size.lengthCm ?? 0, units);
}
