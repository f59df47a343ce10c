import { AppError } from '@/domain/errors';

import type { ExecuteSql } from './driver';
import { MIGRATIONS } from './migrations.generated';

/** Call it inside a transaction, so that a failed upgrade leaves the file as it was. */
export async function applyMigrations(executeSql: ExecuteSql): Promise<void> {
  const [[storedVersion]] = await executeSql('PRAGMA user_version');
  const version = Number(storedVersion);
  if (version === MIGRATIONS.length) return;
  if (version > MIGRATIONS.length) throw new AppError('database_too_new');
  for (const statement of MIGRATIONS.slice(version).flat()) await executeSql(statement);
  await executeSql(`PRAGMA user_version = ${MIGRATIONS.length}`);
}
