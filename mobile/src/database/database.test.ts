import { getTableConfig } from 'drizzle-orm/sqlite-core';

import { createCatchFields } from '../../tests/support/catchFields';
import {
  createMemoryDatabaseOpener,
  createMemoryWriteContext,
} from '../../tests/support/memoryDatabase';
import { countCatches } from './catchQueries';
import { createCatch } from './catchWrites';
import { getOwnerDatabase } from './database';
import { MIGRATIONS } from './migrations.generated';
import { catches, TABLES } from './schema';

const clock = { now: () => 1000 };

test('the migrations create the columns that the schema declares', async () => {
  const openDatabase = createMemoryDatabaseOpener();
  await getOwnerDatabase(openDatabase, 'guest');
  const executeSql = await openDatabase('creel-guest.db');

  for (const { name, columns } of TABLES.map(getTableConfig)) {
    expect(
      await executeSql('SELECT name, lower(type), "notnull" FROM pragma_table_info(?)', [name]),
    ).toEqual(
      expect.arrayContaining(
        columns.map((column) => [column.name, column.getSQLType(), Number(column.notNull)]),
      ),
    );
  }
});

test('a file keeps its rows when it is opened again', async () => {
  const openDatabase = createMemoryDatabaseOpener();
  const database = await getOwnerDatabase(openDatabase, 'guest');
  await createCatch({ ...(await createMemoryWriteContext(clock)), database }, createCatchFields());

  const reopened = await getOwnerDatabase((fileName) => openDatabase(fileName), 'guest');

  expect(await countCatches(reopened)).toBe(1);
});

test('a file from a newer release is refused', async () => {
  const openDatabase = createMemoryDatabaseOpener();
  const executeSql = await openDatabase('creel-guest.db');
  await executeSql(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);

  await expect(getOwnerDatabase(openDatabase, 'guest')).rejects.toThrow('database_too_new');
});

test('a failed write is rolled back and does not affect a concurrent write', async () => {
  const context = await createMemoryWriteContext(clock);
  await createCatch(context, createCatchFields());

  await Promise.allSettled([
    context.database.write(async (transaction) => {
      await transaction.delete(catches);
      throw new Error('Simulated failure.');
    }),
    createCatch(context, createCatchFields()),
  ]);

  expect(await countCatches(context.database)).toBe(2);
});

test('listeners receive the origin and the tables of each committed write', async () => {
  const context = await createMemoryWriteContext(clock);
  const listener = jest.fn();
  context.database.subscribe(listener);

  await createCatch(context, createCatchFields());
  await context.database.write((transaction) => transaction.delete(catches), 'sync');

  expect(listener.mock.calls).toEqual([
    [{ origin: 'local', tableNames: new Set(['tombstones', 'catches', 'snapshots']) }],
    [{ origin: 'sync', tableNames: new Set(['catches']) }],
  ]);
});
