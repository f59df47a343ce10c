import { HOUR_MS } from '@/domain/time/dateTime';
import { IMPERIAL_UNITS, METRIC_UNITS } from '@/domain/units/presets';

import { createForecastFormat } from './forecastFormat';

/** 07:45 on a Tuesday in New York. */
const NOW = Date.parse('2027-05-11T11:45:00Z');
const TODAY = { start: Date.parse('2027-05-11T04:00Z'), end: Date.parse('2027-05-12T04:00Z') };

function createFormat({ uses24HourClock = true, units = METRIC_UNITS } = {}) {
  return createForecastFormat({ now: NOW, units, timeZone: 'America/New_York', uses24HourClock });
}

test.each([
  [true, 2, '07:45–09:45'],
  [false, 2, '7:45–9:45 am'],
  [false, 5, '7:45 am–12:45 pm'],
])('with uses24HourClock %s, a range of %d hours is %s', (uses24HourClock, hours, expected) => {
  const range = { start: NOW, end: NOW + hours * HOUR_MS };

  expect(createFormat({ uses24HourClock }).formatRange(range)).toBe(expected);
});

test.each([
  [-0.75, 'until 01:15'],
  [6, '06:00–08:00'],
  [23.25, '23:15–01:15 Wed'],
])('formatRangeInDay of a window from hour %d is %s', (startHour, expected) => {
  const start = TODAY.start + startHour * HOUR_MS;

  expect(createFormat().formatRangeInDay({ start, end: start + 2 * HOUR_MS }, TODAY)).toBe(
    expected,
  );
});

test('formatDateTime uses the date in the spot’s time zone', () => {
  expect(createFormat().formatDateTime(Date.parse('2027-05-11T02:00:00Z'))).toBe('10 May, 22:00');
});

test.each([
  [0, '0.00 in'],
  [0.1, '<0.01 in'],
  [6.2, '0.24 in'],
])('formatRain of %d mm in inches is %s', (rainMm, expected) => {
  expect(createFormat({ units: IMPERIAL_UNITS }).formatRain(rainMm)).toBe(expected);
});
