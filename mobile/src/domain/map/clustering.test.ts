import fc from 'fast-check';

import { getDestination } from '../geo/geo';
import { countPins, createPinIndex, findSeparationZoom } from './clustering';
import { getRenderArea, MAX_ZOOM } from './viewport';

const SPOT = { lat: 32.7712, lon: -79.8946 };

function getClusters(positions, zoom, center = SPOT) {
  const index = createPinIndex(
    positions.map((position, id) => ({ ...position, id: String(id) })),
    [],
  );
  return index.getClusters(getRenderArea({ center, zoom, width: 390, height: 700 }));
}

test('pins a kilometer apart merge when zoomed out', () => {
  expect(getClusters([SPOT, getDestination(SPOT, 90, 1)], 10).map(countPins)).toEqual([2]);
});

test('a cluster splits at its expansion zoom', () => {
  const positions = [SPOT, getDestination(SPOT, 90, 1)];
  const [cluster] = getClusters(positions, 5);

  expect(getClusters(positions, cluster.getExpansionZoom())).toHaveLength(2);
});

test('pins at one position have no expansion zoom', () => {
  expect(getClusters([SPOT, SPOT, SPOT], 12)[0].getExpansionZoom()).toBeNull();
});

test('a cluster lists all of its pins', () => {
  expect(getClusters(Array(25).fill(SPOT), MAX_ZOOM)[0].getPins()).toHaveLength(25);
});

test('a view across the antimeridian shows pins on both sides', () => {
  const positions = [
    { lat: -16.8, lon: 179.97 },
    { lat: -16.8, lon: -179.97 },
  ];

  expect(getClusters(positions, 12, { lat: -16.8, lon: 179.99 })).toHaveLength(2);
});

test('every pin in view is in exactly one cluster', () => {
  const anyPosition = fc
    .tuple(fc.integer({ min: 0, max: 359 }), fc.integer({ min: 0, max: 5000 }))
    .map(([bearing, meters]) => getDestination(SPOT, bearing, meters / 1000));
  fc.assert(
    fc.property(
      fc.array(anyPosition, { maxLength: 60 }),
      fc.integer({ min: 2, max: 12 }),
      (positions, zoom) => {
        const ids = getClusters(positions, zoom).flatMap((cluster) =>
          cluster.getPins().map((pin) => Number(pin.id)),
        );
        expect(ids.sort((first, second) => first - second)).toEqual([...positions.keys()]);
      },
    ),
  );
});

describe('a waypoint 200 m from two catches', () => {
  const waypoint = { id: 'waypoint', ...getDestination(SPOT, 90, 0.2) };
  const catchPins = ['first', 'second'].map((id) => ({ id, ...SPOT }));
  const index = createPinIndex(catchPins, [waypoint]);

  test('shares their cluster where its marker would cover theirs', () => {
    expect(index.findCluster(waypoint, 13)).toMatchObject({ catchCount: 2, waypointCount: 1 });
  });

  test('separates from them at the first zoom where they are 62 points apart', () => {
    expect(findSeparationZoom(index, waypoint, 13)).toBe(16);
  });

  test('leaves the zoom as it is for a catch that never separates', () => {
    expect(findSeparationZoom(index, catchPins[0], 13)).toBe(13);
  });
});
