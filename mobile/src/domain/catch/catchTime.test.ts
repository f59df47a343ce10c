import { formatCatchTime, getMonthIndex, resolveTimeInput, toTimeInput } from './catchTime';

const CALIFORNIA = 'America/Los_Angeles';
const NOW = Date.parse('2026-11-20T20:00:00Z');

beforeEach(() => jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(8 * 60));
afterEach(() => jest.restoreAllMocks());

test('a Sydney catch viewed in California shows Sydney’s clock with its zone', () => {
  const time = { caughtAt: Date.parse('2026-11-11T17:21:00+11:00'), timeZone: 'Australia/Sydney' };
  expect(formatCatchTime(time, NOW, true)).toBe('Wed 11 Nov, 17:21 UTC+11');
});

test.each([
  ['2026-11-20T00:00', 'Today, 00:00'],
  ['2026-11-19T23:59', 'Yesterday, 23:59'],
  ['2026-11-18T06:55', 'Wed 18 Nov, 06:55'],
  ['2025-12-18T06:55', '18 Dec 2025, 06:55'],
])('a local catch at %s reads "%s"', (localTime, expected) => {
  const time = { caughtAt: Date.parse(`${localTime}:00-08:00`), timeZone: CALIFORNIA };
  expect(formatCatchTime(time, NOW, true)).toBe(expected);
});

test('an evening catch on 31 May in Denver belongs to May, though it is June in UTC', () => {
  const time = { caughtAt: Date.parse('2027-05-31T18:55:00-06:00'), timeZone: 'America/Denver' };
  expect(getMonthIndex(time)).toBe(2027 * 12 + 4);
});

test('a photo time with an offset is the same instant at any spot', () => {
  const time = toTimeInput({ localTime: '2026-11-20T11:14:00', utcOffsetMinutes: -480 });
  expect(resolveTimeInput(time, 'Australia/Sydney', NOW)).toBe(Date.parse('2026-11-20T19:14:00Z'));
});

test('a photo time without an offset is read on the spot’s clock', () => {
  const time = toTimeInput({ localTime: '2026-11-20T11:14:00', utcOffsetMinutes: null });
  expect(resolveTimeInput(time, 'Australia/Sydney', NOW)).toBe(Date.parse('2026-11-20T00:14:00Z'));
});
