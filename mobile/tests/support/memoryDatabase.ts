import { randomUUID } from 'node:crypto';

import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import { getOwnerDatabase } from '@/database/database';
import type { OpenDatabase, SqlValue } from '@/database/driver';
import type { WriteContext } from '@/database/writeContext';

/** Real SQLite in memory. A file keeps its content for as long as the returned opener lives. */
export function createMemoryDatabaseOpener(): OpenDatabase {
  const connections = new Map<string, SqlJsDatabase>();
  return async (fileName) => {
    const sqlJs = await initSqlJs();
    const connection = connections.get(fileName) ?? new sqlJs.Database();
    connections.set(fileName, connection);
    return async (sql, params) => (connection.exec(sql, params)[0]?.values ?? []) as SqlValue[][];
  };
}

/** An empty, migrated database with what the repositories need to write to it. */
export async function createMemoryWriteContext(
  clock: WriteContext['clock'],
): Promise<WriteContext> {
  return {
    database: await getOwnerDatabase(createMemoryDatabaseOpener(), 'guest'),
    clock,
    random: { createUuid: randomUUID, getRandomFraction: Math.random },
  };
}
