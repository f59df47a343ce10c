import { describeDuration, formatDuration } from './duration';

test.each([
  [7, '0:07'],
  [725, '12:05'],
  [3725, '1:02:05'],
])('formatDuration(%i) is %s', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

test.each([
  [65, '1 minute 5 seconds'],
  [7200, '2 hours'],
])('describeDuration(%i) is %s', (durationS, expected) => {
  expect(describeDuration(durationS)).toBe(expected);
});
