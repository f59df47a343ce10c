import {
  applyLocationChoice,
  applyStationChoice,
  DEFAULT_LOCATION_SETTINGS,
  findStationChoice,
  getChoiceKey,
  getPlaceTitle,
  type SavedPlace,
} from './location';

const NAPANEE: SavedPlace = {
  name: 'Napanee',
  region: 'Ontario',
  country: 'Canada',
  timeZone: 'America/Toronto',
  lat: 44.25012,
  lon: -76.94944,
};

test('two towns at the same coordinates have different keys', () => {
  const otherPlace = { ...NAPANEE, name: 'Greater Napanee' };

  expect(getChoiceKey({ kind: 'place', place: otherPlace })).not.toBe(
    getChoiceKey({ kind: 'place', place: NAPANEE }),
  );
});

test.each([
  [{}, 'Napanee'],
  [{ isAmbiguous: true }, 'Napanee, Ontario'],
  [{ isAmbiguous: true, region: '' }, 'Napanee, Canada'],
  [{ isAmbiguous: true, name: 'Ontario' }, 'Ontario, Canada'],
])('the title of a place with %j is %s', (overrides, expected) => {
  expect(getPlaceTitle({ ...NAPANEE, ...overrides })).toBe(expected);
});

test('choosing a recent place again does not duplicate it', () => {
  const settings = { ...DEFAULT_LOCATION_SETTINGS, recentPlaces: [NAPANEE] };

  const { recentPlaces } = applyLocationChoice(settings, { kind: 'place', place: { ...NAPANEE } });

  expect(recentPlaces).toEqual([NAPANEE]);
});

describe('a station choice', () => {
  const choice = { position: { lat: 50, lon: 0 }, stationId: 'noaa/1' };

  test.each([
    [50.01, choice],
    [50.03, undefined],
  ])('at latitude %d is %j', (lat, expected) => {
    expect(findStationChoice([choice], { lat, lon: 0 })).toBe(expected);
  });

  test('replaces the previous choice for that position', () => {
    const newChoice = { ...choice, stationId: null };

    expect(applyStationChoice([choice], newChoice)).toEqual([newChoice]);
  });
});
