import { type CatchSize, type CatchSpecies, getSpeciesKey, isUnidentified } from '../catch/catch';

export interface RankedCatch extends CatchSpecies, CatchSize {
  caughtAt: number;
}

/** Sorts the largest first: the heaviest, else the longest. Of equals, the earlier catch leads. */
function compareBySize(first: RankedCatch, second: RankedCatch): number {
  return (
    (second.weightKg ?? 0) - (first.weightKg ?? 0) ||
    (second.lengthCm ?? 0) - (first.lengthCm ?? 0) ||
    first.caughtAt - second.caughtAt
  );
}

/** Neither blank nor zero is a measurement. */
function isMeasured({ lengthCm, weightKg }: CatchSize): boolean {
  return (lengthCm ?? 0) > 0 || (weightKg ?? 0) > 0;
}

/** The largest measured catch of each species, largest first. */
export function findLargestPerSpecies<Row extends RankedCatch>(rows: readonly Row[]): Row[] {
  const largestBySpecies = new Map<string, Row>();
  for (const row of rows.filter(isMeasured)) {
    const speciesKey = getSpeciesKey(row);
    const largest = largestBySpecies.get(speciesKey);
    if (!largest || compareBySize(row, largest) < 0) largestBySpecies.set(speciesKey, row);
  }
  return [...largestBySpecies.values()].sort(compareBySize);
}

/** Largest first. An unidentified fish is not a species, so it holds no personal best. */
export function findPersonalBests<Row extends RankedCatch>(rows: readonly Row[]): Row[] {
  return findLargestPerSpecies(rows).filter((row) => !isUnidentified(row));
}
