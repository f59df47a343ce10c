import fc from 'fast-check';

import { createCatchFields } from '../../../tests/support/catchFields';
import type { CatchFields } from '../catch/catch';
import { findLargest, findPersonalBests } from './personalBests';

function createRows(overrideList: Partial<CatchFields>[]): CatchFields[] {
  return overrideList.map((overrides, caughtAt) => createCatchFields({ caughtAt, ...overrides }));
}

test.each([
  [
    'weights decide where both have one',
    { lengthCm: 60, weightKg: 2 },
    { lengthCm: 50, weightKg: 3 },
  ],
  ['120 cm unweighed beats 30 cm and 0.2 kg', { lengthCm: 30, weightKg: 0.2 }, { lengthCm: 120 }],
  ['a longer weighed fish beats an unweighed one', { lengthCm: 50 }, { lengthCm: 51, weightKg: 1 }],
  ['120 cm alone beats 5 kg alone', { weightKg: 5 }, { lengthCm: 120 }],
  ['5 kg alone beats 60 cm alone', { lengthCm: 60 }, { weightKg: 5 }],
  ['a weight of zero is no weight', { lengthCm: 40, weightKg: 1 }, { lengthCm: 50, weightKg: 0 }],
])('%s', (_title, smaller, larger) => {
  const rows = createRows([smaller, larger]);

  expect(findLargest(rows)).toBe(rows[1]);
});

test.each([
  [{ lengthCm: 40 }, { lengthCm: 40 }],
  [{ lengthCm: 40 }, { lengthCm: 40, weightKg: 1 }],
  [{ weightKg: 1 }, { weightKg: 1 }],
])('the earlier of %j and %j holds the best', (earlier, later) => {
  const rows = createRows([earlier, later]);

  expect(findLargest(rows)).toBe(rows[0]);
});

test.each([{}, { lengthCm: 0, weightKg: 0 }, { lengthCm: 0, weightKg: 0.0004 }])(
  'a size of %j is not a personal best',
  (size) => {
    expect(findPersonalBests(createRows([size]))).toEqual([]);
  },
);

test('the largest does not depend on the order of the rows', () => {
  const size = fc.option(fc.integer({ min: 0, max: 120 }));
  fc.assert(
    fc.property(fc.array(fc.record({ lengthCm: size, weightKg: size })), (sizes) => {
      const rows = createRows(sizes);

      expect(findLargest([...rows].reverse())).toBe(findLargest(rows));
    }),
    { seed: 1 },
  );
});

test('spellings of a typed species share one personal best', () => {
  const rows = createRows([
    { speciesId: null, speciesText: 'Sea Bream', lengthCm: 30 },
    { speciesId: null, speciesText: 'seabream', lengthCm: 20 },
  ]);

  expect(findPersonalBests(rows)).toEqual([rows[0]]);
});

test('an unidentified fish holds no personal best', () => {
  const rows = createRows([{ speciesId: null, speciesText: null, lengthCm: 30 }]);

  expect(findPersonalBests(rows)).toEqual([]);
});
