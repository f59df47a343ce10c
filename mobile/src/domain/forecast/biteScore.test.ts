import fc from 'fast-check';

import { HOUR_MS, MINUTE_MS } from '../time/dateTime';
import {
  type BiteConditions,
  findWithinHour,
  getBiteFactors,
  getBiteRating,
  getBiteScore,
} from './biteScore';

function getFactors(overrides: Partial<BiteConditions>) {
  return getBiteFactors({
    windowKind: 'major',
    pressureChangeMb: -2,
    windKph: 12,
    isNearTideChange: false,
    isNearSunriseOrSunset: false,
    ...overrides,
  });
}

test.each([
  ['major', 1],
  ['minor', 0.6],
  [undefined, 0.2],
] as const)('a window of kind %s gives a solunar factor of %d', (windowKind, expected) => {
  expect(getFactors({ windowKind }).solunar).toBe(expected);
});

test.each([
  [-3.1, 0.5],
  [-3, 1],
  [-1, 1],
  [-0.9, 0.7],
  [0.9, 0.7],
  [1, 0.5],
  [2.9, 0.5],
  [3, 0.3],
  [1002 - 997, 0.3],
])('a pressure change of %d mb gives a factor of %d', (pressureChangeMb, expected) => {
  expect(getFactors({ pressureChangeMb }).pressure).toBe(expected);
});

test.each([
  [4.9, 0.7],
  [5, 1],
  [20, 1],
  [27.5, 0.6],
  [35, 0.2],
  [80, 0.2],
])('a wind of %d kph gives a factor of %d', (windKph, expected) => {
  expect(getFactors({ windKph }).weather).toBeCloseTo(expected);
});

test.each([
  [-HOUR_MS - MINUTE_MS, undefined],
  [-HOUR_MS, 0],
  [HOUR_MS, 0],
  [HOUR_MS + MINUTE_MS, undefined],
])('findWithinHour at an offset of %d ms returns %s', (time, expected) => {
  expect(findWithinHour([0], time)).toBe(expected);
});

test('84.5 rounds up to 85', () => {
  expect(getBiteScore(getFactors({}))).toBe(85);
});

test('every factor at its best scores 100', () => {
  const factors = getFactors({ isNearTideChange: true, isNearSunriseOrSunset: true });

  expect(getBiteScore(factors)).toBe(100);
});

test('the score equals the same sum in integer tenths, rounded half up', () => {
  fc.assert(
    fc.property(fc.integer({ min: 200, max: 350 }), (windTenths) => {
      // 69.5 points from the other factors, and 15 less 0.8 for each kph above 20.
      const hundredths = 6950 + 1500 - 8 * (windTenths - 200);

      const score = getBiteScore(getFactors({ windKph: windTenths / 10 }));

      expect(score).toBe(Math.floor((hundredths + 50) / 100));
    }),
  );
});

test.each([
  [69, 'Slow'],
  [70, 'Fair'],
  [79, 'Fair'],
  [80, 'Good'],
  [89, 'Good'],
  [90, 'Excellent'],
])('a score of %d is rated %s', (score, expected) => {
  expect(getBiteRating(score)).toBe(expected);
});
