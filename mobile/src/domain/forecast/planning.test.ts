import fc from 'fast-check';

import { createForecastData } from '../../../tests/support/forecastData';
import { DAY_MS, getStartOfDay, MINUTE_MS } from '../time/dateTime';
import { buildForecastWeek } from './forecast';
import type { Weather } from './forecastData';
import { findBestTimes, findNextGoodWindow } from './planning';

const NOW = Date.parse('2027-05-11T11:41:00Z');
const SPOT = { lat: 32.77, lon: -79.89, timeZone: 'America/New_York' };
const STEADY_WEATHER = { pressureChangeMb: 0 };

function buildDays(getWeather: (time: number) => Partial<Weather>, now = NOW) {
  return buildForecastWeek(SPOT, now, createForecastData(now, {}, getWeather)).days;
}

describe('findNextGoodWindow', () => {
  const days = buildDays(() => STEADY_WEATHER);
  const majorWindows = days[0].windows.filter(({ kind }) => kind === 'major');

  test('returns the window in progress', () => {
    expect(findNextGoodWindow(days, majorWindows[0].start + MINUTE_MS)).toMatchObject(
      majorWindows[0],
    );
  });

  test('skips a minor window that rates Slow', () => {
    expect(findNextGoodWindow(days, majorWindows[0].end)).toMatchObject(majorWindows[1]);
  });

  test('returns a window of tomorrow after the last one of today', () => {
    expect(findNextGoodWindow(days, majorWindows[1].end)?.start).toBeGreaterThan(days[0].end);
  });

  test('returns a major window without weather', () => {
    const daysWithoutWeather = buildDays(() => ({ windKph: null }));

    expect(findNextGoodWindow(daysWithoutWeather, majorWindows[0].end)?.kind).toBe('major');
  });

  test('returns undefined when every window rates Slow', () => {
    const stormDays = buildDays(() => ({ windKph: 50, pressureChangeMb: 4 }));

    expect(findNextGoodWindow(stormDays.slice(0, 1), majorWindows[0].end)).toBeUndefined();
  });
});

describe('findBestTimes', () => {
  test('ranks the day with slowly falling pressure first', () => {
    const thursday = getStartOfDay(NOW, SPOT.timeZone, 2);
    const days = buildDays((time) => ({
      pressureChangeMb: getStartOfDay(time, SPOT.timeZone) === thursday ? -2 : 4,
    }));

    const [best] = findBestTimes(days, NOW);

    expect(getStartOfDay(best.bestHour.time, SPOT.timeZone)).toBe(thursday);
  });

  test('excludes windows with strong wind', () => {
    const days = buildDays(() => ({ windKph: 36 }));

    expect(findBestTimes(days, NOW)).toEqual([]);
  });

  describe('at any time of the lunar month', () => {
    function assertForAnyTime(
      check: (bestTimes: ReturnType<typeof findBestTimes>, now: number) => void,
    ) {
      const property = fc.property(fc.integer({ min: NOW, max: NOW + 30 * DAY_MS }), (now) => {
        const days = buildDays(() => STEADY_WEATHER, now);
        check(findBestTimes(days, now), now);
      });
      fc.assert(property, { seed: 1, numRuns: 20 });
    }

    test('lists five different days', () => {
      assertForAnyTime((bestTimes) => {
        const dayStarts = bestTimes.map(({ bestHour }) =>
          getStartOfDay(bestHour.time, SPOT.timeZone),
        );
        expect(new Set(dayStarts).size).toBe(5);
      });
    });

    test('lists no window that has ended', () => {
      assertForAnyTime((bestTimes, now) => {
        expect(bestTimes.filter(({ end }) => end <= now)).toEqual([]);
      });
    });
  });
});
