import { buildForecastWeek } from '@/domain/forecast/forecast';
import type { TideExtreme, Weather } from '@/domain/forecast/forecastData';
import { findBestTimes } from '@/domain/forecast/planning';
import { METRIC_UNITS } from '@/domain/units/presets';

import { createForecastData } from '../../../../tests/support/forecastData';
import { createForecastFormat } from '../forecastFormat';
import { describeBestTime, describeOutlook } from './outlookDescriptions';

const SPOT = { lat: 32.77, lon: -79.89, timeZone: 'America/New_York' };

function parseLocalTime(time: string): number {
  return Date.parse(`2027-05-11T${time}:00-04:00`);
}

function buildDays(now: number, weather: Partial<Weather> = {}) {
  const data = createForecastData(now, {}, () => ({ pressureChangeMb: 0, ...weather }));
  return buildForecastWeek(SPOT, now, data).days;
}

test.each([
  ['06:00', /^Major window until 07:\d\d$/],
  ['09:00', /^Next good period: 17:\d\d$/],
  ['20:50', /^Next good: tomorrow 05:\d\d$/],
])('the outlook at %s matches %s', (time, expected) => {
  const now = parseLocalTime(time);
  const days = buildDays(now);
  const format = createForecastFormat({ ...SPOT, now, units: METRIC_UNITS, uses24HourClock: true });

  expect(describeOutlook({ days, day: days[0], now, isToday: true, format }, false)).toMatch(
    expected,
  );
});

describe('describeBestTime', () => {
  function describeMorningWindow(tideTime: string | null, weather?: Partial<Weather>) {
    const now = parseLocalTime('04:00');
    const days = buildDays(now, weather).slice(0, 1);
    const tides: TideExtreme[] =
      tideTime === null ? [] : [{ time: parseLocalTime(tideTime), heightM: 1, type: 'HIGH' }];
    return describeBestTime(findBestTimes(days, now)[0], days, tides);
  }

  test('names the light, tide and wind', () => {
    expect(describeMorningWindow('10:00')).toBe('Major window at sunrise, rising tide, light wind');
  });

  test('names a turn of the tide inside the window', () => {
    expect(describeMorningWindow('06:30')).toContain('high tide');
  });

  test('names falling pressure and rain', () => {
    expect(describeMorningWindow(null, { pressureChangeMb: -2, precipitationMm: 1 })).toBe(
      'Major window at sunrise, light wind, falling pressure, rain',
    );
  });
});
