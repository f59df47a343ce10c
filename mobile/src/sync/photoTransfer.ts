import type { Database } from '@/database/database';
import { AppError, hasErrorCode } from '@/domain/errors';
import { type ApiClient, getResponseData } from '@/services/api/client';
import { deletePhoto, getPhotoPath } from '@/services/catchPhotos';
import type { FileStore } from '@/services/types';

import type { FailureTracker } from './failureTracker';
import {
  completeUpload,
  listQueuedUploads,
  listUsedPhotoKeys,
  rejectUpload,
  selectUnusedKeys,
} from './photoQueue';

export interface PhotoContext {
  api: ApiClient;
  files: FileStore;
  ownerId: string;
}

export interface PhotoQueueContext extends PhotoContext {
  database: Database;
  /** Aborted when the account is closed on this phone; no reply is stored after that. */
  signal?: AbortSignal;
}

/** Refusals of a file that a retry cannot change. */
const FILE_REJECTION_CODES = ['invalid_photo', 'photo_too_large', 'body_too_large'];

export function hasPhotoFile({ files, ownerId }: PhotoContext, key: string): boolean {
  return files.hasFile(getPhotoPath(ownerId, key));
}

export async function uploadPhoto(
  { api, files, ownerId }: PhotoContext,
  key: string,
): Promise<void> {
  const bytes = await files.readBytes(getPhotoPath(ownerId, key));
  await getResponseData(
    api.PUT('/media/{key}', {
      params: { path: { key } },
      headers: { 'Content-Type': 'image/jpeg' },
      // The generated type of a binary body is `string`, and the default serializer writes JSON.
      body: '',
      bodySerializer: () => bytes,
    }),
  );
}

async function uploadQueuedPhoto(context: PhotoQueueContext, key: string): Promise<void> {
  try {
    // The angler may have replaced the photo since it was queued.
    if (hasPhotoFile(context, key)) await uploadPhoto(context, key);
  } catch (error) {
    if (error instanceof AppError && FILE_REJECTION_CODES.includes(error.code))
      return rejectUpload(context.database, key, error.code);
    if (!hasErrorCode(error, 'photo_exists')) throw error;
  }
  await completeUpload(context.database, key);
}

/** Resolves to false when every queued photo has been tried in this pass of `failures`. */
export async function uploadNextPhoto(
  context: PhotoQueueContext,
  failures: FailureTracker,
): Promise<boolean> {
  const queuedKeys = await listQueuedUploads(context.database, failures.failureCount + 1);
  const key = queuedKeys.find((queuedKey) => !failures.hasFailed(queuedKey));
  if (key === undefined) return false;
  failures.throwOnRepeatedFailures();
  await failures.attemptItem(key, () => uploadQueuedPhoto(context, key));
  return true;
}

export async function downloadPhoto(
  { api, files, ownerId }: PhotoContext,
  key: string,
  signal?: AbortSignal,
): Promise<void> {
  const request = api.GET('/media/{key}', { params: { path: { key } }, parseAs: 'arrayBuffer' });
  const buffer = await getResponseData(request);
  const expectedByteCount = Number((await request).response.headers.get('Content-Length'));
  // On Android, expo/fetch resolves a body that was cut off with the bytes received so far.
  if (buffer.byteLength < expectedByteCount) throw new AppError('network');
  const path = getPhotoPath(ownerId, key);
  // During the download, the account may have been erased, or another download may have finished.
  if (!signal?.aborted && !files.hasFile(path))
    await files.writeBytes(path, new Uint8Array(buffer));
}

export async function deleteUnusedPhotos(
  context: PhotoQueueContext,
  keys: string[],
): Promise<void> {
  for (const key of await selectUnusedKeys(context.database, keys))
    await deletePhoto(context, context.ownerId, key);
}

/**
 * Downloads the photos that this phone lacks, so that they show offline. `storedKeys` remembers the
 * files that earlier runs found, since each check blocks the JavaScript thread.
 */
export async function downloadMissingPhotos(
  context: PhotoQueueContext,
  failures: FailureTracker,
  storedKeys = new Set<string>(),
): Promise<void> {
  const usedKeys = new Set(await listUsedPhotoKeys(context.database));
  for (const key of storedKeys) if (!usedKeys.has(key)) storedKeys.delete(key);
  for (const key of usedKeys) {
    if (context.signal?.aborted) return;
    if (storedKeys.has(key) || failures.hasFailed(key)) continue;
    if (hasPhotoFile(context, key)) {
      storedKeys.add(key);
      continue;
    }
    failures.throwOnRepeatedFailures();
    await failures.attemptItem(key, async () => {
      await downloadPhoto(context, key, context.signal);
      // The catch may have been deleted during the download.
      await deleteUnusedPhotos(context, [key]);
    });
  }
  failures.finishPass();
}
