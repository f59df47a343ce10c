import type { Database } from '@/database/database';
import { AppError } from '@/domain/errors';
import { type ApiClient, getResponseData } from '@/services/api/client';
import { getPhotoPath } from '@/services/catchPhotos';
import type { FileStore } from '@/services/types';

import { getNextUnsentPhoto, markPhotoSent } from './photoQueue';

export interface PhotoContext {
  api: ApiClient;
  files: FileStore;
  ownerId: string;
}

/** Refusals of one file, which must not hold up the others. */
const FILE_REJECTION_CODES = ['invalid_photo', 'photo_too_large', 'body_too_large'];

/** Resolves to the server's reason for refusing the file, or to null. */
async function uploadPhoto(
  { api, files, ownerId }: PhotoContext,
  key: string,
): Promise<string | null> {
  const path = getPhotoPath(ownerId, key);
  // Without the file, it is the phone that took the photo which uploads it.
  if (!files.hasFile(path)) return null;
  const bytes = await files.readBytes(path);
  try {
    await getResponseData(
      api.PUT('/media/{key}', {
        params: { path: { key } },
        headers: { 'Content-Type': 'image/jpeg' },
        // The generated type of a binary body is `string`, and the default serializer writes JSON.
        body: '',
        bodySerializer: () => bytes,
      }),
    );
    return null;
  } catch (error) {
    if (error instanceof AppError && FILE_REJECTION_CODES.includes(error.code)) return error.code;
    throw error;
  }
}

/** Resolves to false when no photo was waiting. */
export async function uploadNextPhoto(
  context: PhotoContext & { database: Database },
): Promise<boolean> {
  const photo = await getNextUnsentPhoto(context.database);
  if (!photo) return false;
  await markPhotoSent(context.database, photo, await uploadPhoto(context, photo.photoKey));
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
  // The account may have been erased from this phone during the download.
  if (signal?.aborted) return;
  await files.writeBytes(getPhotoPath(ownerId, key), new Uint8Array(buffer));
}
