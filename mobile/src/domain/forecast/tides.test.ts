import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/dateTime';
import type { RangePeak, TideExtreme } from './forecastData';
import { findNextTides, findRangePhase } from './tides';

test('findNextTides returns two consecutive highs in order', () => {
  const tides = (['LOW', 'HIGH', 'HIGH', 'LOW'] as const).map((type, index): TideExtreme => ({
    type,
    time: index * HOUR_MS,
    heightM: 1,
  }));

  expect(findNextTides(tides, MINUTE_MS)).toEqual([tides[1], tides[2]]);
});

test.each([
  [1, 'spring'],
  [2, 'towardNeap'],
  [6, 'neap'],
  [9, 'towardSpring'],
  [17, undefined],
])('%d days after a spring peak, findRangePhase returns %s', (dayCount, expected) => {
  const peaks: RangePeak[] = [
    { time: 0, type: 'SPRING' },
    { time: 7.4 * DAY_MS, type: 'NEAP' },
    { time: 14.8 * DAY_MS, type: 'SPRING' },
  ];

  expect(findRangePhase(peaks, dayCount * DAY_MS)).toBe(expected);
});
