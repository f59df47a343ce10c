import { openDatabaseAsync } from 'expo-sqlite';

import { openDeviceDatabase } from './deviceDriver';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

function mockStatement() {
  const statement = {
    executeForRawResultAsync: jest.fn(async () => ({ getAllAsync: async () => [['pike', 42]] })),
    finalizeAsync: jest.fn(),
  };
  jest.mocked(openDatabaseAsync).mockResolvedValue({ prepareAsync: async () => statement });
  return statement;
}

test('a statement binds its parameters and resolves to raw rows', async () => {
  const statement = mockStatement();
  const executeSql = await openDeviceDatabase('test.db');

  expect(await executeSql('SELECT ?, ?', ['pike', 42])).toEqual([['pike', 42]]);
  expect(statement.executeForRawResultAsync).toHaveBeenCalledWith(['pike', 42]);
});

test('a failed statement is finalized', async () => {
  const statement = mockStatement();
  statement.executeForRawResultAsync.mockRejectedValue(new Error('database or disk is full'));
  const executeSql = await openDeviceDatabase('test.db');

  await expect(executeSql('COMMIT')).rejects.toThrow('disk is full');

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});
