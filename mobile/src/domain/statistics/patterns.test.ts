import fc from 'fast-check';

import { createAnnotatedCatches } from '../../../tests/support/annotatedCatches';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/dateTime';
import { type AnnotatedCatch, type CatchStatisticsRow, filterCatches } from './annotatedCatch';
import { findMatchingPatterns, findPatterns } from './patterns';
import { getSkyConditions } from './skyConditions';

const POSITION = { lat: 32.7712, lon: -79.8946 };
const START = Date.parse('2024-01-01T00:00:00-05:00');
const SPAN_DAY_COUNT = 3 * 365;
const TIDE_CYCLE_MS = 12.42 * HOUR_MS;
const SPECIES_IDS = ['micropterus-nigricans', 'sciaenops-ocellatus', 'lepomis-auritus'];
const BAITS = ['Worm', 'Jig', 'Shrimp', 'Popper'];
const LOG_COUNT = 100;

type RandomSource = () => number;

/** Uniform fractions in [0, 1), equal for equal seeds. */
function createRandomSource(seed: number): RandomSource {
  const stream = fc.noBias(fc.infiniteStream(fc.noBias(fc.nat(999_999))));
  const [integers] = fc.sample(stream, { seed, numRuns: 1 });
  return () => integers.next().value / 1_000_000;
}

function pickItem<Item>(items: Item[], random: RandomSource): Item {
  return items[Math.floor(random() * items.length)];
}

function getTideState(time: number): CatchStatisticsRow['tideState'] {
  const hoursAfterHigh = (time % TIDE_CYCLE_MS) / HOUR_MS;
  if (hoursAfterHigh < 0.5 || hoursAfterHigh > 11.92) return 'high';
  if (Math.abs(hoursAfterHigh - 6.21) <= 0.5) return 'low';
  return hoursAfterHigh < 6.21 ? 'falling' : 'rising';
}

/** `fishCount` catches of one species on one bait, two minutes apart. */
function createBurst(start: number, fishCount: number, random: RandomSource) {
  const speciesId = pickItem(SPECIES_IDS, random);
  const bait = pickItem(BAITS, random);
  return Array.from({ length: fishCount }, (_, index) => {
    const caughtAt = start + 2 * MINUTE_MS * index;
    return { speciesId, bait, caughtAt, tideState: getTideState(caughtAt) };
  });
}

function getRandomDayStart(random: RandomSource): number {
  return START + Math.floor(random() * SPAN_DAY_COUNT) * DAY_MS;
}

/** Trips of consecutive days, each at one random hour, with a burst of fish on every day. */
function createRandomLog(
  random: RandomSource,
  { tripCount, tripDayCount, maxFishCount }: Record<string, number>,
): AnnotatedCatch[] {
  const rows = Array.from({ length: tripCount }).flatMap(() => {
    const start = getRandomDayStart(random) + Math.floor(random() * DAY_MS);
    return Array.from({ length: tripDayCount }).flatMap((_, day) =>
      createBurst(start + day * DAY_MS, Math.ceil(random() * maxFishCount), random),
    );
  });
  return createAnnotatedCatches(rows);
}

/** One fish on each of `dayCount` days, `share` of them at a time that satisfies `isPlanted`. */
function createPlantedLog(
  random: RandomSource,
  dayCount: number,
  share: number,
  isPlanted: (time: number) => boolean,
): AnnotatedCatch[] {
  const rows = Array.from({ length: dayCount }).flatMap((_, index) => {
    let time: number;
    do time = getRandomDayStart(random) + Math.floor(random() * DAY_MS);
    while (isPlanted(time) !== index < share * dayCount);
    return createBurst(time, 1, random);
  });
  return createAnnotatedCatches(rows);
}

function isInMajorWindow(time: number): boolean {
  return getSkyConditions(POSITION, time).solunarWindow === 'major';
}

/** `fishCount` bass at sunrise on each of `dayCount` days in March, three days apart. */
function createDawnLog(dayCount: number, fishCount = 1): AnnotatedCatch[] {
  const sunrise = Date.parse('2026-03-01T11:30:00Z');
  return createAnnotatedCatches(
    Array.from({ length: dayCount * fishCount }, (_, index) => ({
      speciesId: 'micropterus-nigricans',
      caughtAt: sunrise + 3 * DAY_MS * (index % dayCount),
    })),
  );
}

