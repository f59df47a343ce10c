import fc from 'fast-check';

import { createAnnotatedCatches } from '../../../tests/support/annotatedCatches';
import { getMonthIndex } from '../catch/catchTime';
import { filterCatches } from './annotatedCatch';
import {
  computeBreakdowns,
  computeSizeByBait,
  computeTotals,
  findLeadingGroup,
  type Group,
} from './statistics';

const anyLog = fc
  .array(
    fc.record({
      speciesId: fc.constantFrom(null, 'esox-lucius'),
      speciesText: fc.constantFrom(null, 'Snook'),
      bait: fc.option(fc.string({ minLength: 1 })),
      caughtAt: fc.integer({ min: Date.UTC(1900, 0), max: Date.UTC(2039, 0) }),
      timeZone: fc.constantFrom('Australia/Sydney', 'America/Denver'),
      pressureTrend: fc.constantFrom(null, 'rising', 'steady', 'falling'),
      tideState: fc.constantFrom(null, 'none', 'rising', 'high', 'falling', 'low'),
      windKph: fc.option(fc.nat(60)),
      windDir: fc.constantFrom(null, 'N', 'SSW'),
    }),
  )
  .map((rows) => createAnnotatedCatches(rows));

function groupBaits(baits: (string | null)[]) {
  return computeBreakdowns(createAnnotatedCatches(baits.map((bait) => ({ bait })))).byBait;
}

describe('a Denver catch on 31 May at 13:30, counted at 18:55 when it is June in UTC', () => {
  const timeZone = 'America/Denver';
  const catches = createAnnotatedCatches([
    { caughtAt: Date.parse('2027-05-31T19:30:00Z'), timeZone },
  ]);

  test('is in this month', () => {
    const monthIndex = getMonthIndex({ caughtAt: Date.parse('2027-06-01T00:55:00Z'), timeZone });

    expect(computeTotals(catches, monthIndex).monthCount).toBe(1);
  });

  test('is in the bar for 13:00', () => {
    expect(findLeadingGroup(computeBreakdowns(catches).byHour)?.value).toBe(13);
  });
});

test('baits that differ in case and spaces are one group', () => {
  expect(groupBaits(['Cut bait', 'cutbait', ' CUT  BAIT'])).toHaveLength(1);
});

test('the unknown group never leads', () => {
  expect(findLeadingGroup(groupBaits([null, null, 'Worm']))?.value).toBe('worm');
});

test('a tie has no leading group', () => {
  expect(findLeadingGroup(groupBaits(['Jig', 'Worm', 'Jig', 'Worm', 'Fly']))).toBeNull();
});

test('every breakdown adds up to the total', () => {
  fc.assert(
    fc.property(anyLog, (catches) => {
      for (const groups of Object.values<Group[]>(computeBreakdowns(catches))) {
        expect(groups.flatMap((group) => group.catches)).toHaveLength(catches.length);
      }
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('the filter of every group selects exactly its catches', () => {
  fc.assert(
    fc.property(anyLog, (catches) => {
      for (const group of Object.values<Group[]>(computeBreakdowns(catches)).flat()) {
        expect(filterCatches(catches, group.filter)).toEqual(group.catches);
      }
    }),
    { seed: 1, numRuns: 10 },
  );
});

describe('computeSizeByBait', () => {
  test('ranks baits by the mean length of their measured catches', () => {
    const catches = createAnnotatedCatches([
      { bait: 'Worm', lengthCm: 30 },
      { bait: 'Jig', lengthCm: 40 },
      { bait: 'Jig', lengthCm: 50 },
      { bait: 'Jig', lengthCm: 0 },
      { bait: 'Fly' },
    ]);

    expect(computeSizeByBait(catches).groups).toMatchObject([
      { value: 'jig', mean: 45 },
      { value: 'worm', mean: 30 },
    ]);
  });

  test('uses weights when more catches have a weight than a length', () => {
    const catches = createAnnotatedCatches([{ bait: 'Boilie', weightKg: 9 }]);

    expect(computeSizeByBait(catches).measurement).toBe('weightKg');
  });
});
