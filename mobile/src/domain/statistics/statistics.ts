import { groupItems } from '../collections';
import { MOON_PHASES } from '../forecast/moon';
import {
  type AnnotatedCatch,
  type CatchAttributes,
  type CatchFilter,
  type CatchStatisticsRow,
  filterCatches,
  WIND_STRENGTHS,
} from './annotatedCatch';
import { findLargest } from './personalBests';

/** The catches that share one value of an attribute; a null `value` is the unknown group. */
export interface Group<Name extends keyof CatchAttributes = keyof CatchAttributes> {
  value: CatchAttributes[Name];
  /** Selects `catches`. */
  filter: CatchFilter;
  /** Newest first. */
  catches: AnnotatedCatch[];
}

export interface Totals {
  totalCount: number;
  monthCount: number;
  largestCatch: CatchStatisticsRow | null;
}

export interface SizeByBait {
  /** The measurement that more of the catches have. */
  measurement: 'lengthCm' | 'weightKg';
  /** Largest mean first; only measured catches with a bait. */
  groups: (Group<'baitKey'> & { mean: number })[];
}

/** The groups of each breakdown add up to the total. */
export interface Breakdowns {
  bySpecies: Group<'speciesKey'>[];
  byBait: Group<'baitKey'>[];
  bySpot: Group<'spotKey'>[];
  byHour: Group<'hour'>[];
  byMonth: Group<'month'>[];
  byMoonPhase: Group<'moonPhase'>[];
  byTideState: Group<'tideState'>[];
  byPressureTrend: Group<'pressureTrend'>[];
  byWindStrength: Group<'windStrength'>[];
  byWindDirection: Group<'windDir'>[];
}

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

function createGroups<Name extends keyof CatchAttributes>(
  catches: readonly AnnotatedCatch[],
  name: Name,
): Group<Name>[] {
  return [...groupItems(catches, (item): CatchAttributes[Name] => item[name])].map(
    ([value, members]) => ({ value, filter: { [name]: value }, catches: members }),
  );
}

/** Largest first, with the unknown group last. */
export function rankGroups<Name extends keyof CatchAttributes>(
  catches: readonly AnnotatedCatch[],
  name: Name,
): Group<Name>[] {
  const groups = createGroups(catches, name).sort(
    (first, second) => second.catches.length - first.catches.length,
  );
  return [
    ...groups.filter(({ value }) => value !== null),
    ...groups.filter(({ value }) => value === null),
  ];
}

/** One group for each of `values`, empty ones too, then the unknown group if it has a catch. */
function listGroups<Name extends keyof CatchAttributes>(
  catches: readonly AnnotatedCatch[],
  name: Name,
  values: readonly CatchAttributes[Name][],
): Group<Name>[] {
  const groups = createGroups(catches, name);
  const knownGroups = values.map(
    (value) =>
      groups.find((group) => group.value === value) ?? {
        value,
        filter: { [name]: value },
        catches: [],
      },
  );
  return [...knownGroups, ...groups.filter(({ value }) => value === null)];
}

/** A catch's month is read on its spot's calendar, and `currentMonthIndex` on the phone's. */
export function computeTotals(catches: AnnotatedCatch[], currentMonthIndex: number): Totals {
  return {
    totalCount: catches.length,
    monthCount: filterCatches(catches, { monthIndex: currentMonthIndex }).length,
    largestCatch: findLargest(catches.map(({ record }) => record)),
  };
}

export function computeBreakdowns(catches: AnnotatedCatch[]): Breakdowns {
  return {
    bySpecies: rankGroups(catches, 'speciesKey'),
    byBait: rankGroups(catches, 'baitKey'),
    bySpot: rankGroups(catches, 'spotKey'),
    byHour: listGroups(catches, 'hour', HOURS),
    byMonth: listGroups(catches, 'month', MONTHS),
    byMoonPhase: listGroups(catches, 'moonPhase', MOON_PHASES),
    byTideState: listGroups(catches, 'tideState', ['rising', 'high', 'falling', 'low']),
    byPressureTrend: listGroups(catches, 'pressureTrend', ['falling', 'steady', 'rising']),
    byWindStrength: listGroups(catches, 'windStrength', WIND_STRENGTHS),
    byWindDirection: rankGroups(catches, 'windDir'),
  };
}

export function computeSizeByBait(catches: AnnotatedCatch[]): SizeByBait {
  const baitedCatches = catches.filter(({ baitKey }) => baitKey !== null);
  const usesWeight =
    filterCatches(baitedCatches, { hasWeight: true }).length >
    filterCatches(baitedCatches, { hasLength: true }).length;
  const measurement = usesWeight ? 'weightKg' : 'lengthCm';
  const measuredFilter = usesWeight ? { hasWeight: true } : { hasLength: true };
  const groups = createGroups(filterCatches(baitedCatches, measuredFilter), 'baitKey').map(
    (group) => {
      const sum = group.catches.reduce(
        (total, { record }) => total + (record[measurement] ?? 0),
        0,
      );
      const filter = { ...group.filter, ...measuredFilter };
      return { ...group, filter, mean: sum / group.catches.length };
    },
  );
  return { measurement, groups: groups.sort((first, second) => second.mean - first.mean) };
}

/** The known group with the most catches; null on a tie, or when every value is unknown. */
export function findLeadingGroup<Item extends Group>(groups: readonly Item[]): Item | null {
  const [first, second] = groups
    .filter(({ value, catches }) => value !== null && catches.length > 0)
    .sort((left, right) => right.catches.length - left.catches.length);
  return first && first.catches.length !== second?.catches.length ? first : null;
}