test.each([
  ['10 single fish', { tripCount: 10, tripDayCount: 1, maxFishCount: 1 }],
  ['150 single fish', { tripCount: 150, tripDayCount: 1, maxFishCount: 1 }],
  ['20 bursts of up to 15 fish', { tripCount: 20, tripDayCount: 1, maxFishCount: 15 }],
  ['8 trips of 5 days', { tripCount: 8, tripDayCount: 5, maxFishCount: 4 }],
])('at most 5%% of random logs of %s have a pattern', (_name, shape) => {
  const random = createRandomSource(1);

  const logs = Array.from({ length: LOG_COUNT }, () => createRandomLog(random, shape));

  const falsePositiveCount = logs.filter((log) => findPatterns(log).length > 0).length;
  expect(falsePositiveCount / LOG_COUNT).toBeLessThanOrEqual(0.05);
});

test.each([
  ['41% in a major window', 0.41, isInMajorWindow, { solunarWindow: 'major' }],
  ['70% on a rising tide', 0.7, (time) => getTideState(time) === 'rising', { tideState: 'rising' }],
])('a planted %s is found in each of 20 logs of 60 days', (_name, share, isPlanted, condition) => {
  const random = createRandomSource(2);

  const logs = Array.from({ length: 20 }, () => createPlantedLog(random, 60, share, isPlanted));

  for (const log of logs) {
    expect(findPatterns(log).map((pattern) => pattern.condition)).toContainEqual(condition);
  }
});

test('the sentence compares the share of fish with the share of the day', () => {
  const log = createPlantedLog(createRandomSource(3), 100, 0.41, isInMajorWindow);

  expect(findPatterns(log)[0].sentence).toBe(
    '41% of your fish came in a major window; those cover 17% of the day.',
  );
});

test('a log of one species is described by its name', () => {
  expect(findPatterns(createDawnLog(8))[0].label).toBe('Largemouth bass at dawn');
});

test('seven days give no pattern, however many fish they hold', () => {
  expect(findPatterns(createDawnLog(7, 15))).toEqual([]);
});

test('a pattern’s filter selects the catches that it counts', () => {
  const log = createPlantedLog(createRandomSource(4), 60, 0.5, isInMajorWindow);

  const [pattern] = findPatterns(log);

  expect(filterCatches(log, pattern.filter)).toHaveLength(pattern.matchCount);
});

test('a bait that clearly beats the next one is a pattern', () => {
  const log = createAnnotatedCatches(
    Array.from({ length: 20 }, (_, index) => ({
      caughtAt: START + index * (7 * DAY_MS + 5 * HOUR_MS),
      bait: index < 18 ? 'Worm' : 'Jig',
    })),
  );

  expect(findPatterns(log).map(({ sentence }) => sentence)).toContain(
    '90% of your Red drum came on Worm; Jig is next with 10%.',
  );
});

describe('findMatchingPatterns', () => {
  const [dawnPattern] = findPatterns(createDawnLog(8));

  test.each([
    ['2027-05-11T06:00:00-04:00', [dawnPattern]],
    ['2027-05-11T12:00:00-04:00', []],
  ])('matches a dawn pattern only near sunrise: %s', (time, expected) => {
    expect(findMatchingPatterns([dawnPattern], POSITION, Date.parse(time), [])).toEqual(expected);
  });

  test.each([
    [-2, 'rising'],
    [0.5, 'high'],
    [1, 'falling'],
    [6, 'low'],
  ])('%s hours after high water matches a %s tide', (hourCount, tideState) => {
    const pattern = { ...dawnPattern, condition: { tideState } };
    const extremes = [
      { time: START, type: 'HIGH', heightM: 2 },
      { time: START + 6 * HOUR_MS, type: 'LOW', heightM: 0 },
    ];

    const time = START + hourCount * HOUR_MS;

    expect(findMatchingPatterns([pattern], POSITION, time, extremes)).toEqual([pattern]);
  });
});
