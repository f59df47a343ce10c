/**
 * "What works for you": conditions in which the log holds more fish than chance explains.
 *
 * The catches of one day are not independent, so a day or more is one trial, which counts as the
 * share of its fish that met the condition. The sum is tested against the binomial distribution,
 * with a Bonferroni correction for the number of candidates.
 */
import { getSpeciesGroupName } from '../catch/catchNames';
import { groupItems } from '../collections';
import type { TideExtreme } from '../forecast/forecastData';
import { getMoonPhaseIndex, MOON_PHASES } from '../forecast/moon';
import type { Coordinates } from '../geo/geo';
import { MINUTE_MS } from '../time/dateTime';
import {
  type AnnotatedCatch,
  type CatchFilter,
  createFilterPredicate,
  type HourConditions,
} from './annotatedCatch';
import { PATTERN_CONDITIONS, type PatternCondition } from './patternConditions';
import { getSkyConditions } from './skyConditions';
import { rankGroups } from './statistics';

export interface CatchPattern {
  attribute: keyof HourConditions | 'baitKey';
  /** "Red drum at dawn". */
  label: string;
  /** "41% of your Red drum came at dawn; it covers 8% of the day." */
  sentence: string;
  /** The condition alone. */
  condition: CatchFilter;
  /** Selects the catches of the pattern's species that met the condition. */
  filter: CatchFilter;
  matchCount: number;
  /** The catches of the species for which the attribute is known, and the days that they span. */
  catchCount: number;
  dayCount: number;
  /** What `matchCount / catchCount` is compared with: the share of all hours, or the next bait's. */
  comparisonShare: number;
}

/** All fish, or one species. */
interface Population {
  name: string | null;
  filter: CatchFilter;
  catches: AnnotatedCatch[];
  days: AnnotatedCatch[][];
}

/** The value of one attribute for each catch of one or more days. */
type Trial = (string | null)[];

interface Candidate {
  pattern: CatchPattern;
  pValue: number;
}

export const MIN_PATTERN_DAY_COUNT = 8;
const MAX_PATTERN_COUNT = 3;
const MAX_SPECIES_COUNT = 3;
/** The chance that a log without any pattern is reported to have one. */
const FALSE_POSITIVE_RATE = 0.05;
/** In a long log, a smaller ratio to the expected share is significant but of no use. */
const MIN_SHARE_RATIO = 1.3;
/**
 * Fishing days are one trial while they are at most `maxGap` days apart and within `maxSpan` days
 * of the first: about as long as the condition recurs. An angler's hours and bait last a whole trip.
 */
const TRIAL_LIMITS: Record<CatchPattern['attribute'], { maxGap: number; maxSpan: number }> = {
  solunarWindow: { maxGap: 1, maxSpan: 1 },
  tideState: { maxGap: 1, maxSpan: 2 },
  moonPhase: { maxGap: 4, maxSpan: 4 },
  twilight: { maxGap: 1, maxSpan: 7 },
  baitKey: { maxGap: 1, maxSpan: 7 },
};
const TIDE_TURN_MS = 30 * MINUTE_MS;

/** The catches of each fishing day, oldest day first. */
export function groupByDay(catches: readonly AnnotatedCatch[]): AnnotatedCatch[][] {
  return [...groupItems(catches, ({ dayIndex }) => dayIndex).values()].sort(
    ([first], [second]) => first.dayIndex - second.dayIndex,
  );
}

/** The probability of at least `successCount` in `trialCount` trials. */
function getBinomialTail(successCount: number, trialCount: number, probability: number): number {
  // Logarithms, because the first term underflows in a log of several years.
  let logTerm = trialCount * Math.log(1 - probability);
  let tail = 0;
  for (let count = 0; count <= trialCount; count += 1) {
    if (count >= successCount) tail += Math.exp(logTerm);
    logTerm += Math.log(((trialCount - count) * probability) / ((count + 1) * (1 - probability)));
  }
  return tail;
}

/** Tests the share of the catches that have `matchingValue`. `pValue` is 1 for too small an effect. */
function testShare(
  trials: Trial[],
  matchingValue: string | null,
  expectedShare: number,
): { matchCount: number; pValue: number } {
  let matchCount = 0;
  let catchCount = 0;
  let successCount = 0;
  for (const values of trials) {
    let trialMatchCount = 0;
    for (const value of values) if (value === matchingValue) trialMatchCount += 1;
    matchCount += trialMatchCount;
    catchCount += values.length;
    successCount += trialMatchCount / values.length;
  }
  const lowerShare = Math.min(matchCount / catchCount, successCount / trials.length);
  const isLargeEffect = lowerShare >= MIN_SHARE_RATIO * expectedShare;
  return {
    matchCount,
    pValue: isLargeEffect
      ? getBinomialTail(Math.floor(successCount), trials.length, expectedShare)
      : 1,
  };
}

function groupIntoTrials(days: AnnotatedCatch[][], attribute: CatchPattern['attribute']): Trial[] {
  const { maxGap, maxSpan } = TRIAL_LIMITS[attribute];
  const trials: Trial[] = [];
  let firstDayIndex = -Infinity;
  let previousDayIndex = -Infinity;
  for (const catches of days) {
    const { dayIndex } = catches[0];
    if (dayIndex - previousDayIndex > maxGap || dayIndex - firstDayIndex >= maxSpan) {
      trials.push([]);
      firstDayIndex = dayIndex;
    }
    for (const item of catches) trials[trials.length - 1].push(item[attribute]);
    previousDayIndex = dayIndex;
  }
  return trials;
}

