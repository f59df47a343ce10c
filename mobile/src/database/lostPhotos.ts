import { and, eq, gt, isNull, ne, or } from 'drizzle-orm';

import type { Catch } from '@/domain/catch/catch';

import type { Database } from './database';
import { catches, lostPhotos, tombstones } from './schema';

/** A photo that lost a sync conflict, and that the angler can still recover. */
export interface LostPhoto {
  photoKey: string;
  expiresAt: number;
  isDismissed: boolean;
  /** Null if the catch has been deleted. */
  record: Catch | null;
}

/** Omits what this phone has recovered, or deleted with its catch, but has not synced yet. */
export function listLostPhotos(database: Database, now: number): Promise<LostPhoto[]> {
  const { photoKey, expiresAt, isDismissed } = lostPhotos;
  return database.read((queries) =>
    queries
      .select({ photoKey, expiresAt, isDismissed, record: catches })
      .from(lostPhotos)
      .leftJoin(catches, eq(catches.id, lostPhotos.catchId))
      .leftJoin(
        tombstones,
        and(
          eq(tombstones.recordType, 'catch'),
          eq(tombstones.id, lostPhotos.catchId),
          ne(tombstones.syncState, 'synced'),
        ),
      )
      .where(
        and(
          gt(expiresAt, now),
          isNull(tombstones.id),
          or(isNull(catches.photoKey), ne(catches.photoKey, photoKey)),
        ),
      )
      .orderBy(expiresAt),
  );
}

export async function dismissLostPhoto(database: Database, photoKey: string): Promise<void> {
  await database.write(
    (transaction) =>
      transaction
        .update(lostPhotos)
        .set({ isDismissed: true })
        .where(eq(lostPhotos.photoKey, photoKey)),
    'sync',
  );
}
