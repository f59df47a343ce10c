import { HOUR_MS } from '@/domain/time/dateTime';
import { METRIC_UNITS } from '@/domain/units/presets';

import { createForecastFormat } from './forecastFormat';

/** 07:45 in New York. */
const NOW = Date.parse('2027-05-11T11:45:00Z');

function createFormat(uses24HourClock: boolean) {
  return createForecastFormat({
    now: NOW,
    units: METRIC_UNITS,
    timeZone: 'America/New_York',
    uses24HourClock,
  });
}

test.each([
  [true, 2, '07:45–09:45'],
  [false, 2, '7:45–9:45 am'],
  [false, 5, '7:45 am–12:45 pm'],
])('with uses24HourClock %s, a range of %d hours reads %s', (uses24HourClock, hours, expected) => {
  const range = { start: NOW, end: NOW + hours * HOUR_MS };

  expect(createFormat(uses24HourClock).range(range)).toBe(expected);
});

test('dateTime adds the date by the spot’s calendar, not by UTC', () => {
  expect(createFormat(true).dateTime(Date.parse('2027-05-11T02:00:00Z'))).toBe('10 May, 22:00');
});
