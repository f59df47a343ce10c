import { createForecastData } from '../../../tests/support/forecastData';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/dateTime';
import {
  addToCache,
  findCachedForecast,
  findNextTides,
  type ForecastData,
  getWeatherAt,
  isStale,
  snapToCachedPosition,
  type TideExtreme,
} from './forecastData';

const NOW = Date.parse('2027-05-11T12:00:00Z');
const DATA = createForecastData(NOW);

describe('getWeatherAt', () => {
  const { weatherHours } = createForecastData(NOW, {}, (time) =>
    time <= NOW
      ? { windKph: 10, windDirDeg: 350, precipitationMm: 0 }
      : { windKph: 20, windDirDeg: 10, precipitationMm: 3 },
  );

  test('interpolates between UTC hours', () => {
    expect(getWeatherAt(weatherHours, NOW + HOUR_MS / 2).windKph).toBe(15);
  });

  test('does not average wind directions across north', () => {
    expect(getWeatherAt(weatherHours, NOW + HOUR_MS / 2).windDirDeg).toBe(10);
  });

  test('returns the precipitation of the hour that starts at the time', () => {
    expect(getWeatherAt(weatherHours, NOW).precipitationMm).toBe(3);
  });

  test('returns null outside the series', () => {
    expect(getWeatherAt(weatherHours, NOW + 30 * DAY_MS).windKph).toBeNull();
  });
});

test('findNextTides returns two consecutive highs in order', () => {
  const tides = (['LOW', 'HIGH', 'HIGH', 'LOW'] as const).map((type, index): TideExtreme => ({
    type,
    time: index * HOUR_MS,
    heightM: 1,
  }));

  expect(findNextTides(tides, MINUTE_MS)).toEqual([tides[1], tides[2]]);
});

describe('isStale', () => {
  test.each([
    [3 * HOUR_MS - 1, false],
    [3 * HOUR_MS, true],
    [-DAY_MS, true],
  ])('at an age of %d ms is %s', (ageMs, expected) => {
    expect(isStale(DATA, NOW + ageMs)).toBe(expected);
  });

  test('is true after ten minutes for data without weather', () => {
    const data = createForecastData(NOW, {}, () => ({ windKph: null }));

    expect(isStale(data, NOW + 10 * MINUTE_MS)).toBe(true);
  });
});

describe('the cache', () => {
  test('has no entry for another position', () => {
    expect(findCachedForecast([DATA], { lat: 32.78, lon: -79.89 }, NOW)).toBeUndefined();
  });

  test('has no entry once all of its hours have passed', () => {
    expect(findCachedForecast([DATA], DATA.position, NOW + 9 * DAY_MS)).toBeUndefined();
  });

  test('replaces the entry of the same position', () => {
    const newData = { ...DATA, fetchedAt: NOW + 1 };

    expect(addToCache([DATA], newData)).toEqual([newData]);
  });

  test('keeps the six newest positions', () => {
    const entries = [1, 2, 3, 4, 5, 6, 7].map((lat) => ({ ...DATA, position: { lat, lon: 0 } }));

    const cache = entries.reduce<ForecastData[]>(addToCache, []);

    expect(cache.map(({ position }) => position.lat)).toEqual([7, 6, 5, 4, 3, 2]);
  });

  test('absorbs GPS drift across a rounding boundary', () => {
    expect(snapToCachedPosition([DATA], { lat: 32.7752, lon: -79.89 })).toEqual(DATA.position);
  });

  test('leaves a fix 2 km away unchanged', () => {
    const fix = { lat: 32.79, lon: -79.89 };

    expect(snapToCachedPosition([DATA], fix)).toEqual(fix);
  });
});
