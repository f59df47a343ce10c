import { formatNumber, getDisplayUnit, type Units } from '../units/units';
import type { Species } from './species';

/** The typical range ends at or before this fraction of the scale. */
const MAX_RANGE_END = 0.75;
/** Ticks that are closer than this fraction of the scale would overlap. */
const MIN_TICK_GAP = 0.12;
/** A range that ends below this many units keeps one decimal, so that its ends differ. */
const SMALL_RANGE_END = 6;

/** Positions are fractions of the scale, from 0 to 1. */
export interface SizeScale {
  /** "30–60 cm". */
  rangeLabel: string;
  rangeStart: number;
  rangeEnd: number;
  /** The label at position 1. */
  endLabel: string;
  /** The ends of the range, where their labels fit. */
  ticks: { label: string; position: number }[];
  bestPosition: number | null;
}

/** Lays out the typical length of `species`, and `bestLengthCm`, in display units. */
export function buildSizeScale(
  species: Pick<Species, 'minLengthCm' | 'maxLengthCm'>,
  bestLengthCm: number | null,
  units: Units,
): SizeScale {
  const { convert, symbol } = getDisplayUnit('length', units);
  const decimalCount = convert(species.maxLengthCm) < SMALL_RANGE_END ? 1 : 0;
  const [minLabel, maxLabel] = [species.minLengthCm, species.maxLengthCm].map((lengthCm) =>
    formatNumber(convert(lengthCm), decimalCount),
  );
  const scaleEnd = roundUpScaleEnd(
    convert(Math.max(species.maxLengthCm / MAX_RANGE_END, bestLengthCm ?? 0)),
  );
  const rangeStart = convert(species.minLengthCm) / scaleEnd;
  const rangeEnd = convert(species.maxLengthCm) / scaleEnd;

  const ticks: SizeScale['ticks'] = [];
  if (rangeStart >= MIN_TICK_GAP && rangeEnd - rangeStart >= MIN_TICK_GAP) {
    ticks.push({ label: minLabel, position: rangeStart });
  }
  if (rangeEnd >= MIN_TICK_GAP) ticks.push({ label: maxLabel, position: rangeEnd });

  return {
    rangeLabel: `${minLabel}–${maxLabel} ${symbol}`,
    rangeStart,
    rangeEnd,
    endLabel: String(scaleEnd),
    ticks,
    bestPosition: bestLengthCm === null ? null : convert(bestLengthCm) / scaleEnd,
  };
}

function roundUpScaleEnd(value: number): number {
  const step = [50, 10, 5].find((candidate) => value >= candidate * 4) ?? 1;
  return Math.ceil(value / step) * step;
}
