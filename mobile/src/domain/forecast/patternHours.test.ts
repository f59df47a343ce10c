import type { CatchPattern } from '../statistics/patterns';
import { HOUR_MS } from '../time/dateTime';
import { buildForecastWeek } from './forecast';
import { findPatternMatches } from './patternHours';

const SPOT = { lat: 32.77, lon: -79.89, timeZone: 'America/New_York' };
/** Sunrise is at 06:24. */
const [DAY] = buildForecastWeek(SPOT, Date.parse('2027-05-11T11:41:00Z'), undefined).days;

function createPattern(label: string, condition: CatchPattern['condition']): CatchPattern {
  return { label, condition } as CatchPattern;
}

test('joins the hours around sunrise into one range for a dawn pattern', () => {
  const patterns = [createPattern('Red drum at dawn', { twilight: 'dawn' })];

  expect(findPatternMatches(patterns, SPOT, DAY, [])).toEqual([
    {
      label: 'Red drum at dawn',
      ranges: [{ start: DAY.start + 5 * HOUR_MS, end: DAY.start + 7 * HOUR_MS }],
    },
  ]);
});

test('returns a range for each major window', () => {
  const patterns = [createPattern('Fish in a major window', { solunarWindow: 'major' })];

  expect(findPatternMatches(patterns, SPOT, DAY, [])[0].ranges).toHaveLength(2);
});

test('omits a tide pattern at a spot without tides', () => {
  const patterns = [createPattern('Fish on a rising tide', { tideState: 'rising' })];

  expect(findPatternMatches(patterns, SPOT, DAY, [])).toEqual([]);
});
