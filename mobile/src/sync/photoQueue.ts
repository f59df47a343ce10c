import { and, desc, eq, inArray, isNull, sql } from 'drizzle-orm';

import type { Database, Queries } from '@/database/database';
import { catches } from '@/database/schema';

/** The condition of the partial index `catches_with_unsent_photo`. */
export const HAS_UNSENT_PHOTO = sql`${catches.photoKey} IS NOT ${catches.uploadedPhotoKey} AND ${catches.photoKey} IS NOT NULL`;

export interface UnsentPhoto {
  catchId: string;
  photoKey: string;
}

/** The newest catch's first. A refused catch keeps its photo until it is accepted. */
export async function getNextUnsentPhoto(database: Database): Promise<UnsentPhoto | undefined> {
  const [photo] = await database.read((queries) =>
    queries
      .select({ catchId: catches.id, photoKey: sql<string>`${catches.photoKey}` })
      .from(catches)
      .where(and(HAS_UNSENT_PHOTO, isNull(catches.rejectionCode)))
      .orderBy(desc(catches.caughtAt))
      .limit(1),
  );
  return photo;
}

/**
 * Does nothing if the catch has got another photo meanwhile. A rejection is not stored on a catch
 * with an unsent edit, which it would hold back; the photo is tried again after that edit.
 */
export async function markPhotoSent(
  database: Database,
  { catchId, photoKey }: UnsentPhoto,
  rejectionCode: string | null,
): Promise<void> {
  const hasPhoto = and(eq(catches.id, catchId), eq(catches.photoKey, photoKey));
  await database.write(
    (transaction) =>
      rejectionCode === null
        ? transaction.update(catches).set({ uploadedPhotoKey: photoKey }).where(hasPhoto)
        : transaction
            .update(catches)
            .set({ rejectionCode })
            .where(and(hasPhoto, eq(catches.syncState, 'synced'))),
    'sync',
  );
}

export async function markPhotosMissing(transaction: Queries, catchIds: string[]): Promise<void> {
  if (catchIds.length === 0) return;
  await transaction
    .update(catches)
    .set({ uploadedPhotoKey: null })
    .where(inArray(catches.id, catchIds));
}
