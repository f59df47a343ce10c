import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Queries } from './database';
import type { SqlValue } from './driver';

/** Keeps a statement for the widest table below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 500;

export function splitIntoBatches<Item>(items: Item[], size = ROWS_PER_STATEMENT): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/**
 * Inserts `rows`, and overwrites every column of those that exist. It builds the SQL itself,
 * because drizzle's builder allocates several objects for each value, which is slow without a JIT.
 */
export async function upsertRows<Table extends SQLiteTable>(
  transaction: Queries,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const names = columns.map(([, column]) => column.name);
  const placeholders = `(${names.map(() => '?').join(', ')})`;
  const assignments = names.map((name) => `${name} = excluded.${name}`).join(', ');

  for (const batch of splitIntoBatches<Record<string, unknown>>(rows)) {
    const params: SqlValue[] = [];
    for (const row of batch) {
      for (const [key, column] of columns) {
        const value = row[key] ?? column.default ?? null;
        params.push(value === null ? null : (column.mapToDriverValue(value) as SqlValue));
      }
    }
    await transaction.executeSql(
      `INSERT INTO ${getTableName(table)} (${names.join(', ')})
      VALUES ${batch.map(() => placeholders).join(', ')}
      ON CONFLICT DO UPDATE SET ${assignments}`,
      params,
    );
  }
}
