import { type Query, useQueryClient } from '@tanstack/react-query';
import { getTableName, type Table } from 'drizzle-orm';
import { createContext, type ReactNode, use, useEffect, useMemo, useState } from 'react';

import { type Database, getOwnerDatabase } from '@/database/database';
import { SYNC_TABLES, TABLES } from '@/database/schema';
import type { WriteContext } from '@/database/writeContext';
import { useOwnerId } from '@/stores/sessionStore';

import { useServices } from '../useServices';

/** A query under this key is read again after a write to one of its `meta.tables`. */
export const DATABASE_QUERY_KEY = ['database'] as const;

const DEFAULT_TABLES = TABLES.filter((table) => !SYNC_TABLES.includes(table));

function readsAnyTable(query: Query, tableNames: ReadonlySet<string>): boolean {
  const tables = (query.meta?.tables as Table[] | undefined) ?? DEFAULT_TABLES;
  return tables.some((table) => tableNames.has(getTableName(table)));
}

const DatabaseContext = createContext<Database | null>(null);

/** Renders `children` once the owner's database is open; a failure goes to the error boundary. */
export function DatabaseProvider({ children }: { children: ReactNode }) {
  const { openDatabase } = useServices();
  const ownerId = useOwnerId();
  const queryClient = useQueryClient();
  const [{ database, error }, setState] = useState<{ database?: Database; error?: unknown }>({});

  useEffect(() => {
    getOwnerDatabase(openDatabase, ownerId).then(
      (opened) => setState({ database: opened }),
      (cause: unknown) => setState({ error: cause }),
    );
  }, [openDatabase, ownerId]);

  useEffect(
    () =>
      database?.subscribe(({ tableNames }) => {
        const filters = {
          queryKey: DATABASE_QUERY_KEY,
          predicate: (query: Query) => readsAnyTable(query, tableNames),
        };
        // Invalidation alone does not restart a query that is still on its first read.
        void queryClient.cancelQueries(filters);
        void queryClient.invalidateQueries(filters);
      }),
    [database, queryClient],
  );

  if (error) throw error;
  return database ? <DatabaseContext value={database}>{children}</DatabaseContext> : null;
}

export function useDatabase(): Database {
  const database = use(DatabaseContext);
  if (!database) throw new Error('useDatabase must be called inside DatabaseProvider.');
  return database;
}

export function useWriteContext(): WriteContext {
  const database = useDatabase();
  const { clock, random } = useServices();
  return useMemo(() => ({ database, clock, random }), [database, clock, random]);
}
