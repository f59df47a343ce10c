import fc from 'fast-check';

import { findTimeZone, getUtcOffsetMinutes, isKnownTimeZone } from './timeZones';

function getIntlOffsetMinutes(timeZone, epochMs) {
  const text = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' }).format(
    epochMs,
  );
  const [, sign = '+', hours = 0, minutes = 0] = /GMT(?:([+-])(\d\d):(\d\d))?/.exec(text);
  return Number(`${sign}${hours * 60 + Number(minutes)}`);
}

test.each([
  ['Denver', 39.74, -104.99, 'America/Denver'],
  ['Yuma', 32.725, -114.624, 'America/Phoenix'],
  ['Tornio', 65.848, 24.147, 'Europe/Helsinki'],
  ['Williston', 48.147, -103.618, 'America/Chicago'],
  ['Coolangatta', -28.169, 153.535, 'Australia/Brisbane'],
  ['100 km off Charleston', 32.2, -79.0, 'America/New_York'],
])('%s has its civil zone', (_name, lat, lon, expectedZone) => {
  expect(findTimeZone({ lat, lon })).toBe(expectedZone);
});

test('a nautical zone west of Greenwich is behind UTC', () => {
  expect(getUtcOffsetMinutes(findTimeZone({ lat: 5, lon: -135 }), 0)).toBe(-540);
});

test('the offset changes at the millisecond of the transition', () => {
  const transition = Date.parse('2026-03-29T01:00:00Z');

  expect(getUtcOffsetMinutes('Europe/Amsterdam', transition - 1)).toBe(60);
  expect(getUtcOffsetMinutes('Europe/Amsterdam', transition)).toBe(120);
});

test('daylight saving time still applies in 2039', () => {
  expect(getUtcOffsetMinutes('Australia/Adelaide', Date.parse('2039-12-20T00:00:00Z'))).toBe(630);
});

// The range ends before the year in which Node's own zone data may be older than the table.
test('offsets from 2000 to 2024 equal those of Intl', () => {
  const anyZone = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const anyInstant = fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2025, 0) });
  fc.assert(
    fc.property(anyZone, anyInstant, (timeZone, epochMs) => {
      expect(getUtcOffsetMinutes(timeZone, epochMs)).toBe(getIntlOffsetMinutes(timeZone, epochMs));
    }),
    { numRuns: 1000 },
  );
});

test('the table has the zone of every whole degree', () => {
  const zones = new Set<string>();
  for (let lat = -90; lat <= 90; lat += 1) {
    for (let lon = -180; lon <= 180; lon += 1) zones.add(findTimeZone({ lat, lon }));
  }

  expect([...zones].filter((zone) => !isKnownTimeZone(zone))).toEqual([]);
});

test.each(['Mars/Olympus', 'constructor'])('the unknown zone %s is an error', (timeZone) => {
  expect(() => getUtcOffsetMinutes(timeZone, 0)).toThrow(timeZone);
});
