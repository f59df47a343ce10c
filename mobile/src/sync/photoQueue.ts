/** The database's record of which photos to upload, download and keep. */
import { and, desc, eq, inArray, isNotNull, isNull } from 'drizzle-orm';

import { splitIntoBatches, upsertRows } from '@/database/bulkWrites';
import type { Database, Queries } from '@/database/database';
import { catches, lostPhotos, photoUploads } from '@/database/schema';
import type { Schemas } from '@/services/api/client';

type PhotoTable = typeof photoUploads | typeof lostPhotos;

async function readKeys(queries: Queries, table: PhotoTable): Promise<Set<string>> {
  const rows = await queries.select({ photoKey: table.photoKey }).from(table);
  return new Set(rows.map(({ photoKey }) => photoKey));
}

/** Resolves to the deleted keys. */
async function deleteOtherKeys(
  transaction: Queries,
  table: PhotoTable,
  storedKeys: Set<string>,
  currentKeys: Set<string>,
): Promise<string[]> {
  const otherKeys = [...storedKeys].filter((key) => !currentKeys.has(key));
  for (const batch of splitIntoBatches(otherKeys))
    await transaction.delete(table).where(inArray(table.photoKey, batch));
  return otherKeys;
}

/** Makes the upload queue the `missingKeys` of the server for which this phone has a file. */
export async function replaceUploadQueue(
  transaction: Queries,
  missingKeys: string[],
  hasPhoto: (photoKey: string) => boolean,
): Promise<void> {
  const queuedKeys = await readKeys(transaction, photoUploads);
  await deleteOtherKeys(transaction, photoUploads, queuedKeys, new Set(missingKeys));
  const newKeys = missingKeys.filter((key) => !queuedKeys.has(key) && hasPhoto(key));
  await upsertRows(
    transaction,
    photoUploads,
    newKeys.map((photoKey) => ({ photoKey })),
  );
}

/** Resolves to the keys that are no longer listed. */
export async function replaceLostPhotos(
  transaction: Queries,
  records: Schemas['LostPhotoRecord'][],
): Promise<string[]> {
  const storedKeys = await readKeys(transaction, lostPhotos);
  const newRows = records
    .filter(({ photoKey }) => !storedKeys.has(photoKey))
    .map((record) => ({ ...record, expiresAt: Date.parse(record.expiresAt) }));
  await upsertRows(transaction, lostPhotos, newRows);
  const currentKeys = new Set(records.map(({ photoKey }) => photoKey));
  return deleteOtherKeys(transaction, lostPhotos, storedKeys, currentKeys);
}

/** The newest catch's photo first. */
export async function listQueuedUploads(database: Database, limit: number): Promise<string[]> {
  const rows = await database.read((queries) =>
    queries
      .select({ photoKey: photoUploads.photoKey })
      .from(photoUploads)
      .leftJoin(catches, eq(catches.photoKey, photoUploads.photoKey))
      .where(isNull(photoUploads.rejectionCode))
      .orderBy(desc(catches.caughtAt))
      .limit(limit),
  );
  return rows.map(({ photoKey }) => photoKey);
}

export async function completeUpload(database: Database, photoKey: string): Promise<void> {
  await database.write(
    (transaction) => transaction.delete(photoUploads).where(eq(photoUploads.photoKey, photoKey)),
    'sync',
  );
}

/** The code is not stored on a catch with an unsent edit, which it would keep from being sent. */
export function rejectUpload(
  database: Database,
  photoKey: string,
  rejectionCode: string,
): Promise<void> {
  return database.write(async (transaction) => {
    await transaction
      .update(photoUploads)
      .set({ rejectionCode })
      .where(eq(photoUploads.photoKey, photoKey));
    await transaction
      .update(catches)
      .set({ rejectionCode })
      .where(and(eq(catches.photoKey, photoKey), eq(catches.syncState, 'synced')));
  }, 'sync');
}

/** The lost photos, then the catches' photos, newest first. */
export function listUsedPhotoKeys(database: Database): Promise<string[]> {
  return database.read(async (queries) => {
    const rows = await queries
      .select({ photoKey: catches.photoKey })
      .from(catches)
      .where(isNotNull(catches.photoKey))
      .orderBy(desc(catches.caughtAt));
    return [...(await readKeys(queries, lostPhotos)), ...rows.flatMap((row) => row.photoKey ?? [])];
  });
}

/** Returns those of `photoKeys` that are neither a catch's photo nor a lost photo. */
export async function selectUnusedKeys(database: Database, photoKeys: string[]): Promise<string[]> {
  if (photoKeys.length === 0) return [];
  return database.read(async (queries) => {
    const lostKeys = await readKeys(queries, lostPhotos);
    const rows = await queries
      .select({ photoKey: catches.photoKey })
      .from(catches)
      .where(inArray(catches.photoKey, photoKeys));
    const catchKeys = new Set(rows.map(({ photoKey }) => photoKey));
    return photoKeys.filter((key) => !lostKeys.has(key) && !catchKeys.has(key));
  });
}
