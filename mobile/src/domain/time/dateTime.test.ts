import fc from 'fast-check';

import { formatTime, getStartOfDay, HOUR_MS, MINUTE_MS, toEpochMs, toLocalTime } from './dateTime';

const AMSTERDAM = 'Europe/Amsterdam';

test('a wall-clock time survives the round trip through its instant', () => {
  const minutes = fc.integer({
    min: Date.UTC(2020, 0) / MINUTE_MS,
    max: Date.UTC(2035, 0) / MINUTE_MS,
  });
  const zones = fc.constantFrom(AMSTERDAM, 'America/St_Johns', 'Australia/Lord_Howe', 'Etc/GMT+10');
  fc.assert(
    fc.property(minutes, zones, (minute, zone) => {
      const local = toLocalTime(minute * MINUTE_MS, zone);

      expect(toLocalTime(toEpochMs(local, zone), zone)).toEqual(local);
    }),
  );
});

test.each([
  ['2026-03-29T12:00Z', 23],
  ['2026-10-25T12:00Z', 25],
])('the day of %s in Amsterdam has %d hours', (instant, hourCount) => {
  const epochMs = Date.parse(instant);

  expect(getStartOfDay(epochMs, AMSTERDAM, 1) - getStartOfDay(epochMs, AMSTERDAM)).toBe(
    hourCount * HOUR_MS,
  );
});

test('a day whose midnight is skipped starts at 01:00', () => {
  const start = getStartOfDay(Date.parse('2026-09-06T18:00Z'), 'America/Santiago');

  expect(toLocalTime(start, 'America/Santiago')).toMatchObject({ day: 6, hour: 1 });
});

test.each([
  [0, '12:05 am'],
  [12, '12:05 pm'],
  [19, '7:05 pm'],
])('hour %d reads %s on a 12-hour clock', (hour, expected) => {
  expect(formatTime({ hour, minute: 5 }, false)).toBe(expected);
});
