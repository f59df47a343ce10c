import { openDatabaseAsync } from 'expo-sqlite';

import type { OpenDatabase, SqlValue } from '@/database/driver';

export const openDeviceDatabase: OpenDatabase = async (fileName) => {
  const connection = await openDatabaseAsync(fileName);
  return async (sql, params = []) => {
    const statement = await connection.prepareAsync(sql);
    try {
      const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
      return await result.getAllAsync();
    } finally {
      await statement.finalizeAsync();
    }
  };
};
