import { createAnnotatedCatches } from '../../../tests/support/annotatedCatches';
import type { Spot } from '../geo/spots';
import { buildLogItems, listSpots } from './logDays';

function createRecords(overrideList: Parameters<typeof createAnnotatedCatches>[0]) {
  return createAnnotatedCatches(overrideList).map(({ record }) => record);
}

test('a day starts at midnight on the spot’s clock', () => {
  const records = createRecords(
    ['11T07:00', '11T00:00', '10T23:59'].map((time) => ({
      caughtAt: Date.parse(`2027-05-${time}:00-04:00`),
    })),
  );

  expect(buildLogItems(records).map(({ type }) => type)).toEqual([
    'day',
    'catch',
    'catch',
    'day',
    'catch',
  ]);
});

test('catches from two zones that interleave give one header for each day', () => {
  const records = createRecords([
    { caughtAt: Date.parse('2027-05-10T22:00:00Z') },
    { caughtAt: Date.parse('2027-05-10T21:00:00Z'), timeZone: 'Australia/Sydney' },
    { caughtAt: Date.parse('2027-05-10T20:00:00Z') },
  ]);

  expect(buildLogItems(records).filter(({ type }) => type === 'day')).toMatchObject([
    { catches: [records[1]] },
    { catches: [records[0], records[2]] },
  ]);
});

test('a day’s spots are ordered by their count of catches', () => {
  const records = createRecords([{ lat: 1 }, { lat: 2 }, { lat: 2 }]);
  const findSpot = ({ lat }): Spot => ({ key: `${lat}`, kind: 'waypoint', name: `Spot ${lat}` });

  expect(listSpots(records, findSpot).map(({ name }) => name)).toEqual(['Spot 2', 'Spot 1']);
});
