import {
  type CatchSize,
  type CatchSpecies,
  getSpeciesKey,
  hasLength,
  hasWeight,
  isUnidentified,
} from '../catch/catch';
import { groupItems } from '../collections';

export interface RankedCatch extends CatchSize {
  caughtAt: number;
}

/** Fulton's condition factor of 1, an average build: a fish of 100 cm weighs 10 kg. */
const KG_PER_CUBIC_CM = 1e-5;

/** For ranking only; an estimate is never shown or stored. */
function getRankingWeightKg(size: CatchSize): number {
  return hasWeight(size) ? size.weightKg : KG_PER_CUBIC_CM * (size.lengthCm ?? 0) ** 3;
}

/** Sorts by weight or its estimate, largest first. Of equals, the earlier catch is first. */
function compareByRankingWeight(first: RankedCatch, second: RankedCatch): number {
  return (
    getRankingWeightKg(second) - getRankingWeightKg(first) ||
    (second.lengthCm ?? 0) - (first.lengthCm ?? 0) ||
    first.caughtAt - second.caughtAt
  );
}

function findHeaviest<Row extends RankedCatch>(rows: Row[]): Row | null {
  if (rows.length === 0) return null;
  return rows.reduce((best, row) => (compareByRankingWeight(row, best) < 0 ? row : best));
}

/**
 * Weights are compared where both fish have one, else lengths, else a weight with an estimate.
 * That order is not transitive, so the heaviest weighed fish meets the longest unweighed one in a
 * single comparison, whatever the order of `rows`. Null when no row is measured.
 */
export function findLargest<Row extends RankedCatch>(rows: readonly Row[]): Row | null {
  const weighed = findHeaviest(rows.filter(hasWeight));
  const unweighed = findHeaviest(rows.filter((row) => !hasWeight(row) && hasLength(row)));
  if (!weighed || !unweighed) return weighed ?? unweighed;
  if (!hasLength(weighed) || !hasLength(unweighed)) return findHeaviest([weighed, unweighed]);
  const order = unweighed.lengthCm - weighed.lengthCm || weighed.caughtAt - unweighed.caughtAt;
  return order < 0 ? weighed : unweighed;
}

/** The largest catch of each species, largest first. An unidentified fish holds none. */
export function findPersonalBests<Row extends RankedCatch & CatchSpecies>(
  rows: readonly Row[],
): Row[] {
  const identifiedRows = rows.filter((row) => !isUnidentified(row));
  return [...groupItems(identifiedRows, getSpeciesKey).values()]
    .flatMap((speciesRows) => findLargest(speciesRows) ?? [])
    .sort(compareByRankingWeight);
}
