import type { Tombstone } from '@/sync/changes';

import type { Queries } from './database';
import { tombstones } from './schema';

/** Written for unsent rows too: the server may hold a row whose acknowledgement was lost. */
export async function saveTombstone(transaction: Queries, deletion: Tombstone): Promise<void> {
  const tombstone = { ...deletion, syncState: 'local', rejectionCode: null } as const;
  await transaction
    .insert(tombstones)
    .values(tombstone)
    .onConflictDoUpdate({ target: [tombstones.recordType, tombstones.id], set: tombstone });
}
