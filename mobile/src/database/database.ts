import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { ExecuteSql, OpenDatabase } from './driver';
import { applyMigrations } from './migrations';

export type Queries = SqliteRemoteDatabase & { executeSql: ExecuteSql };

/**
 * `sync` marks the sync engine's own writes, which must not trigger another push. A `silent` write
 * changes nothing that a screen shows, and reaches no listener.
 */
type ChangeOrigin = 'local' | 'sync' | 'silent';

export interface DatabaseChange {
  origin: ChangeOrigin;
  tableNames: ReadonlySet<string>;
}

const WRITTEN_TABLE_PATTERN = /^\s*(?:insert(?: or \w+)? into|update|delete from) "?(\w+)/i;

/**
 * One connection serves all callers, so reads and writes run one at a time, in order. A callback
 * must use the `queries` that it is given: awaiting `read` or `write` inside it deadlocks.
 */
export interface Database {
  read<Result>(run: (queries: Queries) => PromiseLike<Result>): Promise<Result>;
  /** Runs in a transaction, and notifies the listeners after the commit. */
  write<Result>(
    run: (transaction: Queries) => PromiseLike<Result>,
    origin?: ChangeOrigin,
  ): Promise<Result>;
  /** Returns the function that unsubscribes. A cascading deletion names only its parent table. */
  subscribe(listener: (change: DatabaseChange) => void): () => void;
}

async function runInTransaction<Result>(
  executeSql: ExecuteSql,
  run: () => PromiseLike<Result>,
): Promise<Result> {
  await executeSql('BEGIN IMMEDIATE');
  try {
    const result = await run();
    await executeSql('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk; ROLLBACK then fails.
    await executeSql('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

function createQueries(executeSql: ExecuteSql): Queries {
  const queries = drizzle(async (sql, params, method) => {
    const rows = await executeSql(sql, params);
    return { rows: method === 'get' ? rows[0] : rows };
  });
  return Object.assign(queries, { executeSql });
}

async function createDatabase(executeSql: ExecuteSql): Promise<Database> {
  await executeSql('PRAGMA foreign_keys = ON');
  // Overwrites deleted rows, so that a deleted spot cannot be recovered from the file.
  await executeSql('PRAGMA secure_delete = ON');
  await runInTransaction(executeSql, () => applyMigrations(executeSql));

  const readQueries = createQueries(executeSql);
  const listeners = new Set<(change: DatabaseChange) => void>();
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(run: () => PromiseLike<Result>): Promise<Result> {
    const result = queueTail.then(run);
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    read: (run) => enqueueTask(() => run(readQueries)),
    async write(run, origin = 'local') {
      const tableNames = new Set<string>();
      const transaction = createQueries((sql, params) => {
        const tableName = WRITTEN_TABLE_PATTERN.exec(sql)?.[1];
        if (tableName !== undefined) tableNames.add(tableName);
        return executeSql(sql, params);
      });
      const result = await enqueueTask(() => runInTransaction(executeSql, () => run(transaction)));
      if (origin !== 'silent') listeners.forEach((listener) => listener({ origin, tableNames }));
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

const databasesByOpener = new WeakMap<OpenDatabase, Map<string, Promise<Database>>>();

/** The migrated database of an account or the guest. Each file is opened once per process. */
export function getOwnerDatabase(openDatabase: OpenDatabase, ownerId: string): Promise<Database> {
  const databases = databasesByOpener.get(openDatabase) ?? new Map<string, Promise<Database>>();
  databasesByOpener.set(openDatabase, databases);
  let database = databases.get(ownerId);
  if (!database) {
    database = openDatabase(`creel-${ownerId}.db`).then(createDatabase);
    databases.set(ownerId, database);
    database.catch(() => databases.delete(ownerId));
  }
  return database;
}
