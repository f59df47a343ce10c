import fc from 'fast-check';

import {
  formatCoordinates,
  getBearingDegrees,
  getCompassPoint,
  getDestination,
  getDistanceKm,
} from './geo';

const LONDON = { lat: 51.5074, lon: -0.1278 };
const PARIS = { lat: 48.8566, lon: 2.3522 };
const createRange = (min, max) => fc.double({ min, max, noNaN: true });
const anyCoordinates = fc.record({ lat: createRange(-90, 90), lon: createRange(-180, 180) });

test('London is 343.6 km from Paris', () => {
  expect(getDistanceKm(LONDON, PARIS)).toBeCloseTo(343.6, 1);
});

test('Paris bears 148 degrees from London', () => {
  expect(getBearingDegrees(LONDON, PARIS)).toBeCloseTo(148.1, 1);
});

test('distance is the shorter arc across the antimeridian', () => {
  expect(getDistanceKm({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(111.2, 1);
});

test('a destination lies at the requested distance, also from a pole', () => {
  fc.assert(
    fc.property(
      anyCoordinates,
      createRange(0, 360),
      createRange(0, 5000),
      (origin, bearing, distanceKm) => {
        expect(getDistanceKm(origin, getDestination(origin, bearing, distanceKm))).toBeCloseTo(
          distanceKm,
          5,
        );
      },
    ),
  );
});

test('a destination lies at the requested bearing', () => {
  expect(getBearingDegrees(LONDON, getDestination(LONDON, 250, 2))).toBeCloseTo(250, 6);
});

test('a destination across the antimeridian has a wrapped longitude', () => {
  expect(getDestination({ lat: 0, lon: 179.99 }, 90, 3).lon).toBeCloseTo(-179.983, 3);
});

test.each([
  [0, 'N'],
  [22, 'N'],
  [23, 'NE'],
  [135, 'SE'],
  [350, 'N'],
  [-90, 'W'],
])('bearing %d is %s', (bearing, expected) => {
  expect(getCompassPoint(bearing)).toBe(expected);
});

test('formatted coordinates have no negative zero', () => {
  expect(formatCoordinates({ lat: -0.00001, lon: -79.89456 })).toBe('0.0000, -79.8946');
});
