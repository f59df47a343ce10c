import type { Services } from '@/services/types';

import { getOwnerDatabase } from './database';
import { TABLES } from './schema';

/** Erases every row and file that this phone holds for an account or the guest. */
export async function deleteOwnerData(
  { openDatabase, files }: Pick<Services, 'openDatabase' | 'files'>,
  ownerId: string,
): Promise<void> {
  const database = await getOwnerDatabase(openDatabase, ownerId);
  await database.write(async (transaction) => {
    for (const table of TABLES) await transaction.delete(table);
  }, 'sync');
  await files.deleteDirectory(ownerId);
}
