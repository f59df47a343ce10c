import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { openBundledArchive } from '../../../tests/support/bundledData';
import {
  buildBaseMap,
  countVertices,
  getTileZoom,
  isPolygon,
  MAX_POLYGON_COUNT,
  MAX_VERTEX_COUNT,
} from './baseMap';
import { containsCoordinates, projectCoordinates, unprojectPoint } from './projection';
import { getRenderArea } from './viewport';

const BERGEN = { lat: 60.39, lon: 5.32 };
const CHARLESTON = { lat: 32.7712, lon: -79.8946 };

function createArea(center, zoom) {
  return getRenderArea({ center, zoom, width: 390, height: 700 });
}

function buildView(center, zoom, holes = []) {
  return buildBaseMap(openBundledArchive(getTileZoom(zoom)), createArea(center, zoom), holes);
}

function isInsideRing(points, { x, y }) {
  const crossings = points.filter((start, index) => {
    const end = points[(index + 1) % points.length];
    const fraction = (y - start.y) / (end.y - start.y);
    return start.y > y !== end.y > y && x < start.x + fraction * (end.x - start.x);
  });
  return crossings.length % 2 === 1;
}

function findTopKind(shapes, point) {
  return shapes.filter(isPolygon).findLast(({ points }) => isInsideRing(points, point))?.kind;
}

function getSurface(position, zoom) {
  return findTopKind(buildView(position, zoom), projectCoordinates(position));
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

test('an archipelago has at most MAX_POLYGON_COUNT islands', () => {
  const shapes = buildView({ lat: 60.2, lon: 21.5 }, 10);

  expect(shapes.filter(({ kind }) => kind === 'land').length).toBeLessThanOrEqual(
    MAX_POLYGON_COUNT,
  );
});

test.each([
  ['Bergen', BERGEN, 10],
  ['the Chilean fjords', { lat: -50, lon: -74.5 }, 10],
  ['North America', CHARLESTON, 4],
])('%s has at most MAX_VERTEX_COUNT vertices', (_name, center, zoom) => {
  expect(countVertices(buildView(center, zoom))).toBeLessThanOrEqual(MAX_VERTEX_COUNT);
});

test('simplification keeps the coast in place', () => {
  expect(getSurface({ lat: 60.4, lon: 5.4 }, 10)).toBe('land');
});

test('a pan inside the same tiles keeps the keys of the shapes that stay in view', () => {
  const keys = buildView(CHARLESTON, 12).map(({ key }) => key);

  const pannedShapes = buildView({ ...CHARLESTON, lon: CHARLESTON.lon + 0.005 }, 12);

  const keptCount = pannedShapes.filter(({ key }) => keys.includes(key)).length;
  expect(keptCount / pannedShapes.length).toBeGreaterThan(0.8);
});

test('the shapes of the whole world have unique keys', () => {
  const keys = buildView({ lat: 0, lon: 170 }, 2).map(({ key }) => key);

  expect(new Set(keys).size).toBe(keys.length);
});

test('an area that detail tiles cover has no shapes', () => {
  expect(buildView(CHARLESTON, 12, [createArea(CHARLESTON, 11)])).toEqual([]);
});

test('a hole removes the shapes inside it and changes nothing outside it', () => {
  const area = createArea(CHARLESTON, 12);
  const hole = createArea(CHARLESTON, 13);
  const wholeShapes = buildView(CHARLESTON, 12);
  const clippedShapes = buildView(CHARLESTON, 12, [hole]);
  const anyFraction = fc.integer({ min: 1, max: 996 }).map((value) => value / 997);

  fc.assert(
    fc.property(anyFraction, anyFraction, (xFraction, yFraction) => {
      const point = {
        x: area.left + xFraction * (area.right - area.left),
        y: area.top + yFraction * (area.bottom - area.top),
      };
      const isInHole = containsCoordinates([hole], unprojectPoint(point));
      expect(findTopKind(clippedShapes, point)).toBe(
        isInHole ? undefined : findTopKind(wholeShapes, point),
      );
    }),
  );
});

test.each([
  ['the bundled map', /^map-/, 30],
  ['the place and time zone data', /^(?!map-)/, 12],
])('%s (files matching %s) is at most %d MB', (_name, fileNamePattern, maxMegabytes) => {
  const directory = path.join(__dirname, '../../../assets/data');
  const sizes = readdirSync(directory)
    .filter((fileName) => fileNamePattern.test(fileName))
    .map((fileName) => statSync(path.join(directory, fileName)).size);

  expect(sizes.reduce((total, size) => total + size)).toBeLessThanOrEqual(maxMegabytes * 1e6);
});