function formatPercent(share: number): string {
  return `${Math.round(100 * share)}%`;
}

function describeShare(population: Population, phrase: string, share: number, qualifier = '') {
  return {
    label: `${population.name ?? 'Fish'} ${phrase}`,
    opening: `${formatPercent(share)} of your ${population.name ?? 'fish'}${qualifier} came ${phrase}`,
  };
}

function testConditions(
  population: Population,
  attribute: keyof HourConditions,
  conditions: PatternCondition[],
): Candidate[] {
  // For the other attributes null means outside the window, not unknown.
  const catches =
    attribute === 'tideState'
      ? population.catches.filter(({ tideState }) => tideState !== null)
      : population.catches;
  const days = attribute === 'tideState' ? groupByDay(catches) : population.days;
  if (days.length < MIN_PATTERN_DAY_COUNT) return [];
  const trials = groupIntoTrials(days, attribute);
  const qualifier = catches.length < population.catches.length ? ' with a known tide' : '';
  const period = attribute === 'moonPhase' ? 'month' : 'day';

  return conditions.map(({ value, phrase, expectedShare, coveragePhrase }) => {
    const condition = { [attribute]: value };
    const { matchCount, pValue } = testShare(trials, value, expectedShare);
    const share = matchCount / catches.length;
    const { label, opening } = describeShare(population, phrase, share, qualifier);
    const pattern = {
      attribute,
      label,
      sentence: `${opening}; ${coveragePhrase} ${formatPercent(expectedShare)} of the ${period}.`,
      condition,
      filter: { ...population.filter, ...condition },
      matchCount,
      catchCount: catches.length,
      dayCount: days.length,
      comparisonShare: expectedShare,
    };
    return { pattern, pValue };
  });
}

/** The time that each bait was fished is unknown, so the first must clearly beat the second. */
function testLeadingBait(population: Population): Candidate[] {
  const [first, second] = rankGroups(population.catches, 'baitKey');
  const dayCount = population.days.length;
  if (!second || second.value === null || dayCount < MIN_PATTERN_DAY_COUNT) return [];
  const trials = groupIntoTrials(groupByDay([...first.catches, ...second.catches]), 'baitKey');
  const { matchCount, pValue } = testShare(trials, first.value, 0.5);
  const catchCount = population.catches.length;
  const comparisonShare = second.catches.length / catchCount;
  const phrase = `on ${first.catches[0].record.bait}`;
  const { label, opening } = describeShare(population, phrase, matchCount / catchCount);
  const pattern: CatchPattern = {
    attribute: 'baitKey',
    label,
    sentence: `${opening}; ${second.catches[0].record.bait} is next with ${formatPercent(comparisonShare)}.`,
    condition: first.filter,
    filter: { ...population.filter, ...first.filter },
    matchCount,
    catchCount,
    dayCount,
    comparisonShare,
  };
  return [{ pattern, pValue }];
}

/** The most caught species, and all fish together unless they are one species. */
function listPopulations(catches: AnnotatedCatch[]): Population[] {
  const speciesPopulations = rankGroups(catches, 'speciesKey')
    .filter(({ value }) => value !== null)
    .slice(0, MAX_SPECIES_COUNT)
    .map((group) => ({
      ...group,
      days: groupByDay(group.catches),
      name: getSpeciesGroupName(group.catches[0].record),
    }));
  return speciesPopulations[0]?.catches.length === catches.length
    ? speciesPopulations
    : [...speciesPopulations, { name: null, filter: {}, catches, days: groupByDay(catches) }];
}

/** At most three, strongest first, and at most one for each condition. */
export function findPatterns(catches: AnnotatedCatch[]): CatchPattern[] {
  const conditionsByAttribute = [...groupItems(PATTERN_CONDITIONS, ({ attribute }) => attribute)];
  const candidates = listPopulations(catches).flatMap((population) => [
    ...conditionsByAttribute.flatMap(([attribute, conditions]) =>
      testConditions(population, attribute, conditions),
    ),
    ...testLeadingBait(population),
  ]);
  const significantPatterns = candidates
    .filter(({ pValue }) => pValue <= FALSE_POSITIVE_RATE / candidates.length)
    .sort((first, second) => first.pValue - second.pValue)
    .map(({ pattern }) => pattern);
  return [...groupItems(significantPatterns, ({ condition }) => JSON.stringify(condition)).values()]
    .map(([strongest]) => strongest)
    .slice(0, MAX_PATTERN_COUNT);
}

/** As the server sets it in a snapshot. Null after the last of `extremes`, which are in time order. */
function getTideState(extremes: TideExtreme[], time: number): HourConditions['tideState'] {
  const next = extremes.find((extreme) => extreme.time + TIDE_TURN_MS >= time);
  if (!next) return null;
  if (next.time - time <= TIDE_TURN_MS) return next.type === 'HIGH' ? 'high' : 'low';
  return next.type === 'HIGH' ? 'rising' : 'falling';
}

/** The patterns whose condition holds at `time`. A bait pattern matches no hour. */
export function findMatchingPatterns(
  patterns: readonly CatchPattern[],
  position: Coordinates,
  time: number,
  tideExtremes: TideExtreme[],
): CatchPattern[] {
  const conditions: HourConditions = {
    ...getSkyConditions(position, time),
    moonPhase: MOON_PHASES[getMoonPhaseIndex(time)],
    tideState: getTideState(tideExtremes, time),
  };
  return patterns.filter(({ condition }) => createFilterPredicate(condition)(conditions));
}
