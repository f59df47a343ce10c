import fc from 'fast-check';

import type { CatchFields } from '@/domain/catch/catch';
import { findPersonalBests } from '@/domain/statistics/personalBests';
import { DAY_MS, HOUR_MS } from '@/domain/time/dateTime';

import { createCatchFields } from '../../tests/support/catchFields';
import { createMemoryWriteContext } from '../../tests/support/memoryDatabase';
import { listPersonalBests, listRecentBaits, listRecentSpecies } from './catchQueries';
import { createCatch } from './catchWrites';
import { getLogPage, MIN_LOG_PAGE_SIZE } from './logQueries';

async function arrangeLog(overrideList: Partial<CatchFields>[]) {
  const context = await createMemoryWriteContext({ now: () => 0 });
  const records = await Promise.all(
    overrideList.map((overrides) => createCatch(context, createCatchFields(overrides))),
  );
  return { database: context.database, records };
}

describe('getLogPage', () => {
  const NOON = Date.parse('2027-05-11T12:00:00-04:00');

  test('a page ends with the whole of its last day', async () => {
    const { database } = await arrangeLog([
      ...Array(MIN_LOG_PAGE_SIZE + 5).fill({ caughtAt: NOON }),
      { caughtAt: NOON - DAY_MS },
    ]);

    expect((await getLogPage(database, null)).catches).toHaveLength(MIN_LOG_PAGE_SIZE + 5);
  });

  test('the pages return every catch once, newest first, across zones', async () => {
    const { database, records } = await arrangeLog(
      Array.from({ length: 100 }, (_, index) => ({
        caughtAt: NOON - 5 * HOUR_MS * index,
        ...(index % 3 === 0 && { lat: -33.85, lon: 151.21 }),
      })),
    );

    const pages = [await getLogPage(database, null)];
    while (pages.at(-1)!.nextCursor !== null) {
      pages.push(await getLogPage(database, pages.at(-1)!.nextCursor));
    }

    expect(pages.flatMap((page) => page.catches.map(({ id }) => id))).toEqual(
      records.map(({ id }) => id),
    );
  });
});

test('listPersonalBests agrees with the rule applied to every row', async () => {
  const logs = fc.array(
    fc.record({
      speciesId: fc.constantFrom('a', 'b'),
      speciesText: fc.constantFrom(null, 'Other name'),
      lengthCm: fc.constantFrom(null, 0, 30, 60, 120),
      weightKg: fc.constantFrom(null, 0, 0.0004, 0.2, 5),
    }),
  );
  await fc.assert(
    fc.asyncProperty(logs, async (rows) => {
      const { database, records } = await arrangeLog(
        rows.map((row, index) => ({ ...row, caughtAt: index })),
      );

      expect((await listPersonalBests(database)).map(({ id }) => id)).toEqual(
        findPersonalBests(records).map(({ id }) => id),
      );
    }),
    { numRuns: 30 },
  );
});

test('recent species are listed once each, newest first, without unidentified fish', async () => {
  const { database } = await arrangeLog(
    ['a', 'b', 'a', null].map((speciesId, caughtAt) => ({ speciesId, caughtAt })),
  );

  expect((await listRecentSpecies(database, 6)).map(({ speciesId }) => speciesId)).toEqual([
    'a',
    'b',
  ]);
});

test('recent baits are listed once each, newest first', async () => {
  const { database } = await arrangeLog(
    ['cut bait', 'Jig', null, 'Cut Bait'].map((bait, caughtAt) => ({ bait, caughtAt })),
  );
  expect(await listRecentBaits(database)).toEqual(['Cut Bait', 'Jig']);
});
