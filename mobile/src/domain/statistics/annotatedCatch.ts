/** Catches with the attributes that Stats, patterns and search group and filter them by. */
import {
  type Catch,
  getSpeciesKey,
  getTextKey,
  hasLength,
  hasWeight,
  isUnidentified,
  type ListedCatch,
} from '../catch/catch';
import { getDayIndex, toMonthIndex } from '../catch/catchTime';
import type { PressureTrend, SnapshotWeather, TideState } from '../catch/snapshot';
import { memoize } from '../collections';
import { getMoonPhaseIndex, MOON_PHASES, type MoonPhase } from '../forecast/moon';
import type { Spot, SpotFinder } from '../geo/spots';
import { toLocalTime } from '../time/dateTime';
import { getSkyConditions, type SkyConditions } from './skyConditions';

export type CatchStatisticsRow = ListedCatch &
  Pick<Catch, 'notes'> &
  Pick<SnapshotWeather, 'pressureTrend' | 'tideState' | 'windKph' | 'windDir'>;

/** The upper limits in kph, which are those of the bite score's weather factor. */
export const WIND_STRENGTH_LIMITS_KPH = { calm: 5, light: 20, fresh: 35 };
export const WIND_STRENGTHS = ['calm', 'light', 'fresh', 'strong'] as const;
export type WindStrength = (typeof WIND_STRENGTHS)[number];

/** The conditions that are known for a future hour too. */
export interface HourConditions extends SkyConditions {
  moonPhase: MoonPhase;
  /** Null where there is no tide, or no snapshot. */
  tideState: Exclude<TideState, 'none'> | null;
}

/** Null stands for unknown. Calendar values are on the spot's clock. */
export interface CatchAttributes extends HourConditions {
  speciesKey: string | null;
  baitKey: string | null;
  spotKey: string | null;
  year: number;
  /** 1 to 12. */
  month: number;
  monthIndex: number;
  dayIndex: number;
  hour: number;
  pressureTrend: PressureTrend | null;
  windStrength: WindStrength | null;
  windDir: string | null;
  hasLength: boolean;
  hasWeight: boolean;
}

export interface AnnotatedCatch extends CatchAttributes {
  record: CatchStatisticsRow;
  spot: Spot | null;
}

/** Matches the catches that have every one of its values. */
export type CatchFilter = Partial<CatchAttributes>;

function getWindStrength(windKph: number | null): WindStrength | null {
  if (windKph === null) return null;
  if (windKph < WIND_STRENGTH_LIMITS_KPH.calm) return 'calm';
  if (windKph <= WIND_STRENGTH_LIMITS_KPH.light) return 'light';
  return windKph <= WIND_STRENGTH_LIMITS_KPH.fresh ? 'fresh' : 'strong';
}

export function annotateCatches(
  rows: readonly CatchStatisticsRow[],
  findSpot: SpotFinder,
): AnnotatedCatch[] {
  const getBaitKey = memoize(getTextKey);
  return rows.map((record) => {
    const local = toLocalTime(record.caughtAt, record.timeZone);
    const { solunarWindow, twilight } = getSkyConditions(record, record.caughtAt);
    const spot = findSpot(record);
    return {
      record,
      spot,
      speciesKey: isUnidentified(record) ? null : getSpeciesKey(record),
      baitKey: record.bait === null ? null : getBaitKey(record.bait),
      spotKey: spot?.key ?? null,
      year: local.year,
      month: local.month,
      monthIndex: toMonthIndex(local),
      dayIndex: getDayIndex(record),
      hour: local.hour,
      solunarWindow,
      twilight,
      moonPhase: MOON_PHASES[getMoonPhaseIndex(record.caughtAt)],
      tideState: record.tideState === 'none' ? null : record.tideState,
      pressureTrend: record.pressureTrend,
      windStrength: getWindStrength(record.windKph),
      windDir: record.windDir,
      hasLength: hasLength(record),
      hasWeight: hasWeight(record),
    };
  });
}

export function createFilterPredicate(filter: CatchFilter): (attributes: CatchFilter) => boolean {
  const names = Object.keys(filter) as (keyof CatchFilter)[];
  return (attributes) => names.every((name) => attributes[name] === filter[name]);
}

export function filterCatches(
  catches: readonly AnnotatedCatch[],
  filter: CatchFilter,
): AnnotatedCatch[] {
  return catches.filter(createFilterPredicate(filter));
}
