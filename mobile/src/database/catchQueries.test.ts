import fc from 'fast-check';

import type { CatchFields } from '@/domain/catch/catch';
import { findPersonalBests } from '@/domain/statistics/personalBests';

import { createCatchFields } from '../../tests/support/catchFields';
import { createMemoryWriteContext } from '../../tests/support/memoryDatabase';
import { getLargestCatch, listPersonalBests, listRecentBaits } from './catchQueries';
import { createCatch } from './catchWrites';
import { getLogPage, LOG_PAGE_SIZE } from './logPages';
import { getSpeciesCatches } from './speciesCatches';

async function arrangeLog(overrideList: Partial<CatchFields>[]) {
  const context = await createMemoryWriteContext({ now: () => 0 });
  const records = await Promise.all(
    overrideList.map((overrides) => createCatch(context, createCatchFields(overrides))),
  );
  return { database: context.database, records };
}

describe('getLogPage', () => {
  test('pages return every catch once, also when their times are equal', async () => {
    const { database, records } = await arrangeLog(Array(LOG_PAGE_SIZE + 5).fill({}));
    const first = await getLogPage(database, '', null);
    const second = await getLogPage(database, '', first.nextCursor);
    expect([...first.catches, ...second.catches].map(({ id }) => id).sort()).toEqual(
      records.map(({ id }) => id).sort(),
    );
    expect(second.nextCursor).toBeNull();
  });

  test('a month’s count includes later pages and follows each catch’s zone', async () => {
    const { database } = await arrangeLog([
      ...Array(LOG_PAGE_SIZE).fill({}),
      { caughtAt: Date.parse('2027-05-01T00:30:00+10:00'), lat: -33.85, lon: 151.21 },
      { caughtAt: Date.parse('2027-04-30T23:30:00-04:00') },
    ]);
    const { monthCounts } = await getLogPage(database, '', null);
    expect(monthCounts).toEqual({ [2027 * 12 + 4]: LOG_PAGE_SIZE + 1 });
  });

  test.each([
    ['  RED drum ', [0]],
    ['sciaenops', [0]],
    ['redfish', [0]],
    ['bass', [1]],
    ['worm', [1, 2]],
    ['bass worm', [1]],
    ['oring', [2]],
    ['ÖRING', [2]],
    ['%', [2]],
    ["'; DROP TABLE catches; --", []],
  ])('the query "%s" finds the catches at %j', async (query, expectedIndexes) => {
    const { database, records } = await arrangeLog([
      { caughtAt: 3, bait: 'Shrimp' },
      { caughtAt: 2, speciesId: 'micropterus-nigricans', bait: 'Worm' },
      { caughtAt: 1, speciesId: null, speciesText: 'Öring', bait: '100% worm' },
    ]);
    const { catches } = await getLogPage(database, query, null);
    expect(catches).toEqual(expectedIndexes.map((index) => records[index]));
  });
});

describe('personal bests', () => {
  test.each([
    ['the heaviest beats the longest', [{ lengthCm: 90 }, { lengthCm: 40, weightKg: 1 }], [1]],
    ['without weights the longest wins', [{ lengthCm: 40, weightKg: 0 }, { lengthCm: 50 }], [1]],
    ['blank and zero do not count', [{}, { lengthCm: 0, weightKg: 0 }], []],
    ['a tie goes to the earlier', [2, 1].map((caughtAt) => ({ caughtAt, lengthCm: 40 })), [1]],
    [
      'spellings of a typed species compete',
      [
        { speciesId: null, speciesText: 'Sea Bream', lengthCm: 30 },
        { speciesId: null, speciesText: 'seabream', lengthCm: 20 },
      ],
      [0],
    ],
    ['an unidentified fish holds none', [{ speciesId: null, speciesText: null, lengthCm: 30 }], []],
  ])('%s', async (_title, overrideList, expectedIndexes) => {
    const { database, records } = await arrangeLog(overrideList);
    expect(await listPersonalBests(database)).toEqual(expectedIndexes.map((i) => records[i]));
  });

  test('the indexed query agrees with the rule applied to every row', async () => {
    const sizes = fc.option(fc.integer({ min: 0, max: 3 }));
    const logs = fc.array(
      fc.record({ speciesId: fc.constantFrom('a', 'b'), lengthCm: sizes, weightKg: sizes }),
    );
    await fc.assert(
      fc.asyncProperty(logs, async (rows) => {
        const { database, records } = await arrangeLog(
          rows.map((row, index) => ({ ...row, caughtAt: index })),
        );
        expect(await listPersonalBests(database)).toEqual(findPersonalBests(records));
      }),
      { numRuns: 20 },
    );
  });
});

test('the largest catch may be an unidentified fish', async () => {
  const { database, records } = await arrangeLog([
    { weightKg: 1 },
    { speciesId: null, speciesText: null, weightKg: 2 },
  ]);
  expect(await getLargestCatch(database)).toEqual(records[1]);
});

test('recent baits are listed once each, newest first', async () => {
  const { database } = await arrangeLog(
    ['cut bait', 'Jig', null, 'Cut Bait'].map((bait, caughtAt) => ({ bait, caughtAt })),
  );
  expect(await listRecentBaits(database)).toEqual(['Cut Bait', 'Jig']);
});

test('a length of zero is not the best of its species', async () => {
  const { database, records } = await arrangeLog([{ lengthCm: 0 }]);
  expect(await getSpeciesCatches(database, records[0].speciesId)).toMatchObject({
    totalCount: 1,
    bestLengthCm: null,
  });
});
