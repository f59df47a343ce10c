import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { openBundledArchive } from '../../../tests/support/bundledData';
import { buildBaseMap, getTileZoom, MAX_POLYGON_COUNT, selectTiles } from './baseMap';
import { getRenderArea } from './viewport';

function buildView(center, zoom) {
  const area = getRenderArea({ center, zoom, width: 390, height: 700 });
  return buildBaseMap(openBundledArchive(getTileZoom(zoom)), area);
}

function isInsidePath(vertices, { lat, lon }) {
  const crossings = vertices.filter((start, index) => {
    const end = vertices[(index + 1) % vertices.length];
    const fraction = (lat - start.latitude) / (end.latitude - start.latitude);
    return (
      start.latitude > lat !== end.latitude > lat &&
      lon < start.longitude + fraction * (end.longitude - start.longitude)
    );
  });
  return crossings.length % 2 === 1;
}

/** The kind of the smallest polygon at the position, which is the one painted last. */
function getSurface(position, zoom) {
  return (
    buildView(position, zoom).polygons.findLast((polygon) =>
      isInsidePath(polygon.getPath(), position),
    )?.kind ?? 'sea'
  );
}

test.each([
  ['Charleston Harbor', 32.7712, -79.8946, 'sea'],
  ['downtown Charleston', 32.785, -79.94, 'land'],
  ['Lake Lanier', 34.2, -84.0, 'lake'],
  ['Taveuni, east of the antimeridian', -16.8, -179.93, 'land'],
])('at zoom 12, %s (%d, %d) is %s', (_name, lat, lon, expected) => {
  expect(getSurface({ lat, lon }, 12)).toBe(expected);
});

describe.each([2, 4, 6, 8, 10, 17])('at zoom %d', (zoom) => {
  test.each([
    ['Kansas', 38.5, -98, 'land'],
    ['the Atlantic', 30, -45, 'sea'],
    ['Lake Victoria', -1.2, 33, 'lake'],
  ])('%s (%d, %d) is %s', (_name, lat, lon, expected) => {
    expect(getSurface({ lat, lon }, zoom)).toBe(expected);
  });
});

test('an island in a lake is painted over the lake', () => {
  expect(getSurface({ lat: 48, lon: -88.85 }, 10)).toBe('lakeIsland');
});

test('an archipelago is cut off at the polygon cap', () => {
  expect(buildView({ lat: 60.2, lon: 21.5 }, 10).polygons).toHaveLength(MAX_POLYGON_COUNT);
});

test('an area across the antimeridian selects the last and the first column', () => {
  const tiles = selectTiles({ left: 0.99, right: 1.01, top: 0.51, bottom: 0.52 }, 3);

  expect(tiles.map(({ column, row }) => [column, row])).toEqual([
    [7, 4],
    [0, 4],
  ]);
});

test('the bundled data is at most 30 MB', () => {
  const directory = path.join(__dirname, '../../../assets/data');
  const sizes = readdirSync(directory).map((name) => statSync(path.join(directory, name)).size);

  expect(sizes.reduce((total, size) => total + size)).toBeLessThanOrEqual(30e6);
});
