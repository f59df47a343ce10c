import fc from 'fast-check';

import { type Coordinates, getDestination, getDistanceKm } from '../geo/geo';
import { chooseApproximatePoint } from './privacy';

const positions = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});
const fractions = fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true });
const bearings = fractions.map((fraction) => fraction * 360);
const randomSources = fc.tuple(fractions, fractions).map((values) => {
  let index = 0;
  return () => values[index++ % values.length];
});

function createPin(position: Coordinates, point?: Coordinates) {
  return { ...position, approximateLat: point?.lat ?? null, approximateLon: point?.lon ?? null };
}

test('a new point is 1.05 to 2.95 km away, anywhere on Earth', () => {
  fc.assert(
    fc.property(positions, randomSources, (position, random) => {
      const point = chooseApproximatePoint(createPin(position), [], random);
      expect(getDistanceKm(position, point)).toBeGreaterThanOrEqual(1.05);
      expect(getDistanceKm(position, point)).toBeLessThanOrEqual(2.95);
    }),
    { numRuns: 500 },
  );
});

test('a new point has at most four decimals', () => {
  fc.assert(
    fc.property(positions, randomSources, (position, random) => {
      const { lat, lon } = chooseApproximatePoint(createPin(position), [], random);
      expect(`${lat} ${lon}`).not.toMatch(/\.\d{5}/);
    }),
  );
});

test('a catch within 50 m of another shares its point', () => {
  fc.assert(
    fc.property(positions, randomSources, bearings, fractions, (first, random, bearing, share) => {
      const point = chooseApproximatePoint(createPin(first), [], random);
      const second = createPin(getDestination(first, bearing, share * 0.0499));
      expect(chooseApproximatePoint(second, [createPin(first, point)], () => 0.5)).toEqual(point);
    }),
  );
});

test('a moved pin keeps its point exactly while that is 1 to 3 km away', () => {
  fc.assert(
    fc.property(positions, bearings, fc.integer({ min: 0, max: 500 }), (point, bearing, step) => {
      const distanceKm = step / 100 + 0.005;
      const pin = createPin(getDestination(point, bearing, distanceKm), point);
      const random = jest.fn(() => 0.5);
      chooseApproximatePoint(pin, [], random);
      expect(random.mock.calls.length === 0).toBe(distanceKm >= 1 && distanceKm <= 3);
    }),
  );
});

test('a catch more than 50 m from another gets its own point', () => {
  const first = { lat: 32.7712, lon: -79.8946 };
  const point = getDestination(first, 0, 2);
  const second = createPin(getDestination(first, 90, 0.06));
  expect(chooseApproximatePoint(second, [createPin(first, point)], () => 0.5)).not.toEqual(point);
});
