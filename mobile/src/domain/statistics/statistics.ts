import {
  type Catch,
  type CatchSpecies,
  getSpeciesKey,
  getTextKey,
  isUnidentified,
} from '../catch/catch';
import { getMonthIndex } from '../catch/catchTime';
import type { PressureTrend } from '../catch/snapshot';
import { getMoonPhaseIndex, MOON_PHASES } from '../forecast/moon';
import { toLocalTime } from '../time/dateTime';

export interface CatchStatisticsRow extends Pick<
  Catch,
  'speciesId' | 'speciesText' | 'bait' | 'caughtAt' | 'timeZone'
> {
  pressureTrend: PressureTrend | null;
}

/** `value` is null in the group of catches for which it is unknown. */
export interface Group<Value> {
  value: Value | null;
  count: number;
}

/** The counts of each breakdown add up to `totalCount`. */
export interface Statistics {
  totalCount: number;
  monthCount: number;
  bySpecies: Group<CatchSpecies>[];
  byBait: Group<string>[];
  byPressureTrend: Group<PressureTrend>[];
  /** Indexed by the hour on the spot's clock. */
  countsByHour: number[];
  /** In the order of MOON_PHASES. */
  countsByMoonPhase: number[];
}

/** Largest first, with the unknown group last. A group keeps the first spelling in `values`. */
function countGroups<Value>(
  values: (Value | null)[],
  getKey: (value: Value) => string,
): Group<Value>[] {
  const groups = new Map<string | null, Group<Value>>();
  for (const value of values) {
    const key = value === null ? null : getKey(value);
    const group = groups.get(key) ?? { value, count: 0 };
    group.count += 1;
    groups.set(key, group);
  }
  return [...groups.values()].sort(
    (first, second) =>
      Number(first.value === null) - Number(second.value === null) || second.count - first.count,
  );
}

function countIndexes(indexes: number[], length: number): number[] {
  const counts = new Array<number>(length).fill(0);
  for (const index of indexes) counts[index] += 1;
  return counts;
}

/** A catch's month is read on its spot's calendar, and the current month on the phone's. */
export function computeStatistics(
  facts: CatchStatisticsRow[],
  currentMonthIndex: number,
): Statistics {
  return {
    totalCount: facts.length,
    monthCount: facts.filter((fact) => getMonthIndex(fact) === currentMonthIndex).length,
    bySpecies: countGroups<CatchSpecies>(
      facts.map((fact) => (isUnidentified(fact) ? null : fact)),
      getSpeciesKey,
    ),
    byBait: countGroups(
      facts.map((fact) => fact.bait),
      getTextKey,
    ),
    byPressureTrend: countGroups(
      facts.map((fact) => fact.pressureTrend),
      String,
    ),
    countsByHour: countIndexes(
      facts.map((fact) => toLocalTime(fact.caughtAt, fact.timeZone).hour),
      24,
    ),
    countsByMoonPhase: countIndexes(
      facts.map((fact) => getMoonPhaseIndex(fact.caughtAt)),
      MOON_PHASES.length,
    ),
  };
}

/** Of equal counts, the first. */
export function findLeadingIndex(counts: number[]): number {
  return counts.indexOf(Math.max(...counts));
}
