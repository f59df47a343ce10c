import { loadBundledPlaces } from '../../../tests/support/bundledData';
import { findTimeZone, getUtcOffsetMinutes, isKnownTimeZone } from '../time/timeZones';

const WORLD = { west: -180, south: -90, east: 180, north: 90 };
let places;

beforeAll(async () => {
  places = await loadBundledPlaces();
});

test.each([
  ['charles', 'Charleston', 'South Carolina'],
  ['  KEY   west ', 'Key West', 'Florida'],
  ['tromso', 'Tromsø', 'Troms'],
  ['München', 'Munich', 'Bavaria'],
  ['saint petersburg fl', 'St. Petersburg', 'Florida'],
  ['st johns, canada', "St. John's", 'Newfoundland and Labrador'],
  ['Portland, Maine', 'Portland', 'Maine'],
  ['london uk', 'London', 'England'],
  ['Sydney NSW', 'Sydney', 'New South Wales'],
  ['uk dover', 'Dover', 'England'],
  ['Montauk', 'Montauk', 'New York'],
  ['lauderdale fort', 'Fort Lauderdale', 'Florida'],
  ['victoria bc', 'Victoria', 'British Columbia'],
  ['Москва', 'Moscow', 'Moscow'],
  ['東京', 'Tokyo', 'Tokyo'],
])('"%s" finds %s, %s first', (query, name, region) => {
  expect(places.search(query)[0]).toMatchObject({ name, region });
});

test.each([
  ['Weymouth', { lat: 51.45, lon: -0.97 }, 'England'],
  ['Weymouth', { lat: 42.36, lon: -71.06 }, 'Massachusetts'],
  ['Portland', { lat: 42.36, lon: -71.06 }, 'Maine'],
])('"%s" near %j finds the one in %s first', (query, near, region) => {
  expect(places.search(query, { near })[0]).toMatchObject({ name: query, region });
});

test('a tide station is found with its id', () => {
  expect(places.search('wolf trap light')[0].stationId).toBe('noaa/8637144');
});

test.each([
  ['Portland', true],
  ['Reykjavík', false],
])('isAmbiguous of %s is %s', (name, expected) => {
  expect(places.search(name)[0].isAmbiguous).toBe(expected);
});

test('a later word of a name matches', () => {
  expect(places.search('lauderdale').map((place) => place.name)).toContain('Fort Lauderdale');
});

test('a whole name ranks above a larger place that only starts with it', () => {
  expect(places.search('York')[0].name).toBe('York');
});

test.each(['', '   ', '|', '\n', '.*', 'zzzzqq'])('the query %j finds nothing', (query) => {
  expect(places.search(query)).toEqual([]);
});

test('results stop at the limit', () => {
  expect(places.search('s', { limit: 7 })).toHaveLength(7);
});

test('a place comes with its region, country and zone', () => {
  expect(places.search('charleston sc')[0]).toMatchObject({
    name: 'Charleston',
    region: 'South Carolina',
    country: 'United States',
    timeZone: 'America/New_York',
  });
});

test('bounds across the antimeridian hold places on both sides', () => {
  const countries = places
    .findInBounds({ west: 177, south: -22, east: -174, north: -15 }, 50)
    .map((place) => place.country);

  expect(countries).toEqual(expect.arrayContaining(['Fiji', 'Tonga']));
});

describe('every town', () => {
  let towns;

  beforeAll(() => {
    towns = places.findInBounds(WORLD, Infinity);
  });

  test('has a zone that the offset table contains', () => {
    expect(towns.filter(({ timeZone }) => !isKnownTimeZone(timeZone))).toEqual([]);
  });

  test('has the same offsets in GeoNames as in the zone boundaries', () => {
    const instants = [Date.UTC(2027, 0, 15), Date.UTC(2027, 6, 15)];
    const getOffsets = (zone) => instants.map((time) => getUtcOffsetMinutes(zone, time)).join();

    const mismatches = towns
      .filter((town) => findTimeZone(town) !== town.timeZone)
      .filter((town) => getOffsets(findTimeZone(town)) !== getOffsets(town.timeZone));

    expect(mismatches).toEqual([]);
  });
});
