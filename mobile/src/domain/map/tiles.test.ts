import fc from 'fast-check';

import { findStoredRectangles, toCoverageRectangle } from './detail';
import { countAreaTiles, listAreaTiles, MAX_AREA_TILE_COUNT, planArea } from './savedArea';
import {
  getTileRectangle,
  listTiles,
  mergeTiles,
  splitAtAntimeridian,
  subtractHoles,
} from './tiles';

const WORLD = { left: 0, top: 0, right: 1, bottom: 1 };
const SIZE = { width: 390, height: 700 };
const PERTH = { lat: -31.92, lon: 115.8 };

const sumAreas = (rectangles) =>
  rectangles.reduce(
    (sum, { left, top, right, bottom }) => sum + (right - left) * (bottom - top),
    0,
  );

test('a rectangle across the antimeridian selects the last and the first column', () => {
  const parts = splitAtAntimeridian({ left: 0.99, right: 1.01, top: 0.51, bottom: 0.52 });

  expect(parts.flatMap((part) => listTiles(part, 3)).map(({ column }) => column)).toEqual([0, 7]);
});

test('subtracting merged tiles from the world removes exactly their area', () => {
  fc.assert(
    fc.property(fc.subarray(listTiles(WORLD, 3)), (tiles) => {
      expect(sumAreas(subtractHoles(WORLD, mergeTiles(tiles)))).toBe(1 - tiles.length / 64);
    }),
  );
});

test('a full block of tiles merges into one rectangle', () => {
  expect(mergeTiles(listTiles(WORLD, 2))).toEqual([WORLD]);
});

test('the bounds of a planet archive are exactly the unit square', () => {
  expect(toCoverageRectangle({ west: -180, south: -85.05113, east: 180, north: 85.05113 })).toEqual(
    WORLD,
  );
});

describe('with one stored tile of zoom 12', () => {
  const storedTile = { zoom: 12, column: 3365, row: 2431 };
  const rectangle = getTileRectangle(storedTile);
  const isStored = (tile) => JSON.stringify(tile) === JSON.stringify(storedTile);

  test.each([12, 15])('zoom %d has detail in its rectangle', (zoom) => {
    const area = getTileRectangle({ zoom: 11, column: 1682, row: 1215 });

    expect(findStoredRectangles(area, WORLD, zoom, isStored)).toEqual([rectangle]);
  });

  test.each([11, 16])('zoom %d has no detail', (zoom) => {
    expect(findStoredRectangles(rectangle, WORLD, zoom, isStored)).toEqual([]);
  });
});

describe('planArea', () => {
  test.each([
    [13, 16],
    [12, 15],
    [11, 14],
  ])('saves a view of zoom %d down to zoom %d', (zoom, expectedZoom) => {
    expect(planArea({ center: PERTH, zoom, ...SIZE }, WORLD).extent.maxZoom).toBe(expectedZoom);
  });

  test.each([2, 10])('refuses a view of zoom %d as too large', (zoom) => {
    expect(planArea({ center: PERTH, zoom, ...SIZE }, WORLD).status).toBe('tooLarge');
  });

  test('refuses a view outside the coverage', () => {
    const coverage = { ...WORLD, right: 0.5 };

    expect(planArea({ center: PERTH, zoom: 13, ...SIZE }, coverage).status).toBe('uncovered');
  });

  test('limits a wide view to the coverage', () => {
    const coverage = getTileRectangle({ zoom: 12, column: 3365, row: 2431 });

    expect(planArea({ center: PERTH, zoom: 5, ...SIZE }, coverage).extent.rectangles).toEqual([
      coverage,
    ]);
  });

  test('lists as many tiles as it counts, within MAX_AREA_TILE_COUNT', () => {
    const anyCenter = fc.record({
      lat: fc.integer({ min: -80, max: 80 }),
      lon: fc.constantFrom(-179.999, -95.58, 0, 179.999),
    });
    fc.assert(
      fc.property(anyCenter, fc.integer({ min: 11, max: 17 }), (center, zoom) => {
        const { extent } = planArea({ center, zoom, ...SIZE }, WORLD);
        expect(listAreaTiles(extent)).toHaveLength(
          Math.min(countAreaTiles(extent), MAX_AREA_TILE_COUNT),
        );
      }),
    );
  });
});
