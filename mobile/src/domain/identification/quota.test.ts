import { formatQuota, getRemainingCount, hasWindowEnded } from './quota';

const QUOTA = {
  used: 1,
  limit: 3,
  windowStart: '2027-05-01T00:00:00Z',
  windowEnd: '2027-06-01T00:00:00Z',
};

test('a free quota is counted by the month', () => {
  expect(formatQuota(QUOTA, false)).toBe('2 of 3 left this month');
});

test('a premium quota is counted by the period', () => {
  expect(formatQuota({ ...QUOTA, used: 7, limit: 25 }, true)).toBe('18 of 25 left this period');
});

test('the remaining count is never negative', () => {
  expect(getRemainingCount({ ...QUOTA, used: 4 })).toBe(0);
});

test('a window ends at windowEnd exactly', () => {
  const windowEnd = Date.parse(QUOTA.windowEnd);
  expect(hasWindowEnded(QUOTA, windowEnd - 1)).toBe(false);
  expect(hasWindowEnded(QUOTA, windowEnd)).toBe(true);
});
