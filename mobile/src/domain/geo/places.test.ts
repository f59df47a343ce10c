import { loadBundledPlaces } from '../../../tests/support/bundledData';
import { isKnownTimeZone } from '../time/timeZones';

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
])('"%s" finds %s, %s first', (query, name, region) => {
  expect(places.search(query)[0]).toMatchObject({ name, region });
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
  expect(places.search('s', 7)).toHaveLength(7);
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

test('every place has a zone that the offset table knows', () => {
  const zones = new Set(places.findInBounds(WORLD, Infinity).map((place) => place.timeZone));

  expect([...zones].filter((zone) => !isKnownTimeZone(zone))).toEqual([]);
});
