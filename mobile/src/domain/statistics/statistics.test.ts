import fc from 'fast-check';

import { getMonthIndex } from '../catch/catchTime';
import { computeStatistics } from './statistics';

function createFacts(overrides = {}) {
  return {
    speciesId: 'esox-lucius',
    speciesText: null,
    bait: null,
    caughtAt: Date.parse('2027-05-31T19:30:00Z'),
    timeZone: 'America/Denver',
    pressureTrend: null,
    ...overrides,
  };
}

function sumCounts(counts) {
  return counts.reduce((sum, item) => sum + (item.count ?? item), 0);
}

describe('a Denver catch on 31 May at 13:30, counted at 18:55 when it is June in UTC', () => {
  const monthIndex = getMonthIndex({
    caughtAt: Date.parse('2027-06-01T00:55:00Z'),
    timeZone: 'America/Denver',
  });
  const statistics = computeStatistics([createFacts()], monthIndex);

  test('is in this month', () => expect(statistics.monthCount).toBe(1));
  test('is in the bar for 13:00', () => expect(statistics.countsByHour[13]).toBe(1));
});

test('baits that differ in case and spaces are one group', () => {
  const facts = ['Cut bait', 'cutbait', ' CUT  BAIT'].map((bait) => createFacts({ bait }));

  expect(computeStatistics(facts, 0).byBait).toEqual([{ value: 'Cut bait', count: 3 }]);
});

test('the unknown group never leads', () => {
  const facts = [null, null, 'Worm'].map((bait) => createFacts({ bait }));

  expect(computeStatistics(facts, 0).byBait.map(({ value }) => value)).toEqual(['Worm', null]);
});

test('every breakdown adds up to the total', () => {
  const facts = fc.record({
    speciesId: fc.constantFrom(null, 'esox-lucius'),
    speciesText: fc.constantFrom('Unidentified fish', 'Snook'),
    bait: fc.option(fc.string()),
    caughtAt: fc.integer({ min: 0, max: Date.UTC(2039, 0) }),
    timeZone: fc.constantFrom('Australia/Sydney', 'America/Denver'),
    pressureTrend: fc.constantFrom(null, 'rising', 'steady', 'falling'),
  });
  fc.assert(
    fc.property(fc.array(facts), (rows) => {
      const { totalCount, monthCount: _monthCount, ...breakdowns } = computeStatistics(rows, 0);

      expect(Object.values(breakdowns).map(sumCounts)).toEqual(Array(5).fill(totalCount));
    }),
  );
});
