import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { ExecuteSql, OpenDatabase } from './driver';
import { applyMigrations } from './migrations';

export type Queries = SqliteRemoteDatabase;

/** `sync` marks the sync engine's own writes, which must not trigger another push. */
type ChangeOrigin = 'local' | 'sync';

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
  /** Returns the unsubscriber. */
  subscribe(listener: (origin: ChangeOrigin) => void): () => void;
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

async function createDatabase(executeSql: ExecuteSql): Promise<Database> {
  await executeSql('PRAGMA foreign_keys = ON');
  // Overwrites deleted rows, so that a deleted spot cannot be recovered from the file.
  await executeSql('PRAGMA secure_delete = ON');
  await runInTransaction(executeSql, () => applyMigrations(executeSql));

  const queries = drizzle(async (sql, params, method) => {
    const rows = await executeSql(sql, params);
    return { rows: method === 'get' ? rows[0] : rows };
  });
  const listeners = new Set<(origin: ChangeOrigin) => void>();
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(run: () => PromiseLike<Result>): Promise<Result> {
    const result = queueTail.then(run);
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    read: (run) => enqueueTask(() => run(queries)),
    async write(run, origin = 'local') {
      const result = await enqueueTask(() => runInTransaction(executeSql, () => run(queries)));
      listeners.forEach((listener) => listener(origin));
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
