import { createForecastData } from '../../../tests/support/forecastData';
import { DAY_MS, HOUR_MS } from '../time/dateTime';
import { getUpdatedAt, getWeatherAt } from './forecastData';

const NOW = Date.parse('2027-05-11T12:00:00Z');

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

describe('getUpdatedAt', () => {
  test('is the download time for a run of that day', () => {
    const data = createForecastData(NOW, { weatherRunAt: NOW - 6 * HOUR_MS });

    expect(getUpdatedAt(data)).toBe(NOW);
  });

  test('is the time of the run when that was over 24 hours before the download', () => {
    const data = createForecastData(NOW, { weatherRunAt: NOW - 7 * DAY_MS });

    expect(getUpdatedAt(data)).toBe(NOW - 7 * DAY_MS);
  });
});
