import type { Queries } from './database';
import { tombstones } from './schema';

/** Written for unsent rows too: the server may hold a row whose acknowledgement was lost. */
export async function saveTombstone(
  transaction: Queries,
  tombstone: typeof tombstones.$inferInsert,
): Promise<void> {
  await transaction
    .insert(tombstones)
    .values(tombstone)
    .onConflictDoUpdate({ target: [tombstones.recordType, tombstones.id], set: tombstone });
}
