import { getOwnerDatabase } from '@/database/database';
import { TABLES } from '@/database/schema';
import { setUnitChoice } from '@/stores/settingsStore';

import type { Services } from '../types';
import { clearAccountStorage } from './accountStorage';

/** Erases every row, file and setting that this phone holds for an account or the guest. */
export async function deleteOwnerData(
  { openDatabase, files }: Pick<Services, 'openDatabase' | 'files'>,
  ownerId: string,
): Promise<void> {
  const database = await getOwnerDatabase(openDatabase, ownerId);
  await database.write(async (transaction) => {
    for (const table of TABLES) await transaction.delete(table);
  }, 'sync');
  await files.deleteDirectory(ownerId);
  await clearAccountStorage(ownerId);
  setUnitChoice(ownerId, undefined);
}
