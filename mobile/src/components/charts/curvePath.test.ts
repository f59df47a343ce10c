import fc from 'fast-check';

import { getCurveY } from './curvePath';
import { toPointRuns } from './series';

const pointLists = fc
  .array(fc.integer({ min: 0, max: 100 }), { minLength: 3, maxLength: 25 })
  .map((values) => values.map((y, x) => ({ x, y })));

test('the curve passes through every point', () => {
  fc.assert(
    fc.property(pointLists, (points) => {
      expect(points.map(({ x }) => getCurveY([points], x))).toEqual(points.map(({ y }) => y));
    }),
  );
});

test('the curve stays between its neighbouring points', () => {
  fc.assert(
    fc.property(pointLists, fc.double({ min: 1, max: 2, noNaN: true }), (points, x) => {
      const y = getCurveY([points], x);

      expect(y).toBeGreaterThanOrEqual(Math.min(points[1].y, points[2].y) - 1e-9);
      expect(y).toBeLessThanOrEqual(Math.max(points[1].y, points[2].y) + 1e-9);
    }),
  );
});

test('a missing value splits the curve', () => {
  const samples = [5, null, 7].map((value, time) => ({ time, value }));

  expect(toPointRuns(samples, Number, Number)).toEqual([[{ x: 0, y: 5 }], [{ x: 2, y: 7 }]]);
});
