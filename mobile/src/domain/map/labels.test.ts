import { loadBundledPlaces } from '../../../tests/support/bundledData';
import { formatGridLine, getGraticule, getGraticulePath } from './graticule';
import { createPinBox, placeDirectionLabels, placeGridLabels, placeTownLabels } from './labels';
import { getRenderArea } from './viewport';

const SIZE = { width: 390, height: 700 };
const CHARLESTON = { center: { lat: 32.7712, lon: -79.8946 }, zoom: 12, ...SIZE };
const LAKE_FORK = { center: { lat: 32.85, lon: -95.58 }, zoom: 13, ...SIZE };
const INSETS = { top: 100, right: 60, bottom: 100, left: 8 };

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

let places;
beforeAll(async () => {
  places = await loadBundledPlaces();
});

const getTexts = (labels) => labels.map(({ text }) => text);

describe('town labels', () => {
  test('name the towns in view', () => {
    expect(getTexts(placeTownLabels(places, CHARLESTON, NO_INSETS, [], []))).toEqual(
      expect.arrayContaining(['Charleston', 'Mount Pleasant']),
    );
  });

  test('omit a town that collides with a larger one', () => {
    const labels = placeTownLabels(places, { ...CHARLESTON, zoom: 7 }, NO_INSETS, [], []);

    expect(getTexts(labels)).not.toContain('Mount Pleasant');
  });

  test('are shifted off a pin', () => {
    const pinBox = createPinBox(CHARLESTON, { lat: 32.7763, lon: -79.9327 });

    const labels = placeTownLabels(places, CHARLESTON, NO_INSETS, [pinBox], []);

    expect(labels.find(({ text }) => text === 'Charleston').y - pinBox.y).toBeCloseTo(60, 0);
  });

  test('are omitted under controls', () => {
    expect(placeTownLabels(places, CHARLESTON, { ...NO_INSETS, top: 700 }, [], [])).toEqual([]);
  });

  test('are omitted over detail tiles', () => {
    expect(placeTownLabels(places, CHARLESTON, NO_INSETS, [], [getRenderArea(CHARLESTON)])).toEqual(
      [],
    );
  });
});

describe('direction labels', () => {
  const towns = [
    { name: 'Sulphur Springs', lat: 33.138, lon: -95.601 },
    { name: 'Quitman', lat: 32.796, lon: -95.451 },
    { name: 'Emory', lat: 32.875, lon: -95.766 },
    { name: 'Mineola', lat: 32.663, lon: -95.488 },
  ];
  const townsNearLake = { findInBounds: () => [...towns] };

  test('name the three nearest towns', () => {
    expect(getTexts(placeDirectionLabels(townsNearLake, LAKE_FORK, INSETS, [], []))).toEqual([
      'Quitman',
      'Emory',
      'Mineola',
    ]);
  });

  test('point from Lake Fork to Quitman, 13 km to the southeast', () => {
    const labels = placeDirectionLabels(townsNearLake, LAKE_FORK, INSETS, [], []);

    expect(labels).toContainEqual(
      expect.objectContaining({
        text: 'Quitman',
        distanceKm: expect.closeTo(13.4, 0),
        bearingDegrees: expect.closeTo(117, -1),
      }),
    );
  });

  test('stay inside the insets', () => {
    const labels = placeDirectionLabels(townsNearLake, LAKE_FORK, INSETS, [], []);

    const isInside = ({ x, y, width, height }) =>
      x - width / 2 >= 8 && x + width / 2 <= 330 && y - height / 2 >= 100 && y + height / 2 <= 600;
    expect(labels.filter(isInside)).toHaveLength(3);
  });

  test('are omitted when three towns are in view', () => {
    const townLabels = placeTownLabels(places, { ...CHARLESTON, zoom: 9 }, NO_INSETS, [], []);

    expect(placeDirectionLabels(places, CHARLESTON, INSETS, townLabels, [])).toEqual([]);
  });
});

describe('graticule', () => {
  const graticule = getGraticule(getRenderArea(LAKE_FORK));

  test('has a path of only meridians and parallels', () => {
    const path = getGraticulePath(graticule);

    const isDiagonal = (end, index) => end.lat !== path[index].lat && end.lon !== path[index].lon;
    expect(path.slice(1).filter(isDiagonal)).toEqual([]);
  });

  test('has labels for the lines in view', () => {
    expect(getTexts(placeGridLabels(graticule, LAKE_FORK, INSETS, []))).toEqual(
      expect.arrayContaining(['95.58° W', '32.86° N']),
    );
  });

  test.each([
    ['lat', -31.925, 0.005, '31.925° S'],
    ['lon', 180.1, 0.1, '179.9° W'],
  ])('formats %s %d at interval %d as %s', (axis, degrees, interval, expected) => {
    expect(formatGridLine(axis, degrees, interval)).toBe(expected);
  });
});
