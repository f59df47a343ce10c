import { createForecastData } from '../../../tests/support/forecastData';
import { getDestination } from '../geo/geo';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/dateTime';
import {
  addToCache,
  findCachedForecast,
  isDownloadDue,
  snapToCachedPosition,
} from './forecastCache';
import { type ForecastData, getUpdatedAt, getWeatherAt } from './forecastData';

const NOW = Date.parse('2027-05-11T12:00:00Z');
const LATER = NOW + 4 * HOUR_MS;
const DATA = createForecastData(NOW);
const LATER_WITHOUT_WEATHER = createForecastData(LATER, {}, () => ({ windKph: null }));

function createEntryAt(distanceKm: number, isCurrentLocation = false): ForecastData {
  return { ...DATA, position: getDestination(DATA.position, 0, distanceKm), isCurrentLocation };
}

function addEntries(entries: ForecastData[], retainedPositions = [DATA.position]) {
  return entries.reduce((cache, entry) => addToCache(cache, entry, retainedPositions), [DATA]);
}

describe('isDownloadDue', () => {
  test.each([
    [3 * HOUR_MS - 1, false],
    [3 * HOUR_MS, true],
    [-DAY_MS, true],
  ])('at an age of %d ms is %s', (ageMs, expected) => {
    expect(isDownloadDue([DATA], DATA, NOW + ageMs)).toBe(expected);
  });

  test.each([
    ['no weather', [LATER_WITHOUT_WEATHER]],
    ['the weather of an earlier download', addEntries([LATER_WITHOUT_WEATHER])],
    ['an outdated run', [createForecastData(LATER, { weatherRunAt: LATER - 2 * DAY_MS })]],
  ])('is true after ten minutes for an entry with %s', (_, cache) => {
    expect(isDownloadDue(cache, DATA, LATER + 10 * MINUTE_MS)).toBe(true);
  });

  test('is false directly after a download without weather', () => {
    expect(isDownloadDue(addEntries([LATER_WITHOUT_WEATHER]), DATA, LATER)).toBe(false);
  });

  test('is true when only a nearby position has an entry', () => {
    expect(isDownloadDue([createEntryAt(2)], DATA, NOW)).toBe(true);
  });

  test('is true for another tide station', () => {
    expect(isDownloadDue([DATA], { ...DATA, stationId: 'noaa/1' }, NOW)).toBe(true);
  });
});

describe('findCachedForecast', () => {
  test('returns the nearest entry', () => {
    const cache = [createEntryAt(20), createEntryAt(1.2), createEntryAt(5)];

    expect(findCachedForecast(cache, DATA.position, NOW)).toBe(cache[1]);
  });

  test('prefers an entry with weather to a nearer one without', () => {
    const cache = [LATER_WITHOUT_WEATHER, createEntryAt(2)];

    expect(findCachedForecast(cache, DATA.position, LATER)).toBe(cache[1]);
  });

  test('ignores an entry beyond 25 km', () => {
    expect(findCachedForecast([createEntryAt(25.1)], DATA.position, NOW)).toBeUndefined();
  });

  test('ignores an entry whose hours have all passed', () => {
    expect(findCachedForecast([DATA], DATA.position, NOW + 9 * DAY_MS)).toBeUndefined();
  });
});

describe('addToCache', () => {
  const distancesKm = [30, 40, 50, 60, 70, 80, 90];

  test('replaces the entry of the same position', () => {
    const download = createForecastData(LATER, {}, () => ({ windKph: 30 }));

    expect(addEntries([download])).toEqual([download]);
  });

  test('keeps the cached weather when the download has none', () => {
    const [entry] = addEntries([LATER_WITHOUT_WEATHER]);

    expect(getWeatherAt(entry.weatherHours, LATER).windKph).toBe(12);
  });

  test('keeps the update time of cached weather that it keeps', () => {
    const [entry] = addEntries([LATER_WITHOUT_WEATHER]);

    expect(getUpdatedAt(entry)).toBe(NOW);
  });

  test('keeps the six newest chosen positions', () => {
    const entries = distancesKm.map((distanceKm) => createEntryAt(distanceKm));

    expect(addEntries(entries, [])).toEqual(entries.slice(1).reverse());
  });

  test('keeps a retained position past the limit', () => {
    expect(addEntries(distancesKm.map((distanceKm) => createEntryAt(distanceKm)))).toContain(DATA);
  });

  test('does not evict a chosen position for GPS positions', () => {
    const entries = distancesKm.map((distanceKm) => createEntryAt(distanceKm, true));

    expect(addEntries(entries, [])).toContain(DATA);
  });
});

describe('snapToCachedPosition', () => {
  test('returns the cached position for a fix across a rounding boundary', () => {
    expect(snapToCachedPosition([DATA], { lat: 32.7752, lon: -79.89 })).toEqual(DATA.position);
  });

  test('returns a fix 2 km away unchanged', () => {
    const fix = { lat: 32.79, lon: -79.89 };

    expect(snapToCachedPosition([DATA], fix)).toEqual(fix);
  });
});
