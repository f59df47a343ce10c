import fc from 'fast-check';

import { loadBundledPlaces } from '../../../tests/support/bundledData';
import { getDestination } from './geo';
import { createSpotFinder, formatSpot } from './spots';

const HARBOR = { lat: 32.7712, lon: -79.9246 };

function createWaypointAt(name: string, distanceKm: number, origin = HARBOR, bearingDegrees = 90) {
  return { id: name, name, ...getDestination(origin, bearingDegrees, distanceKm) };
}

test('the nearest waypoint names a position', async () => {
  const waypoints = [createWaypointAt('Far', 0.6), createWaypointAt('Reed bay', 0.2)];

  const spot = createSpotFinder(waypoints, await loadBundledPlaces())(HARBOR);

  expect(formatSpot(spot!)).toBe('Reed bay');
});

test('a town names a position that is over 1 km from every waypoint', async () => {
  const spot = createSpotFinder([createWaypointAt('Far', 1.1)], await loadBundledPlaces())(HARBOR);

  expect(formatSpot(spot!)).toBe('Near Charleston');
});

test('a position in mid-ocean has no spot', async () => {
  expect(createSpotFinder([], await loadBundledPlaces())({ lat: 30, lon: -45 })).toBeNull();
});

test('a waypoint within 1 km is found in every direction, across the antimeridian too', () => {
  const positions = fc.record({
    lat: fc.double({ min: -85, max: 85, noNaN: true }),
    lon: fc.oneof(fc.double({ min: -180, max: 180, noNaN: true }), fc.constant(179.999)),
  });
  fc.assert(
    fc.property(positions, fc.nat(359), (position, bearingDegrees) => {
      const waypoint = createWaypointAt('Reef', 0.99, position, bearingDegrees);

      expect(createSpotFinder([waypoint], undefined)(position)?.name).toBe('Reef');
    }),
    { seed: 1 },
  );
});
